export { SavedItemsScreen as default } from '../../features/review';
