export { useCurrentUser, useDeviceProfile, useProfileSync } from './hooks';
export { preferencesSlice, selectUiLang, uiLangSelected } from './preferencesSlice';
export { addSessionListeners, restoreSession, signOut } from './sessionEffects';
export { selectIsSessionRestored, sessionSlice } from './sessionSlice';
