import { SimulatedClock } from '@overmark/core/testing/simulated-clock';
import { expect, test, vi } from 'vitest';
import { watchForSleep } from '../src/sleep';

test('sleep is noticed once, and a change of the calendar clock not at all', () => {
  const clock = new SimulatedClock();
  const woke = vi.fn();
  let sleptMs = 0;
  const stop = watchForSleep(clock, woke, () => clock.now() + sleptMs);
  clock.wallOffset += 3_600_000;
  clock.advance(10_000);
  expect(woke).not.toHaveBeenCalled();
  sleptMs += 5000;
  clock.advance(10_000);
  expect(woke).toHaveBeenCalledOnce();
  stop();
  expect(clock.pendingTimers).toBe(0);
});
