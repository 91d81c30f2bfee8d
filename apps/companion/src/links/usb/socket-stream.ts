import type { Socket } from 'node:net';
import type { ByteStream } from '@overmark/core/protocol/byte-stream';

const LINGER_MS = 1000;

export function streamOverSocket(socket: Socket): ByteStream {
  return {
    listen({ data, closed }) {
      socket.on('data', data).on('close', closed).resume();
    },
    write: (bytes) => socket.write(bytes),
    close() {
      socket.end();
      // A phone whose app is suspended never closes its half.
      setTimeout(() => socket.destroy(), LINGER_MS).unref();
    },
  };
}
