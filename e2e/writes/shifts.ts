import { expect } from '@playwright/test';
import { IS_NEW, isGone, reads } from '../write-checks';
import { radio, tapOnce } from '../write-steps';

async function aShift({ owner, staff, storeId }) {
  const today = new Date().toISOString().slice(0, 10);
  const times = { start: `${today}T09:00:00Z`, end: `${today}T17:00:00Z` };
  return { shift: await owner.call('createShift', { storeId, memberId: staff.memberId, ...times }) };
}
const givesItToMarco = ({ manager, shift }) =>
  manager.call('updateShift', { id: shift.id, memberId: manager.memberId });
const file = 'shifts/screens/shift-form-screens';

export const writes = {
  'Add a shift': {
    file,
    route: 'createShift',
    steps: [tapOnce('Shifts'), 'New shift', /^Team member:/, radio('Sofia Staff')],
    button: 'Save',
    colleague: IS_NEW,
    check: async ({ owner, storeId }) => expect((await owner.call('listShifts', { storeId })).items).toHaveLength(1),
  },
  'Edit a shift’s note': {
    file,
    route: 'updateShift',
    arrange: aShift,
    steps: [tapOnce('Shifts'), /Sofia Staff 9:00/, { Note: 'Keys' }],
    button: 'Save',
    colleague: { does: givesItToMarco, kept: reads('getShift', 'shift', { memberName: 'Marco Manager' }) },
    check: reads('getShift', 'shift', { note: 'Keys' }),
  },
  'Delete a shift': {
    file,
    route: 'deleteShift',
    arrange: aShift,
    steps: [tapOnce('Shifts'), /Sofia Staff 9:00/, 'Delete shift'],
    button: 'Delete',
    again: ['Delete shift'],
    colleague: { does: givesItToMarco, shows: ['Someone else has just changed this', 'Marco Manager'] },
    check: isGone('getShift', 'shift'),
  },
  'Copy a week of shifts': {
    file: 'shifts/components/copy-week-sheet',
    route: 'copyShifts',
    arrange: aShift,
    steps: [tapOnce('Shifts'), 'Copy week'],
    button: 'Copy shifts',
    colleague: { does: givesItToMarco, kept: reads('getShift', 'shift', { memberName: 'Marco Manager' }) },
    async check({ owner, storeId }) {
      const [original, ...copies] = (await owner.call('listShifts', { storeId })).items;
      expect(copies).toMatchObject([{ memberId: original.memberId }]);
    },
  },
};
