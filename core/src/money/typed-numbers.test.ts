import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readTypedMoney, readTypedNumber, fillWording, writeTypedNumber } from '..';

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
  ['1,500', 'USD', 150000],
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

test('a number that reads two ways names both', () => {
  const { problem, values } = readTypedNumber('1,250', 4);
  expect(fillWording(problem, 'en', values)).toBe('This could be 1250, or 1,250 with decimals. Type 1250 or 1,25');
});

test('whatever is written for editing reads back unchanged', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -1e8, max: 1e8 }),
      fc.constantFrom(1, 100, 1000, 10000),
      fc.constantFrom('.', ','),
      (units, scale, mark) => {
        const value = Big(units).div(scale);
        expect(readTypedNumber(writeTypedNumber(value, mark), 4)).toEqual({ value: value.toNumber() });
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
