import type { Query } from '@valhallajs/valhallajs';
import {
  legOf,
  NO_ROAD_CODES,
  NO_TRACE_CODES,
  type RouteAnswer,
  type RoutingEngine,
  type ValhallaEdge,
  type ValhallaLeg,
} from './routing-engine.ts';

interface Answer extends RouteAnswer {
  edges?: ValhallaEdge[];
  error_code?: number;
}

const TIMEOUT_MILLIS = 20_000;

/** Valhalla's own HTTP service: one server, or a fleet behind a balancer. */
export class RemoteValhalla implements RoutingEngine {
  readonly concurrency = 16;
  /** Just within Valhalla's defaults, so that the server needs no setting for it. */
  readonly traceLimits = { km: 195, points: 16_000 };

  constructor(private readonly baseUrl: string) {}

  route(query: Query): Promise<ValhallaLeg | null> {
    return this.ask('route', query, legOf, NO_ROAD_CODES);
  }

  async trace(query: Query): Promise<ValhallaEdge[]> {
    return (
      (await this.ask('trace_attributes', query, answer => answer.edges, NO_TRACE_CODES)) ?? []
    );
  }

  private async ask<Found>(
    action: string,
    query: Query,
    read: (answer: Answer) => Found | undefined,
    noAnswerCodes: readonly unknown[],
  ): Promise<Found | null> {
    const endpoint = new URL(this.baseUrl);
    endpoint.pathname = endpoint.pathname.replace(/\/?$/, `/${action}`);
    const response = await fetch(endpoint, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(query),
      signal: AbortSignal.timeout(TIMEOUT_MILLIS),
    });
    const answer = (await response.json()) as Answer;
    const found = read(answer);
    if (found) {
      return found;
    }
    if (noAnswerCodes.includes(answer.error_code)) {
      return null;
    }
    throw Object.assign(new Error(`Valhalla refused to answer /${action}`), {
      code: `VALHALLA_${answer.error_code ?? response.status}`,
    });
  }
}
