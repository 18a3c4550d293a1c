import { changesBetween } from '@/services/auth/access-changes';

const manager = { id: 'm', role: 'manager', storeIds: ['a', 'b'] };
const changesTo = (...memberships) => changesBetween({ memberships: [manager] }, { memberships });

test('the same rights in another order are no change', () => {
  expect(changesTo({ ...manager, storeIds: ['b', 'a'] })).toEqual([]);
});

test('a new role, a lost store and a removal are each a change', () => {
  for (const after of [
    { ...manager, role: 'staff' },
    { ...manager, storeIds: ['a'] },
  ])
    expect(changesTo(after)).toEqual([{ before: manager, after }]);
  expect(changesTo()).toEqual([{ before: manager, after: undefined }]);
});
