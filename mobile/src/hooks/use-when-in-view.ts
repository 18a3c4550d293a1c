import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';

/** Gives a promise of true once the component's screen is the one showing, or of false once the component is gone. */
export function useWhenInView(): () => Promise<boolean> {
  const navigation = useContext(NavigationContext);
  const life = useRef<{ isOver: boolean; wake?: (isInView: boolean) => void }>({ isOver: false });
  useEffect(() => {
    const { current } = life;
    current.isOver = false;
    const stopListening = navigation?.addListener('focus', () => current.wake?.(true));
    return () => {
      current.isOver = true;
      current.wake?.(false);
      stopListening?.();
    };
  }, [navigation]);
  return () =>
    new Promise((resolve) => {
      if (life.current.isOver || (navigation?.isFocused() ?? true)) resolve(!life.current.isOver);
      else life.current.wake = resolve;
    });
}
