import { area, intersection, union } from '@overmark/core/geometry/rects';
import type { DisplaySize, PixelRect } from '@overmark/core/geometry/spaces';

/** Sending a rectangle to the screen costs about as much as this many more pixels in another. */
const RECT_COST_PX = 3000;
/** No rectangle is so large that ink would wait noticeably behind it. */
const MAX_RECT_PX = 128 * 1024;

/** Square tiles over a picture, numbered row by row. */
export class Grid {
  readonly bounds: PixelRect;
  private readonly columns: number;

  constructor(
    size: DisplaySize,
    readonly tilePx: number,
  ) {
    this.bounds = { x: 0, y: 0, width: Math.ceil(size.widthPx), height: Math.ceil(size.heightPx) };
    this.columns = Math.ceil(size.widthPx / tilePx);
  }

  indexAt({ x, y }: PixelRect): number {
    return Math.floor(y / this.tilePx) * this.columns + Math.floor(x / this.tilePx);
  }

  /** Visits each tile under the rectangle, with the part of the rectangle that lies in it. */
  split(rect: PixelRect, visit: (index: number, part: PixelRect) => void): void {
    const inside = intersection(rect, this.bounds);
    if (!inside) return;
    const [right, bottom] = [inside.x + inside.width, inside.y + inside.height];
    for (let y = inside.y, nextY; y < bottom; y = nextY) {
      nextY = Math.min(bottom, y - (y % this.tilePx) + this.tilePx);
      for (let x = inside.x, nextX; x < right; x = nextX) {
        nextX = Math.min(right, x - (x % this.tilePx) + this.tilePx);
        const part = { x, y, width: nextX - x, height: nextY - y };
        visit(this.indexAt(part), part);
      }
    }
  }
}

/** An area of any shape, kept as at most one rectangle in each tile. */
export class Region {
  private readonly byTile = new Map<number, PixelRect>();

  constructor(private readonly grid: Grid) {}

  get isEmpty(): boolean {
    return this.byTile.size === 0;
  }

  add(rect: PixelRect): void {
    this.grid.split(rect, (index, part) => {
      const known = this.byTile.get(index);
      this.byTile.set(index, known ? union(known, part) : part);
    });
  }

  parts(): PixelRect[] {
    return [...this.byTile.values()];
  }

  /** Empties the region into few rectangles, from the top down. */
  take(): PixelRect[] {
    const rects: PixelRect[] = [];
    for (const [, part] of [...this.byTile].sort(([a], [b]) => a - b)) {
      const last = rects.at(-1);
      const joined = last && union(last, part);
      const worthwhile =
        joined && area(joined) <= Math.min(MAX_RECT_PX, area(last) + area(part) + RECT_COST_PX);
      if (worthwhile) rects[rects.length - 1] = joined;
      else rects.push(part);
    }
    this.byTile.clear();
    return rects;
  }
}
