import { Access } from '@backoffice/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createBusiness, join } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';
import { ANY_MEMBER, rightsOfHolder, rightsOfRole } from '../../../test/sweep/rights';

const server = await startTestServer();

// A read that needs each right, and nothing more.
const probes = {
  'orders.read': 'listOrders',
  'cash.read': 'listCashEntries',
  'stock.read': 'listStockItems',
  'purchasing.read': 'listPurchaseOrders',
  [ANY_MEMBER]: 'listShifts',
};

const weights = {
  assign: 5,
  wait: 4,
  editRole: 2,
  change: 2,
  unassign: 1,
  suspend: 1,
  resume: 2,
  remove: 1,
  rehire: 2,
};
const step = fc.record({
  kind: fc.constantFrom(...Object.entries(weights).flatMap(([kind, weight]) => Array(weight).fill(kind))),
  who: fc.nat(1),
  role: fc.constantFrom('manager', 'staff', 0, 1),
  stores: fc.subarray([0, 1], { minLength: 1 }),
  listed: fc.subarray([
    'orders.sell',
    'orders.refund',
    'cash.manage',
    'stock.waste',
    'purchasing.manage',
    'reports.read',
  ]),
  startsInDays: fc.constantFrom(undefined, 0.5, 1.5),
  lastsDays: fc.constantFrom(undefined, 1, 2),
});

const now = () => server.services.now();
const inDays = (days) => new Date(Date.parse(now()) + days * 86_400_000).toISOString();

/** Makes the move through the API, and in a model that says docs/access.md again without core. */
async function move(
  { owner, brandId, storeIds, named, seats },
  { kind, who, listed, startsInDays, lastsDays, ...choice },
) {
  const seat = seats[who];
  const id = seat.person.memberId;
  const grant = { role: named[choice.role] ?? choice.role, storeIds: choice.stores.map((place) => storeIds[place]) };
  const sent = { storeIds: grant.storeIds, ...(grant.role.id ? { roleId: grant.role.id } : { role: grant.role }) };

  if (kind === 'wait') {
    server.moveClock({ days: 1 });
    for (const person of [owner, ...seats.map(({ person }) => person)]) await person.refresh();
  } else if (kind === 'editRole') {
    Object.assign(named[who], await owner.call('updateRole', { id: named[who].id, permissions: listed }));
  } else if (!seat.own) {
    if (kind !== 'rehire') return;
    await join(owner, seat.person, brandId, sent.role ?? { roleId: sent.roleId }, grant.storeIds);
    seat.own = grant;
  } else if (kind === 'assign') {
    const times = {
      startsAt: startsInDays && inDays(startsInDays),
      endsAt: lastsDays && inDays((startsInDays ?? -0.5) + lastsDays),
    };
    seat.cover.push({
      ...grant,
      ...times,
      id: (await owner.call('createAssignment', { ...sent, ...times, memberId: id })).id,
    });
  } else if (kind === 'unassign' && seat.cover.length > 0) {
    await owner.call('deleteAssignment', { id: seat.cover.shift().id });
  } else if (kind === 'change') {
    await owner.call('updateMembership', { id, ...sent });
    seat.own = grant;
  } else if (kind === 'suspend' || kind === 'resume') {
    await owner.call(`${kind}Membership`, { id });
    seat.isSuspended = kind === 'suspend';
  } else if (kind === 'remove') {
    await owner.call('removeMembership', { id });
    Object.assign(seat, { own: undefined, cover: [], isSuspended: false });
  }
}

const isCurrent = ({ startsAt, endsAt }) => !(startsAt > now()) && !(endsAt <= now());
const rightsOf = (role) => rightsOfRole[role] ?? [ANY_MEMBER, ...role.permissions.flatMap(rightsOfHolder)];
const isGiven = ({ own, cover, isSuspended }, right, storeId) =>
  Boolean(own && !isSuspended) &&
  [own, ...cover.filter(isCurrent)].some(
    ({ role, storeIds }) => storeIds.includes(storeId) && rightsOf(role).includes(right),
  );

test('through random roles, assignments and days, people hold exactly what their current grants give', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 30 }), async (script) => {
      const { owner, manager, staff, brandId, storeA, storeB } = await createBusiness(server);
      const seats = Object.entries({ manager, staff }).map(([role, person]) => ({
        person,
        own: { role, storeIds: [storeA.id] },
        cover: [],
      }));
      const named = await Promise.all(
        ['One', 'Two'].map((name) => owner.call('createRole', { brandId, name, permissions: [] })),
      );
      const brand = { owner, brandId, storeIds: [storeA.id, storeB.id], named, seats };

      for (const next of script) {
        await move(brand, next);
        for (const seat of seats) {
          const told = new Access((await seat.person.call('getMe', {})).memberships[0]?.grants ?? []);
          for (const storeId of brand.storeIds)
            for (const [right, route] of Object.entries(probes)) {
              const given = isGiven(seat, right, storeId);
              const { status } = await seat.person.attempt(route, { storeId });
              expect({
                right,
                served: status === 200,
                told: told.can(right === ANY_MEMBER ? 'home.read' : right, storeId),
              }).toEqual({ right, served: given, told: given });
              seen.add(`${right} ${given}`);
            }
          for (const cover of seat.cover)
            seen.add(isCurrent(cover) ? 'current' : cover.startsAt > now() ? 'future' : 'ended');
        }
      }
    }),
    { seed: 20_270_107, numRuns: 8, endOnFailure: true },
  );
  // Each right was seen held and lacking, and cover in each of its three states.
  expect(seen.size).toBe(Object.keys(probes).length * 2 + 3);
}, 240_000);
