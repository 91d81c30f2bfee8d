import type { InkPath } from '@overmark/core/geometry/ink-paths';
import { boundsOf } from '@overmark/core/geometry/rects';
import { pixelPoint, type PixelPoint, type PixelRect } from '@overmark/core/geometry/spaces';

const MAX_BOX_PX = 40;
const EDGE_PX = 2;

const midpoint = (a: PixelPoint, b: PixelPoint): PixelPoint => pixelPoint((a.x + b.x) / 2, (a.y + b.y) / 2);

/** De Casteljau's split, for a line or a Bézier curve. */
function halves(curve: readonly PixelPoint[]): [PixelPoint[], PixelPoint[]] {
  const [first, second]: [PixelPoint[], PixelPoint[]] = [[], []];
  for (let row = curve; row.length > 0; row = row.slice(1).map((point, at) => midpoint(row[at]!, point))) {
    first.push(row[0]!);
    second.unshift(row.at(-1)!);
  }
  return [first, second];
}

/** Covers a stroked path of the core's with small boxes, so that a large shape costs its outline, not its area. */
export function visitPathBoxes({ d, width }: InkPath, visit: (box: PixelRect) => void): void {
  const margin = width / 2 + EDGE_PX;
  const cover = (curve: readonly PixelPoint[]): void => {
    const box = boundsOf(curve, margin);
    if (Math.min(box.width, box.height) <= MAX_BOX_PX + 2 * margin) visit(box);
    else halves(curve).forEach(cover);
  };
  let start = pixelPoint(0, 0);
  let pen = start;
  for (const [, command, rest] of d.matchAll(/([MLCZl])([^MLCZl]*)/g)) {
    const numbers = rest!.split(' ').map(Number);
    const points: PixelPoint[] = [];
    for (let at = 1; at < numbers.length; at += 2) points.push(pixelPoint(numbers[at - 1]!, numbers[at]!));
    // The only relative line is a dot's, which is too short to move the pen.
    const ahead = command === 'Z' ? [start] : command === 'l' ? [pen] : points;
    if (command === 'M') start = points[0]!;
    else cover([pen, ...ahead]);
    pen = ahead.at(-1)!;
  }
}
