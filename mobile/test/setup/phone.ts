import { mkdtempSync } from 'node:fs';
import { create } from 'zustand';

/** What the phone holds and how its owner answers. The mocks of native modules read and write this. */
export const phone = {
  keychain: new Map(),
  cacheFolder: mkdtempSync(`${process.env.TEST_FOLDER}/cache-`),
  region: 'US',
  allowsNotifications: true,
  notifications: [],
  useLastTap: create(() => ({ response: null })),
};
