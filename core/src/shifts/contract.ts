import { z } from 'zod';
import { resource } from '../contract/crud';
import { clearable, day, id, instant, note } from '../contract/fields';
import { storeList } from '../contract/lists';
import { problem } from '../contract/problems';
import { route } from '../contract/route';
import { shiftsErrors } from './errors';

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

const MONDAY = 1;
const monday = day.refine(
  (date) => new Date(date).getUTCDay() === MONDAY,
  problem({ en: 'Give the week’s Monday', es: 'Indica el lunes de la semana' }),
);

export type ShiftRefusal = keyof typeof shiftsErrors;
const copiedWeek = z.object({
  created: z.number(),
  /** Each copy that was not made, with the error code that adding it by hand would get. */
  skipped: z.array(
    shiftEntity
      .pick({ memberId: true, memberName: true, start: true, end: true })
      .extend({ reason: z.enum(Object.keys(shiftsErrors) as ShiftRefusal[]) }),
  ),
});
export type CopiedWeek = z.output<typeof copiedWeek>;

const shifts = resource({
  noun: 'shift',
  path: '/shifts',
  record: 'shifts',
  entity: shiftEntity,
  read: 'shifts.readOwn',
  write: 'shifts.edit',
});

export const shiftsRoutes = {
  listShifts: shifts.list(storeList({ from: day.optional(), to: day.optional(), memberId: id.optional() })),
  getShift: shifts.get,
  createShift: shifts.create(shiftFields.extend({ storeId: id })),
  updateShift: shifts.update(shiftFields.partial()),
  deleteShift: shifts.remove,
  copyShifts: route({
    summary: 'Copy a store’s week of shifts to another week',
    method: 'POST',
    path: '/shifts/copy',
    access: 'shifts.edit',
    input: z
      .strictObject({ storeId: id, fromWeek: monday, toWeek: monday })
      .refine(
        ({ fromWeek, toWeek }) => fromWeek !== toWeek,
        problem({ en: 'Choose a different week', es: 'Elige otra semana' }, 'toWeek'),
      ),
    output: copiedWeek,
    creates: true,
  }),
};
