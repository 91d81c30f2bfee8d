// Network and mount namespaces of the test's own. Nothing inside one can reach a real network.
import { execFileSync, spawn, spawnSync, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Duplex } from 'node:stream';

const works = (...flags: string[]) =>
  spawnSync('unshare', [...flags, '--net', '--mount', 'true']).status === 0;
const asUser = works('--map-root-user');
export const hasNamespaces = asUser || works();
if (!hasNamespaces)
  console.warn(
    'The transport tests are skipped: they need Linux, and either root or unprivileged user namespaces.',
  );

export class Namespace {
  private readonly children: ChildProcessWithoutNullStreams[] = [];

  private constructor(private readonly holder: ChildProcessWithoutNullStreams) {}

  /** A cable can only join namespaces of one user namespace, so a second is made `beside` the first. */
  static async make(beside?: Namespace) {
    const owner = beside?.prefix ?? [];
    const flags = asUser && !beside ? ['--map-root-user'] : [];
    // An empty /run hides this machine's own daemons. `cat` ends when the test's process does.
    const script = 'mount -t tmpfs tmpfs /run && ip link set lo up && echo ready && exec cat';
    const [program, ...args] = [...owner, 'unshare', ...flags, '--net', '--mount', 'sh', '-c', script];
    const holder = spawn(program!, args, {
      env: { ...process.env, PATH: `${process.env.PATH}:/usr/sbin:/sbin` },
    });
    const failed = once(holder, 'exit').then(() => Promise.reject(new Error(String(holder.stderr.read()))));
    await Promise.race([once(holder.stdout, 'data'), failed]);
    return new Namespace(holder);
  }

  get pid() {
    return String(this.holder.pid);
  }

  /** Goes before a command to run it inside. */
  get prefix() {
    return [
      'nsenter',
      '--target',
      this.pid,
      '--net',
      '--mount',
      ...(asUser ? ['--user', '--preserve-credentials'] : []),
    ];
  }

  run(...command: string[]) {
    execFileSync('nsenter', [...this.prefix.slice(1), ...command]);
  }

  start(command: string[], env: NodeJS.ProcessEnv = {}) {
    const child = spawn('nsenter', [...this.prefix.slice(1), ...command], {
      env: { ...process.env, ...env },
    });
    child.stdin.on('error', () => undefined);
    this.children.push(child);
    return child;
  }

  /** A TCP connection made from inside. */
  connect(host: string, port: number): Duplex {
    const { stdin, stdout } = this.start(['socat', '-t0', 'STDIO', `TCP:${host}:${port},nodelay`]);
    return Duplex.from({ readable: stdout, writable: stdin }).on('error', () => undefined);
  }

  /** Joins two namespaces with a cable, as the .1 and the .2 of a /24. */
  join(other: Namespace, name: string, network: string) {
    this.run('ip', 'link', 'add', name, 'type', 'veth', 'peer', 'name', name, 'netns', other.pid);
    for (const [index, end] of [this, other].entries()) {
      end.run('ip', 'address', 'add', `${network}.${index + 1}/24`, 'dev', name);
      end.run('ip', 'link', 'set', name, 'up');
    }
  }

  /** A private message bus that lets anyone do anything. Returns its address. */
  async startBus(folder: string) {
    const address = `unix:path=${join(folder, 'bus')}`;
    const policy =
      '<allow user="*"/><allow own="*"/><allow send_destination="*"/><allow receive_sender="*"/>';
    await writeFile(
      join(folder, 'bus.conf'),
      `<busconfig><listen>${address}</listen><allow_anonymous/><policy context="default">${policy}</policy></busconfig>`,
    );
    const daemon = this.start([
      'dbus-daemon',
      '--nofork',
      '--print-address',
      `--config-file=${folder}/bus.conf`,
    ]);
    await once(daemon.stdout, 'data');
    return address;
  }

  stop() {
    for (const child of [...this.children, this.holder]) child.kill();
  }
}
