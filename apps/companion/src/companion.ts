import { hostname } from 'node:os';
import { fileURLToPath } from 'node:url';
import { computerIdOf, keyToText } from '@overmark/core/protocol/identity';
import { toName } from '@overmark/core/protocol/text';
import { Host } from '@overmark/core/session/host/host';
import { systemClock } from '@overmark/core/time/system-clock';
import type { Options } from './cli/options';
import { openDesktop } from './desktop/open-desktop';
import { prepareSystem } from './desktop/prepare-system';
import type { DeviceStore } from './devices/device-store';
import { Invitation } from './invitation';
import { isLoopback } from './links/addresses';
import { startWebServer } from './links/web-server';
import { nodeCrypto } from './node-crypto';
import type { Parts } from './parts';
import { watchForSleep } from './sleep';
import { openDataFolder, type DataFolder } from './stored/data-folder';
import type { UserError } from './user-error';

export interface Surroundings {
  readonly options: Options;
  say(sentence: string): void;
  /** The desktop has gone, so the companion must end. */
  lost(reason: UserError): void;
  /** Registers something to undo on the way out. The last one registered runs first. */
  atExit(undo: () => unknown): void;
}

export interface Companion {
  readonly name: string;
  readonly host: Host;
  readonly devices: DeviceStore;
  readonly invitation: Invitation;
  /** Loads and starts, once, whatever needs a large native library. The QR code does not wait for these. */
  parts(): Promise<Parts>;
}

/** Opens the data folder, the desktop and the port, in that order, and joins them to one host. */
export async function startCompanion({ options, say, lost, atExit }: Surroundings): Promise<Companion> {
  const { dataDir } = options;
  const { identity, devices, lastRun, release } = await openDataFolder(dataDir, say);
  atExit(release);
  const desktop = await openDesktop(lost);
  atExit(() => desktop.close());
  await prepareSystem({ desktop, dataDir, say, network: !isLoopback(options.host) });

  // A full disk is worth a word, but no reason to stop a talk.
  const keep: DataFolder['lastRun']['update'] = (change) => {
    try {
      lastRun.update(change);
    } catch (error) {
      say((error as UserError).message);
    }
  };

  const name = toName(hostname().replace(/\.local$/, ''), 'Computer');
  const host = new Host({
    clock: systemClock,
    crypto: nodeCrypto,
    afterPainting: (action) => queueMicrotask(action),
    name,
    identity,
    devices,
    computer: {
      displays: desktop.displays(),
      permissions: desktop.permissions(),
      slides: { available: false },
    },
    boardId: lastRun.content.boardId,
    storeBoardId: (boardId) => keep({ boardId }),
    services: {
      stepSlide: (direction) => void parts().then(({ services }) => services.stepSlide(direction)),
      holdForSave: (displayId) => void parts().then(({ services }) => services.holdForSave(displayId)),
      save: (request) => parts().then(({ services }) => services.save(request)),
    },
  });
  atExit(
    desktop.onChange(() => host.update({ displays: desktop.displays(), permissions: desktop.permissions() })),
  );
  atExit(watchForSleep(systemClock, () => host.woke()));
  host.state.subscribe(({ presenter }, before) => {
    if (!presenter !== !before.presenter) desktop.keepAwake(presenter !== null);
  });

  const { port, close } = await startWebServer({
    host: options.host,
    port: options.port,
    lastPort: lastRun.content.port,
    webFolder: fileURLToPath(new URL('./web', import.meta.url)),
    servesOthers: () => invitation.state.getState().browser,
    accept: (link) => host.accept(link),
  });
  atExit(close);
  if (port !== lastRun.content.port) keep({ port });
  const key = keyToText(identity.publicKey);
  const computer = { id: computerIdOf(key), name, key, port };
  const invitation = new Invitation(computer, options.host, options.browser);
  atExit(invitation.close);

  let started: Promise<Parts> | undefined;
  const parts = (): Promise<Parts> =>
    (started ??= import('./parts').then(({ startParts }) =>
      startParts({ host, desktop, computer, listenHost: options.host, dataDir, say, atExit }),
    ));

  return { name, host, devices, invitation, parts };
}
