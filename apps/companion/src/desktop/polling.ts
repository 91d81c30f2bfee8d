import { isDeepStrictEqual } from 'node:util';
import { wholeDisplay } from '@overmark/core/geometry/rects';
import type { DisplaySize, PixelRect } from '@overmark/core/geometry/spaces';

const WATCH_INTERVAL_MS = 50;
const STATE_INTERVAL_MS = 500;

/** `Desktop.watch` for a system that cannot tell what changed. */
export function watchByPolling(
  currentDisplay: () => DisplaySize | undefined,
  listener: (rect: PixelRect) => void,
): () => void {
  const timer = setInterval(() => {
    const display = currentDisplay();
    if (display) listener(wholeDisplay(display));
  }, WATCH_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** A value that the system is asked for again and again, because hearing of it needs native callbacks. */
export class PolledState<State> {
  private state: State;
  private readonly listeners = new Set<() => void>();
  private readonly timer: NodeJS.Timeout;

  constructor(private readonly read: () => State) {
    this.state = read();
    this.timer = setInterval(() => this.refresh(), STATE_INTERVAL_MS);
  }

  get current(): State {
    return this.state;
  }

  /** Listeners are called in the order in which they were added. */
  onChange(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  stop(): void {
    clearInterval(this.timer);
  }

  private refresh(): void {
    const state = this.read();
    if (isDeepStrictEqual(state, this.state)) return;
    this.state = state;
    for (const listener of [...this.listeners]) listener();
  }
}
