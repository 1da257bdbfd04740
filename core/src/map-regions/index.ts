export { queuedRegion } from './queue.ts';
export {
  boxesOf,
  envelopeOf,
  isOverview,
  isUnderWay,
  savedBoxesOf,
  savedShare,
  tilesIn,
  type MapRegion,
  type RegionReason,
} from './region.ts';
export * from './room.ts';
export * from './trip-maps.ts';
