import { execFileSync } from 'node:child_process';
import { expect, test } from '@playwright/test';
import { createBusiness } from '../server/test/support/people';
import { createProduct, createStock, sell } from '../server/test/support/sales';
import { enterStore, expectAccessible, fill, see, tap } from './app';

const MARKUP = '<img src=x onerror=alert(1)> & "Co"';
const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();
const figure = (page, name) => expect(page.getByLabel(name, { exact: true }).filter({ visible: true })).toBeVisible();

/** In the last 7 days Airport sold 36.00 less a refund of 5.00, and Beach 1,234.56. Airport sold 12.00 before. */
async function openShop(origin) {
  const business = await createBusiness({ origin }, { name: '</title><b>Corner Café' });
  const { owner, staff, storeA, storeB } = business;
  const mug = await createProduct(business, { name: MARKUP, taxRatePct: 20 });
  const grinder = await createProduct(business, { name: 'Grinder', priceMinor: 123456 });
  const card = await owner.call('createPaymentMethod', { storeId: storeB.id, name: '</td><h1>Card', type: 'other' });
  const { id } = await sell(business, mug, { qty: 2, employeeId: staff.memberId });
  await owner.call('refundOrder', { id, amountMinor: 500 });
  await sell(business, mug, { createdAt: daysAgo(6) });
  await sell(business, mug, { createdAt: daysAgo(7) });
  await sell(business, grinder, { store: storeB, createdAt: daysAgo(2), payments: [{ methodId: card.id }] });
  await createStock(business, { onHand: 3, avgUnitCostMinor: 259 });
  await createStock(business);
  const day = daysAgo(1).slice(0, 10);
  await owner.call('createShift', {
    storeId: storeA.id,
    memberId: staff.memberId,
    start: `${day}T09:00:00Z`,
    end: `${day}T16:30:00Z`,
  });
  return business;
}

/** Taps the export, and prints the page that it hands to the browser. */
async function exportedText(page, label, file) {
  await page.evaluate(() => delete window.printed);
  await tap(page, label);
  const html = await (await page.waitForFunction(() => window.printed)).jsonValue();
  const paper = await page.context().newPage();
  await paper.setContent(html);
  await expect(paper.locator('img, b, script')).toHaveCount(0);
  await paper.pdf({ path: file });
  await paper.close();
  return execFileSync('pdftotext', ['-layout', file, '-'], { encoding: 'utf8' }).replace(/\s+/g, ' ');
}

async function amountsOnScreen(page) {
  const amounts = await page
    .getByText(/^-?\$[\d.,]+$/)
    .filter({ visible: true })
    .allInnerTexts();
  expect(amounts.length).toBeGreaterThanOrEqual(10);
  return amounts;
}

test('Acceptance 10: Export PDF for the last 7 days holds the totals on screen', async ({
  page,
  baseURL,
}, testInfo) => {
  const { owner } = await openShop(baseURL);
  // The print dialog is the browser's share sheet, and a headless one has none.
  await page.addInitScript(() => {
    window.print = () => (window.parent.printed = `<!doctype html>${document.documentElement.outerHTML}`);
  });
  await enterStore(page, owner, 'All stores');
  await tap(page, 'Reports');
  await see(page, 'Last 7 days');
  await figure(page, 'Sales: $1,265.56');
  await see(page, MARKUP);
  await expectAccessible(page);

  const range = await page
    .getByText(/\d{4} – .*\d{4}$/)
    .filter({ visible: true })
    .innerText();
  const english = await exportedText(page, 'Export PDF', testInfo.outputPath('en.pdf'));
  for (const text of [
    ...(await amountsOnScreen(page)),
    range,
    '</title><b>Corner Café',
    'All stores',
    'Sales $1,265.56 Orders 3 Gross sales $1,270.56 Refunds $5.00 Tax $5.17 Net sales $1,260.39 Discounts $0.00',
    '20% on $25.83 $5.17',
    'Gross sales $36.00 · Refunds $5.00 · Tax $5.17',
    'Total No difference',
    '1 stocked item has no cost',
    '</td><h1>Card $1,234.56 Cash $31.00',
    `${MARKUP} 3 sold $30.00`,
    'Cash in $36.00 Cash out $5.00 Net $31.00 Net without floats $31.00',
    'at average cost $7.77',
  ])
    expect(english).toContain(text);
  expect(english).toMatch(/Exported \w+ \d+, \d{4}, \d+:\d\d/);

  await owner.call('updateMe', { locale: 'es' });
  await page.reload();
  await tap(page, 'Informes');
  await figure(page, 'Ventas: $1,265.56');
  const spanish = await exportedText(page, 'Exportar PDF', testInfo.outputPath('es.pdf'));
  for (const text of [...(await amountsOnScreen(page)), 'Todas las tiendas', 'Flujo de caja', MARKUP])
    expect(spanish).toContain(text);
});

test('a report follows its store and range, and the chart names a touched day', async ({ page, baseURL }) => {
  const { owner } = await openShop(baseURL);
  await enterStore(page, owner, 'All stores');
  await tap(page, 'Sales today: $19.00');
  await figure(page, 'Sales: $19.00');

  await tap(page, 'Today');
  await expectAccessible(page);
  await tap(page, 'Last 7 days', 'radio');
  await tap(page, 'All stores');
  await tap(page, 'Airport', 'radio');
  await figure(page, 'Sales: $31.00');
  await page.getByTestId('chart-point').first().click();
  await see(page, /^\w+, \w+ \d+: \$12\.00$/);

  await tap(page, 'Last 7 days');
  await tap(page, 'Custom range', 'radio');
  await fill(page, 'From', daysAgo(1200).slice(0, 10));
  await tap(page, 'Apply');
  await see(page, 'A range can be at most 3 years');
  await expectAccessible(page);
  await fill(page, 'From', daysAgo(1090).slice(0, 10));
  await tap(page, 'Apply');
  await figure(page, 'Sales: $43.00');
  await see(page, 'Sales by month');

  await tap(page, 'Performance');
  await see(page, 'Hours scheduled');
  await figure(page, 'Sales: $43.00');
});

test('a refund of an earlier sale makes its own day negative', async ({ page, baseURL }) => {
  const business = await createBusiness({ origin: baseURL });
  const { id } = await sell(business, await createProduct(business), { createdAt: daysAgo(10) });
  await business.owner.call('refundOrder', { id });
  await enterStore(page, business.manager);
  await tap(page, 'Reports');
  await figure(page, 'Sales: -$10.00');
  await expect(page.getByRole('img', { name: /More was refunded than sold/ })).toContainText('-10-50');
  await tap(page, 'Last 7 days');
  await tap(page, 'Last 30 days', 'radio');
  await expect(page.getByRole('img', { name: /Best day.*\$10\.00/ })).toContainText('-10-50510');
});

test('a manager’s Performance covers their own store and adds up to its report', async ({ page, baseURL }) => {
  const { manager } = await openShop(baseURL);
  await enterStore(page, manager);
  await tap(page, 'Reports');
  await figure(page, 'Sales: $31.00');
  await expect(page.getByText(/Grinder|Beach/)).toHaveCount(0);

  await tap(page, 'Performance');
  await see(page, /Orders2Hours scheduled7\.5/);
  await figure(page, 'Sales: $31.00');
  await see(page, /Sofia Staff\$19\.001 order · 7\.5 h scheduled/);
  await see(page, /Unassigned\$12\.001 order/);
  await expectAccessible(page);
});
