import { MAX_STOPS } from '../records/index.ts';

const MAX_ROUTE_FILE_MB = 10;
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

type Headline = 'noPoints' | 'size' | 'stops' | 'lodgings';

const LIMIT_PASSED: Partial<Record<RouteRefusalCause, Headline>> = {
  tooLarge: 'size',
  tooLargeUnzipped: 'size',
  tooManyStops: 'stops',
  tooManyLodgings: 'lodgings',
};

/** The message that heads a refusal, and the figures that its wording may quote. */
export function explainRefusal({ cause, line = 0 }: RouteRefusal): {
  headline: Headline;
  figures: Record<string, number>;
} {
  return {
    headline: LIMIT_PASSED[cause] ?? 'noPoints',
    figures: {
      line,
      megabytes: MAX_ROUTE_FILE_MB,
      stops: MAX_STOPS,
      lodgings: MAX_IMPORTED_LODGINGS,
    },
  };
}
