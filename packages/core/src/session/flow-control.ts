import type { Transport } from '../protocol/link';
import type { Clock } from '../time/clock';

/** Ink always goes before bulk, and has an allowance of its own that bulk cannot use up. */
export type Lane = 'ink' | 'bulk';

/** About a seventh of a second at Bluetooth's worst rate. Points that wait share the next message. */
const BLUETOOTH_WINDOW_BYTES = 384;
const INK_WINDOW_BYTES = 16 * 1024;
const FIRST_BULK_WINDOW_BYTES = 64 * 1024;
const SMALLEST_BULK_WINDOW_BYTES = 8 * 1024;
/** Bulk may keep other messages waiting about this long, on top of the link's own round trip. */
const TOLERATED_DELAY_MS = 100;

/** Bounds what is sent but not yet acknowledged, so that a slow link never builds up delay. */
export class FlowControl {
  private readonly inFlight: { number: number; lane: Lane; bytes: number; sentAt: number }[] = [];
  private readonly bytes: Record<Lane, number> = { ink: 0, bulk: 0 };
  private bulkWindow = FIRST_BULK_WINDOW_BYTES;
  private quickestMs = Infinity;

  constructor(
    private readonly clock: Clock,
    private readonly transport: Transport,
    private readonly largestBulkWindow: number,
  ) {}

  hasRoom(lane: Lane): boolean {
    if (this.transport === 'bluetooth') return this.bytes[lane] < BLUETOOTH_WINDOW_BYTES;
    return this.bytes[lane] < (lane === 'ink' ? INK_WINDOW_BYTES : this.bulkWindow);
  }

  sent(number: number, lane: Lane, bytes: number): void {
    this.inFlight.push({ number, lane, bytes, sentAt: this.clock.now() });
    this.bytes[lane] += bytes;
  }

  acknowledged(count: number): void {
    for (let packet = this.inFlight[0]; packet && packet.number <= count; packet = this.inFlight[0]) {
      this.inFlight.shift();
      this.bytes[packet.lane] -= packet.bytes;
      const roundTripMs = this.clock.now() - packet.sentAt;
      this.quickestMs = Math.min(this.quickestMs, roundTripMs);
      if (packet.lane !== 'bulk') continue;
      this.bulkWindow =
        roundTripMs < this.quickestMs + TOLERATED_DELAY_MS
          ? Math.min(this.largestBulkWindow, this.bulkWindow + packet.bytes)
          : Math.max(SMALLEST_BULK_WINDOW_BYTES, this.bulkWindow / 2);
    }
  }
}
