import { statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { Actor, type Query } from '@valhallajs/valhallajs';
import pLimit from 'p-limit';
import { graphArchive, graphFault } from '../../map-data/graph-archive.ts';
import { needsBuild } from '../../map-data/map-data.ts';
import { routerConfig } from '../../map-data/valhalla-config.ts';
import {
  legOf,
  NO_ROAD_CODES,
  NO_TRACE_CODES,
  type RoutingEngine,
  type ValhallaEdge,
  type ValhallaLeg,
} from './routing-engine.ts';

const NODE_POOL_THREADS = Number(process.env.UV_THREADPOOL_SIZE) || 4;
/** The worker has its pool to itself, and its low priority leaves the cores to whoever else asks. */
const ROUTING_THREADS = Math.min(NODE_POOL_THREADS, availableParallelism());

/**
 * Actors are never let go: the binding's threads know one by its address in memory, so a new actor
 * in a collected one's place would route on the old graph.
 */
const actors: Actor[] = [];

/** Valhalla in this process, on Node's thread pool. */
export class LocalValhalla implements RoutingEngine {
  /** One more than the threads, so that none idles while its last answer is worked on. */
  readonly concurrency = ROUTING_THREADS + 1;
  readonly traceLimits = { km: Infinity, points: Infinity };
  private readonly onFreeThread = pLimit(ROUTING_THREADS);

  private constructor(
    private readonly actor: Actor,
    private readonly requireSameGraph: () => void,
  ) {}

  /** Refuses a graph that is not whole, since Valhalla would take its gaps for a lack of roads. */
  static async open(graphDir: string): Promise<LocalValhalla> {
    const fault = await graphFault(graphDir);
    if (fault) {
      throw needsBuild(fault);
    }
    const actor = new Actor(routerConfig(graphDir));
    actors.push(actor);
    // A thread maps the archive at its first job, and if that fails it goes on for good with no
    // roads. So each is given a job now, whose answer is dated only if the archive was mapped.
    const statuses = await Promise.all(
      Array.from({ length: NODE_POOL_THREADS }, () => actor.status({})),
    );
    if (!statuses.every(status => status.tileset_last_modified)) {
      throw new Error(`Valhalla could not map ${graphArchive(graphDir)} into memory.`);
    }
    return new LocalValhalla(actor, guardAgainstChange(graphArchive(graphDir)));
  }

  route(query: Query): Promise<ValhallaLeg | null> {
    return this.ask(async () => legOf(await this.actor.route(query))!, NO_ROAD_CODES);
  }

  async trace(query: Query): Promise<ValhallaEdge[]> {
    return (await this.ask(() => this.actor.traceAttributes(query), NO_TRACE_CODES))?.edges ?? [];
  }

  private ask<Answer>(
    call: () => Promise<Answer>,
    noAnswerCodes: readonly unknown[],
  ): Promise<Answer | null> {
    return this.onFreeThread(async () => {
      // Reading an archive that has been cut short would end the process.
      this.requireSameGraph();
      try {
        return await call();
      } catch (error) {
        if (!noAnswerCodes.includes((error as { code?: unknown }).code)) {
          throw error;
        }
        this.requireSameGraph();
        return null;
      }
    });
  }
}

/** Returns a check that throws when the file has since been removed, replaced or written to. */
function guardAgainstChange(file: string): () => void {
  function fingerprint(): string {
    const { ino, size, mtimeMs } = statSync(file);
    return `${ino} ${size} ${mtimeMs}`;
  }
  const first = fingerprint();
  return () => {
    if (fingerprint() !== first) {
      throw Object.assign(new Error(`${file} has changed`), { code: 'GRAPH_CHANGED' });
    }
  };
}
