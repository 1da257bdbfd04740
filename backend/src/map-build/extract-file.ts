import { createHash } from 'node:crypto';
import { createReadStream, statSync } from 'node:fs';
import { open, type FileHandle } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { PbfReader } from 'pbf';
import { MapDataError } from './map-data-error.ts';

// An extract is a chain of blocks: four bytes of header length, a header, and the data.
const LENGTH_BYTES = 4;
const MAX_HEADER_BYTES = 64 * 1024;
const HEADER_FIELDS = { type: 1, dataBytes: 3 };

interface Block {
  type: string;
  bytes: number;
}

/** Refuses anything but a whole `.osm.pbf`. `source` is what the operator called it. */
export async function checkExtract(file: string, source = file): Promise<void> {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) {
    throw new MapDataError(`There is no file at ${source}.`);
  }
  const handle = await open(file);
  try {
    let block = await readBlock(handle, 0);
    if (block?.type !== 'OSMHeader') {
      throw new MapDataError(`${source} is not an OpenStreetMap extract in the .osm.pbf format.`);
    }
    let end = 0;
    while (block) {
      end += block.bytes;
      block = await readBlock(handle, end);
    }
    if (end !== stats.size) {
      throw new MapDataError(`${source} is cut off or damaged. Download it again.`);
    }
  } finally {
    await handle.close();
  }
}

export async function hashExtract(file: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file, { highWaterMark: 1 << 20 }), hash);
  return hash.digest('hex').slice(0, 16);
}

/** Null at the end of the file, and where the bytes are no block. */
async function readBlock(handle: FileHandle, position: number): Promise<Block | null> {
  const prefix = await handle.read(Buffer.alloc(LENGTH_BYTES), { position });
  const headerBytes = prefix.buffer.readUInt32BE();
  if (headerBytes === 0 || headerBytes > MAX_HEADER_BYTES) {
    return null;
  }
  const header = await handle.read(Buffer.alloc(headerBytes), {
    position: position + LENGTH_BYTES,
  });
  try {
    return new PbfReader(header.buffer).readFields(
      (field, block, reader) => {
        if (field === HEADER_FIELDS.type) {
          block.type = reader.readString();
        } else if (field === HEADER_FIELDS.dataBytes) {
          block.bytes += reader.readVarint();
        }
      },
      { type: '', bytes: LENGTH_BYTES + headerBytes },
    );
  } catch {
    return null;
  }
}
