export { RouteOptionsScreen } from './screens/RouteOptionsScreen';
export { RouteSegment } from './screens/RouteSegment';
export { SampleRoadsBadge } from './screens/SampleRoadsBadge';
