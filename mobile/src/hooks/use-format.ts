import {
  dayOf,
  decimalMarkMeant,
  decimalMarkOf,
  DELETED_USER_NAME,
  formatMoney,
  inZone,
  limits,
} from '@backoffice/core';
import { getLocales } from 'expo-localization';
import { t } from 'i18next';
import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { localeFor } from '@/i18n/locale';
import { ScopeContext, type Scope } from './use-scope';

const DATE = { year: 'numeric', month: 'short', day: 'numeric' } as const;
const TIME = { hour: 'numeric', minute: '2-digit' } as const;

function formatsFor(language: string, currency = 'XXX', timezone = 'local') {
  const locale = localeFor(language);
  const numbers = new Intl.NumberFormat(locale, { maximumFractionDigits: limits.quantityDecimals });
  const today = () => dayOf(new Date().toISOString(), timezone);
  /** Takes an ISO time, or a YYYY-MM-DD day. */
  const moment = (iso: string, style: Intl.DateTimeFormatOptions) =>
    inZone(iso, timezone).toLocaleString(style, { locale });
  const isThisYear = (iso: string) => dayOf(iso, timezone).slice(0, 4) === today().slice(0, 4);
  return {
    locale,
    decimalMarks: {
      written: decimalMarkOf(locale),
      meant: decimalMarkMeant(locale, getLocales()[0]?.decimalSeparator),
    },
    money: (minor: number) => formatMoney(minor, currency, locale),
    number: (value: number) => numbers.format(value),
    moment,
    /** As `moment`, adding the year to a date of any year but this one. */
    dated: (iso: string, style: Intl.DateTimeFormatOptions) =>
      moment(iso, isThisYear(iso) ? style : { ...style, year: 'numeric' }),
    date: (iso: string) => moment(iso, DATE),
    time: (iso: string) => moment(iso, TIME),
    dateTime: (iso: string) => moment(iso, { ...DATE, ...TIME }),
    today,
    person: (name: string) => (name === DELETED_USER_NAME ? t('deletedUser') : name),
  };
}

// Making them takes blocking native calls, too slow for each row and field.
const formatsByScope = new WeakMap<Scope, Record<string, ReturnType<typeof formatsFor>>>();

function sharedFormats(language: string, scope: Scope) {
  const byLanguage = formatsByScope.get(scope) ?? {};
  formatsByScope.set(scope, byLanguage);
  return (byLanguage[language] ??= formatsFor(language, scope.currency, scope.timezone));
}

/** Figures and times in the person's locale, and the brand's currency and timezone. */
export function useFormat() {
  const { language } = useTranslation().i18n;
  const scope = useContext(ScopeContext);
  return useMemo(() => (scope ? sharedFormats(language, scope) : formatsFor(language)), [language, scope]);
}
