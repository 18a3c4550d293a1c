import { Linking, Platform } from 'react-native';
import { useSession } from './session';

function follow(url: string | null): void {
  const [, id, code] = /[#?]invite=([\da-f-]{36})&code=([\w-]+)/i.exec(url ?? '') ?? [];
  if (!id) return;
  useSession.setState({ invite: { id, code } });
  // Keeps the code out of the browser's history.
  if (Platform.OS === 'web') history.replaceState(null, '', location.pathname);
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
