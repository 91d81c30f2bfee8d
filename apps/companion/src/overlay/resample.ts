// Skia's binding cannot draw from memory that it does not own, and took two to four times as long per frame.
import type { ImagePlacement } from '@overmark/core/geometry/image-placement';
import { clamp } from '@overmark/core/geometry/spaces';
import type { Lens } from './lens';
import { BLACK, mixPixels, OPAQUE, over, scalePixel, Scratch, type Surface } from './surface';

const rowScratch = new Scratch();
/** Positions in a picture are stepped in 1/65536 of a pixel. */
const FINE = 65_536;

/** Fills the target with the source seen through the lens, smoothly. The source's alpha is ignored. */
export function stretch(source: Surface, lens: Lens, target: Surface): void {
  const { width, height, pixels } = target;
  const rows = rowScratch.for({ x: 0, y: 0, width, height: 3 }).pixels;
  const columns = rows.subarray(0, width);
  let upper = rows.subarray(width, 2 * width);
  let lower = rows.subarray(2 * width);
  const place = (at: number, size: number): number =>
    Math.round(clamp((at + 0.5) / lens.factor - 0.5, 0, size - 1) * OPAQUE);
  for (let x = 0; x < width; x++) columns[x] = place(target.x + lens.left + x, source.width);

  const widen = (row: number, into: Int32Array): void =>
    widenRow(source.pixels.subarray(Math.min(row, source.height - 1) * source.width), columns, into);
  let upperRow = NaN;
  for (let y = 0; y < height; y++) {
    const position = place(target.y + lens.top + y, source.height);
    const row = position >> 8;
    if (row !== upperRow) {
      if (row === upperRow + 1) [upper, lower] = [lower, upper];
      else widen(row, upper);
      widen(row + 1, lower);
      upperRow = row;
    }
    mixRows(upper, lower, position & 0xff, pixels.subarray(y * width));
  }
}

// Most of a screen is flat colour, which needs no mixing.
function widenRow(row: Int32Array, columns: Int32Array, into: Int32Array): void {
  const alpha = BLACK | 0;
  for (let x = 0, width = into.length; x < width; x++) {
    const column = columns[x]!;
    const left = row[column >> 8]!;
    const right = row[(column + 255) >> 8]!;
    into[x] = (left === right ? left : mixPixels(left, right, column & 0xff)) | alpha;
  }
}

function mixRows(upper: Int32Array, lower: Int32Array, share: number, into: Int32Array): void {
  into.set(upper);
  for (let x = 0, width = upper.length; x < width; x++)
    if (upper[x] !== lower[x]) into[x] = mixPixels(upper[x]!, lower[x]!, share);
}

/** Like `stretch`, but several times quicker, with no smoothing. */
export function stretchQuickly(source: Surface, lens: Lens, target: Surface): void {
  const { width, height, pixels } = target;
  const nearest = (at: number, size: number): number =>
    Math.min(size - 1, Math.floor((at + 0.5) / lens.factor));
  const columns = rowScratch.for({ x: 0, y: 0, width, height: 1 }).pixels;
  for (let x = 0; x < width; x++) columns[x] = nearest(target.x + lens.left + x, source.width) << 8;
  for (let y = 0, lastRow = -1; y < height; y++) {
    const [row, to] = [nearest(target.y + lens.top + y, source.height), y * width];
    if (row === lastRow) pixels.copyWithin(to, to - width, to);
    else widenRow(source.pixels.subarray(row * source.width), columns, pixels.subarray(to, to + width));
    lastRow = row;
  }
}

/** Lays the source, seen through the lens, over the target with no smoothing. It must cover the target. */
export function stretchRoughly(source: Surface, lens: Lens, target: Surface): void {
  const { width, height, pixels } = target;
  const step = 1 / lens.factor;
  for (let y = 0; y < height; y++) {
    const row = (Math.floor((target.y + lens.top + y) * step) - source.y) * source.width - source.x;
    for (let x = 0, to = y * width; x < width; x++, to++) {
      const pixel = source.pixels[row + (((target.x + lens.left + x) * step) | 0)]!;
      if (pixel !== 0) pixels[to] = over(pixel, pixels[to]!);
    }
  }
}

