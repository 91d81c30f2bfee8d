import fc from 'fast-check';
import { expect, test } from 'vitest';
import { normalPoint, touchPoint } from '../src/geometry/spaces';
import { limitZoom } from '../src/geometry/stage-geometry';
import {
  contentAt,
  contentBox,
  FITTED,
  isOnPicture,
  MAX_PINCH,
  pinched,
  pointIn,
  screenBox,
} from '../src/geometry/viewport';

const SEEDED = { seed: 2, numRuns: 500 };
const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const spot = fc.record({ x: between(0, 1), y: between(0, 1) }).map(({ x, y }) => normalPoint(x, y));

const viewports = fc.record({
  glass: fc.record({ width: between(200, 1400), height: between(200, 1400) }),
  display: fc.record({
    widthPx: fc.integer({ min: 480, max: 5120 }),
    heightPx: fc.integer({ min: 480, max: 3840 }),
  }),
  pinch: fc.record({ scale: between(1, MAX_PINCH), centre: spot }),
  zoom: fc.option(fc.record({ cx: between(0, 1), cy: between(0, 1), factor: between(1, 4) }).map(limitZoom)),
});

const phone = {
  glass: { width: 400, height: 600 },
  display: { widthPx: 1600, heightPx: 900 },
  pinch: FITTED,
  zoom: null,
};

test('a fitted picture is letterboxed in the middle of the glass', () => {
  expect(screenBox(phone)).toEqual({ x: 0, y: 187.5, width: 400, height: 225 });
  expect(contentAt(phone, touchPoint(0, 187.5))).toEqual({ x: 0, y: 0 });
  expect(contentAt(phone, touchPoint(400, 412.5))).toEqual({ x: 1, y: 1 });
  expect(isOnPicture(phone, touchPoint(200, 187))).toBe(false);
});

test('under an audience zoom, a touch means the content that it shows, clamped to what shows', () => {
  const zoomed = { ...phone, zoom: { cx: 0.75, cy: 0.25, factor: 2 } };
  expect(contentAt(zoomed, touchPoint(200, 300))).toEqual({ x: 0.75, y: 0.25 });
  expect(contentAt(zoomed, touchPoint(-50, 600))).toEqual({ x: 0.5, y: 0.5 });
});

test('any picture keeps its shape, and is centred or leaves no gap', () => {
  fc.assert(
    fc.property(viewports, (viewport) => {
      const { x, y, width, height } = screenBox(viewport);
      expect(width / height).toBeCloseTo(viewport.display.widthPx / viewport.display.heightPx, 9);
      for (const [start, length, room] of [
        [x, width, viewport.glass.width],
        [y, height, viewport.glass.height],
      ]) {
        if (length <= room) expect(start).toBeCloseTo((room - length) / 2, 9);
        else expect(start <= 0 && start + length >= room - 1e-9).toBe(true);
      }
    }),
    SEEDED,
  );
});

test('a mark is drawn back at the very point that was touched', () => {
  fc.assert(
    fc.property(viewports, spot, (viewport, onScreen) => {
      const screen = screenBox(viewport);
      const touch = touchPoint(screen.x + onScreen.x * screen.width, screen.y + onScreen.y * screen.height);
      const content = contentAt(viewport, touch);
      const box = contentBox(viewport);
      expect(isOnPicture(viewport, touch)).toBe(true);
      expect(box.x + content.x * box.width).toBeCloseTo(touch.x, 6);
      expect(box.y + content.y * box.height).toBeCloseTo(touch.y, 6);
    }),
    SEEDED,
  );
});

test('a pinch keeps the picture under the fingers, unless an edge stops it', () => {
  fc.assert(
    fc.property(viewports, spot, spot, between(0.1, 10), (viewport, a, b, factor) => {
      const { width, height } = viewport.glass;
      const [from, to] = [a, b].map(({ x, y }) => touchPoint(x * width, y * height));
      const pinch = pinched(viewport, from, to, factor);
      const after = screenBox({ ...viewport, pinch });
      expect(pinch.scale).toBeCloseTo(Math.min(MAX_PINCH, Math.max(1, viewport.pinch.scale * factor)), 9);
      const [held, now] = [pointIn(screenBox(viewport), from), pointIn(after, to)];
      if (after.x < -1e-6 && after.x + after.width > width + 1e-6) expect(now.x).toBeCloseTo(held.x, 6);
      if (after.y < -1e-6 && after.y + after.height > height + 1e-6) expect(now.y).toBeCloseTo(held.y, 6);
    }),
    SEEDED,
  );
});
