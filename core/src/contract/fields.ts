import Big from 'big.js';
import { z } from 'zod';
import { limits } from './limits';
import { problem } from './problems';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const isStorable = (value: string): boolean => !UNSTORABLE.test(value);

export const text = (maxLength: number) =>
  z
    .string()
    .trim()
    .normalize()
    .max(maxLength)
    .refine(
      isStorable,
      problem({
        en: 'This contains a character that cannot be saved',
        es: 'Contiene un carácter que no se puede guardar',
      }),
    );

/** Text on one line, with runs of spaces and pasted line breaks as one space. */
export const line = (maxLength: number) =>
  z
    .string()
    .overwrite((value) => value.replace(/\s+/g, ' '))
    .pipe(text(maxLength).min(1));

/** Lets a field be left out, or emptied with null or blank text. */
export const clearable = (field: z.ZodType<string, string>) =>
  z
    .string()
    .nullable()
    .transform((value) => (value?.trim() ? value : null))
    .pipe(field.nullable())
    .optional();

export const id = z.guid().toLowerCase();
export const name = line(limits.nameLength);
export const note = text(limits.noteLength);
export const email = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const phone = line(40).refine(
  (value) => (value.match(/\p{Nd}/gu)?.length ?? 0) >= 3,
  problem({ en: 'Enter a phone number', es: 'Escribe un número de teléfono' }),
);
export const searchText = text(200).optional();

export const signedAmount = z.int().min(-limits.amountMinor).max(limits.amountMinor);
export const amount = z.int().min(0).max(limits.amountMinor);

const exact = (field: z.ZodNumber) =>
  field.refine(
    (value) => Big(value).round(limits.quantityDecimals).eq(value),
    problem({ en: 'Use at most 4 decimals', es: 'Usa como máximo 4 decimales' }),
  );
export const signedQuantity = exact(z.number().min(-limits.quantity).max(limits.quantity));
export const quantity = exact(z.number().min(0).max(limits.quantity));
export const positiveQuantity = exact(z.number().positive().max(limits.quantity));
export const percentage = exact(z.number().min(0).max(100));

const inPlausibleYear = (value: string) => value >= '2000' && value < '2200';
const implausibleYear = problem({ en: 'Use a year from 2000 to 2199', es: 'Usa un año entre 2000 y 2199' });
export const day = z.iso.date().refine(inPlausibleYear, implausibleYear);
/** A moment with any offset, read as UTC to the millisecond. */
export const instant = z.iso
  .datetime({ offset: true })
  .refine(inPlausibleYear, implausibleYear)
  .transform((value) => new Date(value).toISOString());

export const flag = z.union([z.boolean(), z.stringbool()]);
export const nothing = z.strictObject({});
