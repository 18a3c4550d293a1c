export const languages = ['en', 'es'] as const;
export type Language = (typeof languages)[number];

/** One sentence in every language. `{{name}}` marks a value to fill in. */
export type Wording = Record<Language, string>;
export type WordingValues = Record<string, string | number>;

export function say(wording: Wording, language: Language, values: WordingValues = {}): string {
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
