export { placementDraftSlice } from './draftSlice';
export { openPlacement } from './openPlacement';
export { PlacementScreen } from './screens/PlacementScreen';
