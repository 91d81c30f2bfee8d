import { displaySchema } from '@overmark/core/protocol/computer-state';
import { describe, expect, test } from 'vitest';
import { fillsMonitor, onDesktop, placeDisplays } from '../src/desktop/windows/layout';

const box = (left, top, width, height) => ({ left, top, right: left + width, bottom: top + height });
const laptop = { source: 'DISPLAY1', bounds: box(0, 0, 2880, 1800), primary: true, dpi: 192 };
const projector = { source: 'DISPLAY2', bounds: box(-1920, -300, 1920, 1080), primary: false, dpi: 120 };
const lid = { source: 'DISPLAY1', devicePath: 'lid', name: '', builtIn: true };
const epson = { source: 'DISPLAY2', devicePath: 'hdmi'.repeat(40), name: 'EPSON PJ', builtIn: false };

describe('Windows displays', () => {
  test.each([96, 120, 144, 192])(
    'corners and centre are exact left of and above the primary at %i dpi',
    (dpi) => {
      const [placed] = placeDisplays([laptop, { ...projector, dpi }], [lid, epson]);
      const at = (x, y) => onDesktop({ x, y, width: 1, height: 1 }, placed.bounds);
      expect(placed).toMatchObject({ scale: dpi / 96, display: { widthPx: 1920, heightPx: 1080 } });
      expect([at(0, 0), at(960, 540), at(1919, 1079)]).toMatchObject([
        { x: -1920, y: -300 },
        { x: -960, y: 240 },
        { x: -1, y: 779 },
      ]);
    },
  );

  test('have names and ids that the phone accepts', () => {
    const displays = placeDisplays([laptop, projector], [lid, epson]).map(({ display }) => display);
    expect(displays.map((display) => displaySchema.parse(display))).toMatchObject([
      { name: 'EPSON PJ', builtIn: false, primary: false },
      { name: 'Built-in display', builtIn: true, primary: true },
    ]);
  });

  test('keep their id when replugged under another source', () => {
    const [first] = placeDisplays([projector], [epson]);
    const [again] = placeDisplays([{ ...projector, source: 'DISPLAY7' }], [{ ...epson, source: 'DISPLAY7' }]);
    expect(again.display.id).toBe(first.display.id);
  });

  test('count as one when mirrored, which stays the built-in one', () => {
    const mirrored = placeDisplays([laptop], [{ ...epson, source: 'DISPLAY1' }, lid]);
    expect(mirrored).toEqual(placeDisplays([laptop], [lid]));
  });

  test('can be told apart when Windows names none', () => {
    const [left, right] = placeDisplays([laptop, projector], []).map(({ display }) => display);
    expect([left.name, right.name]).toEqual(['Display', 'Display (2)']);
    expect(left.id).not.toBe(right.id);
  });

  test('a maximised window is not full screen', () => {
    expect(fillsMonitor(box(-1920, -300, 1920, 1080), projector.bounds)).toBe(true);
    expect(fillsMonitor(box(-1928, -308, 1936, 1096), projector.bounds)).toBe(false);
  });
});
