import type { ScreenTable } from '@/navigation/screen-table';

export interface CustomersParams {
  Customers: undefined;
  CustomerDetail: { id: string };
}

export const customersScreens: ScreenTable<CustomersParams> = {};
