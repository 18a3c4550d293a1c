import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { useAlerts } from '@/features/alerts/state';
import { queryClient } from '@/services/api/cache';
import { useSession } from '@/services/auth/session';
import { createBusiness } from '../../../server/test/support/people';
import { createStock } from '../../../server/test/support/sales';
import { enterAs, launch, quit, returnToApp, see, seeHeading, server, settle, tap } from '../setup/app';
import { phone } from '../setup/phone';

let business;
beforeEach(async () => void (business = await createBusiness(server)));

const stock = (name, onHand, fields = {}) =>
  createStock(business, { name, onHand, unit: 'g', reorderLevel: 50, ...fields });
const count = ({ id }, counted) => business.owner.call('createMovement', { id, reason: 'count', counted });
const titles = () => phone.notifications.map(({ content }) => content.title);
const expectAlerts = (...expected) => waitFor(() => expect(titles()).toEqual(expected));
const tapAlert = (request) => act(() => phone.useLastTap.setState({ response: { notification: { request } } }));

/** Does now what the next poll would, and waits until the app has taken in the reply. */
async function poll() {
  await settle();
  await queryClient.refetchQueries({ type: 'active' });
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}

async function turnAlertsOn() {
  await tap('Settings', 'tab');
  await tap('Low-stock alerts', 'switch');
  await screen.findByRole('switch', { name: 'Low-stock alerts', checked: true });
}

test('permission is asked on enabling, and an item alerts once for each crossing, across restarts', async () => {
  const beans = await stock('Beans', 100);
  await enterAs(business.staff);
  await settle();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await turnAlertsOn();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);

  await count(beans, 46);
  await poll();
  expect(phone.notifications).toMatchObject([
    { content: { title: 'Low stock: Beans', body: '46 g left' }, trigger: null },
  ]);

  await count(beans, 20);
  await quit();
  launch();
  await screen.findByRole('tab', { name: 'Home' });
  await poll();
  expect(titles()).toHaveLength(1);

  await count(beans, 51);
  await poll();
  await count(beans, 50);
  await poll();
  expect(titles()).toEqual(['Low stock: Beans', 'Low stock: Beans']);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a tap opens the item, also when it starts the app', async () => {
  await stock('Beans', 46);
  await enterAs(business.staff);
  await turnAlertsOn();
  await expectAlerts('Low stock: Beans');
  tapAlert(phone.notifications[0]);
  await seeHeading('Beans');
  expect(phone.useLastTap.getState().response).toBeNull();

  await quit();
  tapAlert(phone.notifications[0]);
  launch();
  await seeHeading('Beans');
});

test('several crossings make one alert, which opens the inventory of their store', async () => {
  for (const name of ['Cups', 'Milk']) await stock(name, 1, { storeId: business.storeB.id });
  await enterAs(business.owner, 'Airport');
  await turnAlertsOn();
  await expectAlerts('Low stock: 2 items');
  expect(phone.notifications[0].content.body).toBe('Cups, Milk');
  tapAlert(phone.notifications[0]);
  await seeHeading('Inventory');
  await see('Milk');
  expect(useSession.getState().storeId).toBe(business.storeB.id);
});

test('a refusal is explained with a link to settings, and allowing it there starts the alerts', async () => {
  await stock('Beans', 46);
  phone.allowsNotifications = false;
  await enterAs(business.staff);
  await turnAlertsOn();
  await see('Notifications are off for this app');
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await poll();
  expect(titles()).toEqual([]);

  phone.allowsNotifications = true;
  await returnToApp();
  await expectAlerts('Low stock: Beans');
});

test('when the phone rejects its notification calls, the app shows the alert itself and still starts whole', async () => {
  const beans = await stock('Beans', 100);
  await enterAs(business.staff);
  await turnAlertsOn();
  phone.broken = ['notifications'];
  await count(beans, 46);
  await poll();
  await see('Low stock: Beans');

  await quit();
  launch();
  await tap('Settings', 'tab');
  await see('Notifications are off for this app');
  await tap('Low-stock alerts', 'switch');
  await turnAlertsOn();
  await business.staff.call('signOut', { everywhere: true });
  await returnToApp();
  await see(/You were signed out/);
});

test('the cache raises no alert', async () => {
  const beans = await stock('Beans', 46);
  await enterAs(business.staff);
  await turnAlertsOn();
  await expectAlerts('Low stock: Beans');
  await tap('Low-stock alerts', 'switch');
  await count(beans, 500);
  await turnAlertsOn();
  await poll();
  expect(titles()).toHaveLength(1);
});

test('alerts cover only the person’s stores, and go with their rights and their sign-in', async () => {
  const { owner, staff, storeB } = business;
  const beans = await stock('Beans', 46);
  await stock('Cups', 1, { storeId: storeB.id });
  await enterAs(staff);
  await turnAlertsOn();
  await expectAlerts('Low stock: Beans');

  await owner.call('updateMembership', { id: staff.memberId, storeIds: [storeB.id] });
  await returnToApp();
  await expectAlerts('Low stock: Cups');
  expect(await AsyncStorage.getItem('alerts')).not.toContain(beans.id);

  await tap('OK');
  await tap('Settings', 'tab');
  await tap('Sign out');
  await expectAlerts();
  expect(useAlerts.getState()).toEqual(useAlerts.getInitialState());
});
