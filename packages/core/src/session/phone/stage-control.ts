import { createStore, type StoreApi } from 'zustand/vanilla';
import { EMPTY_STAGE, STAGE_GRACE_MS, type Stage } from '../../board/stage';
import type { PhoneMessage } from '../../protocol/messages';
import { Alarm, type Clock } from '../../time/clock';

/** The spotlight and the audience zoom. Only their newest state is sent, so a drag never falls behind. */
export class StageControl {
  readonly state: StoreApi<Stage> = createStore(() => EMPTY_STAGE);
  private sent: Partial<Stage> = {};
  private readonly lift: Alarm;

  constructor(clock: Clock, onWork: () => void) {
    this.lift = new Alarm(clock, () => this.reset());
    this.state.subscribe(onWork);
  }

  /** Lifts both effects. */
  reset(): void {
    this.lift.cancel();
    this.sent = {};
    this.state.setState(EMPTY_STAGE);
  }

  attach(): void {
    this.lift.cancel();
    this.sent = {};
  }

  /** The companion lifts the effects after the same grace. */
  detach(): void {
    const { spotlight, zoom } = this.state.getState();
    if (spotlight || zoom) this.lift.set(STAGE_GRACE_MS);
  }

  next(): PhoneMessage | null {
    const { spotlight, zoom } = this.state.getState();
    if (spotlight !== this.sent.spotlight) {
      this.sent = { ...this.sent, spotlight };
      return { type: 'spotlight.set', spotlight };
    }
    if (zoom === this.sent.zoom) return null;
    this.sent = { ...this.sent, zoom };
    return { type: 'zoom.set', zoom };
  }
}
