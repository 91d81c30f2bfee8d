import type { Transport } from '@overmark/core/protocol/link';
import type { Target } from '@overmark/core/session/phone/attempt';

import { dialWebSockets } from './links/websocket';

/** A computer whose key is known, from its QR code or an earlier pairing. */
export interface KnownComputer {
  readonly id: string;
  readonly key: string;
  readonly name: string;
  /** Most likely first. None, and no port, if it was only ever reached by cable or Bluetooth. */
  readonly hosts: readonly string[];
  readonly port: number | null;
  readonly lastTransport?: Transport;
}

/** Every way that may lead to a known computer. */
export function reach({ key, hosts, port }: KnownComputer): Target {
  return { key, dial: dialWebSockets(port === null ? [] : hosts.map((host) => ({ host, port }))) };
}
