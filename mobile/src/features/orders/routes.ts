import type { ScreenTable } from '@/navigation/screen-table';
import type { OrdersChoice } from './order-filters';
import { OrderDetailScreen } from './screens/order-detail-screen';
import { OrdersScreen } from './screens/orders-screen';
import { RecordSaleScreen } from './screens/record-sale-screen';

export interface OrdersParams {
  Orders: OrdersChoice | undefined;
  OrderDetail: { id: string };
  RecordSale: undefined;
}

export const ordersScreens: ScreenTable<OrdersParams> = {
  Orders: { component: OrdersScreen, access: 'orders.read' },
  OrderDetail: { component: OrderDetailScreen, access: 'orders.read' },
  RecordSale: { component: RecordSaleScreen, access: 'orders.sell' },
};
