import Big from 'big.js';
import { data as iso4217 } from 'currency-codes';

export const currencies = iso4217.map(({ code, currency, digits }) => ({ code, name: currency, decimals: digits }));

const decimalsByCode = new Map(currencies.map(({ code, decimals }) => [code, decimals]));

export const isCurrency = (code: string): boolean => decimalsByCode.has(code);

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
