import { expect, test } from '@playwright/test';
import { createBusiness } from '../server/test/support/people';
import { signIn, tap } from './app';

const CUSTOMERS = 10_000;
const nameOf = (number) => `Guest ${String(number).padStart(5, '0')}`;

test('a list of 10,000 customers mounts only the rows near the view, down to its last', async ({ page, baseURL }) => {
  test.setTimeout(900_000);
  const { owner, manager, staff, brandId } = await createBusiness({ origin: baseURL });
  // Two people share the work, to stay within each one's requests a minute.
  let added = 0;
  const add = async (person) => {
    while (added < CUSTOMERS) await person.call('createCustomer', { brandId, name: nameOf(++added) });
  };
  await Promise.all([owner, manager].map(add));

  await signIn(page, staff.email);
  await tap(page, /Corner Café/);
  await tap(page, 'Customers', 'tab');
  const list = await page.getByText(nameOf(1)).evaluateHandle((row) => {
    while (getComputedStyle(row).overflowY !== 'auto') row = row.parentElement;
    return row;
  });

  const mostMounted = await list.evaluate(async (scroller, last) => {
    let most = 0;
    while (!scroller.textContent.includes(last)) {
      scroller.scrollTop = scroller.scrollHeight;
      await new Promise(requestAnimationFrame);
      most = Math.max(most, scroller.querySelectorAll('[role=button]').length);
    }
    return most;
  }, nameOf(CUSTOMERS));
  expect(mostMounted).toBeGreaterThan(5);
  expect(mostMounted).toBeLessThan(150);
  await expect(page.getByText(nameOf(CUSTOMERS / 2))).toHaveCount(0);
});
