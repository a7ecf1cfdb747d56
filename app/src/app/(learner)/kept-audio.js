export { KeptAudioScreen as default } from '../../features/settings';
