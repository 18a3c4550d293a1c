import { sell } from '../../support/sales';
import { fieldsOf } from '../world';
import { aNew, inStore, the, store } from './shapes';

const payIn = ({ owner, storeId }) => owner.call('createCashEntry', { storeId, kind: 'pay_in', amountMinor: 500 });

/** A close, which a late sale then revises. */
export async function furnish(place) {
  await place.owner.call('closeDrawer', { storeId: place.storeId, countedMinor: 0 });
  await sell(place, place.product, { store: place.store, createdAt: new Date(Date.now() - 60_000).toISOString() });
}

export const cases = {
  listPaymentMethods: inStore('orders.read', store),
  getPaymentMethod: inStore('orders.read', the('cash')),
  createPaymentMethod: inStore('paymentMethods.edit', fieldsOf.method),
  updatePaymentMethod: inStore('paymentMethods.edit', aNew('method', { enabled: false })),
  deletePaymentMethod: inStore('paymentMethods.edit', aNew('method')),
  listCashEntries: inStore('cash.read', store),
  createCashEntry: inStore('cash.manage', ({ storeId }) => ({ storeId, kind: 'float', amountMinor: 5000 })),
  getCashEntry: inStore('cash.read', async (place) => ({ id: (await payIn(place)).id })),
  voidCashEntry: inStore('cash.manage', async (place) => ({
    id: (await payIn(place)).id,
    reason: 'Typo',
    amountMinor: 50,
  })),
  listDrawerCloses: inStore('cash.read', async ({ owner, storeId }) => {
    for (const countedMinor of [100, 200]) await owner.call('closeDrawer', { storeId, countedMinor });
    return { storeId };
  }),
  closeDrawer: inStore('cash.manage', ({ storeId }) => ({
    storeId,
    countedMinor: 900,
    leftMinor: 500,
    note: 'Evening',
  })),
};
