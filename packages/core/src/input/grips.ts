import type { ImagePose, PlacedImage } from '../board/items';
import type { AudienceZoom, Spotlight } from '../board/stage';
import { imagePlacement } from '../geometry/image-placement';
import { toPixels, type DisplaySize, type NormalPoint } from '../geometry/spaces';
import type { GlassBox } from '../geometry/viewport';
import type { Motion } from './motion';

// Each takes a thing as it was when gripped, and the box on the glass of the space that it lives in.

const shift = ({ from, to }: Motion, box: GlassBox): { x: number; y: number } => ({
  x: (to.x - from.x) / box.width,
  y: (to.y - from.y) / box.height,
});

/** A rectangle's sides follow the fingers one by one, so that it can be made wide or tall. */
export function movedSpotlight(spotlight: Spotlight, motion: Motion, box: GlassBox): Spotlight {
  const { x, y } = shift(motion, box);
  const size =
    spotlight.shape === 'rect'
      ? { w: spotlight.w + motion.spread.x / box.width, h: spotlight.h + motion.spread.y / box.height }
      : { w: spotlight.w * motion.scale, h: spotlight.h * motion.scale };
  return { ...spotlight, cx: spotlight.cx + x, cy: spotlight.cy + y, ...size };
}

/** The fingers hold the frame around the magnified part: a smaller frame magnifies more. */
export function movedZoom(zoom: AudienceZoom, motion: Motion, box: GlassBox): AudienceZoom {
  const { x, y } = shift(motion, box);
  return { cx: zoom.cx + x, cy: zoom.cy + y, factor: zoom.factor / motion.scale };
}

export function movedImage(pose: ImagePose, motion: Motion, box: GlassBox): ImagePose {
  const { x, y } = shift(motion, box);
  return {
    x: pose.x + x,
    y: pose.y + y,
    scale: pose.scale * motion.scale,
    rotationDeg: pose.rotationDeg + motion.rotationDeg,
  };
}

export function isOnImage(image: PlacedImage, point: NormalPoint, display: DisplaySize): boolean {
  const { centre, width, height, rotationDeg } = imagePlacement(image, display);
  const { x, y } = toPixels(point, display);
  const angle = (rotationDeg * Math.PI) / 180;
  const along = (x - centre.x) * Math.cos(angle) + (y - centre.y) * Math.sin(angle);
  const across = (y - centre.y) * Math.cos(angle) - (x - centre.x) * Math.sin(angle);
  return Math.abs(along) <= width / 2 && Math.abs(across) <= height / 2;
}
