import { Path2D, type Image } from '@napi-rs/canvas';
import type { PlacedImage, Stroke, TextMark } from '@overmark/core/board/items';
import { imagePlacement } from '@overmark/core/geometry/image-placement';
import { inkChunk } from '@overmark/core/geometry/ink-paths';
import type { DisplaySize, PixelRect } from '@overmark/core/geometry/spaces';
import { textLayout } from '@overmark/core/geometry/text-layout';
import { fontFor } from './fonts';
import { visitPathBoxes } from './path-boxes';
import { Region, type Grid } from './region';
import type { Piece } from './tile';

function partsOf(bounds: PixelRect, grid: Grid): PixelRect[] {
  const region = new Region(grid);
  region.add(bounds);
  return region.parts();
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
        context.stroke(new Path2D(d));
      }
    },
  };
}

export function textPiece(mark: TextMark, size: DisplaySize, grid: Grid): Piece {
  const { fontSizePx, box, cornerRadius, background, lines, bounds } = textLayout(mark, size);
  return {
    item: mark,
    parts: partsOf(bounds, grid),
    group: mark.fade ? mark : null,
    draw(context) {
      if (background) {
        const shape = new Path2D();
        shape.roundRect(box.x, box.y, box.width, box.height, cornerRadius);
        context.fillStyle = background;
        context.fill(shape);
      }
      context.fillStyle = mark.color;
      for (const { text, x, y, width } of lines) {
        context.font = fontFor(text, fontSizePx, mark.textStyle.bold);
        const measured = context.measureText(text).width;
        if (measured === 0) continue;
        // Fallback fonts differ between phone and computer, and the box must not.
        context.save();
        context.transform(width / measured, 0, 0, 1, x, y);
        context.fillText(text, 0, 0);
        context.restore();
      }
    },
  };
}

export function imagePiece(image: PlacedImage, picture: Image, size: DisplaySize, grid: Grid): Piece {
  const { centre, width, height, rotationDeg, bounds } = imagePlacement(image, size);
  return {
    item: image,
    parts: partsOf(bounds, grid),
    group: null,
    draw(context) {
      context.translate(centre.x, centre.y);
      context.rotate((rotationDeg * Math.PI) / 180);
      context.drawImage(picture, -width / 2, -height / 2, width, height);
    },
  };
}
