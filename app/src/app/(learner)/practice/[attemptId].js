export { AttemptScreen as default } from '../../../features/practice';
