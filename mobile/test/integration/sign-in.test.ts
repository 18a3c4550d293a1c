import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { useServerAddress } from '@/config/server-address';
import { installedAppLink } from '@/services/auth/invite-links';
import { createBusiness, signUp } from '../../../server/test/support/people';
import { createStock } from '../../../server/test/support/sales';
import { emit, enterAs, launch, quit, returnToApp, see, seeHeading, server, signIn, tap } from '../setup/app';
import { phone } from '../setup/phone';

const OFFLINE = 'Offline – showing last synced data';
const disk = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
const realFetch = fetch;
let business;

beforeAll(async () => {
  business = await createBusiness(server);
  await createStock(business, { name: 'Beans' });
});
afterEach(() => void (globalThis.fetch = realFetch));

async function enterAndSync(person) {
  await enterAs(person);
  await waitFor(async () => expect(await disk()).toContain('Beans'));
}

test('a wrong password shows on the form, and the right one leaves only a refresh token, in the keychain', async () => {
  launch();
  await signIn(business.staff, 'not the password');
  await see("Couldn't sign in");
  expect(phone.keychain.size).toBe(0);

  await signIn(business.staff);
  await see('Corner Café');
  expect([...phone.keychain.keys()]).toEqual(['refreshToken']);
  expect(await disk()).not.toContain(phone.keychain.get('refreshToken'));
  expect(await disk()).not.toMatch(/eyJ[\w-]+\./);
});

test('an unreachable server keeps the sign-in and the cache through a restart, and the app recovers alone', async () => {
  await enterAndSync(business.staff);
  await quit();
  await createStock(business, { name: 'Cups' });
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
  launch();
  await tap('Inventory', 'tab');
  await see(OFFLINE);
  await see('Beans');
  expect(phone.keychain.has('refreshToken')).toBe(true);

  globalThis.fetch = realFetch;
  await see('Cups');
  expect(screen.queryByText(OFFLINE)).toBeNull();
});

test('airplane mode shows the banner without waiting for a call to fail', async () => {
  await enterAndSync(business.staff);
  const [[tellApp]] = NetInfo.addEventListener.mock.calls;
  globalThis.fetch = () => new Promise(() => undefined);
  act(() => tellApp({ isConnected: false }));
  await see(OFFLINE);
  act(() => tellApp({ isConnected: true }));
  expect(screen.queryByText(OFFLINE)).toBeNull();
});

test('a refused refresh signs out, says so, and erases the cache', async () => {
  await enterAndSync(business.manager);
  await business.manager.call('signOut', { everywhere: true });
  await returnToApp();
  await see(/You were signed out/);
  expect(phone.keychain.size).toBe(0);
  await waitFor(async () => expect(await disk()).not.toMatch(/Beans|Marco/));
});

test('a keychain that rejects its calls signs out cleanly, and the app is whole once it answers', async () => {
  await enterAndSync(business.staff);
  await quit();
  phone.broken = ['keychain'];
  launch();
  await signIn(business.staff);
  await see("Couldn't sign in");
  expect(await disk()).not.toMatch(/Beans|Sofia/);

  phone.broken = [];
  await signIn(business.staff);
  await tap(/Corner Café/);
  await waitFor(async () => expect(await disk()).toContain('Beans'));

  phone.broken = ['keychain'];
  await tap('Settings', 'tab');
  await tap('Sign out');
  await see('Welcome back');
  await quit();
  phone.broken = [];
  launch();
  await see('Welcome back');
  expect(phone.keychain.size).toBe(0);
});

describe('an invitation link', () => {
  async function invite() {
    const person = await signUp(server);
    const { brandId, storeA, owner } = business;
    const send = async () => {
      const { id, code } = await owner.call('invite', {
        brandId,
        email: person.email,
        role: 'staff',
        storeIds: [storeA.id],
      });
      return installedAppLink(id, code, server.origin);
    };
    return { person, send };
  }

  async function acceptWithoutTyping() {
    await seeHeading('Accept invite');
    await tap('Accept');
    await screen.findByRole('tab', { name: 'Shifts' });
  }

  test('that starts the app waits through sign-in, with its server and code filled in', async () => {
    const { person, send } = await invite();
    useServerAddress.setState({ typed: undefined });
    Linking.getInitialURL.mockResolvedValueOnce(await send());
    launch();
    await see(/with the invited address/);
    await signIn(person);
    await acceptWithoutTyping();
  });

  test('opens in an app that is running and signed in', async () => {
    const { person, send } = await invite();
    launch();
    await signIn(person);
    await see('Create your first brand');
    await emit(Linking, 'url', { url: await send() });
    await acceptWithoutTyping();
  });
});
