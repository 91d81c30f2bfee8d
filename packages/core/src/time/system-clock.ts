import type { Clock } from './clock';

// Node, browsers and Hermes all have these, but the core is compiled without the types of any of them.
declare const performance: { now(): number };
declare function setTimeout(action: () => void, delayMs: number): unknown;
declare function clearTimeout(timer: unknown): void;

export const systemClock: Clock = {
  now: () => performance.now(),
  wallNow: () => Date.now(),
  after(delayMs, action) {
    const timer = setTimeout(action, Math.ceil(delayMs));
    return () => clearTimeout(timer);
  },
};
