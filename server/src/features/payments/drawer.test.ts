import { cashKinds, takesCashOut } from '@backoffice/core';
import { expect, test } from 'vitest';
import { refused } from '../../../test/support/people';
import { openBooks, sell, startOfNextDay } from '../../../test/support/sales';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
startOfNextDay(server);
const reason = 'One zero too many';

test.each(cashKinds)('the database moves a %s the way that core says', async (kind) => {
  expect(await server.query('select app.into_drawer($1, 5) as moved', [kind])).toEqual([
    { moved: takesCashOut(kind) ? -5 : 5 },
  ]);
});

test('a float of 1,000.00 corrected to 100.00 keeps the sales since, and without a correction never happened', async () => {
  const shop = await openBooks(server);
  const { owner, manager, storeId, mug, enter, drawer, report } = shop;
  await enter('pay_in', 700);
  const { id } = await enter('float', 100_000);
  await sell(shop, mug);

  const voided = await manager.call('voidCashEntry', { id, reason, amountMinor: 10_000 });
  expect(voided).toMatchObject({ id, amountMinor: 100_000, voided: { reason, userName: 'Marco Manager' } });
  expect(await drawer()).toBe(11_000);
  expect(await report()).toMatchObject({ cashFlow: { inMinor: 11_700, outMinor: 0 }, netWithoutFloatsMinor: 1700 });

  const [correction] = (await owner.call('listCashEntries', { storeId })).items;
  expect(correction).toMatchObject({ kind: 'float', amountMinor: 10_000, replacesId: id, voided: null });
  await manager.call('voidCashEntry', { id: correction.id, reason });
  expect(await drawer()).toBe(1700);
});

test('only a float, pay-in or pay-out is voided, and once', async () => {
  const shop = await openBooks(server);
  const { owner, manager, storeId, mug, enter, drawer } = shop;
  await sell(shop, mug);
  const [ofSale] = (await owner.call('listCashEntries', { storeId })).items;
  expect(await owner.attempt('voidCashEntry', { id: ofSale.id, reason })).toMatchObject(refused(409, 'entry_of_order'));
  const { id } = await enter('pay_out', 500);
  expect(await owner.attempt('voidCashEntry', { id, reason, amountMinor: 0 })).toMatchObject(
    refused(400, 'empty_correction', 'amountMinor'),
  );
  const both = await Promise.all(
    [owner, manager].map((person) => person.attempt('voidCashEntry', { id, reason, amountMinor: 50 })),
  );
  expect(both.map(({ body }) => body.error?.code).sort()).toEqual(['already_voided', undefined]);
  expect(await drawer()).toBe(950);
});

test('a close shows the difference, leaves what was asked, and is no cash in or out', async () => {
  const shop = await openBooks(server);
  const { manager, storeId, mug, enter, drawer, report, nextDay } = shop;
  await enter('float', 10_000);
  await sell(shop, mug);
  const close = (fields) => manager.attempt('closeDrawer', { storeId, ...fields });
  expect(await close({ countedMinor: 100, leftMinor: 101 })).toMatchObject(refused(400, 'invalid_input', 'leftMinor'));

  const { body: first } = await close({ countedMinor: 10_800, leftMinor: 2000, note: 'Evening' });
  expect(first).toMatchObject({
    expectedMinor: 11_000,
    differenceMinor: -200,
    note: 'Evening',
    userName: 'Marco Manager',
  });
  expect(await drawer()).toBe(2000);
  expect(await report()).toMatchObject({ overShortMinor: -200, cashFlow: { inMinor: 11_000, outMinor: 0 } });

  const yesterday = await nextDay();
  const { body: second } = await close({ countedMinor: 2050 });
  expect([second.differenceMinor, second.leftMinor, await drawer()]).toEqual([50, 2050, 2050]);
  expect((await manager.call('listDrawerCloses', { storeId })).items).toEqual([second, first]);
  expect((await manager.call('listDrawerCloses', { storeId, to: yesterday })).items).toEqual([first]);
});

test('a void or late sale from before a close leaves it and the drawer alone, and counts when it became known', async () => {
  const shop = await openBooks(server);
  const { owner, storeId, mug, card, enter, drawer, report, nextDay } = shop;
  const beforeFloat = await enter('pay_out', 300);
  await enter('float', 10_000);
  const { payments, createdAt } = await sell(shop, mug);
  const close = await owner.call('closeDrawer', { storeId, countedMinor: 13_000 });
  const closedOn = await nextDay();

  await owner.call('voidCashEntry', { id: beforeFloat.id, reason });
  expect(await report()).toMatchObject({ overShortMinor: 0, cashFlow: { inMinor: 0, outMinor: -300 } });
  await owner.call('voidPayment', { id: payments[0].id, reason, methodId: card.id });
  const voidedOn = await nextDay();
  await sell(shop, mug, { qty: 3, createdAt });

  const differences = await Promise.all(
    [closedOn, voidedOn, undefined].map(async (day) => (await report(day)).overShortMinor),
  );
  expect(differences).toEqual([2000, 1000, -3000]);
  expect(await drawer()).toBe(13_000);
  expect((await owner.call('listDrawerCloses', { storeId })).items).toEqual([{ ...close, revisedByMinor: -2000 }]);
});
