import { addDays, dayOf } from '@backoffice/core';
import { expect, test } from 'vitest';
import { seededDice } from '../../../test/support/dice';
import { createBusiness } from '../../../test/support/people';
import * as plain from '../../../test/support/plain-books';
import { cashMethodOf, createProduct, startOfNextDay } from '../../../test/support/sales';
import { startTestServer } from '../../../test/support/server';

const { only, sum, sumsBy } = plain;
const server = await startTestServer();
// The clock then moves by whole hours, so no step straddles a midnight.
startOfNextDay(server);
let timezone = 'America/Costa_Rica';
const business = await createBusiness(server, { timezone });
const { brandId, storeA, storeB, owner, manager } = business;
const storeIds = [storeA.id, storeB.id];
const { id: customerId } = await owner.call('createCustomer', { brandId, name: 'Ana' });
const products = [];
for (const [index, taxRatePct] of [0, 4.1, 10, 10, 21, 21].entries())
  products.push(await createProduct(business, { name: `P${index}`, priceMinor: 255 + 97 * index, taxRatePct }));
const methods = new Map();
for (const storeId of storeIds) {
  const card = await owner.call('createPaymentMethod', { storeId, name: 'Card', type: 'card_terminal' });
  methods.set(storeId, [await cashMethodOf(business, { id: storeId }), card]);
}

const { roll, pick } = seededDice(Number(process.env.BOOKS_SEED ?? 20_260_310));
const today = () => dayOf(server.services.now(), timezone);
const firstDay = addDays(today(), -5);
const methodIn = (storeId) => pick(methods.get(storeId)).id;
const recent = (list) => pick(list.slice(-8));

const orders = new Map();
const manualEntryIds = [];
/** What no row tells afterwards: which units and rates each refund took, and when each difference became known. */
const noted = { takeBacks: [], differences: [] };
const lateDays = new Set();
const succeeded = new Set();

async function attempt(route, input) {
  const { status, body } = await owner.attempt(route, input);
  expect([200, 201, 409], JSON.stringify(body)).toContain(status);
  if (status !== 409) succeeded.add(route);
  return status === 409 ? undefined : body;
}

async function sell() {
  const storeId = pick(storeIds);
  const tender = () => ({ methodId: methodIn(storeId) });
  const hoursAgo = pick([0, 0, 0, 1 + roll(72)]);
  const line = () => ({ productId: pick(products).id, qty: 1 + roll(3), unitDiscountMinor: pick([0, 0, roll(150)]) });
  const order = await attempt('createOrder', {
    storeId,
    customerId,
    lines: Array.from({ length: 1 + roll(3) }, line),
    payments: pick([[], [tender()], [tender()], [tender()], [{ ...tender(), amountMinor: 100 }, tender()]]),
    employeeId: pick([null, owner.memberId, storeId === storeA.id ? manager.memberId : null]),
    complete: roll(3) > 0,
    createdAt: hoursAgo ? new Date(Date.parse(server.services.now()) - hoursAgo * 3_600_000).toISOString() : undefined,
  });
  orders.set(order.id, order);
  if (hoursAgo) lateDays.add(dayOf(order.createdAt, timezone));
}

async function change() {
  const { id, storeId, lines, payments } = recent([...orders.values()]);
  const methodId = methodIn(storeId);
  const complete = [['advanceOrder'], ['advanceOrder'], ['advanceOrder']];
  const meant = pick([{}, { methodId }, { methodId }, { amountMinor: 1 + roll(300) }]);
  const voiding = payments.length > 0 ? [['voidPayment', { id: pick(payments).id, reason: 'Slip', ...meant }]] : [];
  const refundLine = ['refundOrder', { lines: [{ lineId: pick(lines).id, qty: 1 }] }];
  const refundAmount = ['refundOrder', { amountMinor: 1 + roll(300), methodId }];
  const steps = pick([
    complete,
    voiding,
    voiding,
    [['payOrder', { methodId, amountMinor: pick([50, undefined]) }]],
    [['refundOrder']],
    [refundLine],
    [refundAmount],
    [refundAmount, refundLine, ...complete],
    [['refundOrder'], ['cancelOrder']],
  ]);
  for (const [route, fields] of steps) {
    const [before, after] = [orders.get(id), await attempt(route, { id, ...fields })];
    if (after) orders.set(id, after);
    if (after && /refund|cancel/.test(route)) noted.takeBacks.push({ before, after, at: server.services.now() });
  }
}

async function moveCash() {
  const kind = pick(['float', 'pay_in', 'pay_out']);
  manualEntryIds.push(
    (await attempt('createCashEntry', { storeId: pick(storeIds), kind, amountMinor: 1 + roll(5000) })).id,
  );
}

