import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { discoveryOver, type Browser, type FoundComputer } from '../../apps/phone/src/api/links/discovery';
import { routesToFound, routesToKnown, type Means } from '../../apps/phone/src/api/links/routes';
import type { Companion } from '../support/companion';
import { startAvahi } from './support/avahi';
import { NO_MEANS, PATIENTLY, routeWebSockets, setUpRig, type Rig } from './support/rig';
import { hasNamespaces, Namespace } from './support/namespace';

describe.skipIf(!hasNamespaces)('Wi-Fi discovery, between two network namespaces', () => {
  let rig: Rig;
  let phone: Namespace;
  let companion: Companion;
  let browser: Browser;
  let means: Means;
  /** What avahi-browse has resolved on each of the phone's interfaces. */
  const resolved = new Map<string, string>();
  const onEachInterface = () => expect.poll(() => Object.fromEntries(resolved), PATIENTLY);
  const at = (address: string) => `${address}:${companion.pairing.port}`;

  beforeAll(async () => {
    rig = await setUpRig();
    phone = await Namespace.make(rig.computer);
    rig.computer.join(phone, 'docker0', '203.0.113');
    rig.computer.join(phone, 'wlan0', '192.0.2');
    browser = await startAvahi(phone, rig.folder);
    means = { ...NO_MEANS, discover: discoveryOver(browser) };
    routeWebSockets((host, port) => phone.connect(host, port));
    companion = await rig.start();
  });
  afterEach(() => rig.closePhones());
  afterAll(async () => {
    phone?.stop();
    await rig?.stop();
  });

  test('acceptance 3: the computer appears within 5 s, and tapping it waits for approval', async () => {
    await rig.says('Phones on the same network can find this computer');
    let listed: readonly FoundComputer[] = [];
    const stop = means.discover!(({ computers }) => (listed = computers));
    const { id, name } = companion.pairing;
    await expect.poll(() => listed, { timeout: 5000 }).toMatchObject([{ id, name }]);
    const client = rig.phone(routesToFound(means, listed[0]!));
    stop();
    await client.reaches('awaitingApproval');
    expect(client.session.state.getState().mustConfirm).toBe(true);
    await rig.pair(client);
    client.draw([[0.25, 0.25]], { width: 20 });
    await rig.showsAt([0.25, 0.25], '#FF3B30');
  });

  test('each interface hears its own address, and the QR code leads with the real LAN', async () => {
    const interfaceOf = (name: string) => name.split(' ')[0]!;
    browser({
      found: ({ name, addresses, port }) => resolved.set(interfaceOf(name), `${addresses}:${port}`),
      lost: (name) => resolved.delete(interfaceOf(name)),
      denied: expect.unreachable,
    });
    await onEachInterface().toEqual({ wlan0: at('192.0.2.1'), docker0: at('203.0.113.1') });
    expect(companion.pairing.hosts).toEqual(['192.0.2.1', '203.0.113.1']);
  });

  test('a session resumes by id when the Wi-Fi goes and a tethered cable comes', async () => {
    rig.computer.run('ip', 'link', 'delete', 'docker0');
    const client = rig.phone(routesToKnown(means, { ...companion.pairing, hosts: ['192.0.2.1'] }));
    await rig.pair(client);
    rig.computer.run('ip', 'link', 'delete', 'wlan0');
    rig.computer.join(phone, 'usb0', '198.51.100');
    client.draw([[0.75, 0.75]], { width: 20 });
    await onEachInterface().toMatchObject({ usb0: at('198.51.100.1') });
    await rig.says('find this computer at 198.51.100.1.');
    await rig.showsAt([0.75, 0.75], '#FF3B30');
    expect(client.session.state.getState().computer?.address?.host).toBe('198.51.100.1');
    expect(companion.events.filter(({ event }) => event === 'approval')).toHaveLength(2);
  });

  test('the computer leaves the list when it quits', async () => {
    expect(resolved.has('usb0')).toBe(true);
    expect(await companion.quit()).toBe(0);
    await onEachInterface().not.toHaveProperty('usb0');
    expect(companion.stderr).toBe('');
  });
});
