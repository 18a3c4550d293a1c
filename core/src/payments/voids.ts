import { z } from 'zod';
import { note } from '../contract/fields';

export const voidReason = note.min(1);

/** The fields of a record that can be voided. A correction names the record that it replaces. */
export const voidableFields = {
  voided: z.object({ at: z.string(), userName: z.string().nullable(), reason: z.string() }).nullable(),
  replacesId: z.string().nullable(),
};
export type Voided = z.output<typeof voidableFields.voided>;
