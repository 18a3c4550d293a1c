import { randomUUID } from 'node:crypto';
import fc from 'fast-check';

const seed = Number(process.env.BAD_INPUT_SEED ?? 1);
let draws = 0;
const draw = (arbitrary) => fc.sample(arbitrary, { seed: seed * 100_000 + draws++, numRuns: 1 })[0];

/** The same choice on every run with one seed. `BAD_INPUT_SEED=0` leaves nothing out, and takes some minutes. */
export function someOf(values, count) {
  if (seed === 0 || values.length <= count) return values;
  return draw(fc.subarray(values, { minLength: count, maxLength: count }));
}

/** Text that is sent as it is, where `JSON.stringify` could not write it. */
export class Verbatim {
  constructor(readonly text) {}
}

export const DEEP_LIST = '['.repeat(20_000) + ']'.repeat(20_000);
export const DEEP_OBJECT = `${'{"a":'.repeat(20_000)}1${'}'.repeat(20_000)}`;

const samplesOfType = {
  string: ['1', 'true'],
  number: [1],
  boolean: [true],
  array: [[], ['1'], new Verbatim(DEEP_LIST)],
  object: [{}, { length: 1, toString: 1 }, new Verbatim(DEEP_OBJECT)],
};

export const wrongTypesFor = ({ types }) =>
  Object.entries(samplesOfType).flatMap(([type, samples]) =>
    types.includes(type) || (type === 'number' && types.includes('integer')) ? [] : samples,
  );

const IMPOSSIBLE_DAYS = ['0000-01-01', '9999-12-31', '275760-09-13', '+275760-09-13', '2026-02-30', '-0001-01-01'];
const IMPOSSIBLE_TIMES = [
  ...IMPOSSIBLE_DAYS.map((day) => `${day}T00:00:00Z`),
  '2026-06-30T25:00:00Z',
  '2026-06-30T12:00:00+99:99',
  'infinity',
];
const NIL_ID = '00000000-0000-0000-0000-000000000000';
const MALFORMED_IDS = [
  '1',
  'undefined',
  NIL_ID.slice(1),
  NIL_ID.replace('0', 'g'),
  `${NIL_ID}\0`,
  `${NIL_ID}' or ''='`,
];
const TOO_LONG = 'x'.repeat(5000);
const UNSTORABLE = ['a\0b', 'a\ud800b', '\udfff'];

const asCursor = (json) => Buffer.from(json).toString('base64url');
const FORGED_CURSORS = ['!', '\0', TOO_LONG, ...['[', '{}', 'null', '[]', '['.repeat(2900)].map(asCursor)];
const WRONG_KEYS = [null, true, {}, [], 1.5, 1e308, 'a\0b', '\ud800'];
const ODD_KEYS = ['', 'x', -1, 2 ** 31, 2 ** 53 - 1, NIL_ID, '2199-12-31T23:59:59.999-23:59', ...IMPOSSIBLE_TIMES];

/** A list's real cursor with each of its keys in turn replaced. */
function cursorsLike(cursor, values) {
  const keys = JSON.parse(Buffer.from(cursor, 'base64url').toString());
  return keys.flatMap((_, index) => values.map((value) => asCursor(JSON.stringify(keys.with(index, value)))));
}

// The length of a name. Some grow when they are normalised or folded, and the last does not compress in an index.
const fullNames = () => [
  ...['ﷺ', '㌖', 'İ', 'ß', '한'].map((character) => character.repeat(80)),
  String.fromCharCode(...draw(fc.array(fc.integer({ min: 0xac00, max: 0xd7a3 }), { minLength: 80, maxLength: 80 }))),
];
const oddTexts = () => [
  ...['', ' ', '\u0301', '\u200b', '\u0007\u001b', '\uffff', '☕👩‍🍳', '__proto__', 'constructor', '9'.repeat(40)],
  ...[`'); select pg_sleep(99) --`, '%_\\', '(*[', '{a,"b}', '{{limit}}', '$1', '<b>', 'a\r\nBcc: b@example.com'],
  ...fullNames(),
  draw(fc.string({ unit: 'binary', minLength: 1 })),
];

/** What a field must refuse, and odd values that it may take or refuse. `valid` is a value that it takes. */
export function valuesFor({ path, types, format, minimum, maximum }, valid) {
  const name = String(path.at(-1));
  if (name === 'cursor')
    return { bad: [...FORGED_CURSORS, ...cursorsLike(valid, WRONG_KEYS)], odd: cursorsLike(valid, ODD_KEYS) };
  if (format === 'uuid')
    return { bad: [...MALFORMED_IDS, TOO_LONG], odd: [NIL_ID, randomUUID(), valid?.toUpperCase()] };
  if (format === 'date') return { bad: IMPOSSIBLE_DAYS, odd: ['2000-01-01', '2199-12-31', '2028-02-29'] };
  if (format === 'date-time')
    return {
      bad: IMPOSSIBLE_TIMES,
      odd: ['2000-01-01T00:00:00+23:59', '2199-12-31T23:59:59.999999999-23:59', '2026-06-30T23:59:60Z'],
    };
  if (types.includes('integer') || types.includes('number'))
    return {
      bad: [1e308, -1e308, 2 ** 53, 10 ** 12 + 1, 5e-324, 0.1 + 0.2, new Verbatim('1e999')],
      odd: [0, new Verbatim('-0'), -1, 0.0001, 2 ** 15, 2 ** 31, minimum, maximum],
    };
  if (types.includes('array'))
    return { bad: [[null], Array(2001).fill(valid?.[0] ?? 'x')], odd: [[], valid && [...valid, ...valid]] };
  if (!types.includes('string')) return { bad: [], odd: [] };
  // A password is hashed and never stored, so it may hold any character.
  if (/password/i.test(name))
    return { bad: [TOO_LONG], odd: [...UNSTORABLE.map((text) => text.repeat(8)), 'ﷺ'.repeat(80)] };
  return { bad: [TOO_LONG, ...UNSTORABLE], odd: oddTexts() };
}
