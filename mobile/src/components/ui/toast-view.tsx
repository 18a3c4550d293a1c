import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform, View } from 'react-native';
import { Notice } from './notice';
import { Tappable } from './tappable';
import { useShownToast } from './toast';

const SLIDE_MS = 200;
const hideToast = () => useShownToast.setState({ toast: undefined });

export function ToastView({ top }: { top: number }) {
  const { toast } = useShownToast();
  const [position] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.title);
    const slideTo = (toValue: number) =>
      Animated.timing(position, { toValue, duration: SLIDE_MS, useNativeDriver: Platform.OS !== 'web' });
    position.setValue(0);
    slideTo(1).start();
    const leave = () => slideTo(0).start(({ finished }) => finished && hideToast());
    const timer = setTimeout(leave, toast.tone === 'green' ? 2500 : 7000);
    return () => clearTimeout(timer);
  }, [toast, position]);
  if (!toast) return null;
  const notice = (
    <View className="rounded-2xl bg-card shadow-lg shadow-ink/20">
      <Notice {...toast} />
    </View>
  );
  const { onPress } = toast;
  const translateY = position.interpolate({ inputRange: [0, 1], outputRange: [-160, 0] });
  return (
    // Unless it leads somewhere, taps go through to what is beneath.
    <View
      className="absolute inset-x-0 overflow-hidden px-4 pb-5 pt-2"
      style={{ top, pointerEvents: onPress ? 'auto' : 'none' }}
    >
      <Animated.View style={{ transform: [{ translateY }] }}>
        {onPress ? (
          <Tappable
            role="button"
            aria-label={[toast.title, toast.detail].filter(Boolean).join('. ')}
            onPress={() => [hideToast(), onPress()]}
          >
            {notice}
          </Tappable>
        ) : (
          notice
        )}
      </Animated.View>
    </View>
  );
}
