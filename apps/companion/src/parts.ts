import { join } from 'node:path';
import type { PairingLink } from '@overmark/core/protocol/pairing-link';
import type { Host } from '@overmark/core/session/host/host';
import type { HostServices } from '@overmark/core/session/host/presenter';
import { systemClock } from '@overmark/core/time/system-clock';
import type { Surroundings } from './companion';
import type { Desktop } from './desktop/desktop';
import { Library } from './library/library';
import { startTransports, type Transports } from './links/transports';
import { LiveView } from './live-view/live-view';
import { Overlay } from './overlay/overlay';
import { startSlides, type Slides } from './slides/slides';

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
  readonly library: Library;
  readonly slides: Slides;
}

/** Starts everything that paints, captures, stores or advertises for the host. */
export async function startParts({
  host,
  desktop,
  atExit,
  computer,
  listenHost,
  dataDir,
  say,
}: PartsOptions): Promise<Parts> {
  const overlay = new Overlay(desktop, host, systemClock);
  atExit(() => overlay.close());
  const liveView = new LiveView(desktop, host, overlay, systemClock);
  atExit(() => liveView.close());
  const transports = startTransports({ ...computer, host: listenHost, accept: (link) => host.accept(link) });
  atExit(transports.stop);
  const library = new Library({ folder: join(dataDir, 'library'), host, desktop, overlay });
  const slides = await startSlides({ desktop, host, dataDir, say, stepped: () => overlay.retakeStill() });
  atExit(() => slides.close());

  return {
    library,
    slides,
    transports,
    services: {
      stepSlide: (direction) => slides.step(direction),
      holdForSave: (displayId) => library.hold(displayId),
      save: (request) => library.save(request),
    },
  };
}
