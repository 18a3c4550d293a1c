export const languages = ['en', 'es'] as const;
export type Language = (typeof languages)[number];

/** One sentence in every language. `{{name}}` marks a value to fill in. */
export type Wording = Record<Language, string>;
export type WordingValues = Record<string, string | number>;

export function fillWording(wording: Wording, language: Language, values: WordingValues = {}): string {
  return wording[language].replace(/\{\{(\w+)\}\}/g, (_, key: string) => String(values[key] ?? ''));
}

/** The first supported language in a locale or an Accept-Language header. */
export function languageOf(tags: string | undefined): Language {
  for (const tag of tags?.toLowerCase().split(',') ?? []) {
    const language = languages.find((candidate) => tag.trim().split(/[-_;]/)[0] === candidate);
    if (language) return language;
  }
  return 'en';
}

/** That language with the region it was asked for in, such as es-MX, which decides how money is written. */
export function localeOf(tags: string | undefined): string {
  const language = languageOf(tags);
  const region = tags?.match(new RegExp(`\\b${language}[-_]([a-z]{2}|419)\\b`, 'i'))?.[1];
  return region ? `${language}-${region.toUpperCase()}` : language;
}
