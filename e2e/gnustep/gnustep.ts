import { execFileSync, spawn } from 'node:child_process';
import { mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import type { Plugin } from 'esbuild';
import type { VirtualDesktop } from '../../scripts/virtual-desktop';
import { bundleHost, hostDesktop } from '../hosted/hosted-desktop';
import { macFiles } from './mac-state';

const withGnustep: Plugin = {
  name: 'gnustep',
  setup: (build) =>
    build.onResolve({ filter: /^\.\/frameworks$/ }, () => ({ path: resolve('e2e/gnustep/frameworks.ts') })),
};

/** The run-time packages have only names with a version in them. */
function library(name: string) {
  const known = execFileSync('/sbin/ldconfig', ['-p'], { encoding: 'utf8' });
  return new RegExp(`=> (.*/${name}\\.so.*)`).exec(known)![1];
}

/** The companion's macOS code, unchanged but for the libraries that it loads. */
export async function prepareGnustep() {
  const folder = await mkdtemp(join(tmpdir(), 'overmark-gnustep-'));
  await bundleHost('e2e/gnustep/host.ts', folder, { plugins: [withGnustep] });
  await symlink(resolve('node_modules'), join(folder, 'node_modules'));
  await writeFile(join(folder, 'package.json'), '{ "type": "module" }');
  // GNUstep would otherwise keep its preferences in the user's home.
  await writeFile(join(folder, 'GNUstep.conf'), `GNUSTEP_USER_DEFAULTS_DIR=${folder}/defaults\n`, {
    mode: 0o600,
  });
  const mac = macFiles(folder);
  mac.setState({ screenRecording: true, accessibility: true });
  mac.forgetCalls();
  const env = {
    STAND_IN_FOLDER: folder,
    GNUSTEP_CONFIG_FILE: join(folder, 'GNUstep.conf'),
    GNUSTEP_BASE_LIBRARY: library('libgnustep-base'),
    GNUSTEP_GUI_LIBRARY: library('libgnustep-gui'),
    __CFBundleIdentifier: 'com.apple.Terminal',
  };
  // GNUstep's own icon would sit on the screen, and probing window borders flashes windows up.
  const defaults = ['-GSSuppressAppIcon', 'YES', '-GSBackChecksOffsetsWithoutNetRequests', 'NO'];
  return {
    mac,
    folder,
    open: (desktop: VirtualDesktop) =>
      hostDesktop((port) =>
        spawn(process.execPath, [join(folder, 'host.js'), ...defaults], {
          env: { ...process.env, ...desktop.env, ...env, ...port },
        }),
      ),
    remove: () => rm(folder, { recursive: true, force: true }),
  };
}
