export { LicencesScreen as default } from '../../features/legal';
