// What every Desktop must do, judged from the pixels of the X screen that it runs on.
// Plain functions, so that the same checks serve X11, Windows under Wine and Cocoa under GNUstep.
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { intersection, wholeDisplay } from '@overmark/core/geometry/rects';
import type { PixelRect } from '@overmark/core/geometry/spaces';
import { displaySchema, permissionsSchema, type Display } from '@overmark/core/protocol/computer-state';
import type { Bitmap, Desktop } from '../../apps/companion/src/desktop/desktop';
import type { VirtualDesktop } from '../../scripts/virtual-desktop';
import { Picture, toRgb, type Screen, type ScreenWindow, type WindowOptions } from '../support/screen';

export interface Subject {
  readonly desktop: Desktop;
  readonly virtual: VirtualDesktop;
  readonly screen: Screen;
  /** Where the displays lie on the X screen. No two may have the same size. */
  readonly outputs: readonly PixelRect[];
}

/** What a check needs of the system beyond showing pixels. One that imitates another may lack some. */
export type Ability = 'capture' | 'stacking' | 'input';

export interface Check {
  readonly name: string;
  readonly needs?: Ability;
  run(subject: Subject): Promise<void>;
}

const BACKDROP = '#204060';
const INK = '#FF3B30';
const BENEATH = '#10C080';

export async function eventually(check: () => unknown): Promise<void> {
  const deadline = performance.now() + 10_000;
  for (;;) {
    try {
      return void (await check());
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await sleep(25);
    }
  }
}

export const filled = (rect: PixelRect, rgba: readonly number[]) =>
  Buffer.alloc(rect.width * rect.height * 4, Buffer.from(rgba));
export const pictureOf = ({ width, height, data }: Bitmap) => new Picture(width, height, Buffer.from(data));
const boundsIn = (picture: Picture, colour: string) => picture.find(colour, { tolerance: 0 })?.bounds;

/** One display, with ways to mark it that are undone after the check. */
class Trial {
  readonly cleanUps: (() => unknown)[] = [];
  readonly place: PixelRect;

  constructor(
    readonly subject: Subject,
    readonly display: Display,
  ) {
    this.place = subject.outputs.find(
      ({ width, height }) => width === display.widthPx && height === display.heightPx,
    )!;
  }

  show(rect: PixelRect, rgba: readonly number[] = [...toRgb(INK), 255]) {
    const { desktop } = this.subject;
    desktop.show(this.display.id, rect, filled(rect, rgba));
    this.cleanUps.push(() => desktop.show(this.display.id, rect, filled(rect, [0])));
  }

  async window(colour: string, rect: PixelRect, options?: WindowOptions): Promise<ScreenWindow> {
    const { place, subject } = this;
    const window = await subject.screen.show(
      colour,
      { ...rect, x: place.x + rect.x, y: place.y + rect.y },
      options,
    );
    this.cleanUps.push(() => window.close());
    return window;
  }

  read() {
    return this.subject.screen.read(this.place);
  }

  sees(colour: string, rect: PixelRect | undefined) {
    return eventually(async () => assert.deepEqual(boundsIn(await this.read(), colour), rect));
  }

  isBare() {
    const { width, height } = this.place;
    return eventually(async () =>
      assert.equal((await this.read()).find(BACKDROP, { tolerance: 0 })?.pixels, width * height),
    );
  }
}

/** Runs on each display in turn, and requires that it is left as it was found. */
function onEachDisplay(
  name: string,
  needs: Ability | undefined,
  body: (trial: Trial, desktop: Desktop, id: string) => Promise<void>,
): Check {
  const run = async (subject: Subject) => {
    await subject.screen.setBackground(BACKDROP);
    for (const display of subject.desktop.displays()) {
      const trial = new Trial(subject, display);
      await trial.isBare();
      try {
        await body(trial, subject.desktop, display.id);
      } finally {
        for (const cleanUp of trial.cleanUps) await cleanUp();
      }
      await trial.isBare();
    }
  };
  return { name, needs, run };
}

