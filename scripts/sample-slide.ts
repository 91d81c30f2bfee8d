import { join } from 'node:path';
import { createCanvas, GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';
import { openScreen } from '../e2e/support/screen';
import { DIST } from './project';
import type { VirtualDesktop } from './virtual-desktop';

const PAPER = '#FBFAF7';
const INK = '#14213D';
const QUIET = '#5B6478';
const BLUE = '#2F6FED';

/** Each planet's mean distance from the Sun in astronomical units; light crosses one in 499 seconds. */
const PLANETS = { Mercury: 0.387, Venus: 0.723, Earth: 1, Mars: 1.524, Jupiter: 5.203, Saturn: 9.537 };
const STEPS = [
  'Circle the longest bar',
  'Turn on Fade, then underline a word',
  'Pinch in to read the small print',
];

function write(
  context: SKRSContext2D,
  text: string,
  x: number,
  y: number,
  font: string,
  color: string,
): void {
  context.font = font;
  context.fillStyle = color;
  context.fillText(text, x, y);
}

function box(context: SKRSContext2D, [x, y, width, height, radius]: number[], color: string): void {
  context.fillStyle = color;
  context.beginPath();
  context.roundRect(x!, y!, width!, height!, radius!);
  context.fill();
}

function drawSlide(): Promise<Buffer> {
  GlobalFonts.registerFromPath(join(DIST, 'fonts/Inter_400Regular.ttf'), 'Inter');
  GlobalFonts.registerFromPath(join(DIST, 'fonts/Inter_700Bold.ttf'), 'InterBold');
  const canvas = createCanvas(1920, 1080);
  const context = canvas.getContext('2d');
  box(context, [0, 0, 1920, 1080, 0], PAPER);
  write(context, 'SAMPLE SLIDE', 140, 150, '26px InterBold', BLUE);
  write(context, 'Sunlight takes its time', 140, 260, '96px InterBold', INK);
  write(context, 'Minutes from the Sun to each planet', 140, 330, '40px Inter', QUIET);
  for (const [row, [planet, distance]] of Object.entries(PLANETS).entries()) {
    const minutes = (distance * 499) / 60;
    const top = 420 + row * 86;
    write(context, planet, 140, top + 39, '34px Inter', INK);
    box(context, [320, top, minutes * 9, 54, 10], planet === 'Earth' ? BLUE : '#B9C9EA');
    write(context, minutes.toFixed(1), 340 + minutes * 9, top + 39, '34px InterBold', INK);
  }
  box(context, [1080, 420, 700, 312, 28], '#EEF1F8');
  write(context, 'Try it', 1128, 490, '36px InterBold', INK);
  for (const [row, step] of STEPS.entries()) {
    write(context, String(row + 1), 1128, 560 + row * 60, '30px InterBold', BLUE);
    write(context, step, 1172, 560 + row * 60, '30px Inter', INK);
  }
  write(
    context,
    'At mean distance from the Sun. This line is 12 pixels high.',
    140,
    990,
    '12px Inter',
    QUIET,
  );
  return canvas.encode('png');
}

/** Gives an empty 1080p desktop something to draw on. It stays until the desktop ends. */
export async function showSampleSlide(desktop: VirtualDesktop): Promise<void> {
  const screen = await openScreen(desktop);
  await screen.setBackground(await drawSlide());
}
