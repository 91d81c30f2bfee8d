// Text, spotlight, zoom and projects, judged from the pixels of a real X server.
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { inkPoint } from '@overmark/core/board/ink-points';
import { normalPoint } from '@overmark/core/geometry/spaces';
import type { WebSocket } from 'ws';
import { startVirtualDesktop, type VirtualDesktop } from '../scripts/virtual-desktop';
import { connectClient, linkOver, openSocket, PEN, type Client } from './support/client';
import { startCompanion, type Companion } from './support/companion';
import { openScreen, type Picture, type Screen, type ScreenWindow } from './support/screen';
import { until } from './support/until';

const MAIN = { x: 0, y: 0, width: 1280, height: 720 };
const SIDE = { x: 1280, y: 0, width: 640, height: 480 };
const SPOT = { mode: 'dim', shape: 'circle', cx: 0.5, cy: 0.5, w: 0.25, h: 0.25 } as const;
const RED = '#FF3B30';
const stripes = (x: number) =>
  Array.from({ length: 25 }, (_, at) => `<rect x="${x + at * 8}" y="200" width="4" height="200"/>`).join('');
/** White, with stripes at the left and a 40 px square whose centre is (700, 400). */
const slide = (colour: string) =>
  Buffer.from(
    `<svg width="1280" height="720"><rect width="1280" height="720" fill="#fff"/>${stripes(40)}<rect x="680" y="380" width="40" height="40" fill="${colour}"/></svg>`,
  );

let desktop: VirtualDesktop, screen: Screen, companion: Companion, client: Client;
let window: ScreenWindow, bare: Picture, side: Picture;
const poll = <T>(read: () => Promise<T>) => expect.poll(read, { timeout: 20_000 });
const main = () => screen.read(MAIN);
const boundsOf = async (colour: string) => (await main()).find(colour, { tolerance: 100 })?.bounds;
const isBare = () => until('a bare screen', async () => (await main()).difference(bare) === null);

beforeAll(async () => {
  desktop = await startVirtualDesktop({ outputs: [MAIN, SIDE], compositor: true });
  screen = await openScreen(desktop);
  await screen.show('#336699', SIDE);
  window = await screen.show(slide('#00FF00'), MAIN);
  companion = await startCompanion({ desktop });
  client = await connectClient(companion);
  client.session.selectDisplay(
    client.session.state.getState().displays.find((it) => it.widthPx === 1280)!.id,
  );
  await until('the slide', () => boundsOf('#00FF00'));
  [bare, side] = [await main(), await screen.read(SIDE)];
});

beforeEach(async () => {
  client.session.setSpotlight(null);
  client.session.setZoom(null);
  client.session.board.clear();
  await window.paint(slide('#00FF00'));
  await isBare();
});

afterAll(async () => {
  client?.close();
  await companion?.stop();
  screen?.close();
  await desktop?.stop();
});

async function write(text: string, widthEm: number) {
  client.session.board.clear();
  await isBare();
  const style = { size: 96, bold: false, background: false };
  client.session.board.placeText(
    client.displayId,
    PEN,
    inkPoint(normalPoint(0.3, 0.2)),
    [{ text, widthEm }],
    style,
  );
  await poll(async () => (await main()).difference(bare)?.bounds.width).toBeGreaterThan(widthEm * 64 * 0.7);
  return main();
}

test('right-to-left text, CJK and joined emoji render', async () => {
  const half = (x: number) => ({ x, y: 0, width: 128, height: 720 });
  // The first word belongs at the right, so the solid blocks come at the left.
  const mixed = await write('مم ████', 4);
  expect(mixed.find(RED, { within: half(384) })!.pixels).toBeGreaterThan(
    1.3 * mixed.find(RED, { within: half(512) })!.pixels,
  );
  // Missing glyphs would be the same box for both.
  const [one, dense] = [await write('一', 1), await write('鬱', 1)];
  expect(one.difference(bare)!.bounds.height).toBeLessThan(12);
  expect(dense.difference(bare)!.bounds.height).toBeGreaterThan(50);
  // Joined, a white flag and a rainbow are one flag, whose stripes take the whole width.
  const flag = await write('🏳️‍🌈', 1.25);
  expect(flag.find('#FFEB00', { tolerance: 110 })!.bounds.width).toBeGreaterThan(50);
  // Joined, a cat and a black square are one black cat; apart, the cat would be orange.
  expect((await write('🐈', 1.25)).find('#FFC020', { tolerance: 60 })!.pixels).toBeGreaterThan(300);
  expect((await write('🐈\u200D⬛', 1.25)).find('#FFC020', { tolerance: 60 })?.pixels ?? 0).toBeLessThan(50);
});

