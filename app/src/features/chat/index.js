export { chatDraftsSlice } from './chatDraftsSlice';
export { chatSlice } from './chatSlice';
export { ChatHistoryScreen } from './screens/ChatHistoryScreen';
export { ChatLobbyScreen } from './screens/ChatLobbyScreen';
export { ConversationScreen } from './screens/ConversationScreen';
export { SummaryScreen } from './screens/SummaryScreen';
