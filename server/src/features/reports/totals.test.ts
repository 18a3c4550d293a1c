import { addDays, dayOf } from '@backoffice/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createBusiness } from '../../../test/support/people';
import { cashMethodOf, createProduct } from '../../../test/support/sales';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
const business = await createBusiness(server, { timezone: 'America/New_York' });
const { brandId, storeA, storeB, owner, manager } = business;
const stores = [storeA, storeB];
const products = [];
for (let index = 0; index < 12; index++)
  products.push(await createProduct(business, { name: `P${index}`, priceMinor: 151 + 97 * index, taxRatePct: index }));
const methods = new Map();
for (const store of stores) {
  const card = await owner.call('createPaymentMethod', { storeId: store.id, name: 'Card', type: 'card_terminal' });
  methods.set(store.id, [await cashMethodOf(business, store), card]);
}

const dice = fc.sample(fc.noBias(fc.nat(1_000_000)), { seed: 20_260_310, numRuns: 10_000 });
const roll = (sides) => dice.pop() % sides;
const pick = (list) => list[roll(list.length)];
const sum = (list, valueOf) => list.reduce((total, entry) => total + valueOf(entry), 0);
const orders = [];

async function sell() {
  const storeId = pick(stores).id;
  const tender = () => ({ methodId: pick(methods.get(storeId)).id });
  const hoursAgo = pick([0, 1 + roll(48), 1 + roll(2400)]);
  orders.push(
    await owner.call('createOrder', {
      storeId,
      lines: Array.from({ length: 1 + roll(3) }, () => ({ productId: pick(products).id, qty: 1 + roll(3) })),
      payments: pick([[], [tender()], [tender()], [{ ...tender(), amountMinor: 100 }, tender()]]),
      employeeId: pick([null, owner.memberId, storeId === storeA.id ? manager.memberId : null]),
      complete: roll(4) > 0,
      createdAt: hoursAgo ? new Date(Date.now() - hoursAgo * 3_600_000).toISOString() : undefined,
    }),
  );
}

async function change() {
  const { id, storeId, lines } = pick(orders);
  const methodId = pick(methods.get(storeId)).id;
  const steps = pick([
    [['advanceOrder'], ['advanceOrder'], ['advanceOrder']],
    [['payOrder', { methodId, amountMinor: 50 }]],
    [['refundOrder']],
    [['refundOrder', { amountMinor: 1 + roll(300), methodId }]],
    [['refundOrder', { lines: [{ lineId: pick(lines).id, qty: 1 }] }]],
    [['refundOrder'], ['cancelOrder']],
  ]);
  for (const [route, fields] of steps)
    expect([200, 409]).toContain((await owner.attempt(route, { id, ...fields })).status);
}

const moveCash = () =>
  owner.call('createCashEntry', {
    storeId: pick(stores).id,
    kind: pick(['float', 'pay_in', 'pay_out']),
    amountMinor: 1 + roll(5000),
  });

function sumsBy(list, keyOf, valueOf) {
  const sums = {};
  for (const entry of list) sums[keyOf(entry)] = (sums[keyOf(entry)] ?? 0) + valueOf(entry);
  return Object.fromEntries(Object.entries(sums).filter(([, total]) => total !== 0));
}

const net = (order) => order.totalMinor - order.refundedMinor;
const isOut = (entry) => ['pay_out', 'refund_cash'].includes(entry.kind);
const total = (row) => row.totalMinor;

/** Works every figure out from the orders and cash entries themselves. */
async function compareWithLedgers(timezone) {
  const allOrders = [];
  for (const { id } of orders) allOrders.push(await owner.call('getOrder', { id }));
  const allCash = await server.query('select store_id, kind, amount_minor, at from cash_entries order by at, seq');
  const today = dayOf(server.services.now(), timezone);

  for (const covered of [[storeA], stores]) {
    const scope = covered === stores ? { brandId } : { storeId: storeA.id };
    const covers = (storeId) => covered.some(({ id }) => id === storeId);
    for (const [from, to] of [
      [-120, 0],
      [-75, -2],
      [0, 0],
    ].map((ends) => ends.map((days) => addDays(today, days)))) {
      const within = (at) => dayOf(at, timezone) >= from && dayOf(at, timezone) <= to;
      const done = allOrders.filter((o) => o.status === 'completed' && covers(o.storeId) && within(o.createdAt));
      const kept = done.filter((order) => net(order) > 0);
      const cash = allCash.filter((entry) => covers(entry.store_id) && within(entry.at));
      const cashOf = (test) => sum(cash.filter(test), (entry) => entry.amount_minor);
      const sales = { salesTotalMinor: sum(done, net), orderCount: kept.length };

      const report = await owner.call('getReport', { ...scope, from, to });
      expect(report).toMatchObject({
        ...sales,
        refundsMinor: sum(done, (order) => order.refundedMinor),
        unpaidMinor: sum(done, (order) => order.totalMinor - order.paidMinor),
        cashFlow: { inMinor: cashOf((entry) => !isOut(entry)), outMinor: cashOf(isOut) },
        floatsMinor: cashOf((entry) => entry.kind === 'float'),
      });
      expect(sumsBy(report.salesByDay, (day) => day.date, total)).toEqual(
        sumsBy(done, (order) => dayOf(order.createdAt, timezone), net),
      );
      expect(sumsBy(report.byPaymentMethod, (method) => method.name, total)).toEqual(
        sumsBy(
          done.flatMap((order) => order.payments),
          (payment) => payment.methodName,
          (payment) => (payment.kind === 'refund' ? -1 : 1) * payment.amountMinor,
        ),
      );
      const byProduct = sumsBy(
        kept.flatMap((order) => order.lines),
        (line) => line.name,
        (line) => (line.qty - line.refundedQty) * line.unitPriceMinor,
      );
      expect(report.topProducts.map(total)).toEqual(
        Object.values(byProduct)
          .sort((a, b) => b - a)
          .slice(0, 10),
      );
      for (const product of report.topProducts) expect(product.totalMinor).toBe(byProduct[product.name]);

      const { items } = await owner.call('listPerformance', { ...scope, from, to });
      expect(
        sumsBy(
          items,
          (row) => row.memberId,
          (row) => row.salesTotalMinor,
        ),
      ).toEqual(sumsBy(done, (order) => order.employeeId, net));
      expect(sum(items, (row) => row.orderCount)).toBe(kept.length);

      if (from !== today) continue;
      const drawerOf = ({ id }) =>
        allCash
          .filter((entry) => entry.store_id === id)
          .reduce(
            (held, entry) => (entry.kind === 'float' ? 0 : held) + (isOut(entry) ? -1 : 1) * entry.amount_minor,
            0,
          );
      const home = scope.brandId
        ? owner.call('getBrandSummary', { id: brandId })
        : owner.call('getStoreSummary', { id: storeA.id });
      expect(await home).toMatchObject({ ...sales, cashInDrawerMinor: sum(covered, drawerOf) });
    }
  }
}

test('after random concurrent activity the totals equal the ledgers, and again after a rebuild', async () => {
  await sell();
  for (let round = 0; round < 40; round++)
    await Promise.all(Array.from({ length: 8 }, () => pick([sell, sell, sell, change, change, change, moveCash])()));
  await compareWithLedgers('America/New_York');
  expect(await server.query('select from app.changing_orders')).toEqual([]);

  await owner.call('updateBrand', { id: brandId, timezone: 'Pacific/Auckland' });
  await compareWithLedgers('Pacific/Auckland');
}, 180_000);
