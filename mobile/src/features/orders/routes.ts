import type { ScreenTable } from '@/navigation/screen-table';
import { OrderDetailScreen } from './screens/OrderDetailScreen';
import { OrdersScreen } from './screens/OrdersScreen';
import { RecordSaleScreen } from './screens/RecordSaleScreen';

export interface OrdersParams {
  Orders: undefined;
  OrderDetail: { id: string };
  RecordSale: undefined;
}

export const ordersScreens: ScreenTable<OrdersParams> = {
  Orders: { component: OrdersScreen, access: 'orders.manage' },
  OrderDetail: { component: OrderDetailScreen, access: 'orders.manage' },
  RecordSale: { component: RecordSaleScreen, access: 'orders.manage' },
};
