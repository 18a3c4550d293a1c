import { useLayoutEffect, type ComponentType, type Context, type PropsWithChildren } from 'react';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { LayerProps } from './layer';

// What a Modal puts around its content, missing from the types. Without them a list in the layer counts as a part of
// the list or page that opened it, and may not scroll.
const OutsideLists = (Modal as unknown as { Context: ComponentType<PropsWithChildren> }).Context;
const EnclosingScroll = (ScrollView as unknown as { Context: Context<null> }).Context;

/**
 * On iOS a Modal is a presented controller, and UIKit drops a presentation or dismissal that overlaps another. Here one
 * sheet often replaces another, or closes together with its question, so they are plain views over the window.
 */
export function Layer({ onClose, opensSystemSheet, children }: LayerProps) {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  const content = (
    // A collapsed view would not hear VoiceOver's escape gesture.
    <View className="flex-1" collapsable={false} onAccessibilityEscape={onClose}>
      {children}
    </View>
  );
  return opensSystemSheet ? (
    <Modal transparent onRequestClose={onClose}>
      {content}
    </Modal>
  ) : (
    <FullWindowOverlay>
      <OutsideLists>
        <EnclosingScroll value={null}>{content}</EnclosingScroll>
      </OutsideLists>
    </FullWindowOverlay>
  );
}
