import type { PixelRect } from '@overmark/core/geometry/spaces';
import { OPAQUE, over, scalePixel, type Surface } from './surface';

/**
 * The pixels of one tile that are not transparent, so that ink costs memory and time by its own area.
 * Each run is a word that holds its row, column and length, a byte each, and then its pixels.
 */
export type PixelRuns = Int32Array;

export const TILE_PX = 128;

const packing = new Int32Array(2 * TILE_PX * TILE_PX);

/** Only the part of the tile under `rect` is looked at. */
export function packRuns(tile: Int32Array, rect: PixelRect): PixelRuns {
  const [left, top] = [rect.x % TILE_PX, rect.y % TILE_PX];
  const right = left + rect.width;
  let length = 0;
  for (let y = top; y < top + rect.height; y++) {
    const row = y * TILE_PX;
    for (let x = left; x < right; x++) {
      if (tile[row + x] === 0) continue;
      const header = length++;
      const start = x;
      for (; x < right && tile[row + x] !== 0; x++) packing[length++] = tile[row + x]!;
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
        const pixel = share === OPAQUE ? runs[at + step]! : scalePixel(runs[at + step]!, share);
        pixels[to] = over(pixel, pixels[to]!);
      }
    }
    at += length;
  }
}
