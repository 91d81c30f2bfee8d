import { intersection } from '@overmark/core/geometry/rects';
import type { DisplaySize, PixelRect } from '@overmark/core/geometry/spaces';
import { contentBox, type Glass, type GlassBox, type Viewport } from '@overmark/core/geometry/viewport';

/** How display pixels map to the glass: glass = pixel × scale + (x, y). */
export interface Projection {
  readonly x: number;
  readonly y: number;
  readonly scale: number;
  readonly glass: Glass;
  readonly display: DisplaySize;
}

export function projectionOf(viewport: Viewport): Projection {
  const { x, y, width } = contentBox(viewport);
  const { glass, display } = viewport;
  return { x, y, scale: width / display.widthPx, glass, display };
}

/** Whole steps keep a growing stroke's layer from being laid out again at every point. */
const GRID = 32;

/** The part of the glass that a layer with these bounds needs; null when it is out of sight. */
export function layerBox(bounds: PixelRect, { x, y, scale, glass }: Projection): GlassBox | null {
  const down = (value: number): number => Math.floor(value / GRID) * GRID;
  const left = down(x + bounds.x * scale);
  const top = down(y + bounds.y * scale);
  const right = down(x + (bounds.x + bounds.width) * scale) + GRID;
  const bottom = down(y + (bounds.y + bounds.height) * scale) + GRID;
  return intersection(
    { x: left, y: top, width: right - left, height: bottom - top },
    { x: 0, y: 0, width: Math.ceil(glass.width), height: Math.ceil(glass.height) },
  );
}
