// `npx tsx scripts/record-pictures.ts`: records the README's pictures from the real app and companion.
import { mkdir } from 'node:fs/promises';
import { setTimeout as delay } from 'node:timers/promises';
import sharp from 'sharp';
import { launchBrowser, pairApp } from '../e2e/support/app';
import type { Spot } from '../e2e/support/client';
import { startCompanion } from '../e2e/support/companion';
import { openScreen } from '../e2e/support/screen';
import { buildWeb } from './build-web';
import { showSampleSlide } from './sample-slide';
import { startVirtualDesktop } from './virtual-desktop';

const FOLDER = 'docs/images';
const HEIGHT = 540;
const GAP = 20;

await buildWeb();
await mkdir(FOLDER, { recursive: true });
const desktop = await startVirtualDesktop({ size: { width: 1920, height: 1080 } });
await showSampleSlide(desktop);
const [screen, browser, companion] = await Promise.all([
  openScreen(desktop),
  launchBrowser(),
  startCompanion({ desktop }),
]);
const app = await pairApp(browser, companion, { deviceScaleFactor: 2 });

/** Both screens at one moment. Laying them out waits, so that a recording gets more frames. */
async function shoot(): Promise<() => Promise<Buffer>> {
  const [computer, phone] = await Promise.all([
    screen.read(),
    app.page.screenshot({ type: 'jpeg', quality: 95 }),
  ]);
  return async () => {
    const left = await computer
      .toSharp()
      .resize({ height: HEIGHT })
      .png()
      .toBuffer({ resolveWithObject: true });
    const right = await sharp(phone).resize({ height: HEIGHT }).png().toBuffer({ resolveWithObject: true });
    const size = { width: left.info.width + right.info.width + 3 * GAP, height: HEIGHT + 2 * GAP };
    return sharp({ create: { ...size, channels: 3, background: '#48484A' } })
      .composite([
        { input: left.data, left: GAP, top: GAP },
        { input: right.data, left: left.info.width + 2 * GAP, top: GAP },
      ])
      .png()
      .toBuffer();
  };
}

const loop = (x: number, y: number): Spot[] =>
  Array.from({ length: 24 }, (_, step) => [
    x + 0.036 * Math.cos(step / 3.4),
    y + (0.045 + step / 1500) * Math.sin(step / 3.4),
  ]);

async function annotate(): Promise<void> {
  await app.button('Pen').tap();
  await app.draw(loop(0.236, 0.572));
  await app.button('Arrow').tap();
  await app.draw([
    [0.46, 0.47],
    [0.37, 0.51],
    [0.285, 0.55],
  ]);
}

await delay(1500);
await annotate();
await delay(500);
await sharp(await (await shoot())()).toFile(`${FOLDER}/both-screens.png`);
await app.button('Clear').tap();
await app.button('Fade').tap();

const shots: { at: number; layOut: () => Promise<Buffer> }[] = [];
let recording = true;
const played = annotate()
  .then(() => delay(3800))
  .finally(() => (recording = false));
while (recording) shots.push({ at: performance.now(), layOut: await shoot() });
await played;
const frames = await Promise.all(shots.map((shot) => shot.layOut()));
const delays = shots.map((shot, index) => Math.round((shots[index + 1]?.at ?? shot.at + 500) - shot.at));
await sharp(frames, { join: { animated: true } })
  .webp({ delay: delays, quality: 80, effort: 1 })
  .toFile(`${FOLDER}/fading.webp`);

await browser.close();
await companion.stop();
screen.close();
await desktop.stop();
