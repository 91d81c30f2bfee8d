// BlueZ on a private bus, written from its D-Bus documents, with a phone in range.
import { DBusError, Message, sessionBus, Variant } from '@jellybrick/dbus-next';
import { GATT } from '@overmark/core/protocol/meeting-points';
import type { ConnectionListener, Radio } from '../../../apps/phone/src/api/links/bluetooth';
import { throttle } from './air';

const ADAPTER = '/org/bluez/hci0';
const CHARACTERISTIC = 'org.bluez.GattCharacteristic1';
const PROPERTIES = 'org.freedesktop.DBus.Properties';
const OBJECT_MANAGER = 'org.freedesktop.DBus.ObjectManager';

export async function startBluez(busAddress: string, adapter: 'none' | 'off' | 'on') {
  // The bus runs in a user namespace, where this process has another user id than the one that it would claim.
  const bus = sessionBus({ busAddress, authMethods: ['ANONYMOUS'] });
  const air = { mtu: 23, largestValue: 0 };
  const [up, down] = [throttle(), throttle()];
  const paths = new Map<string, string>();
  let owner = '';
  let advertisement: Record<string, Variant> | null = null;
  let subscriber: ConnectionListener | null = null;

  const call = async (
    path: string,
    iface: string,
    member: string,
    signature = '',
    body: unknown[] = [],
    destination = owner,
  ) =>
    (await bus.call(new Message({ destination, path, interface: iface, member, signature, body })))!.body[0];
  const interfaces = () => ({
    'org.bluez.Adapter1': { Powered: new Variant('b', adapter === 'on') },
    'org.bluez.GattManager1': {},
    'org.bluez.LEAdvertisingManager1': {},
  });

  /** Reads the application back, as bluetoothd does before it answers. */
  async function registerApplication(root: string) {
    const objects = (await call(root, OBJECT_MANAGER, 'GetManagedObjects')) as object;
    for (const [path, { [CHARACTERISTIC]: found }] of Object.entries(objects)) {
      const service = found && objects[found.Service.value]?.['org.bluez.GattService1'];
      if (path.startsWith(root) && service?.UUID.value === GATT.service && service.Primary.value)
        paths.set(`${found.UUID.value} ${found.Flags.value}`, path);
    }
    if (paths.size === 0) throw new DBusError('org.bluez.Error.Failed', 'No valid service object found');
  }

  bus.addMethodHandler((message) => {
    const reply = (signature = '', ...body: unknown[]) =>
      bus.send(Message.newMethodReturn(message, signature, body));
    const refuse = ({ type, text }: DBusError) => bus.send(Message.newError(message, type, text));
    const [path] = message.body as string[];
    const method = `${message.path} ${message.interface}.${message.member}(${message.signature ?? ''})`;
    owner = message.sender;
    if (method === `/ ${OBJECT_MANAGER}.GetManagedObjects()`) {
      reply('a{oa{sa{sv}}}', adapter === 'none' ? {} : { [ADAPTER]: interfaces() });
    } else if (method === `${ADAPTER} org.bluez.GattManager1.RegisterApplication(oa{sv})`) {
      registerApplication(path!).then(() => reply(), refuse);
    } else if (method === `${ADAPTER} org.bluez.LEAdvertisingManager1.RegisterAdvertisement(oa{sv})`) {
      call(path!, PROPERTIES, 'GetAll', 's', ['org.bluez.LEAdvertisement1']).then((properties) => {
        advertisement = properties as never;
        reply();
      }, refuse);
    } else return false;
    return true;
  });
  bus.on('message', ({ member, path, body }) => {
    if (member !== 'PropertiesChanged' || path !== paths.get(`${GATT.toPhone} notify`)) return;
    // Like BlueZ, it cuts a notification that is too long, and says nothing.
    const value = (body[1] as { Value: Variant<Buffer> }).Value.value.subarray(0, air.mtu - 3);
    void down(value.length).then(() => subscriber?.notified(value));
  });
  await call(
    '/org/freedesktop/DBus',
    'org.freedesktop.DBus',
    'AddMatch',
    's',
    [`interface='${PROPERTIES}'`],
    'org.freedesktop.DBus',
  );
  await bus.requestName('org.bluez');

  const radio: Radio = {
    scan({ state, heard }) {
      state('on');
      const beacon = setInterval(() => {
        const { Type, ServiceUUIDs, LocalName } = advertisement ?? {};
        if (Type?.value === 'peripheral' && String(ServiceUUIDs?.value) === GATT.service)
          heard('computer', String(LocalName?.value));
      }, 100);
      return () => clearInterval(beacon);
    },
    async connect(_id, listener) {
      await call(paths.get(`${GATT.toPhone} notify`)!, CHARACTERISTIC, 'StartNotify');
      subscriber = listener;
      return air.mtu - 3;
    },
    async write(_id, value) {
      air.largestValue = Math.max(air.largestValue, value.length);
      await up(value.length);
      const options = {
        device: new Variant('o', `${ADAPTER}/dev_01_02_03_04_05_06`),
        mtu: new Variant('q', air.mtu),
      };
      await call(paths.get(`${GATT.toComputer} write`)!, CHARACTERISTIC, 'WriteValue', 'aya{sv}', [
        Buffer.from(value),
        options,
      ]);
    },
    async disconnect() {
      subscriber = null;
      await call(paths.get(`${GATT.toPhone} notify`)!, CHARACTERISTIC, 'StopNotify');
    },
  };

  return Object.assign(air, {
    radio,
    setAdapter(next: 'off' | 'on') {
      const signal =
        adapter === 'none'
          ? Message.newSignal('/', OBJECT_MANAGER, 'InterfacesAdded', 'oa{sa{sv}}', [ADAPTER, interfaces()])
          : Message.newSignal(ADAPTER, PROPERTIES, 'PropertiesChanged', 'sa{sv}as', [
              'org.bluez.Adapter1',
              { Powered: new Variant('b', next === 'on') },
              [],
            ]);
      adapter = next;
      advertisement = null;
      subscriber?.disconnected();
      bus.send(signal);
    },
    stop: () => bus.disconnect(),
  });
}
