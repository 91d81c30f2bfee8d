/** Turns RGBA into BGRA, or back, in place. */
export function swapRedBlue(pixels: Buffer): void {
  for (let at = 0; at < pixels.length; at += 4) {
    const first = pixels[at]!;
    pixels[at] = pixels[at + 2]!;
    pixels[at + 2] = first;
  }
}
