import { createReadStream, statSync } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';

export type Tags = Partial<Record<string, string>>;

export interface Member {
  type: 'node' | 'way' | 'relation';
  ref: number;
  role: string;
}

export type Element = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: Member[] }
);

/** Streams every element of an extract to `visit`, with only the tags of the given keys. */
export function scanExtract(
  extract: string,
  keys: string[],
  visit: (element: Element) => void,
  onShareRead?: (share: number) => void,
): Promise<void> {
  const { size } = statSync(extract);
  const file = createReadStream(extract, { highWaterMark: 1 << 18 });
  return pipeline(
    // The parser throws from write() on a damaged file; pipeline catches that only for an iterator.
    file.iterator(),
    new OSMTransform({ withTags: { node: keys, way: keys, relation: keys } }),
    async (blocks: AsyncIterable<Element[]>) => {
      for await (const block of blocks) {
        // The file's header comes as a block too, with no type.
        block.forEach(element => element.type && visit(element));
        onShareRead?.(file.bytesRead / size);
      }
    },
  );
}
