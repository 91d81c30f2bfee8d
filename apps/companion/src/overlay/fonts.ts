import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { GlobalFonts } from '@napi-rs/canvas';

/** A name of our own, so that an installed Inter of another version is never chosen. */
const FAMILY = 'Overmark Inter';
const FACES = { 400: '400Regular', 700: '700Bold' };
const RIGHT_TO_LEFT_FIRST =
  /^\P{L}*[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Syriac}\p{sc=Thaana}\p{sc=Nko}\p{sc=Adlam}]/u;

let registered = false;

/** The build copies the fonts beside the bundle; the source reads them from their package. */
function fontPath(face: string): string {
  const bundled = fileURLToPath(new URL(`./fonts/Inter_${face}.ttf`, import.meta.url));
  if (existsSync(bundled)) return bundled;
  return createRequire(import.meta.url).resolve(`@expo-google-fonts/inter/${face}/Inter_${face}.ttf`);
}

/** The CSS font for a text mark. Skia takes whatever Inter lacks from the system's fonts. */
export function interFont(sizePx: number, bold: boolean): string {
  if (!registered) {
    for (const [weight, face] of Object.entries(FACES))
      GlobalFonts.registerFromPath(fontPath(face), FAMILY, { weight });
    registered = true;
  }
  return `${bold ? 700 : 400} ${sizePx}px "${FAMILY}"`;
}

/** Text runs the way of its first letter, which decides where its punctuation and foreign words go. */
export function directionOf(text: string): 'ltr' | 'rtl' {
  return RIGHT_TO_LEFT_FIRST.test(text) ? 'rtl' : 'ltr';
}
