import { create } from 'zustand';
import type { NoticeText } from './notice';

export interface Toast extends NoticeText {
  onPress?: () => void;
}

export const useShownToast = create<{ toast?: Toast }>(() => ({}));

export const toast = (shown: Toast): void => useShownToast.setState({ toast: { tone: 'green', ...shown } });

/** Of the screen in view. A toast slides out beneath its header. */
export const useHeaderHeight = create(() => ({ height: 0 }));
