import { visitor } from '../../support/people';
import { fresh } from '../world';
import { aNew, inStore, the } from './shapes';

export async function furnish(place) {
  await place.owner.call('refundOrder', { id: (await fresh.sale(place)).id });
  const lines = [{ productId: place.product.id, qty: 1 }];
  await visitor(place.server).call('placeOnlineOrder', {
    slug: place.store.publicSlug,
    name: 'Guest',
    phone: '555 0100',
    lines,
  });
}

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
  voidPayment: inStore('orders.refund', async (place) => ({
    id: (await fresh.sale(place)).payments[0].id,
    reason: 'Wrong amount',
    methodId: place.cash.id,
    amountMinor: 1,
  })),
};
