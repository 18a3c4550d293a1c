import { accountScreens, type AccountParams } from '@/features/account/routes';
import { authScreens, type AuthParams } from '@/features/auth/routes';
import { brandsScreens, type BrandsParams } from '@/features/brands/routes';
import { cashScreens, type CashParams } from '@/features/cash/routes';
import { catalogScreens, type CatalogParams } from '@/features/catalog/routes';
import { customersScreens, type CustomersParams } from '@/features/customers/routes';
import { homeScreens, type HomeParams } from '@/features/home/routes';
import { inventoryScreens, type InventoryParams } from '@/features/inventory/routes';
import { ordersScreens, type OrdersParams } from '@/features/orders/routes';
import { purchasingScreens, type PurchasingParams } from '@/features/purchasing/routes';
import { reportsScreens, type ReportsParams } from '@/features/reports/routes';
import { settingsScreens, type SettingsParams } from '@/features/settings/routes';
import { shiftsScreens, type ShiftsParams } from '@/features/shifts/routes';
import { storeSettingsScreens, type StoreSettingsParams } from '@/features/storeSettings/routes';
import { teamScreens, type TeamParams } from '@/features/team/routes';
import type { ScreenTable } from './screen-table';

export type ScreenParams = AccountParams &
  AuthParams &
  BrandsParams &
  CashParams &
  CatalogParams &
  CustomersParams &
  HomeParams &
  InventoryParams &
  OrdersParams &
  PurchasingParams &
  ReportsParams &
  SettingsParams &
  ShiftsParams &
  StoreSettingsParams &
  TeamParams;
export type ScreenName = keyof ScreenParams;

export const screens: ScreenTable<ScreenParams> = {
  ...accountScreens,
  ...authScreens,
  ...brandsScreens,
  ...cashScreens,
  ...catalogScreens,
  ...customersScreens,
  ...homeScreens,
  ...inventoryScreens,
  ...ordersScreens,
  ...purchasingScreens,
  ...reportsScreens,
  ...settingsScreens,
  ...shiftsScreens,
  ...storeSettingsScreens,
  ...teamScreens,
};
