export { crossingName } from './crossing-words';
export { ClosureNotice, closuresOf } from './screens/ClosureNotice';
export { CrossingNoteScreen } from './screens/CrossingNoteScreen';
export { CrossingRow } from './screens/CrossingRow';
export { CrossingScreen } from './screens/CrossingScreen';
export { DetourScreen } from './screens/DetourScreen';
export { showCrossing } from './screens/show-crossing';
