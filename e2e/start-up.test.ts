import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { COMPANION } from '../scripts/build-companion';
import { startVirtualDesktop, type VirtualDesktop } from '../scripts/virtual-desktop';
import { launchBrowser, pairApp } from './support/app';
import { Client, connectClient, PEN } from './support/client';
import { startCompanion, type Companion } from './support/companion';
import { openScreen, Picture, type Screen } from './support/screen';

const SLOW = { timeout: 30_000 };
const SMALL = { size: { width: 800, height: 600 } };
const scratch = mkdtempSync(join(tmpdir(), 'overmark-start-'));
const newFolder = () => mkdtempSync(join(scratch, 'data-'));
let desktop: VirtualDesktop, screen: Screen, companion: Companion;

beforeAll(async () => {
  desktop = await startVirtualDesktop(SMALL);
  [screen, companion] = await Promise.all([openScreen(desktop), startCompanion({ desktop })]);
});

afterAll(async () => {
  screen?.close();
  await companion?.stop();
  await desktop?.stop();
  rmSync(scratch, { recursive: true });
});

const command = (...args: string[]) => [
  COMPANION,
  '--host',
  '127.0.0.1',
  '--no-open',
  '--port',
  '0',
  '--data-dir',
  newFolder(),
  ...args,
];
const ink = async () => (await screen.read()).find(PEN.color);

/** The one sentence with which the companion refuses to start. */
async function refusal(args: string[], env = {}) {
  const [status, stdout, stderr] = await new Promise<[unknown, string, string]>((resolve) =>
    execFile(
      process.execPath,
      command(...args),
      { env: { ...process.env, ...desktop.env, ...env } },
      (error, ...output) => resolve([error?.code, ...output]),
    ),
  );
  expect([status, stdout]).toEqual([1, '']);
  expect(stderr).toMatch(/^[^\n]+\.\n$/);
  expect(stderr).not.toMatch(/\. [A-Z]|Error/);
  return stderr;
}

test('a busy port, a second companion, an unreadable folder and an unsupported desktop get one sentence', async () => {
  const { port } = companion.pairing;
  const [file, unreadable, damaged] = [join(scratch, 'file'), newFolder(), newFolder()];
  writeFileSync(file, '');
  mkdirSync(join(unreadable, 'identity.json'));
  writeFileSync(join(damaged, 'devices.json'), '{"version": 1, "dev');
  expect(await refusal(['--port', String(port)])).toContain(`Port ${port} is in use`);
  expect(await refusal(['--data-dir', companion.dataDir])).toContain('already running');
  expect(await refusal(['--data-dir', file])).toContain(`cannot use ${file}`);
  expect(await refusal(['--data-dir', unreadable])).toContain(`cannot read ${unreadable}`);
  expect(await refusal(['--data-dir', damaged])).toContain(`${join(damaged, 'devices.json')} is damaged`);
  expect(readFileSync(join(damaged, 'devices.json'), 'utf8')).toBe('{"version": 1, "dev');
  expect(await refusal([], { DISPLAY: '' })).toMatch(/display|desktop/i);
  expect(await refusal(['--colour'])).toContain('--colour');
});

test.each(['q', 'SIGINT', 'SIGKILL'] as const)(
  '%s leaves the screen clean, and the next run has the same port',
  async (how) => {
    const before = await screen.read();
    const { pairingLink } = companion;
    const phone = await connectClient(companion, { remember: how !== 'q' });
    phone.draw([
      [0.2, 0.2],
      [0.8, 0.8],
    ]);
    await expect.poll(ink, SLOW).not.toBeNull();
    expect(await (how === 'q' ? companion.quit() : companion.kill(how))).toBe(how === 'SIGKILL' ? null : 0);
    await expect.poll(async () => (await screen.read()).difference(before), SLOW).toBeNull();
    phone.close();

    await companion.start();
    expect(companion.pairingLink).toBe(pairingLink);
    const again = new Client(companion, { pairings: phone.pairings });
    await again.reaches(how === 'q' ? 'tokenRefused' : 'connected');
    again.close();
  },
);

