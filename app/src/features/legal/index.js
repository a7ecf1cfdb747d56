export { LegalLinks } from './components/LegalLinks';
export { LegalScreen } from './screens/LegalScreen';
export { LicencesScreen } from './screens/LicencesScreen';
