import type { Dialer, Transport } from '@overmark/core/protocol/link';
import type { Target } from '@overmark/core/session/phone/attempt';

import type { Bluetooth, NearbyComputer } from './bluetooth';
import { after, race } from './dialers';
import { dialDiscovered, type Discovered, type FoundComputer } from './discovery';
import type { Search } from './shared-search';
import { dialWebSockets, type SocketAddress } from './websocket';

/** A scan, a connection and a handshake at twenty bytes a time take longer than the usual five seconds. */
const BLUETOOTH_REACH_LIMIT_MS = 15_000;
/** Long enough for the companion's next knock. Someone who chose the cable may have had a poor Wi-Fi. */
const CABLE_HEAD_START_MS = 600;

/** What this build of the app has. Expo Go and the web lack most of it. */
export interface Means {
  readonly discover: Search<Discovered> | null;
  readonly cable: Dialer | null;
  readonly bluetooth: Bluetooth | null;
}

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

const overNetwork = ({ discover }: Means, id: string, addresses: readonly SocketAddress[]): Dialer =>
  race(dialWebSockets(addresses), discover && dialDiscovered(discover, id));

/** Races its last addresses, a search for its id, the cable, and Bluetooth if that is how it was last reached. */
export function routesToKnown(means: Means, { id, key, hosts, port, lastTransport }: KnownComputer): Target {
  const network = overNetwork(means, id, port === null ? [] : hosts.map((host) => ({ host, port })));
  // A computer changes its Bluetooth address, and may advertise no name, so every one nearby is asked.
  const bluetooth = lastTransport === 'bluetooth' && means.bluetooth?.dial(() => true);
  return {
    key,
    dial: race(
      lastTransport === 'usb' ? after(CABLE_HEAD_START_MS, network) : network,
      means.cable,
      bluetooth ?? null,
    ),
    reachLimitMs: bluetooth ? BLUETOOTH_REACH_LIMIT_MS : undefined,
  };
}

export function routesToFound(means: Means, { id, addresses }: FoundComputer): Target {
  return { id, dial: race(overNetwork(means, id, addresses), means.cable) };
}

export function routeToNearby(bluetooth: Bluetooth, picked: NearbyComputer): Target {
  let hasAnswered = false;
  const dial = bluetooth.dial(
    ({ peripheralId, name }) => peripheralId === picked.peripheralId || (hasAnswered && name === picked.name),
  );
  return {
    // A namesake is tried only after the one that was tapped has answered, for when its address changes.
    dial: (offer) =>
      dial((link) => {
        hasAnswered = true;
        offer(link);
      }),
    reachLimitMs: BLUETOOTH_REACH_LIMIT_MS,
  };
}
