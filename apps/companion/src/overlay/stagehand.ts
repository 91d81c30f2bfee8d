import { isDeepStrictEqual } from 'node:util';
import { byDepth, type PlacedImage } from '@overmark/core/board/items';
import type { Scene } from '@overmark/core/board/scene';
import { EMPTY_STAGE, needsCapture, type Stage } from '@overmark/core/board/stage';
import { imagePlacement } from '@overmark/core/geometry/image-placement';
import type { PixelRect } from '@overmark/core/geometry/spaces';
import { canCapture, type Display } from '@overmark/core/protocol/computer-state';
import { Alarm, type Clock } from '@overmark/core/time/clock';
import type { Bitmap, Desktop } from '../desktop/desktop';
import {
  backdropChanges,
  lightOf,
  NO_BACKDROP,
  showsScreen,
  type Backdrop,
  type Blurred,
  type ShownImage,
} from './backdrop';
import { blurContent } from './blur';
import { lensOf, onScreen } from './lens';
import { Pictures } from './pictures';
import { ScreenCopy } from './screen-copy';
import { surfaceOf, type Surface } from './surface';

const ZOOM_REST_MS = 100;

export interface Surroundings {
  readonly desktop: Desktop;
  readonly scene: Scene;
  readonly clock: Clock;
  /** There is something new to paint. */
  wake(): void;
}

/** Gathers what one display's next backdrop needs. Only the newest wish counts, so it never falls behind. */
export class Stagehand {
  backdrop = NO_BACKDROP;
  private stage: Stage = EMPTY_STAGE;
  /** The stage that is on the screen, which stays until the wanted one has its pictures. */
  private shownStage: Stage = EMPTY_STAGE;
  private readonly images = new Map<string, PlacedImage>();
  private readonly pictures = new Pictures(() => this.contentChanged());
  private copy: ScreenCopy | null = null;
  private screen: Surface | null = null;
  private screenChanges: PixelRect[] = [];
  private blurred: Blurred | null = null;
  private blurIsStale = true;
  private blurring = false;
  private changed = false;
  private moving = false;
  private readonly rest: Alarm;

  constructor(
    private readonly display: Display,
    private readonly around: Surroundings,
  ) {
    this.rest = new Alarm(around.clock, () => {
      this.moving = false;
      this.touch();
    });
  }

  get still(): Bitmap | null {
    return this.copy?.isStill ? this.copy.bitmap : null;
  }

  get hasChanges(): boolean {
    return this.changed;
  }

  get isWaiting(): boolean {
    return this.pictures.isDecoding || this.blurring || this.shownStage !== this.stage;
  }

  setStage(stage: Stage): void {
    if (stage === this.stage) return;
    this.stage = stage;
    const permissions = this.around.desktop.permissions();
    const wanted = needsCapture(stage) || (stage.spotlight !== null && !permissions.translucent);
    // Pinching through 1× must not take a new still, which blinks.
    const keep = wanted || (this.copy !== null && stage.zoom !== null);
    if (keep && canCapture(permissions)) this.copy ??= this.openCopy();
    else this.close();
    this.touch();
  }

  putImage(image: PlacedImage): void {
    this.images.set(image.id, image);
    this.contentChanged();
  }

  removeImage(id: string): void {
    this.images.delete(id);
    this.pictures.forget(id);
    this.contentChanged();
  }

  retakeStill(): void {
    this.copy?.retakeStill();
  }

  /** Moves `backdrop` on to the newest state, and returns the rectangles that differ. */
  advance(): PixelRect[] {
    this.changed = false;
    const { display, screen, stage } = this;
    const images = this.shownImages(screen ? (stage.zoom?.factor ?? 1) : 1);
    const wantsBlur = screen !== null && stage.spotlight?.mode === 'blur';
    if (wantsBlur) this.refreshBlur(screen, images);
    if (!this.copy?.isAwaited && !(wantsBlur && !this.blurred)) this.shownStage = stage;

    // With no picture of the screen, blur falls back to dim and there is nothing to magnify.
    const { spotlight, zoom } = this.shownStage;
    const dim = this.around.desktop.permissions().translucent ? 'dim' : 'dimmedCopy';
    const veil = (spotlight?.mode === 'blur' && this.blurred) || dim;
    const light = spotlight && lightOf(spotlight, veil, display);
    const before = this.backdrop;
    const lens = lensOf(screen && zoom, display);
    if (before.lens.factor > 1 && lens.factor > 1 && !isDeepStrictEqual(lens, before.lens)) {
      this.moving = true;
      this.rest.set(ZOOM_REST_MS);
    }
    const after: Backdrop = { lens, moving: this.moving, screen, images, light };
    this.backdrop = after;
    const inScreen = this.screenChanges.splice(0).map((rect) => onScreen(rect, after.lens));
    return [...backdropChanges(before, after, display), ...(showsScreen(after) ? inScreen : [])];
  }

  close(): void {
    this.rest.cancel();
    this.moving = false;
    this.copy?.close();
    this.copy = this.screen = this.blurred = null;
  }

  private openCopy(): ScreenCopy {
    const { desktop, clock } = this.around;
    return new ScreenCopy(desktop, this.display, clock, (rect) => {
      const bitmap = this.copy?.bitmap;
      if (bitmap && this.screen?.pixels.buffer !== bitmap.data.buffer) this.screen = surfaceOf(bitmap);
      if (rect) this.screenChanges.push(rect);
      this.contentChanged();
    });
  }

  private shownImages(factor: number): ShownImage[] {
    return [...this.images.values()].sort(byDepth).flatMap((image) => {
      const placement = imagePlacement(image, this.display);
      const jpeg = this.around.scene.pictureOf(image.id);
      const picture = jpeg && this.pictures.get(image, jpeg, placement.width * factor);
      return picture ? [{ image, placement, picture }] : [];
    });
  }

  private refreshBlur(screen: Surface, images: readonly ShownImage[]): void {
    if (!this.blurIsStale || this.blurring) return;
    this.blurIsStale = false;
    this.blurring = true;
    void blurContent(screen, images, this.display).then((blurred) => {
      this.blurring = false;
      if (screen === this.screen) this.blurred = blurred;
      this.touch();
    });
  }

  private contentChanged(): void {
    this.blurIsStale = true;
    // A blur that is not on the screen is not kept up to date, so it must not be shown later.
    if (![this.stage, this.shownStage].some(({ spotlight }) => spotlight?.mode === 'blur'))
      this.blurred = null;
    this.touch();
  }

  private touch(): void {
    this.changed = true;
    this.around.wake();
  }
}
