import { useEffect, useRef, useState } from 'react';

/** Follows a value that may change on every frame, but takes it up no more than once in `everyMs`. */
export function useSettled<Value>(value: Value, everyMs: number): Value {
  const [settled, setSettled] = useState(value);
  const dueAt = useRef<number | null>(null);
  useEffect(() => {
    if (value === settled) return;
    dueAt.current ??= performance.now() + everyMs;
    const timer = setTimeout(() => {
      dueAt.current = null;
      setSettled(value);
    }, dueAt.current - performance.now());
    return () => clearTimeout(timer);
  }, [value, settled, everyMs]);
  return settled;
}
