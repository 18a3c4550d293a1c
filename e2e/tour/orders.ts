import { tab } from '../tour-steps';

export const ways = {
  Orders: [tab('Orders')],
  OrderDetail: [tab('Orders'), 'Order #1'],
  RecordSale: [tab('Orders'), 'Record sale'],
};
