export { PremiumScreen as default } from '../../features/billing';
