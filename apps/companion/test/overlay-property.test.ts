import { seededRandom } from '@overmark/core/testing/seeded-random';
import { expect, test } from 'vitest';
import { Overlay } from '../src/overlay/overlay';
import {
  image,
  isBlank,
  overlayRig,
  point,
  settle,
  SMALL,
  stroke,
  text,
  twoColourJpeg,
} from './support/overlay-rig';
import { PaintedDesktop } from './support/painted-desktop';

const DISPLAYS = [
  { ...SMALL, widthPx: 333, heightPx: 211 },
  { ...SMALL, id: 'side', widthPx: 130, heightPx: 257 },
];
const RUNS = Number(process.env.PROPERTY_RUNS ?? 16);
const jpeg = await twoColourJpeg();
const content = (x: number, y: number) => [(x * 7) & 255, (y * 5) & 255, (x ^ y) & 255];

test.each(Array.from({ length: RUNS }, (_, seed) => seed))(
  'painting step by step equals painting from scratch, seed %i',
  async (seed) => {
    const random = seededRandom(seed);
    const pick = <T>(choices: readonly T[]) => choices[Math.floor(random() * choices.length)]!;
    const permissions = seed % 5 === 4 ? { translucent: false, captureIncludesOverlay: true } : {};
    const { clock, desktop, host, scene, overlay, settled } = overlayRig(DISPLAYS, permissions);
    desktop.content = content;
    host.state.setState({ activeDisplayId: SMALL.id });

    const place = () => ({ displayId: pick([SMALL.id, SMALL.id, 'side']), order: Math.floor(random() * 50) });
    const ink = () => ({ ...place(), color: pick(['#FF3B30', '#007AFF', '#FFFFFF']), fade: random() < 0.4 });
    const mark = (points: number) =>
      stroke(
        Array.from({ length: points }, () => [random(), random(), random()]),
        {
          ...ink(),
          tool: pick(['pen', 'pen', 'arrow', 'line', 'rect', 'ellipse']),
          width: 1 + 39 * random(),
        },
      );
    const pose = () => ({
      x: random(),
      y: random(),
      scale: 0.1 + 3 * random(),
      rotationDeg: pick([0, 90, 360 * random()]),
    });
    const anyItem = () => pick(scene.list());
    const move = () => {
      const last = scene.openStroke?.points.at(-1);
      const step = () => (random() - 0.5) * pick([0, 0.05, 0.5]);
      const near = () => point(last!.x + step(), last!.y + step(), random());
      if (last) scene.extend(Array.from({ length: pick([1, 1, 3, 20]) }, near));
    };
    const stage = (change: object) =>
      host.state.setState(({ stage }) => ({ stage: { ...stage, ...change } }));
    const spot = () => ({ cx: random(), cy: random(), w: random(), h: random() });
    const steps = [
      () => scene.begin(mark(1)),
      move,
      move,
      move,
      () => scene.end(),
      () => scene.put(mark(pick([2, 2, 40])), 2000 * random()),
      () => scene.put(text('Hig ¿', 2.4, { ...ink(), points: [point(random(), random())] }), 2000 * random()),
      () => scene.size > 0 && scene.remove(anyItem().id),
      () => scene.size > 0 && scene.put({ ...mark(2), id: anyItem().id }, 500),
      () => scene.setTimeLeft(scene.fadingIds().slice(0, 3), pick([null, 300, 1000])),
      () => clock.advance(300 * random()),
      () => {
        const placed = scene.list().find(({ tool }) => tool === 'image') ?? image(place());
        const moved = { ...(random() < 0.3 ? image(place()) : placed), ...pose() };
        scene.put(moved);
        scene.setPicture(moved.id, jpeg);
      },
      () => stage({ zoom: pick([null, { ...spot(), factor: pick([1, 2, 1 + 3 * random()]) }]) }),
      () =>
        stage({
          spotlight: pick([
            null,
            { ...spot(), mode: pick(['dim', 'blur']), shape: pick(['circle', 'rect']) },
          ]),
        }),
    ];
    for (let count = 0; count < 120; count++) {
      pick(steps)();
      if (random() < 0.5) await settled();
      else if (random() < 0.5) overlay.flush();
    }
    scene.end();
    // Marks in mid-exit are painted on a timer, so those that are left are held.
    scene.setTimeLeft(scene.fadingIds(), null);
    await settled();
    clock.advance(200);
    await settled();

    const scratch = new PaintedDesktop(DISPLAYS, permissions);
    scratch.content = content;
    await settle(new Overlay(scratch, host, clock));
    for (const { id } of DISPLAYS) {
      const expected = scratch.overlay(id);
      // Where three soft edges overlap, rounding depends on which two were flattened first.
      expect(desktop.overlay(id).findIndex((byte, at) => Math.abs(byte - expected[at]!) > 2)).toBe(-1);
    }

    host.clearScreen();
    await settled();
    clock.advance(1000);
    for (const { id } of DISPLAYS) expect(isBlank(desktop.overlay(id))).toBe(true);
    expect(desktop.watchers.size).toBe(0);
  },
);
