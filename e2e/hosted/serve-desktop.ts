// Runs in the other process, and carries out the calls that hosted-desktop.ts sends.
import { deserialize, serialize } from 'node:v8';
import WebSocket from 'ws';
import type { Desktop } from '../../apps/companion/src/desktop/desktop';

/** `extras` are further calls that only make sense inside that process. */
export function serveDesktop(desktop: Desktop, extras: object = {}) {
  const socket = new WebSocket(`ws://127.0.0.1:${process.env.TEST_PORT}`, { maxPayload: 0 });
  const send = (message: object) => socket.send(serialize(message));
  const sendState = () => {
    const displays = desktop.displays();
    const scales = Object.fromEntries(displays.map(({ id }) => [id, desktop.scaleOf(id)]));
    send({ state: { displays, scales, permissions: desktop.permissions() } });
  };
  const watchers = new Map<number, () => void>();
  const calls = {
    ...extras,
    watch: (key: number, displayId: string) =>
      void watchers.set(
        key,
        desktop.watch(displayId, (rect) => send({ watcher: key, rect })),
      ),
    unwatch: (key: number) => watchers.get(key)?.(),
  };

  desktop.onChange(sendState);
  socket.on('open', sendState);
  socket.on('close', () => process.exit());
  socket.on('message', async (bytes: Buffer) => {
    const { id, name, args } = deserialize(bytes);
    const target = name in calls ? calls : desktop;
    try {
      send({ id, result: await Reflect.apply(Reflect.get(target, name), target, args) });
    } catch (error) {
      send({ id, error });
    }
  });
}
