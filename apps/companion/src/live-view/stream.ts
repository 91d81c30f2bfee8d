import { union, wholeDisplay } from '@overmark/core/geometry/rects';
import type { PixelRect } from '@overmark/core/geometry/spaces';
import type { Display } from '@overmark/core/protocol/computer-state';
import type { FrameHeader } from '@overmark/core/protocol/messages';
import { Alarm, type Clock } from '@overmark/core/time/clock';
import type { Bitmap, Desktop } from '../desktop/desktop';
import { blocksAround, Encoder, pictureSize } from './encode';
import { FramePlanner } from './frame-planner';
import { absorb } from './mirror';

export interface StreamOptions {
  readonly desktop: Pick<Desktop, 'capture' | 'watch'>;
  readonly clock: Clock;
  readonly display: Display;
  /** Sent in place of the screen, and never changed. */
  readonly still: Bitmap | null;
  /** Where captures include the overlay: the number of the last change that it shows. */
  readonly lastPainted: (() => number) | null;
  hasRoom(): boolean;
  send(header: FrameHeader, jpeg: Uint8Array): void;
}

/** Just over 30 frames a second. One more may come early, so that an uneven source loses none. */
const FRAME_INTERVAL_MS = 32;
const RETRY_MS = 500;
/** A larger display is captured in bands, so that it is not held in memory twice. */
const BAND_PIXELS = 1920 * 1200;
const ONE_PIXEL: PixelRect = { x: 0, y: 0, width: 1, height: 1 };

/** Live view of one display at one size: captures what may have changed, and sends what did. */
export class Stream {
  private readonly mirror: Bitmap;
  private readonly spare: Buffer;
  private readonly encoder: Encoder;
  private readonly planner: FramePlanner;
  private readonly alarm: Alarm;
  private readonly stopWatching: () => void;
  private suspect: { rect: PixelRect; since: number } | null = null;
  /** What is in the mirror and not yet on the phone. */
  private changed: PixelRect | null = null;
  private paintedIsNews = false;
  private nextFrameAt = -Infinity;
  private state: 'idle' | 'busy' | 'closed' = 'idle';

  constructor(private readonly options: StreamOptions) {
    const { desktop, clock, display, still } = options;
    const bytes = still ? 0 : display.widthPx * display.heightPx * 4;
    this.mirror = still ?? { width: display.widthPx, height: display.heightPx, data: Buffer.alloc(bytes) };
    this.spare = Buffer.allocUnsafeSlow(Math.min(bytes, BAND_PIXELS * 4));
    this.encoder = new Encoder(this.mirror);
    this.planner = new FramePlanner({ widthPx: this.mirror.width, heightPx: this.mirror.height });
    this.alarm = new Alarm(clock, () => this.proceed());
    this.stopWatching = still ? () => {} : desktop.watch(display.id, (rect) => this.look(rect));
    if (!still) this.suspect = { rect: wholeDisplay(display), since: clock.now() };
  }

  /** Also starts the stream. */
  setViewWidth(widthPx: number): void {
    this.planner.setViewWidth(widthPx);
    this.proceed();
  }

  /** A mark is complete. The phone draws it too until a frame says so, even if no pixel has changed. */
  markPainted(): void {
    if (!this.options.lastPainted) return;
    this.paintedIsNews = true;
    this.look(ONE_PIXEL);
  }

  /** Sends a frame if one is due and the link has room, or sets the alarm for when one will be. */
  proceed(): void {
    if (this.state !== 'idle' || !this.options.hasRoom()) return;
    const now = this.options.clock.now();
    const dueAt = Math.max(this.suspect ? now : this.planner.dueAt, this.nextFrameAt - FRAME_INTERVAL_MS);
    if (dueAt === Infinity) return;
    if (dueAt > now) return this.alarm.set(dueAt - now);
    this.state = 'busy';
    this.nextFrameAt = Math.max(now, this.nextFrameAt) + FRAME_INTERVAL_MS;
    void this.sendFrame().finally(() => {
      if (this.state === 'busy') this.state = 'idle';
      this.proceed();
    });
  }

  close(): void {
    this.state = 'closed';
    this.alarm.cancel();
    this.stopWatching();
  }

  private look(rect: PixelRect): void {
    const { suspect } = this;
    this.suspect = suspect
      ? { ...suspect, rect: union(suspect.rect, rect) }
      : { rect, since: this.options.clock.now() };
    // Reports come in bursts, which one capture can serve.
    if (!suspect) queueMicrotask(() => this.proceed());
  }

  private async refreshMirror(rect: PixelRect): Promise<void> {
    const { desktop, display } = this.options;
    const rows = Math.floor(BAND_PIXELS / rect.width);
    for (let top = 0; top < rect.height; top += rows) {
      const band = { ...rect, y: rect.y + top, height: Math.min(rows, rect.height - top) };
      const changed = await absorb(this.mirror, band, await desktop.capture(display.id, band, this.spare));
      if (changed) this.changed = union(changed, this.changed ?? changed);
    }
  }

  private async sendFrame(): Promise<void> {
    const { clock, display, still, lastPainted } = this.options;
    const began = clock.now();
    const painted = lastPainted?.() ?? null;
    const { suspect } = this;
    this.suspect = null;
    if (this.paintedIsNews) this.changed ??= ONE_PIXEL;
    this.paintedIsNews = false;
    if (suspect || lastPainted) {
      // Ink that was painted just now may not have been reported yet, and the frame will claim to show it.
      const rect = lastPainted ? wholeDisplay(display) : suspect!.rect;
      try {
        await this.refreshMirror(rect);
      } catch {
        // The screen is locked, or the display is going.
        this.nextFrameAt = clock.now() + RETRY_MS;
        return this.look(rect);
      }
    }

    const { changed } = this;
    this.changed = null;
    const plan = this.planner.next(changed, suspect?.since ?? began, began);
    if (!plan) return;
    const size = pictureSize(this.mirror, plan.shrink);
    const rect = blocksAround(plan.rect, size, plan.shrink);
    const jpeg = await this.encoder.encode(rect, plan);
    this.planner.sent(plan, jpeg.length);
    if (this.state === 'closed') return;
    this.options.send(
      { displayId: display.id, kind: plan.kind, size, rect, painted, paused: still !== null },
      jpeg,
    );
  }
}
