import type { AudienceZoom } from '@overmark/core/board/stage';
import type { DisplaySize, PixelRect } from '@overmark/core/geometry/spaces';
import { zoomWindow } from '@overmark/core/geometry/stage-geometry';

/**
 * The audience zoom in pixels: screen = content × factor − (left, top). The offsets are whole, so that
 * moving the zoom uses the same painted tiles again.
 */
export interface Lens {
  readonly factor: number;
  readonly left: number;
  readonly top: number;
}

export const NO_LENS: Lens = { factor: 1, left: 0, top: 0 };

export function lensOf(zoom: AudienceZoom | null, { widthPx, heightPx }: DisplaySize): Lens {
  const { left, top, factor } = zoomWindow(zoom);
  const offset = (start: number, sizePx: number): number =>
    Math.min(Math.round(start * sizePx * factor), Math.floor(sizePx * (factor - 1)));
  return { factor, left: offset(left, widthPx), top: offset(top, heightPx) };
}

export function scaledSize({ widthPx, heightPx }: DisplaySize, factor: number): DisplaySize {
  return { widthPx: widthPx * factor, heightPx: heightPx * factor };
}

/** Every screen pixel that this part of the content can colour. */
export function onScreen(rect: PixelRect, { factor, left, top }: Lens): PixelRect {
  if (factor === 1) return rect;
  const x = Math.floor((rect.x - 1) * factor) - left;
  const y = Math.floor((rect.y - 1) * factor) - top;
  const size = (length: number): number => Math.ceil((length + 2) * factor) + 1;
  return { x, y, width: size(rect.width), height: size(rect.height) };
}
