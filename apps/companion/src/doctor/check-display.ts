import { setTimeout as delay } from 'node:timers/promises';
import { area } from '@overmark/core/geometry/rects';
import { canCapture, type Display } from '@overmark/core/protocol/computer-state';
import type { Desktop } from '../desktop/desktop';
import { patternError, testPattern } from './test-pattern';

export interface Finding {
  readonly ok: boolean;
  readonly text: string;
}

const ALLOWED_ERROR_PX = 1;
const LOOK_INTERVAL_MS = 200;
/** A compositor may take a moment to show a new window. */
const LOOKS = 15;
const SHOW_UNMEASURED_MS = 2000;

/** Draws the test pattern on a display, captures it back, and takes it away again. */
export async function checkDisplay(desktop: Desktop, display: Display): Promise<Finding> {
  const targets = testPattern(display);
  const paint = (visible: boolean): void => {
    for (const { rect, colour } of targets) {
      const pixel = Uint8Array.from(visible ? [...colour, 255] : [0]);
      desktop.show(display.id, rect, Buffer.alloc(area(rect) * 4, pixel));
    }
  };

  try {
    if (!canCapture(desktop.permissions())) {
      paint(true);
      await delay(SHOW_UNMEASURED_MS);
      const text = 'not measured, as the screen cannot be captured. You should have seen five squares.';
      return { ok: false, text };
    }
    const before = await desktop.captureWithOverlay(display.id);
    paint(true);
    let error = Infinity;
    for (let look = 0; look < LOOKS && error > ALLOWED_ERROR_PX; look++) {
      await delay(LOOK_INTERVAL_MS);
      error = patternError(targets, before, await desktop.captureWithOverlay(display.id));
    }
    if (error === Infinity) return { ok: false, text: 'drawn, but not all of it was found on the screen.' };
    return { ok: error <= ALLOWED_ERROR_PX, text: `error ${error.toFixed(1)} px` };
  } catch (error) {
    return { ok: false, text: `not measured: ${(error as Error).message}` };
  } finally {
    paint(false);
  }
}
