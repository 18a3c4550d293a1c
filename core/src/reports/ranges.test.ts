import { expect, test } from 'vitest';
import { quickRange, splitIntoPeriods } from './ranges';

test.each([
  ['yesterday', '2028-02-29', '2028-02-29'],
  ['last7Days', '2028-02-24', '2028-03-01'],
  ['last30Days', '2028-02-01', '2028-03-01'],
  ['thisMonth', '2028-03-01', '2028-03-01'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['last12Months', '2027-03-02', '2028-03-01'],
])('on 1 March 2028, %s is %s to %s', (name, from, to) => {
  expect(quickRange(name, '2028-03-01')).toEqual({ from, to });
});

test('a range splits into whole months and loose days', () => {
  expect(splitIntoPeriods({ from: '2026-01-31', to: '2026-04-01' })).toEqual([
    { span: 'day', from: '2026-01-31', to: '2026-01-31' },
    { span: 'month', from: '2026-02-01', to: '2026-03-31' },
    { span: 'day', from: '2026-04-01', to: '2026-04-01' },
  ]);
  const february = { from: '2026-02-01', to: '2026-02-28' };
  expect(splitIntoPeriods(february)).toEqual([{ span: 'month', ...february }]);
  const noWholeMonth = { from: '2026-01-02', to: '2026-02-27' };
  expect(splitIntoPeriods(noWholeMonth)).toEqual([{ span: 'day', ...noWholeMonth }]);
});
