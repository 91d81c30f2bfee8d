import { once } from 'node:events';
import { connect, type NetConnectOpts, type Socket } from 'node:net';
import { addAbortSignal, type Readable } from 'node:stream';
import { build, parse } from 'plist';
import * as z from 'zod/mini';

/** Four little-endian uint32: the whole length, the version, the message's kind and a tag. */
const HEADER_BYTES = 16;
const PLIST_VERSION = 1;
const PLIST_MESSAGE = 8;
/** A list of dozens of devices is a few tens of kilobytes. */
export const MAX_REPLY_BYTES = 256 * 1024;

const deviceSchema = z.object({
  DeviceID: z.optional(z.int()),
  Properties: z.optional(z.object({ ConnectionType: z.optional(z.string()) })),
});
const replySchema = z.extend(deviceSchema, {
  MessageType: z.optional(z.string()),
  /** A result: 0 is success. */
  Number: z.optional(z.int()),
  DeviceList: z.optional(z.array(deviceSchema)),
});
export type Reply = z.infer<typeof replySchema>;

/** Devices that sync over Wi-Fi are listed too. */
const isOnCable = (device: z.infer<typeof deviceSchema>): boolean =>
  device.Properties?.ConnectionType === 'USB';

/** As in libusbmuxd, USBMUXD_SOCKET_ADDRESS is `UNIX:path` or `host:port`. */
function daemonAddress(): NetConnectOpts {
  const usual = process.platform === 'win32' ? '127.0.0.1:27015' : 'UNIX:/var/run/usbmuxd';
  const address = process.env.USBMUXD_SOCKET_ADDRESS || usual;
  if (address.startsWith('UNIX:')) return { path: address.slice('UNIX:'.length) };
  const { hostname, port } = new URL(`tcp://${address}`);
  return { host: hostname, port: Number(port), noDelay: true };
}

/** Takes no more than `length`, because after a `Connect` the bytes that follow are the phone's. */
function readExactly(stream: Readable, length: number): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const read = (): void => {
      const bytes = stream.read(length) as Buffer | null;
      if (bytes === null && !stream.destroyed) return;
      stream.off('readable', read).off('close', read);
      if (bytes?.length === length) resolve(bytes);
      else reject(stream.errored ?? new Error('usbmuxd closed the connection'));
    };
    stream.on('readable', read).on('close', read);
    read();
  });
}

export async function readReply(stream: Readable): Promise<Reply> {
  const header = await readExactly(stream, HEADER_BYTES);
  const length = header.readUInt32LE(0) - HEADER_BYTES;
  if (length <= 0 || length > MAX_REPLY_BYTES || header.readUInt32LE(8) !== PLIST_MESSAGE)
    throw new Error('usbmuxd sent something that is not a reply');
  return replySchema.parse(parse((await readExactly(stream, length)).toString()));
}

/** Makes one request on a connection of its own, which `use` may keep by returning it. */
async function ask<Result>(
  request: Record<string, string | number>,
  signal: AbortSignal,
  use: (reply: Reply, socket: Socket) => Result | Promise<Result>,
): Promise<Result> {
  const socket = addAbortSignal(signal, connect(daemonAddress()));
  // Whoever is reading learns of an error from the close that follows it.
  socket.on('error', () => undefined);
  let result: Result | undefined;
  try {
    await once(socket, 'connect');
    const body = Buffer.from(build({ ...request, ProgName: 'overmark', ClientVersionString: 'overmark' }));
    const header = Buffer.alloc(HEADER_BYTES);
    [HEADER_BYTES + body.length, PLIST_VERSION, PLIST_MESSAGE, 1].forEach((field, index) =>
      header.writeUInt32LE(field, 4 * index),
    );
    socket.write(Buffer.concat([header, body]));
    result = await use(await readReply(socket), socket);
    return result;
  } finally {
    if (result !== socket) socket.destroy();
  }
}

export function countDevices(signal: AbortSignal): Promise<number> {
  return ask(
    { MessageType: 'ListDevices' },
    signal,
    (reply) => reply.DeviceList?.filter(isOnCable).length ?? 0,
  );
}

export interface DeviceListener {
  listening(): void;
  attached(deviceId: number): void;
  detached(deviceId: number): void;
}

/** Reports the devices already plugged in, then each change. Rejects when the daemon goes. */
export function watchDevices(signal: AbortSignal, listener: DeviceListener): Promise<never> {
  return ask({ MessageType: 'Listen' }, signal, async (result, socket) => {
    if (result.Number !== 0) throw new Error('usbmuxd refused to list devices');
    listener.listening();
    for (;;) {
      const event = await readReply(socket);
      if (event.DeviceID === undefined) continue;
      if (event.MessageType === 'Attached' && isOnCable(event)) listener.attached(event.DeviceID);
      if (event.MessageType === 'Detached') listener.detached(event.DeviceID);
    }
  });
}

/** A raw pipe to a port on the device's loopback, or null if nothing listens there. */
export function connectToDevice(deviceId: number, port: number, signal: AbortSignal): Promise<Socket | null> {
  const networkOrder = ((port & 0xff) << 8) | (port >> 8);
  const request = { MessageType: 'Connect', DeviceID: deviceId, PortNumber: networkOrder };
  return ask(request, signal, (reply, socket) => (reply.Number === 0 ? socket : null));
}
