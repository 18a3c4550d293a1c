import './plural-rules';
import { errorTable, languageOf, languages, type ErrorCode, type Language } from '@backoffice/core';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { accountsStrings } from '@/features/accounts/strings';
import { alertsStrings } from '@/features/alerts/strings';
import { authStrings } from '@/features/auth/strings';
import { brandsStrings } from '@/features/brands/strings';
import { paymentsStrings } from '@/features/payments/strings';
import { catalogStrings } from '@/features/catalog/strings';
import { customersStrings } from '@/features/customers/strings';
import { exportsStrings } from '@/features/exports/strings';
import { homeStrings } from '@/features/home/strings';
import { importsStrings } from '@/features/imports/strings';
import { stockStrings } from '@/features/stock/strings';
import { ordersStrings } from '@/features/orders/strings';
import { purchasingStrings } from '@/features/purchasing/strings';
import { reportsStrings } from '@/features/reports/strings';
import { settingsStrings } from '@/features/settings/strings';
import { shiftsStrings } from '@/features/shifts/strings';
import { storeSettingsStrings } from '@/features/store-settings/strings';
import { membersStrings } from '@/features/members/strings';
import { tillsStrings } from '@/features/tills/strings';
import { commonStrings } from './common';

const errorsIn = (language: Language) =>
  Object.fromEntries(Object.entries(errorTable).map(([code, wording]) => [code, wording[language]])) as Record<
    ErrorCode,
    string
  >;

export const stringsIn = (language: Language) => ({
  common: commonStrings[language],
  errors: errorsIn(language),
  alerts: alertsStrings[language],
  auth: authStrings[language],
  brands: brandsStrings[language],
  home: homeStrings[language],
  imports: importsStrings[language],
  exports: exportsStrings[language],
  members: membersStrings[language],
  accounts: accountsStrings[language],
  settings: settingsStrings[language],
  catalog: catalogStrings[language],
  orders: ordersStrings[language],
  stock: stockStrings[language],
  purchasing: purchasingStrings[language],
  shifts: shiftsStrings[language],
  reports: reportsStrings[language],
  customers: customersStrings[language],
  payments: paymentsStrings[language],
  storeSettings: storeSettingsStrings[language],
  tills: tillsStrings[language],
});

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: ReturnType<typeof stringsIn>;
  }
}

void i18next.use(initReactI18next).init({
  resources: Object.fromEntries(languages.map((language) => [language, stringsIn(language)])),
  lng: languageOf(
    getLocales()
      .map((locale) => locale.languageTag)
      .join(','),
  ),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React shows strings as text already.
  interpolation: { escapeValue: false },
});
