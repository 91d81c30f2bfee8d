import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { imagePlacement } from '../src/geometry/image-placement';
import { finalChunkCount, growthBounds, inkChunks } from '../src/geometry/ink-paths';
import { smoothSegment } from '../src/geometry/smoothing';
import { pixelPoint } from '../src/geometry/spaces';
import { spotlightBox, zoomWindow } from '../src/geometry/stage-geometry';
import { textLayout } from '../src/geometry/text-layout';
import { at } from './support/rig';

const FULL_HD = { widthPx: 1920, heightPx: 1080 };
const SEEDED = { seed: 3, numRuns: 200 };
const unit = fc.double({ min: 0, max: 1, noNaN: true });
const display = fc.constantFrom(
  FULL_HD,
  { widthPx: 5120, heightPx: 1440 },
  { widthPx: 1081, heightPx: 1921 },
);
const points = fc.array(
  fc.tuple(unit, unit).map(([x, y]) => at(x, y)),
  { minLength: 1, maxLength: 60, size: 'max' },
);

const stroke = (points, tool = 'pen') => ({
  id: 'a',
  displayId: 'd',
  order: 1,
  tool,
  points,
  color: '#FF3B30',
  width: 6,
  fade: false,
  fadeSeconds: 3,
});
const commandsOf = (mark, size) =>
  inkChunks(mark, size).flatMap((chunk) =>
    chunk.paths.flatMap(({ d }) => d.match(/C[^CMl]*|l[^CM]*/g) ?? []),
  );
const pairsIn = (d: string) =>
  [...d.replace(/l0.01 0/g, '').matchAll(/(-?[\d.]+) (-?[\d.]+)/g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
const holds = (rect, { x, y }) =>
  x >= rect.x && y >= rect.y && x <= rect.x + rect.width && y <= rect.y + rect.height;

describe('a pen stroke', () => {
  test('has only its newest segment revised by a new point, inside the bounds reported', () => {
    const steady = (all, size) => {
      fc.pre(all.length > 1);
      const [before, after] = [stroke(all.slice(0, -1)), stroke(all)];
      const kept = Math.max(0, all.length - 3);
      expect(commandsOf(after, size).slice(0, kept)).toEqual(commandsOf(before, size).slice(0, kept));
      const final = finalChunkCount(before);
      expect(inkChunks(after, size).slice(0, final)).toEqual(inkChunks(before, size).slice(0, final));
      const changed = [before, after].flatMap((mark) => commandsOf(mark, size).slice(kept)).flatMap(pairsIn);
      expect(changed.filter((point) => !holds(growthBounds(after, all.length - 1, size), point))).toEqual([]);
    };
    fc.assert(fc.property(points, display, steady), SEEDED);
  });

  test('is a Catmull-Rom curve: through its points, with no corner at them', () => {
    const [a, b, c, d, e] = [
      [0, 0],
      [10, 40],
      [200, 50],
      [210, 55],
      [300, 300],
    ].map(([x, y]) => pixelPoint(x, y));
    const [from, , arriving, joint] = smoothSegment(a, b, c, d);
    const [, leaving] = smoothSegment(b, c, d, e);
    expect([from, joint]).toEqual([b, c]);
    expect(Math.atan2(c.y - arriving.y, c.x - arriving.x)).toBeCloseTo(
      Math.atan2(leaving.y - c.y, leaving.x - c.x),
    );
    const even = [0, 30, 60, 90].map((x) => pixelPoint(x, 0));
    expect(smoothSegment(...even).map(({ x }) => Math.round(x))).toEqual([30, 40, 50, 60]);
  });

  test.each([
    [0, FULL_HD, 3],
    [0.5, FULL_HD, 6],
    [1, FULL_HD, 9],
    [0.5, { widthPx: 2160, heightPx: 3840 }, 12],
  ])('at pressure %d on %o is %d px wide', (pressure, size, width) => {
    expect(inkChunks(stroke([at(0, 0, pressure), at(1, 1, pressure)]), size)[0].paths).toMatchObject([
      { width },
    ]);
  });
});

test('every tool draws finite paths inside its bounds, from the first point to the last, even for a tap', () => {
  const tool = fc.constantFrom('pen', 'arrow', 'line', 'rect', 'ellipse');
  const sound = (tool, all, size) => {
    const mark = stroke(tool === 'pen' ? all : all.slice(0, 2), tool);
    const chunks = inkChunks(mark, size);
    const drawn = chunks.flatMap(({ paths, bounds }) => {
      const pairs = paths.flatMap(({ d }) => pairsIn(d));
      expect(paths.map(({ d }) => d).join()).not.toMatch(/NaN|Infinity|e/);
      expect(pairs.filter((point) => !holds(bounds, point))).toEqual([]);
      return pairs;
    });
    for (const { x, y } of [mark.points[0], mark.points.at(-1)]) {
      expect(drawn.some((point) => Math.abs(point.x - x * size.widthPx) < 0.01)).toBe(true);
      expect(drawn.some((point) => Math.abs(point.y - y * size.heightPx) < 0.01)).toBe(true);
    }
  };
  fc.assert(fc.property(tool, points, display, sound), SEEDED);
});

test('a spotlight is at least 5% of the width, and circles and squares are true in pixels', () => {
  const limited = (shape, w, h, size) => {
    const box = spotlightBox({ mode: 'dim', shape, cx: 0.5, cy: 0.5, w, h }, size);
    expect(box.width).toBeGreaterThanOrEqual(0.05 * size.widthPx - 1e-6);
    if (shape !== 'rect') expect(box.height).toBeCloseTo(box.width);
  };
  fc.assert(fc.property(fc.constantFrom('circle', 'square', 'rect'), unit, unit, display, limited), SEEDED);
});

test('the audience zoom never looks past the edge, and stops at 4×', () => {
  expect(zoomWindow({ cx: 0, cy: 1, factor: 2 })).toEqual({ left: 0, top: 0.5, factor: 2 });
  expect(zoomWindow({ cx: 0.5, cy: 0.5, factor: 4.1 })).toEqual({ left: 0.375, top: 0.375, factor: 4 });
  expect(zoomWindow(null)).toEqual({ left: 0, top: 0, factor: 1 });
});

test('text tapped in a corner stays on the display', () => {
  const mark = {
    points: [at(1, 1)],
    color: '#FFFFFF',
    lines: [{ text: 'Hello', widthEm: 3 }],
    textStyle: { size: 96, bold: false, background: true },
  };
  const { box, background } = textLayout(mark, FULL_HD);
  expect([box.x + box.width, box.y + box.height, background]).toEqual([1920, 1080, '#1C1C1E']);
});

test('an image keeps its shape, and its bounds follow its rotation', () => {
  const image = { x: 0.5, y: 0.5, scale: 2, rotationDeg: 90, widthPx: 800, heightPx: 400 };
  const { width, height, bounds } = imagePlacement(image, FULL_HD);
  expect(width / height).toBe(2);
  expect(bounds.height / bounds.width).toBeCloseTo(2, 1);
});
