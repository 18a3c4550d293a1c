import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createBusiness, refused } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
const { brandId, storeA, storeB, owner, manager } = await createBusiness(server);
const mill = await owner.call('createSupplier', { brandId, name: 'Mill' });

const stock = (fields = {}) =>
  owner.call('createStockItem', { storeId: storeA.id, name: randomUUID(), unit: 'kg', reorderLevel: 0, ...fields });
const lineOf = (item, qtyOrdered = 10, unitCostMinor = 200) => ({ stockItemId: item.id, qtyOrdered, unitCostMinor });
const fieldsOf = (lines, store = storeA) => ({ storeId: store.id, supplierId: mill.id, lines });
const draft = (lines, store?) => owner.call('createPurchaseOrder', fieldsOf(lines, store));
const sent = async (lines, store?) => owner.call('sendPurchaseOrder', { id: (await draft(lines, store)).id });
const receive = (order, qty, headers?) =>
  manager.attempt('receivePurchaseOrder', { id: order.id, lines: [{ lineId: order.lines[0].id, qty }] }, headers);
const levelOf = ({ id }) => owner.call('getStockItem', { id });

describe('a draft', () => {
  test('totals its lines exactly, each for its item’s costPer, and rounds once', async () => {
    const [saffron, eggs] = [await stock({ unit: 'g', costPer: 1000 }), await stock({ unit: 'pcs' })];
    const order = await draft([lineOf(saffron, 250, 101), lineOf(saffron, 250, 101), lineOf(eggs, 3, 30)]);
    expect(order).toMatchObject({ status: 'draft', supplierName: 'Mill', totalMinor: 141 });
    expect(order.lines.map((line) => [line.name, line.qtyReceived])).toEqual([
      [saffron.name, 0],
      [saffron.name, 0],
      [eggs.name, 0],
    ]);
  });

  test('takes a new supplier and new lines', async () => {
    const [{ id }, sugar] = [await draft([lineOf(await stock())]), await stock()];
    const other = await owner.call('createSupplier', { brandId, name: 'Other' });
    await manager.call('updatePurchaseOrder', { id, supplierId: other.id });
    expect(await manager.call('updatePurchaseOrder', { id, lines: [lineOf(sugar, 2, 50)] })).toMatchObject({
      supplierName: 'Other',
      totalMinor: 100,
      lines: [{ stockItemId: sugar.id }],
    });
  });

  test('cannot total more than the amount limit, and a refused edit keeps its lines', async () => {
    const item = await stock();
    const order = await draft([lineOf(item, 1, 10 ** 12)]);
    const lines = [lineOf(item, 1, 10 ** 12), lineOf(item, 1, 1)];
    const tooLarge = refused(400, 'amount_too_large', 'lines');
    expect(await owner.attempt('createPurchaseOrder', fieldsOf([lineOf(item, 10 ** 9, 10 ** 12)]))).toMatchObject(
      tooLarge,
    );
    expect(await owner.attempt('updatePurchaseOrder', { id: order.id, lines })).toMatchObject(tooLarge);
    expect(await owner.call('getPurchaseOrder', { id: order.id })).toEqual(order);
  });

  test('names only its own store’s stock and its own brand’s supplier', async () => {
    const fields = fieldsOf([lineOf(await stock()), lineOf(await stock({ storeId: storeB.id }))]);
    const field = 'lines.1.stockItemId';
    expect(await manager.attempt('createPurchaseOrder', fields)).toMatchObject(refused(403, 'store_forbidden', field));
    expect(await owner.attempt('createPurchaseOrder', fields)).toMatchObject(refused(400, 'wrong_store', field));
    const rival = await createBusiness(server);
    const { id: supplierId } = await rival.owner.call('createSupplier', { brandId: rival.brandId, name: 'Theirs' });
    expect(await owner.attempt('createPurchaseOrder', { ...fields, supplierId })).toMatchObject(
      refused(404, 'not_found', 'supplierId'),
    );
  });
});

