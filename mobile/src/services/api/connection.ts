import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

export const useConnection = create(() => ({ hasNetwork: true, reachesServer: true }));

export const isOnline = (state = useConnection.getState()): boolean => state.hasNetwork && state.reachesServer;

export const useIsOnline = (): boolean => useConnection(isOnline);

/** Follows the network, and pauses queries while the server is out of reach. Returns the function that stops it. */
export function watchConnection(): () => void {
  // NetInfo would otherwise poll a third party's server. Ours is the only one that matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) => useConnection.subscribe((state) => setOnline(isOnline(state))));
  return NetInfo.addEventListener(({ isConnected }) => useConnection.setState({ hasNetwork: isConnected !== false }));
}
