import type { Shift } from '@backoffice/core';
import type { ScreenTable } from '@/navigation/screen-table';
import { EditShiftScreen, NewShiftScreen } from './screens/shift-form-screens';
import { ShiftsScreen } from './screens/shifts-screen';

export interface ShiftsParams {
  /** Shows the week of this day, or else of today. */
  Shifts: { day: string } | undefined;
  NewShift: { day: string; memberId?: string };
  EditShift: { shift: Shift };
}

export const shiftsScreens: ScreenTable<ShiftsParams> = {
  Shifts: { component: ShiftsScreen, access: 'shifts.readOwn' },
  NewShift: { component: NewShiftScreen, access: 'shifts.edit' },
  EditShift: { component: EditShiftScreen, access: 'shifts.edit' },
};
