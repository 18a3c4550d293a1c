import { expect } from '@playwright/test';
import { cashMethodOf, createProduct, sell } from '../../server/test/support/sales';
import { radio, tab, tapOnce } from '../write-steps';

const anOrder = (paidMinor) => async (shop) => {
  const [product, cash] = [await createProduct(shop, { priceMinor: 2000 }), await cashMethodOf(shop, shop.storeA)];
  const payments = paidMinor ? [{ methodId: cash.id, amountMinor: paidMinor }] : [];
  return { cash, order: await sell(shop, product, { payments, complete: false }) };
};
const toOrder = [tab(/^Orders/), /#1/];
const orderOf = ({ owner, order }) => owner.call('getOrder', { id: order.id });
const advances = ({ manager, order }) => manager.call('advanceOrder', { id: order.id });
const takes =
  (amountMinor) =>
  ({ manager, order, cash }) =>
    manager.call('payOrder', { id: order.id, methodId: cash.id, amountMinor });

export const writes = {
  'Record sale': {
    file: 'orders/screens/record-sale-screen',
    route: 'createOrder',
    arrange: async (shop) => ({ product: await createProduct(shop, { priceMinor: 2000 }) }),
    steps: [tab('Orders'), 'Record sale', radio('Cash'), 'Add product', tapOnce(/^Mug/), /^Done/],
    button: /^Record sale ·/,
    colleague: {
      does: ({ manager, product }) => manager.call('updateProduct', { id: product.id, priceMinor: 2500 }),
      shows: ['Prices have changed', 'Record sale · $25.00'],
    },
    async check({ owner, storeId, product }) {
      const { priceMinor } = await owner.call('getProduct', { id: product.id });
      expect((await owner.call('listOrders', { storeId })).items).toMatchObject([{ paidMinor: priceMinor }]);
    },
  },
  'Advance an order': {
    file: 'orders/components/order-actions',
    route: 'advanceOrder',
    arrange: anOrder(2000),
    steps: toOrder,
    button: /^Mark as/,
    colleague: { does: advances, shows: ["Couldn't save", 'Mark as Ready'] },
    async check(shop) {
      const { history } = await orderOf(shop);
      expect(history.filter(({ userName }) => userName === 'Olivia Owner')).toHaveLength(2);
    },
  },
  'Take a part payment': {
    file: 'orders/components/payment-sheet',
    route: 'payOrder',
    arrange: anOrder(0),
    steps: [...toOrder, 'Take payment', { Amount: '5' }],
    button: 'Take payment',
    colleague: { does: takes(700), shows: ['Someone else has just changed this', '$13.00'] },
    check: async (shop) =>
      expect((await orderOf(shop)).payments.filter(({ amountMinor }) => amountMinor === 500)).toHaveLength(1),
  },
  Refund: {
    file: 'orders/components/refund-sheet',
    route: 'refundOrder',
    arrange: anOrder(500),
    steps: [...toOrder, 'Refund'],
    button: /^Refund \$/,
    colleague: { does: takes(1500), shows: ['Someone else has just changed this', 'Refund $20.00'] },
    async check(shop) {
      const { paidMinor, refundedMinor } = await orderOf(shop);
      expect(refundedMinor).toBe(paidMinor);
    },
  },
  'Void a payment': {
    file: 'orders/components/void-payment-sheet',
    route: 'voidPayment',
    arrange: anOrder(500),
    steps: [...toOrder, /^Void: Cash/, radio('Cash'), { Amount: '4', Reason: 'Slip' }],
    button: 'Void payment',
    colleague: { does: takes(700), kept: async (shop) => expect((await orderOf(shop)).paidMinor).toBe(1100) },
    check: async (shop) =>
      expect((await orderOf(shop)).payments.filter(({ replacesId }) => replacesId)).toMatchObject([
        { amountMinor: 400 },
      ]),
  },
  'Cancel an order': {
    file: 'orders/components/cancel-button',
    route: 'cancelOrder',
    arrange: anOrder(0),
    steps: [...toOrder, 'Cancel order'],
    button: 'Cancel order',
    colleague: { does: advances, shows: ['Someone else has just changed this', 'Mark as Ready'] },
    check: async (shop) => expect((await orderOf(shop)).status).toBe('cancelled'),
  },
};
