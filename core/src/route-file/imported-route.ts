import type { Line } from '../geo/index.ts';
import type {
  CalendarDay,
  ChosenWay,
  ClosureBody,
  LodgingBody,
  Point,
  StopBody,
  Trip,
  TripBody,
} from '../records/index.ts';

export type RouteFormat = 'gpx' | 'kml';

/** As in a stop record: an unnamed one has an empty name, and 0 nights is a drive-through. */
export interface ImportedStop
  extends
    Pick<StopBody, 'name' | 'lat' | 'lon' | 'nights'>,
    Partial<Pick<StopBody, 'countryCode' | 'placeKind' | 'plannedDate' | 'note'>> {
  /** Points that hold the leg to the next stop. */
  via?: Point[];
  /** What the file draws between here and the next stop. With a signal, it gives a better `via`. */
  line?: Line;
  /** Its `via` comes from the roads, and no longer from the bends of its `line`. */
  isFollowed?: true;
  /** The way to the next stop, as our own export stores it. */
  way?: ChosenWay;
}

export interface ImportedSkippedStop extends Omit<ImportedStop, 'via' | 'line' | 'way'> {
  /** The stop of the route that it is listed above. Past the last, it ends the list. */
  beforeIndex: number;
}

export type ImportedClosure = Omit<ClosureBody, 'tripId' | 'afterStopId'>;

export interface ImportedLodging extends Omit<LodgingBody, 'tripId' | 'stopId' | 'addedFor'> {
  /** The stop that the traveller picked, as an index into the route's stops. */
  stopIndex: number | null;
}

/** What was kept and what was left out, for the preview to tell. */
export interface ImportSummary {
  /** What gave the stops their order. A long route has too many points for stops, so it is a line. */
  journey: 'route' | 'longRoute' | 'line' | null;
  /** The file's waypoints or placemarks. Every one is among the stops. */
  waypoints: number;
  /** Points that hold the road, and are not stops. */
  shaping: number;
  /** The points of the lines that the trip follows. */
  linePoints: number;
  /** Lines left out because they are no part of the journey. */
  sideLines: number;
  /** Points left out because they have no usable coordinates. */
  skipped: number;
}

/** A file's pins, where they make no journey and so may be a list of places to sleep. */
export interface PlaceList {
  count: number;
  /** All but those filed as something else. A name may be empty. */
  lodgings: ImportedLodging[];
}

/** A trip that was read from a file or from text, and is not saved yet. */
export interface ImportedTrip {
  source: Trip['source'];
  /** It may be empty. */
  name: string;
  stops: ImportedStop[];
  startDate?: CalendarDay | null;
  settings?: Partial<TripBody>;
  /** It says which day each drive is on, so the daily limit must split none of them. */
  hasOwnDays?: boolean;
  skippedStops?: ImportedSkippedStop[];
  lodgings?: ImportedLodging[];
  closures?: ImportedClosure[];
  /** The length of the file's own line, if that is fine enough to measure a road by. */
  trackKm?: number | null;
  /** That line's shape for a map, in a few thousand points at most. */
  outline?: Line;
}

export interface ImportedRoute extends Required<
  Omit<ImportedTrip, 'startDate' | 'settings' | 'hasOwnDays'>
> {
  summary: ImportSummary;
  places: PlaceList | null;
}
