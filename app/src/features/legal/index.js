export { LegalScreen } from './screens/LegalScreen';
export { LicencesScreen } from './screens/LicencesScreen';

export const LEGAL_DOCUMENT_NAMES = ['terms', 'privacy'];
