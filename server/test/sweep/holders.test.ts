import { routes, successStatus } from '@backoffice/core';
import { expect, test } from 'vitest';
import { createTill, join, joinWithRights, signUp } from '../support/people';
import { startTestServer } from '../support/server';
import { memberCases } from './cases';
import { signedInCases } from './open-cases';
import { fieldsLike, idsOf } from './replies';
import {
  brandWideRights,
  fieldsOfRight,
  grantable,
  rightsOfHolder,
  rightsOfRole,
  rightsOfTill,
  suffice,
} from './rights';
import { createWorld } from './world';

const server = await startTestServer();
const { ownStore, otherStore, otherBrand } = await createWorld(server);
const places = { ownStore, otherStore, otherBrand };
const { owner, brandId } = ownStore;
const business = { owner, brandId, storeA: ownStore.store };
const { staff, manager } = rightsOfRole;

const inMinutes = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();
const hire = async (role) => join(owner, await signUp(server), brandId, role, [ownStore.storeId]);

async function staffWithCover(storeIds, times = {}) {
  const person = await hire('staff');
  await owner.call('createAssignment', { memberId: person.memberId, role: 'manager', storeIds, ...times });
  return person;
}

// Each caller, with the rights that the docs give them in each store of the brand. Without `ownStore` they are outside it.
const bothStores = [ownStore.storeId, otherStore.storeId];
const callers = {
  'staff here and manager there': {
    person: await staffWithCover([otherStore.storeId]),
    ownStore: [...staff, ...brandWideRights],
    otherStore: manager,
  },
  'future cover': {
    person: await staffWithCover(bothStores, { startsAt: inMinutes(600) }),
    ownStore: staff,
    isToldOf: otherStore.storeId,
  },
  'a till': { person: await createTill(business), ownStore: rightsOfTill },
  'a till that may refund': {
    person: await createTill(business, { mayRefund: true }),
    ownStore: [...rightsOfTill, 'orders.refund'],
  },
  suspended: { person: await staffWithCover(bothStores) },
  'ended cover': { person: await staffWithCover(bothStores, { endsAt: inMinutes(1) }), ownStore: staff },
};
await owner.call('suspendMembership', { id: callers.suspended.person.memberId });
server.moveClock({ minutes: 2 });
for (const right of grantable)
  callers[right] = { person: await joinWithRights(business, [right]), ownStore: rightsOfHolder(right) };

function rightsThatCount(name, caller, where) {
  const stores = memberCases[name].isBrandWide ? ['ownStore', 'otherStore'] : [where];
  return stores.flatMap((store) => caller[store] ?? []);
}

function expectedStatus(name, caller, where) {
  if (where === 'otherBrand' || !caller.ownStore) return 404;
  // These cases read the worker's record, and none of these callers is the worker.
  const right = { getShift: 'shifts.read', getMembership: 'members.read' }[name] ?? memberCases[name].right;
  // An invitation of staff also needs all that staff hold.
  const needed = right === 'members.invite' ? [right, ...staff] : right;
  const { needsBothStores, statusIfAllowed = successStatus(routes[name]) } = memberCases[name];
  const stores = needsBothStores ? ['ownStore', 'otherStore'] : [where];
  return stores.every((store) => suffice(rightsThatCount(name, caller, store), { right: needed }))
    ? statusIfAllowed
    : 403;
}

test.each(Object.keys(memberCases))('%s follows the rights held in each store', async (name) => {
  for (const [where, place] of Object.entries(places)) {
    let request;
    for (const [who, caller] of Object.entries(callers)) {
      request ??= await memberCases[name].input(place);
      const { status, body } = await caller.person.attempt(name, request);
      const about = `${who} in ${where}: ${JSON.stringify(body).slice(0, 200)}`;
      expect.soft(status, about).toBe(expectedStatus(name, caller, where));

      const held = rightsThatCount(name, caller, where);
      for (const [right, fields] of Object.entries(fieldsOfRight))
        if (!held.includes(right)) expect.soft(fieldsLike(fields, body), about).toEqual([]);
      const hidden = [...idsOf(otherBrand), ...(caller.otherStore ? [] : idsOf(otherStore))].filter(
        (id) => id !== caller.isToldOf,
      );
      expect
        .soft(
          hidden.filter((id) => JSON.stringify(body).includes(id)),
          about,
        )
        .toEqual([]);
      if (status < 400) request = undefined;
    }
  }
});

test.each(Object.keys(signedInCases))('a till reaches %s only if it is for tills', async (name) => {
  const request = await signedInCases[name][1](ownStore, await signUp(server));
  const { status } = await callers['a till'].person.attempt(name, request);
  expect(status).toBe(['getOwnTill', 'settleWrite'].includes(name) ? 200 : 403);
});
