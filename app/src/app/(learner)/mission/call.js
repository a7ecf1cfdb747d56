export { CallScreen as default } from '../../../features/missions';
