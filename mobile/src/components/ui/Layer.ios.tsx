import { useLayoutEffect } from 'react';
import { Keyboard, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { LayerProps } from './Layer';

/**
 * On iOS a Modal is a presented controller, and UIKit drops a presentation or dismissal that overlaps another. Here one
 * sheet often replaces another, or closes together with its question, so they are plain views over the window.
 */
export function Layer({ onClose, children }: LayerProps) {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View className="flex-1" onAccessibilityEscape={onClose}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
