import { linkOverStream, type ByteStream } from '@overmark/core/protocol/byte-stream';
import type { Dialer } from '@overmark/core/protocol/link';
import { CABLE_PORT } from '@overmark/core/protocol/meeting-points';

import { dialWebSockets } from './websocket';

const KNOCK_INTERVAL_MS = 500;
/** A knock gets this many intervals to be answered. */
const OPEN_KNOCKS = 4;

/** adb listens on the phone's loopback once the companion has asked it to, so Android knocks until it does. */
export const dialAndroidCable: Dialer = (offer) => {
  const dial = dialWebSockets([{ host: '127.0.0.1', port: CABLE_PORT }], 'usb');
  const knocks: (() => void)[] = [];
  const knock = (): void => {
    knocks.push(
      dial((link) => {
        clearInterval(timer);
        offer(link);
      }),
    );
    if (knocks.length > OPEN_KNOCKS) knocks.shift()?.();
  };
  const timer = setInterval(knock, KNOCK_INTERVAL_MS);
  knock();
  return () => {
    clearInterval(timer);
    for (const stop of knocks) stop();
  };
};

/** Listens on the phone's own loopback until the returned function is called. Accepted streams stay open. */
export type LoopbackServer = (port: number, accepted: (stream: ByteStream) => void) => () => void;

/** usbmuxd only dials from the computer, so an iPhone listens. It still speaks first. */
export function dialAppleCable(listen: LoopbackServer): Dialer {
  return (offer) => listen(CABLE_PORT, (stream) => offer(linkOverStream(stream, 'usb')));
}
