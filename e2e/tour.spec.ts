import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { root } from '../scripts/run.mjs';
import { enterStore, expectAccessible, see, tap } from './app';
import { createCrowdedBusiness, ways } from './tour';

test.use({ viewport: { width: 320, height: 568 } });

// The tests of signing in, invitations and ownership check these.
const OUTSIDE_THE_TOUR = ['SignIn', 'SignUp', 'ResetPassword', 'AcceptInvite', 'DeletionPending'];

/** Texts and controls that run off the side of the screen, and controls too small for a thumb. */
const misfits = (page) =>
  page.evaluate(() => {
    const scrollsSideways = (node) =>
      node !== null && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
    return [...document.querySelectorAll('[dir], button, [role=radio], [role=checkbox], [role=tab]')]
      .filter((node) => {
        const { left, right, width, height } = node.getBoundingClientRect();
        if (width === 0) return false;
        const isSmall = !node.hasAttribute('dir') && Math.min(width, height) < 44;
        return isSmall || ((left < 0 || right > innerWidth) && !scrollsSideways(node));
      })
      .map((node) => node.ariaLabel ?? node.textContent);
  });

test('the tour reaches every screen', () => {
  const features = join(root, 'mobile/src/features');
  const declared = readdirSync(features, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('routes.ts'))
    .flatMap((file) => readFileSync(join(features, file), 'utf8').match(/\w+(?=: \{\s+component:)/g));
  expect([...Object.keys(ways), ...OUTSIDE_THE_TOUR].toSorted()).toEqual(declared.toSorted());
});

test('on a small phone, with long names and large amounts, every screen fits and is accessible', async ({
  page,
  baseURL,
}) => {
  test.slow();
  const { owner } = await createCrowdedBusiness({ origin: baseURL });
  await enterStore(page, owner, 'Airport');
  await see(page, 'Sales today');
  for (const [screen, steps] of Object.entries(ways))
    await test.step(screen, async () => {
      await page.reload();
      for (const step of steps) {
        const [name, role] = [step].flat();
        await tap(page, new RegExp(`^${name}`), role);
      }
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      expect.soft(await misfits(page)).toEqual([]);
      await expectAccessible(page);
    });
});
