import { expect, test } from 'vitest';
import { createBusiness, join, refused, signUp } from '../../../test/support/people';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
const { brandId, storeA, storeB, owner, manager, staff } = await createBusiness(server, {
  timezone: 'America/New_York',
});
const storeId = storeA.id;

const hire = async (name, ...stores) =>
  join(
    owner,
    await signUp(server, name),
    brandId,
    'staff',
    stores.map(({ id }) => id),
  );
const plan = ({ memberId }, start, end, fields = {}) =>
  owner.call('createShift', { storeId, memberId, start, end, ...fields });
const copy = (fromWeek, toWeek) => manager.call('copyShifts', { storeId, fromWeek, toWeek });
const utc = (time) => new Date(time).toISOString();

test('a copy keeps the times on the wall over a clock change, and the notes', async () => {
  await plan(staff, '2024-10-21T00:00:00-04:00', '2024-10-21T08:00:00-04:00', { note: 'Keys' });
  await plan(staff, '2024-10-26T22:00:00-04:00', '2024-10-27T06:00:00-04:00');
  await plan(staff, '2024-10-27T23:30:00-04:00', '2024-10-28T02:00:00-04:00');
  await plan(manager, '2024-10-26T20:00:00-04:00', '2024-10-27T12:00:00-04:00');
  await plan(manager, '2024-10-20T23:59:00-04:00', '2024-10-21T04:00:00-04:00');

  expect(await copy('2024-10-21', '2024-10-28')).toMatchObject({
    created: 2,
    skipped: [
      { memberName: 'Sofia Staff', reason: 'shift_overlap' },
      { memberName: 'Marco Manager', reason: 'shift_too_long' },
    ],
  });
  await copy('2024-10-21', '2024-11-11');
  const { items } = await manager.call('listShifts', {
    storeId,
    memberId: staff.memberId,
    from: '2024-10-28',
    to: '2024-11-11',
  });
  expect(items).toMatchObject([
    { start: utc('2024-11-02T22:00:00-04:00'), end: utc('2024-11-03T06:00:00-05:00') },
    { start: utc('2024-11-03T23:30:00-05:00'), end: utc('2024-11-04T02:00:00-05:00') },
    { start: utc('2024-11-11T00:00:00-05:00'), end: utc('2024-11-11T08:00:00-05:00'), note: 'Keys' },
  ]);
});

test('it skips and lists whoever cannot work then, without naming another store', async () => {
  const [left, moved, covering, erased, busy] = [
    await hire('Left', storeA),
    await hire('Moved', storeA),
    await hire('Covering', storeB),
    await hire('Erased', storeA),
    await hire('Busy', storeA, storeB),
  ];
  await owner.call('createAssignment', {
    memberId: covering.memberId,
    role: 'staff',
    storeIds: [storeId],
    endsAt: '2099-01-01T00:00:00Z',
  });
  for (const person of [left, moved, covering, erased, busy, staff])
    await plan(person, '2020-01-07T14:00:00Z', '2020-01-07T22:00:00Z');
  await owner.call('removeMembership', { id: left.memberId });
  await owner.call('updateMembership', { id: moved.memberId, storeIds: [storeB.id] });
  await erased.call('requestDeletion', {});
  await plan(busy, '2100-01-05T20:00:00Z', '2100-01-05T23:00:00Z', { storeId: storeB.id });

  const result = await copy('2020-01-06', '2100-01-04');
  expect(result.created).toBe(1);
  expect(Object.fromEntries(result.skipped.map(({ memberName, reason }) => [memberName, reason]))).toEqual({
    Left: 'shift_member_inactive',
    Moved: 'shift_outside_stores',
    Covering: 'shift_outside_stores',
    Erased: 'shift_after_erasure',
    Busy: 'shift_overlap',
  });
  expect(JSON.stringify(result)).not.toContain(storeB.id);
});

test('two copies at once make each shift once, and an empty week makes none', async () => {
  for (const person of [staff, manager]) await plan(person, '2021-01-05T14:00:00Z', '2021-01-05T22:00:00Z');
  const [one, other] = await Promise.all([copy('2021-01-04', '2021-01-11'), copy('2021-01-04', '2021-01-11')]);
  expect(one.created + other.created).toBe(2);
  expect(await copy('2021-02-01', '2021-02-08')).toEqual({ created: 0, skipped: [] });
});

test.each([
  ['fromWeek', '2021-01-05', '2021-01-11'],
  ['toWeek', '2021-01-04', '2021-01-10'],
  ['toWeek', '2021-01-04', '2021-01-04'],
])('a bad %s is named in %s to %s', async (field, fromWeek, toWeek) => {
  expect(await manager.attempt('copyShifts', { storeId, fromWeek, toWeek })).toMatchObject(
    refused(400, 'invalid_input', field),
  );
});
