export { StackLayout as default } from '../../root/StackLayout';
