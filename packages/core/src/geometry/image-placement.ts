import type { ImagePose, PlacedImage } from '../board/items';
import { LIMITS } from '../protocol/limits';
import { boundsOf } from './rects';
import {
  clamp,
  normalPoint,
  pixelPoint,
  toPixels,
  type DisplaySize,
  type PixelPoint,
  type PixelRect,
} from './spaces';

export interface ImagePlacement {
  readonly centre: PixelPoint;
  readonly width: number;
  readonly height: number;
  /** Clockwise, about the centre. */
  readonly rotationDeg: number;
  readonly bounds: PixelRect;
}

/** At scale 1 an image fits in this share of the display's width and height. */
const FIRST_FIT = 0.4;

export function limitPose({ x, y, scale, rotationDeg }: ImagePose): ImagePose {
  const { min, max } = LIMITS.imageScale;
  return {
    x: clamp(x, 0, 1),
    y: clamp(y, 0, 1),
    scale: clamp(scale, min, max),
    rotationDeg: rotationDeg % 360,
  };
}

export function imagePlacement(image: PlacedImage, display: DisplaySize): ImagePlacement {
  const fit = FIRST_FIT * Math.min(display.widthPx / image.widthPx, display.heightPx / image.heightPx);
  const width = image.widthPx * fit * image.scale;
  const height = image.heightPx * fit * image.scale;
  const centre = toPixels(normalPoint(image.x, image.y), display);
  const angle = (image.rotationDeg * Math.PI) / 180;
  const [cos, sin] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
  const reachX = (width * cos + height * sin) / 2;
  const reachY = (width * sin + height * cos) / 2;
  const corners = [
    pixelPoint(centre.x - reachX, centre.y - reachY),
    pixelPoint(centre.x + reachX, centre.y + reachY),
  ];
  return { centre, width, height, rotationDeg: image.rotationDeg, bounds: boundsOf(corners, 2) };
}
