import { copyWeekHandler } from './copy-week';
import { shiftHandlers } from './shifts';

export const shiftsHandlers = [...shiftHandlers, copyWeekHandler];
