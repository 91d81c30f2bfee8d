// The real companion on a real screen, alone in a namespace, and the app's own session to reach it with.
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Duplex } from 'node:stream';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Target } from '@overmark/core/session/phone/attempt';
import { WebSocket } from 'ws';
import type { Means } from '../../../apps/phone/src/api/links/routes';
import { COMPANION } from '../../../scripts/build-companion';
import { startVirtualDesktop } from '../../../scripts/virtual-desktop';
import { Client, type ClientOptions, type Spot } from '../../support/client';
import { startCompanion, type Companion } from '../../support/companion';
import { openScreen, toRgb } from '../../support/screen';
import { until } from '../../support/until';
import { Namespace } from './namespace';

export const SIZE = { width: 1280, height: 720 };
export const NO_MEANS: Means = { discover: null, cable: null, bluetooth: null };
export const PATIENTLY = { timeout: 30_000 };

/** Sends the app's WebSockets through `route`, which stands for the phone's network. */
export function routeWebSockets(route: (host: string, port: number) => Duplex) {
  class Routed extends WebSocket {
    constructor(url: string) {
      super(url, { createConnection: ({ host, port }) => route(host, Number(port)) });
      this.on('error', () => undefined);
    }
  }
  Object.assign(globalThis, { WebSocket: Routed });
}

export async function setUpRig() {
  const folder = await mkdtemp(join(tmpdir(), 'overmark-links-'));
  const desktop = await startVirtualDesktop({ size: SIZE });
  const screen = await openScreen(desktop);
  const computer = await Namespace.make();
  const usbmuxd = join(folder, 'usbmuxd');
  // Every daemon's address leads to a stand-in, or to nothing.
  const daemons = {
    ANDROID_ADB_SERVER_PORT: '5037',
    USBMUXD_SOCKET_ADDRESS: `UNIX:${usbmuxd}`,
    DBUS_SYSTEM_BUS_ADDRESS: `unix:path=${join(folder, 'no-bus')}`,
    BLUETOOTH_HCI_SOCKET_UART_PORT: '',
  };
  const clients: Client[] = [];
  let companion: Companion | undefined;

  const rig = {
    folder,
    computer,
    screen,
    usbmuxd,
    async start(env: NodeJS.ProcessEnv = {}) {
      await companion?.stop();
      companion = await startCompanion({
        desktop,
        host: null,
        prefix: computer.prefix,
        env: { ...daemons, ...env },
      });
      return companion;
    },
    doctor: (env: NodeJS.ProcessEnv = {}) =>
      text(
        computer.start([process.execPath, COMPANION, 'doctor'], { ...desktop.env, ...daemons, ...env })
          .stdout,
      ),
    /** A target with no key, as from the list or the cable, pins none. */
    phone(target: Target, options: ClientOptions = {}) {
      const client = new Client(
        { pairing: { ...companion!.pairing, key: target.key! } },
        { ...options, dial: target.dial },
      );
      clients.push(client);
      return client;
    },
    /** A first connection with no QR code: both users compare the digits. */
    async pair(client: Client) {
      await companion!.answer('r', await client.code());
      client.session.confirmCode();
      await client.reaches('connected');
    },
    /** What the control page is being told, as text. */
    async controlPage() {
      const createConnection = ({ port }) => computer.connect('127.0.0.1', port);
      const [response] = await once(get(`${companion!.controlUrl}state`, { createConnection }), 'response');
      return text(response);
    },
    async says(sentence: string) {
      let page = '';
      await until(
        `"${sentence}"`,
        async () => (page = await rig.controlPage()).includes(sentence) || sleep(100, false),
        PATIENTLY.timeout,
      ).catch((error) => {
        throw new Error(`${error.message} The control page has ${page.match(/"text":"[^"]*"/g)}`);
      });
    },
    showsAt: ([x, y]: Spot, color: string) =>
      until(`${color} at ${x}, ${y}`, async () => {
        const pixel = await screen.pixel(Math.round(x * SIZE.width), Math.round(y * SIZE.height));
        return String(pixel) === String(toRgb(color));
      }),
    closePhones() {
      for (const client of clients.splice(0)) client.close();
    },
    async stop() {
      rig.closePhones();
      await companion?.stop();
      computer.stop();
      await screen.close();
      await desktop.stop();
      await rm(folder, { recursive: true, force: true });
    },
  };
  return rig;
}
export type Rig = Awaited<ReturnType<typeof setUpRig>>;
