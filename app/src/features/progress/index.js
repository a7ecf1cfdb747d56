export { StatisticsRow } from './components/StatisticsRow';
export { openCanDo } from './openCanDo';
export { CanDoScreen } from './screens/CanDoScreen';
export { ProgressScreen } from './screens/ProgressScreen';
