import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { CABLE_PORT } from '@overmark/core/protocol/meeting-points';
import { AdbServerClient, AdbServerStream, type Adb } from '@yume-chan/adb';
import { AdbServerNodeTcpConnector } from '@yume-chan/adb-server-node-tcp';
import { keepTrying, messageOf, notReady, ready, type Status, type TransportContext } from '../transport';
import { acceptWebSockets } from '../websocket-link';

const DAEMON_RETRY_MS = 2000;
const ON_PHONE = `tcp:${CABLE_PORT}`;

const NO_DAEMON = notReady(
  'adb is not running. Install Android’s platform tools and run “adb start-server”, or turn on USB tethering on the phone and scan the QR code.',
);

const connector = (): AdbServerNodeTcpConnector =>
  new AdbServerNodeTcpConnector({
    host: '127.0.0.1',
    port: Number(process.env.ANDROID_ADB_SERVER_PORT || 5037),
  });

/** Hands over the server's list of devices, at once and at each change, for as long as `listed` returns true. */
async function trackDevices(signal: AbortSignal, listed: (list: string) => boolean): Promise<void> {
  const connection = await connector().connect({ signal });
  const stream = new AdbServerStream(connection);
  const read = async (): Promise<void> => {
    await stream.writeString('host:track-devices-l');
    await stream.readOkay();
    while (listed(await stream.readString()));
  };
  // The library's reads never end when a connection is reset.
  await Promise.race([read(), connection.closed]).finally(() => connection.close());
}

const allowedIn = (list: string): AdbServerClient.Device[] =>
  AdbServerClient.parseDeviceList(list, ['device']);

function statusOf(list: string): Status {
  const [phone] = allowedIn(list);
  const name = phone?.model?.replaceAll('_', ' ') ?? 'An Android phone';
  if (phone) return ready(`${name} is plugged in. Open Overmark on it and tap Use USB.`);
  if (/^\S+ +unauthorized/m.test(list))
    return notReady('USB debugging is not allowed yet. Unlock the phone and tap Allow.');
  if (/^\S+ +no permissions/m.test(list))
    return notReady(
      'adb may not use the phone’s USB port. Install Android’s udev rules, then plug it in again.',
    );
  return notReady(
    'No Android phone is plugged in. If one is, turn on USB debugging in its Developer options.',
  );
}

export async function check(signal: AbortSignal): Promise<Status> {
  let status = NO_DAEMON;
  await trackDevices(signal, (list) => {
    status = statusOf(list);
    return false;
  }).catch(() => undefined);
  return status;
}

async function withPhone(transportId: bigint, use: (adb: Adb) => Promise<unknown>): Promise<void> {
  const adb = await new AdbServerClient(connector()).createAdb({ transportId });
  await use(adb).finally(() => adb.close());
}

/** Has the owner's adb server lead each phone's cable port to a listener that takes links and serves nothing. */
export async function run({ signal, accept, report }: TransportContext): Promise<void> {
  const server = createServer((_request, response) => response.writeHead(426).end());
  acceptWebSockets(server, 'usb', accept);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  server.on('error', () => undefined);
  const onComputer = `tcp:${(server.address() as AddressInfo).port}`;

  let status = NO_DAEMON;
  let links = 0;
  const update = (next = status): void => {
    status = next;
    report(links > 0 && status.ready ? ready('An Android phone is connected by cable.') : status);
  };
  server.on('upgrade', (_request, socket) => {
    links++;
    update();
    socket.on('close', () => {
      links--;
      update();
    });
  });

  // A phone drops its forwards when it is unplugged, and comes back under a new id.
  let forwarded: bigint[] = [];
  const listed = (list: string): boolean => {
    const ids = allowedIn(list).map(({ transportId }) => transportId);
    for (const id of ids.filter((other) => !forwarded.includes(other))) {
      withPhone(id, (adb) => adb.reverse.addExternal(ON_PHONE, onComputer)).catch((error: unknown) => {
        if (!forwarded.includes(id)) return;
        update(notReady(`adb could not open the cable link (${messageOf(error)}). Plug the phone in again.`));
      });
    }
    forwarded = ids;
    update(statusOf(list));
    return true;
  };
  const attempt = async (stopped: AbortSignal): Promise<void> => {
    forwarded = [];
    await trackDevices(stopped, listed).finally(() => update(NO_DAEMON));
  };
  await keepTrying(signal, DAEMON_RETRY_MS, attempt, () => undefined);

  server.close();
  // Left in place, a forward would lead the phone to whatever program gets this port next.
  await Promise.allSettled(forwarded.map((id) => withPhone(id, (adb) => adb.reverse.remove(ON_PHONE))));
}
