import { isDeepStrictEqual } from 'node:util';
import { rearrangedWindow, type Connection } from './connection';
import type { PlacedDisplay } from './outputs';
import { OverlayWindow } from './overlay-window';

/** Another program may want the top too; this keeps the contest cheap. */
const RAISE_INTERVAL_MS = 50;

/** A window for each display, kept above all others. */
export class Overlays {
  private readonly windows = new Map<string, OverlayWindow>();
  /** Ids are never used twice, and events can name a window that is gone. */
  private readonly everOwned = new Set<number>();
  private resting: NodeJS.Timeout | undefined;
  private mayBeCovered = false;

  constructor(private readonly connection: Connection) {
    connection.onEvent((event) => {
      const window = rearrangedWindow(event);
      if (window === undefined || this.owns(window)) return;
      this.mayBeCovered = true;
      if (!this.resting) this.regainTop();
    });
  }

  get(displayId: string): OverlayWindow | undefined {
    return this.windows.get(displayId);
  }

  owns(window: number): boolean {
    return this.everOwned.has(window);
  }

  /** Replaces the windows whose display or kind has changed. */
  async arrange(displays: readonly PlacedDisplay[], translucent: boolean): Promise<void> {
    for (const [id, window] of this.windows) {
      const rect = displays.find(({ display }) => display.id === id)?.rect;
      if (window.translucent === translucent && isDeepStrictEqual(window.rect, rect)) continue;
      window.destroy();
      this.windows.delete(id);
    }
    for (const { display, rect } of displays) {
      if (this.windows.has(display.id)) continue;
      const window = new OverlayWindow(this.connection, rect, translucent);
      this.everOwned.add(window.id);
      await window.open();
      this.connection.client.RaiseWindow(window.id);
      this.windows.set(display.id, window);
    }
  }

  /** Takes the windows off the screen at once: without its compositor a translucent one is black. */
  removeTranslucent(): void {
    for (const [id, window] of this.windows) {
      if (!window.translucent) continue;
      window.destroy();
      this.windows.delete(id);
    }
  }

  close(): void {
    clearTimeout(this.resting);
    for (const window of this.windows.values()) window.destroy();
    this.windows.clear();
  }

  private regainTop(): void {
    this.resting = undefined;
    if (!this.mayBeCovered) return;
    this.mayBeCovered = false;
    this.resting = setTimeout(() => this.regainTop(), RAISE_INTERVAL_MS).unref();
    this.connection.topLevelWindows().then(
      (stack) => {
        // Raising makes a compositor repaint the whole display, so it waits for a real need.
        if (stack.slice(-this.windows.size).every((window) => this.owns(window))) return;
        for (const { id } of this.windows.values()) this.connection.client.RaiseWindow(id);
      },
      () => {}, // The server has gone, which the desktop reports.
    );
  }
}
