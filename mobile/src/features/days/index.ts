export { DayScreen } from './screens/DayScreen';
export { showDay } from './screens/show-day';
