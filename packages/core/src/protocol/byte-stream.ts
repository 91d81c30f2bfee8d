import { concatBytes } from '@noble/hashes/utils.js';
import type { Link, LinkListener, Transport } from './link';

// Present in Node, browsers and Hermes; the core is compiled without the types of any of them.
declare function btoa(characters: string): string;

/** Bytes, or one character for each byte, which a phone can cut and join without looping over them. */
export type Chunk = Uint8Array | string;

export interface StreamListener {
  /** One stream delivers only one kind of chunk. */
  data(chunk: Chunk): void;
  closed(): void;
}

/** An ordered, reliable pipe that keeps no packet boundaries: an iPhone's cable, or Bluetooth. */
export interface ByteStream {
  listen(listener: StreamListener): void;
  write(bytes: Uint8Array): void;
  /** Delivers what was already written where it can, then closes. */
  close(): void;
}

const MAX_HEADER_BYTES = 4;

/** A frame is a varint of twice the packet's length, plus one for a piece of a picture, and then the packet. */
function frame(packet: Uint8Array, isPiece: boolean): Uint8Array {
  const header: number[] = [];
  let rest = packet.length * 2 + Number(isPiece);
  for (; rest > 0x7f; rest >>>= 7) header.push((rest & 0x7f) | 0x80);
  return concatBytes(Uint8Array.of(...header, rest), packet);
}

const byteAt = (chunk: Chunk, index: number): number =>
  typeof chunk === 'string' ? chunk.charCodeAt(index) : (chunk[index] ?? 0);

class FrameReader {
  stopped = false;
  private header = 0;
  private headerBytes = 0;
  /** Null until the header is whole. */
  private body: Chunk | null = null;
  private filled = 0;

  constructor(private readonly listener: LinkListener) {}

  read(chunk: Chunk): void {
    if (!this.stopped) this.listener.heard();
    let offset = 0;
    while (offset < chunk.length && !this.stopped) {
      if (this.body === null) this.readHeader(chunk, offset++);
      if (this.body === null) continue;
      const length = this.header >>> 1;
      const end = Math.min(chunk.length, offset + length - this.filled);
      if (typeof this.body === 'string') this.body += chunk.slice(offset, end);
      else this.body.set((chunk as Uint8Array).subarray(offset, end), this.filled);
      this.filled += end - offset;
      offset = end;
      if (this.filled === length) this.deliver(this.body);
    }
  }

  private readHeader(chunk: Chunk, offset: number): void {
    const byte = byteAt(chunk, offset);
    const continues = byte > 0x7f;
    this.header |= (byte & 0x7f) << (7 * this.headerBytes++);
    const length = this.header >>> 1;
    if (length > this.listener.maxPacketBytes() || (continues && this.headerBytes === MAX_HEADER_BYTES)) {
      this.stopped = true;
      this.listener.oversized();
    } else if (!continues) {
      this.body = typeof chunk === 'string' ? '' : new Uint8Array(length);
    }
  }

  private deliver(body: Chunk): void {
    const isPiece = (this.header & 1) === 1;
    this.header = this.headerBytes = this.filled = 0;
    this.body = null;
    if (isPiece) this.listener.piece(typeof body === 'string' ? btoa(body) : body);
    else if (typeof body !== 'string') this.listener.message(body);
    else this.listener.message(Uint8Array.from(body, (character) => character.charCodeAt(0)));
  }
}

export function linkOverStream(stream: ByteStream, transport: Transport): Link {
  let reader: FrameReader | null = null;
  let open = true;
  const shut = (): boolean => {
    const wasOpen = open;
    open = false;
    if (reader) reader.stopped = true;
    return wasOpen;
  };
  return {
    transport,
    listen(listener) {
      const frames = new FrameReader(listener);
      reader = frames;
      stream.listen({
        data: (chunk) => frames.read(chunk),
        closed() {
          if (shut()) listener.closed();
        },
      });
    },
    send(packet) {
      if (open) stream.write(frame(packet, false));
    },
    sendPiece(packet) {
      if (open) stream.write(frame(packet, true));
    },
    close() {
      if (shut()) stream.close();
    },
  };
}
