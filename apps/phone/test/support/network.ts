import { afterEach } from '@jest/globals';
import type { Link } from '@overmark/core/protocol/link';
import { formatPairingLink } from '@overmark/core/protocol/pairing-link';
import type { FakeCompanion } from '@overmark/core/testing/fake-companion';
import { Buffer } from 'node:buffer';

/** Who answers at each "host:port". Any other address stays silent, as one behind a firewall does. */
export const listening = new Map<string, FakeCompanion>();
export const dialled: string[] = [];

class StandInSocket {
  static readonly OPEN = 1;
  readyState = 0;
  onopen?: () => void;
  onclose?: () => void;
  onmessage?: (event: { data: string | ArrayBuffer }) => void;
  private link?: Link;
  private readonly stopDialling?: () => void;

  constructor(url: string) {
    const address = /^ws:\/\/(.*)\/$/.exec(url)![1]!;
    dialled.push(address);
    this.stopDialling = listening.get(address)?.dial((link) => {
      this.link = link;
      this.readyState = StandInSocket.OPEN;
      link.listen({
        message: (packet) => this.onmessage?.({ data: Uint8Array.from(packet).buffer }),
        piece: (packet) => this.onmessage?.({ data: Buffer.from(packet).toString('base64') }),
        closed: () => this.onclose?.(),
        heard() {},
        oversized() {},
        maxPacketBytes: () => Infinity,
      });
      this.onopen?.();
    });
  }

  send(packet: Uint8Array) {
    this.link!.send(packet);
  }

  close() {
    this.readyState = 3;
    this.stopDialling?.();
    this.link?.close();
  }
}

Object.assign(globalThis, { WebSocket: StandInSocket });

afterEach(() => {
  listening.clear();
  dialled.length = 0;
});

/** Puts a companion on the network, at the last of `hosts`, and gives the text of its QR code. */
export function listen(companion: FakeCompanion, hosts = ['192.0.2.1'], port = 4747) {
  listening.set(`${hosts.at(-1)}:${port}`, companion);
  return formatPairingLink({ id: companion.id, key: companion.key, name: companion.name, hosts, port });
}
