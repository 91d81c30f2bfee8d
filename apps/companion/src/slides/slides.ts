import { EventEmitter } from 'node:events';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { isDeepStrictEqual } from 'node:util';
import type { SlideDirection, SlideState } from '@overmark/core/protocol/computer-state';
import type { Host } from '@overmark/core/session/host/host';
import type { Desktop } from '../desktop/desktop';
import { causeOf } from '../system-error';
import { slideshowIn } from './browsers';
import { openExtensionLink, type ExtensionLink } from './extension-link';

const LOOK_INTERVAL_MS = 1000;

export interface SlidesOptions {
  readonly desktop: Pick<Desktop, 'frontWindow' | 'pressSlideKey' | 'permissions'>;
  readonly host: Pick<Host, 'state' | 'update'>;
  readonly dataDir: string;
  /** The built extension; beside the bundle unless given. */
  readonly extensionSource?: string;
  stepped(): void;
  say(sentence: string): void;
}

/** Tells the presenter whether a slideshow is in front, and steps it. */
export class Slides {
  readonly events = new EventEmitter<{ change: [] }>();
  readonly extensionFolder: string;
  extensionConnected = false;
  private link: ExtensionLink | null = null;
  private timer: NodeJS.Timeout | undefined;
  private steps: Promise<unknown> = Promise.resolve();
  private readonly stopFollowing: () => void;

  constructor(private readonly options: SlidesOptions) {
    this.extensionFolder = join(options.dataDir, 'extension');
    this.stopFollowing = options.host.state.subscribe(({ presenter }, before) => {
      if (presenter !== before.presenter) this.watch();
    });
    this.watch();
  }

  /** Slides in a full-screen browser still work if this fails. */
  async listenForExtension(): Promise<void> {
    const { extensionSource = fileURLToPath(new URL('./extension/', import.meta.url)), say } = this.options;
    try {
      this.link = await openExtensionLink(extensionSource, this.extensionFolder, () =>
        this.extensionChanged(),
      );
    } catch (error) {
      say(`The slides extension cannot be set up in ${this.extensionFolder} (${causeOf(error)}).`);
    }
  }

  /** Looks again at what is in front just before each key, since the phone's news may be a second old. */
  step(direction: SlideDirection): void {
    const press = async (): Promise<void> => {
      if (!(await this.look()).available) return;
      await this.options.desktop.pressSlideKey(direction);
      this.options.stepped();
    };
    this.steps = this.steps
      .then(press)
      .catch((error: unknown) => this.options.say(`The slide could not be stepped (${causeOf(error)}).`));
  }

  async close(): Promise<void> {
    this.stopFollowing();
    clearInterval(this.timer);
    this.timer = undefined;
    await this.link?.close();
  }

  /** Nobody needs to know what is in front unless someone presents. */
  private watch(): void {
    clearInterval(this.timer);
    this.timer = undefined;
    if (!this.options.host.state.getState().presenter) return;
    this.timer = setInterval(() => void this.look(), LOOK_INTERVAL_MS).unref();
    void this.look();
  }

  private extensionChanged(): void {
    if (this.timer) void this.look();
    const connected = this.link?.isConnected() ?? false;
    if (connected === this.extensionConnected) return;
    this.extensionConnected = connected;
    this.events.emit('change');
  }

  private async look(): Promise<SlideState> {
    const { desktop, host } = this.options;
    const front = desktop.permissions().accessibility ? await desktop.frontWindow().catch(() => null) : null;
    const slides = slideshowIn(front, this.link?.deck() ?? null);
    if (!isDeepStrictEqual(slides, host.state.getState().slides)) host.update({ slides });
    return slides;
  }
}

export async function startSlides(options: SlidesOptions): Promise<Slides> {
  const slides = new Slides(options);
  await slides.listenForExtension();
  return slides;
}
