export { AboutScreen } from './screens/AboutScreen';
export { BlockedUsersScreen } from './screens/BlockedUsersScreen';
export { KeptAudioScreen } from './screens/KeptAudioScreen';
export { SettingsScreen } from './screens/SettingsScreen';
