export {
  confirmAndDeleteTrip,
  createTrip,
  duplicateTrip,
  previewTrip,
  restoreAndTell,
  updateTrip,
  type NewTrip,
} from './actions';
export { canReopen, endTrip, reopenTrip } from './ending';
export {
  ROUTE_LISTS,
  TRIP_SEGMENTS,
  type MapContext,
  type MapExtra,
  type RouteList,
  type SegmentProps,
  type TripSegment,
  type TripView,
} from './trip-view';
export { deleteWithUndo, offerUndo, valuesToRestore } from './undo';
export { showMyTrips, showRecentlyDeleted, showTrip } from './screens/show-trip';
export { TripFormScreen } from './screens/TripFormScreen';
export { tripScreen, WithTrip } from './screens/WithTrip';
