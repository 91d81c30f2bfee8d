import { area } from '@overmark/core/geometry/rects';
import type { DisplaySize, PixelRect } from '@overmark/core/geometry/spaces';
import sharp from 'sharp';
import type { Bitmap } from '../desktop/desktop';
import { inSlices } from './slices';

/** JPEG codes squares of this size, so a patch on their grid meets its base with no seam. */
const BLOCK = 16;

// Its cache would keep old pictures of the screen in memory, and no two frames are alike.
sharp.cache(false);

/** A picture has one pixel for each `shrink` × `shrink` of the display: whole numbers scale cheaply and exactly. */
export function pictureSize({ width, height }: Bitmap, shrink: number): DisplaySize {
  return { widthPx: Math.floor(width / shrink), heightPx: Math.floor(height / shrink) };
}

/** The whole blocks of the picture that hold a rectangle of the display. */
export function blocksAround(rect: PixelRect, size: DisplaySize, shrink: number): PixelRect {
  const span = (start: number, length: number, limit: number): [number, number] => {
    const from = Math.floor(Math.min(start / shrink, limit - 1) / BLOCK) * BLOCK;
    return [from, Math.min(limit, Math.ceil((start + length) / shrink / BLOCK) * BLOCK) - from];
  };
  const [x, width] = span(rect.x, rect.width, size.widthPx);
  const [y, height] = span(rect.y, rect.height, size.heightPx);
  return { x, y, width, height };
}

/** Averages one row of the picture into RGB. Red and blue share a word, which has room for 16 × 16 pixels. */
function averageRow(source: DataView, start: number, stride: number, shrink: number, rgb: Uint8Array): void {
  const share = Math.ceil(0x10000 / (shrink * shrink));
  const rowBytes = shrink * 4;
  for (let to = 0, end = rgb.length; to < end; to += 3, start += rowBytes) {
    let redBlue = 0;
    let green = 0;
    for (let row = 0, first = start; row < shrink; row++, first += stride) {
      for (let at = first, last = first + rowBytes; at < last; at += 4) {
        const pixel = source.getInt32(at, true);
        redBlue = (redBlue + (pixel & 0xff00ff)) | 0;
        green = (green + (pixel & 0xff00)) | 0;
      }
    }
    rgb[to] = Math.imul(redBlue & 0xffff, share) >> 16;
    rgb[to + 1] = Math.imul(green >> 8, share) >> 16;
    rgb[to + 2] = Math.imul(redBlue >>> 16, share) >> 16;
  }
}

/** The same from four pixels of each square: exact for halving, and several times as fast. */
function sampleRow(source: DataView, start: number, stride: number, shrink: number, rgb: Uint8Array): void {
  const inset = shrink >> 2;
  const across = (shrink - 1 - 2 * inset) * 4;
  const down = (across >> 2) * stride;
  for (let to = 0, end = rgb.length, at = start + inset * (4 + stride); to < end; to += 3, at += shrink * 4) {
    const a = source.getInt32(at, true);
    const b = source.getInt32(at + across, true);
    const c = source.getInt32(at + down, true);
    const d = source.getInt32(at + down + across, true);
    const redBlue = (a & 0xff00ff) + (b & 0xff00ff) + (c & 0xff00ff) + (d & 0xff00ff);
    rgb[to] = redBlue >> 2;
    rgb[to + 1] = ((a & 0xff00) + (b & 0xff00) + (c & 0xff00) + (d & 0xff00)) >> 10;
    rgb[to + 2] = redBlue >> 18;
  }
}

/** Up to here, dropping the fourth channel ourselves is quicker than setting sharp up to do it. */
const SMALL_PIXELS = 100_000;

export const MOST_SHRINK = 16;

export interface Encoding {
  readonly shrink: number;
  readonly quality: number;
  /** Motion is scaled more roughly, and packed more tightly. */
  readonly moving: boolean;
}

/** Turns parts of a bitmap into JPEG, off the main thread. One at a time, and the bitmap must hold still. */
export class Encoder {
  private shrunk = Buffer.alloc(0);

  /** `rect` is in the picture's pixels. */
  async encode(bitmap: Bitmap, rect: PixelRect, { shrink, quality, moving }: Encoding): Promise<Buffer> {
    const { width, height, data } = bitmap;
    // With a fourth channel, sharp's own resize takes several times as long as the encoding.
    const image =
      shrink === 1 && area(rect) > SMALL_PIXELS
        ? sharp(data, { raw: { width, height, channels: 4 } })
            .extract({ left: rect.x, top: rect.y, width: rect.width, height: rect.height })
            .removeAlpha()
        : sharp(await this.toRgb(bitmap, rect, shrink, moving || shrink <= 2 ? sampleRow : averageRow), {
            raw: { width: rect.width, height: rect.height, channels: 3 },
          });
    return image.jpeg({ quality, optimiseCoding: moving }).toBuffer();
  }

  private async toRgb(
    bitmap: Bitmap,
    rect: PixelRect,
    shrink: number,
    fillRow: typeof averageRow,
  ): Promise<Buffer> {
    const { width, data } = bitmap;
    const source = new DataView(data.buffer, data.byteOffset, data.length);
    const rowBytes = rect.width * 3;
    if (this.shrunk.length < rowBytes * rect.height)
      this.shrunk = Buffer.allocUnsafeSlow(rowBytes * rect.height);
    await inSlices(
      rect.height,
      rect.width * (fillRow === sampleRow ? 4 : 2 * shrink * shrink),
      (from, to) => {
        for (let row = from; row < to; row++) {
          const start = ((rect.y + row) * width + rect.x) * shrink * 4;
          averageRow(
            source,
            start,
            width * 4,
            shrink,
            this.shrunk.subarray(row * rowBytes, (row + 1) * rowBytes),
          );
        }
      },
    );
    return this.shrunk.subarray(0, rowBytes * rect.height);
  }
}
