import type { ScreenTable } from '@/navigation/screen-table';

export interface AccountParams {
  DeletionPending: undefined;
}

export const accountScreens: ScreenTable<AccountParams> = {};
