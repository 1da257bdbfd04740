import type { Query } from '@valhallajs/valhallajs';
import { NO_ROAD_CODES, type RoutingEngine, type ValhallaLeg } from './routing-engine.ts';

interface Answer {
  trip?: { legs: ValhallaLeg[] };
  error_code?: number;
}

const TIMEOUT_MILLIS = 20_000;

/** Valhalla's own HTTP service: one server, or a fleet behind a balancer. */
export class RemoteValhalla implements RoutingEngine {
  readonly concurrency = 16;
  private readonly endpoint: URL;

  constructor(baseUrl: string) {
    this.endpoint = new URL(baseUrl);
    this.endpoint.pathname = this.endpoint.pathname.replace(/\/?$/, '/route');
  }

  async route(query: Query): Promise<ValhallaLeg | null> {
    const response = await fetch(this.endpoint, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(query),
      signal: AbortSignal.timeout(TIMEOUT_MILLIS),
    });
    const answer = (await response.json()) as Answer;
    if (answer.trip?.legs[0]) {
      return answer.trip.legs[0];
    }
    if (NO_ROAD_CODES.includes(answer.error_code)) {
      return null;
    }
    throw Object.assign(new Error('Valhalla refused the route'), {
      code: `VALHALLA_${answer.error_code ?? response.status}`,
    });
  }
}
