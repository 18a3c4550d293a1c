import { expect, test } from 'vitest';
import { createBusiness, refused } from '../../../test/support/people';
import { createProduct, createStock, sell } from '../../../test/support/sales';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
const business = await createBusiness(server);
const { brandId, storeA, owner, manager } = business;
const { id: supplierId } = await owner.call('createSupplier', { brandId, name: 'Mill' });

async function order(...items) {
  const lines = items.map(({ id }) => ({ stockItemId: id, qtyOrdered: 100, unitCostMinor: 500 }));
  const { id } = await owner.call('createPurchaseOrder', { storeId: storeA.id, supplierId, lines });
  return owner.call('sendPurchaseOrder', { id });
}
const receive = ({ id, lines }, qty, unitCostMinor?) =>
  owner.call('receivePurchaseOrder', { id, lines: [{ lineId: lines[0].id, qty, unitCostMinor }] });
const voidFirst = ({ receipts }, lines?) =>
  manager.attempt('voidPurchaseReceipt', { id: receipts[0].id, reason: 'A slip', lines });
const levelOf = async ({ id }) => {
  const { onHand, avgUnitCostMinor } = await owner.call('getStockItem', { id });
  return [onHand, avgUnitCostMinor];
};

test('stock of unknown cost takes the cost of its first receipt', async () => {
  const item = await createStock(business, { onHand: 90 });
  await receive(await order(item), 10);
  expect(await levelOf(item)).toEqual([100, 500]);
});

test('100 received for 10 is put right after a sale and a later receipt', async () => {
  const item = await createStock(business, { onHand: 10, avgUnitCostMinor: 100 });
  const wrong = await receive(await order(item), 100);
  await sell(business, await createProduct(business, { itemId: item.itemId }), { qty: 5 });
  await receive(await order(item), 15, 700);

  const { body } = await voidFirst(wrong, [{ lineId: wrong.lines[0].id, qty: 10 }]);
  expect(body).toMatchObject({
    status: 'received_partial',
    receivedTotalMinor: 5000,
    lines: [{ qtyReceived: 10 }],
    receipts: [
      { totalMinor: 50_000, userName: 'Olivia Owner', voided: { userName: 'Marco Manager', reason: 'A slip' } },
      { totalMinor: 5000, voided: null, replacesId: wrong.receipts[0].id },
    ],
  });
  expect(await levelOf(item)).toEqual([30, 500]);
});

test('a count since the receipt holds the level, and the cost still goes back', async () => {
  const item = await createStock(business, { onHand: 10, avgUnitCostMinor: 100 });
  const wrong = await receive(await order(item), 100);
  await owner.call('createMovement', { id: item.id, reason: 'count', counted: 9 });
  expect((await voidFirst(wrong)).body).toMatchObject({ status: 'sent', receivedTotalMinor: 0 });
  expect(await levelOf(item)).toEqual([9, 100]);
});

test('a correction may name the item that the receipt left out, and keeps a closed order closed', async () => {
  const [rye, wheat] = [
    await createStock(business, { onHand: 0 }),
    await createStock(business, { onHand: 5, avgUnitCostMinor: 100 }),
  ];
  const wrong = await receive(await order(rye, wheat), 5);
  await owner.call('closePurchaseOrder', { id: wrong.id });
  expect((await voidFirst(wrong, [{ lineId: wrong.lines[1].id, qty: 5 }])).body.status).toBe('closed');
  expect([await levelOf(rye), await levelOf(wheat)]).toEqual([
    [0, 0],
    [10, 300],
  ]);
});

test('a void needs a reason and a correction that fits, and happens once', async () => {
  const item = await createStock(business, { onHand: 0 });
  const wrong = await receive(await order(item), 40);
  expect(await manager.attempt('voidPurchaseReceipt', { id: wrong.receipts[0].id, reason: ' ' })).toMatchObject(
    refused(400, 'invalid_input', 'reason'),
  );
  expect(await voidFirst(wrong, [{ lineId: wrong.lines[0].id, qty: 101 }])).toMatchObject(
    refused(409, 'receipt_too_large', 'lines.0.qty'),
  );

  const answers = await Promise.all([voidFirst(wrong), voidFirst(wrong), voidFirst(wrong)]);
  expect(answers.map(({ body }) => body.error?.code).toSorted()).toEqual([
    'already_voided',
    'already_voided',
    undefined,
  ]);
  expect(await levelOf(item)).toEqual([0, 0]);
});

test('what 0.1.0 received has no receipt to void, and counts at the ordered cost', async () => {
  const sent = await order(await createStock(business));
  await server.query('update purchase_lines set qty_received = 4 where purchase_order_id = $1', [sent.id]);
  const both = await receive(sent, 1, 700);
  expect(both).toMatchObject({ receivedTotalMinor: 2700, receipts: [{ totalMinor: 700 }] });
  expect((await voidFirst(both)).body).toMatchObject({ status: 'received_partial', receivedTotalMinor: 2000 });
});
