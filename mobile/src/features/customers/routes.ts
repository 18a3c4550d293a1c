import type { ScreenTable } from '@/navigation/screen-table';
import { CustomerDetailScreen } from './screens/customer-detail-screen';
import { CustomersScreen } from './screens/customers-screen';

export interface CustomersParams {
  Customers: undefined;
  CustomerDetail: { id: string };
}

export const customersScreens: ScreenTable<CustomersParams> = {
  Customers: { component: CustomersScreen, access: 'customers.read' },
  CustomerDetail: { component: CustomerDetailScreen, access: 'customers.read' },
};
