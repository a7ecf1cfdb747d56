export { SituationBrowser } from './components/SituationBrowser';
export { SituationsScreen } from './screens/SituationsScreen';
