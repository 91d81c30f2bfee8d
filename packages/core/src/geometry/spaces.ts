/** A point tagged with its coordinate space, so that mixing two spaces fails to compile. */
interface PointIn<Space extends string> {
  readonly x: number;
  readonly y: number;
  readonly __space: Space;
}

/** On the handheld's glass, in layout points. */
export type TouchPoint = PointIn<'touch'>;
/** On a display: (0, 0) is its top-left corner and (1, 1) its bottom-right. */
export type NormalPoint = PointIn<'normal'>;
/** On a display, in its real pixels. */
export type PixelPoint = PointIn<'pixel'>;

export interface DisplaySize {
  readonly widthPx: number;
  readonly heightPx: number;
}

export interface PixelRect {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

export const touchPoint = (x: number, y: number): TouchPoint => ({ x, y }) as TouchPoint;
export const normalPoint = (x: number, y: number): NormalPoint => ({ x, y }) as NormalPoint;
export const pixelPoint = (x: number, y: number): PixelPoint => ({ x, y }) as PixelPoint;

export const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));

export function toPixels(point: NormalPoint, display: DisplaySize): PixelPoint {
  return pixelPoint(point.x * display.widthPx, point.y * display.heightPx);
}

/** Widths and text sizes are in 1/1080 of the shorter side, so a mark looks alike on every screen. */
export function pixelsPerUnit(display: DisplaySize): number {
  return Math.min(display.widthPx, display.heightPx) / 1080;
}
