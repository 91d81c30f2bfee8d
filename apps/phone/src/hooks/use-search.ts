import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Search } from '@/api/links/shared-search';
import { onNetworkChange } from '@/api/network';

/** Counts returns from the background, where the system stops searches and listeners, and from its settings. */
export function useReturns(): number {
  const [returns, setReturns] = useState(0);
  useEffect(() => {
    let away = false;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' && away) setReturns((count) => count + 1);
      if (state !== 'inactive') away = state === 'background';
    });
    return () => subscription.remove();
  }, []);
  return returns;
}

export function useNetworkChanges(): number {
  const [changes, setChanges] = useState(0);
  useEffect(() => onNetworkChange(() => setChanges((count) => count + 1)), []);
  return changes;
}

/** A search's newest state; null where this build cannot search. It starts afresh whenever `round` changes. */
export function useSearch<State>(search: Search<State> | null | undefined, round: number): State | null {
  const [state, setState] = useState<State | null>(null);
  useEffect(() => search?.(setState), [search, round]);
  return state;
}

/** Becomes true after a wait that is long enough to call for advice. */
export function useHasWaited(waitMs: number): boolean {
  const [hasWaited, setHasWaited] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasWaited(true), waitMs);
    return () => clearTimeout(timer);
  }, [waitMs]);
  return hasWaited;
}
