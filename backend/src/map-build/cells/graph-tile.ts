// Reads a tile of Valhalla's graph, whose layout is fixed within a major version. The records are
// bit fields, declared in its `baldr` headers: GraphTileHeader, NodeInfo, DirectedEdge and EdgeInfo.
import type { Line, LonLat } from '@sulear/core/geo';
import { ACCESS } from '@sulear/core/routing';
import { PbfReader } from 'pbf';

/** Of a node or an edge: its level in 3 bits, its tile in 22, and its place in that tile above. */
export type GraphId = number;

export const ID_STRIDE = 2 ** 25;
export const tileOf = (id: GraphId): GraphId => id % ID_STRIDE;
export const indexOf = (id: GraphId): number => Math.floor(id / ID_STRIDE);
/** The same as a road's rank. */
export const levelOf = (id: GraphId): number => id % 8;

export const USE = { track: 3, alley: 5, livingStreet: 10, service: 11, ferry: 41, railFerry: 42 };
export const NODE_TYPE = { gate: 1, bollard: 2, borderControl: 10 };
export const BINS_PER_SIDE = 5;

const MAJOR_VERSION = '3';
/** In bytes. */
const SIZE = { header: 272, node: 32, id: 8, edge: 48, restriction: 16, sign: 8, admin: 16 };
const HEADER_AT = { corner: 8, version: 16, counts: 40, edgeInfo: 104, bins: 116, size: 224 };
const IMPASSABLE = 7;

/** Valhalla's access mask as the bits of ACCESS. */
const accessOf = (mask: number): number =>
  (mask & 1 ? ACCESS.car : 0) | (mask & 1024 ? ACCESS.motorcycle : 0);

export class GraphTile {
  readonly nodeCount: number;
  readonly edgeCount: number;
  private readonly transitionsAt: number;
  private readonly edgesAt: number;
  private readonly binsAt: number;

  constructor(
    readonly id: GraphId,
    readonly bytes: Buffer,
  ) {
    const version = String.fromCharCode(bytes[HEADER_AT.version]!);
    if (version !== MAJOR_VERSION || bytes.readUInt32LE(HEADER_AT.size) !== bytes.length) {
      throw new Error(`the graph is not in the format of Valhalla ${MAJOR_VERSION}.`);
    }
    const count = (bit: number, width: number): number => this.bits(HEADER_AT.counts, bit, width);
    this.nodeCount = count(0, 21);
    this.edgeCount = count(21, 21);
    this.transitionsAt = SIZE.header + this.nodeCount * SIZE.node;
    this.edgesAt = this.transitionsAt + count(64, 22) * SIZE.id;
    const [lanes, signs] = [count(96, 21), count(216, 24)];
    const [restrictions, admins] = [count(256, 24), count(280, 16)];
    this.binsAt =
      this.edgesAt +
      this.edgeCount * SIZE.edge +
      restrictions * SIZE.restriction +
      (signs + lanes) * SIZE.sign +
      admins * SIZE.admin;
  }

  /** A field of up to 25 bits, in the record at a byte offset. */
  bits(record: number, bit: number, width: number): number {
    return (this.bytes.readInt32LE(record + (bit >> 3)) >>> (bit & 7)) & ((1 << width) - 1);
  }

  idAt(record: number): GraphId {
    return this.bits(record, 0, 25) + this.bits(record, 25, 21) * ID_STRIDE;
  }

  node(index: number): GraphNode {
    return new GraphNode(this, SIZE.header + index * SIZE.node);
  }

  edge(index: number): GraphEdge {
    return new GraphEdge(this, this.edgesAt + index * SIZE.edge, index);
  }

  transition(index: number): GraphId {
    return this.idAt(this.transitionsAt + index * SIZE.id);
  }

  /** The edges of all levels that cross one square of a lowest tile, each in one direction. */
  edgesInBin(bin: number): GraphId[] {
    const endOf = (index: number): number => this.bytes.readUInt32LE(HEADER_AT.bins + 4 * index);
    const ids: GraphId[] = [];
    for (let index = bin && endOf(bin - 1); index < endOf(bin); index++) {
      ids.push(this.idAt(this.binsAt + index * SIZE.id));
    }
    return ids;
  }
}

/** A junction, on one of the levels that have a road there. */
export class GraphNode {
  constructor(
    private readonly tile: GraphTile,
    private readonly at: number,
  ) {}

  get position(): LonLat {
    const degrees = (corner: number, bit: number): number =>
      this.tile.bytes.readFloatLE(HEADER_AT.corner + corner) +
      this.tile.bits(this.at, bit, 22) / 1e6 +
      this.tile.bits(this.at, bit + 22, 4) / 1e7;
    return [degrees(0, 26), degrees(4, 0)];
  }
  get access(): number {
    return accessOf(this.tile.bits(this.at, 52, 12));
  }
  get type(): number {
    return this.tile.bits(this.at, 117, 4);
  }
  get density(): number {
    return this.tile.bits(this.at, 121, 4);
  }
  get hasAccessTag(): boolean {
    return this.tile.bits(this.at, 172, 1) === 1;
  }
  get isPrivate(): boolean {
    return this.tile.bits(this.at, 173, 1) === 1;
  }

