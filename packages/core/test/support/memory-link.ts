import type { Link, LinkListener, Transport } from '../../src/protocol/link';
import type { Clock } from '../../src/time/clock';

type Side = 'phone' | 'host';

export interface WireOptions {
  transport?: Transport;
  delayMs?: number;
  bytesPerSecond?: number;
  /** The phone's address, as the companion sees it. */
  host?: string;
}

/** Two ends of an ordered link, with the faults that real ones have. */
export class Wire {
  readonly phone: Link;
  readonly host: Link;
  /** Every packet that was sent, as an eavesdropper would record it. */
  readonly recorded: { from: Side; packet: Uint8Array }[] = [];
  delayMs: number;
  /** Turns each packet into those that arrive in its place. */
  meddle: (packet: Uint8Array, from: Side) => Uint8Array[] = (packet) => [packet];
  private readonly listeners: Partial<Record<Side, LinkListener>> = {};
  private readonly open = { phone: true, host: true };
  private readonly deaf = { phone: false, host: false };
  private readonly sendingUntil = { phone: 0, host: 0 };
  private readonly onTheWay = { phone: [] as (() => void)[], host: [] as (() => void)[] };

  constructor(
    private readonly clock: Clock,
    private readonly options: WireOptions = {},
  ) {
    this.delayMs = options.delayMs ?? 0;
    this.phone = this.end('phone', 'host', { host: '192.0.2.1', port: 4747 });
    this.host = this.end('host', 'phone', { host: options.host ?? '192.0.2.2', port: 50_000 });
  }

  get isOpen() {
    return this.open.phone && this.open.host;
  }

  /** Nothing more arrives at these sides, and they are not told. */
  silence(...sides: Side[]) {
    for (const side of sides.length > 0 ? sides : (['phone', 'host'] as const)) this.deaf[side] = true;
  }

  /** Holds up everything sent from now on, for this long. */
  stall(ms: number) {
    this.sendingUntil.phone = this.sendingUntil.host = this.clock.now() + ms;
  }

  /** Loses what is on its way, and both sides hear of it. */
  cut() {
    this.silence();
    this.closeAt('phone');
    this.closeAt('host');
  }

  private closeAt(side: Side) {
    if (!this.open[side]) return;
    this.open[side] = false;
    this.listeners[side]?.closed();
  }

  private carry(to: Side, bytes: number, arrive: () => void) {
    const now = this.clock.now();
    const sendingMs = (1000 * bytes) / (this.options.bytesPerSecond ?? Infinity);
    this.sendingUntil[to] = Math.max(now, this.sendingUntil[to]) + sendingMs;
    // Each timer delivers the oldest packet, so a change of delay cannot reorder them.
    this.onTheWay[to].push(arrive);
    this.clock.after(this.sendingUntil[to] - now + this.delayMs, () => {
      const oldest = this.onTheWay[to].shift()!;
      if (this.open[to] && !this.deaf[to]) oldest();
    });
  }

  private end(from: Side, to: Side, address: Link['address']): Link {
    const transport = this.options.transport ?? 'wifi';
    const sender = (kind: 'message' | 'piece') => (sent: Uint8Array) => {
      if (!this.open[from]) return;
      this.recorded.push({ from, packet: sent });
      for (const packet of this.meddle(sent, from))
        this.carry(to, packet.length, () => this.listeners[to]?.[kind](packet));
    };
    return {
      transport,
      address: transport === 'wifi' ? address : undefined,
      listen: (listener) => (this.listeners[from] = listener),
      send: sender('message'),
      sendPiece: sender('piece'),
      close: () => {
        if (this.open[from]) this.carry(to, 0, () => this.closeAt(to));
        this.open[from] = false;
      },
    };
  }
}
