import { setTimeout as delay } from 'node:timers/promises';
import { wholeDisplay } from '@overmark/core/geometry/rects';
import type { PixelRect } from '@overmark/core/geometry/spaces';
import type { Display, Permissions, SlideDirection } from '@overmark/core/protocol/computer-state';
import type { Bitmap, Desktop, FrontWindow } from '../desktop';
import { bind } from '../foreign';
import { PolledState, watchByPolling } from '../polling';
import { SystemThread } from '../system-thread';
import { frontWindow, pressPageKey } from './foreground';
import type * as jobs from './jobs';
import { LayeredWindow } from './layered-window';
import { onDesktop, type Panel, type PlacedDisplay, placeDisplays } from './layout';
import { listMonitors, workInRealPixels } from './monitors';
import { listPanels } from './panels';
import { kernel32 } from './win32';
import { pumpMessages } from './window';

const PUMP_INTERVAL_MS = 100;
/** Two refreshes at 60 Hz, for the overlay to have left the screen or come back. */
const SETTLE_MS = 35;
const MAX_LOOKS = 20;
const ES_SYSTEM_REQUIRED = 0x1;
const ES_DISPLAY_REQUIRED = 0x2;
const ES_CONTINUOUS = 0x8000_0000;

const PERMISSIONS: Permissions = {
  screenRecording: true,
  accessibility: true,
  captureUnavailable: null,
  captureIncludesOverlay: true,
  translucent: true,
};

const SetThreadExecutionState = bind<(flags: number) => number>(
  kernel32,
  'uint32 SetThreadExecutionState(uint32 flags)',
);

export async function openWindowsDesktop(): Promise<Desktop> {
  workInRealPixels();
  return new WindowsDesktop();
}

class WindowsDesktop implements Desktop {
  private panels: readonly Panel[] = [];
  private readonly layout = new PolledState(() => {
    this.panels = listPanels() ?? this.panels;
    return placeDisplays(listMonitors(), this.panels);
  });
  private readonly overlays = new Map<string, LayeredWindow>();
  private readonly thread = new SystemThread<typeof jobs>('windows');
  private readonly pump = setInterval(() => this.tick(), PUMP_INTERVAL_MS);
  private captures: Promise<unknown> = Promise.resolve();
  private hiddenDisplayId: string | null = null;
  private closed = false;

  constructor() {
    this.layout.onChange(() => this.removeOverlays());
  }

  displays(): readonly Display[] {
    return this.layout.current.map(({ display }) => display);
  }

  scaleOf(displayId: string): number | null {
    return this.find(displayId)?.scale ?? null;
  }

  permissions(): Permissions {
    return PERMISSIONS;
  }

  onChange(listener: () => void): () => void {
    return this.layout.onChange(listener);
  }

  show(displayId: string, rect: PixelRect, pixels: Buffer): void {
    const placed = this.find(displayId);
    if (!placed || this.closed) return;
    const overlay =
      this.overlays.get(displayId) ?? new LayeredWindow(placed.bounds, displayId !== this.hiddenDisplayId);
    this.overlays.set(displayId, overlay);
    overlay.show(rect, pixels);
  }

  capture(displayId: string, rect: PixelRect): Promise<Bitmap> {
    return this.inTurn(() => this.copyScreen(displayId, rect));
  }

  captureBeneath(displayId: string): Promise<Bitmap> {
    return this.inTurn(async () => {
      const marked = await this.copyScreen(displayId);
      if (this.overlays.get(displayId)?.isBlank() ?? true) return marked;
      this.hideOnly(displayId);
      const still = await this.copyOnceChanged(displayId, marked).finally(() => this.hideOnly(null));
      await this.copyOnceChanged(displayId, still);
      return still;
    });
  }

  captureWithOverlay(displayId: string): Promise<Bitmap> {
    return this.inTurn(() => this.copyScreen(displayId));
  }

  watch(displayId: string, listener: (rect: PixelRect) => void): () => void {
    return watchByPolling(() => this.find(displayId)?.display, listener);
  }

  keepAwake(awake: boolean): void {
    // A sum, because | would make the top bit a sign.
    SetThreadExecutionState(ES_CONTINUOUS + (awake ? ES_SYSTEM_REQUIRED | ES_DISPLAY_REQUIRED : 0));
  }

  async frontWindow(): Promise<FrontWindow | null> {
    return frontWindow(this.layout.current.map(({ bounds }) => bounds));
  }

  async pressSlideKey(direction: SlideDirection): Promise<void> {
    pressPageKey(direction);
  }

  async close(): Promise<void> {
    this.closed = true;
    clearInterval(this.pump);
    this.layout.stop();
    this.removeOverlays();
    this.keepAwake(false);
    await this.thread.close();
  }

  private find(displayId: string): PlacedDisplay | undefined {
    return this.layout.current.find(({ display }) => display.id === displayId);
  }

  private tick(): void {
    pumpMessages();
    // Among topmost windows the newest wins, and a slideshow may be one.
    for (const overlay of this.overlays.values()) overlay.raise();
  }

  /** Live view must not take a frame while the overlay is hidden, or the marks would blink on the phone. */
  private inTurn(capture: () => Promise<Bitmap>): Promise<Bitmap> {
    const result = this.captures.then(capture);
    this.captures = result.catch(() => undefined);
    return result;
  }

  private async copyScreen(displayId: string, part?: PixelRect): Promise<Bitmap> {
    const placed = this.find(displayId);
    if (!placed) throw new Error('That display is no longer connected.');
    const rect = part ?? wholeDisplay(placed.display);
    const pixels = await this.thread.run('capture', onDesktop(rect, placed.bounds));
    return { width: rect.width, height: rect.height, data: Buffer.from(pixels) };
  }

  /** If nothing ever changes, the overlay made no difference to see, and so neither does the wait. */
  private async copyOnceChanged(displayId: string, previous: Bitmap): Promise<Bitmap> {
    for (let looks = 1; ; looks++) {
      await delay(SETTLE_MS);
      const picture = await this.copyScreen(displayId);
      if (looks === MAX_LOOKS || !picture.data.equals(previous.data)) return picture;
    }
  }

  private hideOnly(displayId: string | null): void {
    if (this.hiddenDisplayId !== null) this.overlays.get(this.hiddenDisplayId)?.setVisible(true);
    if (displayId !== null) this.overlays.get(displayId)?.setVisible(false);
    this.hiddenDisplayId = displayId;
  }

  private removeOverlays(): void {
    for (const overlay of this.overlays.values()) overlay.destroy();
    this.overlays.clear();
  }
}
