import { Linking, Platform } from 'react-native';
import { serverAddress, useServerAddress } from '@/config/server-address';
import { accessEvents } from './events';
import { useSession } from './session';

export const installedAppLink = (invite: string, code: string, server: string): string =>
  `backoffice://join?${new URLSearchParams({ invite, code, server }).toString()}`;

function follow(url: string | null): void {
  const fields = new URLSearchParams(url?.replace(/^.*[#?]/, ''));
  const [id, code, server] = [fields.get('invite'), fields.get('code'), fields.get('server')];
  if (!id || !code) return;
  // Keeps the code out of the browser's history.
  if (Platform.OS === 'web') history.replaceState(null, '', location.pathname);
  // Anyone can write a link, so one never redirects an app that has its server, and the passwords typed into it.
  if (server && !serverAddress()) useServerAddress.setState({ typed: server });
  useSession.setState(({ linkCodes }) => ({
    invite: { id, openedAt: Date.now() },
    linkCodes: { ...linkCodes, [id]: code },
  }));
  // The invitation may be newer than the last reading.
  accessEvents.onDoubt();
}

export async function watchInviteLinks(): Promise<() => void> {
  if (Platform.OS === 'web') {
    const followAddress = () => follow(location.href);
    followAddress();
    addEventListener('hashchange', followAddress);
    return () => removeEventListener('hashchange', followAddress);
  }
  follow(await Linking.getInitialURL());
  const links = Linking.addEventListener('url', ({ url }) => follow(url));
  return () => links.remove();
}
