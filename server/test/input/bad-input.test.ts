import { errorTable, routes } from '@backoffice/core';
import { expect, test } from 'vitest';
import { PASSWORD, signUp, visitor } from '../support/people';
import { startTestServer } from '../support/server';
import { memberCases } from '../sweep/cases';
import { publicCases, signedInCases } from '../sweep/open-cases';
import { createWorld, fresh, newName } from '../sweep/world';
import { fieldsOfRoute, valueAt } from './fields';
import { isInAddress, oddities, spoilersFor, wireOf, wireWith } from './requests';
import { someOf, valuesFor, wrongTypesFor } from './values';
import { watchTables } from './witness';

const server = await startTestServer();
const { ownStore, otherBrand } = await createWorld(server);
const changedTables = await watchTables(server);

// A second of each, so that every list has a real cursor to forge from.
const { owner, brandId, storeId } = ownStore;
await owner.call('createBrand', { name: newName(), currency: 'USD', timezone: 'UTC' });
await owner.call('createStockItem', { storeId, name: newName(), unit: 'g', reorderLevel: 0 });
await owner.call('createProduct', memberCases.createProduct.input(ownStore));
for (const kind of ['supplier', 'method', 'shift', 'sale', 'draft']) await fresh[kind](ownStore);
for (const name of ['createRole', 'createAssignment', 'createTill'].flatMap((name) => [name, name]))
  await owner.call(name, await memberCases[name].input(ownStore));
await visitor(server).call('signIn', { email: owner.email, password: PASSWORD });
await (await fresh.member(ownStore)).call('createMovement', { id: ownStore.stock.id, reason: 'count', counted: 77 });

/** Valid requests that reach fields and orderings which the sweep's own do not. */
const variations = [
  ['createMovement', { reason: 'correction', counted: undefined, delta: 1 }],
  ['createOrder', { createdAt: new Date().toISOString(), complete: true }],
  ['refundOrder', { lines: undefined, amountMinor: 1 }],
  ['listProducts', { orderBy: 'category' }],
  ['listOrders', { storeId: undefined, customerId: undefined, brandId }],
  ['listCustomers', { q: 'name' }],
];

/** A request that succeeds, and who sends it. Edits go to a brand of their own, since odd values may be saved. */
async function validRequest(name, variation) {
  const place = routes[name].method === 'PATCH' ? otherBrand : ownStore;
  const isOwnAccount = name in signedInCases && routes[name].method !== 'GET';
  const person = isOwnAccount ? await signUp(server) : place.owner;
  const build = memberCases[name]?.input ?? (signedInCases[name] ?? publicCases[name])[1];
  const input = { ...(await build(place, person)), ...variation };
  await changedTables();
  return { person, input };
}

async function send(route, person, { url, type, body, headers }) {
  const response = await fetch(server.origin + url, {
    method: route.method,
    headers: {
      ...visitor(server).headers,
      authorization: `Bearer ${person.tokens.accessToken}`,
      ...(type && { 'content-type': type }),
      ...headers,
    },
    body,
  });
  return { status: response.status, text: await response.text(), changed: await changedTables() };
}

// A wrong guess is counted, though it is refused.
const countedIn = { acceptInvite: 'memberships', declineInvite: 'memberships' };

function faultIn(name, { status, text, changed }, mustBeRefused) {
  if (status < 400) return mustBeRefused ? 'was accepted' : undefined;
  if (status >= 500) return `answered ${status}`;
  const kept = changed.filter((table) => table !== 'attempts' && !(status === 403 && table === countedIn[name]));
  if (kept.length > 0) return `was refused, but changed ${kept.join()}`;
  if (name !== 'getMenu' && errorTable[JSON.parse(text).error.code]?.status !== status) return `answered ${text}`;
}

/** From the list without its filters by record, which may leave a single row. */
async function realCursor(name, person, input) {
  const wider = Object.entries(input).filter(([key]) => !/(?<!brand|store)Id$/.test(key));
  const { nextCursor } = await person.call(name, { ...Object.fromEntries(wider), limit: 1 });
  expect(nextCursor, `${name} needs a second page`).not.toBeNull();
  return nextCursor;
}

async function trialsFor(name, { person, input }) {
  const route = routes[name];
  const trials = [];
  const add = (label, mustBeRefused, wire) => trials.push({ label, mustBeRefused, wire });

  for (const field of fieldsOfRoute(route)) {
    const isCursor = field.path[0] === 'cursor';
    const valid = isCursor ? await realCursor(name, person, input) : valueAt(input, field.path);
    const { bad, odd } = valuesFor(field, valid);
    const wrongTypes = isInAddress(route, field) ? [] : wrongTypesFor(field);
    const chosen = [
      [true, [...someOf(bad, isCursor ? 12 : 4), ...someOf(wrongTypes, 3)]],
      [false, someOf([...odd, null, undefined], isCursor ? 8 : 3)],
    ];
    for (const [mustBeRefused, values] of chosen)
      for (const value of values)
        add(`${field.path.join('.')} = ${JSON.stringify(value)?.slice(0, 60)}`, mustBeRefused, (request) =>
          wireWith(route, request, field, value),
        );
  }
  const spoilers = Object.entries(spoilersFor(route, wireOf(route, input)));
  for (const [label, spoil] of spoilers) add(label, true, (request) => spoil(wireOf(route, request)));
  for (const [label, spoil] of someOf(Object.entries(oddities), 1))
    add(label, false, (request) => spoil(wireOf(route, request)));
  return trials;
}

test.each([...Object.keys(routes).map((name) => [name, {}]), ...variations])(
  '%s %j: bad input is refused, never with a 500, and changes no row',
  async (name, variation) => {
    const route = routes[name];
    let request = await validRequest(name, variation);
    const faults = [];
    for (const { label, mustBeRefused, wire } of await trialsFor(name, request)) {
      const answer = await send(route, request.person, wire(request.input));
      const fault = faultIn(name, answer, mustBeRefused);
      if (fault) faults.push(`${label}: ${fault}`);
      // Only a success uses up its record.
      if (answer.status < 400 && answer.changed.length > 0) request = await validRequest(name, variation);
    }
    expect(faults).toEqual([]);
  },
);

test('the witness sees a write', async () => {
  const { input } = await validRequest('createCustomer');
  expect((await send(routes.createCustomer, owner, wireOf(routes.createCustomer, input))).changed).toEqual([
    'customers',
  ]);
});

test('the odd values that were saved break no reading', async () => {
  for (const place of [ownStore, otherBrand]) {
    for (const [name, { input }] of Object.entries(memberCases).filter(([name]) => routes[name].method === 'GET'))
      expect.soft((await place.owner.attempt(name, await input(place))).status, name).toBe(200);
    expect((await visitor(server).attempt('getMenu', { slug: place.store.publicSlug })).status).toBe(200);
  }
});
