export { LegalScreen } from './screens/LegalScreen';

export const LEGAL_DOCUMENT_NAMES = ['terms', 'privacy'];
