import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { KeyValueStore } from './types';

export const deviceStorage: KeyValueStore = AsyncStorage;

const thisPhoneOnly = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secretStorage: KeyValueStore = {
  getItem: (key) => SecureStore.getItemAsync(key, thisPhoneOnly),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, thisPhoneOnly),
  // A keychain that refuses must not stop a start or a sign-out. Each start without a session tries again.
  removeItem: (key) => SecureStore.deleteItemAsync(key, thisPhoneOnly).catch(() => undefined),
};
