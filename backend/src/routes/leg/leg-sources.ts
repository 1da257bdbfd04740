import type { MapData } from '../../map-data/map-data.ts';
import { RoadFacts } from '../../map-data/road-facts.ts';
import { Terrain } from '../../map/terrain.ts';
import { PlaceIndex } from '../../places/place-index.ts';
import { LocalValhalla } from '../engine/local-valhalla.ts';
import { RemoteValhalla } from '../engine/remote-valhalla.ts';
import type { RoutingEngine } from '../engine/routing-engine.ts';

/** All that legs are worked out from. */
export interface LegSources {
  engine: RoutingEngine;
  places: PlaceIndex;
  facts: RoadFacts;
  terrain: Terrain;
  build: string;
}

export async function openLegSources(mapData: MapData, valhallaUrl?: string): Promise<LegSources> {
  const [engine, places, facts] = await Promise.all([
    valhallaUrl ? new RemoteValhalla(valhallaUrl) : LocalValhalla.open(mapData.graphDir),
    PlaceIndex.load(mapData.placesFile),
    RoadFacts.load(mapData.factsFile),
  ]);
  return { engine, places, facts, terrain: new Terrain(mapData.terrainFile), build: mapData.build };
}