describe('receiving', () => {
  test('4 of 10 raises stock by 4 and moves the average, and the rest completes the order', async () => {
    const flour = await stock({ onHand: 6, avgUnitCostMinor: 100 });
    const order = await sent([lineOf(flour)]);
    expect((await receive(order, 4)).body).toMatchObject({ status: 'received_partial', lines: [{ qtyReceived: 4 }] });
    expect(await levelOf(flour)).toMatchObject({ onHand: 10, avgUnitCostMinor: 140 });
    expect((await owner.call('listMovements', { id: flour.id })).items[0]).toMatchObject({
      reason: 'purchase',
      delta: 4,
      refId: order.id,
      userName: 'Marco Manager',
    });
    expect(await receive(order, 6.0001)).toMatchObject(refused(409, 'receipt_too_large', 'lines.0.qty'));
    expect((await receive(order, 6)).body).toMatchObject({ status: 'received' });
    // 162.5 rounds up.
    expect(await levelOf(flour)).toMatchObject({ onHand: 16, avgUnitCostMinor: 163 });
  });

  test('with −2 on hand, 20 at 330 leaves 18 at an average of 330', async () => {
    const item = await stock({ onHand: -2, avgUnitCostMinor: 900 });
    await receive(await sent([lineOf(item, 20, 330)]), 20);
    expect(await levelOf(item)).toMatchObject({ onHand: 18, avgUnitCostMinor: 330 });
  });

  test('0.1 and 0.2 complete an order for 0.3', async () => {
    const order = await sent([lineOf(await stock(), 0.3)]);
    await receive(order, 0.1);
    expect((await receive(order, 0.2)).body).toMatchObject({ status: 'received', lines: [{ qtyReceived: 0.3 }] });
  });

  test('two lines of one item are averaged together, at the costs that were charged', async () => {
    const item = await stock({ onHand: -5 });
    const { id, lines } = await sent([lineOf(item, 1, 100), lineOf(item, 3, 100), lineOf(await stock())]);
    const receipt = [
      { lineId: lines[0].id, qty: 1 },
      { lineId: lines[1].id, qty: 3, unitCostMinor: 300 },
    ];
    expect(await owner.call('receivePurchaseOrder', { id, lines: receipt })).toMatchObject({
      status: 'received_partial',
    });
    expect(await levelOf(item)).toMatchObject({ onHand: -1, avgUnitCostMinor: 250 });
  });

  test('a refused receipt takes in nothing', async () => {
    const item = await stock();
    const [order, sibling] = [await sent([lineOf(item)]), await sent([lineOf(item)])];
    const elsewhere = await sent([lineOf(await stock({ storeId: storeB.id }))], storeB);
    const own = { lineId: order.lines[0].id, qty: 6 };
    for (const [second, refusal] of [
      [own, refused(409, 'receipt_too_large', 'lines.1.qty')],
      [{ ...own, qty: 2, unitCostMinor: 10 ** 12 }, refused(400, 'amount_too_large', 'lines')],
      [{ lineId: sibling.lines[0].id, qty: 1 }, refused(404, 'not_found', 'lines.1.lineId')],
      [{ lineId: elsewhere.lines[0].id, qty: 1 }, refused(403, 'store_forbidden', 'lines.1.lineId')],
    ]) {
      expect(await manager.attempt('receivePurchaseOrder', { id: order.id, lines: [own, second] })).toMatchObject(
        refusal,
      );
    }
    expect(await owner.call('getPurchaseOrder', { id: order.id })).toEqual(order);
    expect(await levelOf(item)).toEqual(item);
  });

  test('a receipt sent twice under one idempotency key counts once', async () => {
    const item = await stock();
    const order = await sent([lineOf(item)]);
    const answers = await Promise.all([1, 2].map(() => receive(order, 4, { 'idempotency-key': 'delivery' })));
    expect(answers.map(({ status }) => status)).toEqual([200, 200]);
    expect(await levelOf(item)).toMatchObject({ onHand: 4 });
  });

  test('of two receipts of 10 at once on an order for 10, one passes', async () => {
    for (let round = 0; round < 10; round++) {
      const item = await stock();
      const order = await sent([lineOf(item)]);
      const answers = await Promise.all([receive(order, 10), receive(order, 10)]);
      expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
      expect(await levelOf(item)).toMatchObject({ onHand: 10 });
    }
  });

  test('receipts of two orders at once both weigh in the average', async () => {
    const item = await stock();
    const orders = [await sent([lineOf(item, 10, 100)]), await sent([lineOf(item, 10, 300)])];
    await Promise.all(orders.map((order) => receive(order, 10)));
    expect(await levelOf(item)).toMatchObject({ onHand: 20, avgUnitCostMinor: 200 });
  });

  test('a receipt and a cancellation at once never both pass', async () => {
    const item = await stock();
    const order = await sent([lineOf(item)]);
    const [receipt, cancellation] = await Promise.all([
      receive(order, 4),
      owner.attempt('cancelPurchaseOrder', { id: order.id }),
    ]);
    expect([receipt.status, cancellation.status].sort()).toEqual([200, 409]);
    expect(await levelOf(item)).toMatchObject({ onHand: receipt.status === 200 ? 4 : 0 });
  });
});

describe('the life of a purchase order', () => {
  const moves = {
    edit: ({ id }) => manager.attempt('updatePurchaseOrder', { id, supplierId: mill.id }),
    send: ({ id }) => manager.attempt('sendPurchaseOrder', { id }),
    receive: (order) => receive(order, 5),
    close: ({ id }) => manager.attempt('closePurchaseOrder', { id }),
    cancel: ({ id }) => manager.attempt('cancelPurchaseOrder', { id }),
  };

  test.each([
    [[], { edit: 'draft', send: 'sent', cancel: 'cancelled' }],
    [['send'], { receive: 'received_partial', cancel: 'cancelled' }],
    [['send', 'receive'], { receive: 'received', close: 'closed' }],
    [['send', 'receive', 'receive'], { close: 'closed' }],
    [['send', 'receive', 'close'], {}],
    [['cancel'], {}],
  ])('after %j it allows only %j', async (history, allowed) => {
    const item = await stock();
    for (const [name, move] of Object.entries(moves)) {
      const order = await draft([lineOf(item)]);
      for (const earlier of history) await moves[earlier](order);
      const { status, body } = await move(order);
      expect([name, status, body.status]).toEqual([name, allowed[name] ? 200 : 409, allowed[name]]);
    }
  });
});

test('the list is newest first, paged, and filtered by status', async () => {
  const store = await owner.call('createStore', { brandId, name: 'Centre' });
  const item = await stock({ storeId: store.id });
  const [first, second] = [await sent([lineOf(item, 1)], store), await draft([lineOf(item, 2)], store)];
  const list = (query) => owner.call('listPurchaseOrders', { storeId: store.id, ...query });
  const page = await list({ limit: 1 });
  expect(page.items).toEqual([second]);
  expect(await list({ cursor: page.nextCursor })).toEqual({ items: [first], nextCursor: null });
  expect((await list({ status: 'sent' })).items).toEqual([first]);
});
