import { randomUUID } from 'node:crypto';
import { closeSync, ftruncateSync, openSync, unlinkSync } from 'node:fs';
import type { Extensions } from 'x11';
import type { Connection } from './connection';

/** Memory that the X server has mapped and we reach as a file: large pictures bypass the socket. */
export interface SharedMemory {
  readonly shm: Extensions['shm'];
  readonly segment: number;
  readonly file: number;
  release(): void;
}

/** Null where memory cannot be shared, as with a server on another machine. */
export async function shareMemory(connection: Connection, bytes: number): Promise<SharedMemory | null> {
  let opened: number | undefined;
  try {
    const shm = await connection.extension('shm');
    const path = `/dev/shm/overmark-${randomUUID()}`;
    const file = (opened = openSync(path, 'wx+', 0o600));
    unlinkSync(path);
    ftruncateSync(file, bytes);
    const segment = connection.client.AllocID();
    await connection.ask<void>((reply) => shm.AttachFd(segment, file, false, reply));
    const release = (): void => {
      shm.Detach(segment);
      closeSync(file);
    };
    return { shm, segment, file, release };
  } catch {
    if (opened !== undefined) closeSync(opened);
    return null;
  }
}
