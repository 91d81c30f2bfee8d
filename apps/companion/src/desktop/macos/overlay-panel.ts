import type { PixelRect } from '@overmark/core/geometry/spaces';
import { allocate, release } from './foundation';
import { type PlacedDisplay, tilesUnder, viewFrame } from './layout';
import { type CGRect, classNamed, type Id, method, withPool } from './objc';
import { Tile } from './tile';

/** Borderless is the absence of every other bit. */
const NSWindowStyleMaskNonactivatingPanel = 1 << 7;
const NSBackingStoreBuffered = 2;
const NSScreenSaverWindowLevel = 1000;
const NSWindowAnimationBehaviorNone = 2;
const CanJoinAllSpaces = 1 << 0;
const Stationary = 1 << 4;
const IgnoresCycle = 1 << 6;
const FullScreenAuxiliary = 1 << 8;

const SWITCHES = Object.entries({
  'setOpaque:': false,
  'setHasShadow:': false,
  'setIgnoresMouseEvents:': true,
  'setHidesOnDeactivate:': false,
  // "Hide Others" in another app must leave the marks alone.
  'setCanHide:': false,
  'setReleasedWhenClosed:': false,
}).map(([name, value]) => ({ set: method<void, [boolean]>('void', name, 'bool'), value }));

const initWithContentRect = method<Id, [CGRect, number, number, boolean]>(
  'id',
  'initWithContentRect:styleMask:backing:defer:',
  'CGRect',
  'uint64',
  'uint64',
  'bool',
);
const clearColor = method<Id>('id', 'clearColor');
const setBackgroundColor = method<void, [Id]>('void', 'setBackgroundColor:', 'id');
const setLevel = method<void, [number]>('void', 'setLevel:', 'int64');
const setCollectionBehavior = method<void, [number]>('void', 'setCollectionBehavior:', 'uint64');
const setAnimationBehavior = method<void, [number]>('void', 'setAnimationBehavior:', 'int64');
const setFrame = method<void, [CGRect, boolean]>('void', 'setFrame:display:', 'CGRect', 'bool');
const orderFrontRegardless = method('void', 'orderFrontRegardless');
const contentView = method<Id>('id', 'contentView');
const windowNumber = method<number>('int64', 'windowNumber');
const displayIfNeeded = method('void', 'displayIfNeeded');
const close = method('void', 'close');
const flush = method('void', 'flush');

/** Layers reach the screen at the end of a run loop's turn, which ink should not wait for. */
const commitLayers = (): void => flush(classNamed('CATransaction'));

/** The overlay of one screen. */
export class OverlayPanel {
  private readonly panel: Id;
  private readonly tiles = new Map<string, Tile>();
  private readonly changed = new Set<Tile>();

  constructor(readonly placed: PlacedDisplay) {
    this.panel = withPool(() => {
      const style = NSWindowStyleMaskNonactivatingPanel;
      const panel = initWithContentRect(
        allocate('NSPanel'),
        placed.frame,
        style,
        NSBackingStoreBuffered,
        false,
      );
      for (const { set, value } of SWITCHES) set(panel, value);
      setBackgroundColor(panel, clearColor(classNamed('NSColor')));
      setAnimationBehavior(panel, NSWindowAnimationBehaviorNone);
      setCollectionBehavior(panel, CanJoinAllSpaces | Stationary | IgnoresCycle | FullScreenAuxiliary);
      setLevel(panel, NSScreenSaverWindowLevel);
      // Only a window above the menu bar's level is sure to be allowed over the menu bar.
      setFrame(panel, placed.frame, false);
      orderFrontRegardless(panel);
      commitLayers();
      return panel;
    });
  }

  get windowId(): number {
    return withPool(() => windowNumber(this.panel));
  }

  show(rect: PixelRect, pixels: Buffer): void {
    // One repaint is often several rectangles, which should appear together.
    if (this.changed.size === 0) queueMicrotask(() => this.present());
    for (const { tile: tileRect, part } of tilesUnder(rect, this.placed.display)) {
      const tile = this.tileAt(tileRect);
      tile.write(part, rect, pixels);
      this.changed.add(tile);
    }
  }

  destroy(): void {
    this.changed.clear();
    withPool(() => {
      close(this.panel);
      release(this.panel);
      commitLayers();
    });
  }

  private tileAt(rect: PixelRect): Tile {
    const key = `${rect.x},${rect.y}`;
    const tile =
      this.tiles.get(key) ??
      withPool(() => new Tile(rect, viewFrame(rect, this.placed), contentView(this.panel)));
    this.tiles.set(key, tile);
    return tile;
  }

  private present(): void {
    if (this.changed.size === 0) return;
    withPool(() => {
      for (const tile of this.changed) tile.present();
      this.changed.clear();
      displayIfNeeded(this.panel);
      commitLayers();
    });
  }
}
