import { concatBytes } from '@noble/hashes/utils.js';
import { linkOverStream, type ByteStream, type StreamListener } from './byte-stream';
import type { Link } from './link';

/** Set in the first byte of the phone's first value. The other seven bits are the stream's tag. */
const OPENING = 0x80;
const LONGEST_ATT_VALUE = 512;

/** One direction of one Bluetooth connection. */
export interface ValueSender {
  /** The agreed MTU less ATT's three bytes. */
  readonly valueBytes: number;
  /** Resolves when the next value may follow. */
  send(value: Uint8Array): Promise<void>;
  /** The stream is over, and nothing more will be sent. */
  finished?(): void;
}

/**
 * A byte stream in GATT values, each led by a tag that the phone picked; a tag alone closes it. Tags are
 * needed because BlueZ notifies every subscriber at once, and because a Mac cannot hang up on a phone.
 */
export class GattStream implements ByteStream {
  readonly tag: number;
  private listener: StreamListener | null = null;
  private unsent: Uint8Array = new Uint8Array();
  private sending = false;
  private state: 'open' | 'closing' | 'closed' = 'open';

  private constructor(
    private lead: number,
    private readonly sender: ValueSender,
  ) {
    this.tag = lead & ~OPENING;
  }

  static open(randomByte: number, sender: ValueSender): GattStream {
    return new GattStream(randomByte | OPENING, sender);
  }

  /** Null unless `value` is the first of a stream. */
  static answer(value: Uint8Array, sender: ValueSender): GattStream | null {
    const [lead = 0] = value;
    return lead & OPENING && value.length > 1 ? new GattStream(lead & ~OPENING, sender) : null;
  }

  listen(listener: StreamListener): void {
    this.listener = listener;
  }

  write(bytes: Uint8Array): void {
    if (this.state !== 'open') return;
    this.unsent = concatBytes(this.unsent, bytes);
    void this.drain();
  }

  close(): void {
    if (this.state !== 'open') return;
    this.state = 'closing';
    void this.drain();
  }

  receive(value: Uint8Array): void {
    const [lead] = value;
    if (this.state === 'closed' || lead === undefined || (lead & ~OPENING) !== this.tag) return;
    if (value.length === 1) this.end();
    else this.listener?.data(value.subarray(1));
  }

  /** Ends the stream with no goodbye, as when the connection has dropped. */
  end(): void {
    if (this.state === 'closed') return;
    this.state = 'closed';
    this.sender.finished?.();
    this.listener?.closed();
  }

  /** Whatever is written while one value is on its way shares the next, so a slow radio sends full ones. */
  private async drain(): Promise<void> {
    if (this.sending) return;
    this.sending = true;
    const room = Math.min(this.sender.valueBytes, LONGEST_ATT_VALUE) - 1;
    try {
      while (this.state === 'closing' || (this.state === 'open' && this.unsent.length > 0)) {
        const value = concatBytes(Uint8Array.of(this.lead), this.unsent.subarray(0, room));
        this.unsent = this.unsent.subarray(room);
        this.lead = this.tag;
        await this.sender.send(value);
        if (value.length === 1) this.end();
      }
    } catch {
      this.end();
    }
    this.sending = false;
  }
}

/** The companion's end: sorts the values that phones write into one link for each phone. */
export class GattLinks {
  private readonly streams = new Map<string, GattStream>();

  constructor(private readonly accept: (link: Link) => void) {}

  written(phone: string, value: Uint8Array, reply: ValueSender): void {
    const fresh = GattStream.answer(value, {
      ...reply,
      finished: () => {
        if (this.streams.get(phone) === fresh) this.streams.delete(phone);
      },
    });
    if (fresh) {
      this.left(phone);
      // The newcomer hears nothing, and tries again with another tag.
      if ([...this.streams.values()].some(({ tag }) => tag === fresh.tag)) return;
      this.streams.set(phone, fresh);
      this.accept(linkOverStream(fresh, 'bluetooth'));
    }
    this.streams.get(phone)?.receive(value);
  }

  left(phone: string): void {
    this.streams.get(phone)?.end();
  }

  endAll(): void {
    for (const stream of this.streams.values()) stream.end();
  }
}
