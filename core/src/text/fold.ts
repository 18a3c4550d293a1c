// What Unicode does not take apart into a plain letter and an accent, as people type it without the key.
const plainForms = new Map(
  Object.entries({
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    þ: 'th',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ð: 'd',
    ħ: 'h',
    ŧ: 't',
    ŋ: 'n',
    ı: 'i',
    ə: 'e',
    // A capital sigma becomes either, by its place in the word.
    ς: 'σ',
    // An iPhone curls the apostrophe as it is typed.
    '’': "'",
    '‘': "'",
  }),
);

/** Text as searching and sorting compare it: without case, accents, ligatures or repeated spaces. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^ -~]/g, (character) => plainForms.get(character) ?? character)
    .replace(/\s+/g, ' ')
    .trim();
}

const DIGIT = /\p{Nd}/u;

/** Unicode keeps each script's digits in a run from 0 to 9. */
function digitValue(codePoint: number): number {
  let first = codePoint;
  while (DIGIT.test(String.fromCodePoint(first - 1))) first--;
  return (codePoint - first) % 10;
}

export const withLatinDigits = (text: string): string =>
  text.replace(/(?!\d)\p{Nd}/gu, (digit) => String(digitValue(digit.codePointAt(0) ?? 0)));
