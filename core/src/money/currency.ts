import Big from 'big.js';
import { data as iso4217 } from 'currency-codes';

// The library's list is from June 2024.
const ISSUED_SINCE = [{ code: 'XCG', currency: 'Caribbean Guilder', digits: 2 }];
const WITHDRAWN = ['ANG', 'BGN', 'CUC'];
const FUNDS = [
  'BOV',
  'CHE',
  'CHW',
  'CLF',
  'COU',
  'MXV',
  'USN',
  'UYI',
  'UYW',
  'XBA',
  'XBB',
  'XBC',
  'XBD',
  'XDR',
  'XSU',
  'XUA',
];
const METALS_AND_PLACEHOLDERS = ['XAG', 'XAU', 'XPD', 'XPT', 'XTS', 'XXX'];

const listed = [...iso4217, ...ISSUED_SINCE].sort((one, other) => (one.code < other.code ? -1 : 1));
const notMoney = new Set([...WITHDRAWN, ...FUNDS, ...METALS_AND_PLACEHOLDERS]);

/** What a brand can choose: money that a shop can be paid in today. */
export const currencies = listed
  .filter(({ code }) => !notMoney.has(code))
  .map(({ code, currency, digits }) => ({ code, name: currency, decimals: digits }));

const decimalsByCode = new Map(listed.map(({ code, digits }) => [code, digits]));

/** Also true of the codes that are no longer offered, since a stored brand keeps its own. */
export const isCurrency = (code: string): boolean => decimalsByCode.has(code);

export const isCurrentMoney = (code: string): boolean => isCurrency(code) && !notMoney.has(code);

/** From ISO 4217, not from Intl, whose count differs for some currencies and between devices. */
export function decimalsOf(currency: string): number {
  const decimals = decimalsByCode.get(currency);
  if (decimals === undefined) throw new RangeError(`Unknown currency ${currency}`);
  return decimals;
}

export const minorPerUnit = (currency: string): number => 10 ** decimalsOf(currency);

export const toMajor = (minor: number, currency: string): Big => Big(minor).div(minorPerUnit(currency));

const formats = new Map<string, Intl.NumberFormat>();

export function formatMoney(minor: number, currency: string, locale: string): string {
  const key = `${locale} ${currency}`;
  const decimals = decimalsOf(currency);
  const format =
    formats.get(key) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  formats.set(key, format);
  return format.format(toMajor(minor, currency).toNumber());
}
