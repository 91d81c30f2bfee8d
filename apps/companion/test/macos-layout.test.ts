import { area } from '@overmark/core/geometry/rects';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { cgRect, placeDisplays, planCapture, tilesUnder, viewFrame } from '../src/desktop/macos/layout';

const retina = { hardwareId: 'a', name: 'Retina', builtIn: true, frame: cgRect(0, 0, 1512, 982), scale: 2 };
// To the left, with its top 298 points above the laptop's.
const projector = {
  hardwareId: 'b',
  name: 'PJ',
  builtIn: false,
  frame: cgRect(-1920, 200, 1920, 1080),
  scale: 1,
};
const below = { ...projector, frame: cgRect(100, -1080, 1920, 1080), scale: 2 };
const [onProjector, onRetina, onBelow] = placeDisplays([retina, projector, below]);

const anyPlacedRect = fc
  .tuple(fc.constantFrom(onProjector, onRetina, onBelow), fc.nat(), fc.nat(), fc.nat(), fc.nat())
  .map(([placed, a, b, c, d]) => {
    const { widthPx, heightPx } = placed.display;
    const [x, y] = [a % widthPx, b % heightPx];
    return { placed, rect: { x, y, width: 1 + (c % (widthPx - x)), height: 1 + (d % (heightPx - y)) } };
  });
const forAll = (check) => fc.assert(fc.property(anyPlacedRect, check), { seed: 4, numRuns: 500 });

describe('macOS displays', () => {
  test('are measured in pixels, each at its own scale', () => {
    expect(onRetina.display).toMatchObject({ widthPx: 3024, heightPx: 1964, primary: true, builtIn: true });
    expect(onProjector.display).toMatchObject({ widthPx: 1920, heightPx: 1080, primary: false });
  });

  test("have their corners flipped about the primary's top edge", () => {
    expect([onProjector, onRetina, onBelow].map(({ corner }) => corner)).toEqual([
      { x: -1920, y: -298 },
      { x: 0, y: 0 },
      { x: 100, y: 982 },
    ]);
  });

  test('of one model get ids and names of their own', () => {
    expect([onProjector.display, onBelow.display]).toMatchObject([
      { id: 'b', name: 'PJ' },
      { id: 'b (2)', name: 'PJ (2)' },
    ]);
  });

  test('put the top-left pixels at the top of the window, in points', () => {
    expect(viewFrame({ x: 0, y: 0, width: 256, height: 256 }, onRetina)).toEqual(cgRect(0, 854, 128, 128));
    expect(viewFrame({ x: 1792, y: 1024, width: 128, height: 56 }, onProjector)).toEqual(
      cgRect(1792, 0, 128, 56),
    );
  });

  test('capture odd Retina pixels from the whole points around them', () => {
    expect(planCapture({ x: 3, y: 4, width: 2, height: 3 }, onBelow)).toEqual({
      source: cgRect(101, 984, 2, 2),
      destination: cgRect(-1, -1, 4, 4),
      width: 2,
      height: 3,
    });
  });

  test('capture exactly the pixels that a view of the same rectangle covers', () =>
    forAll(({ placed, rect }) => {
      const { scale, frame } = placed;
      const view = viewFrame(rect, placed);
      const { source, destination } = planCapture(rect, placed);
      const capturedLeft = source.origin.x - destination.origin.x / scale;
      const capturedBottom = source.origin.y + source.size.height + destination.origin.y / scale;
      expect(capturedLeft).toBe(frame.origin.x + view.origin.x);
      expect(retina.frame.size.height - capturedBottom).toBe(frame.origin.y + view.origin.y);
      expect(destination.size).toEqual({
        width: source.size.width * scale,
        height: source.size.height * scale,
      });
    }));

  test('share out every pixel of a rectangle among tiles that stay on the display', () =>
    forAll(({ placed: { display }, rect }) => {
      const tiles = tilesUnder(rect, display);
      expect(tiles.reduce((sum, { part }) => sum + area(part), 0)).toBe(area(rect));
      expect(Math.max(...tiles.map(({ tile }) => tile.x + tile.width))).toBeLessThanOrEqual(display.widthPx);
      expect(Math.max(...tiles.map(({ tile }) => tile.y + tile.height))).toBeLessThanOrEqual(
        display.heightPx,
      );
    }));
});
