import { currencies, type Language } from '@backoffice/core';
import zones from '@vvo/tzdb/raw-time-zones.json';
import type { Option } from '@/components/ui';
import spanishNames from './spanish-names.json';

const spanish: Record<keyof typeof spanishNames, Partial<Record<string, string>>> = spanishNames;

export const currencyOptions = (language: Language): Option<string>[] =>
  currencies.map(({ code, name }) => ({
    value: code,
    label: code,
    detail: (language === 'es' && spanish.currencies[code]) || name,
  }));

export const timezoneName = (zone: string, language: Language): string =>
  (language === 'es' && spanish.timezones[zone]) || zone;

function placesOf({ name, countryCode, countryName, mainCities }: (typeof zones)[number], language: Language): string {
  if (language === 'en') return [countryName, ...mainCities].join(', ');
  const namesake = name.replace(/.*\//, '').replaceAll('_', ' ');
  const country = spanish.countries[countryCode];
  const otherCities = mainCities.filter((city) => !city.startsWith(namesake));
  return [country !== timezoneName(name, language) && country, name, ...otherCities].filter(Boolean).join(', ');
}

export const timezoneOptions = (language: Language): Option<string>[] => [
  { value: 'UTC', label: 'UTC' },
  ...zones.map((zone) => ({
    value: zone.name,
    label: timezoneName(zone.name, language),
    detail: placesOf(zone, language),
  })),
];
