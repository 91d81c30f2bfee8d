/** Calls back at once and at each change, until the returned function is called. */
export type Search<State> = (listener: (state: State) => void) => () => void;

/** The system allows one search at a time, so a screen and a dialer share it. It stops with its last listener. */
export function shareSearch<State>(
  first: State,
  start: (update: (change: Partial<State>) => void) => () => void,
): Search<State> {
  const listeners = new Set<(state: State) => void>();
  let state = first;
  let stop: (() => void) | null = null;
  return (listener) => {
    stop ??= start((change) => {
      state = { ...state, ...change };
      for (const each of [...listeners]) each(state);
    });
    listeners.add(listener);
    listener(state);
    return () => {
      if (!listeners.delete(listener) || listeners.size > 0) return;
      stop?.();
      stop = null;
      state = first;
    };
  };
}
