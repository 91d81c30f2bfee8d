import { chmod, cp, mkdir, readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { makeIfStale } from './if-stale';
import { DIST, packageFolder, ROOT } from './project';

export const COMPANION = join(DIST, 'overmark.js');

/** Bundled CommonJS libraries still call `require` for Node's own modules. */
const BANNER =
  "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);";

async function runtimeLibraries(): Promise<string[]> {
  const { dependencies, optionalDependencies } = JSON.parse(
    await readFile(join(ROOT, 'package.json'), 'utf8'),
  );
  return Object.keys({ ...dependencies, ...optionalDependencies });
}

async function copyFonts(): Promise<void> {
  const inter = packageFolder('@expo-google-fonts/inter');
  for (const weight of ['400Regular', '700Bold']) {
    await cp(join(inter, weight, `Inter_${weight}.ttf`), join(DIST, `fonts/Inter_${weight}.ttf`));
  }
  await cp(join(inter, 'LICENSE_FONT'), join(DIST, 'fonts/LICENSE_FONT'));
}

async function make(): Promise<void> {
  const { build } = await import('esbuild');
  await mkdir(DIST, { recursive: true });
  for (const name of await readdir(DIST)) if (name !== 'web') await rm(join(DIST, name), { recursive: true });
  const shared = { absWorkingDir: ROOT, bundle: true, logLevel: 'warning' } as const;
  await Promise.all([
    // Every chunk stays in dist/ itself, so that any module finds the assets beside its own URL.
    build({
      ...shared,
      entryPoints: {
        overmark: 'apps/companion/src/main.ts',
        'bleno-process': 'apps/companion/src/links/bluetooth/bleno-process.ts',
        'system-worker': 'apps/companion/src/desktop/system-worker.ts',
      },
      outdir: DIST,
      platform: 'node',
      target: 'node20',
      format: 'esm',
      splitting: true,
      external: await runtimeLibraries(),
      banner: { js: BANNER },
    }),
    build({
      ...shared,
      entryPoints: ['index.html', 'main.ts', 'style.css'].map(
        (name) => `apps/companion/src/control-page/page/${name}`,
      ),
      outdir: join(DIST, 'control'),
      format: 'esm',
      target: 'es2022',
      loader: { '.html': 'copy', '.ttf': 'file' },
      assetNames: '[name]',
    }),
    build({
      ...shared,
      entryPoints: ['apps/extension/src/background.ts', 'apps/extension/src/page.ts'],
      outdir: join(DIST, 'extension'),
    }),
    cp(join(ROOT, 'apps/extension/manifest.json'), join(DIST, 'extension/manifest.json')),
    copyFonts(),
  ]);
  await chmod(COMPANION, 0o755);
}

/** Everything in dist/ but the web build. */
export const buildCompanion = (): Promise<void> =>
  makeIfStale({
    name: 'companion',
    doing: 'Building the companion',
    inputs: [
      'apps/companion/src',
      'apps/extension',
      'packages/core/src',
      'package.json',
      'package-lock.json',
      'scripts/build-companion.ts',
    ],
    output: COMPANION,
    make,
  });
