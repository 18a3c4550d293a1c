import { expect, test } from 'vitest';
import { createBusiness, join, PASSWORD, refused, signUp } from '../../../test/support/people';
import { createProduct, createStock, sell } from '../../../test/support/sales';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();

const inMinutes = (minutes) => new Date(Date.parse(server.services.now()) + minutes * 60_000).toISOString();
const giveCover = ({ owner, staff, storeB }, fields = {}) =>
  owner.call('createAssignment', {
    memberId: staff.memberId,
    storeIds: [storeB.id],
    ...(!fields.roleId && { role: 'manager' }),
    ...fields,
  });

async function tradeInBothStores() {
  const business = await createBusiness(server);
  const { owner, brandId, storeA, storeB } = business;
  const customer = await owner.call('createCustomer', { brandId, name: 'Ana' });
  for (const [store, minor] of [
    [storeA, 100],
    [storeB, 700],
  ]) {
    await createStock({ owner, storeA: store }, { onHand: 1, avgUnitCostMinor: minor });
    await sell(business, await createProduct(business, { priceMinor: minor }), { store, customerId: customer.id });
  }
  const today = server.services.now().slice(0, 10);
  return { ...business, customer, range: { brandId, from: today, to: today } };
}

test('staff in A and manager in B gets the figures of B alone, and costs on B’s rows only', async () => {
  const business = await tradeInBothStores();
  const { staff, brandId, storeA, storeB, customer, range } = business;
  await giveCover(business);
  expect(await staff.call('getReport', range)).toMatchObject({ salesTotalMinor: 700, inventoryValueMinor: 700 });
  expect((await staff.call('listOrders', { brandId })).items).toMatchObject([{ storeId: storeB.id }]);
  expect(await staff.call('getBrandSummary', { id: brandId })).toMatchObject({
    salesTotalMinor: 700,
    cashInDrawerMinor: 700,
  });
  expect(await staff.call('getStoreSummary', { id: storeA.id })).toEqual({
    lowStockCount: 0,
    lowStockStamp: 0,
    nextShift: null,
  });
  expect(await staff.call('getCustomer', { id: customer.id })).toMatchObject({ totalSpendMinor: 700, visitCount: 1 });
  const { items } = await staff.call('listStockItems', { brandId });
  expect(Object.fromEntries(items.map((item) => [item.storeId, item.avgUnitCostMinor]))).toStrictEqual({
    [storeA.id]: undefined,
    [storeB.id]: 700,
  });
});

test('a protected figure in a report comes only from the stores where its own right is held', async () => {
  const business = await tradeInBothStores();
  const { owner, staff, brandId, storeA, range } = business;
  const { id: roleId } = await owner.call('createRole', { brandId, name: 'Analyst', permissions: ['reports.read'] });
  await giveCover(business);
  await giveCover(business, { roleId, storeIds: [storeA.id] });
  expect(await staff.call('getReport', range)).toMatchObject({
    salesTotalMinor: 800,
    inventoryValueMinor: 700,
    cashFlow: { inMinor: 700 },
  });
  const ofA = await staff.call('getReport', { ...range, storeId: storeA.id });
  expect([ofA.salesTotalMinor, ofA.inventoryValueMinor, ofA.cashFlow]).toEqual([100, undefined, undefined]);
});

test('cover starts and ends by the clock, and Team says who can refund meanwhile', async () => {
  const business = await createBusiness(server);
  const { owner, staff, brandId, storeB } = business;
  await giveCover(business, { startsAt: inMinutes(2), endsAt: inMinutes(5) });
  const seen = [];
  for (let step = 0; step < 3; step++) {
    const { items } = await owner.call('listMemberships', { brandId, storeId: storeB.id, permission: 'orders.refund' });
    seen.push([
      (await staff.attempt('listOrders', { storeId: storeB.id })).status,
      items.map(({ name }) => name).join(),
      (await owner.call('listAssignments', { brandId })).items.length,
    ]);
    server.moveClock({ minutes: 3 });
  }
  expect(seen).toEqual([
    [403, 'Olivia Owner', 1],
    [200, 'Olivia Owner,Sofia Staff', 1],
    [403, 'Olivia Owner', 0],
  ]);
});

test('cover with an end invites only staff, and its invitations end with it for good', async () => {
  const business = await createBusiness(server);
  const { owner, staff, brandId, storeB } = business;
  const { id: roleId } = await owner.call('createRole', {
    brandId,
    name: 'Runner',
    permissions: [],
    managersMayInvite: true,
  });
  const { endsAt } = await giveCover(business, { endsAt: inMinutes(2) });
  const person = await signUp(server);
  const offer = { brandId, email: person.email, storeIds: [storeB.id] };
  expect((await staff.attempt('invite', { ...offer, roleId })).status).toBe(403);
  const { id, code, expiresAt } = await staff.call('invite', { ...offer, role: 'staff' });
  expect(expiresAt).toBe(endsAt);

  server.moveClock({ minutes: 3 });
  const standing = await giveCover(business);
  expect(await person.attempt('acceptInvite', { id, code })).toMatchObject(refused(404, 'invite_not_found'));

  const second = await staff.call('invite', { ...offer, roleId });
  await owner.call('deleteAssignment', { id: standing.id });
  expect((await person.attempt('acceptInvite', { id, code: second.code })).status).toBe(404);
});

