import { interface as dbus, Variant, type Interface, type MessageBus } from '@jellybrick/dbus-next';
import type { GattLinks } from '@overmark/core/protocol/gatt-stream';
import { GATT } from '@overmark/core/protocol/meeting-points';

export const APPLICATION_PATH = '/app/overmark/gatt';
export const ADVERTISEMENT_PATH = '/app/overmark/advertisement';
const SERVICE_PATH = `${APPLICATION_PATH}/service0`;
const CHARACTERISTIC = 'org.bluez.GattCharacteristic1';
const SMALLEST_MTU = 23;

interface WriteOptions {
  device?: Variant<string>;
  mtu?: Variant<number>;
}
type Properties = Record<string, Variant>;
type Method = { inSignature?: string; outSignature?: string; run(...args: never[]): unknown };

function createInterface(
  name: string,
  properties: Properties,
  methods: Record<string, Method> = {},
): Interface {
  // The library keeps members on the class, so each object needs a class of its own.
  class Exported extends dbus.Interface {}
  for (const [key, { run }] of Object.entries(methods)) Object.assign(Exported.prototype, { [key]: run });
  for (const [key, { value }] of Object.entries(properties))
    Object.assign(Exported.prototype, { [key]: value });
  Exported.configureMembers({
    methods,
    properties: Object.fromEntries(
      Object.entries(properties).map(([key, { signature }]) => [
        key,
        { signature, access: dbus.ACCESS_READ },
      ]),
    ),
  });
  // Its constructor blanks these on the instance, which hides what `configureMembers` has just set.
  const { $methods, $properties } = Exported.prototype;
  return Object.assign(new Exported(name), { $methods, $properties });
}

const characteristic = (uuid: string, flag: string): Properties => ({
  UUID: new Variant('s', uuid),
  Service: new Variant('o', SERVICE_PATH),
  Flags: new Variant('as', [flag]),
  Value: new Variant('ay', Buffer.alloc(0)),
});

/** Puts our GATT service and advertisement on the bus, in the shape that BlueZ reads when they are registered. */
export function exportObjects(bus: MessageBus, name: string, links: GattLinks): void {
  const managed: Record<string, Record<string, Properties>> = {};
  const manage = (path: string, ...description: Parameters<typeof createInterface>): Interface => {
    const [interfaceName, properties] = description;
    const exported = createInterface(...description);
    managed[path] = { [interfaceName]: properties };
    bus.export(path, exported);
    return exported;
  };
  manage(SERVICE_PATH, 'org.bluez.GattService1', {
    UUID: new Variant('s', GATT.service),
    Primary: new Variant('b', true),
  });
  const toPhone = manage(`${SERVICE_PATH}/char0`, CHARACTERISTIC, characteristic(GATT.toPhone, 'notify'), {
    StartNotify: { run: () => undefined },
    // Called when the last subscriber has gone.
    StopNotify: { run: () => links.endAll() },
  });
  const send = async (value: Uint8Array): Promise<void> =>
    dbus.Interface.emitPropertiesChanged(toPhone, { Value: Buffer.from(value) });
  manage(`${SERVICE_PATH}/char1`, CHARACTERISTIC, characteristic(GATT.toComputer, 'write'), {
    WriteValue: {
      inSignature: 'aya{sv}',
      run: (value: Buffer, { device, mtu }: WriteOptions) =>
        links.written(device?.value ?? '', value, { valueBytes: (mtu?.value ?? SMALLEST_MTU) - 3, send }),
    },
  });
  const objectManager = { GetManagedObjects: { outSignature: 'a{oa{sa{sv}}}', run: () => managed } };
  bus.export(APPLICATION_PATH, createInterface('org.freedesktop.DBus.ObjectManager', {}, objectManager));

  const advertisement = {
    Type: new Variant('s', 'peripheral'),
    ServiceUUIDs: new Variant('as', [GATT.service]),
    LocalName: new Variant('s', name),
    Discoverable: new Variant('b', true),
  };
  const release = { Release: { run: () => undefined } };
  bus.export(ADVERTISEMENT_PATH, createInterface('org.bluez.LEAdvertisement1', advertisement, release));
}
