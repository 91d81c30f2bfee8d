// Stand-ins for the adb server and usbmuxd, written from their protocols, each with one phone to plug in.
import { once } from 'node:events';
import { createServer, type Socket } from 'node:net';
import { PassThrough, type Duplex } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { build, parse } from 'plist';
import type { LoopbackServer } from '../../../apps/phone/src/api/links/cable';

abstract class Daemon {
  splitsReplies = true;
  /** A new number at each plugging, as both daemons give. */
  protected deviceId = 0;
  protected readonly watchers = new Set<Socket>();
  protected readonly onCable = new Set<Duplex>();
  private readonly sockets = new Set<Socket>();
  private readonly writing = new WeakMap<Socket, Promise<unknown>>();
  private readonly server = createServer((socket) => {
    this.sockets.add(socket.on('error', () => undefined));
    let unread = Buffer.alloc(0);
    socket.on('data', (data) => (unread = this.read(socket, Buffer.concat([unread, data]))));
  });

  /** Answers the whole requests in `bytes`, and returns the rest. */
  protected abstract read(socket: Socket, bytes: Buffer): Buffer<ArrayBuffer>;

  async start(path: string) {
    await once(this.server.listen(path), 'listening');
  }

  stop() {
    this.server.close();
    this.cut();
    for (const socket of this.sockets) socket.destroy();
    this.watchers.clear();
  }

  protected cut() {
    for (const stream of this.onCable) stream.destroy();
    this.onCable.clear();
  }

  /** Every reply arrives split: inside its header, and again before its last byte. */
  protected async reply(socket: Socket, bytes: Buffer) {
    if (!this.splitsReplies) return socket.write(bytes);
    const written = (this.writing.get(socket) ?? Promise.resolve()).then(async () => {
      for (const part of [bytes.subarray(0, 2), bytes.subarray(2, -1), bytes.subarray(-1)]) {
        await sleep(3);
        socket.write(part);
      }
    });
    this.writing.set(socket, written);
    return written;
  }
}

const counted = (text: string) => text.length.toString(16).padStart(4, '0') + text;

export class AdbServer extends Daemon {
  /** From a port on the phone to one on the computer. */
  readonly forwards = new Map<number, number>();
  private state: string | null = null;

  constructor(private readonly dialComputer: (port: number) => Duplex) {
    super();
  }

  plug(state: string | null) {
    if (this.state === null) this.deviceId++;
    this.state = state;
    this.forwards.clear();
    this.cut();
    for (const watcher of this.watchers) void this.reply(watcher, Buffer.from(counted(this.list)));
  }

  /** A connection that an app makes to the phone's own loopback. */
  dialFromPhone(port: number): Duplex {
    const target = this.forwards.get(port);
    if (target === undefined)
      return new PassThrough().on('error', () => undefined).destroy(new Error('ECONNREFUSED'));
    const stream = this.dialComputer(target);
    this.onCable.add(stream);
    return stream;
  }

  private get list() {
    const model = this.state === 'device' ? 'product:shiba model:Pixel_8 device:shiba ' : '';
    return this.state
      ? `3A1B2C3D               ${this.state} usb:1-2 ${model}transport_id:${this.deviceId}\n`
      : '';
  }

  protected read(socket: Socket, bytes: Buffer<ArrayBuffer>) {
    const end = 4 + parseInt(bytes.toString('latin1', 0, 4), 16);
    if (bytes.length < 4 || bytes.length < end) return bytes;
    const request = bytes.toString('latin1', 4, end);
    const say = (text: string) => this.reply(socket, Buffer.from(text));
    const finish = (text: string) => void say(text).then(() => socket.end());
    const [, from, to] = /^reverse:(?:kill)?forward:tcp:(\d+)(?:;tcp:(\d+))?$/.exec(request) ?? [];
    if (request === 'host:track-devices-l') {
      this.watchers.add(socket);
      void say(`OKAY${counted(this.list)}`);
    } else if (request === 'host:version') finish(`OKAY${counted('0029')}`);
    else if (request === 'host:devices-l') finish(`OKAY${counted(this.list)}`);
    else if (request === 'host:features') finish(`OKAY${counted('shell_v2,cmd')}`);
    else if (request.endsWith(':wait-for-any-disconnect')) void say('OKAY');
    else if (request === `host:transport-id:${this.deviceId}` && this.state === 'device') void say('OKAY');
    else if (from) {
      if (to) this.forwards.set(Number(from), Number(to));
      else this.forwards.delete(Number(from));
      finish('OKAYOKAY');
    } else finish(`FAIL${counted(`refused: ${request}`)}`);
    return bytes.subarray(end);
  }
}

export class Usbmuxd extends Daemon {
  /** What listens on the phone's own loopback, by port. */
  readonly listeners = new Map<number, (socket: Socket) => void>();
  private connection: 'USB' | 'Network' | null = null;

  plug(connection: 'USB' | 'Network' | null) {
    const tell = (event: object) => this.watchers.forEach((watcher) => this.send(watcher, 0, event));
    if (this.connection) tell({ MessageType: 'Detached', DeviceID: ++this.deviceId });
    this.cut();
    this.connection = connection;
    this.devices.forEach(tell);
  }

  /** Like the phone's native module, it hands over one character for each byte. */
  readonly loopbackServer: LoopbackServer = (port, accepted) => {
    this.listeners.set(port, (socket) =>
      accepted({
        listen: ({ data, closed }) =>
          socket.on('data', (bytes) => data(bytes.toString('latin1'))).on('close', closed),
        write: (bytes) => socket.write(bytes),
        close: () => socket.end(),
      }),
    );
    return () => this.listeners.delete(port);
  };

  private get devices() {
    const DeviceID = this.deviceId + 1;
    const Properties = {
      ConnectionType: this.connection,
      DeviceID,
      ProductID: 0x12a8,
      LocationID: 1,
      SerialNumber: '00008110-000A1B2C3D4E5F60',
    };
    return this.connection ? [{ MessageType: 'Attached', DeviceID, Properties }] : [];
  }

  private send(socket: Socket, tag: number, message: object) {
    const body = Buffer.from(build(message as never));
    return this.reply(
      socket,
      Buffer.concat([Buffer.from(Uint32Array.of(16 + body.length, 1, 8, tag).buffer), body]),
    );
  }

  protected read(socket: Socket, bytes: Buffer<ArrayBuffer>) {
    if (bytes.length < 16 || bytes.length < bytes.readUInt32LE(0)) return bytes;
    const tag = bytes.readUInt32LE(12);
    const { MessageType, DeviceID, PortNumber } = parse(bytes.toString('utf8', 16)) as Record<string, never>;
    const result = (Number: number) => this.send(socket, tag, { MessageType: 'Result', Number });
    const port = Buffer.from(Uint16Array.of(PortNumber).buffer).readUInt16BE();
    if (MessageType === 'ListDevices') void this.send(socket, tag, { DeviceList: this.devices });
    else if (MessageType === 'Listen') {
      void result(0);
      this.watchers.add(socket);
      for (const device of this.devices) void this.send(socket, 0, device);
    } else if (MessageType !== 'Connect') void result(1);
    else if (DeviceID !== this.devices[0]?.DeviceID) void result(2);
    else if (!this.listeners.has(port)) void result(3);
    else {
      this.onCable.add(socket.removeAllListeners('data'));
      void result(0).then(() => (this.listeners.get(port) ?? (() => socket.destroy()))(socket));
    }
    return Buffer.alloc(0);
  }
}
