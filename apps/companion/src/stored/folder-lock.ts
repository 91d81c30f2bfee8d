import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { closeSync, constants, openSync, realpathSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { codeOf } from '../system-error';

/** macOS's flag to open(2) that takes an exclusive lock; Node has no name for it. */
const O_EXLOCK = 0x20;

function lockByFile(path: string): () => void {
  const file = openSync(path, constants.O_CREAT | constants.O_NONBLOCK | O_EXLOCK, 0o600);
  return () => closeSync(file);
}

/** A named pipe on Windows, and on Linux a socket in the abstract namespace: neither leaves a file. */
async function lockBySocket(path: string): Promise<() => void> {
  const name = `overmark-${createHash('sha256').update(path).digest('hex').slice(0, 32)}`;
  const server = createServer((socket) => socket.destroy());
  server.listen(process.platform === 'win32' ? `\\\\.\\pipe\\${name}` : `\0${name}`).unref();
  await once(server, 'listening');
  return () => void server.close();
}

/**
 * Takes a lock that the system itself lifts when this process ends, however it ends.
 * Returns a function that lifts it sooner, or null if it is already held.
 */
export async function lockFolder(folder: string, name: string): Promise<(() => void) | null> {
  const path = join(realpathSync(folder), `.${name}.lock`);
  try {
    return process.platform === 'darwin' ? lockByFile(path) : await lockBySocket(path);
  } catch (error) {
    if (codeOf(error) === 'EADDRINUSE' || codeOf(error) === 'EAGAIN') return null;
    throw error;
  }
}
