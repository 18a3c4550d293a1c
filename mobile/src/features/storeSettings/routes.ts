import type { ScreenTable } from '@/navigation/screen-table';

export interface StoreSettingsParams {
  PaymentMethods: undefined;
  OrderFlow: undefined;
  ReceiptDefaults: undefined;
  OnlineOrdering: undefined;
}

export const storeSettingsScreens: ScreenTable<StoreSettingsParams> = {};
