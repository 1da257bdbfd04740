import { deflateSync } from 'node:zlib';
import type { LonLat } from '@sulear/core/geo';
import { chunk } from 'es-toolkit/array/chunk';
import { PbfWriter } from 'pbf';

// Field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.

/** A tag with no value is left out. */
export type Tags = Record<string, string | undefined>;

export interface OsmNode {
  id: number;
  position: LonLat;
  tags?: Tags;
}

export interface OsmWay {
  id: number;
  nodeIds: number[];
  tags: Tags;
}

type Write = (pbf: PbfWriter) => void;
type IndexTags = (tags: Tags) => [key: number, value: number][];

const ELEMENTS_PER_BLOCK = 8000;
const UNITS_PER_DEGREE = 1e7;

function message(write: Write): Uint8Array {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function deltas(values: number[]): number[] {
  return values.map((value, index) => (index === 0 ? value : value - values[index - 1]!));
}

function fileBlock(type: 'OSMHeader' | 'OSMData', write: Write): Buffer {
  const content = message(write);
  const blob = message(pbf => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message(pbf => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function nodeGroup(nodes: OsmNode[], indexTags: IndexTags): Uint8Array {
  const axis = (index: 0 | 1): number[] =>
    deltas(nodes.map(node => Math.round(node.position[index] * UNITS_PER_DEGREE)));
  const keysAndValues = nodes.flatMap(({ tags }) => (tags ? [...indexTags(tags).flat(), 0] : 0));
  const dense = message(pbf => {
    pbf.writePackedSVarint(1, deltas(nodes.map(node => node.id)));
    pbf.writePackedSVarint(8, axis(1));
    pbf.writePackedSVarint(9, axis(0));
    pbf.writePackedVarint(10, keysAndValues);
  });
  return message(pbf => pbf.writeBytesField(2, dense));
}

function wayGroup(ways: OsmWay[], indexTags: IndexTags): Uint8Array {
  const writeWay = (way: OsmWay, pbf: PbfWriter): void => {
    const tags = indexTags(way.tags);
    const column = (index: 0 | 1): number[] => tags.map(tag => tag[index]);
    pbf.writeVarintField(1, way.id);
    pbf.writePackedVarint(2, column(0));
    pbf.writePackedVarint(3, column(1));
    pbf.writePackedSVarint(8, deltas(way.nodeIds));
  };
  return message(pbf => ways.forEach(way => pbf.writeMessage(3, writeWay, way)));
}

function* dataBlocks<Element>(
  elements: Element[],
  encodeGroup: (elements: Element[], indexTags: IndexTags) => Uint8Array,
): Generator<Buffer> {
  for (const block of chunk(elements, ELEMENTS_PER_BLOCK)) {
    const strings = new Map([['', 0]]);
    const indexOf = (text: string): number =>
      strings.get(text) ?? strings.set(text, strings.size).size - 1;
    const group = encodeGroup(block, tags =>
      Object.entries(tags).flatMap(([key, value]) =>
        value ? [[indexOf(key), indexOf(value)]] : [],
      ),
    );
    const table = message(pbf => strings.keys().forEach(text => pbf.writeStringField(1, text)));
    yield fileBlock('OSMData', pbf => {
      pbf.writeBytesField(1, table);
      pbf.writeBytesField(2, group);
    });
  }
}

/** The bytes of an `.osm.pbf` file. Both lists must be in the order of their ids. */
export function encodeOsmPbf(nodes: OsmNode[], ways: OsmWay[]): Buffer {
  const header = fileBlock('OSMHeader', pbf => {
    pbf.writeStringField(4, 'OsmSchema-V0.6');
    pbf.writeStringField(4, 'DenseNodes');
    pbf.writeStringField(5, 'Sort.Type_then_ID');
    pbf.writeStringField(16, 'sulear-sample-roads');
  });
  return Buffer.concat([header, ...dataBlocks(nodes, nodeGroup), ...dataBlocks(ways, wayGroup)]);
}
