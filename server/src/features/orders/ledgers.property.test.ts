import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createBusiness } from '../../../test/support/people';
import { cashMethodOf, createProduct, createStock } from '../../../test/support/sales';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
const business = await createBusiness(server);
const { brandId, storeA, owner } = business;
const methods = [
  await cashMethodOf(business, storeA),
  await owner.call('createPaymentMethod', { storeId: storeA.id, name: 'Card', type: 'card_terminal' }),
];

const pick = (list, index) => list[index % list.length];
const which = fc.nat(20);
const quantity = fc.integer({ min: 1, max: 99_999 }).map((tenThousandths) => tenThousandths / 10_000);
const units = fc.integer({ min: 1, max: 3 });
const kind = (name, fields) => fc.record({ name: fc.constant(name), which, ...fields });
const sale = kind('sell', {
  lines: fc.array(fc.record({ which, qty: units, withAddon: fc.boolean() }), { minLength: 1, maxLength: 3 }),
  paidBy: fc.constantFrom('one', 'one', 'two', 'nobody'),
  complete: fc.boolean(),
});
const action = fc.oneof(
  sale,
  sale,
  kind('advance', {}),
  kind('pay', {}),
  kind('refundAll', {}),
  kind('refundAmount', { amountMinor: fc.integer({ min: 1, max: 1500 }) }),
  kind('refundLine', { line: which, qty: units }),
  kind('cancel', {}),
  kind('count', { counted: quantity }),
  kind('editRecipe', { item: which, qty: quantity }),
);

/** A shop on the server, beside a plain model of what its stock should be. */
async function openShop() {
  const stock = [await createStock(business), await createStock(business)];
  const addon = { name: 'Extra', priceDeltaMinor: 33, itemId: stock[1].itemId, qty: 0.3 };
  const addonGroups = [{ name: 'Extras', minChoices: 0, maxChoices: 1, options: [addon] }];
  const products = [
    await createProduct(business, { priceMinor: 592, taxRatePct: 21, itemId: stock[0].itemId, addonGroups }),
    await createProduct(business, { priceMinor: 154, taxRatePct: 4.1, itemId: stock[1].itemId, addonGroups }),
  ];
  const { id: customerId } = await owner.call('createCustomer', { brandId, name: 'Ana' });
  const expected = new Map(stock.map(({ itemId }) => [itemId, Big(15)]));
  const orders = [];

  function move(line, count) {
    line.out -= count;
    for (const { itemId, qty } of line.uses) expected.set(itemId, expected.get(itemId).plus(Big(qty).times(count)));
  }

  async function change(route, index, fieldsFor = () => ({})) {
    const order = pick(orders, index);
    if (!order) return;
    const fields = fieldsFor(order);
    const { status, body } = await owner.attempt(route, { id: order.id, ...fields });
    expect([200, 409]).toContain(status);
    if (status === 409) return;
    for (const { lineId, qty } of fields.lines ?? [])
      move(
        order.lines.find(({ id }) => id === lineId),
        qty,
      );
    if (body.status === 'cancelled' || body.refundedMinor === body.totalMinor)
      for (const line of order.lines) move(line, line.out);
  }

  const actions = {
    async sell({ which, lines, paidBy, complete }) {
      const chosen = lines.map((line) => ({ ...line, product: pick(products, line.which) }));
      const rest = { methodId: pick(methods, which).id };
      const order = await owner.call('createOrder', {
        storeId: storeA.id,
        customerId,
        complete,
        payments: { nobody: [], one: [rest], two: [{ methodId: pick(methods, which + 1).id, amountMinor: 100 }, rest] }[
          paidBy
        ],
        lines: chosen.map(({ product, qty, withAddon }) => ({
          productId: product.id,
          qty,
          addonOptionIds: withAddon ? [product.addonGroups[0].options[0].id] : [],
        })),
      });
      const sold = chosen.map(({ product, qty, withAddon }, index) => {
        const own = product.recipe[0] ?? { itemId: product.itemId, qty: 1 };
        const line = { id: order.lines[index].id, out: 0, uses: withAddon ? [own, addon] : [own] };
        move(line, -qty);
        return line;
      });
      orders.push({ id: order.id, lines: sold });
    },
    advance: ({ which }) => change('advanceOrder', which),
    pay: ({ which }) => change('payOrder', which, () => ({ methodId: pick(methods, which).id })),
    refundAll: ({ which }) => change('refundOrder', which),
    refundAmount: ({ which, amountMinor }) => change('refundOrder', which, () => ({ amountMinor })),
    refundLine: ({ which, line, qty }) =>
      change('refundOrder', which, ({ lines }) => ({ lines: [{ lineId: pick(lines, line).id, qty }] })),
    cancel: ({ which }) => change('cancelOrder', which),
    async count({ which, counted }) {
      const { id, itemId } = pick(stock, which);
      await owner.call('createMovement', { id, reason: 'count', counted });
      expected.set(itemId, Big(counted));
    },
    async editRecipe({ which, item, qty }) {
      const product = pick(products, which);
      product.recipe = [{ itemId: pick(stock, item).itemId, qty }];
      await owner.call('updateProduct', { id: product.id, recipe: product.recipe });
    },
  };
  return { actions, stock, expected, customerId };
}

async function checkLedgers({ stock, expected, customerId }) {
  for (const { id, itemId } of stock) {
    const [level] = await server.query(
      'select on_hand, (select sum(delta) from stock_movements where stock_item_id = $1) as moved from stock_items where id = $1',
      [id],
    );
    expect(level).toEqual({ on_hand: expected.get(itemId).toNumber(), moved: level.on_hand });
  }
  const orders = await server.query(
    `select *,
      (select coalesce(sum(amount_minor), 0) from payments where order_id = orders.id and kind = 'payment') as paid,
      (select coalesce(sum(amount_minor), 0) from payments where order_id = orders.id and kind = 'refund') as refunded,
      exists (select from stock_movements where ref_id = orders.id group by stock_item_id having sum(delta) <> 0) as holds_stock
    from orders where customer_id = $1`,
    [customerId],
  );
  let points = 0;
  for (const order of orders) {
    expect([order.paid_minor, order.refunded_minor]).toEqual([order.paid, order.refunded]);
    expect(order.refunded).toBeLessThanOrEqual(order.paid);
    expect(order.holds_stock).toBe(order.status !== 'cancelled' && order.refunded < order.total_minor);
    if (order.status === 'completed') points += Math.floor((order.total_minor - order.refunded) / 100);
  }
  expect((await owner.call('getCustomer', { id: customerId })).points).toBe(points);
}

test('random sales, refunds, cancellations, counts and recipe edits keep stock, money and points right', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(action, { minLength: 15, maxLength: 40 }), async (script) => {
      const shop = await openShop();
      for (const step of script) {
        await shop.actions[step.name](step);
        await checkLedgers(shop);
      }
    }),
    { seed: 20_260_311, numRuns: 15 },
  );
}, 180_000);
