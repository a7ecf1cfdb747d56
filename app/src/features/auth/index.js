export { authSlice } from './authSlice';
export { SignOutDialog } from './components/SignOutDialog';
export { ChangePasswordScreen } from './screens/ChangePasswordScreen';
export { ResetPasswordScreen } from './screens/ResetPasswordScreen';
export { SignInScreen } from './screens/SignInScreen';
export { SignUpScreen } from './screens/SignUpScreen';
export { WelcomeScreen } from './screens/WelcomeScreen';
