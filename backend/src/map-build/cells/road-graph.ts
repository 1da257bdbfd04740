import { closeSync, openSync, readSync } from 'node:fs';
import { measureLine, projectOnLine, widenBox, type LonLat } from '@sulear/core/geo';
import { sumBy } from 'es-toolkit/math/sumBy';
import { LRUCache } from 'lru-cache';
import { graphArchive } from '../../map-data/graph-archive.ts';
import { INDEX_ENTRY_BYTES, TAR_BLOCK_BYTES } from '../graph/pack-graph.ts';
import {
  BINS_PER_SIDE,
  GraphTile,
  ID_STRIDE,
  indexOf,
  levelOf,
  tileOf,
  type GraphEdge,
  type GraphId,
  type GraphNode,
} from './graph-tile.ts';

/** A junction with the drivable roads of all levels. Its id is that on the highest of them. */
export interface Crossroads {
  id: GraphId;
  node: GraphNode;
  edges: GraphEdge[];
}

export const LESSER = 2;
export const isLesser = (edge: GraphEdge): boolean => levelOf(edge.tile.id) === LESSER;

const CACHE_BYTES = 512 * 2 ** 20;
const TAR_SIZE_FIELD = { at: 124, bytes: 12 };
const LOWEST_TILES_PER_DEGREE = 4;
const REACHES_KM = [0.3, 2, 8];

/** Valhalla's graph, of which only the tiles in use are in memory. */
export class RoadGraph {
  private readonly file: number;
  private readonly tileExtents = new Map<GraphId, [offset: number, size: number]>();
  private readonly cache = new LRUCache<GraphId, GraphTile>({
    maxSize: CACHE_BYTES,
    sizeCalculation: tile => tile.bytes.length,
    memoMethod: id => new GraphTile(id, this.read(...this.tileExtents.get(id)!)),
  });
  private readonly lastOfLevel: GraphTile[] = [];

  constructor(graphDir: string) {
    this.file = openSync(graphArchive(graphDir), 'r');
    const size = parseInt(this.read(TAR_SIZE_FIELD.at, TAR_SIZE_FIELD.bytes).toString(), 8);
    const index = this.read(TAR_BLOCK_BYTES, size);
    for (let at = 0; at < size; at += INDEX_ENTRY_BYTES) {
      const offset = Number(index.readBigUInt64LE(at));
      this.tileExtents.set(index.readUInt32LE(at + 8), [offset, index.readUInt32LE(at + 12)]);
    }
  }

  close(): void {
    closeSync(this.file);
  }

  /** Each junction once, in the tiles that `isWanted`. */
  *everyCrossroads(
    isWanted: (tile: GraphId) => boolean,
    onShare: (share: number) => void,
  ): Generator<Crossroads> {
    const tiles = [...this.tileExtents].filter(([id]) => isWanted(id));
    const whole = sumBy(tiles, ([, [, size]]) => size);
    let done = 0;
    for (const [id, [, size]] of tiles) {
      const tile = this.tile(id);
      for (let index = 0; index < tile.nodeCount; index++) {
        const twins = tile.node(index).twins();
        if (twins.every(twin => levelOf(twin) > levelOf(id))) {
          yield this.crossroads(id + index * ID_STRIDE);
        }
      }
      onShare((done += size) / whole);
    }
  }

  node(id: GraphId): GraphNode {
    return this.tile(tileOf(id)).node(indexOf(id));
  }

  crossroads(id: GraphId): Crossroads {
    const node = this.node(id);
    const edges: GraphEdge[] = [];
    node.addEdgesTo(edges);
    for (const twin of node.twins()) {
      this.node(twin).addEdgesTo(edges);
      id = levelOf(twin) < levelOf(id) ? twin : id;
    }
    return { id, node, edges: edges.filter(edge => edge.access !== 0) };
  }

  opposite(edge: GraphEdge): GraphEdge {
    return this.node(edge.end).edge(edge.indexOfOpposite);
  }

  /** Who may drive an edge each way, and get past whatever stands at its ends. */
  accessOf(edge: GraphEdge, start: GraphNode): number {
    const passing = start.access & this.node(edge.end).access;
    return edge.access & (passing | (passing << 1));
  }

  /** The drivable edges round a position, nearest first. */
  *edgesNear(position: LonLat): Generator<GraphEdge> {
    const seen = new Set<GraphId>();
    const waiting: { edge: GraphEdge; offKm: number }[] = [];
    for (const km of REACHES_KM) {
      for (const id of this.edgesInBins(position, km)) {
        const edge = this.tile(tileOf(id)).edge(indexOf(id));
        if (!seen.has(id) && edge.access !== 0) {
          waiting.push({ edge, offKm: projectOnLine(measureLine(edge.line()), position).offKm });
        }
        seen.add(id);
      }
      waiting.sort((a, b) => b.offKm - a.offKm);
      while (waiting.length > 0 && waiting.at(-1)!.offKm <= km) {
        yield waiting.pop()!.edge;
      }
    }
  }

  private *edgesInBins(position: LonLat, km: number): Generator<GraphId> {
    const [west, south, east, north] = widenBox([...position, ...position], km);
    const binAt = (degrees: number): number =>
      Math.floor(degrees * LOWEST_TILES_PER_DEGREE * BINS_PER_SIDE);
    for (let y = binAt(south + 90); y <= binAt(north + 90); y++) {
      for (let x = binAt(west + 180); x <= binAt(east + 180); x++) {
        const row = Math.floor(y / BINS_PER_SIDE);
        const number = row * 360 * LOWEST_TILES_PER_DEGREE + Math.floor(x / BINS_PER_SIDE);
        const id = number * 8 + LESSER;
        if (this.tileExtents.has(id)) {
          yield* this.tile(id).edgesInBin(
            (y % BINS_PER_SIDE) * BINS_PER_SIDE + (x % BINS_PER_SIDE),
          );
        }
      }
    }
  }

  private tile(id: GraphId): GraphTile {
    const last = this.lastOfLevel[levelOf(id)];
    return last?.id === id ? last : (this.lastOfLevel[levelOf(id)] = this.cache.memo(id));
  }

  private read(offset: number, size: number): Buffer {
    const bytes = Buffer.allocUnsafe(size);
    readSync(this.file, bytes, 0, size, offset);
    return bytes;
  }
}

/** A byte for each edge of the tiles that it touches, since a continent's would overflow a Set. */
export class EdgeSet {
  private readonly ofTile = new Map<GraphId, Uint8Array>();

  add({ tile, index }: GraphEdge): void {
    if (!this.ofTile.has(tile.id)) {
      this.ofTile.set(tile.id, new Uint8Array(tile.edgeCount));
    }
    this.ofTile.get(tile.id)![index] = 1;
  }

  has({ tile, index }: GraphEdge): boolean {
    return this.ofTile.get(tile.id)?.[index] === 1;
  }

  touches(tile: GraphId): boolean {
    return this.ofTile.has(tile);
  }
}
