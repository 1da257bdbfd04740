import { kmBetween, measureLine, positionAt, type LonLat } from '@sulear/core/geo';
import { windingFactor } from '@sulear/core/routing';
import { SETTLEMENTS, type ChartPlace, type Note } from './chart.ts';
import { encodeOsmPbf, type OsmNode, type Tags } from './osm-pbf.ts';
import type { Road } from './roads.ts';

const FUEL: Tags = { amenity: 'fuel' };

/** Toll roads get a plaza as often as their country's usually have one, at a usual price. */
const PLAZAS: Record<string, { everyKm: number; charge?: string }> = {
  AR: { everyKm: 150 },
  BR: { everyKm: 65, charge: '8.00BRL/motorcar;4.00BRL/motorcycle' },
  CL: { everyKm: 85, charge: '3200 CLP/motorcar;1000 CLP/motorcycle' },
  PE: { everyKm: 140 },
  PY: { everyKm: 80 },
  UY: { everyKm: 90 },
};

/** What a place can be besides a settlement. The first that applies carries its name. */
const FEATURES: [Note, Tags][] = [
  ['pass', { mountain_pass: 'yes' }],
  ['park', { boundary: 'national_park' }],
  ['sight', { tourism: 'attraction' }],
  ['camp', { tourism: 'camp_site' }],
  ['fuel', FUEL],
];

function featuresAt({ name, notes }: ChartPlace): Tags[] {
  const [main, ...others]: Tags[] = [
    ...SETTLEMENTS.filter(kind => notes.has(kind)).map(place => ({
      place,
      population: notes.get(place),
    })),
    ...FEATURES.filter(([note]) => notes.has(note)).map(([, tags]) => tags),
  ];
  return main ? [{ ...main, name, 'name:pt': notes.get('pt') }, ...others] : [];
}

function fuelAlong({ line, fuelAtKm }: Road): LonLat[] {
  const measured = measureLine(line);
  return fuelAtKm.map(km => positionAt(measured, km));
}

/** The toll booths, by the point of a road's line that each stands on. */
function plazasOn(roads: Road[]): Map<LonLat, Tags> {
  const plazas = new Map<LonLat, Tags>();
  let shareDriven = 0.5;
  for (const { line, country } of roads.filter(road => road.toll)) {
    const { everyKm, charge } = PLAZAS[country]!;
    for (let index = 1; index < line.length; index++) {
      shareDriven += kmBetween(line[index - 1]!, line[index]!) / everyKm;
      if (shareDriven >= 1 && index < line.length - 1) {
        plazas.set(line[index]!, { barrier: 'toll_booth', charge });
        shareDriven -= 1;
      }
    }
  }
  return plazas;
}

function roadNodeTags({ name, notes }: ChartPlace): Tags | undefined {
  return notes.has('border') ? { barrier: 'border_control', name } : undefined;
}

function ferryTags({ minutes }: Road): Tags {
  const duration = new Date(minutes * 60_000).toISOString().slice(11, 19);
  return { route: 'ferry', motor_vehicle: 'yes', duration };
}

/** The limit that gives the chart's time, after Valhalla slows gravel and the API slows bends. */
function speedLimit({ line, minutes, gravel }: Road): number {
  const measured = measureLine(line);
  const speed = Math.round((60 * measured.lengthKm * windingFactor(measured)) / minutes);
  const lostOnGravel = speed >= 40 ? 10 : 5;
  return gravel ? speed + lostOnGravel : speed;
}

function highwayTags(road: Road): Tags {
  return {
    highway: road.roadClass,
    oneway: 'no',
    ref: road.ref,
    maxspeed: String(speedLimit(road)),
    surface: road.gravel ? 'gravel' : 'asphalt',
    toll: road.toll ? 'yes' : undefined,
  };
}

/** The roads and places as an `.osm.pbf` file, tagged as OpenStreetMap would tag them. */
export function encodeExtract(roads: Road[], places: ChartPlace[]): Buffer {
  const nodes: OsmNode[] = [];
  const addNode = (position: LonLat, tags?: Tags): number =>
    nodes.push({ id: nodes.length + 1, position, tags });

  const roadNodeIds = new Map<ChartPlace, number>();
  for (const place of new Set(roads.flatMap(road => [road.from, road.to]))) {
    roadNodeIds.set(place, addNode(place.position, roadNodeTags(place)));
  }
  for (const place of places) {
    featuresAt(place).forEach(tags => addNode(place.position, tags));
  }
  for (const position of roads.flatMap(fuelAlong)) {
    addNode(position, FUEL);
  }
  const plazas = plazasOn(roads);
  const ways = roads.map((road, index) => ({
    id: index + 1,
    nodeIds: [
      roadNodeIds.get(road.from)!,
      ...road.line.slice(1, -1).map(position => addNode(position, plazas.get(position))),
      roadNodeIds.get(road.to)!,
    ],
    tags: road.roadClass === 'ferry' ? ferryTags(road) : highwayTags(road),
  }));
  return encodeOsmPbf(nodes, ways);
}
