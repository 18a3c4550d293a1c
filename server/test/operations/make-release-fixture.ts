// Writes releases/<version>.backup, with every kind of record, and beside it what this release reads from it.
import { createHash } from 'node:crypto';
import { createWriteStream, existsSync, readFileSync, writeFileSync } from 'node:fs';
import { readTables } from '../../src/backup/catalog';
import { writeBackup } from '../../src/backup/write';
import { readConfig } from '../../src/config';
import { openInMemory } from '../../src/db/embedded';
import { transact } from '../../src/db/transaction';
import { issueResetCode } from '../../src/features/accounts/passwords';
import { buildServer } from '../../src/http/app';
import { newEmail, signUp, visitor } from '../support/people';
import { openShop, photoFrom } from './shop';

const { version } = JSON.parse(readFileSync(new URL('../../../package.json', import.meta.url), 'utf8'));
const target = (extension) => new URL(`releases/${version}.${extension}`, import.meta.url);
if (existsSync(target('backup')))
  throw new Error(`${version} has its fixture. Raise the version first or, if it is not yet released, delete it.`);
const settings = { PUBLIC_URL: 'https://cafe.example' };

const database = await openInMemory();
const { app, services } = await buildServer(readConfig(settings), database);
const server = { origin: await app.listen({ port: 0, host: '127.0.0.1' }) };
const shop = await openShop(server);
const { owner, manager, staff, brandId, storeId, beans, latte, customer, sale } = shop;
const hoursFromNow = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();

const shot = { name: 'Extra shot', priceDeltaMinor: 60, itemId: beans.itemId, qty: 9.5 };
const addonGroups = [{ name: 'Extras', minChoices: 0, maxChoices: 1, options: [shot] }];
const product = await manager.call('updateProduct', { id: latte.id, addonGroups });
const card = await owner.call('createPaymentMethod', { storeId, name: 'Card', type: 'card_terminal' });
await manager.call('createCashEntry', { storeId, kind: 'float', amountMinor: 5000 });
const order = await manager.call(
  'createOrder',
  {
    ...sale,
    employeeId: staff.memberId,
    lines: [{ productId: latte.id, qty: 3, addonOptionIds: [product.addonGroups[0].options[0].id] }],
    payments: [{ methodId: card.id, amountMinor: 1000 }, ...sale.payments],
  },
  { 'idempotency-key': 'till-1' },
);
await manager.call('refundOrder', { id: order.id, lines: [{ lineId: order.lines[0].id, qty: 1 }] });
const online = { slug: shop.storeA.publicSlug, name: 'Guest', phone: '555 0199', lines: sale.lines };
await visitor(server).call('placeOnlineOrder', online);
await manager.call('adjustPoints', { id: customer.id, delta: 5, note: 'Birthday' });
await staff.call('createMovement', { id: beans.id, reason: 'count', counted: 900.25 });
const supplier = await manager.call('createSupplier', { brandId, name: 'Roastery' });
const lines = [{ stockItemId: beans.id, qtyOrdered: 1000, unitCostMinor: 2 }];
const purchase = await manager.call('createPurchaseOrder', { storeId, supplierId: supplier.id, lines });
await manager.call('sendPurchaseOrder', { id: purchase.id });
await manager.call('receivePurchaseOrder', { id: purchase.id, lines: [{ lineId: purchase.lines[0].id, qty: 400 }] });
const hours = { start: hoursFromNow(-8), end: hoursFromNow(-1) };
const shift = await manager.call('createShift', { storeId, memberId: staff.memberId, ...hours });
await manager.call('invite', { brandId, email: newEmail(), role: 'staff', storeIds: [storeId] });
await (await signUp(server, 'Leaver')).call('requestDeletion', {});
await issueResetCode(services, staff.email);
const role = await owner.call('createRole', { brandId, name: 'Cashier', permissions: ['orders.sell'] });
await owner.call('createAssignment', { memberId: staff.memberId, roleId: role.id, storeIds: [storeId] });
await owner.call('createTill', { storeId, name: 'Front till' });
await manager.call('closeDrawer', { storeId, countedMinor: 6000 });
await manager.call('createOrder', { ...sale, createdAt: order.createdAt });
await owner.call('markSoldOut', { id: latte.id, storeId: shop.storeB.id, soldOut: true });

// Only answers that the passing of time does not change.
const days = { from: hoursFromNow(-48).slice(0, 10), to: hoursFromNow(48).slice(0, 10) };
const readings = [];
for (const [route, input] of [
  ['listStores', { brandId }],
  ['listMemberships', { brandId, status: 'active' }],
  ['listAccessLog', { id: brandId }],
  ['listRoles', { brandId }],
  ['listAssignments', { brandId }],
  ['listTills', { storeId }],
  ['listActivity', { id: brandId }],
  ['listDrawerCloses', { storeId }],
  ['listCategories', { brandId }],
  ['getProduct', { id: latte.id }],
  ['listStockItems', { brandId }],
  ['listMovements', { id: beans.id }],
  ['getPurchaseOrder', { id: purchase.id }],
  ['listPaymentMethods', { storeId }],
  ['listCashEntries', { storeId }],
  ['listOrders', { brandId }],
  ['getOrder', { id: order.id }],
  ['getCustomer', { id: customer.id }],
  ['getShift', { id: shift.id }],
  ['getReport', { brandId, ...days }],
  ['listPerformance', { brandId, ...days }],
]) {
  readings.push({ route, input, reply: await owner.call(route, input) });
}

await transact(database, 'begin', async ({ client }) => {
  for (const { name } of await readTables(client)) {
    if ((await client.query(`select from ${name} limit 1`)).rowCount === 0)
      throw new Error(`The fixture has no row in ${name}. Make one in this script.`);
  }
});
await writeBackup(database, createWriteStream(target('backup')));
const sha256 = createHash('sha256')
  .update(await photoFrom(server, shop.photoPath))
  .digest('hex');
const facts = {
  settings,
  owner: owner.email,
  manager: manager.email,
  otherStoreId: shop.storeB.id,
  photo: { path: shop.photoPath, sha256 },
  sale,
  nextNumber: 4,
  readings,
};
writeFileSync(target('json'), `${JSON.stringify(facts, null, 2)}\n`);
await app.close();
await database.close();
