export { SessionScreen as default } from '../../../features/missions';
