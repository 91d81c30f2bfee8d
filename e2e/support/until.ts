import { setTimeout as delay } from 'node:timers/promises';

/** Looks until there is something to return. For code that also runs outside Vitest, which has `expect.poll`. */
export async function until<Found>(
  what: string,
  look: () => Found | Promise<Found>,
  limitMs = 60_000,
): Promise<Exclude<NonNullable<Found>, false>> {
  const deadline = performance.now() + limitMs;
  for (;;) {
    const found = await look();
    if (found) return found as Exclude<NonNullable<Found>, false>;
    if (performance.now() > deadline) throw new Error(`Gave up waiting for ${what}.`);
    await delay(5);
  }
}
