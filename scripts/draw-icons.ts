// Draws the phone app's icon and splash. Run `npx tsx scripts/draw-icons.ts` after changing them.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const GROUND = `<linearGradient id="ground" x2="0.4" y2="1"><stop stop-color="#FF8A3D"/><stop offset="1" stop-color="#D9480A"/></linearGradient>`;

/** A ring drawn by hand, which overshoots where it began: the O of the name, and the commonest mark. */
const ring = (scale: number): string =>
  `<path d="M 640 300 C 470 232 246 330 226 520 C 208 694 376 790 540 772 C 700 754 822 640 796 484 C 776 366 664 286 520 372"
     fill="none" stroke="#FFFFFF" stroke-width="76" stroke-linecap="round"
     transform="translate(512 512) scale(${scale}) translate(-512 -526)"/>`;

const ground = (radius: number): string =>
  `<rect width="1024" height="1024" rx="${radius}" fill="url(#ground)"/>`;

const PICTURES = {
  icon: ground(0) + ring(1.05),
  // Android's launchers show only the middle two thirds.
  'icon-foreground': ring(0.68),
  splash: ground(230) + ring(1.05),
};

for (const [name, shapes] of Object.entries(PICTURES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${GROUND}${shapes}</svg>`;
  const path = fileURLToPath(new URL(`../apps/phone/assets/${name}.png`, import.meta.url));
  await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(path);
}
