import { create } from 'zustand';
import type { NoticeText } from './notice';

export interface Toast extends NoticeText {
  onPress?: () => void;
}

export const useShownToast = create<{ toast?: Toast }>(() => ({}));

export const toast = (shown: Toast): void => useShownToast.setState({ toast: { tone: 'green', ...shown } });
