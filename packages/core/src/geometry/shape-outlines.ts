import type { Stroke } from '../board/items';
import { curveTo, moveTo, polyline } from './path-data';
import { pixelPoint, type PixelPoint } from './spaces';

export interface Outline {
  readonly d: string;
  /** Points whose bounding box holds the whole centre line. */
  readonly hull: readonly PixelPoint[];
}

const BARB_ANGLE = Math.PI / 6.5;
/** How far along its tangent a Bézier control point lies in a quarter circle. */
const QUARTER_ARC = 0.5523;

function arrow(from: PixelPoint, tip: PixelPoint, width: number, unit: number): Outline {
  const length = Math.min(3 * width + 16 * unit, 0.6 * Math.hypot(tip.x - from.x, tip.y - from.y));
  const backwards = Math.atan2(from.y - tip.y, from.x - tip.x);
  const barb = (angle: number): PixelPoint =>
    pixelPoint(tip.x + length * Math.cos(angle), tip.y + length * Math.sin(angle));
  const head = [barb(backwards - BARB_ANGLE), tip, barb(backwards + BARB_ANGLE)];
  return { d: polyline([from, tip]) + polyline(head), hull: [from, ...head] };
}

function ellipse(from: PixelPoint, to: PixelPoint): string {
  const [radiusX, radiusY] = [(to.x - from.x) / 2, (to.y - from.y) / 2];
  const at = (x: number, y: number): PixelPoint =>
    pixelPoint(from.x + radiusX * (1 + x), from.y + radiusY * (1 + y));
  const k = QUARTER_ARC;
  return [
    moveTo(at(1, 0)),
    curveTo(at(1, k), at(k, 1), at(0, 1)),
    curveTo(at(-k, 1), at(-1, k), at(-1, 0)),
    curveTo(at(-1, -k), at(-k, -1), at(0, -1)),
    curveTo(at(k, -1), at(1, -k), at(1, 0)),
    'Z',
  ].join('');
}

export function shapeOutline(
  tool: Exclude<Stroke['tool'], 'pen'>,
  from: PixelPoint,
  to: PixelPoint,
  width: number,
  unit: number,
): Outline {
  const hull = [from, to];
  switch (tool) {
    case 'arrow':
      return arrow(from, to, width, unit);
    case 'line':
      return { d: polyline(hull), hull };
    case 'rect':
      return { d: `${polyline([from, pixelPoint(to.x, from.y), to, pixelPoint(from.x, to.y)])}Z`, hull };
    case 'ellipse':
      return { d: ellipse(from, to), hull };
  }
}
