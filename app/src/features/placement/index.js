export { placementDraftSlice, selectPlacementRecording } from './draftSlice';
export { openPlacement } from './openPlacement';
export { PlacementScreen } from './screens/PlacementScreen';
