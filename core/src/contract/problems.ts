import type { z } from 'zod';
import { fillWording, type Language, type Wording, type WordingValues } from '../text/language';

/** The options of a `refine` that fails with this sentence, beside `field` if given. */
export const problem = (wording: Wording, field?: string) => ({ params: { wording }, path: field ? [field] : [] });

const wordings = {
  required: { en: 'This is required', es: 'Este dato es obligatorio' },
  invalid: { en: 'This is not a valid value', es: 'Este valor no es válido' },
  number: { en: 'Enter a number', es: 'Escribe un número' },
  whole: { en: 'Use a whole number', es: 'Usa un número entero' },
  email: { en: 'Enter an email address, like ana@example.com', es: 'Escribe un correo, como ana@example.com' },
  date: { en: 'Use a date written as YYYY-MM-DD', es: 'Usa una fecha escrita como AAAA-MM-DD' },
  datetime: { en: 'Use an ISO 8601 time with its offset', es: 'Usa una hora ISO 8601 con su zona' },
  oneOf: { en: 'Choose one of: {{values}}', es: 'Elige entre: {{values}}' },
  unknown: { en: 'This field is not accepted', es: 'Este campo no se admite' },
  shortText: { en: 'Use at least {{limit}} characters', es: 'Usa al menos {{limit}} caracteres' },
  longText: { en: 'Use at most {{limit}} characters', es: 'Usa como máximo {{limit}} caracteres' },
  shortList: { en: 'Add at least {{limit}}', es: 'Añade al menos {{limit}}' },
  longList: { en: 'Add at most {{limit}}', es: 'Añade como máximo {{limit}}' },
  atLeast: { en: 'Must be {{limit}} or more', es: 'Debe ser {{limit}} o más' },
  above: { en: 'Must be more than {{limit}}', es: 'Debe ser mayor que {{limit}}' },
  atMost: { en: 'Must be {{limit}} or less', es: 'Debe ser {{limit}} o menos' },
  below: { en: 'Must be less than {{limit}}', es: 'Debe ser menor que {{limit}}' },
} satisfies Record<string, Wording>;

const formats: Record<string, Wording> = { email: wordings.email, date: wordings.date, datetime: wordings.datetime };

function wordingOf(issue: z.core.$ZodRawIssue): [Wording, WordingValues?] {
  if (issue.code === 'custom') return [(issue.params?.wording as Wording | undefined) ?? wordings.invalid];
  if (issue.input === undefined || issue.input === null || issue.input === '') return [wordings.required];
  if (Number.isNaN(issue.input)) return [wordings.number];
  switch (issue.code) {
    case 'invalid_type':
      return [issue.expected === 'int' ? wordings.whole : wordings.invalid];
    case 'invalid_value':
      return [wordings.oneOf, { values: issue.values.join(', ') }];
    case 'invalid_format':
      return [formats[issue.format] ?? wordings.invalid];
    case 'unrecognized_keys':
      return [wordings.unknown];
    case 'too_small': {
      const ofNumber = issue.inclusive ? wordings.atLeast : wordings.above;
      const wording =
        issue.origin === 'string' ? wordings.shortText : issue.origin === 'array' ? wordings.shortList : ofNumber;
      return [wording, { limit: Number(issue.minimum) }];
    }
    case 'too_big': {
      const ofNumber = issue.inclusive ? wordings.atMost : wordings.below;
      const wording =
        issue.origin === 'string' ? wordings.longText : issue.origin === 'array' ? wordings.longList : ofNumber;
      return [wording, { limit: Number(issue.maximum) }];
    }
    default:
      return [wordings.invalid];
  }
}

/** How a form writes a limit. The API's messages keep the API's units. */
interface LimitFormat {
  money: (minor: number) => string;
  number: (value: number) => string;
}

/** The zod error map that forms and the server share. */
export const problemsIn =
  (language: Language, format?: LimitFormat) =>
  (issue: z.core.$ZodRawIssue): string => {
    const [wording, values] = wordingOf(issue);
    if (!format || !values?.limit) return fillWording(wording, language, values);
    const write = String(issue.path?.at(-1)).endsWith('Minor') ? format.money : format.number;
    return fillWording(wording, language, { limit: write(Number(values.limit)) });
  };

const MOST_FIELDS_NAMED = 50;

/** The first message of each field, by dotted path. */
export function messagesByField(error: z.ZodError): Record<string, string> {
  const messages = new Map<string, string>();
  for (const issue of error.issues) {
    const paths = issue.code === 'unrecognized_keys' ? issue.keys.map((key) => [...issue.path, key]) : [issue.path];
    for (const path of paths) {
      const field = path.join('.') || 'body';
      if (!messages.has(field) && messages.size < MOST_FIELDS_NAMED) messages.set(field, issue.message);
    }
  }
  return Object.fromEntries(messages);
}
