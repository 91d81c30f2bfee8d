import type { Clock } from '@overmark/core/time/clock';

/** How long the owner may still have in mind a request that has gone. */
const MEMORY_MS = 60_000;

/**
 * Decides when a bare `y` or `r` is safe. The owner may have read one request and be typing while another
 * joins it or takes its place, so only a request with no such neighbour can be allowed without its digits.
 */
export class AnswerGuard {
  private waiting: readonly string[] = [];
  private plain: string | null = null;
  private lastDepartureAt = -Infinity;

  constructor(private readonly clock: Pick<Clock, 'now'>) {}

  /** The digits that a bare answer may stand for, if any. */
  get plainCode(): string | null {
    return this.plain;
  }

  /** Tell it before a request leaves because the owner answered it. */
  answered(code: string): void {
    this.waiting = this.waiting.filter((other) => other !== code);
  }

  /** Takes the digits of every waiting request, and returns those of the ones that left unanswered. */
  follow(codes: readonly string[]): string[] {
    const now = this.clock.now();
    const departed = this.waiting.filter((code) => !codes.includes(code));
    if (departed.length > 0) this.lastDepartureAt = now;
    const [only = null] = codes.length === 1 ? codes : [];
    const arrivedAlone = this.waiting.length === 0 && now - this.lastDepartureAt > MEMORY_MS;
    this.plain = arrivedAlone || only === this.plain ? only : null;
    this.waiting = codes;
    return departed;
  }
}
