import type { AudienceZoom } from '../board/stage';
import { clamp, normalPoint, type DisplaySize, type NormalPoint, type TouchPoint } from './spaces';
import { zoomWindow } from './stage-geometry';

export const MAX_PINCH = 8;

/** The part of the handheld's screen that the picture may use, in layout points. */
export interface Glass {
  readonly width: number;
  readonly height: number;
}

export interface GlassBox extends Glass {
  readonly x: number;
  readonly y: number;
}

/** How the presenter has pinched and panned. It names no size, so it survives a rotation. */
export interface Pinch {
  /** 1 fits the whole display on the glass. */
  readonly scale: number;
  /** The point of the screen that is wanted in the middle of the glass. */
  readonly centre: NormalPoint;
}

export const FITTED: Pinch = { scale: 1, centre: normalPoint(0.5, 0.5) };

export interface Viewport {
  readonly glass: Glass;
  readonly display: DisplaySize;
  readonly pinch: Pinch;
  /** The audience zoom that the picture mirrors. */
  readonly zoom: AudienceZoom | null;
}

/** Centres what is smaller than the glass, and leaves no gap beside what is larger. */
function edgeOf(room: number, length: number, centre: number): number {
  return length <= room ? (room - length) / 2 : clamp(room / 2 - centre * length, room - length, 0);
}

/** Where the whole screen, as the audience sees it, lies on the glass. */
export function screenBox({ glass, display, pinch }: Viewport): GlassBox {
  const scale = pinch.scale * Math.min(glass.width / display.widthPx, glass.height / display.heightPx);
  const [width, height] = [display.widthPx * scale, display.heightPx * scale];
  const x = edgeOf(glass.width, width, pinch.centre.x);
  return { x, y: edgeOf(glass.height, height, pinch.centre.y), width, height };
}

/** Where the whole content lies on the glass: the one transform between touches and marks. */
export function contentBox(viewport: Viewport): GlassBox {
  const { x, y, width, height } = screenBox(viewport);
  const { left, top, factor } = zoomWindow(viewport.zoom);
  return {
    x: x - left * factor * width,
    y: y - top * factor * height,
    width: width * factor,
    height: height * factor,
  };
}

/** Not clamped: a touch beside the box gives a value outside 0 to 1. */
export function pointIn(box: GlassBox, touch: TouchPoint): NormalPoint {
  return normalPoint((touch.x - box.x) / box.width, (touch.y - box.y) / box.height);
}

/** Layout rounds a box's edges, so a touch on the very edge may be reported a hair outside it. */
const EDGE_SLACK = 0.05;

export function isOnPicture(viewport: Viewport, { x, y }: TouchPoint): boolean {
  const box = screenBox(viewport);
  const within = (offset: number, length: number): boolean =>
    offset >= -EDGE_SLACK && offset <= length + EDGE_SLACK;
  return within(x - box.x, box.width) && within(y - box.y, box.height);
}

/** The content under a touch. Beside the picture it is the content at the picture's nearest edge. */
export function contentAt(viewport: Viewport, touch: TouchPoint): NormalPoint {
  const { x, y } = pointIn(screenBox(viewport), touch);
  const { left, top, factor } = zoomWindow(viewport.zoom);
  return normalPoint(left + clamp(x, 0, 1) / factor, top + clamp(y, 0, 1) / factor);
}

/** Scales by `factor`, and brings what lay under `from` to `to` as far as the picture's edges allow. */
export function pinched(viewport: Viewport, from: TouchPoint, to: TouchPoint, factor: number): Pinch {
  const { glass, pinch } = viewport;
  const before = screenBox(viewport);
  const held = pointIn(before, from);
  const scale = clamp(pinch.scale * factor, 1, MAX_PINCH);
  const growth = scale / pinch.scale;
  const centre = normalPoint(
    clamp(held.x + (glass.width / 2 - to.x) / (before.width * growth), 0, 1),
    clamp(held.y + (glass.height / 2 - to.y) / (before.height * growth), 0, 1),
  );
  return { scale, centre };
}
