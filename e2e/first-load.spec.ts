import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { root } from '../scripts/run.mjs';
import { enterStore, see, signIn, tap } from './app';
import { test } from './shop';

const scripts = () => readdirSync(join(root, 'dist/app/_expo/static/js/web')).filter((file) => file.endsWith('.js'));
const downloads = (page) =>
  page.evaluate(() => performance.getEntries().map(({ name, transferSize = 0 }) => ({ name, transferSize })));

test('all that the sign-in page downloads, in the background too, is under 800 KB', async ({ page }) => {
  await page.goto('/app/', { waitUntil: 'networkidle' });
  await see(page, 'Welcome back');
  for (const part of [/signed-in-app/, /Ionicons/])
    await expect.poll(async () => (await downloads(page)).some(({ name }) => part.test(name))).toBe(true);
  expect((await downloads(page)).reduce((sum, { transferSize }) => sum + transferSize, 0)).toBeLessThan(800_000);
});

test('a script comes as Brotli, as gzip or plain, as the browser asks', async ({ request }) => {
  const texts = new Set();
  for (const encoding of ['br', 'gzip', undefined]) {
    const headers = { 'accept-encoding': encoding ?? 'identity' };
    const reply = await request.get(`/app/_expo/static/js/web/${scripts()[0]}`, { headers });
    expect(reply.headers()['content-encoding']).toBe(encoding);
    expect(reply.headers()).toMatchObject({
      vary: 'accept-encoding',
      'cache-control': expect.stringContaining('immutable'),
    });
    texts.add(await reply.text());
  }
  expect(texts.size).toBe(1);
});

test('the chart and the dragging list are fetched in the background, and then open with no more code', async ({
  page,
  business,
}) => {
  const fetched = [/sales-chart/, /draggable-list/].map((part) =>
    page.waitForEvent('requestfinished', (request) => part.test(request.url())),
  );
  await enterStore(page, business.owner, 'Airport');
  await Promise.all(fetched);
  await page.route('**/app/**', (route) => route.abort());
  await tap(page, 'Reports');
  await see(page, /^Sales by day/);
  await tap(page, 'Back');
  await tap(page, 'Settings', 'tab');
  await tap(page, /^Order flow/);
  await expect(page.getByTestId('drag-preparing')).toBeVisible();
});

test('a part that fails to download says so, and comes by itself once it can', async ({ page, business }) => {
  await page.route(/signed-in-app/, (route) => route.abort());
  await signIn(page, business.staff.email);
  await see(page, "Couldn't load this");
  await page.unrouteAll();
  await see(page, 'Corner Café');
});
