import { randomUUID } from 'node:crypto';
import { createBusiness } from './people';

/** A product at 10.00 without tax, in a category of its own. */
export async function createProduct({ owner, brandId }, fields = {}) {
  const category = await owner.call('createCategory', { brandId, name: `Shelf ${randomUUID().slice(0, 8)}` });
  const defaults = { brandId, categoryId: category.id, name: 'Mug', priceMinor: 1000, taxRatePct: 0 };
  return owner.call('createProduct', { ...defaults, ...fields });
}

/** Store A's level of a new item. */
export function createStock({ owner, storeA }, fields = {}) {
  const defaults = { storeId: storeA.id, name: `Item ${randomUUID().slice(0, 8)}`, unit: 'pcs', reorderLevel: 0 };
  return owner.call('createStockItem', { ...defaults, onHand: 15, ...fields });
}

/** A product that takes one of an item, of which store A has 15. */
export async function createStockedProduct(business, fields = {}) {
  const stock = await createStock(business);
  const product = await createProduct(business, { itemId: stock.itemId, ...fields });
  const onHand = async () => (await business.owner.call('getStockItem', { id: stock.id })).onHand;
  return { product, stock, onHand };
}

export async function cashMethodOf({ owner }, store) {
  const { items } = await owner.call('listPaymentMethods', { storeId: store.id });
  return items.find(({ type }) => type === 'cash');
}

/** The owner's sale of one product in store A, completed and paid in cash unless `fields` say otherwise. */
export async function sell(business, product, { store = business.storeA, qty = 1, ...fields } = {}) {
  return business.owner.call('createOrder', {
    storeId: store.id,
    lines: [{ productId: product.id, qty }],
    payments: [{ methodId: (await cashMethodOf(business, store)).id }],
    complete: true,
    ...fields,
  });
}

/** Moves the clock to just after the next midnight in UTC, so that a test has a whole day. Call it before signing in. */
export function startOfNextDay(server) {
  const minutesToday = (Date.parse(server.services.now()) / 60_000) % 1440;
  server.moveClock({ minutes: Math.ceil(1440 - minutesToday) + 10 });
}

/** A new business whose store A takes cash and card, with its day's report and its drawer at hand. */
export async function openBooks(server) {
  const business = await createBusiness(server);
  const { owner, manager, storeA } = business;
  const storeId = storeA.id;
  const today = () => server.services.now().slice(0, 10);
  return {
    ...business,
    storeId,
    mug: await createProduct(business),
    cash: await cashMethodOf(business, storeA),
    card: await owner.call('createPaymentMethod', { storeId, name: 'Card', type: 'card_terminal' }),
    today,
    report: (from = today(), to = from) => owner.call('getReport', { storeId, from, to }),
    drawer: async () => (await owner.call('getStoreSummary', { id: storeId })).cashInDrawerMinor,
    enter: (kind, amountMinor) => owner.call('createCashEntry', { storeId, kind, amountMinor }),
    /** Answers with the day that has ended. */
    async nextDay() {
      const ended = today();
      server.moveClock({ days: 1 });
      await Promise.all([owner.refresh(), manager.refresh()]);
      return ended;
    },
  };
}
