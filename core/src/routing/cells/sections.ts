// A cell is its checksum, its format, the size of each section, and the sections, so that a search
// can unpack only the graph. A section is some JSON and columns of varints, deflated in blocks.
import CRC32 from 'crc-32';
import { sumBy } from 'es-toolkit/math/sumBy';
import { deflateSync, inflateSync, strToU8 } from 'fflate';
import { atOnce, Pacer, type Steps } from '../../steps/index.ts';
import type { SectionText } from './contents.ts';
import type { CellId } from './grid.ts';

/** Phones keep cells, so a reader must go on reading every format that was released. */
const CELL_FORMAT = 1;

const SECTIONS = ['graph', 'shapes', 'places', 'countries'] as const;
export type SectionName = (typeof SECTIONS)[number];

export interface Section<Name extends SectionName, Column = Int32Array> {
  text: SectionText[Name];
  columns: Column[];
}

const WORD = 4;
const HALF_WORD = 2;
const FORMAT_AT = WORD;
const SIZES_AT = FORMAT_AT + 1;
const SECTIONS_AT = SIZES_AT + SECTIONS.length * WORD;
/** A column this long repays a block, and so a code table, of its own. */
const OWN_BLOCK_BYTES = 150;
/** A block is unpacked in one step. */
const MOST_BLOCK_BYTES = 16_384;
const PER_STEP = { checkedBytes: 32_768, numbers: 16_384 };

const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

function join(chunks: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(sumBy(chunks, ({ length }) => length));
  let filled = 0;
  for (const bytes of chunks) {
    whole.set(bytes, filled);
    filled += bytes.length;
  }
  return whole;
}

/** A cell's bytes, with a blank where `sealCell` puts the checksum. */
export function packSections(sections: {
  [Name in SectionName]: Section<Name, number[]>;
}): Uint8Array {
  const packed = SECTIONS.map(name => packSection(sections[name]));
  const bytes = join([new Uint8Array(SECTIONS_AT), ...packed]);
  bytes[FORMAT_AT] = CELL_FORMAT;
  packed.forEach(({ length }, index) => viewOf(bytes).setUint32(SIZES_AT + index * WORD, length));
  return bytes;
}

function packSection({ text, columns }: Section<SectionName, number[]>): Uint8Array {
  const json = strToU8(JSON.stringify([text, columns.map(column => column.length)]));
  const parts = [json, ...columns.map(toVarints)];
  const plain = join(parts);
  const head = new Uint8Array(2 * WORD);
  viewOf(head).setUint32(0, plain.length);
  viewOf(head).setUint32(WORD, json.length);
  const chunks: Uint8Array[] = [head];
  let start = 0;
  let end = 0;
  for (const { length } of parts) {
    end += length;
    while (start < end && (length >= OWN_BLOCK_BYTES || end === plain.length)) {
      const next = Math.min(end, start + MOST_BLOCK_BYTES);
      const block = deflateSync(plain.subarray(start, next), { level: 9, mem: 1 });
      chunks.push(Uint8Array.of(block.length >> 8, block.length), block);
      start = next;
    }
  }
  return join(chunks);
}

function toVarints(column: number[]): Uint8Array {
  const bytes: number[] = [];
  for (const value of column) {
    let rest = ((value << 1) ^ (value >> 31)) >>> 0;
    for (; rest > 127; rest >>>= 7) {
      bytes.push((rest & 127) | 128);
    }
    bytes.push(rest);
  }
  return Uint8Array.from(bytes);
}

/** It covers the build and the cell's number too, so bytes kept under another name fail it. */
function* checksumOf(bytes: Uint8Array, build: string, cell: CellId): Steps<number> {
  let checksum = CRC32.str(`${build}/${cell}`);
  for (let at = FORMAT_AT; at < bytes.length; at += PER_STEP.checkedBytes) {
    checksum = CRC32.buf(bytes.subarray(at, at + PER_STEP.checkedBytes), checksum);
    yield;
  }
  return checksum;
}

export function sealCell(bytes: Uint8Array, build: string, cell: CellId): Uint8Array {
  const sealed = new Uint8Array(bytes);
  viewOf(sealed).setInt32(0, atOnce(checksumOf(bytes, build, cell)));
  return sealed;
}

export type CellFault = 'damaged' | 'newer';

export function* findFault(
  bytes: Uint8Array,
  build: string,
  cell: CellId,
): Steps<CellFault | null> {
  const checksum = yield* checksumOf(bytes, build, cell);
  if (bytes.length <= FORMAT_AT || viewOf(bytes).getInt32(0) !== checksum) {
    return 'damaged';
  }
  return bytes[FORMAT_AT]! > CELL_FORMAT ? 'newer' : null;
}

/** Why some bytes cannot be read as that cell of that build, or null when they can. */
export function cellFault(
  bytes: Uint8Array,
  build: string,
  cell: CellId,
): Promise<CellFault | null> {
  return new Pacer().run(findFault(bytes, build, cell));
}

/** The cell must have been checked. */
export function* unpackSection<Name extends SectionName>(
  bytes: Uint8Array,
  name: Name,
): Steps<Section<Name>> {
  const view = viewOf(bytes);
  let start = SECTIONS_AT;
  for (let index = 0; index < SECTIONS.indexOf(name); index++) {
    start += view.getUint32(SIZES_AT + index * WORD);
  }
  const plain = new Uint8Array(view.getUint32(start));
  for (let filled = 0, next = start + 2 * WORD; filled < plain.length;) {
    const block = bytes.subarray(next + HALF_WORD, (next += HALF_WORD + view.getUint16(next)));
    filled += inflateSync(block, { out: plain.subarray(filled) }).length;
    yield;
  }

  let at = view.getUint32(start + WORD);
  const json = new TextDecoder().decode(plain.subarray(0, at));
  const [text, lengths] = JSON.parse(json) as [SectionText[Name], number[]];
  const columns = lengths.map(length => new Int32Array(length));
  for (const column of columns) {
    for (let first = 0; first < column.length; first += PER_STEP.numbers) {
      yield;
      at = readVarints(plain, at, column.subarray(first, first + PER_STEP.numbers));
    }
  }
  return { text, columns };
}

/** Fills `numbers`, and gives the offset after the last. */
function readVarints(bytes: Uint8Array, at: number, numbers: Int32Array): number {
  for (let index = 0, count = numbers.length; index < count; index++) {
    let value = bytes[at++]!;
    if (value > 127) {
      value &= 127;
      for (let shift = 7, byte = 128; byte > 127; shift += 7) {
        byte = bytes[at++]!;
        value |= (byte & 127) << shift;
      }
    }
    numbers[index] = (value >>> 1) ^ -(value & 1);
  }
  return at;
}
