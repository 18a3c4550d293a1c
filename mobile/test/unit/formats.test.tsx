import '@/i18n';
import { renderHook } from '@testing-library/react-native';
import i18next from 'i18next';
import { useFormat } from '@/hooks/use-format';
import { ScopeContext, scopeOf } from '@/hooks/use-scope';
import { phone } from '../setup/phone';

const SALE_TIME = '2026-03-11T01:30:00Z';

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
  const scope = scopeOf({ role: 'owner', currency, timezone }, null);
  const { result, unmount } = renderHook(useFormat, {
    wrapper: ({ children }) => <ScopeContext value={scope}>{children}</ScopeContext>,
  });
  const { money, number, dateTime } = result.current;
  unmount();
  // The kind of space differs between versions of the locale data.
  const withoutSpaces = (texts) => texts.map((text) => text.replace(/\s/g, ''));
  expect(withoutSpaces([money(1_234_567), number(12_345.5), dateTime(SALE_TIME)])).toEqual(withoutSpaces(expected));
});
