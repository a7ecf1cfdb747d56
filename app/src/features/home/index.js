export { HomeScreen } from './screens/HomeScreen';
export { openPractice } from './openPractice';
