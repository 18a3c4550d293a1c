import type { ScreenTable } from '@/navigation/screen-table';

export interface OrdersParams {
  Orders: undefined;
  OrderDetail: { id: string };
}

export const ordersScreens: ScreenTable<OrdersParams> = {};
