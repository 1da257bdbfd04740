import { createReadStream, existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { crc32 } from 'node:zlib';

// A graph is a folder of two files: Valhalla's tiles in one archive, and that archive's checksum.
// Valhalla checks nothing itself. Where an archive is damaged, it says "no road" or crashes.

export const graphArchive = (graphDir: string): string => path.join(graphDir, 'tiles.tar');
const checksumFile = (graphDir: string): string => `${graphArchive(graphDir)}.crc32`;

async function checksumOf(file: string): Promise<string> {
  let checksum = 0;
  for await (const chunk of createReadStream(file, { highWaterMark: 1 << 20 })) {
    checksum = crc32(chunk, checksum);
  }
  return checksum.toString(16);
}

export async function writeGraphChecksum(graphDir: string): Promise<void> {
  await writeFile(checksumFile(graphDir), await checksumOf(graphArchive(graphDir)));
}

/** Why the graph cannot be routed on, or null when it is as it was built. Reads all of it. */
export async function graphFault(graphDir: string): Promise<string | null> {
  if (!existsSync(graphArchive(graphDir)) || !existsSync(checksumFile(graphDir))) {
    return `${graphDir} was made by an earlier version of Sulear, or has lost a file`;
  }
  const asBuilt = await readFile(checksumFile(graphDir), 'utf8');
  return asBuilt === (await checksumOf(graphArchive(graphDir)))
    ? null
    : `${graphArchive(graphDir)} is cut off or damaged`;
}
