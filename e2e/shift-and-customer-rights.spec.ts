import { expect } from '@playwright/test';
import { joinWithRights } from '../server/test/support/people';
import { enterStore, see, tabsOf, tap } from './app';
import { rows, test } from './shop';

const today = () => new Date().toISOString().slice(0, 10);
const schedule = ({ owner }, { memberId }, { id: storeId }, from, to) =>
  owner.call('createShift', { storeId, memberId, start: `${today()}T${from}:00Z`, end: `${today()}T${to}:00Z` });

function watchRefusals(page) {
  const refused = [];
  page.on('response', (response) => response.status() === 403 && refused.push(response.url()));
  return refused;
}

const shownAmong = async (page, labels) => {
  const counts = await Promise.all(
    labels.map((label) => page.getByLabel(label).or(page.getByText(label)).filter({ visible: true }).count()),
  );
  return labels.filter((_, index) => counts[index] > 0);
};

for (const [right, onShifts, onCustomers] of [
  [undefined, []],
  ['shifts.read', ['Sofia Staff']],
  ['shifts.edit', ['Sofia Staff', 'New shift', 'Copy week']],
  ['customers.read', [], []],
  ['customers.add', [], ['Add customer']],
  ['customers.edit', [], ['Add customer', 'Edit customer', 'Adjust points']],
  ['customers.history', [], ['Total spend']],
])
  test(`with ${right ?? 'no right'} alone, Shifts, Customers and Settings offer only what works`, async ({
    page,
    business,
  }) => {
    await schedule(business, business.staff, business.storeA, '09:00', '17:00');
    await business.owner.call('createCustomer', { brandId: business.brandId, name: 'Ana Pérez' });
    const refused = watchRefusals(page);
    await enterStore(page, await joinWithRights(business, right ? [right] : []));
    await tap(page, 'Settings', 'tab');
    await see(page, 'Sign out');
    expect(await shownAmong(page, ['Low-stock alerts', 'Cash drawer', 'Store details', 'Profile'])).toEqual([
      'Profile',
    ]);
    expect((await tabsOf(page)).includes('Customers')).toBe(!!onCustomers);

    await tap(page, 'Shifts', 'tab');
    await see(page, /h scheduled/);
    expect(await shownAmong(page, ['Sofia Staff', 'New shift', 'Copy week'])).toEqual(onShifts);
    if (onShifts.includes('New shift')) {
      await tap(page, /Sofia Staff 9:00/);
      await tap(page, /^Team member:/);
      await tap(page, 'Marco Manager', 'radio');
      await tap(page, 'Save');
      await expect(rows(page, 'Marco Manager 8 h')).toBeVisible();
    }
    if (onCustomers) {
      await tap(page, 'Customers', 'tab');
      await see(page, 'Ana Pérez');
      const onList = await shownAmong(page, ['Add customer']);
      await tap(page, /Ana Pérez/);
      await see(page, 'Marketing consent');
      const onDetail = await shownAmong(page, ['Edit customer', 'Adjust points', 'Erase customer', 'Total spend']);
      expect([...onList, ...onDetail]).toEqual(onCustomers);
    }
    expect(refused).toEqual([]);
  });

test('someone who is staff in one store and manager in another sees each as that', async ({ page, business }) => {
  const { owner, staff, storeA, storeB } = business;
  await owner.call('createAssignment', { memberId: staff.memberId, role: 'manager', storeIds: [storeB.id] });
  await schedule(business, staff, storeA, '06:00', '09:00');
  await schedule(business, owner, storeB, '09:00', '17:00');
  const refused = watchRefusals(page);
  await enterStore(page, staff);
  await expect(rows(page, /^Beach/)).toContainText('Manager');
  await expect(rows(page, /^Airport/)).toContainText('Staff');

  await tap(page, /^Airport/);
  await tap(page, 'Shifts', 'tab');
  await see(page, /^3 h scheduled/);
  await expect(rows(page, /shift|Copy/)).toHaveCount(0);

  await tap(page, 'Home', 'tab');
  await tap(page, /^Switch store/);
  await tap(page, /^Beach/);
  await tap(page, 'Shifts');
  await tap(page, 'New shift');
  await tap(page, /^Team member:/);
  await see(page, 'Manager in Beach');
  await tap(page, 'Sofia Staff', 'radio');
  await tap(page, 'Save');
  await see(page, '16 h scheduled');
  expect(refused).toEqual([]);
});
