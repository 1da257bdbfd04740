export { stationPlace, useFillUps } from './fuel';
export { ApproximateReason } from './screens/ApproximateReason';
export { LegOptionsScreen } from './screens/LegOptionsScreen';
export { LegScreen } from './screens/LegScreen';
export { RoadDetail } from './screens/RoadDetail';
export { showLeg } from './screens/show-leg';
export { useMilestoneWords } from './screens/use-milestone-words';
