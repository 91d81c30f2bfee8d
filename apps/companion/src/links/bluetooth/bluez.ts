import type { EventEmitter } from 'node:events';
import {
  DBusError,
  Message,
  MessageFlag,
  systemBus,
  type MessageBus,
  type Variant,
} from '@jellybrick/dbus-next';
import { GattLinks } from '@overmark/core/protocol/gatt-stream';
import { fitBytes, keepTrying, messageOf, notReady, type Status, type TransportContext } from '../transport';
import { ADVERTISEMENT_PATH, APPLICATION_PATH, exportObjects } from './bluez-objects';
import { ADVERTISED_NAME_BYTES, AVAILABLE, NO_ADAPTER, NOT_ALLOWED, TURNED_OFF } from './statuses';

const RETRY_MS = 2000;
const ADAPTER = 'org.bluez.Adapter1';
const GATT_MANAGER = 'org.bluez.GattManager1';
const ADVERTISER = 'org.bluez.LEAdvertisingManager1';
const OBJECT_MANAGER = 'org.freedesktop.DBus.ObjectManager';
const NO_BLUEZ = notReady('The Bluetooth service (BlueZ) is not running on this computer.');

const SIGNALS = [
  `sender='org.freedesktop.DBus',member='NameOwnerChanged',arg0='org.bluez'`,
  `sender='org.bluez',interface='${OBJECT_MANAGER}'`,
  `sender='org.bluez',member='PropertiesChanged',arg0='${ADAPTER}'`,
];

type Interfaces = Record<string, Record<string, Variant> | undefined>;

async function call(
  bus: MessageBus,
  path: string,
  method: string,
  signature = '',
  ...body: unknown[]
): Promise<unknown> {
  const dot = method.lastIndexOf('.');
  const destination = path === '/org/freedesktop/DBus' ? 'org.freedesktop.DBus' : 'org.bluez';
  const target = { destination, path, interface: method.slice(0, dot), member: method.slice(dot + 1) };
  // It is not for us to start a Bluetooth service that the owner has stopped.
  const reply = await bus.call(new Message({ ...target, signature, body, flags: MessageFlag.NO_AUTO_START }));
  return reply?.body[0];
}

/** Leaving the bus also takes back whatever was registered through it. */
async function onSystemBus<Result>(
  signal: AbortSignal,
  use: (bus: MessageBus) => Promise<Result>,
): Promise<Result> {
  const bus = systemBus();
  let interrupt: (reason: unknown) => void = () => undefined;
  const interrupted = new Promise<never>((_resolve, reject) => (interrupt = reject));
  // The library's types leave this event out.
  (bus as EventEmitter).on('error', interrupt);
  signal.addEventListener('abort', interrupt);
  try {
    return await Promise.race([interrupted, use(bus)]);
  } finally {
    signal.removeEventListener('abort', interrupt);
    bus.disconnect();
  }
}

/** The path of an adapter that can be a peripheral, or why there is none. */
async function findAdapter(bus: MessageBus): Promise<string | Status> {
  const objects = (await call(bus, '/', `${OBJECT_MANAGER}.GetManagedObjects`)) as Record<string, Interfaces>;
  const able = Object.entries(objects).filter(([, offers]) => offers[GATT_MANAGER] && offers[ADVERTISER]);
  const powered = able.find(([, offers]) => offers[ADAPTER]?.Powered?.value === true);
  return powered?.[0] ?? (able.length > 0 ? TURNED_OFF : NO_ADAPTER);
}

function explain(error: unknown): Status {
  if (!(error instanceof DBusError) || /ServiceUnknown|NameHasNoOwner/.test(error.type)) return NO_BLUEZ;
  if (/AccessDenied|NotAuthorized/.test(error.type)) return NOT_ALLOWED;
  return notReady(`Bluetooth refused to list this computer: ${messageOf(error)}`);
}

function changesAdapters({ member, body: [, changes] }: Message): boolean {
  if (member === 'PropertiesChanged') return 'Powered' in (changes as object);
  if (member === 'InterfacesAdded')
    return ADAPTER in (changes as object) || ADVERTISER in (changes as object);
  if (member === 'InterfacesRemoved') return (changes as string[]).includes(ADAPTER);
  return member === 'NameOwnerChanged';
}

export async function check(signal: AbortSignal): Promise<Status> {
  const adapter = await onSystemBus(signal, findAdapter).catch(explain);
  return typeof adapter === 'string' ? AVAILABLE : adapter;
}

async function register(bus: MessageBus, name: string, links: GattLinks): Promise<Status> {
  const adapter = await findAdapter(bus);
  if (typeof adapter !== 'string') return adapter;
  exportObjects(bus, fitBytes(name, ADVERTISED_NAME_BYTES), links);
  await call(bus, adapter, `${GATT_MANAGER}.RegisterApplication`, 'oa{sv}', APPLICATION_PATH, {});
  await call(bus, adapter, `${ADVERTISER}.RegisterAdvertisement`, 'oa{sv}', ADVERTISEMENT_PATH, {});
  return AVAILABLE;
}

/** Registers with BlueZ, and starts over whenever it or an adapter comes, goes or is switched. */
export function run({ signal, name, accept, report }: TransportContext): Promise<void> {
  const links = new GattLinks(accept);
  const serve = async (bus: MessageBus): Promise<void> => {
    const changed = new Promise<void>((resolve) =>
      bus.on('message', (message) => message.member && changesAdapters(message) && resolve()),
    );
    for (const rule of SIGNALS)
      await call(bus, '/org/freedesktop/DBus', 'org.freedesktop.DBus.AddMatch', 's', `type='signal',${rule}`);
    report(await register(bus, name, links).catch(explain));
    await changed;
  };
  const attempt = (stopped: AbortSignal): Promise<void> =>
    onSystemBus(stopped, serve).finally(() => links.endAll());
  return keepTrying(signal, RETRY_MS, attempt, (error) => report(explain(error)));
}
