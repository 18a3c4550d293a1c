import { create } from 'zustand';
import { toast, useShownToast } from '@/components/ui/toast';
import type { AlertTarget, Notifier } from './types';

const useTapped = create<{ target?: AlertTarget }>(() => ({}));
let openLatest: (() => void) | undefined;

/** A browser shows the alert inside the app, which needs no permission. */
export const notifier: Notifier = {
  askPermission: async () => true,
  hasPermission: async () => true,
  async show({ title, body, target }) {
    openLatest = () => useTapped.setState({ target });
    toast({ tone: 'amber', title, detail: body, onPress: openLatest });
  },
  async dismissAll() {
    if (openLatest && useShownToast.getState().toast?.onPress === openLatest)
      useShownToast.setState({ toast: undefined });
  },
  useTap: () => useTapped().target,
  clearTap: () => useTapped.setState({ target: undefined }),
};
