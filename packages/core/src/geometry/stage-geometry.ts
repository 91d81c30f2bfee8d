import type { AudienceZoom, Spotlight } from '../board/stage';
import { LIMITS } from '../protocol/limits';
import { clamp, type DisplaySize, type PixelRect } from './spaces';

/** The opacity of the black outside a dim spotlight. */
export const DIM_OPACITY = 0.7;

/** Keeps a spotlight on the display and within its size limits, with circles and squares true in pixels. */
export function limitSpotlight(spotlight: Spotlight, { widthPx, heightPx }: DisplaySize): Spotlight {
  const smallestPx = LIMITS.minSpotlightWidth * widthPx;
  const even = spotlight.shape !== 'rect';
  const largestPx = even ? Math.max(smallestPx, Math.min(widthPx, heightPx)) : widthPx;
  const width = clamp(spotlight.w * widthPx, smallestPx, largestPx);
  const height = even ? width : clamp(spotlight.h * heightPx, smallestPx, heightPx);
  const [cx, cy] = [clamp(spotlight.cx, 0, 1), clamp(spotlight.cy, 0, 1)];
  return { ...spotlight, cx, cy, w: width / widthPx, h: height / heightPx };
}

/** The lit area's box, in fractional pixels; a circle fills it. */
export function spotlightBox(spotlight: Spotlight, display: DisplaySize): PixelRect {
  const { cx, cy, w, h } = limitSpotlight(spotlight, display);
  const { widthPx, heightPx } = display;
  return { x: (cx - w / 2) * widthPx, y: (cy - h / 2) * heightPx, width: w * widthPx, height: h * heightPx };
}

/** Keeps the factor in range and the magnified part inside the display. */
export function limitZoom(zoom: AudienceZoom): AudienceZoom {
  const factor = clamp(zoom.factor, LIMITS.audienceZoom.min, LIMITS.audienceZoom.max);
  const half = 0.5 / factor;
  return { cx: clamp(zoom.cx, half, 1 - half), cy: clamp(zoom.cy, half, 1 - half), factor };
}

/** The part of the content that fills the screen, normalised: screen = (content − origin) × factor. */
export function zoomWindow(zoom: AudienceZoom | null): { left: number; top: number; factor: number } {
  const { cx, cy, factor } = limitZoom(zoom ?? { cx: 0.5, cy: 0.5, factor: 1 });
  return { left: cx - 0.5 / factor, top: cy - 0.5 / factor, factor };
}
