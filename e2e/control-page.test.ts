import { readFileSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { Browser, Page } from 'playwright-core';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { startVirtualDesktop, type VirtualDesktop } from '../scripts/virtual-desktop';
import { launchBrowser } from './support/browser';
import { Client, connectClient, PEN } from './support/client';
import { startCompanion, type Companion } from './support/companion';
import { openScreen, Picture, type Screen } from './support/screen';

const SLOW = { timeout: 30_000 };
let desktop: VirtualDesktop, screen: Screen, companion: Companion, browser: Browser, page: Page;
const troubles: string[] = [];

beforeAll(async () => {
  desktop = await startVirtualDesktop({ size: { width: 800, height: 600 } });
  [screen, companion, browser] = await Promise.all([
    openScreen(desktop),
    startCompanion({ desktop }),
    launchBrowser(),
  ]);
  page = await browser.newPage();
  page.on('pageerror', (error) => troubles.push(error.message));
  page.on('console', (line) => line.type() === 'error' && troubles.push(line.text()));
  page.on('dialog', (dialog) => void dialog.accept());
  await page.goto(companion.controlUrl);
});

afterAll(async () => {
  screen?.close();
  await Promise.all([browser?.close(), companion?.stop()]);
  await desktop?.stop();
});

const ink = async () => (await screen.read()).find(PEN.color);
const button = (name: string) => page.getByRole('button', { name, exact: true });

function statusOf(method: string, url: string, headers = {}) {
  return new Promise((resolve, reject) =>
    request(url, { method, headers }, (answer) => resolve(answer.resume().statusCode))
      .on('error', reject)
      .end(),
  );
}

test('the owner allows a device by its digits, clears the screen and revokes it', async () => {
  const deviceName = '<img src=x onerror=alert(1)> هاتف 📱';
  const phone = new Client(companion, { deviceName });
  const code = await phone.code();
  const card = page.getByRole('group', { name: `Request ${code}` });
  expect(await card.innerText()).toContain(`${code.slice(0, 3)} ${code.slice(3)}`);
  expect(await card.getByRole('heading').innerText()).toBe(deviceName);
  await button('Allow and remember').click();
  await page.getByText(/Presenting over Wi-Fi.*Remembered/).waitFor();

  phone.draw([
    [0.2, 0.2],
    [0.8, 0.8],
  ]);
  await expect.poll(ink, SLOW).not.toBeNull();
  await button('Clear screen').click();
  await expect.poll(ink, SLOW).toBeNull();

  await button(`Revoke ${deviceName}`).click();
  await phone.reaches('tokenRefused');
  await page.getByText('No devices yet').waitFor();
  expect(troubles).toEqual([]);
});

test('a request that takes the place of another cannot be allowed as it appears', async () => {
  const own = new Client(companion);
  await own.code();
  await button('Allow once').click({ trial: true });
  const stranger = new Client(companion);
  const whenShown = page.evaluate(
    () =>
      new Promise((resolve) => {
        const look = () => {
          const buttons = [...document.querySelectorAll<HTMLButtonElement>('.request button:not(.danger)')];
          if (buttons.length === 4) resolve(buttons.map((each) => each.disabled));
        };
        new MutationObserver(look).observe(document.body, { subtree: true, childList: true });
        look();
      }),
  );
  expect(await whenShown).toEqual([true, true, true, true]);
  const ownCode = await own.code();
  own.close();
  await page.getByRole('group', { name: `Request ${ownCode}` }).waitFor({ state: 'detached' });
  expect((await companion.control('POST', `requests/${ownCode}/remember`)).status).toBe(400);
  await button('Decline').click();
  await stranger.reaches('declined');
});

test("the QR code holds the pairing link, and the app's address once browsers are allowed", async () => {
  const wasmBinary = readFileSync(
    createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm'),
  );
  prepareZXingModule({ overrides: { wasmBinary } });
  const scan = async () => {
    const { invitation } = await (await companion.control('GET', 'state')).json();
    const svg = Buffer.from(await (await fetch(invitation.qrImage)).arrayBuffer());
    return (await readBarcodes(await sharp(svg).resize(400).png().toBuffer()))[0]?.text;
  };
  expect(await scan()).toBe(companion.pairingLink);
  await page.getByRole('switch', { name: "Use a phone's browser" }).click();
  await page.getByRole('switch', { checked: true }).waitFor();
  expect(await scan()).toBe(companion.appUrl);
});

test('the library shows what was saved, names a damaged item, and opens, downloads and deletes', async () => {
  const name = "<b>../図 100% (it's) 🎉";
  const phone = await connectClient(companion);
  phone.draw([
    [0.2, 0.5],
    [0.8, 0.5],
  ]);
  expect(await phone.session.save(name, 'project')).toEqual({ ok: true });
  writeFileSync(join(companion.dataDir, 'library/Cut short.png'), 'no picture');
  expect(await phone.session.save('Sketch', 'drawing')).toEqual({ ok: true });
  const library = page.getByRole('region', { name: 'Library' });
  const thumbnails = () =>
    library
      .locator('img')
      .evaluateAll((all: HTMLImageElement[]) => all.map((image) => image.naturalWidth > 0));
  await expect.poll(thumbnails, SLOW).toEqual([true, true]);
  expect(await library.locator('.saved', { hasText: 'Cut short' }).innerText()).toMatch(/damaged/);

  await button('Clear screen').click();
  await expect.poll(ink, SLOW).toBeNull();
  await button(`Open ${name}`).click();
  await expect.poll(ink, SLOW).not.toBeNull();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    library.getByLabel('Download Sketch').click(),
  ]);
  expect(download.suggestedFilename()).toMatch(/^Sketch.*\.png$/);
  expect((await Picture.decode(readFileSync(await download.path()))).find(PEN.color)).not.toBeNull();
  await button(`Delete ${name}`).click();
  await expect.poll(thumbnails, SLOW).toEqual([true]);
  phone.close();
  await button('Clear screen').click();
  await expect.poll(ink, SLOW).toBeNull();
});

test('it answers only with the secret, its own Host and its own Origin', async () => {
  const phone = await connectClient(companion);
  phone.draw([
    [0.2, 0.8],
    [0.8, 0.2],
  ]);
  await expect.poll(ink, SLOW).not.toBeNull();
  const { origin, port, hostname } = new URL(companion.controlUrl);
  const clear = `${companion.controlUrl}clear`;
  expect(hostname).toBe('127.0.0.1');
  expect(await statusOf('GET', `${origin}/`)).toBe(403);
  expect(await statusOf('POST', `${origin}/${'x'.repeat(24)}/clear`)).toBe(403);
  expect(await statusOf('POST', clear, { Host: `rebound.example:${port}` })).toBe(403);
  expect(await statusOf('POST', clear, { Origin: 'https://other.example' })).toBe(403);
  expect(await statusOf('POST', clear, { Origin: 'null' })).toBe(403);
  expect(await statusOf('GET', clear)).toBe(404);
  expect(await ink()).not.toBeNull();
  expect((await companion.control('GET', '')).headers.get('content-security-policy')).toContain(
    "default-src 'none'",
  );
  phone.close();
});

test('the page says when Overmark stops, and the next run has another secret', async () => {
  const { pathname } = new URL(companion.controlUrl);
  await companion.restart();
  await page.getByText('Overmark has stopped').waitFor();
  expect(await statusOf('GET', new URL(pathname, companion.controlUrl).href)).toBe(403);
});
