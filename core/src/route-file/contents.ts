import { MAX_CLOSED } from '../contract/index.ts';
import type { LonLat } from '../geo/index.ts';
import { MAX_STOPS } from '../records/index.ts';
import type {
  ImportedClosure,
  ImportedLodging,
  ImportedSkippedStop,
  ImportedStop,
} from './imported-route.ts';
import { MAX_IMPORTED_LODGINGS, Refused, type RouteRefusalCause } from './refusal.ts';
import { Trace } from './trace.ts';

/** Phones that each add stops while apart can together pass the limit, and a trip keeps them all. */
const MAX_EXPORTED_STOPS = 10 * MAX_STOPS;
/** Lines or routes past this many are read as more of the last one. */
const MAX_PIECES = 500;

/** A waypoint, a route point or a placemark. */
export interface Pin {
  stop: ImportedStop;
  /** Its folder or route. */
  layer: number;
  /** The file says that it only bends the route. */
  isShaping: boolean;
  /** Its type, icon and folder, in the words of the program that wrote it. */
  category: string;
  time?: string;
}

/** What a file holds, in terms common to GPX and KML. */
export class Contents {
  readonly waypoints: Pin[] = [];
  readonly routePoints: Pin[] = [];
  /** Each through its points, and along the road that Garmin BaseCamp stores between them. */
  readonly routes: Trace[] = [];
  readonly tracks: Trace[] = [];
  readonly skippedStops: ImportedSkippedStop[] = [];
  readonly lodgings: ImportedLodging[] = [];
  readonly closures: ImportedClosure[] = [];
  /** The name of each folder, route and track, by its number. */
  readonly layerNames: string[] = [];
  title = '';
  /** The name of the first route, track or folder. */
  partTitle = '';
  skipped = 0;
  hasAddresses = false;
  hasLinks = false;
  hasPlannedRoads = false;
  isOwnExport = false;

  /** The most stops that a route gives. With more it is followed as a line. */
  get maxStops(): number {
    return this.isOwnExport ? MAX_EXPORTED_STOPS : MAX_STOPS;
  }

  newLayer(): number {
    return this.layerNames.push('') - 1;
  }

  startTrace(traces: Trace[], layer: number): Trace {
    if (traces.length < MAX_PIECES) {
      traces.push(new Trace(layer));
      Trace.bound(traces);
    }
    const trace = traces.at(-1)!;
    trace.startSegment();
    return trace;
  }

  /** Counts one that is not. A receiver with no fix and a place never found are both saved at 0, 0. */
  isUsable(position: LonLat | null): position is LonLat {
    const usable =
      position !== null && (position[0] !== 0 || position[1] !== 0 || this.isOwnExport);
    this.skipped += Number(!usable);
    return usable;
  }

  /** Far past what a trip holds, the route is a line, and only its named points can still be stops. */
  hasRoomInRoute({ isNamedStop }: { isNamedStop: boolean }): boolean {
    return this.routePoints.length <= MAX_EXPORTED_STOPS + (isNamedStop ? MAX_STOPS + 1 : 0);
  }

  addRoutePoint(pin: Pin): void {
    if (this.hasRoomInRoute({ isNamedStop: pin.stop.name !== '' && !pin.isShaping })) {
      this.routePoints.push(pin);
    }
  }

  addSkippedStop(stop: ImportedSkippedStop): void {
    if (this.skippedStops.push(stop) > this.maxStops) {
      throw new Refused('tooManyStops');
    }
  }

  addLodging(lodging: ImportedLodging): void {
    if (this.lodgings.push(lodging) > MAX_IMPORTED_LODGINGS) {
      throw new Refused('tooManyLodgings');
    }
  }

  addClosure(closure: ImportedClosure | null): void {
    if (closure && this.closures.length < MAX_CLOSED) {
      this.closures.push(closure);
    } else {
      this.skipped++;
    }
  }

  whyNoPoints(): RouteRefusalCause {
    if (this.hasLinks) {
      return 'onlyLinks';
    }
    if (this.hasAddresses) {
      return 'onlyAddresses';
    }
    return this.skipped > 0 ? 'badCoordinates' : 'noPoints';
  }
}
