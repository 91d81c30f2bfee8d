export type Transport = 'usb' | 'wifi' | 'bluetooth';

/** Bytes, or the same bytes as base64 text: a phone hands text to native code without looping over it. */
export type Binary = Uint8Array | string;

export interface LinkListener {
  message(packet: Uint8Array): void;
  /** A piece of a live-view picture. Only the companion sends these. */
  piece(packet: Binary): void;
  /** Some bytes of a packet arrived, so a slow link is not taken for a dead one. */
  heard(): void;
  /** The packet on its way is larger than `maxPacketBytes`; nothing more can be read. */
  oversized(): void;
  /** Called once, unless this side closed the link first. */
  closed(): void;
  /** Asked before a packet is buffered, because the limit is far lower before approval. */
  maxPacketBytes(): number;
}

/** An open, ordered, reliable and untrusted pipe for packets: a WebSocket or a framed byte stream. */
export interface Link {
  readonly transport: Transport;
  /** The other end, where it has a network address. */
  readonly address?: { readonly host: string; readonly port: number };
  listen(listener: LinkListener): void;
  send(packet: Uint8Array): void;
  sendPiece(packet: Uint8Array): void;
  /** Delivers what was already sent where it can, then closes. A WebSocket passes `reason` on in clear. */
  close(reason?: string): void;
}

/**
 * One try at reaching a computer: offers each link as it opens, until the returned function is called.
 * That function stops the search; links already offered belong to whoever took them.
 */
export type Dialer = (offer: (link: Link) => void) => () => void;
