// Writes the Spanish names of currencies, countries and timezones from Node's locale data, since phones lack them.
// Run it with `npx tsx scripts/spanish-names.mjs`.
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { currencies } from '@backoffice/core';
import { root } from './run.mjs';

const require = createRequire(import.meta.url);
const zones = require('@vvo/tzdb/raw-time-zones.json');

const tableOf = (codes, nameOf) => Object.fromEntries(codes.sort().map((code) => [code, nameOf(code)]));

function displayName(type) {
  const names = new Intl.DisplayNames('es', { type, fallback: 'none' });
  return (code) => names.of(code)?.replace(/^./, (first) => first.toUpperCase());
}

// Spain's own Spanish would give abbreviations, such as CET.
const placeOf = (timeZone) =>
  new Intl.DateTimeFormat('es-419', { timeZone, timeZoneName: 'shortGeneric' })
    .formatToParts()
    .at(-1)
    .value.replace('hora de ', '');

const names = {
  currencies: tableOf(
    currencies.map(({ code }) => code),
    displayName('currency'),
  ),
  countries: tableOf(
    zones.map(({ countryCode }) => countryCode),
    displayName('region'),
  ),
  timezones: tableOf([...zones.map(({ name }) => name), ...Intl.supportedValuesOf('timeZone')], placeOf),
};
writeFileSync(join(root, 'mobile/src/features/brands/spanish-names.json'), `${JSON.stringify(names, null, 2)}\n`);
