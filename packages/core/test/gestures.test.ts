import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Board } from '../src/board/board';
import type { Stroke } from '../src/board/items';
import { normalPoint, touchPoint } from '../src/geometry/spaces';
import { FITTED, pinched, type Viewport } from '../src/geometry/viewport';
import { Gestures } from '../src/input/gestures';
import { isOnImage, movedImage, movedSpotlight, movedZoom } from '../src/input/grips';
import { traceInk } from '../src/input/ink-trace';
import { motionBetween } from '../src/input/motion';
import { PEN } from './support/rig';
import { SimulatedClock } from './support/simulated-clock';

const STYLUS = 9;

/** A 1000 × 500 picture with 250 points of letterbox above and below. */
function glass({ rejectsPalms = true, inks = true, pinch = FITTED } = {}) {
  const board = new Board(new SimulatedClock(), 't');
  const view: { port: Viewport } = {
    port: {
      glass: { width: 1000, height: 1000 },
      display: { widthPx: 2000, heightPx: 1000 },
      pinch,
      zoom: null,
    },
  };
  const taps: object[] = [];
  const gestures = new Gestures({
    trace(contact) {
      const trace = inks ? traceInk({ board, displayId: 'd', pen: PEN, viewport: view.port }, contact) : null;
      return typeof trace === 'string' ? null : trace;
    },
    grip() {
      const held = view.port;
      return ({ from, to, scale }) => (view.port = { ...held, pinch: pinched(held, from, to, scale) });
    },
    tap: (at) => taps.push(at),
    rejectsPalms: () => rejectsPalms,
  });
  const act = (phase: 'down' | 'move' | 'up') => (id: number, x: number, y: number, pressure?: number) =>
    gestures[phase]({ id, stylus: id === STYLUS, at: touchPoint(x, y), pressure });
  const strokes = () => board.scene.list() as Stroke[];
  return {
    ...{ board, gestures, view, taps, strokes, down: act('down'), move: act('move'), up: act('up') },
    /** Each stroke's points, as they lie on the fitted glass. */
    ink: () =>
      strokes().map(({ points }) =>
        points.map(({ x, y }) => [Math.round(x * 1000), Math.round(250 + y * 500)]),
      ),
    canUndo: () => board.state.getState().canUndo,
  };
}

test('a stroke starts where the finger landed, drops steps under 2 points, and ends where it lifted', () => {
  const { down, move, up, ink } = glass();
  down(0, 100, 300);
  expect(ink()).toEqual([[[100, 300]]]);
  for (const x of [101, 102, 103, 110]) move(0, x, 300);
  up(0, 111, 300);
  expect(ink()[0].map(([x]) => x)).toEqual([100, 102, 110, 111]);
});

test('the 2 points are measured on the glass, so pinching in gives finer ink', () => {
  const { down, move, strokes } = glass({ pinch: { scale: 4, centre: normalPoint(0.5, 0.5) } });
  down(0, 500, 500);
  move(0, 502, 500);
  const [first, second] = strokes()[0].points;
  expect((second.x - first.x) * 2000).toBeCloseTo(1, 1);
});

test('a tap is a dot, even if it wobbles', () => {
  const { down, move, up, ink, canUndo } = glass();
  down(0, 500, 500);
  move(0, 501, 500);
  up(0, 501, 501);
  expect(ink()).toEqual([[[500, 500]]]);
  expect(canUndo()).toBe(true);
});

test('a stroke that starts beside the picture is ignored, and one that leaves it is clamped', () => {
  const { down, move, up, ink } = glass();
  down(0, 500, 100);
  move(0, 500, 500);
  up(0, 500, 500);
  expect(ink()).toEqual([]);
  down(0, 500, 500);
  up(0, 600, 990);
  expect(ink()[0].at(-1)).toEqual([600, 750]);
});

