import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { bboxOf, type LonLat } from '@sulear/core/geo';
import type { Point } from '@sulear/core/records';
import { OSMTransform } from 'osm-pbf-parser-node';
import { describeTags, TAG_KEYS, type Description, type Tags } from './osm-tags.ts';

export type MappedPlace = Description & Point & { isArea: boolean };

interface Member {
  type: 'node' | 'way' | 'relation';
  ref: number;
  role: string;
}

type Element = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: Member[] }
);

interface Area {
  description: Description;
  nodes: number[];
  ways: number[];
}

/** A few corners find the middle of an outline, however finely it is drawn. */
const NODES_PER_WAY = 12;
const WAYS_PER_RELATION = 24;

function spread(ids: number[], most: number): number[] {
  const step = Math.ceil(ids.length / most);
  return ids.filter((_, index) => index % step === 0);
}

function scan(extract: string, keys: string[], visit: (element: Element) => void): Promise<void> {
  return pipeline(
    // The parser throws from write() on a damaged file; pipeline catches that only for an iterator.
    createReadStream(extract, { highWaterMark: 1 << 18 }).iterator(),
    new OSMTransform({ withTags: { node: keys, way: keys, relation: keys } }),
    async (blocks: AsyncIterable<Element[]>) => {
      for await (const block of blocks) {
        block.forEach(visit);
      }
    },
  );
}

function areaOfRelation(description: Description, members: Member[]): Area {
  const label = members.find(({ type, role }) => type === 'node' && role === 'label');
  const outline = members.filter(({ type, role }) => type === 'way' && role !== 'inner');
  const ways = outline.map(way => way.ref);
  return label
    ? { description, nodes: [label.ref], ways: [] }
    : { description, nodes: [], ways: spread(ways, WAYS_PER_RELATION) };
}

/** One more pass over the extract for the given ids alone, or none when there are no ids. */
async function lookUp<Value>(
  extract: string,
  ids: number[],
  valueOf: (element: Element) => Value | null,
): Promise<(ids: number[]) => Value[]> {
  const wanted = new Set(ids);
  const found = new Map<number, Value>();
  if (wanted.size) {
    await scan(extract, [], element => {
      const value = wanted.has(element.id) && valueOf(element);
      if (value) {
        found.set(element.id, value);
      }
    });
  }
  // An extract's edge cuts through outlines, so some members are always missing.
  return some => some.map(id => found.get(id)).filter(value => value !== undefined);
}

async function locate(extract: string, areas: Area[]): Promise<MappedPlace[]> {
  const nodesOf = await lookUp(
    extract,
    areas.flatMap(area => area.ways),
    element => (element.type === 'way' ? spread(element.refs, NODES_PER_WAY) : null),
  );
  const corners = areas.map(area => [...area.nodes, ...nodesOf(area.ways).flat()]);
  const positionsOf = await lookUp<LonLat>(extract, corners.flat(), element =>
    element.type === 'node' ? [element.lon, element.lat] : null,
  );
  return areas.flatMap(({ description }, index) => {
    const box = bboxOf(positionsOf(corners[index]!));
    return box
      ? { ...description, lon: (box[0] + box[2]) / 2, lat: (box[1] + box[3]) / 2, isArea: true }
      : [];
  });
}

/**
 * The places of an extract: nodes first, then areas, each at its middle. It streams the file up to
 * three times, so that memory grows with the places and not with the extract.
 */
export async function readMappedPlaces(extract: string): Promise<MappedPlace[]> {
  const points: MappedPlace[] = [];
  const areas: Area[] = [];
  await scan(extract, TAG_KEYS, element => {
    const description = element.tags && describeTags(element.tags);
    if (!description) {
      return;
    }
    if (element.type === 'node') {
      points.push({ ...description, lat: element.lat, lon: element.lon, isArea: false });
    } else if (element.type === 'way') {
      areas.push({ description, nodes: spread(element.refs, NODES_PER_WAY), ways: [] });
    } else {
      areas.push(areaOfRelation(description, element.members));
    }
  });
  return points.concat(await locate(extract, areas));
}
