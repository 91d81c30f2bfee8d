import type { Stroke } from '../../board/items';
import type { Scene } from '../../board/scene';
import { wireTime, type Effect, type PhoneMessage } from '../../protocol/messages';
import { Alarm, type Clock } from '../../time/clock';

const MOVE_INTERVAL_MS = 16;
const IDS_PER_MESSAGE = 200;

interface Debt {
  readonly cause: Effect['type'];
  /** The user's action that it came from, or null if the user did nothing. */
  readonly event: number | null;
}

/**
 * What the companion has yet to learn, kept as ids and not as messages. A message is made from the scene
 * only as it leaves, so it can be sent again safely, never shows a faded mark, and carries the time left.
 */
export class Outbox {
  private readonly urgent = new Map<string, Debt>();
  private readonly bulk = new Map<string, Debt>();
  /** Oldest first. */
  private readonly unacknowledged = new Map<string, Debt & { change: number }>();
  private readonly retimed = new Set<string>();
  /** The last change that told the companion of each item. An item not in here never left this phone. */
  private readonly lastChange = new Map<string, number>();
  private streaming: {
    stroke: Stroke;
    debt: Debt;
    sentPoints: number;
    moved: boolean;
    sentAt: number;
  } | null = null;
  private readonly moveAlarm: Alarm;
  private events = 0;

  constructor(
    private readonly scene: Scene,
    private readonly clock: Clock,
    private readonly onWork: () => void,
  ) {
    this.moveAlarm = new Alarm(clock, onWork);
    scene.on('extended', () => {
      if (this.streaming) this.streaming.moved = true;
      onWork();
    });
    scene.on('ended', onWork);
    scene.on('timed', (ids) => this.retime(ids));
    // The companion fades marks by itself. These two keep it in step when a message was held up on the way.
    scene.on('exiting', (ids) => this.retime(ids));
    scene.on('expired', (ids) => this.add('stroke.faded', ids));
  }

  /** How many of the user's actions the companion has not confirmed. */
  get queuedEvents(): number {
    const debts = [...this.urgent.values(), ...this.bulk.values(), ...this.unacknowledged.values()];
    return new Set(debts.map((debt) => debt.event).filter((event) => event !== null)).size;
  }

  add(cause: Effect['type'], ids: readonly string[]): void {
    const debt = { cause, event: cause === 'stroke.faded' ? null : this.events++ };
    for (const id of ids) {
      this.forgetDebt(id);
      if (this.scene.get(id)) (ids.length > 1 ? this.bulk : this.urgent).set(id, debt);
      else if (this.lastChange.has(id)) this.urgent.set(id, debt);
    }
    this.onWork();
  }

  /** Sends items again as part of a snapshot, unless they are waiting already. */
  resend(ids: readonly string[]): void {
    for (const id of ids) if (!this.debtOf(id)) this.bulk.set(id, { cause: 'scene.item', event: null });
  }

  isPending(id: string): boolean {
    return this.debtOf(id) !== undefined;
  }

  /** Whether a picture painted after `change` shows the item as it now is. */
  isPaintedBy(id: string, change: number): boolean {
    return !this.isWaiting(id) && (this.lastChange.get(id) ?? Infinity) <= change;
  }

  noteAdopted(id: string): void {
    this.lastChange.set(id, 0);
  }

  acknowledged(change: number): void {
    for (const [id, debt] of this.unacknowledged) {
      if (debt.change > change) break;
      this.unacknowledged.delete(id);
      if (!this.scene.get(id)) this.lastChange.delete(id);
    }
  }

  /** Whatever is on its way may not arrive, so it waits to be sent again whole. */
  recall(): void {
    const debts: [string, Debt][] = [...this.unacknowledged, ...this.urgent];
    if (this.streaming) debts.push([this.streaming.stroke.id, this.streaming.debt]);
    for (const [id] of debts) this.forgetDebt(id);
    for (const [id, debt] of debts) {
      const finished = this.scene.get(id) && id !== this.scene.openStroke?.id;
      (finished ? this.bulk : this.urgent).set(id, debt);
    }
    this.retimed.clear();
  }

