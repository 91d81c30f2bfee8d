import type { ByteStream } from '@overmark/core/protocol/byte-stream';
import { base64 } from '@scure/base';
import { NativeEventEmitter, NativeModules, type NativeModule } from 'react-native';

import type { LoopbackServer } from '../links/cable';

/**
 * The native half of react-native-tcp-socket, whose version is pinned for that reason. Its JavaScript half
 * decodes base64 in a loop, which would cost every frame of live view some 9 ms for each 100 kB.
 */
interface TcpSockets extends NativeModule {
  listen(id: number, options: { host: string; port: number }): void;
  close(id: number): void;
  write(id: number, base64Data: string, messageId: number): void;
  end(id: number): void;
  setNoDelay(id: number, noDelay: boolean): void;
}

/** The module numbers accepted sockets upwards from 5000, so servers count downwards. */
let lastServerId = 0;

function serverOver(sockets: TcpSockets): LoopbackServer {
  const events = new NativeEventEmitter(sockets);
  const on = <Event>(name: string, id: number, listener: (event: Event) => void): { remove(): void } =>
    events.addListener(name, (event: Event & { id: number }) => event.id === id && listener(event));

  const streamOver = (id: number): ByteStream => {
    let subscriptions: { remove(): void }[] = [];
    const stopListening = (): void => subscriptions.forEach((subscription) => subscription.remove());
    sockets.setNoDelay(id, true);
    return {
      listen({ data, closed }) {
        subscriptions = [
          on<{ data: string }>('data', id, (event) => data(atob(event.data))),
          on('end', id, () => sockets.end(id)),
          on('close', id, () => {
            stopListening();
            closed();
          }),
        ];
      },
      write: (bytes) => sockets.write(id, base64.encode(bytes), 0),
      close() {
        stopListening();
        sockets.end(id);
      },
    };
  };

  return (port, accepted) => {
    const id = --lastServerId;
    const connections = on<{ info: { id: number } }>('connection', id, ({ info }) =>
      accepted(streamOver(info.id)),
    );
    sockets.listen(id, { host: '127.0.0.1', port });
    return () => {
      connections.remove();
      sockets.close(id);
    };
  };
}

const sockets = NativeModules.TcpSockets as TcpSockets | null | undefined;

/** Null in Expo Go and on Android, which has no need of it. */
export const loopbackServer: LoopbackServer | null = sockets ? serverOver(sockets) : null;