test('20 quick strokes, dots included, give 20 marks', () => {
  const { down, move, up, ink } = glass();
  for (let index = 0; index < 20; index++) {
    down(0, 100 + index, 400);
    if (index % 2) move(0, 100 + index, 410);
    up(0, 100 + index, index % 2 ? 410 : 400);
  }
  expect(ink().map((points) => points.length)).toEqual(
    Array.from({ length: 20 }, (_, index) => 1 + (index % 2)),
  );
});

test('a pinch leaves no ink and no undo step, and the finger that stays only pans', () => {
  const { down, move, up, ink, canUndo, view } = glass();
  down(0, 470, 500);
  move(0, 450, 500);
  down(1, 550, 500);
  move(0, 300, 500);
  move(1, 700, 500);
  expect(view.port.pinch).toEqual({ scale: 4, centre: { x: 0.5, y: 0.5 } });
  up(0, 300, 500);
  move(1, 300, 500);
  up(1, 300, 500);
  expect(view.port.pinch.centre.x).toBeCloseTo(0.6);
  expect([ink(), canUndo()]).toEqual([[], false]);
});

test('a hand that comes to rest beside a long stroke does not cost it, but one that spreads does', () => {
  const { down, move, up, ink, view } = glass();
  down(0, 100, 500);
  move(0, 300, 500);
  down(1, 800, 700);
  move(1, 803, 702);
  up(0, 400, 500);
  move(1, 900, 700);
  up(1, 900, 700);
  expect(ink()[0].map(([x]) => x)).toEqual([100, 300, 400]);

  down(0, 100, 500);
  move(0, 300, 500);
  down(1, 500, 500);
  move(1, 520, 500);
  move(1, 740, 500);
  expect([ink().length, view.port.pinch.scale]).toEqual([1, 2]);
});

test('a touch that the system takes back leaves nothing', () => {
  const { down, move, gestures, ink, canUndo } = glass();
  down(0, 100, 500);
  move(0, 300, 500);
  gestures.cancel(0);
  expect([ink(), canUndo()]).toEqual([[], false]);
});

test.each([1, 2])('a palm that lands first, in %i places, gives one stroke, from the pen', (places) => {
  const { down, move, up, ink, board, canUndo, view } = glass();
  for (let id = 0; id < places; id++) down(id, 800 + 40 * id, 700);
  down(STYLUS, 200, 300);
  move(0, 850, 740);
  down(5, 900, 700);
  move(5, 700, 600);
  up(STYLUS, 300, 400);
  move(0, 600, 600);
  up(0, 600, 600);
  expect(ink().flat(2)).toEqual([200, 300, 300, 400]);
  expect(view.port.pinch).toBe(FITTED);
  board.undo();
  expect(canUndo()).toBe(false);
});

test('a stylus gives its pressure, and keeps the last one as it lifts', () => {
  const { down, move, up, strokes } = glass();
  down(STYLUS, 200, 300, 0.1);
  move(STYLUS, 250, 300, 0.9);
  up(STYLUS, 260, 300, 0);
  expect(strokes()[0].points.map(({ p }) => p)).toEqual([0.1, 0.9, 0.9]);
});

test('after a stylus stroke a finger pans, until finger drawing is asked for again', () => {
  const { down, move, up, ink, gestures, view } = glass({
    pinch: { scale: 4, centre: normalPoint(0.5, 0.5) },
  });
  const swipe = () => [down(0, 500, 500), move(0, 100, 500), up(0, 100, 500)];
  down(STYLUS, 200, 300);
  up(STYLUS, 200, 300);
  swipe();
  expect([ink().length, view.port.pinch.centre.x]).toEqual([1, 0.6]);
  gestures.fingerPans.setState(false);
  swipe();
  expect([ink().length, view.port.pinch.centre.x]).toEqual([2, 0.6]);
});

test('with palm rejection off, a finger still draws after a stylus', () => {
  const { down, up, ink } = glass({ rejectsPalms: false });
  for (const id of [STYLUS, 0]) {
    down(id, 200, 300);
    up(id, 200, 300);
  }
  expect(ink()).toHaveLength(2);
});

