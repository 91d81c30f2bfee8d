import { canCapture, type Display } from '@overmark/core/protocol/computer-state';
import type { Host } from '@overmark/core/session/host/host';
import type { Presenter } from '@overmark/core/session/host/presenter';
import type { Clock } from '@overmark/core/time/clock';
import type { Bitmap } from '../desktop/desktop';
import type { Overlay } from '../overlay/overlay';
import { Stream, type StreamOptions } from './stream';

/** So a slow link lowers the frame rate, and never builds up delay. */
const MOST_UNSHOWN_FRAMES = 2;

/** Keeps the presenter's phone showing the active display, while it asks for that and may have it. */
export class LiveView {
  private stream: Stream | null = null;
  /** A stream lasts while all of these stay the same. */
  private circumstances: readonly unknown[] = [];
  private readonly unshown = new WeakMap<Presenter, number>();
  private readonly unsubscribe: () => void;
  private closed = false;

  constructor(
    private readonly desktop: StreamOptions['desktop'],
    private readonly host: Pick<Host, 'scene' | 'state'>,
    private readonly overlay: Pick<Overlay, 'events' | 'still' | 'flush'>,
    private readonly clock: Clock,
  ) {
    const markPainted = (): void => this.stream?.markPainted();
    host.scene.on('ended', markPainted);
    overlay.events.on('settled', markPainted).on('still', () => this.follow());
    this.unsubscribe = host.state.subscribe(() => this.follow());
    this.follow();
  }

  close(): void {
    this.closed = true;
    this.unsubscribe();
    this.follow();
  }

  private follow(): void {
    const { presenter, displays, activeDisplayId, permissions, viewWidthPx } = this.host.state.getState();
    const display = displays.find(({ id }) => id === activeDisplayId);
    const wanted = !this.closed && presenter && display && viewWidthPx > 0 && canCapture(permissions);
    const still = this.overlay.still?.displayId === activeDisplayId ? this.overlay.still.bitmap : null;
    const { captureIncludesOverlay } = permissions;
    const circumstances = [
      wanted,
      presenter,
      display?.id,
      display?.widthPx,
      display?.heightPx,
      still,
      captureIncludesOverlay,
    ];
    if (circumstances.some((each, index) => each !== this.circumstances[index])) {
      this.circumstances = circumstances;
      this.stream?.close();
      this.stream = wanted ? this.open(presenter, display, still, captureIncludesOverlay && !still) : null;
    }
    this.stream?.setViewWidth(viewWidthPx);
  }

  private open(presenter: Presenter, display: Display, still: Bitmap | null, showsMarks: boolean): Stream {
    const unshown = (): number => this.unshown.get(presenter) ?? 0;
    let painted = 0;
    return new Stream({
      desktop: this.desktop,
      clock: this.clock,
      display,
      still,
      lastPainted: showsMarks
        ? () => (painted = this.overlay.flush() ? presenter.lastChange : painted)
        : null,
      hasRoom: () => unshown() < MOST_UNSHOWN_FRAMES,
      send: (header, jpeg) => {
        this.unshown.set(presenter, unshown() + 1);
        void presenter.sendFrame(header, jpeg).then(() => {
          this.unshown.set(presenter, unshown() - 1);
          this.stream?.proceed();
        });
      },
    });
  }
}
