import { setTimeout as delay } from 'node:timers/promises';
import { EXIT_MS } from '@overmark/core/board/fade';
import { afterEach, expect, test } from 'vitest';
import { pairApp } from '../support/app';
import { startRelay } from '../support/relay';
import type { Picture } from '../support/screen';
import { PATIENT, RED, useRoom } from './room';

const room = useRoom({ size: { width: 960, height: 540 } });
const LINE = [
  [0.2, 0.5],
  [0.8, 0.5],
] as const;
/** Only to tell one setting from another on a slow machine; the benchmarks time the removal. */
const SLACK_MS = 1900;

const screens = [() => room.screen.read(), () => room.phonePicture()];
const hasInk = async (look: () => Promise<Picture>) => (await look()).find(RED, { tolerance: 150 }) !== null;
const says = (text: string) => room.app.page.getByText(text).filter({ visible: true }).count();

async function setFade(on: boolean) {
  if ((await room.app.button('Fade').getAttribute('aria-pressed')) !== String(on)) await room.tap('Fade');
}

async function fadeAfter(seconds: number) {
  const { page } = room.app;
  await page.getByLabel(/^Fading options/).tap();
  await page.getByRole('slider', { name: 'Seconds' }).fill(String(seconds));
  await page.keyboard.press('Escape');
  await page.getByRole('slider', { name: 'Seconds' }).waitFor({ state: 'hidden' });
  await setFade(true);
  await expect.poll(() => room.app.button(`Fading options, ${seconds} s`).count()).toBe(1);
}

/** Draws the line, and returns the moments just before and just after the pen lifted. */
async function drawLine() {
  const [from, to] = await room.app.onGlass(...LINE);
  await room.app.finger(0, from!);
  await room.app.finger(0, to!);
  for (const look of screens) await expect.poll(() => hasInk(look), PATIENT).toBe(true);
  const before = performance.now();
  await room.app.lift(0);
  return { before, after: performance.now() };
}

afterEach(() => setFade(false));

test.each([3, 1, 10])(
  'acceptance 7: a line with Fade at %i s vanishes on both screens after that long',
  async (seconds) => {
    const blank = await room.screen.read();
    await fadeAfter(seconds);
    const lifted = await drawLine();
    await Promise.all(
      screens.map(async (look) => {
        await expect.poll(() => hasInk(look), PATIENT).toBe(false);
        expect(performance.now() - lifted.before).toBeGreaterThan(seconds * 1000 - EXIT_MS);
        expect(performance.now() - lifted.after).toBeLessThan(seconds * 1000 + SLACK_MS);
      }),
    );
    await expect.poll(async () => (await room.screen.read()).difference(blank), PATIENT).toBeNull();
    await expect.poll(() => room.app.button('Undo').isDisabled(), PATIENT).toBe(true);
  },
);

test('a mark that fades across one that stays leaves the screen pixel-identical', async () => {
  await room.app.draw([
    [0.5, 0.2],
    [0.5, 0.8],
  ]);
  await expect
    .poll(async () => (await room.screen.read()).find(RED)?.bounds.height, PATIENT)
    .toBeGreaterThan(320);
  await fadeAfter(2);
  const before = await room.screen.read();
  const differs = async () => (await room.screen.read()).difference(before) !== null;
  await room.app.draw(LINE);
  await expect.poll(differs, PATIENT).toBe(true);
  await expect.poll(differs, PATIENT).toBe(false);
  await room.clear();
});

test('a silent link shows "Reconnecting…", and only what has not faded arrives afterwards', async () => {
  const relay = await startRelay(room.companion.pairing.port);
  await room.app.close();
  room.app = await pairApp(room.browser, room.companion, { url: relay.divert(room.companion.appUrl) });
  await fadeAfter(1);
  relay.stall();
  await room.app.draw(LINE);
  await setFade(false);
  await room.app.draw([
    [0.5, 0.1],
    [0.5, 0.3],
  ]);
  await expect.poll(() => says('Reconnecting…'), PATIENT).toBeGreaterThan(0);
  await delay(EXIT_MS);
  relay.cut();
  relay.restore();
  const seen = async () => {
    const ink = (await room.screen.read()).find(RED, { tolerance: 150 });
    if (ink && ink.bounds.width > 20) throw new Error('The faded line flashed up.');
    return ink;
  };
  while (!(await seen())) await delay(20);
  await expect.poll(() => says('Reconnecting…'), PATIENT).toBe(0);
  expect((await seen())?.centre.x).toBeCloseTo(480, -0.5);
  relay.close();
});
