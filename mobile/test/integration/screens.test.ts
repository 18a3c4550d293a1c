import { CommonActions } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { layoutFor } from '@/navigation/layout';
import { screens } from '@/navigation/screens';
import { navigator } from '@/navigation/use-open';
import { useSession } from '@/services/auth/session';
import { createBusiness, signUp } from '../../../server/test/support/people';
import { createStockedProduct, sell } from '../../../server/test/support/sales';
import { complaints, enterAs, launch, server, settle, signIn, tap } from '../setup/app';

let business;
const paramsOf = {};

beforeAll(async () => {
  business = await createBusiness(server, { timezone: 'America/Costa_Rica' });
  const { owner, brandId, storeA } = business;
  const { product, stock } = await createStockedProduct(business);
  const customer = await owner.call('createCustomer', { brandId, name: 'Ana' });
  const sale = await sell(business, product, { customerId: customer.id });
  const records = { ...business, storeId: storeA.id, product, stock, customer, sale };
  const folder = join(__dirname, 'screen-params');
  for (const file of readdirSync(folder))
    Object.assign(paramsOf, await jest.requireActual(join(folder, file)).params(records));
});

const tabs = () => screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel.split(',')[0]);
const registered = () => navigator.getRootState().routeNames;
const screensFor = (access) => Object.keys(screens).filter((name) => screens[name].access === access);

async function expectDrawn(name) {
  await settle();
  // No layout happens here, and a chart draws nothing until it has a width.
  for (const chart of screen.queryAllByRole('img'))
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  expect({
    name: navigator.getCurrentRoute()?.name,
    failures: screen.queryAllByText(/Couldn't load this|Something went wrong/).length,
    complaints: complaints.splice(0),
  }).toEqual({ name, failures: 0, complaints: [] });
}

/** Draws each screen that the session has, with the phone's own files and real data. */
async function visitEveryScreen() {
  const layout = layoutFor(useSession.getState(), screens);
  for (const name of layout.tabs) {
    act(() => navigator.navigate('Tabs', { screen: name }));
    await expectDrawn(name);
  }
  for (const name of layout.stack) {
    act(() => navigator.dispatch(CommonActions.reset({ routes: [{ name, params: paramsOf[name] }] })));
    await expectDrawn(name);
  }
  return [...layout.tabs, ...layout.stack];
}

test('an owner has every screen of a brand, and each one draws', async () => {
  await enterAs(business.owner, 'Airport');
  expect(tabs()).toEqual(['Home', 'Orders', 'Inventory', 'Team', 'Settings']);
  const outside = ['signedOut', 'invited', 'awaitingDeletion'].flatMap(screensFor);
  expect([...(await visitEveryScreen()), ...outside].sort()).toEqual(Object.keys(screens).sort());
});

test('a manager has the same tabs, without the owner’s settings', async () => {
  await enterAs(business.manager);
  expect(tabs()).toEqual(['Home', 'Orders', 'Inventory', 'Team', 'Settings']);
  expect(registered()).toEqual(expect.arrayContaining(['Reports', 'Purchasing', 'Catalog', 'CashDrawer', 'Invite']));
  for (const name of ['PaymentMethods', 'OrderFlow', 'BrandDetails', 'StoreForm', 'AccessLog'])
    expect(registered()).not.toContain(name);
  await tap(/^Reports/);
  await expectDrawn('Reports');
});

test('staff have their own tabs and no screen of money, and each one draws', async () => {
  await enterAs(business.staff);
  expect(tabs()).toEqual(['Home', 'Shifts', 'Inventory', 'Customers', 'Settings']);
  for (const name of ['Reports', 'Purchasing', 'Catalog', 'CashDrawer', 'Orders', 'Team', 'StockItemForm']) {
    expect(registered()).not.toContain(name);
    expect(screen.queryByRole('button', { name })).toBeNull();
  }
  await visitEveryScreen();
});

test('the screens before sign-in draw', async () => {
  launch();
  await screen.findByLabelText('Server address');
  expect(await visitEveryScreen()).toEqual(screensFor('signedOut'));
});

test.each([
  [
    'invited',
    'Accept',
    ({ email }) =>
      business.owner.call('invite', {
        brandId: business.brandId,
        email,
        role: 'staff',
        storeIds: [business.storeA.id],
      }),
  ],
  ['awaitingDeletion', /Sign out/, (person) => person.call('requestDeletion', {})],
])('the screens of someone %s draw', async (access, button, arrange) => {
  const person = await signUp(server);
  await arrange(person);
  launch();
  await signIn(person);
  await screen.findByRole('button', { name: button });
  expect(await visitEveryScreen()).toEqual(screensFor(access));
});
