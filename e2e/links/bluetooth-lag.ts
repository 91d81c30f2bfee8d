// How far the screen is behind the hand after a minute of scribbling. Run `npx tsx e2e/links/bluetooth-lag.ts`.
import { Bluetooth } from '../../apps/phone/src/api/links/bluetooth';
import { PEN } from '../support/client';
import { scribble } from './support/air';
import { startBluez } from './support/bluez-stand-in';
import { startMockControllers } from './support/mock-controller';
import { setUpRig } from './support/rig';

for (const stack of ['bleno', 'BlueZ']) {
  const rig = await setUpRig();
  const bus = await rig.computer.startBus(rig.folder);
  const air = stack === 'bleno' ? await startMockControllers(rig.folder) : await startBluez(bus, 'on');
  await rig.start('env' in air ? air.env : { DBUS_SYSTEM_BUS_ADDRESS: bus });
  const bluetooth = new Bluetooth(air.radio);
  for (const [index, mtu] of [23, 185].entries()) {
    air.mtu = mtu;
    const client = rig.phone({ dial: bluetooth.dial(() => true) });
    await rig.pair(client);
    await scribble(client, 60, [0.1 + index / 10, 0.9]);
    const penUp = performance.now();
    await rig.showsAt([0.1 + index / 10, 0.9], PEN.color);
    console.log(`${stack}, MTU ${mtu}: ${Math.round(performance.now() - penUp)} ms behind`);
    client.session.board.clear(client.displayId);
    rig.closePhones();
  }
  air.stop();
  await rig.stop();
}
