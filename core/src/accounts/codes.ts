import { z } from 'zod';

/** Crockford's base 32, which has no letters that look like digits. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CODE_LENGTH = 12;
export const CODE_TRIES = 10;

/** An invitation or reset code as typed: case, spaces, dashes and look-alike letters do not matter. */
export const typedCode = z
  .string()
  .max(100)
  .overwrite((code) =>
    code
      .toUpperCase()
      .replace(/[\s\u2010-\u2015-]/g, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  )
  .min(1);

export const displayCode = (code: string): string => code.replace(/(.{4})(?=.)/g, '$1-');
