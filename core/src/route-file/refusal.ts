export const MAX_ROUTE_FILE_MB = 10;
export const MAX_ROUTE_FILE_BYTES = MAX_ROUTE_FILE_MB * 1024 * 1024;
export const MAX_IMPORTED_LODGINGS = 2000;
export const MAX_XML_DEPTH = 64;

export type RouteRefusalCause =
  | 'tooLarge'
  | 'tooLargeUnzipped'
  | 'tooManyStops'
  | 'tooManyLodgings'
  | 'emptyFile'
  | 'notRouteFile'
  | 'unknownEncoding'
  | 'badZip'
  | 'badXml'
  | 'cutOff'
  | 'declaresEntities'
  | 'tooDeep'
  | 'badCoordinates'
  | 'onlyAddresses'
  | 'onlyLinks'
  | 'noPoints';

export interface RouteRefusal {
  cause: RouteRefusalCause;
  /** Where the XML is broken, for `badXml`. */
  line?: number;
}

/** Carries a refusal from deep in the reader up to `readRouteFile`, which returns it. */
export class Refused extends Error {
  readonly refusal: RouteRefusal;

  constructor(cause: RouteRefusalCause, line?: number) {
    super(cause);
    this.refusal = { cause, line };
  }
}
