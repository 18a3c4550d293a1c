import Big from 'big.js';
import { withLatinDigits } from '../text/fold';
import type { Wording, WordingValues } from '../text/language';
import { decimalsOf, minorPerUnit } from './currency';

export type DecimalMark = '.' | ',';
type Problem = { problem: Wording; values?: WordingValues };
export type TypedNumber = { value: number } | Problem;

const notANumber = { problem: { en: 'Enter a number', es: 'Escribe un número' } };
const tooPrecise = { en: 'Use at most {{decimals}} decimals', es: 'Usa como máximo {{decimals}} decimales' };
const notWhole = { en: 'Use a whole number', es: 'Usa un número entero' };
const ambiguous = {
  en: 'This could be {{whole}}, or {{fraction}} with decimals. Type {{whole}} or {{unmistakable}}',
  es: 'Puede ser {{whole}}, o {{fraction}} con decimales. Escribe {{whole}} o {{unmistakable}}',
};
const groupedOrTooPrecise = {
  en: 'Do you mean {{whole}}? Type {{whole}}, or use at most {{decimals}} decimals',
  es: '¿Quieres decir {{whole}}? Escribe {{whole}}, o usa como máximo {{decimals}} decimales',
};

const inLatinScript = (typed: string): string =>
  withLatinDigits(typed.normalize('NFKC'))
    .replace(/[\u061c\u200e\u200f]/g, '')
    .replace(/،/g, ',')
    .replace(/٬/g, "'")
    // Arabic's decimal mark never groups, and the added zero keeps it so.
    .replace(/٫(\d*)/, (_, fraction: string) => `.${fraction}0`);

// Threes, or India's twos before the last three.
const GROUPED = /^[1-9]\d{0,2}(?:(?:_\d{3})+|(?:_\d{2})+_\d{3})$/;
const READS_TWO_WAYS = /^[1-9]\d{0,2}[.,]\d{3}$/;

function readWith(digits: string, decimalMark: DecimalMark): Big | undefined {
  const [whole = '', fraction = '', ...rest] = digits.split(decimalMark);
  const groups = whole.replace(/[.,]/g, '_');
  const isWhole = /^\d*$/.test(groups) || GROUPED.test(groups);
  if (rest.length > 0 || !isWhole || !/^\d*$/.test(fraction)) return undefined;
  return Big(`0${groups.replace(/_/g, '')}.${fraction}0`);
}

const fits = (reading: Big, decimals: number) => reading.round(decimals).eq(reading);

function readOneWay(digits: string, decimals: number): Big | Problem {
  const reading = readWith(digits, '.') ?? readWith(digits, ',');
  if (!reading) return notANumber;
  return fits(reading, decimals) ? reading : { problem: decimals === 0 ? notWhole : tooPrecise, values: { decimals } };
}

/** "1,500" has three decimals or none. */
function chooseReading(digits: string, decimals: number, decimalMark?: DecimalMark): Big | Problem {
  const whole = digits.replace(/[.,]/, '');
  const withDecimals = Big(digits.replace(',', '.'));
  if (decimals === 0 || (decimalMark && !digits.includes(decimalMark))) return Big(whole);
  // "12.500" is refused although it equals 12.50: whoever meant 12500 must not lose it in silence.
  if (decimalMark) return decimals >= 3 ? withDecimals : { problem: tooPrecise, values: { decimals } };
  if (!fits(withDecimals, decimals)) return { problem: groupedOrTooPrecise, values: { whole, decimals } };
  const shortest = digits.replace(/[.,]?0+$/, '');
  const unmistakable = shortest === digits ? `${digits}0` : shortest;
  return { problem: ambiguous, values: { whole, fraction: digits, unmistakable } };
}

function read(typed: string, decimals: number, scale: number, decimalMark?: DecimalMark): TypedNumber {
  const [, minus, number] = /^(?:([-−–])|\+)?\s*([.,]?\d[\d.,\s'’]*)$/.exec(typed.trim()) ?? [];
  if (number === undefined || number.length > 40) return notANumber;
  const digits = number.replace(/\s*([.,])\s*/g, '$1').replace(/[\s'’]+/g, '_');
  const reading = READS_TWO_WAYS.test(digits)
    ? chooseReading(digits, decimals, decimalMark)
    : readOneWay(digits, decimals);
  if ('problem' in reading) return reading;
  const value = reading.times(scale).toNumber();
  return { value: minus && value !== 0 ? -value : value };
}

/**
 * Reads a number in any script's digits, with a point or a comma, grouped or not. `decimalMark` decides only what
 * could be read either way. Without it, such a number gets a question.
 */
export const readTypedNumber = (typed: string, decimals: number, decimalMark?: DecimalMark): TypedNumber =>
  read(inLatinScript(typed), decimals, 1, decimalMark);

export const readTypedPercentage = (typed: string, decimals: number, decimalMark?: DecimalMark): TypedNumber =>
  read(inLatinScript(typed).replace(/[%٪]\s*$/, ''), decimals, 1, decimalMark);

const SIGN = '[$¢-¥֏؋৳฿៛₠-⃀]';
const SIGN_BEFORE = new RegExp(
  `^([-−–+]?)\\s*(?:[a-z]{0,3}${SIGN}|[a-zčł]{1,3}[./]{1,2}(?=\\s)|s/\\.?|(?:rs|bs|kr|fr)\\.|[a-zčł]{1,3})`,
  'i',
);
// A lone "k" or "m" after a number means thousands or millions, so letters there must be a known sign.
const SIGN_AFTER = new RegExp(`(?:[a-z]{0,3}${SIGN}|kr\\.?|zł|kč|ft|lei|円|元|원)$`, 'i');

/** Reads an amount, with or without a currency sign, as minor units. */
export function readTypedMoney(typed: string, currency: string, decimalMark?: DecimalMark): TypedNumber {
  const bare = inLatinScript(typed)
    .replace(new RegExp(currency, 'i'), '')
    .trim()
    .replace(SIGN_BEFORE, '$1')
    .replace(SIGN_AFTER, '');
  return read(bare, decimalsOf(currency), minorPerUnit(currency), decimalMark);
}

export const decimalMarkOf = (locale: string): DecimalMark =>
  new Intl.NumberFormat(locale).format(0.5).includes(',') ? ',' : '.';

/**
 * The decimal mark that a person means: the one that the app writes in their locale. There is none where their
 * language, or their phone's own region, has the other.
 */
export function decimalMarkMeant(locale: string, phoneMark?: string | null): DecimalMark | undefined {
  const [language = locale, region] = locale.split('-');
  const written = decimalMarkOf(locale);
  // Each Spanish-speaking country has a mark of its own. Speakers in the US come from countries of both kinds.
  const ofLanguage = language === 'es' && region !== 'US' ? written : decimalMarkOf(language);
  const ofPhone = phoneMark === '.' || phoneMark === ',' ? phoneMark : written;
  return written === ofLanguage && written === ofPhone ? written : undefined;
}

/** Writes a number for editing, in a form that reads back unchanged with the mark that is `meant`, or with none. */
export function writeTypedNumber(
  value: Big,
  marks: { written: DecimalMark; meant?: DecimalMark },
  decimals?: number,
): string {
  const digits = value.toFixed(decimals);
  const needsZero = !marks.meant && READS_TWO_WAYS.test(digits.replace('-', ''));
  return (needsZero ? `${digits}0` : digits).replace('.', marks.written);
}