test('a tool that leaves no ink hears of taps, but not of drags or of a resting hand', () => {
  const { down, move, up, taps } = glass({ inks: false });
  down(0, 100, 300);
  move(0, 200, 300);
  up(0, 100, 300);
  down(STYLUS, 400, 400);
  up(STYLUS, 403, 402);
  down(0, 700, 700);
  up(0, 700, 700);
  expect(taps).toEqual([{ x: 400, y: 400 }]);
});

test('an interruption keeps the stroke so far, and the rest of that touch does nothing', () => {
  const { down, move, up, gestures, ink } = glass();
  down(0, 100, 300);
  move(0, 200, 300);
  gestures.interrupt();
  move(0, 900, 700);
  up(0, 900, 700);
  expect(ink().flat(2)).toEqual([100, 300, 200, 300]);
});

test('after any jumble of contacts, no stroke is left open, each mark is one undo step, and the pen draws', () => {
  const position = fc.integer({ min: -50, max: 1050 });
  const events = fc.array(
    fc.tuple(
      fc.constantFrom('down', 'move', 'move', 'up', 'cancel'),
      fc.constantFrom(0, 1, 2, STYLUS),
      position,
      position,
    ),
    { maxLength: 60, size: 'max' },
  );
  fc.assert(
    fc.property(events, fc.boolean(), (jumble, rejectsPalms) => {
      const hand = glass({ rejectsPalms });
      for (const [phase, id, x, y] of jumble) {
        if (phase === 'cancel') hand.gestures.cancel(id);
        else hand[phase](id, x, y);
      }
      for (const id of [0, 1, 2, STYLUS]) hand.up(id, 500, 500);
      const marks = hand.board.scene.size;
      const { scale, centre } = hand.view.port.pinch;
      expect(hand.board.scene.openStroke).toBeNull();
      expect([scale, centre.x, centre.y].every(Number.isFinite)).toBe(true);

      hand.down(STYLUS, 500, 500);
      hand.up(STYLUS, 500, 500);
      for (let left = marks + 1; left > 0; left--) {
        expect(hand.board.scene.size).toBe(left);
        hand.board.undo();
      }
      expect(hand.canUndo()).toBe(false);
    }),
    { seed: 3, numRuns: 1000 },
  );
});

test('two fingers move, scale and turn what they hold', () => {
  const box = { x: 0, y: 0, width: 1000, height: 500 };
  const motion = motionBetween(
    [touchPoint(450, 250), touchPoint(550, 250)],
    [touchPoint(600, 100), touchPoint(600, 300)],
  );
  expect(movedImage({ x: 0.5, y: 0.5, scale: 1.5, rotationDeg: 10 }, motion, box)).toEqual({
    x: 0.6,
    y: 0.4,
    scale: 3,
    rotationDeg: 100,
  });
  expect(movedZoom({ cx: 0.5, cy: 0.5, factor: 4 }, motion, box)).toEqual({ cx: 0.6, cy: 0.4, factor: 2 });
  const lit = { mode: 'dim', cx: 0.5, cy: 0.5, w: 0.2, h: 0.4 } as const;
  expect(movedSpotlight({ ...lit, shape: 'circle' }, motion, box)).toMatchObject({ cx: 0.6, w: 0.4, h: 0.8 });
  expect(movedSpotlight({ ...lit, shape: 'rect' }, motion, box)).toMatchObject({ w: 0.1, h: 0.8 });
});

test('a turned image is hit where it now lies', () => {
  const image = {
    id: 'i',
    displayId: 'd',
    order: 1,
    tool: 'image',
    x: 0.5,
    y: 0.5,
    scale: 1,
    widthPx: 400,
    heightPx: 40,
  } as const;
  const hit = (x: number, y: number) =>
    isOnImage({ ...image, rotationDeg: 45 }, normalPoint(x, y), { widthPx: 1000, heightPx: 1000 });
  expect([hit(0.6, 0.6), hit(0.6, 0.4), hit(0.65, 0.5), hit(0.7, 0.7)]).toEqual([true, false, false, false]);
});
