// Both ways to install the command, into a prefix of the test's own, on a PATH with no compiler.
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startVirtualDesktop } from '../../scripts/virtual-desktop';
import { launchBrowser, pairApp } from '../support/app';
import { startCompanion } from '../support/companion';
import { openScreen } from '../support/screen';
import { noDaemons } from './no-daemons';
import { pack, run, userEnv } from './pack';

let folder, env, desktop, screen, browser, repository;

async function pathWithOnly(...programs) {
  const bin = join(folder, 'bin');
  await mkdir(bin);
  for (const program of programs) {
    const places = process.env.PATH.split(delimiter).map((place) => join(place, program));
    await symlink(places.find(existsSync), join(bin, program));
  }
  return bin;
}

/** The checkout as it is now, committed or not. */
async function commitCheckout() {
  const gitDir = join(folder, 'overmark.git');
  const git = (...args) => run('git', ['--git-dir', gitDir, '--work-tree', '.', ...args]);
  await run('git', ['init', '--bare', gitDir]);
  await git('add', '--all');
  await git(
    '-c',
    'user.name=test',
    '-c',
    'user.email=test@example.com',
    'commit',
    '--no-gpg-sign',
    '-m',
    'Test',
  );
  return `git+file://${gitDir}`;
}

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'overmark-install-'));
  env = {
    ...userEnv,
    ...(await noDaemons(folder)),
    PATH: await pathWithOnly('node', 'npm', 'git', 'sh', 'sed', 'basename', 'uname'),
  };
  [desktop, browser, repository] = await Promise.all([
    startVirtualDesktop({ size: { width: 1280, height: 720 } }),
    launchBrowser(),
    commitCheckout(),
  ]);
  screen = await openScreen(desktop);
});
afterAll(async () => {
  screen?.close();
  await Promise.all([browser?.close(), desktop?.stop(), rm(folder, { recursive: true, force: true })]);
});

async function install(name, ...args) {
  const prefix = join(folder, name);
  await run('npm', ['install', '--global', '--prefix', prefix, '--prefer-offline', ...args], {
    env,
    cwd: folder,
  });
  return { command: join(prefix, 'bin/overmark'), root: join(prefix, 'lib/node_modules/overmark') };
}

const filesIn = async (path) => (await readdir(path, { recursive: true })).sort();

async function expectToWork({ command, root }) {
  const tooling = /^(@?expo|react|metro|@babel|esbuild|typescript|tsx)/;
  expect((await readdir(join(root, 'node_modules'))).filter((name) => tooling.test(name))).toEqual([]);
  expect(await filesIn(join(root, 'dist'))).toEqual(
    expect.arrayContaining(['web/index.html', 'fonts/Inter_400Regular.ttf', 'extension/manifest.json']),
  );

  const doctor = await run(command, ['doctor'], { env: { ...env, ...desktop.env }, cwd: folder });
  expect(doctor.stdout).toMatch(/1280×720 px[^]*Test pattern: error 0\.0 px[^]*Addresses[^]*Transports/);

  const companion = await startCompanion({
    desktop,
    env,
    command: [command],
    prefix: ['/usr/bin/env', '-C', folder],
  });
  try {
    expect(await (await fetch(companion.controlUrl)).text()).toContain('<title>Overmark');
    const app = await pairApp(browser, companion);
    await app.draw([[0.25, 0.75]]);
    const distance = async () => {
      const dot = (await screen.read()).find('#FF3B30');
      return dot ? Math.hypot(dot.centre.x - 320, dot.centre.y - 540) : Infinity;
    };
    await expect.poll(distance, { timeout: 20_000 }).toBeLessThanOrEqual(1);
    expect(app.errors).toEqual([]);
    await app.close();
  } finally {
    await companion.stop();
  }
}

test('a packed tarball installs a command that pairs and draws', { timeout: 400_000 }, async () => {
  const installed = await install('from-tarball', await pack(folder));
  expect(await filesIn(join(installed.root, 'dist'))).toEqual(await filesIn('dist'));
  await expectToWork(installed);
});

test('a git URL installs a command that pairs and draws', { timeout: 600_000 }, async () => {
  await expectToWork(await install('from-git', '--install-links', repository));
});

test('a git URL without --install-links names the flag, instead of leaving a dead link', async () => {
  await expect(install('dead-link', repository)).rejects.toThrow('add --install-links');
});
