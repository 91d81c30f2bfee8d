import type { ServerResponse } from 'node:http';
import { canCapture, type Permissions } from '@overmark/core/protocol/computer-state';
import QRCode from 'qrcode';
import type { Companion } from '../companion';
import type { Parts } from '../parts';
import type { PageState } from './page-state';

const NO_PERMISSION =
  'Allow screen recording for the app that runs Overmark, in System Settings > Privacy & Security, and then start Overmark again.';

const liveViewProblem = (permissions: Permissions): string | null =>
  canCapture(permissions) ? null : (permissions.captureUnavailable ?? NO_PERMISSION);

async function qrImageOf(text: string): Promise<string> {
  const svg = await QRCode.toString(text, { type: 'svg', errorCorrectionLevel: 'L' });
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** Keeps every open control page up to date, as server-sent events. */
export class StateFeed {
  private readonly pages = new Set<ServerResponse>();
  private saved: Promise<PageState['library']> | undefined;
  private sending = Promise.resolve();

  constructor(
    private readonly companion: Companion,
    private readonly parts: Parts,
  ) {
    const publish = (): void => this.publish();
    // The host's state also changes with every move of a spotlight, which the page does not show.
    companion.host.state.subscribe((now, before) => {
      if (now.stage === before.stage || now.activeDisplayId !== before.activeDisplayId) publish();
    });
    companion.invitation.state.subscribe(publish);
    companion.devices.allowed.subscribe(publish);
    parts.transports.status.subscribe(publish);
    parts.slides.events.on('change', publish);
    parts.library.events.on('change', () => {
      this.saved = undefined;
      publish();
    });
  }

  /** Looks at the library's folder afresh, since its owner may have changed it by hand. */
  refresh(): Promise<PageState> {
    this.saved = undefined;
    return this.describe();
  }

  follow(page: ServerResponse): void {
    page.writeHead(200, { 'Content-Type': 'text/event-stream' });
    this.pages.add(page.on('close', () => this.pages.delete(page)));
    this.saved = undefined;
    this.publish();
  }

  private publish(): void {
    if (this.pages.size === 0) return;
    this.sending = this.sending.then(async () => {
      const event = `data: ${JSON.stringify(await this.describe())}\n\n`;
      for (const page of this.pages) page.write(event);
    });
  }

  private async describe(): Promise<PageState> {
    const { name, host, devices, invitation } = this.companion;
    const { library, slides, transports } = this.parts;
    const saved = await (this.saved ??= library.list().then(
      (items) => ({ items, problem: null }),
      (error: Error) => ({ items: [], problem: error.message }),
    ));
    const invited = invitation.state.getState();
    const { requests, presenter, displays, activeDisplayId, permissions } = host.state.getState();
    const displayName = displays.find((display) => display.id === activeDisplayId)?.name ?? null;
    return {
      computerName: name,
      invitation: { ...invited, qrImage: await qrImageOf(invited.qrText) },
      requests,
      presenter: presenter && { ...presenter.device, transport: presenter.transport, displayName },
      devices: devices.allowed.getState().devices,
      liveViewProblem: liveViewProblem(permissions),
      transports: Object.values(transports.status.getState()),
      library: saved,
      extension: { folder: slides.extensionFolder, connected: slides.extensionConnected },
    };
  }
}
