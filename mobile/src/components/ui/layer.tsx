import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';

export interface LayerProps {
  label: string;
  /** Android's back button, a browser's Escape key and VoiceOver's escape gesture call it. */
  onClose: () => void;
  /** Hides it from a browser's screen reader. A phone's reads only the top layer anyway. */
  isCovered?: boolean;
  /** Needed to open the share sheet or the photo picker from it: iOS would show them behind an ordinary layer. */
  opensSystemSheet?: boolean;
  children: ReactNode;
}

/** Draws a sheet or a dialog over the whole app. */
export const Layer = ({ label, onClose, isCovered, children }: LayerProps) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    animationType={Platform.OS === 'web' ? 'none' : 'fade'}
    onRequestClose={onClose}
    aria-label={label}
    aria-hidden={Platform.OS === 'web' && isCovered}
  >
    {children}
  </Modal>
);