  edge(index: number): GraphEdge {
    return this.tile.edge(this.tile.bits(this.at, 64, 21) + index);
  }

  addEdgesTo(edges: GraphEdge[]): void {
    for (let index = 0; index < this.tile.bits(this.at, 85, 7); index++) {
      edges.push(this.edge(index));
    }
  }

  /** The same junction on the other levels. */
  twins(): GraphId[] {
    const ids: GraphId[] = [];
    for (let index = 0; index < this.tile.bits(this.at, 149, 3); index++) {
      ids.push(this.tile.transition(this.tile.bits(this.at, 128, 21) + index));
    }
    return ids;
  }
}

/** One direction of a road, from the node that holds it. */
export class GraphEdge {
  constructor(
    readonly tile: GraphTile,
    private readonly at: number,
    readonly index: number,
  ) {}

  get id(): GraphId {
    return this.tile.id + this.index * ID_STRIDE;
  }
  get end(): GraphId {
    return this.tile.idAt(this.at);
  }
  /** Of its other direction, among the edges of the node that it ends at. */
  get indexOfOpposite(): number {
    return this.tile.bits(this.at, 54, 7);
  }
  get crossesBorder(): boolean {
    return this.tile.bits(this.at, 63, 1) === 1;
  }
  get isDestinationOnly(): boolean {
    return this.tile.bits(this.at, 126, 1) === 1;
  }
  get kmPerHour(): number {
    return this.tile.bits(this.at, 128, 8) || 1;
  }
  get use(): number {
    return this.tile.bits(this.at, 168, 6);
  }
  get isFerry(): boolean {
    return this.use === USE.ferry || this.use === USE.railFerry;
  }
  get density(): number {
    return this.tile.bits(this.at, 178, 4);
  }
  get roadClass(): number {
    return this.tile.bits(this.at, 182, 3);
  }
  /** From 0 for smooth asphalt. From 3 up it is unpaved. */
  get surface(): number {
    return this.tile.bits(this.at, 185, 3);
  }
  get toll(): boolean {
    return this.tile.bits(this.at, 188, 1) === 1;
  }
  /** The bits of ACCESS, for both directions. */
  get access(): number {
    const onward = accessOf(this.tile.bits(this.at, 192, 12));
    const back = accessOf(this.tile.bits(this.at, 204, 12));
    return this.surface === IMPASSABLE ? 0 : onward | (back << 1);
  }
  get tunnel(): boolean {
    return this.tile.bits(this.at, 241, 1) === 1;
  }
  get bridge(): boolean {
    return this.tile.bits(this.at, 242, 1) === 1;
  }
  get metres(): number {
    return this.tile.bits(this.at, 288, 24) || 1;
  }
  get isLink(): boolean {
    return this.tile.bits(this.at, 383, 1) === 1;
  }
  /** Its low 40 bits, which is all that OpenStreetMap's have. */
  get wayId(): number {
    return this.tile.bytes.readUInt32LE(this.infoAt) + this.tile.bits(this.infoAt, 56, 8) * 2 ** 32;
  }
  get hasLimit(): boolean {
    return this.tile.bits(this.infoAt, 48, 8) > 0;
  }
  private get infoAt(): number {
    const offset = this.tile.bits(this.at, 64, 25) + (this.tile.bits(this.at, 253, 1) << 25);
    return this.tile.bytes.readUInt32LE(HEADER_AT.edgeInfo) + offset;
  }

  /** Of turning into this edge, having come up `back`, which leaves the same junction. */
  turnFrom(back: GraphEdge): {
    type: number;
    impact: number;
    crosses: boolean;
    keepsName: boolean;
  } {
    const from = Math.min(7, back.tile.bits(back.at, 352, 7));
    const { tile, at } = this;
    return {
      type: tile.bits(at, 256 + 3 * from, 3),
      impact: tile.bits(at, 320 + 3 * from, 3),
      crosses: tile.bits(at, 280 + from, 1) + tile.bits(at, 344 + from, 1) === 2,
      keepsName: tile.bits(at, 160 + from, 1) === 1,
    };
  }

  line(): Line {
    const { tile, infoAt } = this;
    const start = infoAt + 12 + 4 * tile.bits(infoAt, 64, 4);
    const reader = new PbfReader(tile.bytes.subarray(start, start + tile.bits(infoAt, 68, 16)));
    const line: Line = [];
    for (let lat = 0, lon = 0; reader.pos < reader.length;) {
      lat += reader.readSVarint();
      lon += reader.readSVarint();
      line.push([lon / 1e6, lat / 1e6]);
    }
    return tile.bits(this.at, 61, 1) ? line : line.reverse();
  }
}
