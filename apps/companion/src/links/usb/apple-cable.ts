import { linkOverStream } from '@overmark/core/protocol/byte-stream';
import { CABLE_PORT } from '@overmark/core/protocol/meeting-points';
import { keepTrying, notReady, ready, type Status, type TransportContext } from '../transport';
import { streamOverSocket } from './socket-stream';
import { connectToDevice, countDevices, watchDevices } from './usbmux-client';

const DAEMON_RETRY_MS = 2000;
/** usbmuxd only dials towards the phone, and cannot tell when the app starts to listen. */
const KNOCK_INTERVAL_MS = 400;

const NO_DEVICE = notReady('No iPhone or iPad is plugged in. If one is, unlock it and tap Trust.');
const APP_NOT_OPEN = ready('An iPhone or iPad is plugged in. Open Overmark on it and tap Use USB.');
const LINKED = ready('An iPhone or iPad is connected by cable.');

function noDaemon(): Status {
  if (process.platform === 'win32')
    return notReady('Apple’s device service is not running. Install Apple Devices or iTunes.');
  if (process.platform === 'darwin')
    return notReady('The Mac’s USB device service (usbmuxd) does not answer.');
  return notReady('usbmuxd is not running. Install it; it starts when an iPhone or iPad is plugged in.');
}

export function check(signal: AbortSignal): Promise<Status> {
  return countDevices(signal).then((count) => (count > 0 ? APP_NOT_OPEN : NO_DEVICE), noDaemon);
}

/** Keeps one link open to the app on every plugged-in device, for as long as usbmuxd stays. */
async function serveDevices({ signal, accept, report }: TransportContext): Promise<void> {
  const devices = new Map<number, { plug: AbortController; linked: boolean }>();
  const update = (): void => {
    if ([...devices.values()].some(({ linked }) => linked)) report(LINKED);
    else if (listening) report(devices.size > 0 ? APP_NOT_OPEN : NO_DEVICE);
  };
  const detached = (deviceId: number): void => {
    devices.get(deviceId)?.plug.abort();
    devices.delete(deviceId);
    update();
  };
  const attached = (deviceId: number): void => {
    if (devices.has(deviceId)) return;
    const device = { plug: new AbortController(), linked: false };
    devices.set(deviceId, device);
    update();
    const knock = async (unplugged: AbortSignal): Promise<void> => {
      const socket = await connectToDevice(deviceId, CABLE_PORT, unplugged);
      if (!socket || socket.destroyed) return;
      const closed = new Promise((resolve) => socket.on('close', resolve));
      accept(linkOverStream(streamOverSocket(socket), 'usb'));
      device.linked = true;
      update();
      await closed;
      device.linked = false;
      update();
    };
    // If a knock fails because the daemon has gone, the watch below says so.
    void keepTrying(device.plug.signal, KNOCK_INTERVAL_MS, knock, () => undefined);
  };
  let listening = true;
  try {
    await watchDevices(signal, { listening: update, attached, detached });
  } finally {
    listening = false;
    for (const deviceId of devices.keys()) detached(deviceId);
  }
}

export function run(context: TransportContext): Promise<void> {
  return keepTrying(
    context.signal,
    DAEMON_RETRY_MS,
    (signal) => serveDevices({ ...context, signal }),
    () => context.report(noDaemon()),
  );
}
