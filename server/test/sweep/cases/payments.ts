import { fieldsOf } from '../world';
import { aNew, inStore, the, store } from './shapes';

export const cases = {
  listPaymentMethods: inStore('orders.read', store),
  getPaymentMethod: inStore('orders.read', the('cash')),
  createPaymentMethod: inStore('paymentMethods.edit', fieldsOf.method),
  updatePaymentMethod: inStore('paymentMethods.edit', aNew('method', { enabled: false })),
  deletePaymentMethod: inStore('paymentMethods.edit', aNew('method')),
  listCashEntries: inStore('cash.read', store),
  createCashEntry: inStore('cash.manage', ({ storeId }) => ({ storeId, kind: 'float', amountMinor: 5000 })),
};
