// Writes a shop's history into the tables of release 0.1.0, as that release did. Its triggers keep its totals.
import { randomUUID } from 'node:crypto';
import { totalsOf, valueOfUnits } from '@backoffice/core';
import { hashPassword } from '../../src/security/passwords';
import { seededDice } from '../support/dice';
import { newEmail, PASSWORD } from '../support/people';

const { roll, pick } = seededDice(20_260_101);
const hour = (hours) => new Date(Date.UTC(2025, 4, 20) + hours * 3_600_000).toISOString();

/** One order's rows. It may be refunded before and after its completion, and cancelled with or without one. */
function lifeOfOrder(products, methods) {
  let hours = roll(24 * 50);
  const next = () => hour((hours += 1 + roll(100)));
  const lines = Array.from({ length: 1 + roll(3) }, () => {
    const [product, qty] = [pick(products), 1 + roll(3)];
    return {
      id: randomUUID(),
      product,
      qty,
      refundedQty: 0,
      totalMinor: product.price_minor * qty,
      taxRatePct: product.tax_rate_pct,
    };
  });
  const totals = totalsOf(lines);
  const paid = pick([0, Math.floor(totals.totalMinor / 2), totals.totalMinor, totals.totalMinor, totals.totalMinor]);
  const events = [{ status: 'new', at: hour(hours) }];
  const payments = paid ? [{ kind: 'payment', amount_minor: paid, method: pick(methods), at: hour(hours) }] : [];
  let refunded = 0;
  const returnAll = () => lines.forEach((line) => (line.refundedQty = line.qty));
  function refund(amount, line) {
    if (refunded + amount > paid) return;
    if (amount > 0) payments.push({ kind: 'refund', amount_minor: amount, method: pick(methods), at: next() });
    if (line) line.refundedQty++;
    refunded += amount;
    if (amount > 0 && refunded === totals.totalMinor) returnAll();
  }
  function maybeRefund() {
    const [line, way] = [pick(lines), roll(8)];
    if (way === 0) refund(paid - refunded);
    if (way === 1) refund(1 + roll(200));
    if (way > 5 && line.refundedQty < line.qty) refund(valueOfUnits(lines, new Map([[line.id, 1]])), line);
  }
  maybeRefund();
  if (roll(5) > 0) events.push({ status: 'completed', at: pick([hour(hours), next()]) });
  maybeRefund();
  maybeRefund();
  if (roll(6) === 0) {
    refund(paid - refunded);
    returnAll();
    events.push({ status: 'cancelled', at: next() });
  }
  return { lines, totals, paid, refunded, events, payments };
}

export async function writeOldBooks(client) {
  const [brandId, email, flow] = [randomUUID(), newEmail(), ['new', 'completed']];
  async function insert(table, row) {
    const columns = Object.keys(row).join();
    const statement = `insert into ${table} (${columns}) select ${columns} from json_populate_record(null::${table}, $1) returning *`;
    return (await client.query(statement, [JSON.stringify(row)])).rows[0];
  }
  const add = (table, row) => insert(table, { brand_id: brandId, ...row });
  const named = (name) => ({ name, name_key: name });

  const user = await insert('users', {
    name: 'Olivia',
    email,
    password_hash: await hashPassword(PASSWORD),
    locale: 'en',
    created_at: hour(0),
  });
  await insert('brands', {
    id: brandId,
    name: 'Café',
    currency: 'USD',
    timezone: 'Europe/Madrid',
    owner_id: user.id,
    created_at: hour(0),
  });
  const { id: member_id } = await add('memberships', {
    user_id: user.id,
    name: 'Olivia',
    email,
    search_key: 'olivia',
    role: 'owner',
    store_ids: [],
    status: 'active',
  });
  const customer = await add('customers', { ...named('ana'), search_key: 'ana' });
  const category = await add('categories', named('all'));
  const item = await add('items', { ...named('beans'), match_key: 'beans', unit: 'g', cost_per: 1000 });
  const products = [];
  for (const [index, tax_rate_pct] of [10, 0, 4.1, 10, 21, 21].entries())
    products.push(
      await add('products', {
        ...named(`p${index}`),
        category_id: category.id,
        price_minor: 155 * index,
        tax_rate_pct,
      }),
    );

  for (const name of ['airport', 'beach']) {
    const { id: store_id } = await add('stores', { ...named(name), public_slug: name, order_flow: flow });
    const here = (table, row) => add(table, { store_id, ...row });
    await here('stock_items', { item_id: item.id, on_hand: 1250.5, avg_unit_cost_minor: 1899 });
    const methods = [
      await here('payment_methods', { name: 'Cash', type: 'cash' }),
      await here('payment_methods', { name: 'Card', type: 'card_terminal' }),
    ];
    // The times are in no order, so many sales are late: they come after a float that they precede.
    for (let number = 1; number <= 60; number++) {
      const { lines, totals, paid, refunded, events, payments } = lifeOfOrder(products, methods);
      await client.query('begin');
      const { id: order_id } = await here('orders', {
        number,
        flow,
        channel: 'in_store',
        status: events.at(-1).status,
        customer_id: pick([null, customer.id]),
        employee_id: pick([null, member_id]),
        subtotal_minor: totals.subtotalMinor,
        tax_minor: totals.taxMinor,
        total_minor: totals.totalMinor,
        paid_minor: paid,
        refunded_minor: refunded,
        created_at: events[0].at,
      });
      for (const [position, { product, qty, refundedQty, totalMinor }] of lines.entries()) {
        const sold = {
          product_id: product.id,
          name: product.name,
          unit_price_minor: product.price_minor,
          tax_rate_pct: product.tax_rate_pct,
        };
        await here('order_lines', {
          ...sold,
          order_id,
          position,
          qty,
          refunded_qty: refundedQty,
          total_minor: totalMinor,
          addons: [],
          stock_per_unit: [],
        });
      }
      for (const event of events) await here('order_events', { ...event, order_id, member_id });
      for (const { method, ...payment } of payments) {
        await here('payments', { ...payment, order_id, method_id: method.id });
        const kind = payment.kind === 'refund' ? 'refund_cash' : 'sale_cash';
        if (method.type === 'cash') await here('cash_entries', { ...payment, kind, note: `#${number}`, member_id });
      }
      await client.query('commit');
      if (number % 5 === 0)
        await here('cash_entries', {
          kind: pick(['float', 'float', 'pay_in', 'pay_out']),
          amount_minor: 1 + roll(9000),
          member_id,
          at: hour(number * 15.01),
        });
    }
  }
  return { brandId, email, customerId: customer.id };
}
