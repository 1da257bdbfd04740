import { globSync, statSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { GraphId } from '@valhallajs/valhallajs';
import { create as createTar } from 'tar';
import { graphArchive, writeGraphChecksum } from '../../map-data/graph-archive.ts';

const INDEX = 'index.bin';
export const INDEX_ENTRY_BYTES = 16;
export const TAR_BLOCK_BYTES = 512;

/** A file in a tar takes one block for its header, then whole blocks for its content. */
const bytesInTar = (size: number): number =>
  (1 + Math.ceil(size / TAR_BLOCK_BYTES)) * TAR_BLOCK_BYTES;

/** Packs Valhalla's loose tiles into a graph. Its own program for this needs Python. */
export async function packGraph(tileDir: string, graphDir: string): Promise<void> {
  const tiles = globSync('**/*.gph', { cwd: tileDir }).sort();
  await writeFile(path.join(tileDir, INDEX), indexOf(tileDir, tiles));
  await mkdir(graphDir);
  const file = graphArchive(graphDir);
  await createTar({ file, cwd: tileDir, portable: true, noPax: true }, [INDEX, ...tiles]);
  await writeGraphChecksum(graphDir);
}

/** Each tile's offset, id and size. Without it, every routing thread reads through the archive. */
function indexOf(tileDir: string, tiles: string[]): Buffer {
  const index = Buffer.alloc(tiles.length * INDEX_ENTRY_BYTES);
  let headerAt = bytesInTar(index.length);
  let written = 0;
  for (const tile of tiles) {
    // Tile 763927 of level 2 is 2/000/763/927.gph.
    const [level, ...digits] = tile.match(/\d+/g)!;
    const id = new GraphId(Number(digits.join('')), Number(level), 0).tile_value();
    const { size } = statSync(path.join(tileDir, tile));
    written = index.writeBigUInt64LE(BigInt(headerAt + TAR_BLOCK_BYTES), written);
    written = index.writeUInt32LE(id, written);
    written = index.writeUInt32LE(size, written);
    headerAt += bytesInTar(size);
  }
  return index;
}
