// `npm test`: sets up, then runs every check. With names, as in `npm test -- lint unit`, it runs only those.
import { join } from 'node:path';
import { buildCompanion } from './build-companion';
import { buildWeb } from './build-web';
import { EXPO_ENV, PHONE, progress, runNode, scriptOf, secondsSince, type RunOptions } from './project';
import { installSystemPackages, TEST_PACKAGES } from './system-packages';

const tool = (name: string, args: string[], options?: RunOptions): Promise<void> =>
  runNode([scriptOf(name), ...args], options);

const inPhone = { cwd: PHONE, env: EXPO_ENV };

/** Without bytecode, whose compiler is not made for every processor. */
const exportFor = (platform: string): Promise<void> =>
  tool(
    'expo',
    ['export', '--platform', platform, '--no-bytecode', '--output-dir', join('.cache', platform)],
    inPhone,
  );

let installing: Promise<void> | undefined;
const packages = (): Promise<void> => (installing ??= installSystemPackages(TEST_PACKAGES));

const STEPS = {
  packages,
  build: () => buildCompanion().then(buildWeb),
  format: () => tool('prettier', ['--check', '.']),
  lint: () => tool('eslint', ['.', '--max-warnings', '0']),
  async types() {
    for (const project of ['packages/core', '.', 'apps/phone']) {
      await runNode([scriptOf('typescript', 'tsc'), '--project', project]);
    }
  },
  unit: () => packages().then(() => tool('vitest', ['run', '--project', 'unit', '--maxWorkers', '1'])),
  screens: () => tool('jest', ['--runInBand'], inPhone),
  ios: () => exportFor('ios'),
  android: () => exportFor('android'),
  e2e: () => tool('vitest', ['run', '--project', 'e2e', '--maxWorkers', '2'], { live: true }),
} satisfies Record<string, () => Promise<void>>;
type Step = keyof typeof STEPS;

/** Two steps run at a time, the longest first. The end-to-end tests watch real time, so they run alone. */
const FIRST: Step[] = ['packages', 'build', 'screens', 'ios', 'android', 'unit', 'lint', 'types', 'format'];
const LANES = 2;

const asked = process.argv.slice(2);
if (asked.some((name) => !(name in STEPS))) {
  progress(`The steps are: ${Object.keys(STEPS).join(' ')}`);
  process.exit(1);
}
const wanted = new Set(asked.length > 0 ? asked : Object.keys(STEPS));
if (wanted.has('e2e')) wanted.add('packages').add('build');

const start = performance.now();
const results: { line: string; passed: boolean }[] = [];

async function perform(step: Step): Promise<void> {
  if (!wanted.has(step)) return;
  const stepStart = performance.now();
  const passed = await STEPS[step]().then(
    () => true,
    (error: Error) => (progress(error.message), false),
  );
  const line = `${passed ? 'passed' : 'FAILED'}  ${step.padEnd(9)}${secondsSince(stepStart).padStart(8)}`;
  results.push({ line, passed });
  progress(line);
}

const queue = FIRST.values();
await Promise.all(
  Array.from({ length: LANES }, async () => {
    for (const step of queue) await perform(step);
  }),
);
await perform('e2e');

const allPassed = results.every(({ passed }) => passed);
progress(`\n${results.map(({ line }) => line).join('\n')}`);
progress(`\n${allPassed ? 'Everything passed' : 'Some checks failed'} in ${secondsSince(start)}.`);
process.exitCode = allPassed ? 0 : 1;
