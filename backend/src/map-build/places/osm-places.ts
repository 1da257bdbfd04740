import { bboxOf, type LonLat } from '@sulear/core/geo';
import type { Point } from '@sulear/core/records';
import type { Report } from '../progress.ts';
import { scanExtract, type Element, type Member } from '../scan-extract.ts';
import { describeTags, TAG_KEYS, type Description } from './osm-tags.ts';

export type MappedPlace = Description & Point & { isArea: boolean };

type Scan = (keys: string[], visit: (element: Element) => void) => Promise<void>;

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
  scan: Scan,
  ids: number[],
  valueOf: (element: Element) => Value | null,
): Promise<(ids: number[]) => Value[]> {
  const wanted = new Set(ids);
  const found = new Map<number, Value>();
  if (wanted.size) {
    await scan([], element => {
      const value = wanted.has(element.id) && valueOf(element);
      if (value) {
        found.set(element.id, value);
      }
    });
  }
  // An extract's edge cuts through outlines, so some members are always missing.
  return some => some.map(id => found.get(id)).filter(value => value !== undefined);
}

async function locate(scanFor: (stage: string) => Scan, areas: Area[]): Promise<MappedPlace[]> {
  const nodesOf = await lookUp(
    scanFor('reading the outlines of areas'),
    areas.flatMap(area => area.ways),
    element => (element.type === 'way' ? spread(element.refs, NODES_PER_WAY) : null),
  );
  const corners = areas.map(area => [...area.nodes, ...nodesOf(area.ways).flat()]);
  const positionsOf = await lookUp<LonLat>(scanFor('placing the areas'), corners.flat(), element =>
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
export async function readMappedPlaces(extract: string, report: Report): Promise<MappedPlace[]> {
  function scanFor(stage: string): Scan {
    return (keys, visit) => scanExtract(extract, keys, visit, share => report(stage, share));
  }
  const points: MappedPlace[] = [];
  const areas: Area[] = [];
  await scanFor('finding places')(TAG_KEYS, element => {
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
  return points.concat(await locate(scanFor, areas));
}
