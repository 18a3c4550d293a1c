import { expect, test, vi } from 'vitest';
import { fileOf, recordsOf } from '../../../test/support/files';
import { createBusiness, joinWithRights, refused } from '../../../test/support/people';
import { cashMethodOf, createProduct, createStock, sell } from '../../../test/support/sales';
import { startTestServer } from '../../../test/support/server';

// So that a few rows take several pages.
vi.mock('./source', async (original) => ({ ...(await original()), PAGE_SIZE: 3 }));

const server = await startTestServer();

const sumOf = (records, heading) => records.reduce((sum, record) => sum + Math.round(record[heading] * 100), 0);
const dayInTokyo = (days) =>
  new Date(Date.parse(server.services.now()) + (days * 24 + 9) * 3_600_000).toISOString().slice(0, 10);
const exported = async (person, route, query) => recordsOf(await person.call(route, query));
const download = (person, path, headers = {}) =>
  fetch(server.origin + path, { headers: { authorization: `Bearer ${person.tokens.accessToken}`, ...headers } });

test('sums agree with Reports on each day, through refunds, voids and late sales', async () => {
  const business = await createBusiness(server, { timezone: 'Asia/Tokyo' });
  const { owner, staff, brandId, storeA, storeB } = business;
  const storeId = storeA.id;
  const tea = await createProduct(business, { name: 'Tea', priceMinor: 333, taxRatePct: 8.875 });
  const mug = await createProduct(business, { priceMinor: 1999, taxRatePct: 21 });
  const lines = [
    { productId: tea.id, qty: 3, unitDiscountMinor: 10 },
    { productId: mug.id, qty: 1 },
  ];
  const days = [-2, 0, 1].map(dayInTokyo);

  const sales = [];
  for (const store of [storeA, storeA, storeA, storeA, storeB]) {
    sales.push(await sell(business, tea, { store, lines }));
    await sell(business, mug, { store, createdAt: `${days[0]}T23:59:59+09:00` });
  }
  let slow = await sell(business, mug, { complete: false });
  await sell(business, tea, { complete: false, payments: [] });
  const float = await owner.call('createCashEntry', { storeId, kind: 'float', amountMinor: 100_000 });
  await owner.call('createCashEntry', { storeId, kind: 'pay_out', amountMinor: 250, note: 'Milk' });
  for (const hour of [10, 11, 12, 13]) {
    const [start, end] = ['00', '20'].map((minute) => `${days[1]}T${hour}:${minute}:00+09:00`);
    await owner.call('createShift', { storeId, memberId: staff.memberId, start, end });
  }

  server.moveClock({ days: 1 });
  await owner.refresh();
  await owner.call('refundOrder', { id: sales[0].id, amountMinor: 1234 });
  await owner.call('voidPayment', { id: sales[1].payments[0].id, reason: 'Wrong button' });
  await owner.call('voidCashEntry', { id: float.id, reason: 'Typo', amountMinor: 10_000 });
  while (slow.status !== 'completed') slow = await owner.call('advanceOrder', { id: slow.id });

  for (const scope of [{ brandId }, { storeId }])
    for (const [from, to] of [...days.map((day) => [day, day]), [days[0], days[2]]]) {
      const query = { ...scope, from, to };
      const report = await owner.call('getReport', query);
      const posted = await exported(owner, 'exportSales', query);
      const completed = (await exported(owner, 'exportOrders', query)).filter((line) => line.Completed);
      const shifts = await exported(owner, 'exportHours', query);
      expect(report).toMatchObject({
        salesTotalMinor: sumOf(posted, 'Total'),
        netSalesMinor: sumOf(posted, 'Net'),
        taxMinor: sumOf(posted, 'Tax'),
        grossSalesMinor: sumOf(completed, 'Total'),
        discountsMinor: sumOf(completed, 'Discount'),
        unpaidMinor: report.salesTotalMinor - sumOf(await exported(owner, 'exportPayments', query), 'Amount'),
        cashFlow: { netMinor: sumOf(await exported(owner, 'exportCash', query), 'Amount') },
      });
      expect(report.grossSalesMinor).toBeGreaterThan(0);
      const { hours } = (await owner.call('listPerformance', query)).items.find(
        ({ memberId }) => memberId === staff.memberId,
      );
      expect(shifts.reduce((sum, shift) => sum + Number(shift.Hours), 0)).toBeCloseTo(hours);
    }

  const { name } = await cashMethodOf(business, storeA);
  const payments = await exported(owner, 'exportPayments', { storeId });
  expect(payments[0]).toMatchObject({ Store: 'Airport', Date: `${days[0]} 23:59:59`, Method: name, Amount: '24.19' });
  expect(payments.at(-1)).toMatchObject({ Kind: 'void_payment', Employee: 'Olivia Owner', Reason: 'Wrong button' });
});

