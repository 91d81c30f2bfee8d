import { PassThrough } from 'node:stream';
import fc from 'fast-check';
import { build } from 'plist';
import { describe, expect, test, vi } from 'vitest';
import { listAddresses, localAddresses } from '../src/links/addresses';
import { fitBytes } from '../src/links/transport';
import { startTransports, TRANSPORTS } from '../src/links/transports';
import { MAX_REPLY_BYTES, readReply } from '../src/links/usb/usbmux-client';

const SEEDED = { seed: 6, numRuns: 400 };

describe('addresses', () => {
  const on = (address: string, mac = 'a4:83:e7:01:02:03') => [
    { address, mac, family: 'IPv4', internal: address.startsWith('127.') },
  ];
  const ranked = (interfaces, host = '0.0.0.0') =>
    localAddresses(host, interfaces).map((it) => it.interfaceName);

  test.each([
    { wlp3s0: on('10.20.0.7'), enp0s31f6: on('192.168.1.5'), wg0: on('10.8.0.2'), docker0: on('172.17.0.1') },
    {
      en0: on('172.20.10.2'),
      en7: on('169.254.3.4'),
      utun4: on('100.64.0.3'),
      bridge100: on('192.168.64.1'),
    },
    {
      'Wi-Fi': on('192.168.1.5'),
      Ethernet: on('10.0.0.5'),
      'Some company': on('10.9.0.2', '00:00:00:00:00:00'),
      'Ethernet 2': on('192.168.56.1', '0a:00:27:00:00:05'),
    },
  ])('the real LAN comes first, and VPNs and containers last: %#', (interfaces) => {
    const reversed = Object.fromEntries(Object.entries({ ...interfaces, lo: on('127.0.0.1') }).reverse());
    expect(ranked(reversed)).toEqual(Object.keys(interfaces));
  });

  test('--host narrows them to one', () => {
    expect(ranked({ wlan0: on('10.0.0.2'), eth0: on('10.0.1.2') }, '10.0.1.2')).toEqual(['eth0']);
    expect(listAddresses('127.0.0.1')).toEqual(['127.0.0.1']);
  });
});

describe('starting the transports', () => {
  const options = { port: 1, id: 'id', name: 'Lecture hall PC', accept: () => undefined };
  const standIn = (run) =>
    Object.values(TRANSPORTS).map((it) =>
      vi
        .spyOn(it, 'load')
        .mockClear()
        .mockResolvedValue({ run } as never),
    );

  test('nothing is even loaded under --host 127.0.0.1', async () => {
    const loads = standIn(expect.unreachable);
    const { status, stop } = startTransports({ ...options, host: '127.0.0.1' });
    await stop();
    for (const load of loads) expect(load).not.toHaveBeenCalled();
    expect(status.getState().bluetooth).toMatchObject({
      ready: false,
      text: expect.stringContaining('--host 127.0.0.1'),
    });
  });

  test('one that fails says why and leaves the rest working, and one that hangs does not stop quitting', async () => {
    const [wifi] = standIn(({ report }) => new Promise(() => report({ ready: true, text: 'Ready.' })));
    wifi!.mockRejectedValue(new Error('port 5353 is taken'));
    const { status, stop } = startTransports({ ...options, host: '0.0.0.0' });
    const texts = () => Object.values(status.getState()).map(({ text }) => text);
    await expect
      .poll(texts)
      .toEqual(['Could not be started: port 5353 is taken', 'Ready.', 'Ready.', 'Ready.']);
    await stop();
  });

  test('an advertised name is cut between characters', () => {
    expect([fitBytes('講義室のPC', 10), fitBytes('a😀', 4), fitBytes('PC', 26)]).toEqual([
      '講義室',
      'a',
      'PC',
    ]);
  });
});

describe('usbmuxd’s replies', () => {
  const header = (length: number) => Buffer.from(Uint32Array.of(16 + length, 1, 8, 1).buffer);
  const attached = { MessageType: 'Attached', DeviceID: 7, Properties: { ConnectionType: 'USB' } };
  const body = Buffer.from(build(attached));
  const valid = Buffer.concat([header(body.length), body]);

  function arriving(bytes: Buffer, step = bytes.length || 1) {
    const stream = new PassThrough();
    const next = (offset: number) =>
      offset >= bytes.length
        ? stream.end()
        : (stream.write(bytes.subarray(offset, offset + step)), setImmediate(next, offset + step));
    next(0);
    return stream;
  }

  test.each([1, 7, 16, 17, 9999])(
    'one that comes %i bytes at a time is read, and what follows is left',
    async (step) => {
      const stream = arriving(Buffer.concat([valid, Buffer.from('the phone')]), step);
      expect(await readReply(stream)).toEqual(attached);
      expect((await stream.toArray()).join('')).toBe('the phone');
    },
  );

  test('an oversized one is refused from its header alone', async () => {
    const stream = new PassThrough();
    stream.write(header(MAX_REPLY_BYTES + 1));
    await expect(readReply(stream)).rejects.toThrow('not a reply');
  });

  test('a damaged or cut one gives a checked reply or an error, and never a hang', async () => {
    // The XML parser prints its complaints.
    for (const level of ['error', 'warn'] as const) vi.spyOn(console, level).mockReturnValue();
    const damage = fc.array(fc.tuple(fc.nat(valid.length - 1), fc.nat(255)), { maxLength: 4 });
    const kept = fc.oneof(fc.constant(valid.length), fc.nat(valid.length));
    const property = fc.asyncProperty(
      damage,
      kept,
      fc.integer({ min: 20, max: 500 }),
      async (changes, length, step) => {
        const bytes = Buffer.from(valid);
        for (const [index, byte] of changes) bytes[index] = byte;
        const outcome = await readReply(arriving(bytes.subarray(0, length), step)).catch((error) => error);
        if (changes.length === 0 && length === valid.length) expect(outcome).toEqual(attached);
        else expect(outcome instanceof Error || Number.isInteger(outcome.DeviceID ?? 0)).toBe(true);
      },
    );
    await fc.assert(property, SEEDED);
  });
});
