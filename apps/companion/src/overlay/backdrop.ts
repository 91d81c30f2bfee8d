import { isDeepStrictEqual } from 'node:util';
import type { PlacedImage } from '@overmark/core/board/items';
import type { Spotlight } from '@overmark/core/board/stage';
import type { ImagePlacement } from '@overmark/core/geometry/image-placement';
import { intersection, wholeDisplay } from '@overmark/core/geometry/rects';
import { clamp, type DisplaySize, type PixelRect } from '@overmark/core/geometry/spaces';
import { DIM_OPACITY, spotlightBox } from '@overmark/core/geometry/stage-geometry';
import { NO_LENS, onScreen, type Lens } from './lens';
import { placePicture, stretch, stretchQuickly } from './resample';
import { mixPixels, OPAQUE, over, Scratch, type Surface } from './surface';

export interface ShownImage {
  readonly image: PlacedImage;
  readonly placement: ImagePlacement;
  readonly picture: Surface;
}

/** The screen and its images, blurred at a fraction of the display's size. */
export interface Blurred {
  readonly picture: Surface;
  readonly shrunkBy: number;
}

interface Light {
  readonly box: PixelRect;
  readonly round: boolean;
  /** What lies outside. Where the overlay cannot be translucent, a dimmed copy of the screen is drawn. */
  readonly veil: 'dim' | 'dimmedCopy' | Blurred;
}

/** Everything beneath the marks, fixed for one frame: the magnified screen, images, then the spotlight. */
export interface Backdrop {
  readonly lens: Lens;
  /** A zoom on the move is not smoothed, which nobody can see until it rests. */
  readonly moving?: boolean;
  readonly screen: Surface | null;
  readonly images: readonly ShownImage[];
  readonly light: Light | null;
}

export const NO_BACKDROP: Backdrop = { lens: NO_LENS, screen: null, images: [], light: null };

const SHADE = Math.round(DIM_OPACITY * 255) << 24;
const litScratch = new Scratch();

export function lightOf(spotlight: Spotlight, veil: Light['veil'], display: DisplaySize): Light {
  const { x, y, width, height } = spotlightBox(spotlight, display);
  const box = { x: Math.round(x), y: Math.round(y), width: Math.round(width), height: Math.round(height) };
  return { box, round: spotlight.shape === 'circle', veil };
}

/** The rectangles in which two backdrops differ, apart from changes inside the screen that they share. */
export function backdropChanges(before: Backdrop, after: Backdrop, display: DisplaySize): PixelRect[] {
  const veilChanged = before.light?.veil !== after.light?.veil;
  if (veilChanged || !isDeepStrictEqual(before.lens, after.lens)) return [wholeDisplay(display)];
  const screenChanged = before.screen !== after.screen || before.moving !== after.moving;
  if (screenChanged && showsScreen(after)) return [wholeDisplay(display)];
  const missingFrom = (others: Backdrop, { images }: Backdrop): ShownImage[] =>
    images.filter((a) => !others.images.some((b) => a.image === b.image && a.picture === b.picture));
  const rects = [...missingFrom(before, after), ...missingFrom(after, before)].map(({ placement }) =>
    onScreen(placement.bounds, after.lens),
  );
  if (!before.light || !after.light) return rects;
  const still =
    before.light.round === after.light.round && isDeepStrictEqual(before.light.box, after.light.box);
  return still ? rects : [...rects, before.light.box, after.light.box];
}

export function showsScreen({ lens, light }: Backdrop): boolean {
  return lens.factor > 1 || light?.veil === 'dimmedCopy';
}

/** The target must be transparent. */
export function paintBackdrop(backdrop: Backdrop, target: Surface): void {
  const { light, lens } = backdrop;
  if (!light) return void paintContent(backdrop, target, lens.factor > 1);
  paintVeil(backdrop, light, target);
  const lit = intersection(light.box, target);
  if (!lit) return;
  const content = litScratch.for(lit);
  paintContent(backdrop, content, lens.factor > 1);
  shineThrough(light, content, target);
}

/** False if it left the target untouched. */
export function paintContent(
  { screen, lens, images, moving }: Omit<Backdrop, 'light'>,
  target: Surface,
  withScreen: boolean,
): boolean {
  if (withScreen && screen) (moving ? stretchQuickly : stretch)(screen, lens, target);
  const touching = images.filter(({ placement }) => intersection(onScreen(placement.bounds, lens), target));
  for (const { picture, placement } of touching) placePicture(picture, placement, lens, target);
  return (withScreen && screen !== null) || touching.length > 0;
}

function paintVeil(backdrop: Backdrop, { veil }: Light, target: Surface): void {
  const { pixels } = target;
  if (typeof veil === 'object') {
    stretch(veil.picture, { ...backdrop.lens, factor: backdrop.lens.factor * veil.shrunkBy }, target);
  } else if (paintContent(backdrop, target, showsScreen(backdrop))) {
    for (let at = 0; at < pixels.length; at++) pixels[at] = over(SHADE, pixels[at]!);
  } else {
    pixels.fill(SHADE);
  }
}

/** Replaces the veil with the content inside the spotlight, blending the two along a circle's edge. */
function shineThrough({ box, round }: Light, content: Surface, target: Surface): void {
  const radius = box.width / 2;
  const centreX = box.x + radius - content.x - 0.5;
  for (let y = 0; y < content.height; y++) {
    const from = y * content.width;
    const to = (content.y + y - target.y) * target.width + content.x - target.x;
    const dy = content.y + y + 0.5 - (box.y + radius);
    const chord = (reach: number): [number, number] => {
      if (!round) return [0, content.width];
      const half = reach > Math.abs(dy) ? Math.sqrt(reach ** 2 - dy ** 2) : -1;
      const start = clamp(Math.ceil(centreX - half), 0, content.width);
      return [start, clamp(Math.floor(centreX + half) + 1, start, content.width)];
    };
    const [start, end] = chord(radius + 0.5);
    const [innerStart, innerEnd] = chord(radius - 0.5);
    for (let x = start; x < end; x++) {
      if (x === innerStart && innerEnd > x) {
        target.pixels.set(content.pixels.subarray(from + x, from + innerEnd), to + x);
        x = innerEnd - 1;
        continue;
      }
      const inside = clamp(radius + 0.5 - Math.sqrt((x - centreX) ** 2 + dy ** 2), 0, 1);
      target.pixels[to + x] = mixPixels(
        target.pixels[to + x]!,
        content.pixels[from + x]!,
        Math.round(inside * OPAQUE),
      );
    }
  }
}
