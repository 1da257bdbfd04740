import { accessSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { Actor, type Query } from '@valhallajs/valhallajs';
import pLimit from 'p-limit';
import { routerConfig } from '../../map-data/valhalla-config.ts';
import { NO_ROAD_CODES, type RoutingEngine, type ValhallaLeg } from './routing-engine.ts';

const NODE_POOL_THREADS = Number(process.env.UV_THREADPOOL_SIZE) || 4;
/** One thread of the pool is left for files and DNS, and one core for the main thread. */
const ROUTING_THREADS = Math.max(1, Math.min(NODE_POOL_THREADS, availableParallelism()) - 1);

/**
 * Actors are never let go: the binding's threads know one by its address in memory, so a new actor
 * in a collected one's place would route on the old graph.
 */
const actors = new Map<string, Actor>();

/** Valhalla in this process, on Node's thread pool. */
export class LocalValhalla implements RoutingEngine {
  /** One more than the threads, so that none idles while its last answer is worked on. */
  readonly concurrency = ROUTING_THREADS + 1;
  private readonly onFreeThread = pLimit(ROUTING_THREADS);
  private readonly actor: Actor;

  constructor(private readonly graphDir: string) {
    this.actor = actors.get(graphDir) ?? new Actor(routerConfig(graphDir));
    actors.set(graphDir, this.actor);
  }

  async route(query: Query): Promise<ValhallaLeg | null> {
    try {
      return (await this.onFreeThread(() => this.actor.route(query))).trip.legs[0];
    } catch (error) {
      if (!NO_ROAD_CODES.includes((error as { code?: unknown }).code)) {
        throw error;
      }
      // Valhalla also says "no road" when it has no graph.
      accessSync(this.graphDir);
      return null;
    }
  }
}
