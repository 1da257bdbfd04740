export type * from './imported-route.ts';
export * from './read-route-file.ts';
export {
  MAX_IMPORTED_LODGINGS,
  MAX_ROUTE_FILE_BYTES,
  MAX_ROUTE_FILE_MB,
  type RouteRefusal,
  type RouteRefusalCause,
} from './refusal.ts';
export * from './write-gpx.ts';
