import type { Dialer } from '@overmark/core/protocol/link';
import { readAdvertisement } from '@overmark/core/protocol/meeting-points';
import { hostSchema, MAX_PAIRING_HOSTS, portSchema } from '@overmark/core/protocol/pairing-link';

import { shareSearch, type Search } from './shared-search';
import { dialWebSockets, type SocketAddress } from './websocket';

/** Anyone on the network can write records, so a flood of them must not grow the list without end. */
const MAX_RECORDS = 200;

export interface ServiceRecord {
  readonly name: string;
  readonly addresses: readonly string[];
  readonly port: number;
  readonly txt: unknown;
}

export interface BrowseListener {
  found(record: ServiceRecord): void;
  lost(name: string): void;
  denied(): void;
}

/** The system's mDNS browser, searching for companions until the returned function is called. */
export type Browser = (listener: BrowseListener) => () => void;

export interface FoundComputer {
  /** A claim, which only the handshake proves. */
  readonly id: string;
  readonly name: string;
  readonly addresses: readonly SocketAddress[];
}

export interface Discovered {
  readonly computers: readonly FoundComputer[];
  /** The user has refused access to the local network. */
  readonly denied: boolean;
}

function toComputer({ addresses, port, txt }: ServiceRecord): FoundComputer | null {
  const claimed = readAdvertisement(txt);
  const hosts = addresses.filter((host) => hostSchema.safeParse(host).success).slice(0, MAX_PAIRING_HOSTS);
  if (!claimed || hosts.length === 0 || !portSchema.safeParse(port).success) return null;
  return { ...claimed, addresses: hosts.map((host) => ({ host, port })) };
}

/** One row for each id, with the addresses of all its records, so that a false record cannot hide the true one. */
function merge(records: Iterable<FoundComputer>): FoundComputer[] {
  const byId = new Map<string, FoundComputer>();
  for (const record of records) {
    const earlier = byId.get(record.id);
    byId.set(
      record.id,
      earlier ? { ...earlier, addresses: [...earlier.addresses, ...record.addresses] } : record,
    );
  }
  return [...byId.values()];
}

/** Makes the app's `discover`, which reports computers as they appear and go. */
export function discoveryOver(browse: Browser): Search<Discovered> {
  return shareSearch<Discovered>({ computers: [], denied: false }, (update) => {
    const records = new Map<string, FoundComputer>();
    return browse({
      found(record) {
        const computer = toComputer(record);
        if (!computer || (records.size >= MAX_RECORDS && !records.has(record.name))) return;
        records.set(record.name, computer);
        update({ computers: merge(records.values()), denied: false });
      },
      lost(name) {
        if (records.delete(name)) update({ computers: merge(records.values()) });
      },
      denied: () => update({ denied: true }),
    });
  });
}

/** Dials every address at which the computer with this id turns up. */
export function dialDiscovered(discover: Search<Discovered>, id: string): Dialer {
  return (offer) => {
    const dialled = new Map<string, () => void>();
    const stopSearching = discover(({ computers }) => {
      for (const address of computers.find((computer) => computer.id === id)?.addresses ?? []) {
        const where = `${address.host} ${address.port}`;
        if (!dialled.has(where)) dialled.set(where, dialWebSockets([address])(offer));
      }
    });
    return () => {
      stopSearching();
      for (const stop of dialled.values()) stop();
    };
  };
}
