import { Alarm, type Clock } from '../time/clock';
import { EXIT_MS } from './fade';

interface FadeListener {
  exiting(ids: string[]): void;
  expired(ids: string[]): void;
}

/** The deadlines of fading marks, on one timer that sleeps until the next exit or removal. */
export class FadeTimer {
  private readonly running = new Map<string, { deadline: number; exiting: boolean }>();
  private readonly alarm: Alarm;
  private wakeAt = Infinity;

  constructor(
    private readonly clock: Clock,
    private readonly listener: FadeListener,
  ) {
    this.alarm = new Alarm(clock, () => this.catchUp());
  }

  deadlineOf(id: string): number | null {
    return this.running.get(id)?.deadline ?? null;
  }

  /** A null deadline stops the mark's timer. */
  set(id: string, deadline: number | null): void {
    if (deadline === null) {
      if (this.running.delete(id) && this.running.size === 0) this.stop();
      return;
    }
    // Naming the time again during an exit must not announce a second exit.
    const exiting = this.running.get(id)?.exiting === true && deadline - this.clock.now() <= EXIT_MS;
    this.running.set(id, { deadline, exiting });
    this.wakeBy(exiting ? deadline : deadline - EXIT_MS);
  }

  /** Reports whatever is due. Timers run late, so anything that depends on a deadline calls this first. */
  catchUp(): void {
    const now = this.clock.now();
    const exiting: string[] = [];
    const expired: string[] = [];
    let next = Infinity;
    for (const [id, fade] of this.running) {
      if (fade.deadline <= now) {
        expired.push(id);
        this.running.delete(id);
        continue;
      }
      if (!fade.exiting && fade.deadline - EXIT_MS <= now) {
        fade.exiting = true;
        exiting.push(id);
      }
      next = Math.min(next, fade.exiting ? fade.deadline : fade.deadline - EXIT_MS);
    }
    this.stop();
    this.wakeBy(next);
    if (expired.length > 0) this.listener.expired(expired);
    if (exiting.length > 0) this.listener.exiting(exiting);
  }

  private wakeBy(time: number): void {
    if (time >= this.wakeAt) return;
    this.wakeAt = time;
    this.alarm.set(Math.max(0, time - this.clock.now()));
  }

  private stop(): void {
    this.alarm.cancel();
    this.wakeAt = Infinity;
  }
}
