import { useEffect, useRef, useState } from 'react';

/** Follows a value that may change on every frame: once it has rested for `quietMs`, or else every `mostMs`. */
export function useSettled<Value>(value: Value, quietMs: number, mostMs: number): Value {
  const [settled, setSettled] = useState(value);
  const unsettledSince = useRef<number | null>(null);
  useEffect(() => {
    if (value === settled) return;
    unsettledSince.current ??= performance.now();
    const settle = (): void => {
      unsettledSince.current = null;
      setSettled(value);
    };
    const timer = setTimeout(settle, Math.min(quietMs, unsettledSince.current + mostMs - performance.now()));
    return () => clearTimeout(timer);
  }, [value, settled, quietMs, mostMs]);
  return settled;
}
