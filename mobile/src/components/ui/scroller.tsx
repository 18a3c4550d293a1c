import { createContext, useContext, useEffect, useRef, useState, type RefObject } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

/** Leaves room above an error for its field and label. */
const ROOM_ABOVE = 110;

const ShownErrors = createContext<Set<View> | undefined>(undefined);

/** The ref for a field's error, by which the `Scroller` around it finds it. */
export function useErrorMark(isShown: boolean) {
  const shown = useContext(ShownErrors);
  const mark = useRef<View>(null);
  useEffect(() => {
    const view = mark.current;
    if (!view) return;
    shown?.add(view);
    return () => void shown?.delete(view);
  }, [shown, isShown]);
  return mark;
}

export interface ScrollerProps {
  /** Each time this rises, the topmost error scrolls into view. */
  submitCount?: number;
}

export function Scroller({
  submitCount,
  contentContainerClassName,
  children,
  ref,
  ...props
}: ScrollerProps & ScrollViewProps & { ref?: RefObject<ScrollView | null> }) {
  const [shown] = useState(() => new Set<View>());
  const own = useRef<ScrollView>(null);
  const scroller = ref ?? own;
  const content = useRef<View>(null);
  useEffect(() => {
    if (!submitCount) return;
    let top = Infinity;
    const reveal = (_: number, y: number) => {
      top = Math.min(top, y);
      scroller.current?.scrollTo({ y: Math.max(top - ROOM_ABOVE, 0), animated: false });
    };
    const frame = requestAnimationFrame(() =>
      shown.forEach((view) => content.current && view.measureLayout(content.current, reveal)),
    );
    return () => cancelAnimationFrame(frame);
  }, [submitCount, shown, scroller]);
  return (
    <ShownErrors value={shown}>
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" {...props}>
        <View ref={content} collapsable={false} className={contentContainerClassName}>
          {children}
        </View>
      </ScrollView>
    </ShownErrors>
  );
}
