import type { PixelPoint } from './spaces';

const pair = ({ x, y }: PixelPoint): string => `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;

export const moveTo = (point: PixelPoint): string => `M${pair(point)}`;

export const curveTo = (control1: PixelPoint, control2: PixelPoint, to: PixelPoint): string =>
  `C${pair(control1)} ${pair(control2)} ${pair(to)}`;

export const polyline = (points: readonly PixelPoint[]): string => `M${points.map(pair).join('L')}`;

/** Renderers disagree about a path of no length, so a dot is a line too short to see. */
export const dot = (point: PixelPoint): string => `${moveTo(point)}l0.01 0`;
