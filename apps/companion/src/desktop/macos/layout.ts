import { intersection } from '@overmark/core/geometry/rects';
import type { DisplaySize, PixelRect } from '@overmark/core/geometry/spaces';
import type { Display } from '@overmark/core/protocol/computer-state';
import { tellApart } from '../tell-apart';
import type { CGRect } from './objc';

export interface Screen {
  /** Vendor, model and serial number. The system's own display number can change on replugging. */
  readonly hardwareId: string;
  readonly name: string;
  readonly builtIn: boolean;
  /** Cocoa's space: points, with y going up from the primary screen's bottom-left corner. */
  readonly frame: CGRect;
  readonly scale: number;
}

export interface PlacedDisplay {
  readonly display: Display;
  readonly frame: CGRect;
  /** The top-left corner in Quartz's space: points, with y going down from the primary screen's top. */
  readonly corner: CGRect['origin'];
  readonly scale: number;
}

export interface CapturePlan {
  /** What to ask Quartz for: whole points, as it would round anything else. */
  readonly source: CGRect;
  /** Where that picture goes in a bitmap of the wanted rectangle, in pixels with y going up. */
  readonly destination: CGRect;
  readonly width: number;
  readonly height: number;
}

export const TILE_PX = 256;

export const cgRect = (x: number, y: number, width: number, height: number): CGRect => ({
  origin: { x, y },
  size: { width, height },
});

/** `screens` come in Cocoa's order, the primary first. */
export function placeDisplays(screens: readonly Screen[]): PlacedDisplay[] {
  const primaryHeight = screens[0]?.frame.size.height ?? 0;
  const ordered = screens.toSorted(
    (a, b) => a.frame.origin.x - b.frame.origin.x || b.frame.origin.y - a.frame.origin.y,
  );
  const ids = tellApart(ordered.map((screen) => screen.hardwareId));
  const names = tellApart(ordered.map((screen) => screen.name));
  return ordered.map((screen, index) => {
    const { frame, scale, builtIn } = screen;
    return {
      frame,
      scale,
      corner: { x: frame.origin.x, y: primaryHeight - frame.origin.y - frame.size.height },
      display: {
        id: ids[index]!,
        name: names[index]!,
        widthPx: Math.round(frame.size.width * scale),
        heightPx: Math.round(frame.size.height * scale),
        builtIn,
        primary: screen === screens[0],
      },
    };
  });
}

/** A rectangle of a display as the frame of a view in that display's window. */
export function viewFrame(rect: PixelRect, { display, scale }: PlacedDisplay): CGRect {
  const fromBottom = display.heightPx - rect.y - rect.height;
  return cgRect(rect.x / scale, fromBottom / scale, rect.width / scale, rect.height / scale);
}

export function planCapture(rect: PixelRect, { corner, scale }: PlacedDisplay): CapturePlan {
  const left = Math.floor(rect.x / scale);
  const top = Math.floor(rect.y / scale);
  const right = Math.ceil((rect.x + rect.width) / scale);
  const bottom = Math.ceil((rect.y + rect.height) / scale);
  return {
    source: cgRect(corner.x + left, corner.y + top, right - left, bottom - top),
    destination: cgRect(
      left * scale - rect.x,
      rect.y + rect.height - bottom * scale,
      (right - left) * scale,
      (bottom - top) * scale,
    ),
    width: rect.width,
    height: rect.height,
  };
}

/** The tiles that a rectangle touches, each with its share of the rectangle. */
export function tilesUnder(rect: PixelRect, display: DisplaySize): { tile: PixelRect; part: PixelRect }[] {
  const found = [];
  for (let y = rect.y - (rect.y % TILE_PX); y < rect.y + rect.height; y += TILE_PX) {
    for (let x = rect.x - (rect.x % TILE_PX); x < rect.x + rect.width; x += TILE_PX) {
      const width = Math.min(TILE_PX, display.widthPx - x);
      const height = Math.min(TILE_PX, display.heightPx - y);
      const tile = { x, y, width, height };
      const part = intersection(tile, rect);
      if (part) found.push({ tile, part });
    }
  }
  return found;
}
