import { setImmediate as nextTurn } from 'node:timers/promises';
import { inkPoint } from '@overmark/core/board/ink-points';
import type { PlacedImage, Stroke, TextMark } from '@overmark/core/board/items';
import { EMPTY_STAGE, type Stage } from '@overmark/core/board/stage';
import { normalPoint } from '@overmark/core/geometry/spaces';
import type { Display, Permissions } from '@overmark/core/protocol/computer-state';
import { FakeCompanion, LAPTOP } from '@overmark/core/testing/fake-companion';
import { SimulatedClock } from '@overmark/core/testing/simulated-clock';
import sharp from 'sharp';
import { Overlay } from '../../src/overlay/overlay';
import { PaintedDesktop } from './painted-desktop';

export const SMALL: Display = { ...LAPTOP, widthPx: 640, heightPx: 360 };
export const RED = [255, 59, 48, 255];
export const CLEAR = [0, 0, 0, 0];

let made = 0;
const fresh = () => ({ id: `item-${++made}`, order: made, displayId: LAPTOP.id });
export const point = (x: number, y: number, pressure?: number) => inkPoint(normalPoint(x, y), pressure);

export function stroke(points: number[][], more: Partial<Stroke> = {}): Stroke {
  const inked = points.map(([x, y, pressure]) => point(x!, y!, pressure));
  return {
    ...fresh(),
    tool: 'pen',
    points: inked,
    color: '#FF3B30',
    width: 20,
    fade: false,
    fadeSeconds: 3,
    ...more,
  };
}

export function text(line: string, widthEm: number, more: Partial<TextMark> = {}): TextMark {
  return {
    ...fresh(),
    tool: 'text',
    points: [point(0.1, 0.5)],
    color: '#FF3B30',
    fade: false,
    fadeSeconds: 3,
    lines: [{ text: line, widthEm }],
    textStyle: { size: 96, bold: false, background: false },
    ...more,
  };
}

export function image(more: Partial<PlacedImage> = {}): PlacedImage {
  return {
    ...fresh(),
    tool: 'image',
    x: 0.5,
    y: 0.5,
    scale: 1,
    rotationDeg: 0,
    widthPx: 320,
    heightPx: 180,
    ...more,
  };
}

/** Green on the left and blue on the right, as base64. */
export async function twoColourJpeg(width = 320, height = 180) {
  const svg = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" fill="#00f"/><rect width="50%" height="100%" fill="#0f0"/></svg>`;
  return (await sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer()).toString('base64');
}

export async function settle(overlay: Overlay) {
  do await nextTurn();
  while (!overlay.flush());
}

/** A real host and overlay on a desktop in memory, with a simulated clock. */
export function overlayRig(displays: Display[] = [SMALL], permissions: Partial<Permissions> = {}) {
  const clock = new SimulatedClock();
  const desktop = new PaintedDesktop(displays, permissions);
  const { host } = new FakeCompanion(clock, { displays, permissions: desktop.permissions() });
  const overlay = new Overlay(desktop, host, clock);
  const settled = () => settle(overlay);
  const stage = (change: Partial<Stage>) => {
    host.state.setState({ activeDisplayId: displays[0]!.id, stage: { ...EMPTY_STAGE, ...change } });
    return settled();
  };
  return { clock, desktop, host, scene: host.scene, overlay, settled, stage };
}

export const isBlank = (pixels: Buffer) => pixels.equals(Buffer.alloc(pixels.length));
