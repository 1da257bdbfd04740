import { MAX_CLOSED } from '../contract/index.ts';
import { toLonLat, type LonLat } from '../geo/index.ts';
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

/** What a file holds, in terms common to GPX and KML. Its size is bounded whatever the file's. */
export class Contents {
  readonly waypoints: ImportedStop[] = [];
  readonly skippedStops: ImportedSkippedStop[] = [];
  readonly lodgings: ImportedLodging[] = [];
  readonly closures: ImportedClosure[] = [];
  /** The route's points, as far as a trip could hold them. */
  readonly routeStops: ImportedStop[] = [];
  readonly route = new Trace();
  readonly track = new Trace();
  /** The road that Garmin BaseCamp stores between a route's points. */
  readonly plannedRoad = new Trace();
  title = '';
  /** The name of the first route, track or folder. */
  partTitle = '';
  skipped = 0;
  hasAddresses = false;
  hasLinks = false;
  isOwnExport = false;

  /** The most stops that a route gives without being thinned. */
  get maxStops(): number {
    return this.isOwnExport ? MAX_EXPORTED_STOPS : MAX_STOPS;
  }

  addWaypoint(waypoint: ImportedStop): void {
    if (this.waypoints.push(waypoint) > MAX_STOPS) {
      throw new Refused('tooManyStops');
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

  addRoutePoint(stop: ImportedStop): void {
    this.route.add(toLonLat(stop), stop.name);
    if (this.routeStops.length < this.maxStops) {
      this.routeStops.push(stop);
    }
  }

  addTrackPoint(position: LonLat | null, trace = this.track): void {
    // A receiver with no fix logs 0, 0.
    if (position && (position[0] !== 0 || position[1] !== 0)) {
      trace.add(position);
    } else {
      this.skipped++;
    }
  }

  /** The line that follows the road best. A route counts only if it is as dense as a track. */
  road(): Trace {
    if (this.track.pointCount > 0) {
      return this.track;
    }
    const isRouteDenser = this.route.pointCount > Math.max(MAX_STOPS, this.plannedRoad.pointCount);
    return isRouteDenser ? this.route : this.plannedRoad;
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
