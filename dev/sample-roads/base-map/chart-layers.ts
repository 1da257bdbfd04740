import type { LonLat } from '@sulear/core/geo';
import { SETTLEMENTS, type ChartPlace, type RoadClass } from '../chart.ts';
import type { Road } from '../roads.ts';
import { shownFrom, type Layers } from './layer.ts';

const ROAD_ZOOMS: Record<RoadClass, number> = {
  motorway: 4,
  trunk: 4,
  primary: 5,
  secondary: 6,
  ferry: 6,
};
const ROAD_NUMBER_ZOOM = 6;

/** The least population of each rank of label. Rank 1 shows from zoom 3, rank 2 from 4, and so on. */
const RANK_POPULATIONS = [1_500_000, 400_000, 100_000, 30_000, 5000, 500, 0];
const USUAL_POPULATIONS = { city: 100_000, town: 5000, village: 500, hamlet: 0 };

const COUNTRY_LABELS: Record<string, LonLat> = {
  AR: [-65.2, -36],
  BO: [-64.7, -16],
  BR: [-52, -11],
  CL: [-70.3, -26],
  CO: [-73.1, 3.2],
  EC: [-78.2, -1.6],
  GY: [-58.9, 5.2],
  PE: [-75, -9.5],
  PY: [-59, -22.8],
  SR: [-55.9, 3.9],
  UY: [-56, -32.8],
  VE: [-66.2, 7.1],
};

function countryLabels(): Layers[string] {
  return Object.entries(COUNTRY_LABELS).map(([code, coordinates]) => {
    const nameIn = (language: string): string | undefined =>
      new Intl.DisplayNames(language, { type: 'region' }).of(code);
    const names = { name: nameIn('es'), 'name:pt': nameIn('pt'), 'name:en': nameIn('en') };
    return shownFrom(0, { type: 'Point', coordinates }, { class: 'country', rank: 1, ...names });
  });
}

function settlementLabels({ name, position, notes }: ChartPlace): Layers[string] {
  return SETTLEMENTS.filter(kind => notes.has(kind)).map(kind => {
    const population = Number(notes.get(kind)) || USUAL_POPULATIONS[kind];
    const rank = RANK_POPULATIONS.findIndex(least => population >= least) + 1;
    const properties = { class: kind, rank, name, 'name:pt': notes.get('pt') };
    return shownFrom(rank + 2, { type: 'Point', coordinates: position }, properties);
  });
}

/** One line for each run of the same road, since short lines vanish when zoomed out. */
function joinRuns(roads: Road[]): Road[] {
  const runs: Road[] = [];
  for (const road of roads) {
    const run = runs.at(-1);
    if (
      run?.to === road.from &&
      run.ref === road.ref &&
      run.roadClass === road.roadClass &&
      run.gravel === road.gravel
    ) {
      run.to = road.to;
      run.line = run.line.concat(road.line.slice(1));
    } else {
      runs.push({ ...road });
    }
  }
  return runs;
}

export function chartLayers(roads: Road[], places: ChartPlace[]): Layers {
  const runs = joinRuns(roads).map(run => ({
    ...run,
    geometry: { type: 'LineString' as const, coordinates: run.line },
  }));
  return {
    transportation: runs.map(({ geometry, roadClass, gravel }) =>
      shownFrom(ROAD_ZOOMS[roadClass], geometry, {
        class: roadClass,
        surface: gravel ? 'unpaved' : undefined,
      }),
    ),
    transportation_name: runs.flatMap(({ geometry, roadClass, ref }) =>
      ref
        ? shownFrom(ROAD_NUMBER_ZOOM, geometry, { class: roadClass, ref, ref_length: ref.length })
        : [],
    ),
    place: [...countryLabels(), ...places.flatMap(settlementLabels)],
  };
}