test('in a terminal it prints a QR code, keeps a name from steering it, and outlives its input', async () => {
  const child = spawn(process.execPath, command(), { env: { ...process.env, ...desktop.env } });
  onTestFinished(() => void child.kill());
  let printed = '';
  child.stdout.setEncoding('utf8').on('data', (text) => (printed += text));
  await expect.poll(() => printed, SLOW).toContain('to quit');
  expect(printed).toMatch(/[▀▄█ ]{30}/);
  const [, port, key] = /:(\d+)\/#.*key=(\S+)/.exec(printed)!;
  printed = '';
  const pairing = { ...companion.pairing, port: Number(port), key: key! };
  const phone = new Client({ pairing }, { deviceName: '\x1b[2J\r\n000000 \u202eMine' });
  await expect.poll(() => printed, SLOW).toContain('Otherwise type n.');
  expect(printed).toContain(`\n${await phone.code()}  A device`);
  expect(printed).toContain(': "[2J 000000 Mine"\n');
  child.stdin.end('y\n');
  await phone.reaches('connected');
  phone.draw([
    [0.2, 0.2],
    [0.8, 0.8],
  ]);
  await expect.poll(ink, SLOW).not.toBeNull();
  phone.close();
  child.kill();
  await once(child, 'exit');
});

test('a first start opens the control page, at an address that works only once', async () => {
  const home = newFolder();
  const [BROWSER, opened] = [join(home, 'browser'), join(home, 'opened')];
  writeFileSync(BROWSER, `#!/bin/sh\nprintf %s "$1" > '${opened}'`, { mode: 0o700 });
  writeFileSync(opened, '');
  // With no desktop's settings to be found, xdg-open turns to BROWSER.
  const env = {
    ...desktop.env,
    PATH: process.env.PATH,
    BROWSER,
    HOME: home,
    XDG_DATA_DIRS: home,
    XDG_CONFIG_DIRS: home,
  };
  const child = spawn(
    process.execPath,
    command().filter((arg) => arg !== '--no-open'),
    { env },
  );
  onTestFinished(() => void child.kill());
  await expect.poll(() => readFileSync(opened, 'utf8'), SLOW).toContain('http://127.0.0.1:');
  const url = readFileSync(opened, 'utf8');
  expect(await (await fetch(url)).text()).toContain('<title>Overmark</title>');
  expect((await fetch(url)).status).toBe(403);
  child.kill();
  await once(child, 'exit');
});

test('it ends with a sentence when its X server does', async () => {
  const doomed = await startVirtualDesktop(SMALL);
  const stranded = await startCompanion({ desktop: doomed, dataDir: newFolder() });
  await connectClient(stranded, { viewWidthPx: 800 }).then((phone) => onTestFinished(() => phone.close()));
  await doomed.stop();
  expect(await stranded.exited).toBe(1);
  expect(stranded.stderr).toBe('The desktop has closed, so Overmark has stopped.\n');
});

test('npm start with no display shows a sample slide, and the app asks no outside host', async () => {
  const noDisplay = { env: { DISPLAY: '', WAYLAND_DISPLAY: '' } };
  const started = await startCompanion({
    desktop: noDisplay,
    dataDir: newFolder(),
    command: ['npm', 'start', '--silent', '--'],
  });
  const browser = await launchBrowser();
  onTestFinished(() => Promise.all([browser.close(), started.stop()]).then(() => undefined));
  expect(started.stderr).toContain('virtual desktop with a sample slide');
  const app = await pairApp(browser, started);
  const chartBar = async () =>
    (await Picture.decode(await app.board.screenshot())).find('#B9C9EA', { tolerance: 12 })?.pixels ?? 0;
  await expect.poll(chartBar, SLOW).toBeGreaterThan(1000);
  expect([app.outsideRequests, app.errors]).toEqual([[], []]);
  expect(await started.quit()).toBe(0);
});
