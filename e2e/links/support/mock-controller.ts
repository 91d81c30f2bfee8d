// Two Bluetooth controllers on serial ports, in range of each other: the companion's bleno on one, noble as
// the phone on the other. Everything above HCI (L2CAP, ATT, GATT) is the libraries' own.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { GATT } from '@overmark/core/protocol/meeting-points';
import type { Radio } from '../../../apps/phone/src/api/links/bluetooth';
import { until } from '../../support/until';
import { throttle } from './air';

const COMMAND = 1;
const ACL = 2;
const HANDLE = [0x40, 0];
const ADDRESS = [6, 5, 4, 3, 2, 1];
/** The local version, the address and the LE buffer size. Every other command returns zeros. */
const ANSWERS = { 0x1001: [9, 0, 0, 9, 0xff, 0xff, 0, 0], 0x1009: ADDRESS, 0x2002: [251, 0, 16] };

function serialPort(path: string, packet: (bytes: Buffer) => void) {
  const socat = spawn('socat', [`PTY,link=${path},rawer`, 'STDIO']);
  socat.stdin.on('error', () => undefined);
  let unread = Buffer.alloc(0);
  socat.stdout.on('data', (data) => {
    unread = Buffer.concat([unread, data]);
    while (unread.length >= (unread[0] === COMMAND ? 4 : 5)) {
      const length = unread[0] === COMMAND ? 4 + unread[3]! : 5 + unread.readUInt16LE(3);
      if (unread.length < length) return;
      packet(unread.subarray(0, length));
      unread = unread.subarray(length);
    }
  });
  const write = (bytes: Buffer) => socat.stdin.write(bytes);
  const event = (code: number, ...fields: number[]) => write(Buffer.of(4, code, fields.length, ...fields));
  return { path, write, event, cross: throttle(), stop: () => socat.kill() };
}

export async function startMockControllers(folder: string) {
  const air = { mtu: 23, largestValue: 0 };
  let advertisement: number[] = [];
  let scanResponse: number[] = [];
  let advertising = false;
  let scanning = false;

  function received(from: typeof computer, to: typeof computer, bytes: Buffer) {
    if (bytes[0] === ACL) {
      const [, , flags, , , , , , , operation] = bytes;
      const isFirst = (flags! & 0x30) !== 0x10;
      if (isFirst) bytes[2] = 0x20;
      // Both sides' offers in the MTU exchange are cut down to the one under test.
      if (isFirst && (operation === 2 || operation === 3)) bytes.writeUInt16LE(air.mtu, 10);
      const valueBytes =
        isFirst && (operation === 0x12 || operation === 0x1b) ? bytes.readUInt16LE(5) - 3 : 0;
      air.largestValue = Math.max(air.largestValue, valueBytes);
      return void from.cross(valueBytes).then(() => {
        to.write(bytes);
        from.event(0x13, 1, ...HANDLE, 1, 0);
      });
    }
    const opcode = bytes.readUInt16LE(1);
    const [, low, high, , first, ...rest] = bytes;
    if (opcode === 0x200d || opcode === 0x0406) {
      from.event(0x0f, 0, 1, low!, high!);
      for (const side of [phone, computer]) {
        if (opcode === 0x0406) side.event(0x05, 0, ...HANDLE, 0x13);
        else
          side.event(0x3e, 1, 0, ...HANDLE, Number(side === computer), 0, ...ADDRESS, 12, 0, 0, 0, 42, 0, 0);
      }
      return;
    }
    if (opcode === 0x2008) advertisement = rest.slice(0, first);
    if (opcode === 0x2009) scanResponse = rest.slice(0, first);
    if (opcode === 0x200a) advertising = first === 1;
    if (opcode === 0x200c) scanning = first === 1;
    from.event(0x0e, 1, low!, high!, 0, ...(opcode === 0x0c03 ? [] : (ANSWERS[opcode] ?? Array(8).fill(0))));
  }

  const computer = serialPort(join(folder, 'computer-hci'), (bytes) => received(computer, phone, bytes));
  const phone = serialPort(join(folder, 'phone-hci'), (bytes) => received(phone, computer, bytes));
  const beacon = setInterval(() => {
    if (!advertising || !scanning) return;
    for (const [kind, data] of [
      [0, advertisement],
      [4, scanResponse],
    ] as const)
      phone.event(0x3e, 2, 1, kind, 0, ...ADDRESS, data.length, ...data, 0xc0);
  }, 100);
  await until('the serial ports', () => existsSync(computer.path) && existsSync(phone.path));

  // Set before the import, so that noble never looks for a real adapter.
  process.env.BLUETOOTH_HCI_SOCKET_UART_PORT = phone.path;
  const { default: noble } = await import('@stoprocent/noble');
  await noble.waitForPoweredOnAsync(30_000);
  const bare = (uuid: string) => uuid.replaceAll('-', '');
  const peripherals = new Map();
  let toComputer;
  const radio: Radio = {
    scan({ state, heard }) {
      const discovered = (peripheral) => {
        peripherals.set(peripheral.id, peripheral);
        heard(peripheral.id, peripheral.advertisement.localName);
      };
      noble.on('discover', discovered).startScanning([bare(GATT.service)], true);
      state('on');
      return () => noble.removeListener('discover', discovered).stopScanning();
    },
    async connect(id, { notified, disconnected }) {
      const peripheral = peripherals.get(id);
      await peripheral.connectAsync();
      peripheral.once('disconnect', disconnected);
      const { characteristics } = await peripheral.discoverAllServicesAndCharacteristicsAsync();
      const find = (uuid: string) => characteristics.find((found) => found.uuid === bare(uuid));
      toComputer = find(GATT.toComputer);
      await find(GATT.toPhone).on('data', notified).subscribeAsync();
      return peripheral.mtu - 3;
    },
    write: (_id, value) => toComputer.writeAsync(Buffer.from(value), false),
    disconnect: (id) => peripherals.get(id).disconnectAsync(),
  };

  return Object.assign(air, {
    radio,
    env: { BLUETOOTH_HCI_SOCKET_UART_PORT: computer.path },
    stop() {
      clearInterval(beacon);
      noble.stop();
      for (const side of [computer, phone]) side.stop();
    },
  });
}
