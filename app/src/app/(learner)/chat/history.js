export { ChatHistoryScreen as default } from '../../../features/chat';
