import { pixelPoint, type PixelPoint } from './spaces';

export type Cubic = readonly [from: PixelPoint, control1: PixelPoint, control2: PixelPoint, to: PixelPoint];

const knotSpacing = (a: PixelPoint, b: PixelPoint): number => Math.sqrt(Math.hypot(b.x - a.x, b.y - a.y));

/** The control point beside `at`, for the curve that comes from `behind` and heads for `ahead`. */
function controlPoint(behind: PixelPoint, at: PixelPoint, ahead: PixelPoint): PixelPoint {
  const back = knotSpacing(behind, at);
  const forth = knotSpacing(at, ahead);
  const backWeight = back === 0 ? 0 : (forth * forth) / (back * (back + forth));
  const forthWeight = back === 0 ? 1 : back / (back + forth);
  return pixelPoint(
    at.x + ((at.x - behind.x) * backWeight + (ahead.x - at.x) * forthWeight) / 3,
    at.y + ((at.y - behind.y) * backWeight + (ahead.y - at.y) * forthWeight) / 3,
  );
}

/**
 * The Catmull-Rom segment between `from` and `to`, as a Bézier curve. The centripetal form never loops
 * or overshoots where a fast hand leaves points unevenly spaced.
 */
export function smoothSegment(
  before: PixelPoint,
  from: PixelPoint,
  to: PixelPoint,
  after: PixelPoint,
): Cubic {
  return [from, controlPoint(before, from, to), controlPoint(after, to, from), to];
}
