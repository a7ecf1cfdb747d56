export { SummaryScreen as default } from '../../../features/chat';
