import { accountsScreens, type AccountsParams } from '@/features/accounts/routes';
import { authScreens, type AuthParams } from '@/features/auth/routes';
import { brandsScreens, type BrandsParams } from '@/features/brands/routes';
import { paymentsScreens, type PaymentsParams } from '@/features/payments/routes';
import { catalogScreens, type CatalogParams } from '@/features/catalog/routes';
import { customersScreens, type CustomersParams } from '@/features/customers/routes';
import { homeScreens, type HomeParams } from '@/features/home/routes';
import { importsScreens, type ImportsParams } from '@/features/imports/routes';
import { stockScreens, type StockParams } from '@/features/stock/routes';
import { ordersScreens, type OrdersParams } from '@/features/orders/routes';
import { purchasingScreens, type PurchasingParams } from '@/features/purchasing/routes';
import { reportsScreens, type ReportsParams } from '@/features/reports/routes';
import { settingsScreens, type SettingsParams } from '@/features/settings/routes';
import { shiftsScreens, type ShiftsParams } from '@/features/shifts/routes';
import { storeSettingsScreens, type StoreSettingsParams } from '@/features/store-settings/routes';
import { membersScreens, type MembersParams } from '@/features/members/routes';
import { tillsScreens, type TillsParams } from '@/features/tills/routes';
import type { ScreenTable } from './screen-table';

type AreaParams = AccountsParams &
  AuthParams &
  BrandsParams &
  PaymentsParams &
  CatalogParams &
  CustomersParams &
  HomeParams &
  ImportsParams &
  StockParams &
  OrdersParams &
  PurchasingParams &
  ReportsParams &
  SettingsParams &
  ShiftsParams &
  StoreSettingsParams &
  MembersParams &
  TillsParams;

declare module './screen-table' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface ScreenParams extends AreaParams {}
}

export const screens: ScreenTable<AreaParams> = {
  ...accountsScreens,
  ...authScreens,
  ...brandsScreens,
  ...paymentsScreens,
  ...catalogScreens,
  ...customersScreens,
  ...homeScreens,
  ...importsScreens,
  ...stockScreens,
  ...ordersScreens,
  ...purchasingScreens,
  ...reportsScreens,
  ...settingsScreens,
  ...shiftsScreens,
  ...storeSettingsScreens,
  ...membersScreens,
  ...tillsScreens,
};
