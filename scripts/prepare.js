// npm's `prepare` hook: builds dist/ when the project is packed or installed as a command, and does
// nothing after a plain install in a checkout. Plain JavaScript, since a fresh clone has no tools yet.
import { spawnSync } from 'node:child_process';

const { env } = process;
const isGlobal = env.npm_config_global === 'true';
const isPacking = env.npm_package_resolved !== undefined;
const isGitClone = env._PACOTE_NO_PREPARE_ !== undefined;

/**
 * @param {string[]} args
 * @returns {void}
 */
function runNode(...args) {
  // Standard output belongs to npm, which prints the tarball's name there.
  const { status } = spawnSync(process.execPath, args, { stdio: ['ignore', 2, 2] });
  if (status !== 0) process.exit(status ?? 1);
}

if (isGlobal && isGitClone && env.npm_config_install_links !== 'true') {
  // npm would report success, and leave a link to a clone that it has deleted.
  console.error('To install Overmark from a git URL, add --install-links to the npm command.');
  process.exit(1);
}

if (isGlobal || isPacking) {
  // The settings of the install that called us are inherited, and are wrong for our build tools.
  Object.assign(env, {
    npm_config_global: 'false',
    npm_config_install_links: 'false',
    npm_config_dry_run: 'false',
  });
  runNode('scripts/install.js');
  runNode('--import', 'tsx', 'scripts/build.ts');
}
