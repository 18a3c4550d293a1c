import { randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH, displayCode } from '@backoffice/core';
import { isSameDigest, type Keys } from './keys';

export function makeCode(keys: Keys): { code: string; codeHash: string } {
  const code = Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
  return { code: displayCode(code), codeHash: keys.digest('code', code) };
}

export const isCode = (keys: Keys, typed: string, codeHash: string | null): boolean =>
  isSameDigest(keys.digest('code', typed), codeHash ?? '');
