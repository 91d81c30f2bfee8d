import type { PixelRect } from '@overmark/core/geometry/spaces';

/** Premultiplied RGBA, one pixel a word with alpha in the top byte, for the rectangle that it covers. */
export interface Surface extends PixelRect {
  readonly pixels: Uint32Array;
}

/**
 * The pixels of one tile that are not transparent, so that ink costs memory and time by its own area.
 * Each run is a word that holds its row, column and length, a byte each, and then its pixels.
 */
export type PixelRuns = Uint32Array;

export const MAX_TILE_PX = 128;
/** Opacity as a whole number, so that two channels can be scaled in one multiplication. */
export const OPAQUE = 256;

const packing = new Uint32Array(2 * MAX_TILE_PX * MAX_TILE_PX);

export function wordsOf(bytes: Uint8Array): Uint32Array {
  return new Uint32Array(bytes.buffer, bytes.byteOffset, bytes.length / 4);
}

export function scalePixel(pixel: number, share: number): number {
  const redBlue = (Math.imul(pixel & 0xff00ff, share) >>> 8) & 0xff00ff;
  return redBlue | (Math.imul((pixel >>> 8) & 0xff00ff, share) & 0xff00ff00);
}

export function packRuns(tile: Uint32Array, tilePx: number): PixelRuns {
  let length = 0;
  for (let y = 0; y < tilePx; y++) {
    const row = y * tilePx;
    for (let x = 0; x < tilePx; x++) {
      if (tile[row + x] === 0) continue;
      const header = length++;
      const start = x;
      for (; x < tilePx && tile[row + x] !== 0; x++) packing[length++] = tile[row + x]!;
      packing[header] = (y << 16) | (start << 8) | (x - start);
    }
  }
  return packing.slice(0, length);
}

/** Lays the runs of the tile whose corner is at (left, top) over whatever part of it the target covers. */
export function blendRuns(runs: PixelRuns, left: number, top: number, target: Surface, share: number): void {
  const { pixels, width, height } = target;
  for (let at = 0; at < runs.length;) {
    const header = runs[at++]!;
    const length = header & 0xff;
    const x = left + ((header >> 8) & 0xff) - target.x;
    const y = top + (header >> 16) - target.y;
    if (y >= height) return;
    if (y >= 0) {
      const end = Math.min(length, width - x);
      for (let step = Math.max(0, -x), to = y * width + x + step; step < end; step++, to++) {
        const pixel = share === OPAQUE ? runs[at + step]! | 0 : scalePixel(runs[at + step]!, share);
        const alpha = pixel >>> 24;
        pixels[to] = alpha === 255 ? pixel : pixel + scalePixel(pixels[to]!, OPAQUE - alpha);
      }
    }
    at += length;
  }
}
