import { useEffect, useState } from 'react';

const PAUSE_MS = 200;

export interface Search {
  text: string;
  setText: (text: string) => void;
  /** The text once typing has paused, ready for a route's `q`. */
  q: string | undefined;
}

/** The value as it was when typing last paused. */
export function useSettled<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}

export function useSearch(): Search {
  const [text, setText] = useState('');
  return { text, setText, q: useSettled(text.trim() || undefined) };
}
