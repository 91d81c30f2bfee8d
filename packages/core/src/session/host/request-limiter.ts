import type { Clock } from '../../time/clock';

const WINDOW_MS = 60_000;
const PER_ADDRESS = 8;
const IN_ALL = 24;

/** Counts approval requests, abandoned ones too, so that nobody can fish for matching digits or flood the owner. */
export class RequestLimiter {
  private recent: { address: string; at: number }[] = [];

  constructor(private readonly clock: Clock) {}

  /** Null when refused. Otherwise a function that stops counting the request, for one that was allowed. */
  take(address: string): (() => void) | null {
    const now = this.clock.now();
    this.recent = this.recent.filter((request) => now - request.at < WINDOW_MS);
    const fromAddress = this.recent.filter((request) => request.address === address).length;
    if (fromAddress >= PER_ADDRESS || this.recent.length >= IN_ALL) return null;
    const request = { address, at: now };
    this.recent.push(request);
    return () => {
      this.recent = this.recent.filter((other) => other !== request);
    };
  }
}
