export { DueReviewRow } from './components/DueReviewRow';
export { useDueReviewCount } from './hooks/useDueItems';
export { reviewOutboxHandlers } from './outboxHandlers';
export { reviewSlice } from './reviewSlice';
export { ReviewScreen } from './screens/ReviewScreen';
export { SavedItemsScreen } from './screens/SavedItemsScreen';
export { addReviewListeners } from './sync';
