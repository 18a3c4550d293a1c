import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, fireEvent, render, screen, configure, waitFor } from '@testing-library/react-native';
import { format } from 'node:util';
import { AppState } from 'react-native';
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
import { App } from '@/app';
// Compiled now, so that no test's wait runs out while Jest compiles a deferred part.
import '@/signed-in-app';
import '@/components/draggable-list';
import '@/features/reports/components/sales-chart';
import { useServerAddress } from '@/config/server-address';
import { useAlerts } from '@/features/alerts/state';
import { queryClient } from '@/services/api/cache';
import { useConnection } from '@/services/api/connection';
import { useAccessNews } from '@/services/auth/access-changes';
import { useSession } from '@/services/auth/session';
import { forgetTokens } from '@/services/auth/tokens';
import { PASSWORD } from '../../../server/test/support/people';
import { phone } from './phone';

export const server = { origin: process.env.TEST_SERVER_ORIGIN };

injectData(JSON.parse(process.env.TEST_STYLES));
configure({ asyncUtilTimeout: 15_000 });

export const tap = async (name, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
export const fill = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
export const see = (text) => screen.findAllByText(text);
export const seeHeading = (name) => screen.findAllByRole('heading', { name });
export const settle = () => waitFor(() => expect(queryClient.isFetching()).toBe(0));

/** Calls the listeners that the app still has on one of React Native's mocked emitters. */
export const emit = ({ addEventListener: { mock } }, type, event) =>
  act(async () => {
    const isLive = (index) => mock.results[index].value.remove.mock.calls.length === 0;
    mock.calls.forEach(([name, listener], index) => name === type && isLive(index) && listener(event));
  });

export async function returnToApp() {
  await emit(AppState, 'change', 'background');
  await emit(AppState, 'change', 'active');
}

export const launch = () => render(<App />);

/** Ends the app as the system would: its memory is lost, and its disk and keychain stay. */
export async function quit() {
  await cleanupAsync();
  const disk = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const secrets = [...phone.keychain];
  await forgetTokens();
  queryClient.clear();
  for (const store of [useSession, useAlerts, useConnection, useAccessNews])
    store.setState(store.getInitialState(), true);
  await AsyncStorage.multiSet(disk);
  for (const [key, value] of secrets) phone.keychain.set(key, value);
}

export async function signIn({ email }, password = PASSWORD) {
  await fill('Email', email);
  await fill('Password', password);
  await tap('Sign in');
}

/** Starts the app and goes as far as Home. An owner has a store to choose on the way. */
export async function enterAs(person, store = undefined) {
  launch();
  await signIn(person);
  await tap(/Corner Café/);
  if (store) await tap(new RegExp(store));
  await screen.findByRole('tab', { name: 'Home' });
}

/** What the app has written to the console. Anything left here fails the test. */
export const complaints = [];

// Compiling the app can outlast the server's idle connections, and Node needs a moment to hear that they have closed.
beforeAll(() => new Promise((resolve) => setTimeout(resolve, 50)));

beforeEach(() => {
  // Replies come from a real server, whenever they come, so no act() can enclose them.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  for (const level of ['error', 'warn', 'log'])
    console[level] = (...parts) => complaints.push(format(...parts).slice(0, 2000));
  useServerAddress.setState({ typed: server.origin });
});

afterEach(async () => {
  await quit();
  await AsyncStorage.clear();
  phone.keychain.clear();
  Object.assign(phone, { allowsNotifications: true, notifications: [], broken: [] });
  jest.clearAllMocks();
  expect(complaints.splice(0)).toEqual([]);
});
