import { expect } from '@playwright/test';
import { createProduct, createStock, sell } from '../server/test/support/sales';
import { enterStore, fill, see, tap } from './app';
import { test } from './shop';

const scrollerAround = (page, text) =>
  page
    .getByText(text)
    .filter({ visible: true })
    .first()
    .evaluateHandle((node) => {
      while (getComputedStyle(node).overflowY !== 'auto') node = node.parentElement;
      return node;
    });
const offsetOf = (scroller) => scroller.evaluate((node) => node.scrollTop);
const scrollUntil = (scroller, text) =>
  scroller.evaluate(async (node, wanted) => {
    do {
      node.scrollTop = node.scrollHeight;
      await new Promise(requestAnimationFrame);
    } while (!node.textContent.includes(wanted));
  }, text);

test('Orders, scrolled to a third page, returns to the top when its tab is tapped, and polls again', async ({
  page,
  business,
}) => {
  test.slow();
  const product = await createProduct(business);
  for (let sold = 0; sold < 260; sold++) await sell(business, product);
  await enterStore(page, business.manager);
  await tap(page, /^Orders/, 'tab');
  const list = await scrollerAround(page, 'Order #260');
  await scrollUntil(list, 'Order #1$');
  await tap(page, /^Orders/, 'tab');
  await expect.poll(() => offsetOf(list)).toBe(0);
  for (const number of [261, 262]) {
    await sell(business, product);
    await see(page, `Order #${number}`);
  }
});

test('a list returns to the top when its filter changes', async ({ page, business }) => {
  for (let index = 10; index < 40; index++)
    await createStock(business, { name: `Item ${index}`, onHand: 1, reorderLevel: 5 });
  await enterStore(page, business.staff);
  await tap(page, 'Inventory', 'tab');
  const list = await scrollerAround(page, 'Item 10');
  await scrollUntil(list, 'Item 39');
  expect(await offsetOf(list)).toBeGreaterThan(0);
  await tap(page, 'Low stock', 'radio');
  await expect.poll(() => offsetOf(list)).toBe(0);
});

test('a long store name is shown whole', async ({ page, business }) => {
  const name = 'International Airport, Terminal 2, Departures Level, beside the north gate B';
  await business.owner.call('updateStore', { id: business.storeA.id, name });
  const expectWhole = async () => {
    await see(page, name);
    const isCut = (nodes) =>
      nodes.some((node) => node.scrollWidth > node.clientWidth || node.scrollHeight > node.clientHeight + 1);
    expect(await page.getByText(name).filter({ visible: true }).evaluateAll(isCut)).toBe(false);
  };
  await enterStore(page, business.owner, 'International');
  await see(page, 'Sales today');
  await expectWhole();
  for (const screen of [/^Switch store/, 'Reports', 'Purchasing']) {
    await tap(page, screen);
    await expectWhole();
    await tap(page, 'Back');
  }
});

test('a toast slides in beneath the title and Back', async ({ page, business }) => {
  await createStock(business, { name: 'Beans' });
  await enterStore(page, business.manager);
  await tap(page, 'Inventory', 'tab');
  await tap(page, /Beans/);
  await tap(page, 'Edit item');
  await fill(page, 'Name', 'Decaf');
  const watching = page.evaluate(async () => {
    const tops = [];
    for (let toast; toast || tops.length === 0; await new Promise(requestAnimationFrame)) {
      toast = [...document.querySelectorAll('[role=status]')].find((node) => /saved/i.test(node.textContent));
      if (toast) tops.push(toast.getBoundingClientRect().top);
    }
    return tops;
  });
  await tap(page, 'Save');
  const tops = await watching;
  const back = await page.getByRole('button', { name: 'Back' }).boundingBox();
  expect(Math.max(...tops)).toBeGreaterThan(back.y + back.height);
  expect(Math.min(...tops)).toBeLessThan(Math.max(...tops));
});

test('a form reads numbers as the person writes them, and states a limit as money', async ({ page, business }) => {
  const { id } = await createProduct(business, { name: 'Mug' });
  await enterStore(page, business.manager);
  await tap(page, 'Catalog');
  await tap(page, /^Mug/);
  await fill(page, 'Price', '12.500');
  await tap(page, 'Save');
  await see(page, 'Use at most 2 decimals');
  await fill(page, 'Price', '20000000000');
  await see(page, 'Must be $10,000,000,000.00 or less');
  await fill(page, 'Price', '١٢');
  await page.getByLabel(/^Tax/).fill('8.875');
  await tap(page, 'Save');
  await see(page, '$12.00');
  expect(await business.owner.call('getProduct', { id })).toMatchObject({ priceMinor: 1200, taxRatePct: 8.875 });
});
