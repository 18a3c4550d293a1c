import { addDays, dayOf } from '@backoffice/core';
import { expect, test } from 'vitest';
import { visitor } from '../test/support/people';
import { startTestServer } from '../test/support/server';
import { demoSignIns } from './people';
import { seedDemo } from './seed';

const server = await startTestServer();
const { owner, brandId, branches, timezone } = await seedDemo(server.origin, { timezone: 'America/Costa_Rica' });

test.each(demoSignIns)('the $role signs in and has that role', async ({ role, email, password }) => {
  const person = visitor(server);
  person.tokens = await person.call('signIn', { email, password });
  expect((await person.call('getMe', {})).memberships).toMatchObject([{ brandId, role }]);
});

test('no tile of Home is empty', async () => {
  const { nextShift: _, ...tiles } = await owner.call('getStoreSummary', { id: branches[0].id });
  expect(Object.entries(tiles).filter(([, value]) => value <= 0)).toEqual([]);
  expect(tiles.unfinishedOrderCount).toBe(3);
});

test('each day of the last three weeks has sales', async () => {
  const today = dayOf(new Date().toISOString(), timezone);
  const { salesByDay } = await owner.call('getReport', { brandId, from: addDays(today, -20), to: today });
  expect(salesByDay.filter(({ totalMinor }) => totalMinor > 0)).toHaveLength(21);
});

test('Activity opens on a short drawer, a void and a discount', async () => {
  const { items } = await owner.call('listActivity', { id: brandId, limit: 6 });
  expect(items.map(({ kind }) => kind)).toEqual(expect.arrayContaining(['drawer_difference', 'void', 'discount']));
});
