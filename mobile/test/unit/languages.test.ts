import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';
import { stringsIn } from '@/i18n';
import { expo } from '../../app.json';

const root = join(__dirname, '../../..');

const flatten = (strings, path = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'object' ? flatten(value, `${path}${key}.`) : [[path + key, value]],
  );

/** What two translations must share: that there is a text, and the values that it is filled with. */
const shapeOf = (text) => (text?.trim() ? [...new Set(text.match(/\{\{.*?\}\}/g))].sort() : 'missing');

function expectSameShapes(english, spanish) {
  const shapes = (pairs) => Object.fromEntries(pairs.map(([key, text]) => [key, shapeOf(text)]));
  expect(shapes(spanish)).toEqual(shapes(english));
  expect(Object.values(shapes(english))).not.toContain('missing');
}

/** Each `{ en, es }` in a file. Mail and the menu keep theirs private, so they are read from the source. */
function wordingsIn(file) {
  const source = ts.createSourceFile(file, readFileSync(join(root, file), 'utf8'), ts.ScriptTarget.Latest, true);
  const found = [];
  const visit = (node) => {
    const textOf = (language) => node.properties.find(({ name }) => name?.text === language)?.initializer?.text;
    if (ts.isObjectLiteralExpression(node) && (textOf('en') ?? textOf('es')) !== undefined)
      found.push({ place: `${file}:${node.pos}`, en: textOf('en'), es: textOf('es') });
    ts.forEachChild(node, visit);
  };
  visit(source);
  return found;
}

test('the app, its PDF and the error codes have the same keys and placeholders in both languages', () => {
  const english = flatten(stringsIn('en'));
  expect(english.map(([key]) => key)).toEqual(expect.arrayContaining(['reports.exportPdf', 'errors.forbidden']));
  expectSameShapes(english, flatten(stringsIn('es')));
});

test('so do the server’s messages, its mail and the public menu', () => {
  const wordings = ['core/src', 'server/src', 'server/menu-page']
    .flatMap((folder) => readdirSync(join(root, folder), { recursive: true }).map((file) => join(folder, file)))
    .filter((file) => /(?<!\.test)\.ts$/.test(file))
    .flatMap(wordingsIn);
  for (const area of [/mail/, /menu/, /errors/]) expect(wordings.some(({ place }) => area.test(place))).toBe(true);
  expectSameShapes(...['en', 'es'].map((language) => wordings.map((wording) => [wording.place, wording[language]])));
});

test('so do the phone’s permission texts', () => {
  expectSameShapes(flatten(expo.locales.en), flatten(expo.locales.es));
});
