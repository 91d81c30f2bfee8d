// What both Bluetooth stand-ins share: a radio that is slow, and a hand that is quick.
import { setTimeout as sleep } from 'node:timers/promises';
import { inkPoint } from '@overmark/core/board/ink-points';
import { normalPoint } from '@overmark/core/geometry/spaces';
import { PEN, type Client, type Spot } from '../../support/client';

const BYTES_PER_SECOND = 2700;
/** The stand-ins' own pipes and timers take about this long, and must not slow the radio below its rate. */
const PLUMBING_MS = 7;

/** One direction of a connection. Each call resolves, in order, when its bytes have crossed. */
export function throttle() {
  let freeAt = 0;
  let last: Promise<unknown> = Promise.resolve();
  return (bytes: number) => {
    freeAt = Math.max(freeAt, performance.now() - PLUMBING_MS) + (1000 * bytes) / BYTES_PER_SECOND;
    const arrival = freeAt;
    return (last = last.then(() => arrival > performance.now() && sleep(arrival - performance.now())));
  };
}

/** Loops at 120 points a second, with the pen lifted twice a second, and ends with a dot at `last`. */
export async function scribble({ session: { board }, displayId }: Client, seconds: number, last: Spot) {
  const start = performance.now();
  for (let point = 0; point < seconds * 120; point++) {
    const at = inkPoint(normalPoint(0.5 + 0.3 * Math.sin(point / 17), 0.5 + 0.2 * Math.cos(point / 7)));
    if (point % 60 === 0) board.beginStroke(displayId, PEN, at);
    else board.extendStroke(at);
    if (point % 60 === 59) board.endStroke();
    const waitMs = start + (point * 1000) / 120 - performance.now();
    if (waitMs > 0) await sleep(waitMs);
  }
  board.beginStroke(displayId, { ...PEN, width: 20 }, inkPoint(normalPoint(...last)));
  board.endStroke();
}
