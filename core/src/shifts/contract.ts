import { z } from 'zod';
import { resource } from '../contract/crud';
import { clearable, day, id, instant, note } from '../contract/fields';
import { storeList } from '../contract/lists';

export const shiftEntity = z.object({
  id: z.string(),
  storeId: z.string(),
  memberId: z.string(),
  memberName: z.string(),
  start: z.string(),
  end: z.string(),
  note: z.string().nullable(),
});
export type Shift = z.output<typeof shiftEntity>;
const shiftFields = z.strictObject({ memberId: id, start: instant, end: instant, note: clearable(note) });

const shifts = resource({
  noun: 'shift',
  path: '/shifts',
  record: 'shifts',
  entity: shiftEntity,
  read: 'shifts.readOwn',
  write: 'shifts.edit',
});

export const shiftsRoutes = {
  listShifts: shifts.list(storeList({ from: day.optional(), to: day.optional() })),
  getShift: shifts.get,
  createShift: shifts.create(shiftFields.extend({ storeId: id })),
  updateShift: shifts.update(shiftFields.partial()),
  deleteShift: shifts.remove,
};
