import { describe, expect, test } from 'vitest';
import { patternError, testPattern } from '../src/doctor/test-pattern';

const [width, height] = [641, 400];
const targets = testPattern({ widthPx: width, heightPx: height });

function screenWith(squares) {
  const data = Buffer.alloc(width * height * 4, 240);
  for (const { rect, colour } of squares) {
    for (let y = rect.y; y < Math.min(height, rect.y + rect.height); y++) {
      for (let x = rect.x; x < Math.min(width, rect.x + rect.width); x++)
        data.set(colour, (y * width + x) * 4);
    }
  }
  return { width, height, data };
}
const moved = (dx, dy) =>
  targets.map((t) => ({ ...t, rect: { ...t.rect, x: t.rect.x + dx, y: t.rect.y + dy } }));
const errorOf = (squares, already = []) =>
  patternError(targets, screenWith(already), screenWith([...already, ...squares]));

describe("the doctor's test pattern", () => {
  test('measures 0 px in place, and the true distance when shifted', () => {
    expect([errorOf(targets), errorOf(moved(1, 0)), errorOf(moved(3, 4))]).toEqual([0, 1, 5]);
  });

  test('is not found with a square missing, or with red and blue swapped', () => {
    expect(errorOf(targets.slice(1))).toBe(Infinity);
    expect(errorOf(targets.map((t) => ({ ...t, colour: t.colour.toReversed() })))).toBe(Infinity);
  });

  test('ignores the same colour elsewhere on the screen, and slight colour shifts', () => {
    const poster = { rect: { x: 100, y: 60, width: 150, height: 100 }, colour: targets[0].colour };
    const shifted = targets.map((t) => ({ ...t, colour: t.colour.map((channel) => channel + 8) }));
    expect(errorOf(shifted, [poster])).toBe(0);
  });
});
