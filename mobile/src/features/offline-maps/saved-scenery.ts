import { TOWN_KINDS } from '@sulear/core/contract';
import { toLonLat, type LonLat } from '@sulear/core/geo';
import { savedBoxesOf, SavedTiles } from '@sulear/core/offline-maps';
import { cellsIn, type CellId, type RoadLine, type SavedPlace } from '@sulear/core/routing';
import { eachInSteps, Pacer } from '@sulear/core/steps';
import type { MapView } from '../../platform/map/types';
import { useSavedRoads } from '../saved-roads';
import { savedPlacesIn } from './saved-places';
import { useMapRegions } from './store';

/** What a map has in sight, coarsely enough to stay the same through most pans. */
export interface Sight {
  cells: CellId[];
  zoom: number;
}

export interface Scenery {
  /** Fuel and campsites. */
  services: SavedPlace[];
  roads: RoadLine[];
  towns: SavedPlace[];
}

/** Highways and cities show from here, and each zoom after it adds the next rank. */
const FIRST_ZOOM = 6;
/** A saved tile of this zoom has the through roads, and is enlarged for any deeper one. */
const ROADS_ZOOM = 10;

const pacer = new Pacer();

export function sightOf({ zoom, bounds }: MapView): Sight | null {
  return zoom < FIRST_ZOOM
    ? null
    : { cells: cellsIn(bounds), zoom: Math.min(ROADS_ZOOM, Math.floor(zoom)) };
}

/** With `lacksTiles`, roads and towns stand in for the base map wherever none of it is saved. */
export async function readScenery({ cells, zoom }: Sight, lacksTiles: boolean): Promise<Scenery> {
  const { places } = await savedPlacesIn(cells);
  const services = places.filter(({ kind }) => kind === 'fuel' || kind === 'campsite');
  const scenery: Scenery = { services, roads: [], towns: [] };
  if (!lacksTiles) {
    return scenery;
  }
  const tiles = new SavedTiles(savedBoxesOf(useMapRegions.getState().regions));
  const isBare = (at: LonLat): boolean =>
    !tiles.covers({ bbox: [...at, ...at], minZoom: zoom, maxZoom: zoom });
  const lastRank = zoom - FIRST_ZOOM;
  const kinds: string[] = TOWN_KINDS.slice(0, lastRank + 1);
  scenery.towns = places.filter(place => kinds.includes(place.kind) && isBare(toLonLat(place)));
  for (const cell of cells) {
    const roads = (await useSavedRoads.getState().roads?.linesIn(cell)) ?? [];
    await pacer.run(
      eachInSteps(roads, road => {
        if (road.rank <= lastRank && (isBare(road.line[0]!) || isBare(road.line.at(-1)!))) {
          scenery.roads.push(road);
        }
      }),
    );
  }
  return scenery;
}
