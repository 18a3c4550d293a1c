import { fresh } from '../world';
import { aNew, inStore, the } from './shapes';

export const cases = {
  listOrders: inStore('orders.read', ({ storeId, customer }) => ({ storeId, customerId: customer.id })),
  getOrder: inStore('orders.read', the('order')),
  createOrder: inStore('orders.sell', ({ storeId, product, cash, customer, worker }) => ({
    storeId,
    lines: [{ productId: product.id, qty: 1 }],
    payments: [{ methodId: cash.id }],
    customerId: customer.id,
    employeeId: worker.memberId,
  })),
  advanceOrder: inStore('orders.sell', aNew('openOrder')),
  payOrder: inStore('orders.sell', async (place) => ({
    id: (await fresh.openOrder(place)).id,
    methodId: place.cash.id,
  })),
  refundOrder: inStore('orders.refund', async (place) => {
    const { id, lines } = await fresh.sale(place);
    return { id, lines: [{ lineId: lines[0].id, qty: 1 }], methodId: place.cash.id };
  }),
  cancelOrder: inStore('orders.refund', aNew('openOrder')),
};