test('dim darkens all but a true circle, and marks stay bright above it', async () => {
  client.session.setSpotlight(SPOT);
  client.draw([
    [0.1, 0.9],
    [0.3, 0.9],
  ]);
  await poll(() => boundsOf('#FFFFFF')).toEqual({ x: 480, y: 200, width: 320, height: 320 });
  await poll(() => boundsOf(RED)).toBeDefined();
  expect((await main()).at(1000, 100)).toEqual([76, 76, 76]);
});

test('blur follows the live screen, never feeds on itself and leaves other displays alone', async () => {
  client.session.setSpotlight({ ...SPOT, mode: 'blur' });
  await poll(async () => Math.abs((await screen.pixel(137, 300))[0] - 128)).toBeLessThan(30);
  await poll(() => boundsOf('#00FF00')).toEqual({ x: 680, y: 380, width: 40, height: 40 });
  await window.paint('#0000FF');
  await poll(async () => (await main()).find('#0000FF', { tolerance: 4 })?.pixels).toBe(1280 * 720);
  await window.paint(slide('#00FF00'));
  await poll(async () => Math.abs((await screen.pixel(137, 300))[0] - 128)).toBeLessThan(30);
  expect((await screen.read(SIDE)).difference(side)).toBeNull();
});

test('zoom magnifies the live screen once, with marks attached, and leaves other displays alone', async () => {
  client.draw([[720 / 1280, 300 / 720]], { width: 30 });
  client.session.setZoom({ cx: 0.5, cy: 0.5, factor: 2 });
  const square = { x: 720, y: 400, width: 80, height: 80 };
  await poll(() => boundsOf('#00FF00')).toEqual(square);
  const dot = (await main()).find(RED)!;
  expect(Math.hypot(dot.centre.x - 800, dot.centre.y - 240)).toBeLessThan(1);
  expect(dot.bounds.width).toBeGreaterThanOrEqual(38);
  await window.paint(slide('#0000FF'));
  await poll(() => boundsOf('#0000FF')).toEqual(square);
  expect((await screen.read(SIDE)).difference(side)).toBeNull();
});

test('a saved project goes back on the screen and on the phone', async () => {
  client.draw([
    [0.5, 0.1],
    [0.9, 0.1],
  ]);
  await poll(async () => (await boundsOf(RED))?.width).toBeGreaterThan(510);
  client.session.holdForSave();
  expect(await client.session.save('../Talk 🎉', 'project')).toEqual({ ok: true });
  const drawn = await main();
  client.session.board.clear();
  await isBare();
  const [file] = await readdir(join(companion.dataDir, 'library'));
  expect((await companion.control('POST', `library/${encodeURIComponent(file!)}/open`)).ok).toBe(true);
  await poll(async () => (await main()).difference(drawn)).toBeNull();
  await poll(async () => client.session.board.scene.size).toBe(1);
});

test('with no compositor, dim and zoom are drawn from a still', async () => {
  await desktop.setCompositor(false);
  await poll(async () => client.session.state.getState().permissions?.translucent).toBe(false);
  await isBare();
  client.session.setSpotlight(SPOT);
  await poll(() => screen.pixel(1000, 700)).toEqual([76, 76, 76]);
  client.session.setZoom({ cx: 0.5, cy: 0.5, factor: 2 });
  client.session.setSpotlight({ ...SPOT, cx: 0.6, cy: 0.6 });
  await poll(() => boundsOf('#00FF00')).toEqual({ x: 720, y: 400, width: 80, height: 80 });
  expect((await screen.read(SIDE)).difference(side)).toBeNull();
});

test('spotlight and zoom lift when the phone dies, and marks stay', async () => {
  let socket: WebSocket | undefined;
  const dying = await connectClient(companion, {
    dial: (offer) => {
      if (!socket)
        void openSocket(companion.pairing.port).then((opened) => offer(linkOver((socket = opened))));
      return () => undefined;
    },
  });
  dying.session.selectDisplay(client.displayId);
  dying.draw([[0.9, 0.9]], { width: 30 });
  dying.session.setZoom({ cx: 0.5, cy: 0.5, factor: 2 });
  dying.session.setSpotlight(SPOT);
  await poll(() => screen.pixel(1000, 100)).toEqual([76, 76, 76]);
  socket!.terminate();
  await poll(async () => (await main()).difference(bare)?.bounds.width).toBeLessThan(25);
  dying.close();
});
