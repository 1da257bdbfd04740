export { queuedRegion } from './queue.ts';
export {
  boxesOf,
  envelopeOf,
  isUnderWay,
  savedBoxesOf,
  savedShare,
  tilesIn,
  unsavedRoadsOf,
  type MapRegion,
  type RegionReason,
} from './region.ts';
export * from './room.ts';
export * from './trip-maps.ts';
