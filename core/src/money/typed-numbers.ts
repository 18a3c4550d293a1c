import Big from 'big.js';
import type { Wording, WordingValues } from '../text/language';
import { decimalsOf, minorPerUnit } from './currency';

export type TypedNumber = { value: number } | { problem: Wording; values?: WordingValues };

const notANumber = { problem: { en: 'Enter a number', es: 'Escribe un número' } };
const tooPrecise = { en: 'Use at most {{decimals}} decimals', es: 'Usa como máximo {{decimals}} decimales' };
const notWhole = { en: 'Use a whole number', es: 'Usa un número entero' };
const ambiguous = {
  en: 'This could be {{whole}}, or {{fraction}} with decimals. Type {{whole}} or {{unmistakable}}',
  es: 'Puede ser {{whole}}, o {{fraction}} con decimales. Escribe {{whole}} o {{unmistakable}}',
};

const MARKS = [
  { decimal: '.', group: ',' },
  { decimal: ',', group: '.' },
] as const;
// Threes, or India's twos before the last three.
const GROUPED = /^[1-9]\d{0,2}(?:(?:_\d{3})+|(?:_\d{2})+_\d{3})$/;

function readWith(digits: string, marks: (typeof MARKS)[number]): Big | undefined {
  const [whole = '', fraction = '', ...rest] = digits.split(marks.decimal);
  const groups = whole.split(marks.group).join('_');
  const isWhole = /^\d*$/.test(groups) || GROUPED.test(groups);
  if (rest.length > 0 || !isWhole || !/^\d*$/.test(fraction)) return undefined;
  return Big(`0${groups.replace(/_/g, '')}.${fraction}0`);
}

function read(typed: string, decimals: number, scale: number): TypedNumber {
  const [, minus, number] = /^(?:([-−–])|\+)?\s*([.,]?\d[\d.,\s'’]*)$/.exec(typed.trim()) ?? [];
  if (number === undefined || number.length > 40) return notANumber;
  const digits = number.replace(/\s*([.,])\s*/g, '$1').replace(/[\s'’]+/g, '_');
  const readings = MARKS.map((marks) => readWith(digits, marks)).filter((reading) => reading !== undefined);
  if (readings.length === 0) return notANumber;

  // "1,500" has three decimals or none, so it is clear only where three are impossible.
  const isAmbiguous = readings.some((reading) => !reading.eq(readings[0] ?? 0));
  if (isAmbiguous && decimals >= 3) {
    const shortest = digits.replace(/[.,]?0+$/, '');
    const unmistakable = shortest === digits ? `${digits}0` : shortest;
    return { problem: ambiguous, values: { whole: digits.replace(/[.,]/, ''), fraction: digits, unmistakable } };
  }
  const reading = readings.reduce((a, b) => (a.gt(b) ? a : b));
  if (!reading.round(decimals).eq(reading))
    return { problem: decimals === 0 ? notWhole : tooPrecise, values: { decimals } };
  const value = reading.times(scale).toNumber();
  return { value: minus && value !== 0 ? -value : value };
}

/** Reads a number with a point or a comma as its decimal mark, with or without grouping. */
export const readTypedNumber = (typed: string, decimals: number): TypedNumber =>
  read(typed.normalize('NFKC'), decimals, 1);

export const readTypedPercentage = (typed: string, decimals: number): TypedNumber =>
  readTypedNumber(typed.replace(/%\s*$/, ''), decimals);

const SIGN = '[$¢-¥֏؋৳฿៛₠-⃀]';
const SIGN_BEFORE = new RegExp(
  `^([-−–+]?)\\s*(?:[a-z]{0,3}${SIGN}|[a-zčł]{1,3}[./]{1,2}(?=\\s)|s/\\.?|(?:rs|bs|kr|fr)\\.|[a-zčł]{1,3})`,
  'i',
);
// A lone "k" or "m" after a number means thousands or millions, so letters there must be a known sign.
const SIGN_AFTER = new RegExp(`(?:[a-z]{0,3}${SIGN}|kr\\.?|zł|kč|ft|lei|円|元|원)$`, 'i');

/** Reads an amount, with or without a currency sign, as minor units. */
export function readTypedMoney(typed: string, currency: string): TypedNumber {
  const bare = typed
    .normalize('NFKC')
    .replace(new RegExp(currency, 'i'), '')
    .trim()
    .replace(SIGN_BEFORE, '$1')
    .replace(SIGN_AFTER, '');
  return read(bare, decimalsOf(currency), minorPerUnit(currency));
}

/** Writes a number for editing, in a form that reads back unchanged. */
export function writeTypedNumber(value: Big, decimalMark: string, fixedDecimals?: number): string {
  const written = value.toFixed(fixedDecimals);
  return (/^-?[1-9]\d{0,2}\.\d{3}$/.test(written) ? `${written}0` : written).replace('.', decimalMark);
}
