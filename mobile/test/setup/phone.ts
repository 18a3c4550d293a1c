import { mkdtempSync } from 'node:fs';
import { create } from 'zustand';

/** What the phone holds and how its owner answers. The mocks of native modules read and write this. */
export const phone = {
  keychain: new Map(),
  cacheFolder: mkdtempSync(`${process.env.TEST_FOLDER}/cache-`),
  region: 'US',
  allowsNotifications: true,
  notifications: [],
  /** The parts, such as 'keychain', whose every call is rejected. */
  broken: [],
  useLastTap: create(() => ({ response: null })),
};

/** What an Expo module rejects with. */
export const nativeError = (code) => Object.assign(new Error('Call to function has been rejected.'), { code });

export const unlessBroken = (part, calls) =>
  Object.fromEntries(
    Object.entries(calls).map(([name, call]) => [
      name,
      jest.fn(async (...values) => {
        if (phone.broken.includes(part)) throw nativeError('ERR_UNEXPECTED');
        return call(...values);
      }),
    ]),
  );
