import type { ScreenTable } from '@/navigation/screen-table';
import { SignInScreen } from './screens/SignInScreen';
import { SignUpScreen } from './screens/SignUpScreen';
import { ResetPasswordScreen } from './screens/ResetPasswordScreen';
import { AcceptInviteScreen } from './screens/AcceptInviteScreen';

export interface AuthParams {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: undefined;
  AcceptInvite: undefined;
}

export const authScreens: ScreenTable<AuthParams> = {
  SignIn: { component: SignInScreen, access: 'signedOut' },
  SignUp: { component: SignUpScreen, access: 'signedOut' },
  ResetPassword: { component: ResetPasswordScreen, access: 'signedOut' },
  AcceptInvite: { component: AcceptInviteScreen, access: 'invited' },
};
