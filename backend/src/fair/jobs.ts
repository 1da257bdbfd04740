import type {
  AlongRequest,
  Draft,
  DraftRequest,
  LegsRequest,
  MapBuilds,
  MapSize,
  MapSizeRequest,
  MatchRequest,
  ReverseAnswer,
  ShorterAnswer,
  WaysRequest,
} from '@sulear/core/contract';
import type { Point } from '@sulear/core/records';
import type { MapData } from '../map-data/map-data.ts';
import type { Settings } from '../settings/settings.ts';
import type { Caller } from './caller.ts';

export type DownloadSize = Omit<MapSize, 'styleBytes' | keyof MapBuilds>;

export interface WorkerSetup {
  settings: Settings;
  mapData: MapData;
}

/** A long answer is a Buffer of JSON, which the API passes on without reading it. */
export interface Jobs {
  legs(request: LegsRequest, caller: Caller): Promise<Buffer>;
  ways(request: WaysRequest, caller: Caller): Promise<Buffer>;
  shorter(request: LegsRequest, caller: Caller): Promise<ShorterAnswer>;
  draft(request: DraftRequest, caller: Caller): Promise<Draft>;
  placesAlong(request: AlongRequest, caller: Caller): Promise<Buffer>;
  matchPlaces(request: MatchRequest, caller: Caller): Promise<Buffer>;
  mapSize(request: MapSizeRequest, caller: Caller): Promise<DownloadSize>;
  reverse(points: Point[], caller: Caller): Promise<ReverseAnswer[]>;
}
