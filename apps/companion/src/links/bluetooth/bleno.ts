import { fork } from 'node:child_process';
import type { State } from '@stoprocent/bleno';
import { GattLinks } from '@overmark/core/protocol/gatt-stream';
import { fitBytes, notReady, type Status, type TransportContext } from '../transport';
import { ADVERTISED_NAME_BYTES, AVAILABLE, NO_ADAPTER, NOT_ALLOWED, TURNED_OFF } from './statuses';

export type RadioEvent =
  | { type: 'state'; state: State }
  | { type: 'written'; phone: string; value: Uint8Array; valueBytes: number }
  | { type: 'left'; phone: string };

export interface RadioOrder {
  phone: string;
  value: Uint8Array;
}

const STATUSES: Partial<Record<State, Status>> = {
  poweredOn: AVAILABLE,
  poweredOff: TURNED_OFF,
  unauthorized: NOT_ALLOWED,
  unsupported: NO_ADAPTER,
};
const STOPPED = notReady('Bluetooth stopped working. Start Overmark again to use it.');

/** Resolves, with the reason, when the radio's process has ended. */
function runRadio(
  args: string[],
  signal: AbortSignal,
  heard: (event: RadioEvent, order: (order: RadioOrder) => void) => void,
): Promise<Status> {
  const options = { signal, stdio: 'ignore', serialization: 'advanced' } as const;
  const child = fork(new URL('./bleno-process.js', import.meta.url), args, { ...options, execArgv: [] });
  child.on('message', (event: RadioEvent) => heard(event, (order) => child.send(order, () => undefined)));
  return new Promise((resolve) => {
    child.on('error', () => resolve(STOPPED));
    child.on('exit', (_code, killedBy) => resolve(killedBy === 'SIGABRT' ? NOT_ALLOWED : STOPPED));
  });
}

export function check(signal: AbortSignal): Promise<Status> {
  const done = new AbortController();
  signal.addEventListener('abort', () => done.abort());
  return new Promise<Status>((resolve) => {
    void runRadio([], done.signal, (event) => {
      const status = event.type === 'state' && STATUSES[event.state];
      if (status) resolve(status);
    }).then(resolve);
  }).finally(() => done.abort());
}

export async function run({ signal, name, accept, report }: TransportContext): Promise<void> {
  const links = new GattLinks(accept);
  const ending = await runRadio([fitBytes(name, ADVERTISED_NAME_BYTES)], signal, (event, order) => {
    if (event.type === 'left') return links.left(event.phone);
    if (event.type === 'written') {
      const { phone, valueBytes } = event;
      return links.written(phone, event.value, {
        valueBytes,
        send: async (value) => order({ phone, value }),
      });
    }
    if (event.state !== 'poweredOn') links.endAll();
    const status = STATUSES[event.state];
    if (status) report(status);
  });
  links.endAll();
  report(ending);
}
