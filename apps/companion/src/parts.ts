import type { PairingLink } from '@overmark/core/protocol/pairing-link';
import type { Host } from '@overmark/core/session/host/host';
import type { HostServices } from '@overmark/core/session/host/presenter';
import { systemClock } from '@overmark/core/time/system-clock';
import type { Surroundings } from './companion';
import type { Desktop } from './desktop/desktop';
import { startTransports, type Transports } from './links/transports';
import { LiveView } from './live-view/live-view';
import { Overlay } from './overlay/overlay';
import { UserError } from './user-error';

interface PartsOptions extends Pick<Surroundings, 'say' | 'atExit'> {
  readonly host: Host;
  readonly desktop: Desktop;
  readonly computer: Omit<PairingLink, 'hosts'>;
  readonly listenHost: string;
  readonly dataDir: string;
}

export interface Parts {
  readonly services: HostServices;
  readonly transports: Transports;
}

/** Starts everything that paints, captures, stores or advertises for the host. */
export async function startParts({
  host,
  desktop,
  atExit,
  computer,
  listenHost,
}: PartsOptions): Promise<Parts> {
  const overlay = new Overlay(desktop, host, systemClock);
  atExit(() => overlay.close());
  const liveView = new LiveView(desktop, host, overlay, systemClock);
  atExit(() => liveView.close());
  const transports = startTransports({ ...computer, host: listenHost, accept: (link) => host.accept(link) });
  atExit(transports.stop);

  return {
    transports,
    services: {
      stepSlide: () => undefined,
      holdForSave: () => undefined,
      save: () => Promise.reject(new UserError('This companion has no library.')),
    },
  };
}
