import type { PixelRect } from '@overmark/core/geometry/spaces';
import { bind } from '../foreign';
import { allocate, release } from './foundation';
import { appKit, libSystem } from './frameworks';
import { TILE_PX } from './layout';
import { type CGRect, constant, type Id, method } from './objc';

const NSImageScaleAxesIndependently = 1;
const CLEAR = Buffer.alloc(TILE_PX * TILE_PX * 4);

const memcpy = bind<(to: bigint, from: Buffer, bytes: number) => unknown>(
  libSystem,
  'void *memcpy(void *to, const void *from, size_t bytes)',
);
const initWithFrame = method<Id, [CGRect]>('id', 'initWithFrame:', 'CGRect');
const setImageScaling = method<void, [number]>('void', 'setImageScaling:', 'uint64');
const setImage = method<void, [Id | null]>('void', 'setImage:', 'id');
const addSubview = method<void, [Id]>('void', 'addSubview:', 'id');
const initWithSize = method<Id, [CGRect['size']]>('id', 'initWithSize:', 'CGSize');
const setSize = method<void, [CGRect['size']]>('void', 'setSize:', 'CGSize');
const addRepresentation = method<void, [Id]>('void', 'addRepresentation:', 'id');
const bitmapData = method<bigint>('void *', 'bitmapData');
// With no format argument, this is RGBA with premultiplied alpha and the top row first.
const initBitmap = method<Id, [null, number, number, 8, 4, true, false, Id, number, 32]>(
  'id',
  'initWithBitmapDataPlanes:pixelsWide:pixelsHigh:bitsPerSample:samplesPerPixel:hasAlpha:isPlanar:' +
    'colorSpaceName:bytesPerRow:bitsPerPixel:',
  ...(['void *', 'int64', 'int64', 'int64', 'int64', 'bool', 'bool', 'id', 'int64', 'int64'] as const),
);

/** One square of the overlay, so that a short stroke hands Cocoa little. Use it inside a pool. */
export class Tile {
  private readonly pixels: Buffer;
  /** Its superview owns it. */
  private readonly view: Id;

  constructor(
    private readonly rect: PixelRect,
    private readonly frame: CGRect,
    superview: Id,
  ) {
    this.pixels = Buffer.alloc(rect.width * rect.height * 4);
    this.view = initWithFrame(allocate('NSImageView'), frame);
    setImageScaling(this.view, NSImageScaleAxesIndependently);
    addSubview(superview, this.view);
    release(this.view);
  }

  /** Takes `part` from `pixels`, which cover `source`. Both are rectangles of the display. */
  write(part: PixelRect, source: PixelRect, pixels: Buffer): void {
    for (let y = part.y; y < part.y + part.height; y++) {
      const from = ((y - source.y) * source.width + part.x - source.x) * 4;
      const to = ((y - this.rect.y) * this.rect.width + part.x - this.rect.x) * 4;
      pixels.copy(this.pixels, to, from, from + part.width * 4);
    }
  }

  /** Makes a new image each time: Cocoa caches what an image looked like when first drawn. */
  present(): void {
    if (this.pixels.equals(CLEAR.subarray(0, this.pixels.length))) return setImage(this.view, null);
    const { width, height } = this.rect;
    const space = constant(appKit, 'NSDeviceRGBColorSpace');
    const blank = allocate('NSBitmapImageRep');
    const bitmap = initBitmap(blank, null, width, height, 8, 4, true, false, space, width * 4, 32);
    memcpy(bitmapData(bitmap), this.pixels, this.pixels.length);
    setSize(bitmap, this.frame.size);
    const image = initWithSize(allocate('NSImage'), this.frame.size);
    addRepresentation(image, bitmap);
    setImage(this.view, image);
    release(image);
    release(bitmap);
  }
}
