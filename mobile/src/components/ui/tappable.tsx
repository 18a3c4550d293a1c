import { useEffect, useId, useState } from 'react';
import { Pressable, View, type GestureResponderEvent, type PressableProps } from 'react-native';
import { create } from 'zustand';

/** A second tap this soon and this near is the first one's echo, whatever has appeared under the finger. */
const ECHO_MS = 400;
const ECHO_REACH = 24;

interface Tap {
  control: string;
  x: number;
  y: number;
  /** When the finger lifted, which on a slow phone can be long before the app hears of it. */
  at: number;
}

const useLastTap = create<{ tap?: Tap }>(() => ({}));

/** A press by keyboard or screen reader has no place, and is no tap. */
function tapOf(control: string, event: GestureResponderEvent | undefined): Tap | undefined {
  if (!event?.nativeEvent?.pageX) return undefined;
  const { pageX: x, pageY: y, timestamp = event.timeStamp } = event.nativeEvent;
  return { control, x, y, at: timestamp };
}

const isEcho = (tap: Tap, last: Tap): boolean =>
  tap.at - last.at < ECHO_MS &&
  (tap.control === last.control || Math.hypot(tap.x - last.x, tap.y - last.y) < ECHO_REACH);

interface Props extends Omit<PressableProps, 'onPress'> {
  onPress?: () => unknown;
  /** Counts every tap, as a stepper does. */
  repeats?: boolean;
}

/** What every control is built on, so that a double tap is one action. */
export function Tappable({ onPress, repeats, ...pressable }: Props) {
  const control = useId();
  function press(event?: GestureResponderEvent) {
    const [tap, last] = [tapOf(control, event), useLastTap.getState().tap];
    if (tap && last && isEcho(tap, last)) return;
    useLastTap.setState({ tap: repeats ? undefined : tap });
    onPress?.();
  }
  return <Pressable {...pressable} onPress={onPress && press} />;
}

/** Keeps the echo off what is no `Tappable`, such as a text box, which would raise the keyboard. */
export function TapShield() {
  const tap = useLastTap((last) => last.tap);
  const [passed, setPassed] = useState<Tap>();
  useEffect(() => {
    if (!tap) return;
    const timer = setTimeout(() => setPassed(tap), ECHO_MS);
    return () => clearTimeout(timer);
  }, [tap]);
  if (!tap || tap === passed) return null;
  const side = ECHO_REACH * 2;
  return (
    <View
      collapsable={false}
      style={{ position: 'absolute', left: tap.x - ECHO_REACH, top: tap.y - ECHO_REACH, width: side, height: side }}
    />
  );
}