test('an invitation that comes to rest on cover alone is cut short to it', async () => {
  const { owner, manager, brandId, storeA } = await createBusiness(server);
  const storeIds = [storeA.id];
  const { id } = await manager.call('invite', { brandId, email: 'new@example.com', role: 'staff', storeIds });
  const { endsAt } = await owner.call('createAssignment', {
    memberId: manager.memberId,
    role: 'manager',
    storeIds,
    endsAt: inMinutes(60),
  });
  await owner.call('updateMembership', { id: manager.memberId, role: 'staff' });
  expect(await owner.call('getMembership', { id })).toMatchObject({ status: 'invited', expiresAt: endsAt });
});

test('removal, or becoming an owner, ends all assignments, and nothing brings them back', async () => {
  const business = await createBusiness(server);
  const { owner, staff, brandId, storeA, storeB } = business;
  const id = staff.memberId;
  const readB = async () => (await staff.attempt('listOrders', { storeId: storeB.id })).status;
  await giveCover(business);
  await owner.call('removeMembership', { id });
  await join(owner, staff, brandId, 'staff', [storeA.id]);
  expect(await readB()).toBe(403);

  await giveCover(business);
  await owner.call('updateMembership', { id, role: 'owner', password: PASSWORD });
  await owner.call('updateMembership', { id, role: 'staff', storeIds: [storeA.id], password: PASSWORD });
  expect(await readB()).toBe(403);
  const { items } = await owner.call('listAccessLog', { id: brandId, membershipId: id });
  expect(items.map(({ action }) => action).filter((action) => action.endsWith('assigned'))).toEqual([
    'unassigned',
    'assigned',
    'unassigned',
    'assigned',
  ]);
});

test('an assignment is never owner, never backwards or over, and only for an active member', async () => {
  const { owner, staff, brandId, storeA } = await createBusiness(server);
  const storeIds = [storeA.id];
  const invited = await owner.call('invite', { brandId, email: 'new@example.com', role: 'staff', storeIds });
  const statusOf = async (fields) =>
    (await owner.attempt('createAssignment', { memberId: staff.memberId, role: 'manager', storeIds, ...fields }))
      .status;
  for (const fields of [
    { role: 'owner', storeIds: [] },
    { storeIds: [] },
    { startsAt: inMinutes(9), endsAt: inMinutes(5) },
    { endsAt: inMinutes(-1) },
  ])
    expect(await statusOf(fields)).toBe(400);
  for (const memberId of [invited.id, owner.memberId]) expect(await statusOf({ memberId })).toBe(409);
});

test('shifts can be planned within cover, and go when it is ended', async () => {
  const business = await createBusiness(server);
  const { owner, staff, manager, brandId, storeB } = business;
  const cover = await giveCover(business, { startsAt: inMinutes(1000), endsAt: inMinutes(2000) });
  const plan = (minutes) =>
    owner.attempt('createShift', {
      storeId: storeB.id,
      memberId: staff.memberId,
      start: inMinutes(minutes),
      end: inMinutes(minutes + 60),
    });
  for (const outside of [500, 2500]) expect((await plan(outside)).body.error.code).toBe('shift_outside_stores');
  expect((await plan(1500)).status).toBe(201);
  expect((await manager.call('getMembership', { id: staff.memberId })).assignments).toEqual([]);
  await owner.call('deleteAssignment', { id: cover.id });
  expect((await owner.call('listShifts', { brandId })).items).toEqual([]);
});

test('owners see a deletion request, and cannot promote the person or plan past it', async () => {
  const { owner, manager, staff, storeA, storeB } = await createBusiness(server);
  const id = staff.memberId;
  await staff.call('requestDeletion', {});
  expect((await owner.call('getMembership', { id })).erasesAt.slice(0, 10)).toBe(inMinutes(14 * 1440).slice(0, 10));
  expect(await manager.call('getMembership', { id })).not.toHaveProperty('erasesAt');
  const departing = refused(409, 'member_departing');
  expect(await owner.attempt('updateMembership', { id, role: 'manager' })).toMatchObject(departing);
  expect(await owner.attempt('createAssignment', { memberId: id, role: 'staff', storeIds: [storeB.id] })).toMatchObject(
    departing,
  );
  const plan = (days) =>
    owner.attempt('createShift', {
      storeId: storeA.id,
      memberId: id,
      start: inMinutes(days * 1440),
      end: inMinutes(days * 1440 + 60),
    });
  expect([(await plan(13)).status, (await plan(15)).status]).toEqual([201, 409]);
});
