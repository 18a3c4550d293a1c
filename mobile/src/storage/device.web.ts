import type { KeyValueStore } from './types';

// A browser may be shared, so nothing outlives the tab.
export const deviceStorage: KeyValueStore = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

export const secretStorage = deviceStorage;
