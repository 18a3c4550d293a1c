import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceStorage } from '@/storage/device';

/** A browser talks to the server that it came from. A phone is told where its server is. */
export const isServerChosen = Platform.OS !== 'web';

/** The origin in a typed address, or undefined if it is unusable. Only a development build may use plain HTTP. */
export function readServerAddress(typed: string): string | undefined {
  const [, scheme = 'https', host] =
    /^(?:(https?):\/\/)?([a-z0-9.-]+(?::\d+)?)(?:\/.*)?$/.exec(typed.trim().toLowerCase()) ?? [];
  return host && (scheme === 'https' || __DEV__) ? `${scheme}://${host}` : undefined;
}

export const useServerAddress = create(
  persist<{ typed?: string }>(() => ({}), {
    name: 'server',
    storage: createJSONStorage(() => deviceStorage),
    skipHydration: true,
  }),
);

export function serverAddress(): string | undefined {
  if (!isServerChosen) return location.origin;
  return readServerAddress(useServerAddress.getState().typed ?? String(process.env.EXPO_PUBLIC_API_URL ?? ''));
}

/** The full address of a path on the server, such as a `photoUrl`. */
export const onServer = (path: string): string => `${serverAddress()}${path}`;
