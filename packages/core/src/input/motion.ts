import { touchPoint, type TouchPoint } from '../geometry/spaces';

/** What one or two fingers have done since they took hold. */
export interface Motion {
  /** The point between the fingers, then and now. */
  readonly from: TouchPoint;
  readonly to: TouchPoint;
  readonly scale: number;
  /** Clockwise, from -180 to 180. */
  readonly rotationDeg: number;
  /** How much farther apart the fingers are, across and down, in layout points. */
  readonly spread: { readonly x: number; readonly y: number };
}

/** One finger is a pair of the same point. */
export type Pair = readonly [TouchPoint, TouchPoint];

export const distance = (a: TouchPoint, b: TouchPoint): number => Math.hypot(b.x - a.x, b.y - a.y);

const middle = ([a, b]: Pair): TouchPoint => touchPoint((a.x + b.x) / 2, (a.y + b.y) / 2);
const span = ([a, b]: Pair): { x: number; y: number } => ({ x: b.x - a.x, y: b.y - a.y });

export function motionBetween(before: Pair, now: Pair): Motion {
  const [was, is] = [span(before), span(now)];
  const apart = distance(...before);
  const turn = Math.atan2(was.x * is.y - was.y * is.x, was.x * is.x + was.y * is.y);
  return {
    from: middle(before),
    to: middle(now),
    scale: apart > 0 ? distance(...now) / apart : 1,
    rotationDeg: apart > 0 ? (turn * 180) / Math.PI : 0,
    spread: { x: Math.abs(is.x) - Math.abs(was.x), y: Math.abs(is.y) - Math.abs(was.y) },
  };
}
