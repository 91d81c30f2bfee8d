import { readFile } from 'node:fs/promises';
import { liveViewObstacle } from '@overmark/core/session/phone/session-state';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { Bluetooth, type NearbyComputer, type Radio } from '../../apps/phone/src/api/links/bluetooth';
import { routesToKnown, routeToNearby } from '../../apps/phone/src/api/links/routes';
import { PEN } from '../support/client';
import type { Companion } from '../support/companion';
import { until } from '../support/until';
import { scribble } from './support/air';
import { startBluez } from './support/bluez-stand-in';
import { startMockControllers } from './support/mock-controller';
import { hasNamespaces } from './support/namespace';
import { NO_MEANS, setUpRig, type Rig } from './support/rig';

describe.skipIf(!hasNamespaces)('Bluetooth, throttled to 2.7 kB/s', () => {
  let rig: Rig;
  let companion: Companion;
  let bluetooth: Bluetooth;
  let air: { mtu: number; largestValue: number; radio: Radio; stop(): void };

  beforeAll(async () => void (rig = await setUpRig()));
  afterEach(() => rig.closePhones());
  afterAll(() => rig?.stop());

  async function drawsAt(mtu: number) {
    air.mtu = mtu;
    let nearby: readonly NearbyComputer[] = [];
    const stop = bluetooth.search(({ computers }) => (nearby = computers));
    const picked = await until('a nearby computer', () =>
      nearby.find(({ name }) => companion.pairing.name.startsWith(name)),
    );
    const client = rig.phone(routeToNearby(bluetooth, picked), { viewWidthPx: 1280 });
    stop();
    await rig.pair(client);
    expect(liveViewObstacle(client.session.state.getState())).toBe('Live view needs USB or Wi-Fi');
    air.largestValue = 0;
    await scribble(client, 1, [0.9, 0.9]);
    await rig.showsAt([0.9, 0.9], PEN.color);
    await rig.showsAt([0.5, 0.7], PEN.color);
    expect(air.largestValue).toBe(mtu - 3);
    expect(client.frames).toEqual([]);
    client.session.board.clear(client.displayId);
    await until('a clear screen', async () => !(await rig.screen.read()).find(PEN.color));
  }

  describe('real GATT on a mock controller', () => {
    beforeAll(async () => {
      const controllers = await startMockControllers(rig.folder);
      air = controllers;
      bluetooth = new Bluetooth(air.radio);
      companion = await rig.start(controllers.env);
    });
    afterAll(() => air.stop());

    test.each([23, 185])(
      'acceptance 8: at MTU %i live view gives way to its note, and ink reaches the screen',
      drawsAt,
    );

    test('the companion carries on when the system kills its radio', async () => {
      const { pid } = companion.child;
      const children = await readFile(`/proc/${pid}/task/${pid}/children`, 'utf8');
      for (const child of children.trim().split(' '))
        if ((await readFile(`/proc/${child}/cmdline`, 'utf8')).includes('bleno-process'))
          process.kill(Number(child), 'SIGKILL');
      await rig.says('Bluetooth stopped working');
      expect(companion.isRunning).toBe(true);
    });
  });

  describe('BlueZ on a private bus', () => {
    let bluez: Awaited<ReturnType<typeof startBluez>>;
    let busAddress: string;

    beforeAll(async () => {
      busAddress = await rig.computer.startBus(rig.folder);
      companion = await rig.start({ DBUS_SYSTEM_BUS_ADDRESS: busAddress });
    });
    afterAll(() => bluez?.stop());

    test('the control page follows the service, the adapter and its switch', async () => {
      await rig.says('(BlueZ) is not running');
      air = bluez = await startBluez(busAddress, 'none');
      bluetooth = new Bluetooth(air.radio);
      await rig.says('no Bluetooth adapter');
      bluez.setAdapter('off');
      await rig.says('Bluetooth is turned off');
      expect(await rig.doctor({ DBUS_SYSTEM_BUS_ADDRESS: busAddress })).toContain('Bluetooth is turned off');
      bluez.setAdapter('on');
      await rig.says('Nearby phones can find this computer');
    });

    test.each([23, 185])(
      'acceptance 8: at MTU %i live view gives way to its note, and ink reaches the screen',
      drawsAt,
    );

    test('a remembered computer is reached again after its Bluetooth is switched off and on', async () => {
      const known = { ...companion.pairing, hosts: [], lastTransport: 'bluetooth' as const };
      const client = rig.phone(routesToKnown({ ...NO_MEANS, bluetooth }, known));
      await rig.pair(client);
      bluez.setAdapter('off');
      await client.reaches('lost');
      client.draw([[0.1, 0.1]], { width: 20 });
      bluez.setAdapter('on');
      await rig.showsAt([0.1, 0.1], PEN.color);
      expect(companion.stderr).toBe('');
    });
  });
});
