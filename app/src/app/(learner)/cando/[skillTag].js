export { CanDoScreen as default } from '../../../features/progress';
