import type { Clock } from '../time/clock';
import { EXIT_MS, JOIN_WINDOW_MS } from './fade';
import type { Mark } from './items';
import type { Scene } from './scene';

/** Starts fading marks' time at pen-up, alone or together with the handwriting before them. */
export class FadeGroup {
  private readonly members = new Map<string, Mark>();
  private lastPenUp = -Infinity;
  private deadline = 0;

  constructor(
    private readonly scene: Scene,
    private readonly clock: Clock,
  ) {
    // A mark that is undone and redone comes back with a time of its own.
    scene.on('removed', (item) => this.members.delete(item.id));
  }

  penDown(together: boolean): void {
    if (!together || this.clock.now() - this.lastPenUp > JOIN_WINDOW_MS) this.members.clear();
    this.setTimeLeft(null);
  }

  penUp(marks: readonly Mark[], together: boolean): void {
    for (const mark of marks) this.members.set(mark.id, mark);
    let leftMs = together ? JOIN_WINDOW_MS + EXIT_MS : 0;
    for (const mark of this.members.values()) leftMs = Math.max(leftMs, mark.fadeSeconds * 1000);
    this.lastPenUp = this.clock.now();
    this.deadline = this.lastPenUp + leftMs;
    this.setTimeLeft(leftMs);
    if (!together) this.members.clear();
  }

  /** The stroke turned out to be a palm or a pinch: the group carries on, with a whole exit at least. */
  penCancelled(): void {
    this.setTimeLeft(Math.max(EXIT_MS, this.deadline - this.clock.now()));
  }

  private setTimeLeft(leftMs: number | null): void {
    this.scene.setTimeLeft([...this.members.keys()], leftMs);
  }
}
