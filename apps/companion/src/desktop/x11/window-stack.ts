import type { PixelRect } from '@overmark/core/geometry/spaces';
import x11, { type XEvent } from 'x11';
import { NONE, rearrangedWindow, type Connection } from './connection';
import {
  createLayer,
  EVERYWHERE,
  paintLayers,
  releaseLayer,
  screenSurface,
  stackedSurfaces,
  type Layer,
} from './layers';

/** Paints a rectangle of the X screen at the top-left corner of the picture `target`. */
export type Painter = (target: number, rect: PixelRect) => void;

/**
 * What lies beneath the overlay. A compositor keeps each window's pixels whole, so we can stack them up
 * again without ours. With no compositor there is only the screen itself.
 */
export class WindowStack {
  /** Paints what the audience sees, overlay and all. */
  readonly paintScreen: Painter;
  private layers: Layer[] = [];
  private composited = false;
  private stale = true;
  private rebuilt = Promise.resolve();
  private readonly watchers = new Set<(rect: PixelRect) => void>();

  constructor(
    private readonly connection: Connection,
    private readonly isOurs: (window: number) => boolean,
    wallpaperAtom: number,
  ) {
    const screen = [createLayer(connection, screenSurface(connection), false)];
    this.paintScreen = (target, rect) => paintLayers(connection, screen, target, rect);
    const eventMask = x11.eventMask.SubstructureNotify | x11.eventMask.PropertyChange;
    connection.client.ChangeWindowAttributes(connection.root, { eventMask });
    connection.onEvent((event) => {
      if (event.name === 'DamageNotify') return this.reportDamage(event);
      const window = event.name === 'ShapeNotify' ? event.window : rearrangedWindow(event);
      const changed = window === undefined ? event.atom === wallpaperAtom : !isOurs(window);
      if (changed && this.composited) this.invalidate();
    });
  }

  setComposited(composited: boolean): void {
    this.composited = composited;
    this.invalidate();
  }

  /** Reports rectangles of the X screen. Other programs' drawing wakes us only while someone watches. */
  watch(listener: (rect: PixelRect) => void): () => void {
    this.watchers.add(listener);
    if (this.watchers.size === 1) this.invalidate();
    return () => {
      if (!this.watchers.delete(listener) || this.watchers.size > 0) return;
      this.stale = true;
      void this.refresh();
    };
  }

  /** Paints without the overlay, where that can be had. */
  async painter(): Promise<Painter> {
    await this.refresh();
    return (target, rect) => paintLayers(this.connection, this.layers, target, rect);
  }

  private invalidate(): void {
    this.stale = true;
    if (this.watchers.size > 0) void this.refresh();
  }

  private refresh(): Promise<void> {
    // A failure means that the server has gone, which the desktop reports.
    if (this.stale) this.rebuilt = this.rebuilt.then(() => this.rebuild()).catch(() => {});
    return this.rebuilt;
  }

  private async rebuild(): Promise<void> {
    if (!this.stale) return;
    this.stale = false;
    const { connection } = this;
    const surfaces = this.composited
      ? await stackedSurfaces(connection, this.isOurs)
      : [screenSurface(connection)];
    for (const layer of this.layers) releaseLayer(connection, layer);
    this.layers = surfaces.map((surface) => createLayer(connection, surface, this.watchers.size > 0));
    this.report(EVERYWHERE);
  }

  private reportDamage({ damage, area }: XEvent): void {
    const layer = this.layers.find((each) => each.damage === damage);
    if (!layer || !area) return;
    // This reaches the server before any capture that the report causes, so no change slips between.
    this.connection.extensions.damage.Subtract(layer.damage, NONE, NONE);
    this.report({ x: layer.rect.x + area.x, y: layer.rect.y + area.y, width: area.w, height: area.h });
  }

  private report(rect: PixelRect): void {
    for (const watcher of [...this.watchers]) watcher(rect);
  }
}