/** The whole numbers x for which `start + x × step` lies from `low` to `high`, as a half-open range. */
function spanWithin(start: number, step: number, low: number, high: number): [number, number] {
  if (step === 0) return start >= low && start <= high ? [-Infinity, Infinity] : [Infinity, -Infinity];
  const [a, b] = [(low - start) / step, (high - start) / step];
  return [Math.ceil(Math.min(a, b)), Math.floor(Math.max(a, b)) + 1];
}

/** Lays an opaque picture over the target, turned and scaled, with smooth edges. */
export function placePicture(picture: Surface, placement: ImagePlacement, lens: Lens, target: Surface): void {
  const angle = (placement.rotationDeg * Math.PI) / 180;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  // The size of a screen pixel in the picture's own, along each of the picture's sides.
  const pixelU = (FINE * picture.width) / (placement.width * lens.factor);
  const pixelV = (FINE * picture.height) / (placement.height * lens.factor);
  const [stepU, stepV] = [Math.round(cos * pixelU), Math.round(-sin * pixelV)];
  const [lastU, lastV] = [(picture.width - 1) * FINE, (picture.height - 1) * FINE];
  const centreX = placement.centre.x * lens.factor - lens.left;
  const centreY = placement.centre.y * lens.factor - lens.top;
  const anchor = Math.round(centreX);
  const { pixels } = target;

  for (let y = 0; y < target.height; y++) {
    // Stepping from the picture's centre makes a pixel the same whichever rectangle it is painted in.
    const [dx, dy] = [anchor + 0.5 - centreX, target.y + y + 0.5 - centreY];
    const u = Math.round(lastU / 2 + (dx * cos + dy * sin) * pixelU) + (target.x - anchor) * stepU;
    const v = Math.round(lastV / 2 + (dy * cos - dx * sin) * pixelV) + (target.x - anchor) * stepV;
    const span = (insetU: number, insetV: number): [number, number] => {
      const across = spanWithin(u, stepU, insetU, lastU - insetU);
      const down = spanWithin(v, stepV, insetV, lastV - insetV);
      const start = clamp(Math.max(across[0], down[0]), 0, target.width);
      const empty = 2 * insetU > lastU || 2 * insetV > lastV;
      return [start, empty ? start : clamp(Math.min(across[1], down[1]), start, target.width)];
    };
    const [start, end] = span(-(FINE + pixelU) / 2, -(FINE + pixelV) / 2);
    const [innerStart, innerEnd] = span(Math.max(1, (pixelU - FINE) / 2), Math.max(1, (pixelV - FINE) / 2));
    const row = y * target.width;
    for (let x = start; x < end; x++) {
      const [atU, atV] = [u + x * stepU, v + x * stepV];
      if (x === innerStart && innerEnd > x) {
        sampleLine(picture, atU, atV, stepU, stepV, pixels.subarray(row + x, row + innerEnd));
        x = innerEnd - 1;
        continue;
      }
      const insideU = clamp((Math.min(atU, lastU - atU) + FINE / 2) / pixelU + 0.5, 0, 1);
      const insideV = clamp((Math.min(atV, lastV - atV) + FINE / 2) / pixelV + 0.5, 0, 1);
      const pixel = sample(picture.pixels, picture.width, clamp(atU, 0, lastU - 1), clamp(atV, 0, lastV - 1));
      pixels[row + x] = over(scalePixel(pixel, Math.round(insideU * insideV * OPAQUE)), pixels[row + x]!);
    }
  }
}

/** The position must lie before the last row and column. */
function sample(pixels: Int32Array, width: number, u: number, v: number): number {
  const at = Math.imul(v >> 16, width) + (u >> 16);
  const across = (u >> 8) & 0xff;
  const upper = mixPixels(pixels[at]!, pixels[at + 1]!, across);
  return mixPixels(upper, mixPixels(pixels[at + width]!, pixels[at + width + 1]!, across), (v >> 8) & 0xff);
}

function sampleLine(
  picture: Surface,
  u: number,
  v: number,
  stepU: number,
  stepV: number,
  into: Int32Array,
): void {
  const { pixels, width } = picture;
  const [byU, byV] = [stepU | 0, stepV | 0];
  for (let x = 0, end = into.length, atU = u | 0, atV = v | 0; x < end; x++) {
    into[x] = sample(pixels, width | 0, atU, atV);
    atU = (atU + byU) | 0;
    atV = (atV + byV) | 0;
  }
}
