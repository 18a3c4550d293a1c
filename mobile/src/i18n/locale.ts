import { getLocales } from 'expo-localization';

/** The app's language with the phone's region, which decides how numbers and dates are written. */
export function localeFor(language: string): string {
  const region = getLocales()[0]?.regionCode;
  return region ? `${language}-${region}` : language;
}
