import { Path2D } from '@napi-rs/canvas';
import { textOf, type Stroke, type TextMark } from '@overmark/core/board/items';
import { inkChunk } from '@overmark/core/geometry/ink-paths';
import type { DisplaySize } from '@overmark/core/geometry/spaces';
import { textLayout } from '@overmark/core/geometry/text-layout';
import { directionOf, interFont } from './fonts';
import { visitPathBoxes } from './path-boxes';
import { Region, type Grid } from './region';
import type { Piece } from './tile';

let lastPath = { d: '', path: new Path2D() };

/** A shape is drawn in one tile after another, and need be parsed only once for them all. */
function pathOf(d: string): Path2D {
  if (lastPath.d !== d) lastPath = { d, path: new Path2D(d) };
  return lastPath.path;
}

export function chunkPiece(stroke: Stroke, index: number, size: DisplaySize, grid: Grid): Piece {
  const { paths } = inkChunk(stroke, index, size);
  const region = new Region(grid);
  for (const path of paths) visitPathBoxes(path, (box) => region.add(box));
  return {
    item: stroke,
    parts: region.parts(),
    group: stroke.fade ? stroke : null,
    draw(context) {
      context.strokeStyle = stroke.color;
      for (const { d, width } of paths) {
        context.lineWidth = width;
        context.stroke(pathOf(d));
      }
    },
  };
}

export function textPiece(mark: TextMark, size: DisplaySize, grid: Grid): Piece {
  const { fontSizePx, box, cornerRadius, background, lines, bounds } = textLayout(mark, size);
  const region = new Region(grid);
  region.add(bounds);
  const direction = directionOf(textOf(mark.lines));
  return {
    item: mark,
    parts: region.parts(),
    group: mark.fade ? mark : null,
    draw(context, tile) {
      if (background) {
        const shape = new Path2D();
        shape.roundRect(box.x, box.y, box.width, box.height, cornerRadius);
        context.fillStyle = background;
        context.fill(shape);
      }
      context.fillStyle = mark.color;
      context.font = interFont(fontSizePx, mark.textStyle.bold);
      context.direction = direction;
      context.textAlign = 'left';
      // By default the binding shapes word by word, which splits some joined emoji.
      context.textRendering = 'geometricPrecision';
      for (const { text, x, y, width } of lines) {
        if (y + fontSizePx < tile.y || y - 2 * fontSizePx > tile.y + tile.height) continue;
        const measured = context.measureText(text).width;
        if (measured === 0 || width === 0) continue;
        // Fallback fonts differ between phone and computer, and the box must not.
        context.save();
        context.transform(width / measured, 0, 0, 1, x, y);
        context.fillText(text, 0, 0);
        context.restore();
      }
    },
  };
}
