import type { Line } from '../geo/index.ts';
import type { ChosenWay, ClosureBody, LodgingBody, StopBody } from '../records/index.ts';

export type RouteFormat = 'gpx' | 'kml';

/** As in a stop record: an unnamed one has an empty name, and 0 nights is a drive-through. */
export interface ImportedStop extends Pick<StopBody, 'name' | 'lat' | 'lon' | 'nights'> {
  /** To the next stop. */
  way?: ChosenWay;
  note?: string;
}

export interface ImportedSkippedStop extends Omit<ImportedStop, 'way'> {
  /** The stop of the route that it is listed above. Past the last, it ends the list. */
  beforeIndex: number;
}

export type ImportedClosure = Omit<ClosureBody, 'tripId' | 'afterStopId'>;

export interface ImportedLodging extends Omit<LodgingBody, 'tripId' | 'stopId' | 'addedFor'> {
  /** The stop that the traveller picked, as an index into the route's stops. */
  stopIndex: number | null;
}

/** What was kept and what was thinned, for the preview to tell. */
export interface ImportSummary {
  /** The file's waypoints or placemarks. Every one is among the stops. */
  waypoints: number;
  /** The route or track that gave stops. It was thinned if `kept` is less than `points`. */
  journey: { kind: 'route' | 'track'; points: number; kept: number } | null;
  /** Points left out because they have no usable coordinates. */
  skipped: number;
}

export interface ImportedRoute {
  format: RouteFormat;
  /** A name for the trip, from the file's content or else its name. It may be empty. */
  name: string;
  stops: ImportedStop[];
  skippedStops: ImportedSkippedStop[];
  lodgings: ImportedLodging[];
  closures: ImportedClosure[];
  /** The track's own length, before thinning. */
  trackKm: number | null;
  /** The track's shape for a map, in a few thousand points at most. Empty without a track. */
  outline: Line;
  summary: ImportSummary;
}
