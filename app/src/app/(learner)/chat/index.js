export { ChatLobbyScreen as default } from '../../../features/chat';
