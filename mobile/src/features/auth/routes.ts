import type { ScreenTable } from '@/navigation/screen-table';
import { SignInScreen } from './screens/sign-in-screen';
import { SignUpScreen } from './screens/sign-up-screen';
import { ResetPasswordScreen } from './screens/reset-password-screen';
import { AcceptInviteScreen } from './screens/accept-invite-screen';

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
