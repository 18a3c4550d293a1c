import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createBusiness } from '../../../test/support/people';
import { createProduct, createStock } from '../../../test/support/sales';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
const business = await createBusiness(server);
const { brandId, storeA, storeB, owner } = business;
const { id: supplierId } = await owner.call('createSupplier', { brandId, name: 'Mill' });

const quantity = fc.integer({ min: 1, max: 300_000 }).map((tenThousandths) => tenThousandths / 10_000);
const cost = fc.oneof({ arbitrary: fc.integer({ min: 1, max: 9999 }), weight: 6 }, fc.constant(0));
const names =
  'sell sell receive receive receive void void correct correct transfer transfer count look look saveSheet saveSheet enterCost';
const action = fc.record({
  name: fc.constantFrom(...names.split(' ')),
  side: fc.constantFrom(0, 0, 1),
  which: fc.nat(20),
  qty: quantity,
  cost,
});

/** A level, worked out from the start as if every receipt had been right the first time. */
function replay(events) {
  let [onHand, average, countedUpTo] = [Big(0), 0, 0];
  events.forEach(({ qty = 0, cost, enteredCost, counted, lookedAt }, place) => {
    if (counted !== undefined && lookedAt >= countedUpTo) {
      onHand = events.slice(lookedAt, place).reduce((sum, since) => sum.plus(since.qty ?? 0), Big(counted));
      countedUpTo = lookedAt;
    }
    if (qty > 0 && cost !== undefined) {
      const weight = average > 0 && onHand.gt(0) ? onHand : Big(0);
      average = weight.times(average).plus(Big(qty).times(cost)).div(weight.plus(qty)).round().toNumber();
    }
    average = enteredCost ?? average;
    onHand = onHand.plus(qty);
  });
  return { onHand: onHand.toNumber(), average };
}

/** One item in two stores. */
async function openShop() {
  const first = await createStock(business, { onHand: undefined });
  const second = await createStock(business, { storeId: storeB.id, name: first.name, onHand: undefined });
  const { id: productId } = await createProduct(business, { recipe: [{ itemId: first.itemId, qty: 1.5 }] });
  const sides = [first, second].map((level) => ({ ...level, events: [], receipts: [], row: undefined }));

  async function voidOne({ receipts }, which, meant?) {
    const [receipt] = receipts.splice(which % receipts.length, 1);
    if (!receipt) return;
    const lines = meant && [{ lineId: receipt.lineId, qty: meant.qty, unitCostMinor: meant.cost }];
    const order = await owner.call('voidPurchaseReceipt', { id: receipt.id, reason: 'A slip', lines });
    Object.assign(receipt, { qty: 0, ...meant, id: order.receipts.at(-1).id });
    if (meant) receipts.push(receipt);
  }

  const actions = {
    async sell({ storeId, events }, { which }) {
      await owner.call('createOrder', { storeId, lines: [{ productId, qty: which + 1 }] });
      events.push({ qty: -1.5 * (which + 1) });
    },
    async receive({ id: stockItemId, storeId, events, receipts }, { qty, cost }) {
      const { id, lines } = await owner.call('createPurchaseOrder', {
        storeId,
        supplierId,
        lines: [{ stockItemId, qtyOrdered: 30, unitCostMinor: cost }],
      });
      await owner.call('sendPurchaseOrder', { id });
      const order = await owner.call('receivePurchaseOrder', { id, lines: [{ lineId: lines[0].id, qty }] });
      receipts.push({ id: order.receipts[0].id, lineId: lines[0].id, qty, cost });
      events.push(receipts.at(-1));
    },
    void: (side, { which }) => voidOne(side, which),
    correct: (side, { which, qty, cost }) => voidOne(side, which, { qty, cost }),
    async transfer(from, { qty }) {
      const to = sides.find((side) => side !== from);
      await owner.call('transferStock', {
        fromStoreId: from.storeId,
        toStoreId: to.storeId,
        lines: [{ itemId: first.itemId, qty }],
      });
      to.events.push({ qty, cost: replay(from.events).average || undefined });
      from.events.push({ qty: -qty });
    },
    async count({ id, events }, { qty: counted }) {
      await owner.call('createMovement', { id, reason: 'count', counted });
      events.push({ counted, lookedAt: events.length });
    },
    async look(side, { qty: counted }) {
      const { now } = await owner.call('getCountClock', { storeId: storeA.id });
      side.row = { counted, countedAt: now, lookedAt: side.events.push({}) - 1 };
    },
    async saveSheet(side) {
      const { id: stockItemId, storeId, row } = side;
      if (!row) return;
      await owner.call('countStock', {
        storeId,
        lines: [{ stockItemId, counted: row.counted, countedAt: row.countedAt }],
      });
      side.events.push(row);
      side.row = undefined;
    },
    async enterCost({ id, events }, { cost }) {
      await owner.call('updateStockItem', { id, avgUnitCostMinor: cost });
      if (cost !== replay(events).average) events.push({ enteredCost: cost });
    },
  };
  return { sides, actions };
}

const STORED = `
  select on_hand as "onHand", avg_unit_cost_minor as average,
    (select coalesce(sum(delta), 0) from stock_movements where stock_item_id = $1) as moved
  from stock_items where id = $1`;

test('random sales, receipts, voids, transfers and count sheets keep each level and cost right', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(action, { minLength: 30, maxLength: 50 }), async (script) => {
      const { sides, actions } = await openShop();
      for (const step of script) {
        server.moveClock({ minutes: 1 / 6000 });
        await actions[step.name](sides[step.side], step);
        for (const { id, events } of sides) {
          const expected = replay(events);
          expect(await server.query(STORED, [id])).toEqual([{ ...expected, moved: expected.onHand }]);
        }
      }
    }),
    { seed: 20_270_107, numRuns: 20, endOnFailure: true },
  );
}, 180_000);