const MARK = { x: 241, y: 233, width: 41, height: 53 };
const AROUND_MARK = { x: 200, y: 190, width: 151, height: 123 };

/** In order: the last one closes the desktop. */
export const conformanceChecks: readonly Check[] = [
  {
    name: 'lists each display once, in real pixels, with one primary',
    async run({ desktop, outputs }) {
      const displays = desktop.displays().map((display) => displaySchema.parse(display));
      assert.deepEqual(
        displays.map(({ widthPx, heightPx }) => `${widthPx}x${heightPx}`).sort(),
        outputs.map(({ width, height }) => `${width}x${height}`).sort(),
      );
      assert.equal(new Set(displays.map(({ id }) => id)).size, displays.length);
      assert.equal(displays.filter(({ primary }) => primary).length, 1);
      permissionsSchema.parse(desktop.permissions());
    },
  },
  onEachDisplay(
    'shows exact pixels at the corners and the centre, and nowhere else',
    undefined,
    async (trial) => {
      const { widthPx, heightPx } = trial.display;
      const spots = [
        [0, 0],
        [1, 0],
        [0, 1],
        [1, 1],
        [0.5, 0.5],
      ] as const;
      for (const [index, [across, down]] of spots.entries()) {
        const rect = {
          x: Math.floor(across * (widthPx - 7)),
          y: Math.floor(down * (heightPx - 5)),
          width: 7,
          height: 5,
        };
        trial.show(rect, [0xf0, 0x10 + index * 0x10, 0x30, 255]);
        await trial.sees(`#F0${index + 1}030`, rect);
      }
      assert.equal(
        (await trial.read()).find(BACKDROP, { tolerance: 0 })?.pixels,
        widthPx * heightPx - 5 * 35,
      );
      for (const other of trial.subject.desktop.displays())
        if (other.id !== trial.display.id) await new Trial(trial.subject, other).isBare();
    },
  ),
  onEachDisplay(
    'keeps the rows and columns of a large picture in order',
    undefined,
    async (trial, desktop, id) => {
      const whole = wholeDisplay(trial.display);
      for (const rect of [whole, { x: 3, y: 5, width: whole.width - 10, height: whole.height - 9 }]) {
        const pattern = filled(rect, [255]);
        for (let pixel = 0; pixel < rect.width * rect.height; pixel++)
          pattern.writeUIntBE((pixel * 7919) % 0xffffff, pixel * 4, 3);
        trial.show(whole, [0]);
        desktop.show(id, rect, Buffer.from(pattern));
        const onScreen = { ...rect, x: trial.place.x + rect.x, y: trial.place.y + rect.y };
        await eventually(async () =>
          assert.equal(
            (await trial.subject.screen.read(onScreen)).difference(
              new Picture(rect.width, rect.height, pattern),
            ),
            null,
          ),
        );
      }
    },
  ),
  onEachDisplay(
    'replaces pixels, and blends them where it says that it can',
    undefined,
    async (trial, desktop) => {
      trial.show(MARK);
      await trial.sees(INK, MARK);
      trial.show(MARK, [160, 0, 0, 160]);
      const expected = desktop.permissions().translucent ? ([172, 24, 36] as const) : ([255, 0, 0] as const);
      await eventually(async () =>
        assert.deepEqual((await trial.read()).find(expected, { tolerance: 2 })?.bounds, MARK),
      );
    },
  ),
  onEachDisplay('ignores a display that is gone', undefined, async (trial, desktop) => {
    desktop.show('unplugged', AROUND_MARK, filled(AROUND_MARK, [...toRgb(INK), 255]));
    trial.show(MARK);
    await trial.sees(INK, MARK);
  }),
  onEachDisplay('stays above a full-screen window that opens later', 'stacking', async (trial) => {
    trial.show(MARK);
    await trial.sees(INK, MARK);
    await trial.window(BENEATH, AROUND_MARK, { app: 'show', fullScreen: true });
    await eventually(async () => assert.ok((await trial.subject.screen.read()).find(BENEATH)));
    await trial.sees(INK, MARK);
  }),
  onEachDisplay('lets clicks and keys through to the program below', 'input', async (trial) => {
    const { virtual, screen } = trial.subject;
    const window = await trial.window(BENEATH, AROUND_MARK, { app: 'show', fullScreen: true });
    await eventually(async () =>
      assert.equal(Number(await virtual.run('xdotool', 'getactivewindow')), window.id),
    );
    trial.show(wholeDisplay(trial.display));
    await trial.sees(INK, wholeDisplay(trial.display));
    await window.paint(BENEATH);
    const target = (await screen.read()).find(BENEATH) ?? (await screen.read()).find(INK);
    await virtual.run(
      'xdotool',
      'key',
      'space',
      'mousemove',
      `${Math.floor(target!.centre.x)}`,
      `${Math.floor(target!.centre.y)}`,
      'click',
      '1',
    );
    await eventually(() => assert.deepEqual([window.input.keys.length, window.input.clicks], [1, 1]));
  }),
  onEachDisplay(
    'captures a rectangle exactly, with the overlay only if it says so',
    'capture',
    async (trial, desktop, id) => {
      await trial.window(BENEATH, AROUND_MARK);
      trial.show(MARK);
      await trial.sees(INK, MARK);
      const rect = { x: 101, y: 77, width: 333, height: 301 };
      const inside = (part: PixelRect) => ({ ...part, x: part.x - rect.x, y: part.y - rect.y });
      await eventually(async () => {
        const picture = pictureOf(await desktop.capture(id, rect, Buffer.alloc(1 << 20)));
        assert.deepEqual([picture.width, picture.height, picture.data.length], [333, 301, 333 * 301 * 4]);
        assert.deepEqual(picture.at(332, 300), toRgb(BACKDROP));
        assert.deepEqual(boundsIn(picture, BENEATH), inside(AROUND_MARK));
        assert.deepEqual(
          boundsIn(picture, INK),
          desktop.permissions().captureIncludesOverlay ? inside(MARK) : undefined,
        );
      });
    },
  ),
  onEachDisplay(
    'captures the whole display with and without the overlay, which stays',
    'capture',
    async (trial, desktop, id) => {
      await trial.window(BENEATH, AROUND_MARK);
      trial.show(MARK);
      await trial.sees(INK, MARK);
      const beneath = pictureOf(await desktop.captureBeneath(id));
      assert.equal(beneath.find(BENEATH, { tolerance: 0 })?.pixels, AROUND_MARK.width * AROUND_MARK.height);
      await trial.sees(INK, MARK);
      await eventually(async () =>
        assert.equal(pictureOf(await desktop.captureWithOverlay(id)).difference(await trial.read()), null),
      );
    },
  ),
  onEachDisplay(
    'reports where the display changed, until told to stop',
    'capture',
    async (trial, desktop, id) => {
      const window = await trial.window(BENEATH, AROUND_MARK);
      await trial.sees(BENEATH, AROUND_MARK);
      const heard: PixelRect[] = [];
      const stop = desktop.watch(id, (rect) => heard.push(rect));
      await desktop.capture(id, MARK);
      heard.length = 0;
      await window.paint('#FFFFFF', { x: 10, y: 20, width: 1, height: 1 });
      const changed = { x: AROUND_MARK.x + 10, y: AROUND_MARK.y + 20, width: 1, height: 1 };
      await eventually(() => assert.ok(heard.some((rect) => intersection(rect, changed))));
      for (const rect of heard) assert.deepEqual(intersection(rect, wholeDisplay(trial.display)), rect);
      stop();
      heard.length = 0;
      await window.paint('#000000');
      await trial.sees('#000000', AROUND_MARK);
      assert.deepEqual(heard, []);
    },
  ),
  {
    name: 'leaves the screen clean when closed',
    async run(subject) {
      await subject.screen.setBackground(BACKDROP);
      const trials = subject.desktop.displays().map((display) => new Trial(subject, display));
      for (const trial of trials) trial.show(MARK);
      for (const trial of trials) await trial.sees(INK, MARK);
      subject.desktop.keepAwake(true);
      await subject.desktop.close();
      for (const trial of trials) await trial.isBare();
    },
  },
];
