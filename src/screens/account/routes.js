import { PrivacyScreen } from '../profile/PrivacyScreen.js';
import { EnterPinScreen } from './EnterPinScreen.js';
import { ForgotPinScreen } from './ForgotPinScreen.js';
import { RegisterScreen } from './RegisterScreen.js';
import { SignInScreen } from './SignInScreen.js';
import { VerifyCodeScreen } from './VerifyCodeScreen.js';

/** The screens of a phone that is not signed in. */
export const accountRoutes = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'VerifyCode', component: VerifyCodeScreen },
  { name: 'Register', component: RegisterScreen },
  { name: 'EnterPin', component: EnterPinScreen },
  { name: 'ForgotPin', component: ForgotPinScreen },
  { name: 'Privacy', component: PrivacyScreen },
];