async function voidCash() {
  const id = recent(manualEntryIds);
  const voided = await attempt('voidCashEntry', { id, reason: 'Slip', amountMinor: pick([undefined, 1 + roll(5000)]) });
  const { items } = await owner.call('listCashEntries', { brandId });
  manualEntryIds.push(...items.filter(({ replacesId }) => voided && replacesId === id).map((entry) => entry.id));
}

const close = () =>
  attempt('closeDrawer', {
    storeId: pick(storeIds),
    countedMinor: 1000 + roll(9000),
    leftMinor: pick([undefined, 1000]),
  });

const anyStep = () => pick([sell, sell, sell, change, change, change, change, moveCash, voidCash, close])();

async function listAll(route, query) {
  const { items, nextCursor: cursor } = await owner.call(route, { ...query, limit: 200 });
  return cursor ? [...items, ...(await listAll(route, { ...query, cursor }))] : items;
}

/** One drawer's entries and closes in order. Its sales come from the orders, and a correction stands for its original. */
async function drawerEvents(storeId) {
  const manual = (await listAll('listCashEntries', { storeId })).filter(({ kind }) => !kind.endsWith('_cash'));
  const payments = [...orders.values()].filter((order) => order.storeId === storeId).flatMap((order) => order.payments);
  const placeOf = ({ at, replacesId }) =>
    replacesId ? placeOf([...manual, ...payments].find(({ id }) => id === replacesId)) : at;
  const ofOrders = payments
    .filter(({ methodName }) => methodName === 'Cash')
    .map((payment) => ({ ...payment, kind: payment.kind === 'refund' ? 'refund_cash' : 'sale_cash' }));
  const events = [...manual, ...ofOrders, ...(await listAll('listDrawerCloses', { storeId }))];
  return events.sort((one, other) => placeOf(one).localeCompare(placeOf(other)));
}

async function checkDrawers() {
  for (const storeId of storeIds) {
    const { held, overShort } = plain.replayDrawer(await drawerEvents(storeId));
    expect((await owner.call('getStoreSummary', { id: storeId })).cashInDrawerMinor).toBe(held);
    const known = sum(noted.differences.filter((difference) => difference.storeId === storeId));
    noted.differences.push({ is: 'difference', storeId, at: server.services.now(), amount: overShort - known });
  }
}

/** An order's products, and its value under each rate in exact fractions, as they came and went. */
function lineFactsOf(order) {
  const completedAt = plain.reached(order, 'completed');
  if (!completedAt) return [];
  const unitsOf = (line, qty, at) => ({
    is: 'product',
    at,
    name: line.name,
    qty,
    amount: (line.totalMinor / line.qty) * qty,
  });
  const facts = order.lines.map((line) => unitsOf(line, line.qty, completedAt));
  const left = {};
  function moveRate(rate, gross, at) {
    left[rate] = (left[rate] ?? 0) + gross;
    facts.push({ is: 'rate', at, rate, net: gross / (1 + rate / 100), tax: gross - gross / (1 + rate / 100) });
  }
  for (const line of order.lines) moveRate(line.taxRatePct, line.totalMinor * (1 + line.taxRatePct / 100), completedAt);
  for (const { before, after, ...taken } of noted.takeBacks.filter((taken) => taken.after.id === order.id)) {
    const at = plain.later(taken.at, completedAt);
    for (const [index, line] of after.lines.entries()) {
      const units = unitsOf(line, before.lines[index].refundedQty - line.refundedQty, at);
      facts.push(units);
      if (units.qty)
        moveRate(line.taxRatePct, Math.max(-left[line.taxRatePct], units.amount * (1 + line.taxRatePct / 100)), at);
    }
    const [whole, kept] = [
      sum(Object.values(left), Number),
      after.status === 'cancelled' ? 0 : after.totalMinor - after.refundedMinor,
    ];
    for (const [rate, gross] of Object.entries(left)) if (gross) moveRate(Number(rate), gross * (kept / whole - 1), at);
  }
  return facts.map((fact) => ({ ...fact, storeId: order.storeId }));
}

async function allFacts() {
  const facts = [...orders.values()].flatMap((order) => [...plain.factsOf(order), ...lineFactsOf(order)]);
  for (const storeId of storeIds)
    for (const entry of (await drawerEvents(storeId)).filter(({ kind }) => kind))
      facts.push(...plain.withVoid(entry, { is: entry.kind, storeId, amount: entry.amountMinor }));
  return [...facts, ...noted.differences];
}

