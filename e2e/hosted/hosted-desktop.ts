// A Desktop that lives in another process: Windows Node under Wine, or Node with GNUstep loaded.
import type { ChildProcess } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { deserialize, serialize } from 'node:v8';
import { build, type BuildOptions } from 'esbuild';
import { type WebSocket, WebSocketServer } from 'ws';
import type { Desktop } from '../../apps/companion/src/desktop/desktop';

export interface HostedDesktop extends Desktop {
  /** Calls one of the host's extras. */
  call<Result>(name: string, ...args: unknown[]): Promise<Result>;
}

/** Writes host.js and the thread that it starts. Only koffi and ws are left for `outdir` to resolve. */
export async function bundleHost(entry: string, outdir: string, options: BuildOptions = {}) {
  await build({
    entryPoints: { host: entry, 'system-worker': 'apps/companion/src/desktop/system-worker.ts' },
    external: ['koffi', 'ws'],
    bundle: true,
    format: 'esm',
    platform: 'node',
    outdir,
    ...options,
  });
}

export async function hostDesktop(
  start: (env: { TEST_PORT: string }) => ChildProcess,
): Promise<HostedDesktop> {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0, maxPayload: 0 });
  await once(server, 'listening');
  const child = start({ TEST_PORT: String((server.address() as AddressInfo).port) });
  let output = '';
  child.stderr?.on('data', (text) => (output += text));
  const exited = once(child, 'exit');
  const died = exited.then(([code, signal]) => {
    server.close();
    throw new Error(`The desktop's process ended with ${code ?? signal}:\n${output}`);
  });
  const unlessDead = <Result>(work: Promise<Result>) => Promise.race([work, died]);

  const [socket] = (await unlessDead(once(server, 'connection'))) as [WebSocket];
  const events = new EventEmitter();
  let state: {
    displays: ReturnType<Desktop['displays']>;
    permissions: ReturnType<Desktop['permissions']>;
    scales: Record<string, number | null>;
  };
  socket.on('message', (bytes: Buffer) => {
    const message = deserialize(bytes);
    if (message.state) events.emit('change', (state = message.state));
    else if (message.watcher) events.emit(`rect ${message.watcher}`, message.rect);
    else events.emit(`reply ${message.id}`, message);
  });
  await unlessDead(once(events, 'change'));

  let lastId = 0;
  async function call<Result>(name: string, ...args: unknown[]): Promise<Result> {
    const id = ++lastId;
    socket.send(serialize({ id, name, args }));
    const [reply] = await unlessDead(once(events, `reply ${id}`));
    if (reply.error) throw reply.error;
    return reply.result;
  }

  return {
    call,
    displays: () => state.displays,
    scaleOf: (displayId) => state.scales[displayId] ?? null,
    permissions: () => state.permissions,
    onChange(listener) {
      events.on('change', listener);
      return () => void events.off('change', listener);
    },
    show: (...args) => void call('show', ...args),
    capture: (displayId, rect) => call('capture', displayId, rect),
    captureWithOverlay: (displayId) => call('captureWithOverlay', displayId),
    captureBeneath: (displayId) => call('captureBeneath', displayId),
    watch(displayId, listener) {
      const key = ++lastId;
      events.on(`rect ${key}`, listener);
      void call('watch', key, displayId);
      return () => {
        events.off(`rect ${key}`, listener);
        void call('unwatch', key);
      };
    },
    keepAwake: (awake) => void call('keepAwake', awake),
    frontWindow: () => call('frontWindow'),
    pressSlideKey: (direction) => call('pressSlideKey', direction),
    async close() {
      if (socket.readyState !== socket.OPEN) return;
      await call('close');
      socket.close();
      await exited;
    },
  };
}
