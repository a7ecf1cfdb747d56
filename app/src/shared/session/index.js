export { useCurrentUser, useDeviceProfile, useProfileSync } from './hooks';
export { preferencesSlice, selectUiLang, uiLangSelected } from './preferencesSlice';
export { addSessionListeners, deleteAccount, restoreSession, signOut } from './sessionEffects';
export {
  isSessionChange,
  readStoredUserId,
  selectCurrentUser,
  selectIsSessionRestored,
  selectUserId,
  sessionSlice,
} from './sessionSlice';
