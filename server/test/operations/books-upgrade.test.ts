import { addDays } from '@backoffice/core';
import { expect, test } from 'vitest';
import { PASSWORD, visitor } from '../support/people';
import { expectSales, factsOf, sum, sumsBy, within } from '../support/plain-books';
import { writeOldBooks } from './books-of-0.1.0';
import { openFirstRelease, upgrade } from './first-release';

const database = await openFirstRelease();
const client = await database.pool.connect();
const { brandId, email, customerId } = await writeOldBooks(client).finally(() => client.release());

const rows = async (text) => (await database.pool.query(text)).rows;
const old = {
  totals: await rows(`select * from period_totals where span = 'month'`),
  drawers: await rows('select * from cash_drawers'),
  orders: await rows('select * from orders order by created_at, number'),
};
const oldTotals = (...measures) => old.totals.filter(({ measure }) => measures.includes(measure));
const oldSum = (...measures) => sum(oldTotals(...measures), (total) => total.amount_minor);

const owner = visitor(await upgrade(database));
owner.tokens = await owner.call('signIn', { email, password: PASSWORD });
const orders = await Promise.all(old.orders.map(({ id }) => owner.call('getOrder', { id })));
const oldYear = { brandId, from: '2025-01-01', to: '2025-12-31' };

test('the whole history has the same sales, top products, cash flow, drawers, inventory value and spend', async () => {
  const report = await owner.call('getReport', oldYear);
  expect(report).toMatchObject({
    salesTotalMinor: oldSum('sales'),
    cashFlow: { inMinor: oldSum('float', 'pay_in', 'sale_cash'), outMinor: oldSum('pay_out', 'refund_cash') },
    inventoryValueMinor: 4749,
  });
  expect(sumsBy(report.topProducts, 'productId', 'totalMinor')).toEqual(
    sumsBy(oldTotals('product'), 'key', 'amount_minor'),
  );
  expect(sumsBy(report.topProducts, 'productId', 'qty')).toEqual(sumsBy(oldTotals('product'), 'key', 'count'));
  expect(old.drawers).toHaveLength(2);
  for (const { store_id: id, balance_minor } of old.drawers)
    expect((await owner.call('getStoreSummary', { id })).cashInDrawerMinor).toBe(balance_minor);
  const theirs = old.orders.filter((order) => order.customer_id);
  expect(await owner.call('getCustomer', { id: customerId })).toMatchObject({
    totalSpendMinor: sum(theirs, (order) => order.sales_minor),
    visitCount: sum(theirs, (order) => order.sale_count),
  });
});

test('each old sale, refund, cancellation and payment now counts on its own day', async () => {
  const facts = orders.flatMap(factsOf);
  for (let from = '2025-05-19'; from < '2025-08-01'; from = addDays(from, 3)) {
    const range = { from, to: addDays(from, 2) };
    expectSales(await owner.call('getReport', { brandId, ...range }), within(facts, range, 'Europe/Madrid'));
  }
  expect(await rows(`select rates from take_backs where rates @? '$[*].* ? (@ < 0)'`)).toEqual([]);
});

test('an old cash payment names its author, and can be voided', async () => {
  const { payments } = orders.find((order) => order.refundedMinor === 0 && order.payments[0]?.methodName === 'Cash');
  expect(payments[0].userName).toBe('Olivia');
  expect((await owner.call('voidPayment', { id: payments[0].id, reason: 'Slip' })).paidMinor).toBe(0);
});

test('taking back the rest of every old order leaves each tax rate at zero, and the old days as they were', async () => {
  const filed = await owner.call('getReport', oldYear);
  for (const { id } of orders.filter(({ status }) => status === 'completed')) {
    await owner.attempt('refundOrder', { id });
    await owner.call('cancelOrder', { id });
  }
  expect(await owner.call('getReport', oldYear)).toEqual(filed);
  const today = new Date().toISOString().slice(0, 10);
  const { byTaxRate } = await owner.call('getReport', { brandId, from: addDays(today, -1), to: addDays(today, 1) });
  expect(byTaxRate).toHaveLength(4);
  for (const field of ['netMinor', 'taxMinor'])
    expect(sumsBy([...filed.byTaxRate, ...byTaxRate], 'ratePct', field)).toEqual({});
}, 120_000);
