import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createBusiness, join, refused, signUp } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
const { brandId, storeA, storeB, owner, manager, staff } = await createBusiness(server, {
  timezone: 'America/New_York',
});
const hire = async (name, stores) =>
  join(
    owner,
    await signUp(server, name),
    brandId,
    'staff',
    stores.map((store) => store.id),
  );

const shift = (person, day, start, end, store = storeA) => ({
  storeId: store.id,
  memberId: person.memberId,
  start: `${day}T${start}:00Z`,
  end: `${day}T${end}:00Z`,
});

test('shifts may touch but not overlap', async () => {
  const add = (start, end) => manager.attempt('createShift', shift(staff, '2100-01-04', start, end));
  expect(await add('09:00', '17:00')).toMatchObject({ status: 201, body: { memberName: 'Sofia Staff', note: null } });
  expect(await add('16:00', '20:00')).toMatchObject(refused(409, 'shift_overlap', 'start'));
  const { body: evening } = await add('17:00', '20:00');
  expect(await manager.attempt('updateShift', { id: evening.id, start: '2100-01-04T16:59:00Z' })).toMatchObject(
    refused(409, 'shift_overlap', 'start'),
  );
  expect(await manager.call('updateShift', { id: evening.id, note: ' Closing ' })).toEqual({
    ...evening,
    note: 'Closing',
  });
});

test('of overlapping shifts sent at once, one is kept', async () => {
  const answers = await Promise.all(
    ['09:00', '10:00', '11:00'].map((start) =>
      owner.attempt('createShift', shift(staff, '2100-01-05', start, '17:00')),
    ),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
});

test('an overlap in a store that the caller lacks is refused without revealing it', async () => {
  const both = await hire('Bea Both', [storeA, storeB]);
  const atB = await owner.call('createShift', shift(both, '2100-01-06', '09:00', '17:00', storeB));
  const answer = await manager.attempt('createShift', shift(both, '2100-01-06', '12:00', '13:00'));
  expect(answer).toMatchObject(refused(409, 'shift_overlap'));
  expect(JSON.stringify(answer.body)).not.toMatch(new RegExp(`${storeB.id}|${storeB.name}|${atB.id}`));
  expect(await manager.attempt('updateShift', { id: atB.id, note: 'x' })).toMatchObject(
    refused(403, 'store_forbidden'),
  );
  expect((await both.call('getStoreSummary', { id: storeA.id })).nextShift).toEqual(atB);
});

test('a shift ends after it starts and lasts at most 16 hours, also when one end is edited', async () => {
  const add = (start, end) => owner.attempt('createShift', shift(staff, '2100-01-07', start, end));
  expect(await add('09:00', '09:00')).toMatchObject(refused(400, 'shift_ends_too_early', 'end'));
  expect(await add('06:00', '22:01')).toMatchObject(refused(400, 'shift_too_long', 'end'));
  const { id } = (await add('06:00', '22:00')).body;
  const move = (start) => owner.attempt('updateShift', { id, start });
  expect(await move('2100-01-07T05:00:00Z')).toMatchObject(refused(400, 'shift_too_long', 'end'));
  expect(await move('2100-01-07T23:00:00Z')).toMatchObject(refused(400, 'shift_ends_too_early', 'end'));
});

test('staff read only their own shifts', async () => {
  const own = await owner.call('createShift', shift(staff, '2100-02-01', '09:00', '17:00'));
  const other = await owner.call('createShift', shift(manager, '2100-02-01', '10:00', '17:00'));
  const list = async (person) => (await person.call('listShifts', { brandId, from: '2100-02-01' })).items;
  expect([await list(staff), await list(manager)]).toEqual([[own], [own, other]]);
  expect(await staff.call('getShift', { id: own.id })).toEqual(own);
  expect(await staff.attempt('getShift', { id: other.id })).toMatchObject(refused(403, 'forbidden'));
  await manager.call('deleteShift', { id: own.id });
  expect(await list(staff)).toEqual([]);
});

test('the member must be active and have the store', async () => {
  const atB = await hire('Ben Beach', [storeB]);
  const invited = await owner.call('invite', {
    brandId,
    email: 'new@example.com',
    role: 'staff',
    storeIds: [storeA.id],
  });
  const give = (caller, memberId) => caller.attempt('createShift', shift({ memberId }, '2100-01-08', '09:00', '10:00'));
  expect(await give(owner, atB.memberId)).toMatchObject(refused(400, 'shift_outside_stores', 'memberId'));
  expect(await give(manager, atB.memberId)).toMatchObject(refused(403, 'store_forbidden', 'memberId'));
  expect(await give(owner, invited.id)).toMatchObject(refused(409, 'shift_member_inactive', 'memberId'));
  expect(await give(owner, randomUUID())).toMatchObject(refused(404, 'not_found', 'memberId'));
  expect(await give(manager, owner.memberId)).toMatchObject({ status: 201 });
});

test('a former member’s past shift can be corrected, but not moved into the future', async () => {
  const leaver = await hire('Lee Leaver', [storeA]);
  const { id } = await owner.call('createShift', shift(leaver, '2020-01-06', '09:00', '17:00'));
  await owner.call('removeMembership', { id: leaver.memberId });
  expect(await manager.call('updateShift', { id, end: '2020-01-06T15:00:00Z' })).toMatchObject({
    memberName: 'Lee Leaver',
  });
  const { start, end } = shift(leaver, '2100-01-09', '09:00', '17:00');
  expect(await manager.attempt('updateShift', { id, start, end })).toMatchObject(refused(409, 'shift_member_inactive'));
});

test('the night the clocks go back is 9 hours, on the day it starts', async () => {
  const times = { start: '2026-10-31T22:00:00-04:00', end: '2026-11-01T06:00:00-05:00' };
  await owner.call('createShift', { storeId: storeA.id, memberId: staff.memberId, ...times });
  const on = async (day) => {
    const range = { storeId: storeA.id, from: day, to: day };
    const { items } = await owner.call('listPerformance', range);
    const { hours } = items.find((row) => row.memberId === staff.memberId);
    return { hours, listed: (await owner.call('listShifts', range)).items.length };
  };
  expect([await on('2026-10-31'), await on('2026-11-01')]).toEqual([
    { hours: 9, listed: 1 },
    { hours: 0, listed: 0 },
  ]);
});
