export { SituationsScreen as default } from '../../features/situations';
