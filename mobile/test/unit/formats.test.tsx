import '@/i18n';
import { Refusal } from '@backoffice/core';
import { renderHook } from '@testing-library/react-native';
import i18next from 'i18next';
import { useFormat } from '@/hooks/use-format';
import { ScopeContext } from '@/hooks/use-scope';
import { describeFailure, reasonsByField } from '@/i18n/failures';
import { Refused } from '@/services/api/failures';
import { useSession } from '@/services/auth/session';
import { phone } from '../setup/phone';

const SALE_TIME = '2026-03-11T01:30:00Z';

function formatsIn(brand) {
  const { result, unmount } = renderHook(useFormat, {
    wrapper: ({ children }) => <ScopeContext value={brand}>{children}</ScopeContext>,
  });
  unmount();
  return result.current;
}

test.each([
  ['en-US', 'USD', 'America/Costa_Rica', '$12,345.67', '12,345.5', 'Mar 10, 2026, 7:30 PM'],
  ['es-ES', 'EUR', 'Europe/Madrid', '12.345,67 €', '12.345,5', '11 mar 2026, 2:30'],
  ['es-MX', 'MXN', 'America/Mexico_City', '$12,345.67', '12,345.5', '10 mar 2026, 7:30 p.m.'],
  ['en-GB', 'JPY', 'Asia/Tokyo', 'JP¥1,234,567', '12,345.5', '11 Mar 2026, 10:30'],
  ['en-US', 'JOD', 'UTC', 'JOD 1,234.567', '12,345.5', 'Mar 11, 2026, 1:30 AM'],
])('%s, in a brand of %s and %s', async (locale, currency, timezone, ...expected) => {
  const [language, region] = locale.split('-');
  phone.region = region;
  await i18next.changeLanguage(language);
  const { money, number, dateTime } = formatsIn({ currency, timezone });
  // The kind of space differs between versions of the locale data.
  const withoutSpaces = (texts) => texts.map((text) => text.replace(/\s/g, ''));
  expect(withoutSpaces([money(1_234_567), number(12_345.5), dateTime(SALE_TIME)])).toEqual(withoutSpaces(expected));
});

test('a short date gains its year when that is another one, by the brand’s clocks', async () => {
  phone.region = 'US';
  await i18next.changeLanguage('en');
  jest.useFakeTimers({ now: Date.parse('2027-06-01T12:00:00Z') });
  const { dated } = formatsIn({ currency: 'USD', timezone: 'America/Costa_Rica' });
  const dates = ['2027-01-01T06:00:00Z', '2027-01-01T05:59:00Z', '2028-01-01'];
  expect(dates.map((iso) => dated(iso, { month: 'short', day: 'numeric' }))).toEqual([
    'Jan 1',
    'Dec 31, 2026',
    'Jan 1, 2028',
  ]);
  jest.useRealTimers();
});

test('the server’s limit on an amount is shown in the brand’s money', async () => {
  phone.region = 'US';
  await i18next.changeLanguage('en');
  useSession.setState({ brandId: 'a', me: { memberships: [{ brandId: 'a', currency: 'USD' }] } });
  const refused = new Refused(400, new Refusal('amount_too_large', { field: 'lines' }).bodyIn('en').error);
  const reason = 'An amount can be at most $10,000,000,000.00';
  expect(describeFailure(refused, '').detail).toBe(reason);
  expect(reasonsByField(refused)).toEqual({ lines: reason });
});
