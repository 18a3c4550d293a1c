import { routes, successStatus } from '@backoffice/core';
import { describe, expect, test } from 'vitest';
import { refused, signUp } from '../support/people';
import { startTestServer } from '../support/server';
import { memberCases } from './cases';
import { fieldsIn, fieldsLike, idsOf } from './replies';
import { rightsOfRole, suffice } from './rights';
import { publicCases, signedInCases } from './open-cases';
import { createWorld, fresh } from './world';

const server = await startTestServer();
const { people, ownStore, otherStore, otherBrand } = await createWorld(server);
const places = { ownStore, otherStore, otherBrand };
const { nobody, owner, manager, staff } = people;

const MONEY = /minor|cost|price|amount|total|(?<!su)spend|tax|cash|paid|refund|sales|value/i;
const UUID = /^[0-9a-f-]{36}$/;

const moneyIn = (body) => fieldsLike(MONEY, body);

function withValueAt(input, path, value) {
  const copy = structuredClone(input);
  path.slice(0, -1).reduce((inner, key) => inner[key], copy)[path.at(-1)] = value;
  return copy;
}

/** Sends a request, and checks that its reply holds nothing that the caller may not see. */
async function ask(person, name, input) {
  const answer = await person.attempt(name, input);
  if (person === staff) expect.soft(moneyIn(answer.body), 'money sent to staff').toEqual([]);
  const hidden = [otherBrand.brandId, ...idsOf(otherBrand), ...(person === owner ? [] : idsOf(otherStore))];
  const text = JSON.stringify(answer.body);
  expect
    .soft(
      hidden.filter((id) => text.includes(id)),
      'ids from elsewhere',
    )
    .toEqual([]);
  return answer;
}

function expectedStatus(name, who, where) {
  const { isBrandWide, needsBothStores, statusIfAllowed } = memberCases[name];
  if (who === 'nobody') return 401;
  if (where === 'otherBrand' || ['stranger', 'invited', 'removed'].includes(who)) return 404;
  if (!suffice(rightsOfRole[who], memberCases[name])) return 403;
  if ((where === 'otherStore' || needsBothStores) && !isBrandWide && who !== 'owner') return 403;
  return statusIfAllowed ?? successStatus(routes[name]);
}

test('every route has exactly one case', () => {
  const covered = [memberCases, signedInCases, publicCases].flatMap((cases) => Object.keys(cases));
  expect(covered.toSorted()).toEqual(Object.keys(routes).toSorted());
});

test('the search for money finds what an owner is sent', async () => {
  expect(moneyIn(await owner.call('listStockItems', { storeId: ownStore.storeId }))).toContain(
    'items.0.avgUnitCostMinor',
  );
});

describe.each(Object.entries(memberCases))('%s', (name, { input }) => {
  test.each(Object.keys(places))('answers each caller as it should in %s', async (where) => {
    let request;
    for (const [who, person] of Object.entries(people)) {
      request ??= await input(places[where]);
      const { status, body } = await ask(person, name, request);
      expect.soft(status, `${who}: ${JSON.stringify(body)}`).toBe(expectedStatus(name, who, where));
      // Only a success uses up its record.
      if (status < 400) request = undefined;
    }
  });

  test('refuses an unknown field, and each id from elsewhere', async () => {
    const request = await input(ownStore);
    expect(await ask(owner, name, { ...request, backDoor: 1 })).toMatchObject(refused(400, 'invalid_input'));

    const scopeField = routes[name].scopedBy?.field ?? ['id', 'storeId', 'brandId'].find((field) => field in request);
    const innerIds = async (place) =>
      fieldsIn(await input(place)).filter(({ path, value }) => path[0] !== scopeField && UUID.test(String(value)));
    for (const { path, value } of await innerIds(otherBrand)) {
      const { status } = await ask(owner, name, withValueAt(request, path, value));
      expect.soft(status, `another brand's ${path.join('.')}`).toBe(404);
    }
    // A read may filter by anyone of the brand, but a write must not join two stores' records.
    for (const { path, value } of routes[name].method === 'GET' ? [] : await innerIds(otherStore)) {
      if (!['methodId', 'stockItemId', 'lineId', 'memberId', 'employeeId'].includes(path.at(-1))) continue;
      const mixed = withValueAt(request, path, value);
      expect.soft((await ask(manager, name, mixed)).status, `manager, ${path.join('.')}`).toBe(403);
      expect.soft((await ask(owner, name, mixed)).status, `owner, ${path.join('.')}`).toBe(400);
    }
  });
});

test.each([
  'listMemberships',
  'listStockItems',
  'listOrders',
  'listPaymentMethods',
  'listCashEntries',
  'listPurchaseOrders',
  'listShifts',
])('%s by brand covers only the caller’s stores', async (name) => {
  const request = { brandId: ownStore.brandId, limit: 100 };
  expect(JSON.stringify((await ask(owner, name, request)).body)).toContain(otherStore.storeId);
  for (const who of ['manager', 'staff']) {
    const { status, body } = await ask(people[who], name, request);
    expect(status).toBe(expectedStatus(name, who, 'ownStore'));
    if (status === 200) expect(JSON.stringify(body)).toContain(ownStore.storeId);
  }
});

test.each(['waste', 'correction'])('a %s is for managers, though staff may count', async (reason) => {
  const movement = { id: ownStore.stock.id, reason, delta: -1 };
  expect((await ask(staff, 'createMovement', movement)).status).toBe(403);
  expect((await ask(manager, 'createMovement', movement)).status).toBe(201);
});

test('staff read neither a colleague’s membership nor their shift', async () => {
  const { id } = await fresh.shift({ ...ownStore, worker: manager });
  expect((await ask(staff, 'getShift', { id })).status).toBe(403);
  expect((await ask(staff, 'getMembership', { id: manager.memberId })).status).toBe(403);
  for (const name of ['listShifts', 'listMemberships'])
    expect(JSON.stringify((await ask(staff, name, { brandId: ownStore.brandId })).body)).not.toContain(
      manager.memberId,
    );
});

test.each(Object.entries(signedInCases))('%s needs a sign-in, and no role', async (name, [status, input]) => {
  const person = await signUp(server);
  const request = await input(ownStore, person);
  expect(await ask(nobody, name, request)).toMatchObject(refused(401, 'not_signed_in'));
  expect((await ask(person, name, request)).status).toBe(status);
});

test.each(['getMe', 'listBrands'])('%s shows nobody more than their own', async (name) => {
  for (const person of [people.stranger, people.removed, staff, manager, owner]) {
    const { status, body } = await ask(person, name, {});
    expect(status).toBe(200);
    expect(JSON.stringify(body).includes(ownStore.brandId)).toBe([staff, manager, owner].includes(person));
  }
});

test.each(['acceptInvite', 'declineInvite'])('%s is for the invited address alone', async (name) => {
  const request = await signedInCases[name][1](ownStore, await signUp(server));
  for (const person of Object.values(people))
    expect((await ask(person, name, request)).status).toBe(person === nobody ? 401 : 404);
});

test('revokeDevice is for the device’s own account alone', async () => {
  const request = await signedInCases.revokeDevice[1](ownStore, await signUp(server));
  for (const person of Object.values(people))
    expect((await ask(person, 'revokeDevice', request)).status).toBe(person === nobody ? 401 : 404);
});

test.each(Object.entries(publicCases))('%s answers everyone alike', async (name, [status, input]) => {
  for (const person of Object.values(people))
    expect((await person.attempt(name, await input(ownStore))).status).toBe(status);
});
