export { NewAttemptScreen as default } from '../../../features/practice';
