import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { routes } from '../core/src';
import { root } from '../scripts/run.mjs';
import { enterStore, see, tap, tapControl } from './app';
import { test } from './shop';
import { controlNamed, doubleTap, follow, watchWrites } from './write-steps';

/*
 * Each file of writes/ exports `writes`: an entry for every form and writing button of its area.
 *
 *   file, route   The file under mobile/src/features that sends, and what it sends
 *   arrange       Makes records through the API. What it returns joins the business in `shop`
 *   enter         Opens the app, if not as the owner in Airport
 *   steps         From Home to just before the last tap; see `follow`
 *   button        That last tap
 *   again         The steps back to it after a failure, where the failure closes it
 *   check         Asserts through the API what has been saved
 *   colleague     `does` changes the record while the form is open. With `shows`, the save is refused with that text
 *                 and then tried again. `kept` asserts that the change stayed.
 *                 Or a sentence that says why no colleague can get in the way
 *   elsewhere     The steps away and the text there, for a screen that does not lead to Home. False where the write itself
 *                 changes who is signed in or what they can open
 *   isHarmlessToRepeat   For a write that the app does not ask about, such as signing in
 */
const folder = new URL('writes/', import.meta.url);
const areas = await Promise.all(readdirSync(folder).map((file) => import(new URL(file, folder).href)));
const table = Object.assign({}, ...areas.map(({ writes }) => writes));

test.describe.configure({ mode: 'parallel' });

test('every form and writing button is in the table', () => {
  const features = join(root, 'mobile/src/features');
  const sent = readdirSync(features, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file))
    .flatMap((file) =>
      [...readFileSync(join(features, file), 'utf8').matchAll(/(?<!typeof )\broutes\.(\w+)\b(?!\.)/g)]
        .filter(([, name]) => routes[name].method !== 'GET')
        .map(([, name]) => `${file.replace(/\.tsx?$/, '')} ${name}`),
    );
  const listed = Object.values(table).map(({ file, route }) => `${file} ${route}`);
  expect([...new Set(listed)].toSorted()).toEqual([...new Set(sent)].toSorted());
  expect(Object.keys(table).filter((name) => !table[name].colleague || !table[name].check)).toEqual([]);
});

async function open(page, business, { arrange, enter, steps, button }) {
  const shop = { ...business, storeId: business.storeA.id };
  Object.assign(shop, await arrange?.(shop));
  const network = await watchWrites(page);
  await (enter ? enter(page, shop) : enterStore(page, shop.owner, 'Airport'));
  await network.readsDone();
  await follow(page, steps, shop);
  await controlNamed(page, button).waitFor();
  const before = network.saved().length;
  expect(
    network.saved().filter((name) => name !== 'signIn'),
    'no double tap on the way wrote anything',
  ).toEqual([]);
  return { ...network, shop, saved: () => network.saved().slice(before) };
}

async function goHome(page) {
  const [layers, back] = [page.getByRole('dialog'), controlNamed(page, 'Back')];
  await expect(async () => {
    if (await layers.count()) await page.keyboard.press('Escape');
    else if (await back.isVisible()) await back.press('Enter', { timeout: 1000 });
    expect((await layers.count()) + (await back.count())).toBe(0);
  }).toPass({ intervals: [100] });
  await tap(page, 'Home', 'tab');
}

for (const [title, write] of Object.entries(table)) {
  const { route, button, again = [], check, colleague, elsewhere } = write;

  test(`${title}: a colleague’s change, a lost request, then a double tap whose reply is lost`, async ({
    page,
    business,
  }) => {
    const { shop, saved, troubleNext, holdReads } = await open(page, business, write);

    troubleNext({ loses: 'request' });
    await tapControl(controlNamed(page, button));
    await see(page, write.isHarmlessToRepeat ? 'could not be reached' : 'nothing was saved');
    await follow(page, again, shop);

    // A reread would change the button where the colleague's change clashes with this one, or is the same.
    if (colleague.shows || (colleague.does && !colleague.kept)) await holdReads();
    await colleague.does?.(shop);
    if (colleague.shows) {
      await tapControl(controlNamed(page, button));
      for (const text of [colleague.shows].flat()) await see(page, text);
      expect(saved()).toEqual([]);
      await follow(page, colleague.again ?? again, shop);
    }

    if (!write.isHarmlessToRepeat) troubleNext({ loses: 'reply' });
    await doubleTap(page, controlNamed(page, button), async () => {
      await expect.poll(saved).toEqual([route]);
      await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
      await expect(page.getByText('Checking whether this was saved')).toHaveCount(0);
    });
    expect(await page.getByRole('alert').allTextContents()).toEqual([]);
    await check(shop);
    await colleague.kept?.(shop);
    expect(saved()).toEqual([route]);
  });

  if (elsewhere === false) continue;
  test(`${title}: a late reply leaves the person where they went`, async ({ page, business }) => {
    const { shop, saved, troubleNext } = await open(page, business, write);
    let release;
    troubleNext({ heldUntil: new Promise((resolve) => (release = resolve)) });
    await tapControl(controlNamed(page, button));
    await expect.poll(saved).toEqual([route]);

    await (elsewhere ? follow(page, elsewhere.steps, shop) : goHome(page));
    const there = elsewhere?.shows ?? 'Sales today';
    await see(page, there);
    release();
    await expect(page.getByRole('status').filter({ hasNotText: 'Still saving' }).last()).toBeVisible();
    await check(shop);
    await see(page, there);
    expect(await page.getByRole('dialog').count()).toBe(0);
    expect(saved()).toEqual([route]);
  });
}
