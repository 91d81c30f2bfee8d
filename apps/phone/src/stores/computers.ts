import { bytes32Schema } from '@overmark/core/protocol/identity';
import { hostSchema, MAX_PAIRING_HOSTS, portSchema } from '@overmark/core/protocol/pairing-link';
import type { ConnectedComputer, Pairings } from '@overmark/core/session/phone/connection';
import * as z from 'zod/mini';

import type { KnownComputer } from '@/api/reach';
import { secrets } from '@/api/secrets';

import { savedStore } from './saved-store';
import { showToast } from './toast';

const computerSchema = z.object({
  id: z.string(),
  /** The pinned public key. */
  key: bytes32Schema,
  name: z.string(),
  hosts: z.array(hostSchema),
  port: z.nullable(portSchema),
  lastTransport: z.enum(['usb', 'wifi', 'bluetooth']),
  lastSeen: z.iso.datetime(),
  lastDisplayId: z.nullable(z.string()),
});
export type Computer = z.infer<typeof computerSchema>;

/** The one seen last comes first. */
export const computersStore = savedStore<{ computers: Computer[] }>(
  'overmark.computers',
  z.object({ computers: z.array(computerSchema) }),
  { computers: [] },
);
export const useComputers = computersStore.useValue;

/** A copy of the secure store, because a handshake asks for its token and cannot wait. */
const tokens = new Map<string, string | null>();
const tokenKey = (computerId: string): string => `overmark.token.${computerId}`;

const computers = (): Computer[] => useComputers.getState().computers;

export const findComputer = (id: string): Computer | undefined =>
  computers().find((computer) => computer.id === id);

export async function loadComputers(): Promise<void> {
  await computersStore.load();
  tokens.clear();
  // A token that can't be read costs one more approval, and no more.
  await Promise.allSettled(
    computers().map(async ({ id }) => tokens.set(id, await secrets.read(tokenKey(id)))),
  );
}

export function updateComputer(
  id: string,
  changes: Partial<Pick<Computer, 'lastSeen' | 'lastDisplayId'>>,
): void {
  void computersStore.change({
    computers: computers().map((computer) => (computer.id === id ? { ...computer, ...changes } : computer)),
  });
}

export function forgetComputer(id: string): void {
  void computersStore.change({ computers: computers().filter((computer) => computer.id !== id) });
  forgetToken(id);
}

function forgetToken(id: string): void {
  tokens.delete(id);
  secrets
    .remove(tokenKey(id))
    .catch(() => showToast('The pairing could not be erased from this device.', 'danger'));
}

function keepToken({ id, name }: ConnectedComputer, token: string): void {
  if (tokens.get(id) === token) return;
  tokens.set(id, token);
  secrets
    .write(tokenKey(id), token)
    .catch(() => showToast(`The pairing could not be saved, so ${name} will ask again next time.`, 'danger'));
}

function remember(connected: ConnectedComputer, offered: KnownComputer | undefined): void {
  const { id, key, name, transport, address } = connected;
  const earlier = findComputer(id);
  const known = offered ?? earlier;
  // A cable's loopback address leads nowhere once it is unplugged.
  const answered =
    transport === 'wifi' && address && hostSchema.safeParse(address.host).success ? address : null;
  const hosts = new Set([...(answered ? [answered.host] : []), ...(known?.hosts ?? [])]);
  const computer: Computer = {
    id,
    key,
    name,
    hosts: [...hosts].slice(0, MAX_PAIRING_HOSTS),
    port: answered?.port ?? known?.port ?? null,
    lastTransport: transport,
    lastSeen: new Date().toISOString(),
    lastDisplayId: earlier?.lastDisplayId ?? null,
  };
  void computersStore.change({ computers: [computer, ...computers().filter((other) => other !== earlier)] });
}

/** The store as a session sees it. `offered` has addresses worth keeping besides the one that answers. */
export function pairingsFor(offered?: KnownComputer): Pairings {
  return {
    find(key) {
      const computer = computers().find((candidate) => candidate.key === key);
      return computer ? { token: tokens.get(computer.id) ?? null } : null;
    },
    remember(computer, token) {
      remember(computer, offered);
      keepToken(computer, token);
    },
    forgetToken,
  };
}