  /** Drops all but what the user added and the companion has not confirmed, and returns those ids. */
  keepOnlyUnsent(): Set<string> {
    this.recall();
    const unsent = new Set<string>();
    for (const [id, { cause, event }] of [...this.urgent, ...this.bulk]) {
      if (this.scene.get(id) && event !== null && cause !== 'image.update') unsent.add(id);
      else this.forgetDebt(id);
    }
    for (const id of this.lastChange.keys()) if (!unsent.has(id)) this.lastChange.delete(id);
    return unsent;
  }

  nextUrgent(change: number): PhoneMessage | null {
    return this.continueStroke(change) ?? this.nextTiming() ?? this.nextFrom(this.urgent, change);
  }

  nextBulk(change: number): PhoneMessage | null {
    return this.nextFrom(this.bulk, change);
  }

  private isWaiting(id: string): boolean {
    return this.urgent.has(id) || this.bulk.has(id) || this.streaming?.stroke.id === id;
  }

  private debtOf(id: string): Debt | undefined {
    if (this.streaming?.stroke.id === id) return this.streaming.debt;
    return this.urgent.get(id) ?? this.bulk.get(id) ?? this.unacknowledged.get(id);
  }

  private forgetDebt(id: string): void {
    for (const debts of [this.urgent, this.bulk, this.unacknowledged, this.retimed]) debts.delete(id);
    if (this.streaming?.stroke.id === id) this.stopStreaming();
  }

  private stopStreaming(): void {
    this.streaming = null;
    this.moveAlarm.cancel();
  }

  private retime(ids: readonly string[]): void {
    // An item that has yet to leave will carry its own time.
    for (const id of ids) if (this.lastChange.has(id) && !this.isWaiting(id)) this.retimed.add(id);
    this.onWork();
  }

  private markSent(id: string, debt: Debt, change: number): void {
    this.forgetDebt(id);
    this.unacknowledged.set(id, { ...debt, change });
    this.lastChange.set(id, change);
  }

  private continueStroke(change: number): PhoneMessage | null {
    const { streaming } = this;
    if (!streaming) return null;
    const { stroke } = streaming;
    const unsentPoints = (): Stroke['points'] =>
      stroke.points.slice(stroke.tool === 'pen' ? streaming.sentPoints : 1);
    if (stroke !== this.scene.openStroke) {
      this.markSent(stroke.id, streaming.debt, change);
      return { type: 'stroke.end', points: unsentPoints(), leftMs: wireTime(this.scene.timeLeft(stroke.id)) };
    }
    if (!streaming.moved) return null;
    const waitMs = streaming.sentAt + MOVE_INTERVAL_MS - this.clock.now();
    if (waitMs > 0) {
      this.moveAlarm.set(waitMs);
      return null;
    }
    const points = unsentPoints();
    Object.assign(streaming, { sentPoints: stroke.points.length, moved: false, sentAt: this.clock.now() });
    return { type: 'stroke.move', points };
  }

  private nextTiming(): PhoneMessage | null {
    const [first] = this.retimed;
    if (first === undefined) return null;
    const deadline = this.scene.deadlineOf(first);
    const ids = [...this.retimed]
      .filter((id) => this.scene.deadlineOf(id) === deadline)
      .slice(0, IDS_PER_MESSAGE);
    for (const id of ids) this.retimed.delete(id);
    return { type: 'fade', ids, leftMs: wireTime(this.scene.timeLeft(first)) };
  }

  private nextFrom(debts: Map<string, Debt>, change: number): PhoneMessage | null {
    const [first] = debts;
    if (!first) return null;
    const [id, debt] = first;
    const stroke = this.scene.openStroke;
    if (stroke?.id === id) {
      debts.delete(id);
      this.lastChange.set(id, change);
      this.streaming = { stroke, debt, sentPoints: stroke.points.length, moved: false, sentAt: -Infinity };
      return { type: 'stroke.start', stroke };
    }
    const item = this.scene.get(id);
    if (item) {
      this.markSent(id, debt, change);
      return { type: debt.cause, item, leftMs: wireTime(this.scene.timeLeft(id)) };
    }
    const gone: string[] = [];
    for (const [otherId, other] of debts) {
      if (other.cause !== debt.cause || this.scene.get(otherId) || gone.length === IDS_PER_MESSAGE) break;
      this.markSent(otherId, other, change);
      gone.push(otherId);
    }
    return { type: debt.cause, gone };
  }
}
