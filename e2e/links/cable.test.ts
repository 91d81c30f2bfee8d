import { join } from 'node:path';
import { inkPoint } from '@overmark/core/board/ink-points';
import { normalPoint } from '@overmark/core/geometry/spaces';
import type { Dialer } from '@overmark/core/protocol/link';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { dialAndroidCable, dialAppleCable } from '../../apps/phone/src/api/links/cable';
import { routesToKnown } from '../../apps/phone/src/api/links/routes';
import { jpegOf, PEN } from '../support/client';
import type { Companion } from '../support/companion';
import { Picture } from '../support/screen-picture';
import { until } from '../support/until';
import { NO_MEANS, PATIENTLY, routeWebSockets, setUpRig, SIZE, type Rig } from './support/rig';
import { AdbServer, Usbmuxd } from './support/cable-daemons';
import { hasNamespaces } from './support/namespace';

describe.skipIf(!hasNamespaces)('USB, on a computer with no network', () => {
  let rig: Rig;
  let companion: Companion;
  const adb = new AdbServer((port) => rig.computer.connect('127.0.0.1', port));
  const usbmuxd = new Usbmuxd();
  const startDaemons = () => Promise.all([adb.start(join(rig.folder, 'adb')), usbmuxd.start(rig.usbmuxd)]);

  beforeAll(async () => {
    rig = await setUpRig();
    routeWebSockets((_host, port) => adb.dialFromPhone(port));
    await rig.screen.show('#2060C0', { x: 960, y: 0, width: 320, height: 180 });
    rig.computer
      .start(['socat', 'TCP-LISTEN:5037,bind=127.0.0.1,fork,nodelay', `UNIX:${rig.folder}/adb`])
      .stderr.resume();
    companion = await rig.start();
  });
  afterEach(() => rig.closePhones());
  afterAll(async () => {
    adb.stop();
    usbmuxd.stop();
    await rig?.stop();
  });

  test('the control page says what is missing, at each step', async () => {
    for (const missing of ['adb is not running', 'usbmuxd is not running', 'on no network', 'BlueZ'])
      await rig.says(missing);
    usbmuxd.plug('Network');
    await startDaemons();
    await rig.says('No Android phone is plugged in');
    await rig.says('No iPhone or iPad is plugged in');
    adb.plug('no permissions (missing udev rules?); see [http://developer.android.com/tools/device.html]');
    await rig.says('udev rules');
    adb.plug('unauthorized');
    await rig.says('USB debugging is not allowed yet');
    expect(adb.forwards.size).toBe(0);
    adb.plug('device');
    usbmuxd.plug('USB');
    await rig.says('Pixel 8 is plugged in. Open Overmark on it');
    await rig.says('An iPhone or iPad is plugged in. Open Overmark on it');
  });

  test('doctor sees both phones, and leaves the companion’s forward alone', async () => {
    await expect.poll(() => adb.forwards.size, PATIENTLY).toBe(1);
    const forwards = [...adb.forwards];
    expect(await rig.doctor()).toMatch(/Pixel 8 is plugged in.*An iPhone or iPad is plugged in/s);
    expect([...adb.forwards]).toEqual(forwards);
  });

  test('Debian’s iproxy accepts the stand-in for usbmuxd', async () => {
    // Unlike the companion, libusbmuxd cannot read a header that comes in parts.
    usbmuxd.splitsReplies = false;
    usbmuxd.listeners.set(4660, (socket) => socket.end('from the phone'));
    const env = { USBMUXD_SOCKET_ADDRESS: `UNIX:${rig.usbmuxd}` };
    const iproxy = rig.computer.start(['iproxy', '--source', '127.0.0.1', '2222:4660'], env);
    const ask = async () =>
      (await rig.computer.start(['socat', '-u', 'TCP:127.0.0.1:2222', '-']).stdout.toArray()).join('');
    await expect.poll(ask, PATIENTLY).toBe('from the phone');
    iproxy.kill();
    usbmuxd.splitsReplies = true;
  });

  const cables: { kind: string; cable: Dialer; plug(plugged: boolean): void; y: number }[] = [
    {
      kind: 'Android',
      cable: dialAndroidCable,
      plug: (plugged) => adb.plug(plugged ? 'device' : null),
      y: 0.4,
    },
    {
      kind: 'iPhone',
      cable: dialAppleCable(usbmuxd.loopbackServer),
      plug: (plugged) => usbmuxd.plug(plugged ? 'USB' : null),
      y: 0.7,
    },
  ];

  describe.each(cables)('$kind', ({ cable, plug, y }) => {
    test('acceptance 6: live view appears, and an arrow shows at the same spot on the screen', async () => {
      const client = rig.phone({ dial: cable, reachLimitMs: 30_000 }, { viewWidthPx: SIZE.width });
      await rig.pair(client);
      expect(client.session.state.getState().computer?.transport).toBe('usb');
      await rig.says('is connected by cable');
      const view = await Picture.decode(jpegOf(await until('a frame', () => client.frames[0])));
      const window = view.find('#2060C0', { tolerance: 16 })!.bounds;
      expect([window.x, window.width].map((pixels) => Math.round(pixels / 8) * 8)).toEqual([960, 320]);

      client.draw(
        [
          [0.25, y],
          [0.5, y],
        ],
        { tool: 'arrow', color: '#34C759' },
      );
      const within = { x: 0, y: y * SIZE.height - 50, width: SIZE.width, height: 100 };
      const arrow = await until('the arrow', async () => {
        const found = (await rig.screen.read()).find('#34C759', { within });
        return found && found.bounds.width > 300 && found.bounds;
      });
      // Its round ends reach half of its 4 px width past the points.
      expect(Math.abs(arrow.x - (320 - 2))).toBeLessThanOrEqual(1);
      expect(Math.abs(arrow.x + arrow.width - 640)).toBeLessThanOrEqual(3);
      expect(Math.abs(arrow.y + arrow.height / 2 - y * SIZE.height)).toBeLessThanOrEqual(1);
    });

    test('unplugging mid-stroke and plugging in again resumes, with the whole stroke and no new prompt', async () => {
      const known = { ...companion.pairing, hosts: [], lastTransport: 'usb' as const };
      const client = rig.phone(routesToKnown({ ...NO_MEANS, cable }, known));
      await rig.pair(client);
      const { board } = client.session;
      const at = (x: number) => inkPoint(normalPoint(x, y + 0.15));
      board.beginStroke(client.displayId, { ...PEN, width: 12 }, at(0.1));
      for (const x of [0.2, 0.3, 0.4]) board.extendStroke(at(x));
      await rig.showsAt([0.25, y + 0.15], PEN.color);
      plug(false);
      await client.reaches('lost');
      board.extendStroke(at(0.9));
      board.endStroke();
      plug(true);
      await rig.showsAt([0.89, y + 0.15], PEN.color);
      expect(client.phase).toBe('connected');
    });
  });

  test('both cables come back after their daemons restart, and quitting takes the forward back', async () => {
    adb.stop();
    usbmuxd.stop();
    adb.forwards.clear();
    await rig.says('adb is not running');
    await rig.says('usbmuxd is not running');
    await startDaemons();
    await rig.says('An iPhone or iPad is plugged in.');
    await expect.poll(() => adb.forwards.size, PATIENTLY).toBe(1);
    expect(await companion.quit()).toBe(0);
    expect(adb.forwards.size).toBe(0);
    expect(companion.stderr).toBe('');
  });
});
