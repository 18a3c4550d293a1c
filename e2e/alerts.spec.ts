import { expect, test } from '@playwright/test';
import { createBusiness } from '../server/test/support/people';
import { createProduct, createStock, sell } from '../server/test/support/sales';
import { expectAccessible, see, signIn, tap } from './app';

/** Notes every alert that appears, however briefly, across reloads. */
async function recordAlerts(page) {
  const shown = [];
  await page.exposeFunction('noteAlert', (text) => shown.push(text));
  await page.addInitScript(() => {
    const seen = new WeakSet();
    new MutationObserver(() => {
      for (const notice of document.querySelectorAll('[role=status]')) {
        const [text] = notice.textContent.match(/Low stock: .*/) ?? [];
        if (text && !seen.has(notice)) window.noteAlert(text);
        if (text) seen.add(notice);
      }
    }).observe(document, { childList: true, subtree: true });
  });
  return shown;
}

const nextCheck = (page) => page.waitForResponse(/\/stock-items\?.*low=true/);

async function turnAlertsOn(page) {
  await tap(page, 'Settings', 'tab');
  await Promise.all([nextCheck(page), tap(page, 'Low-stock alerts', 'switch')]);
}

test('Acceptance 2: three lattes leave 46 g of beans, flagged low, with one notification', async ({
  page,
  baseURL,
}) => {
  const business = await createBusiness({ origin: baseURL });
  const beans = await createStock(business, { name: 'Beans', unit: 'g', onHand: 100, reorderLevel: 50 });
  const latte = await createProduct(business, { name: 'Latte', recipe: [{ itemId: beans.itemId, qty: 18 }] });
  const shown = await recordAlerts(page);
  await signIn(page, business.manager.email);
  await tap(page, /Corner Café/);
  await turnAlertsOn(page);
  await expectAccessible(page);
  await tap(page, 'Inventory', 'tab');

  await sell(business, latte);
  await sell(business, latte);
  await expect(page.getByRole('button', { name: /Beans.*64 g/ })).not.toContainText('Low');
  expect(shown).toEqual([]);

  await sell(business, latte);
  await see(page, 'Low stock: Beans');
  await expectAccessible(page);
  await expect(page.getByRole('button', { name: /Beans.*46 g.*Reorder/ })).toContainText('Low');

  // Neither a restart nor the checks that follow it repeat the alert.
  await Promise.all([nextCheck(page), page.reload()]);
  await nextCheck(page);
  expect(shown).toEqual(['Low stock: Beans46 g left']);
});

test('a tap on an alert opens the item, for staff too', async ({ page, baseURL }) => {
  const business = await createBusiness({ origin: baseURL });
  await createStock(business, { name: 'Cups', onHand: 3, reorderLevel: 10 });
  await signIn(page, business.staff.email);
  await tap(page, /Corner Café/);
  await turnAlertsOn(page);
  await tap(page, /Low stock: Cups/);
  await expect(page.getByRole('heading', { name: 'Cups' })).toBeVisible();
});
