import type { Dialer, Link } from '@overmark/core/protocol/link';

/** Runs all at once. The session keeps the first link that proves to be the right computer. */
export function race(...dialers: (Dialer | null | false)[]): Dialer {
  return (offer) => {
    const stops = dialers.map((dial) => dial && dial(offer));
    return () => stops.forEach((stop) => stop && stop());
  };
}

export function after(delayMs: number, dial: Dialer): Dialer {
  return (offer) => {
    let stop = (): void => clearTimeout(timer);
    const timer = setTimeout(() => (stop = dial(offer)), delayMs);
    return () => stop();
  };
}

/** Uses a link that is already open for the first try, and dials for every later one. */
export function startingWith(link: Link, dial: Dialer): Dialer {
  let used = false;
  return (offer) => {
    if (used) return dial(offer);
    used = true;
    offer(link);
    return () => undefined;
  };
}
