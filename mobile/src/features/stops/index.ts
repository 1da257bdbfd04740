export {
  addStop,
  changeTrip,
  reachStop,
  removeStop,
  skipStop,
  stopCountSchema,
  updateStop,
} from './actions';
export { undoOnStop, type Undo } from './write-change';
export { AddStopCard } from './screens/AddStopCard';
export { addAndAnnounce, deleteStop, skipAndTell } from './screens/stop-actions';
export { NightsScreen, StopScreen } from './screens/StopScreen';
export { useStopOffer } from './screens/use-stop-offer';
export { useStopPinTaps } from './screens/use-stop-pin-taps';
