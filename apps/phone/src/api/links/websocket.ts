import type { Dialer, Link, Transport } from '@overmark/core/protocol/link';
import { hostInUrl } from '@overmark/core/protocol/pairing-link';

export interface SocketAddress {
  readonly host: string;
  readonly port: number;
}

function linkOver(socket: WebSocket, transport: Transport, address: SocketAddress): Link {
  return {
    transport,
    address,
    listen(listener) {
      socket.onclose = () => listener.closed();
      socket.onmessage = ({ data }: MessageEvent<string | ArrayBuffer>) =>
        typeof data === 'string' ? listener.piece(data) : listener.message(new Uint8Array(data));
    },
    send(packet) {
      if (socket.readyState === WebSocket.OPEN) socket.send(packet as Uint8Array<ArrayBuffer>);
    },
    sendPiece() {
      throw new Error('Only the companion sends pictures.');
    },
    close() {
      socket.onclose = socket.onmessage = null;
      socket.close();
    },
  };
}

/** Opens a socket to every address at once, and offers each one that answers. */
export function dialWebSockets(addresses: readonly SocketAddress[], transport: Transport = 'wifi'): Dialer {
  return (offer) => {
    const opening = new Set<WebSocket>();
    for (const address of addresses) {
      const socket = new WebSocket(`ws://${hostInUrl(address.host)}:${address.port}/`);
      socket.binaryType = 'arraybuffer';
      opening.add(socket);
      socket.onopen = () => {
        // Android ignores `close` on a socket that is still opening, so a late one is closed here.
        if (opening.delete(socket)) offer(linkOver(socket, transport, address));
        else socket.close();
      };
    }
    return () => {
      for (const socket of opening) socket.close();
      opening.clear();
    };
  };
}
