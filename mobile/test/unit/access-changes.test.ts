import { heldRoleOf } from '@backoffice/core';
import { changesBetween } from '@/services/auth/access-changes';

const holding = (role, ...storeIds) => ({ id: 'm', grants: [{ ...heldRoleOf(role), storeIds }] });
const manager = holding('manager', 'a', 'b');
const changesTo = (...memberships) => changesBetween({ memberships: [manager] }, { memberships });

test('the same rights in another order are no change', () => {
  expect(changesTo(holding('manager', 'b', 'a'))).toEqual([]);
});

test('a new role, a lost store, a further role and a removal are each a change', () => {
  for (const after of [
    holding('staff', 'a', 'b'),
    holding('manager', 'a'),
    { id: 'm', grants: [...manager.grants, ...holding('staff', 'c').grants] },
  ])
    expect(changesTo(after)).toEqual([{ before: manager, after }]);
  expect(changesTo()).toEqual([{ before: manager, after: undefined }]);
});
