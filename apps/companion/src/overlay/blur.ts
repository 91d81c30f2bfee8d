import { pixelsPerUnit, type DisplaySize } from '@overmark/core/geometry/spaces';
import sharp from 'sharp';
import { paintContent, type Blurred, type ShownImage } from './backdrop';
import { blankSurface, bytesOf, surfaceOf, type Surface } from './surface';

/** In 1/1080 of the display's shorter side: enough that no slide's text can be read. */
const SIGMA_UNITS = 16;
/** A blur has no fine detail, so it is made small and stretched. */
const SMALL_SIGMA_PX = 3;

export async function blurContent(
  screen: Surface,
  images: readonly ShownImage[],
  display: DisplaySize,
): Promise<Blurred> {
  const shrunkBy = (SIGMA_UNITS * pixelsPerUnit(display)) / SMALL_SIGMA_PX;
  const [width, height] = [Math.ceil(display.widthPx / shrunkBy), Math.ceil(display.heightPx / shrunkBy)];
  const small = blankSurface({ x: 0, y: 0, width, height });
  paintContent({ screen, images, lens: { factor: 1 / shrunkBy, left: 0, top: 0 } }, small, true);
  const data = await sharp(bytesOf(small), { raw: { width, height, channels: 4 } })
    .blur({ sigma: SMALL_SIGMA_PX, minAmplitude: 0.02 })
    .raw()
    .toBuffer();
  return { picture: surfaceOf({ width, height, data }), shrunkBy };
}