async function checkReport(everything, scope, range) {
  const facts = plain
    .within(everything, range, timezone)
    .filter(({ storeId }) => storeId === (scope.storeId ?? storeId));
  const report = await owner.call('getReport', { ...scope, ...range });
  plain.expectSales(report, facts);
  const [inMinor, outMinor] = [
    sum(only(facts, 'float', 'pay_in', 'sale_cash')),
    sum(only(facts, 'pay_out', 'refund_cash')),
  ];
  expect(report).toMatchObject({
    cashFlow: { inMinor, outMinor, netMinor: inMinor - outMinor },
    netWithoutFloatsMinor: inMinor - outMinor - sum(only(facts, 'float')),
    overShortMinor: sum(only(facts, 'difference')),
  });
  expect(sumsBy(report.topProducts, 'name', 'totalMinor')).toEqual(sumsBy(only(facts, 'product'), 'name'));
  expect(sumsBy(report.topProducts, 'name', 'qty')).toEqual(sumsBy(only(facts, 'product'), 'name', 'qty'));
  for (const { taxRatePct } of products) {
    const { netMinor = 0, taxMinor = 0 } = report.byTaxRate.find(({ ratePct }) => ratePct === taxRatePct) ?? {};
    // Each sale and refund is rounded to whole units.
    const moves = only(facts, 'rate').filter(({ rate }) => rate === taxRatePct);
    expect(Math.abs(netMinor - sum(moves, (move) => move.net))).toBeLessThanOrEqual(2 * moves.length);
    expect(Math.abs(taxMinor - sum(moves, (move) => move.tax))).toBeLessThanOrEqual(2 * moves.length);
  }
  expect(report.byStore?.length).toBe(scope.storeId ? undefined : 2);
  for (const store of report.byStore ?? []) {
    const own = facts.filter(({ storeId }) => storeId === store.storeId);
    expect(store).toMatchObject({ ...plain.salesOf(own), overShortMinor: sum(only(own, 'difference')) });
  }
  const { items } = await owner.call('listPerformance', { ...scope, ...range });
  expect(sumsBy(items, 'memberId', 'salesTotalMinor')).toEqual(sumsBy(only(facts, 'sale', 'refund'), 'employeeId'));
  expect(sum(items, (row) => row.orderCount)).toBe(report.orderCount);
  return report;
}

async function checkHistory() {
  const facts = await allFacts();
  for (const scope of [{ brandId }, { storeId: storeA.id }]) {
    await checkReport(facts, scope, { from: addDays(firstDay, -70), to: today() });
    for (let from = firstDay; from <= today(); from = addDays(from, 4))
      await checkReport(facts, scope, { from, to: addDays(from, 3) });
  }
}

const reportOf = (day) => owner.call('getReport', { brandId, from: day, to: day });

test('on a moving clock the books agree with the rows, and only a late sale changes a past day', async () => {
  const filed = new Map();
  await sell();
  await moveCash();
  for (let round = 0; round < 36; round++) {
    for (let step = 0; step < 8; step++) await anyStep();
    await checkDrawers();
    const facts = await allFacts();
    for (const day of [...lateDays, today()])
      filed.set(day, await checkReport(facts, { brandId }, { from: day, to: day }));
    lateDays.clear();
    const { salesTotalMinor, orderCount } = filed.get(today());
    expect(await owner.call('getBrandSummary', { id: brandId })).toMatchObject({ salesTotalMinor, orderCount });
    server.moveClock({ minutes: 60 * pick([1, 5, 14, 30]) });
    await owner.refresh();
  }
  for (const [day, report] of filed) expect(await reportOf(day), day).toEqual(report);
  expect(succeeded.size).toBe(9);
  await checkHistory();
}, 300_000);

test('the totals agree again when a new timezone rebuilds them', async () => {
  timezone = 'Asia/Tokyo';
  await owner.call('updateBrand', { id: brandId, timezone });
  await checkHistory();
  await checkDrawers();
}, 120_000);

test('after racing writes the running totals equal a rebuild, and each close still accounts for its entries', async () => {
  for (let round = 0; round < 25; round++) await Promise.all(Array.from({ length: 8 }, anyStep));
  const figures = async () => [
    await owner.call('getReport', { brandId, from: firstDay, to: today() }),
    await owner.call('getBrandSummary', { id: brandId }),
  ];
  const running = await figures();
  await server.query('select app.rebuild_totals($1)', [brandId]);
  expect(await figures()).toEqual(running);

  for (const { storeId, overShortMinor } of running[0].byStore) {
    const events = await server.query(
      `select place_at, place_seq, kind, amount_minor, 0 as left_minor from cash_entries where store_id = $1 and voided_at is null
       union all select at, seq, null, counted_minor, left_minor from drawer_closes where store_id = $1 order by 1, 2`,
      [storeId],
    );
    const asEvent = ({ kind, amount_minor: amount, left_minor: leftMinor }) =>
      kind ? { kind, amountMinor: amount } : { countedMinor: amount, leftMinor };
    expect(plain.replayDrawer(events.map(asEvent)).overShort).toBe(overShortMinor);
  }
  const kept = (await listAll('listOrders', { brandId, status: 'completed' })).filter(
    (order) => order.refundedMinor < order.totalMinor,
  );
  expect(await owner.call('getCustomer', { id: customerId })).toMatchObject({
    totalSpendMinor: running[0].salesTotalMinor,
    visitCount: kept.length,
  });
}, 180_000);
