export { LodgingForm } from './screens/LodgingForm';
export { LodgingSegment } from './screens/LodgingSegment';
export { useLodgingPins } from './screens/use-lodging-pins';
