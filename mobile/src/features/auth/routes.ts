import type { ScreenTable } from '@/navigation/screen-table';

export interface AuthParams {
  SignIn: undefined;
  AcceptInvite: undefined;
}

export const authScreens: ScreenTable<AuthParams> = {};
