export interface Clock {
  /** Monotonic milliseconds. May stand still while the device sleeps. */
  now(): number;
  /** Calendar milliseconds. Counts sleep but can jump, so no fade depends on it. */
  wallNow(): number;
  /** Returns a function that cancels the timer. */
  after(delayMs: number, action: () => void): () => void;
}

/** A timer of which at most one is pending. */
export class Alarm {
  private cancelTimer: (() => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly action: () => void,
  ) {}

  set(delayMs: number): void {
    this.cancel();
    this.cancelTimer = this.clock.after(delayMs, () => {
      this.cancelTimer = null;
      this.action();
    });
  }

  cancel(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
  }
}
