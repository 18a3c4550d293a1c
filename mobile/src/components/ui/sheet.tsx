import { useId, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Layer, type LayerProps } from './layer';
import { Overlays, useIsCovered } from './overlays';
import { Scroller, type ScrollerProps } from './scroller';
import { Tappable } from './tappable';
import { Text } from './text';

const ROOM_FOR_TOAST = 140;

export interface SheetProps extends Pick<LayerProps, 'opensSystemSheet'> {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** For content that scrolls itself, such as a list. */
  holdsList?: boolean;
}

/** A bottom sheet. Render it only while it is open. */
export function Sheet({
  title,
  onClose,
  children,
  footer,
  holdsList,
  opensSystemSheet,
  submitCount,
}: SheetProps & ScrollerProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const id = useId();
  const isCovered = useIsCovered(id);
  const [roomAbove, setRoomAbove] = useState(0);
  const [titleHeight, setTitleHeight] = useState(0);
  return (
    <Layer label={title} onClose={onClose} isCovered={isCovered} opensSystemSheet={opensSystemSheet}>
      <KeyboardAvoidingView behavior="padding" className="flex-1 justify-end bg-ink/50">
        <Tappable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          onLayout={({ nativeEvent }) => setRoomAbove(nativeEvent.layout.height)}
          className="grow"
          style={{ minHeight: top + 24 }}
        />
        <View className="shrink rounded-t-3xl bg-card" style={{ paddingBottom: bottom }}>
          <View
            onLayout={({ nativeEvent }) => setTitleHeight(nativeEvent.layout.height)}
            className="flex-row items-center gap-3 border-b border-line py-3 pl-5 pr-4"
          >
            <Text kind="title" role="heading" numberOfLines={2} className="flex-1">
              {title}
            </Text>
            <IconButton kind="soft" icon="close" label={t('close')} onPress={onClose} />
          </View>
          {holdsList ? (
            children
          ) : (
            <Scroller submitCount={submitCount} contentContainerClassName="gap-4 p-5">
              {children}
            </Scroller>
          )}
          {footer ? <View className="gap-3 border-t border-line px-5 py-3">{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
      <Overlays id={id} toastTop={roomAbove - top > ROOM_FOR_TOAST ? top : roomAbove + titleHeight} />
    </Layer>
  );
}
