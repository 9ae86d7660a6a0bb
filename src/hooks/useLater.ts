import { startTransition, useEffect, useState } from 'react';

/** Charts take a second pass once they know their width. No thumb scrolls sooner than this. */
const WAIT_MS = 150;

/** Turns true once the first screenful has been drawn, counting from when there is one to draw. */
export function useLater(ready = true): boolean {
  const [due, setDue] = useState(false);
  useEffect(() => {
    if (!ready) return;
    const timer = setTimeout(() => startTransition(() => setDue(true)), WAIT_MS);
    return () => clearTimeout(timer);
  }, [ready]);
  return due;
}
