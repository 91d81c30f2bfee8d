import { uptime } from 'node:os';
import { Alarm, type Clock } from '@overmark/core/time/clock';

const LOOK_EVERY_MS = 500;
/** Above the whole seconds in which macOS counts uptime. */
const SHORTEST_SLEEP_MS = 2000;
/** Where the monotonic clock runs on in sleep, only a gap that no busy machine would cause gives it away. */
const LONGEST_STALL_MS = 30_000;

/**
 * Calls `woke` soon after the computer has slept. The system's uptime counts sleep, and unlike the calendar
 * clock it cannot be set. Returns a function that stops watching.
 */
export function watchForSleep(
  clock: Clock,
  woke: () => void,
  uptimeMs = (): number => uptime() * 1000,
): () => void {
  let last = { up: uptimeMs(), awake: clock.now() };
  const alarm = new Alarm(clock, () => {
    const now = { up: uptimeMs(), awake: clock.now() };
    const passed = now.up - last.up;
    const slept = passed - (now.awake - last.awake) > SHORTEST_SLEEP_MS || passed > LONGEST_STALL_MS;
    last = now;
    alarm.set(LOOK_EVERY_MS);
    if (slept) woke();
  });
  alarm.set(LOOK_EVERY_MS);
  return () => alarm.cancel();
}