test('a file opens in Excel with its accents, amounts and text', async () => {
  const business = await createBusiness(server);
  const fields = { name: '=1+1', priceMinor: 123_450, taxRatePct: 5.5, sku: 'Ñ;@x', barcode: '007' };
  const { id, categoryId } = await createProduct(business, fields);
  await business.owner.call('updateCategory', { id: categoryId, name: 'Té' });
  const path = `/exports/products?brandId=${business.brandId}&decimalComma=true`;
  const response = await download(business.owner, path, { 'accept-language': 'es' });
  expect(response.headers.get('content-disposition')).toBe('attachment; filename="products.csv"');
  expect(
    Buffer.from(await response.arrayBuffer())
      .toString()
      .split('\r\n'),
  ).toEqual([
    '\ufeffNombre;Categoría;Precio;Impuesto %;SKU;Código de barras;Visible en línea;A la venta;ID',
    `'=1+1;Té;1234,50;5,5;"Ñ;@x";'007;Sí;Sí;${id}`,
    '',
  ]);
});

test('holds only the stores and fields that the caller may see, and is logged', async () => {
  const business = await createBusiness(server);
  const { owner, manager, brandId, storeA, storeB } = business;
  for (const { id } of [storeA, storeB])
    await createStock(business, { storeId: id, name: 'Cups', avgUnitCostMinor: 25 });
  const { id: customerId } = await owner.call('createCustomer', { brandId, name: 'Ana' });
  const mug = await createProduct(business);
  for (const store of [storeA, storeB]) await sell(business, mug, { store, customerId });
  const clerk = await joinWithRights(business, ['data.export', 'stock.read', 'orders.read']);
  const grantInB = async (...permissions) => {
    const { id: roleId } = await owner.call('createRole', { brandId, name: permissions.join(), permissions });
    await owner.call('createAssignment', { memberId: clerk.memberId, roleId, storeIds: [storeB.id] });
  };

  await grantInB('stock.read', 'costs.read', 'reports.read');
  const [cups, ...others] = await exported(clerk, 'exportStock', { brandId });
  expect([cups.Store, cups.Cost, others]).toEqual(['Airport', undefined, []]);
  expect(await clerk.attempt('exportSales', { brandId })).toMatchObject(refused(403, 'forbidden'));
  expect(await manager.attempt('exportStock', { brandId })).toMatchObject(refused(403, 'forbidden'));

  await grantInB('data.export');
  expect(await exported(clerk, 'exportStock', { brandId })).toMatchObject([
    { Cost: '' },
    { Store: 'Beach', Cost: '0.25' },
  ]);
  const lines = await exported(clerk, 'exportOrders', { brandId, from: '2020-01-01' });
  expect(lines.map((line) => [line.Store, line.Customer])).toEqual([['Airport', undefined]]);

  const { items } = await owner.call('listAccessLog', { id: brandId });
  expect(items.filter(({ action }) => action === 'exported')).toMatchObject([
    { actorId: clerk.memberId, exported: { kind: 'orders', from: '2020-01-01' } },
    { exported: { kind: 'stock' } },
    { exported: { kind: 'stock' } },
  ]);
});

test('a download whose rights end midway fails, and does not look whole', async () => {
  const business = await createBusiness(server);
  const { owner, brandId } = business;
  await owner.call('importCustomers', {
    brandId,
    file: fileOf(['Name', ...Array.from({ length: 60 }, (_, index) => `Guest ${index}`)]),
  });
  // More than the network's buffers hold, so that the server has to wait for the reader.
  await server.query(`update customers set notes = repeat('x', 500000) where brand_id = $1`, [brandId]);
  const clerk = await joinWithRights(business, ['data.export', 'customers.read']);
  const response = await download(clerk, `/exports/customers?brandId=${brandId}`);
  await owner.call('suspendMembership', { id: clerk.memberId });
  expect(response.status).toBe(200);
  await expect(response.text()).rejects.toThrow('terminated');
});
