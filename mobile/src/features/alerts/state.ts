import type { MyMembership, StockItem } from '@backoffice/core';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { rightsKey, useSession, type Session } from '@/services/auth/session';
import { deviceStorage } from '@/storage/device';
import { notifier } from './notifier';

interface Alerts {
  isOn: boolean;
  /** The phone does not let the app notify. */
  isBlocked: boolean;
  /** The stock items last seen low, under the rights that they were seen with. */
  announced: Record<string, string[]>;
}

const off: Alerts = { isOn: false, isBlocked: false, announced: {} };

export const useAlerts = create(
  persist<Alerts>(() => off, { name: 'alerts', storage: createJSONStorage(() => deviceStorage), skipHydration: true }),
);

export async function turnAlertsOn(channelName: string): Promise<void> {
  useAlerts.setState({ isBlocked: !(await notifier.askPermission(channelName)), isOn: true });
}

export const turnAlertsOff = (): void => void useAlerts.setState(off);

/** Of all that is low now, the items that were not when last seen. One that has recovered can cross again. */
export function takeCrossings(membership: MyMembership, low: StockItem[]): StockItem[] {
  const key = rightsKey(membership);
  const { announced } = useAlerts.getState();
  const known = new Set(announced[key]);
  const crossed = low.filter(({ id }) => !known.has(id));
  if (crossed.length > 0 || low.length !== known.size)
    useAlerts.setState({ announced: { ...announced, [key]: low.map(({ id }) => id) } });
  return crossed;
}

/** Like the cache, alerts belong to one person and their rights. */
function forgetUnheld({ me }: Session): void {
  const held = me?.memberships.map(rightsKey) ?? [];
  const { isOn, announced } = useAlerts.getState();
  const kept = Object.entries(announced).filter(([key]) => held.includes(key));
  const isLost = me ? kept.length < Object.keys(announced).length : isOn;
  if (!isLost) return;
  useAlerts.setState(me ? { announced: Object.fromEntries(kept) } : off);
  void notifier.dismissAll();
}

async function rereadPermission(): Promise<void> {
  if (useAlerts.getState().isOn) useAlerts.setState({ isBlocked: !(await notifier.hasPermission()) });
}

/** Restores the alerts' state, and keeps it true to the session and the phone's settings. Returns the function that stops it. */
export async function watchAlerts(): Promise<() => void> {
  await useAlerts.persist.rehydrate();
  forgetUnheld(useSession.getState());
  await rereadPermission();
  const stopSession = useSession.subscribe(forgetUnheld);
  const foreground = AppState.addEventListener('change', (state) => void (state === 'active' && rereadPermission()));
  return () => {
    stopSession();
    foreground.remove();
  };
}
