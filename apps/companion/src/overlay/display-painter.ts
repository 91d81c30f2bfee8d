import type { Item, Stroke } from '@overmark/core/board/items';
import { area } from '@overmark/core/geometry/rects';
import type { PixelRect } from '@overmark/core/geometry/spaces';
import type { Display } from '@overmark/core/protocol/computer-state';
import type { Desktop } from '../desktop/desktop';
import { Grid, Region } from './region';
import { Sheet, type Looks } from './sheet';

export class DisplayPainter {
  private readonly sheet: Sheet;
  private readonly damage: Region;

  constructor(
    private readonly display: Display,
    private readonly desktop: Desktop,
    looks: Looks,
  ) {
    const grid = Grid.over(display);
    this.sheet = new Sheet(display, grid, looks);
    this.damage = new Region(grid);
  }

  put(item: Item, open: boolean): void {
    this.touch(this.sheet.put(item, open));
  }
  remove(item: Item): void {
    this.touch(this.sheet.remove(item.id));
  }
  extend(stroke: Stroke, previousLength: number): void {
    this.touch(this.sheet.extend(stroke, previousLength));
  }
  end(stroke: Stroke): void {
    this.touch(this.sheet.end(stroke));
  }
  refresh(item: Item): void {
    this.touch(this.sheet.partsOf(item.id));
  }

  paint(): void {
    for (const rect of this.damage.take()) {
      const pixels = new Uint32Array(area(rect));
      this.sheet.paint({ ...rect, pixels });
      this.desktop.show(this.display.id, rect, Buffer.from(pixels.buffer));
    }
  }

  private touch(rects: readonly PixelRect[]): void {
    for (const rect of rects) this.damage.add(rect);
  }
}
