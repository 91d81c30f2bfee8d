import { linkOverStream } from '@overmark/core/protocol/byte-stream';
import { GattStream } from '@overmark/core/protocol/gatt-stream';
import type { Dialer, Link } from '@overmark/core/protocol/link';
import { UNNAMED_COMPUTER } from '@overmark/core/protocol/meeting-points';
import { toName } from '@overmark/core/protocol/text';

import { shareSearch, type Search } from './shared-search';

/** A computer that quits says nothing: it only stops advertising. */
const UNHEARD_LIMIT_MS = 10_000;
const REDIAL_MS = 500;

export type RadioState = 'starting' | 'on' | 'off' | 'denied' | 'unsupported';

export interface ScanListener {
  state(state: RadioState): void;
  /** Called for every advertisement of the companion's service. */
  heard(peripheralId: string, name: string | undefined): void;
}

export interface ConnectionListener {
  notified(value: Uint8Array): void;
  disconnected(): void;
}

/** The phone's Bluetooth, as a central that knows only the companion's service. */
export interface Radio {
  /** Asks for permission if need be, and scans whenever the radio is on. */
  scan(listener: ScanListener): () => void;
  /** Connects and subscribes. Resolves with the bytes that one value holds at the agreed MTU. */
  connect(peripheralId: string, listener: ConnectionListener): Promise<number>;
  /** Resolves when the computer has acknowledged it. */
  write(peripheralId: string, value: Uint8Array): Promise<void>;
  /** Also calls off a connection that is still being made. */
  disconnect(peripheralId: string): Promise<void>;
}

export interface NearbyComputer {
  readonly peripheralId: string;
  readonly name: string;
}

export interface Nearby {
  readonly state: RadioState;
  readonly computers: readonly NearbyComputer[];
}

export class Bluetooth {
  readonly search: Search<Nearby>;
  /** The system has one connection to a computer, so a new link waits until the last has let go of it. */
  private readonly turns = new Map<string, Promise<void>>();

  constructor(private readonly radio: Radio) {
    this.search = shareSearch<Nearby>({ state: 'starting', computers: [] }, (update) => this.scan(update));
  }

  /** Connects to each nearby computer that `wanted` picks. The handshake then tells which is the right one. */
  dial(wanted: (computer: NearbyComputer) => boolean): Dialer {
    return (offer) => {
      const dialled = new Set<string>();
      const stopped = new AbortController();
      const stopSearching = this.search(({ computers }) => {
        for (const { peripheralId } of computers.filter(wanted)) {
          if (dialled.has(peripheralId)) continue;
          dialled.add(peripheralId);
          const turn = this.turns.get(peripheralId) ?? Promise.resolve();
          this.turns.set(
            peripheralId,
            turn.then(() => this.hold(peripheralId, offer, stopped.signal)),
          );
        }
      });
      return () => {
        stopSearching();
        stopped.abort();
      };
    };
  }

  private scan(update: (change: Partial<Nearby>) => void): () => void {
    const heard = new Map<string, { name: string; timer: ReturnType<typeof setTimeout> }>();
    const publish = (): void =>
      update({ computers: [...heard].map(([peripheralId, { name }]) => ({ peripheralId, name })) });
    const forgetAll = (): void => {
      for (const { timer } of heard.values()) clearTimeout(timer);
      heard.clear();
    };
    const stop = this.radio.scan({
      state(state) {
        if (state !== 'on') forgetAll();
        update({ state });
        publish();
      },
      heard(peripheralId, advertised) {
        const before = heard.get(peripheralId);
        if (before) clearTimeout(before.timer);
        // The name comes in a packet of its own, which is often missed.
        const name = toName(advertised ?? '', before?.name ?? UNNAMED_COMPUTER);
        const timer = setTimeout(() => heard.delete(peripheralId) && publish(), UNHEARD_LIMIT_MS);
        heard.set(peripheralId, { name, timer });
        if (name !== before?.name) publish();
      },
    });
    return () => {
      stop();
      forgetAll();
    };
  }

  /** Offers one link, and resolves once it has ended. Android's first try at a connection often fails. */
  private async hold(peripheralId: string, offer: (link: Link) => void, stopped: AbortSignal): Promise<void> {
    while (!stopped.aborted) {
      const offered = await this.connect(peripheralId, offer, stopped);
      await this.radio.disconnect(peripheralId).catch(() => undefined);
      if (offered) return;
      await new Promise((resolve) => setTimeout(resolve, REDIAL_MS));
    }
  }

  /** Resolves with false if no link came of it, and with true when the link is over. */
  private connect(peripheralId: string, offer: (link: Link) => void, stopped: AbortSignal): Promise<boolean> {
    return new Promise((resolve) => {
      let stream: GattStream | null = null;
      let abandoned = false;
      const abandon = (): void => {
        if (stream) return;
        abandoned = true;
        resolve(false);
      };
      stopped.addEventListener('abort', abandon);
      const listener: ConnectionListener = {
        notified: (value) => stream?.receive(value),
        disconnected: () => (stream ? stream.end() : abandon()),
      };
      this.radio.connect(peripheralId, listener).then((valueBytes) => {
        if (abandoned) return;
        stream = GattStream.open(Math.floor(Math.random() * 256), {
          valueBytes,
          send: (value) => this.radio.write(peripheralId, value),
          finished: () => resolve(true),
        });
        offer(linkOverStream(stream, 'bluetooth'));
      }, abandon);
    });
  }
}
