import { useEffect, useState } from 'react';

const PAUSE_MS = 200;

export interface Search {
  text: string;
  setText: (text: string) => void;
  /** The text once typing has paused, ready for a route's `q`. */
  q: string | undefined;
}

export function useSearch(): Search {
  const [text, setText] = useState('');
  const [q, setQ] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setQ(text.trim() || undefined), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return { text, setText, q };
}
