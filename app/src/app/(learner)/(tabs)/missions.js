export { LobbyScreen as default } from '../../../features/missions';
