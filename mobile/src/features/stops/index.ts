export { addStop, changeTrip, reachStop, skipStop, updateStop } from './actions';
export { AddStopCard } from './screens/AddStopCard';
export { addAndAnnounce, deleteStop } from './screens/stop-actions';
export { StopScreen } from './screens/StopScreen';
export { useStopOffer } from './screens/use-stop-offer';
export { useStopPinTaps } from './screens/use-stop-pin-taps';
