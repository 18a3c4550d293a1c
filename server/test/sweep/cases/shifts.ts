import { ANY_MEMBER } from '../rights';
import { fieldsOf } from '../world';
import { aNew, inStore, the, store } from './shapes';

export const cases = {
  listShifts: inStore(ANY_MEMBER, store),
  getShift: inStore(ANY_MEMBER, the('shift')),
  createShift: inStore('shifts.edit', fieldsOf.shift),
  updateShift: inStore('shifts.edit', ({ shift, worker }) => ({
    id: shift.id,
    memberId: worker.memberId,
    note: 'Keys',
  })),
  copyShifts: inStore('shifts.edit', ({ storeId }) => ({ storeId, fromWeek: '2020-01-06', toWeek: '2020-01-13' })),
  deleteShift: inStore('shifts.edit', aNew('shift')),
};
