import { expect, test } from 'vitest';
import { fold } from './fold';

test.each([
  ['  José   NÚÑEZ ', 'jose nunez'],
  ['Søren Ǿrsted', 'soren orsted'],
  ['Łukasz Wałęsa', 'lukasz walesa'],
  ['Straße STRAẞE', 'strasse strasse'],
  ['Đặng Đorđe', 'dang dorde'],
  ['Æbleskiver Œuf', 'aebleskiver oeuf'],
  ['Þórður', 'thordur'],
  ['İpek Yıldız', 'ipek yildiz'],
  ['Ħamrun', 'hamrun'],
  ['Baker’s ﬂan', "baker's flan"],
  ['李小龙 ☕🥐', '李小龙 ☕🥐'],
])('%s is compared as %s', (text, folded) => {
  expect(fold(text)).toBe(folded);
});

test('the start of a Greek name in capitals finds the name', () => {
  expect(fold('Κώστας')).toContain(fold('ΚΩΣ'));
});
