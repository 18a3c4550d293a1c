import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  decimalMarkMeant,
  fillWording,
  readTypedMoney,
  readTypedNumber,
  readTypedPercentage,
  writeTypedNumber,
} from '..';

test.each([
  ['2,69', 'EUR', 269],
  ['2.69', 'EUR', 269],
  ['€ 2,69', 'EUR', 269],
  ['2,69 eur', 'EUR', 269],
  ['20', 'JOD', 20000],
  ['1000', 'CLP', 1000],
  ['$1.000', 'CLP', 1000],
  ['1,234.50', 'USD', 123450],
  ['1.234,50 €', 'EUR', 123450],
  ['1 234,5', 'EUR', 123450],
  ["CHF 1'234.50", 'CHF', 123450],
  ['12.5000', 'USD', 1250],
  ['.5', 'USD', 50],
  ['-$0.50', 'USD', -50],
  ['R$ 3,10', 'BRL', 310],
  ['S/. 4.20', 'PEN', 420],
  ['Rs.50', 'INR', 5000],
  ['₹1,00,000', 'INR', 10000000],
  ['１２００円', 'JPY', 1200],
  ['0,250', 'JOD', 250],
])('%s in %s is %i', (typed, currency, value) => {
  expect(readTypedMoney(typed, currency)).toEqual({ value });
});

test.each(['', 'abc', '1,2,3', '1 2', '1e5', '5k', '1.2.3,4', '--1', '2.6999'])('"%s" is refused', (typed) => {
  expect(readTypedMoney(typed, 'USD')).toHaveProperty('problem');
});

const outcome = ({ value, problem, values }) => value ?? fillWording(problem, 'en', values);

function readAs(unit, typed, mark) {
  if (unit === '%') return readTypedPercentage(typed, 4, mark);
  return /^[A-Z]/.test(unit) ? readTypedMoney(typed, unit, mark) : readTypedNumber(typed, 4, mark);
}

test.each([
  ['en-US', '12.500', 'USD', 'Use at most 2 decimals'],
  ['en-US', '12,500', 'USD', 1250000],
  ['en-US', '2,69', 'USD', 269],
  ['es-ES', '2,500', 'EUR', 'Use at most 2 decimals'],
  ['es-ES', '1,459', 'EUR', 'Use at most 2 decimals'],
  ['es-ES', '2.500', 'EUR', 250000],
  ['es-MX', '2,500', 'MXN', 250000],
  ['es-US', '2,500', 'EUR', 'This could be 2500, or 2,500 with decimals. Type 2500 or 2,5'],
  ['es-US', '1,459', 'EUR', 'Do you mean 1459? Type 1459, or use at most 2 decimals'],
  ['en-DE', '1.255', 'kg', 'This could be 1255, or 1.255 with decimals. Type 1255 or 1.2550'],
  ['en-DE', '100.000', 'kg', 'This could be 100000, or 100.000 with decimals. Type 100000 or 100'],
  ['en-US', '8.875', '%', 8.875],
  ['en-US', '1.250', 'kg', 1.25],
  ['en-US', '1.250', 'KWD', 1250],
  ['en-US', '4,800', 'ml', 4800],
  ['es-ES', '1,250', 'kg', 1.25],
  ['es-ES', '4.800', 'ml', 4800],
  ...['en-US', 'es-CL', 'es-US'].flatMap((locale) => ['1.000', '1,000'].map((typed) => [locale, typed, 'CLP', 1000])),
  ...['١٢', '۱۲', '१२', '১২', '๑๒', '၁၂', '𞥑𞥒'].map((typed) => ['en-US', typed, 'kg', 12]),
  ['es-ES', '\u200f١٫٢٥٠', 'KWD', 1250],
  ['es-ES', '٩٬٨٧٠', 'kg', 9870],
  ['en-US', '٨٫٥٪', '%', 8.5],
])('in %s, %s %s gives %s', (locale, typed, unit, expected) => {
  expect(outcome(readAs(unit, typed, decimalMarkMeant(locale)))).toBe(expected);
});

test.each([
  ['en', null, '.'],
  ['es', null, ','],
  ['en-GB', '.', '.'],
  ['en-KW', '٫', '.'],
  ['es-CR', ',', ','],
  ['es-MX', '.', '.'],
  ['en-CR', ',', undefined],
  ['en-DE', ',', undefined],
  ['es-GB', '.', undefined],
  ['es-US', '.', undefined],
])('in %s, on a phone that writes %s, the decimal mark meant is %s', (locale, phoneMark, meant) => {
  expect(decimalMarkMeant(locale, phoneMark)).toBe(meant);
});

test('whatever is written for editing reads back unchanged', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -1e8, max: 1e8 }),
      fc.constantFrom(1, 100, 1000, 10000),
      fc.constantFrom('.', ','),
      fc.boolean(),
      (units, scale, written, isCertain) => {
        const meant = isCertain ? written : undefined;
        const value = Big(units).div(scale);
        expect(readTypedNumber(writeTypedNumber(value, { written, meant }), 4, meant)).toEqual({
          value: value.toNumber(),
        });
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
