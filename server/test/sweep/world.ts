import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createBusiness, join, newEmail, signUp, visitor } from '../support/people';
import { cashMethodOf, createProduct, createStock, sell } from '../support/sales';

export const newName = () => `Name ${randomUUID().slice(0, 8)}`;

const png = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
  .png()
  .toBuffer();
export const photo = new Blob([new Uint8Array(png)]);

let shiftCount = 0;
/** An hour in the future that no other shift has. */
function freeHour() {
  const start = Date.now() + ++shiftCount * 86_400_000;
  return { start: new Date(start).toISOString(), end: new Date(start + 3_600_000).toISOString() };
}

export const fieldsOf = {
  shift: ({ storeId, worker }) => ({ storeId, memberId: worker.memberId, ...freeHour() }),
  invitation: ({ brandId, storeId }) => ({ brandId, email: newEmail(), role: 'staff', storeIds: [storeId] }),
  method: ({ storeId }) => ({ storeId, name: newName(), type: 'other' }),
  named: ({ brandId }) => ({ brandId, name: newName() }),
  purchase: ({ supplier, stock }) => ({
    supplierId: supplier.id,
    lines: [{ stockItemId: stock.id, qtyOrdered: 4, unitCostMinor: 250 }],
  }),
  productParts: ({ category, stock }) => ({
    categoryId: category.id,
    recipe: [{ itemId: stock.itemId, qty: 1 }],
    addonGroups: [
      {
        name: 'Extras',
        minChoices: 0,
        maxChoices: 1,
        options: [{ name: 'Lid', priceDeltaMinor: 50, itemId: stock.itemId }],
      },
    ],
  }),
};

/** Makes a record that a case may use up. */
export const fresh = {
  category: (place) => place.owner.call('createCategory', fieldsOf.named(place)),
  supplier: (place) => place.owner.call('createSupplier', fieldsOf.named(place)),
  customer: (place) => place.owner.call('createCustomer', fieldsOf.named(place)),
  method: (place) => place.owner.call('createPaymentMethod', fieldsOf.method(place)),
  shift: (place) => place.owner.call('createShift', fieldsOf.shift(place)),
  invitation: (place) => place.owner.call('invite', fieldsOf.invitation(place)),
  member: async ({ server, owner, brandId, storeId }) => join(owner, await signUp(server), brandId, 'staff', [storeId]),
  openOrder: (place) => sell(place, place.product, { store: place.store, payments: [], complete: false }),
  sale: (place) => sell(place, place.product, { store: place.store, customerId: place.customer.id }),
  draft: (place) => place.owner.call('createPurchaseOrder', { storeId: place.storeId, ...fieldsOf.purchase(place) }),
  sentPurchase: async (place) => place.owner.call('sendPurchaseOrder', { id: (await fresh.draft(place)).id }),
  async receivedPurchase(place) {
    const { id, lines } = await fresh.sentPurchase(place);
    return place.owner.call('receivePurchaseOrder', { id, lines: [{ lineId: lines[0].id, qty: 1 }] });
  },
};

/** A store with a record of every kind, and `worker` on its staff. */
async function furnish(server, { owner, brandId }, store, worker) {
  const base = { server, owner, brandId, store, storeId: store.id, worker };
  const shelves = {
    ...base,
    stock: await createStock({ owner, storeA: store }, { avgUnitCostMinor: 120 }),
    category: await fresh.category(base),
    supplier: await fresh.supplier(base),
    customer: await fresh.customer(base),
    cash: await cashMethodOf(base, store),
    shift: await fresh.shift(base),
    photoUrl: (await owner.call('uploadPhoto', { brandId, file: photo })).photoUrl,
  };
  const place = { ...shelves, product: await createProduct(base, fieldsOf.productParts(shelves)) };
  await owner.call('adjustPoints', { id: place.customer.id, delta: 5 }, { 'idempotency-key': randomUUID() });
  return { ...place, order: await fresh.sale(place), purchase: await fresh.receivedPurchase(place) };
}

/** Every kind of caller, and three places: the manager's and staff member's store, its sibling, and another brand's. */
export async function createWorld(server) {
  const [business, rival] = await Promise.all([createBusiness(server), createBusiness(server)]);
  const { owner, manager, staff, brandId, storeA, storeB } = business;

  const [stranger, invited, removed] = await Promise.all([signUp(server), signUp(server), signUp(server)]);
  await owner.call('invite', { brandId, email: invited.email, role: 'manager', storeIds: [storeA.id, storeB.id] });
  await join(owner, removed, brandId, 'manager', [storeA.id, storeB.id]);
  await owner.call('removeMembership', { id: removed.memberId });
  const workerB = await fresh.member({ server, owner, brandId, storeId: storeB.id });

  return {
    people: { nobody: visitor(server), stranger, invited, removed, staff, manager, owner },
    ownStore: await furnish(server, business, storeA, staff),
    otherStore: await furnish(server, business, storeB, workerB),
    otherBrand: await furnish(server, rival, rival.storeA, rival.staff),
  };
}
