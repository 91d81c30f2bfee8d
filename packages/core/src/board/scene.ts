import { EventEmitter } from 'eventemitter3';
import type { Clock } from '../time/clock';
import { fadeOpacity } from './fade';
import { FadeTimer } from './fade-timer';
import type { InkPoint } from './ink-points';
import { byDepth, isFading, isMark, type Item, type Stroke } from './items';

interface SceneEvents {
  /** An item appeared, or took the place of `previous`, which had the same id. */
  put(item: Item, previous: Item | undefined): void;
  removed(item: Item): void;
  /** The open stroke's `points` changed in place; it had `previousLength` of them before. */
  extended(stroke: Stroke, previousLength: number): void;
  /** The pen left the open stroke. Its shape is as it was. */
  ended(stroke: Stroke): void;
  /** These marks' deadlines were set, moved or lifted. */
  timed(ids: readonly string[]): void;
  /** These marks have begun to lose opacity. */
  exiting(ids: readonly string[]): void;
  /** These marks faded for good; `removed` has fired for each. */
  expired(ids: readonly string[]): void;
  /** An image's JPEG arrived. */
  picture(id: string): void;
}

/** What is on every display right now. The phone and the companion each hold one. */
export class Scene extends EventEmitter<SceneEvents> {
  private readonly items = new Map<string, Item>();
  private readonly markCounts = new Map<string, number>();
  private readonly fading = new Set<string>();
  private readonly pictures = new Map<string, string>();
  private readonly fades: FadeTimer;
  private open: Stroke | null = null;
  private highestOrder = 0;

  constructor(private readonly clock: Clock) {
    super();
    this.fades = new FadeTimer(clock, {
      exiting: (ids) => this.emit('exiting', ids),
      expired: (ids) => this.expire(ids),
    });
  }

  get size(): number {
    return this.items.size;
  }

  /** The stroke under the pen. */
  get openStroke(): Stroke | null {
    return this.open;
  }

  get topOrder(): number {
    return this.highestOrder;
  }

  get(id: string): Item | undefined {
    return this.items.get(id);
  }

  /** Back to front, on one display or on all. */
  list(displayId?: string): Item[] {
    const all = [...this.items.values()];
    return (displayId === undefined ? all : all.filter((item) => item.displayId === displayId)).sort(byDepth);
  }

  markCount(displayId: string): number {
    return this.markCounts.get(displayId) ?? 0;
  }

  fadingIds(): string[] {
    return [...this.fading];
  }

  /** `leftMs` starts a fading mark's timer; with null the mark is held until `setTimeLeft`. */
  put(item: Item, leftMs: number | null = null): void {
    this.emit('put', item, this.store(item, leftMs));
  }

  /** Removing an unknown id does nothing. */
  remove(id: string): void {
    const item = this.take(id);
    if (item) this.emit('removed', item);
  }

  begin(stroke: Stroke): void {
    this.end();
    const previous = this.store(stroke, null);
    this.open = stroke;
    this.emit('put', stroke, previous);
  }

  /** A pen stroke gains the points; a shape's far end moves to the last of them. */
  extend(points: readonly InkPoint[]): void {
    const stroke = this.open;
    const last = points[points.length - 1];
    if (!stroke || !last) return;
    const previousLength = stroke.points.length;
    if (stroke.tool === 'pen') stroke.points.push(...points);
    else stroke.points[1] = last;
    this.emit('extended', stroke, previousLength);
  }

  end(): void {
    const stroke = this.open;
    this.open = null;
    if (stroke) this.emit('ended', stroke);
  }

  /** When the mark goes, on this side's clock; null if it stays or is being held. */
  deadlineOf(id: string): number | null {
    return this.fades.deadlineOf(id);
  }

  timeLeft(id: string): number | null {
    const deadline = this.deadlineOf(id);
    return deadline === null ? null : Math.max(0, deadline - this.clock.now());
  }

  opacityOf(id: string): number {
    return fadeOpacity(this.timeLeft(id) ?? Infinity);
  }

  /** Gives fading marks one deadline, or holds them with null. Other ids are passed over. */
  setTimeLeft(ids: readonly string[], leftMs: number | null): void {
    const known = ids.filter((id) => this.fading.has(id));
    const deadline = this.deadlineIn(leftMs);
    for (const id of known) this.fades.set(id, deadline);
    if (known.length > 0) this.emit('timed', known);
  }

  removeOverdue(): void {
    this.fades.catchUp();
  }

  /** After sleep, however long, nothing that was fading should still be there. */
  removeFading(): void {
    const ids = this.fadingIds().filter((id) => id !== this.open?.id);
    if (ids.length > 0) this.expire(ids);
  }

  /** An image's JPEG, as base64. */
  pictureOf(id: string): string | undefined {
    return this.pictures.get(id);
  }

  setPicture(id: string, jpegBase64: string): void {
    this.pictures.set(id, jpegBase64);
    this.emit('picture', id);
  }

  /** Pictures whose image is off the board, oldest first. They are kept in case it returns. */
  sparePictureIds(): string[] {
    return [...this.pictures.keys()].filter((id) => !this.items.has(id));
  }

  forgetPicture(id: string): void {
    this.pictures.delete(id);
  }

  /** Keeps new items above those of a snapshot that is still arriving. */
  raiseTopOrder(order: number): void {
    this.highestOrder = Math.max(this.highestOrder, order);
  }

  private deadlineIn(leftMs: number | null): number | null {
    return leftMs === null ? null : this.clock.now() + leftMs;
  }

  private expire(ids: readonly string[]): void {
    for (const id of ids) this.remove(id);
    this.emit('expired', ids);
  }

  private store(item: Item, leftMs: number | null): Item | undefined {
    const previous = this.take(item.id);
    this.items.set(item.id, item);
    this.raiseTopOrder(item.order);
    this.count(item, 1);
    if (isFading(item)) {
      this.fading.add(item.id);
      this.fades.set(item.id, this.deadlineIn(leftMs));
    }
    return previous;
  }

  private take(id: string): Item | undefined {
    const item = this.items.get(id);
    if (!item) return undefined;
    this.items.delete(id);
    this.count(item, -1);
    this.fading.delete(id);
    this.fades.set(id, null);
    if (this.open === item) this.open = null;
    return item;
  }

  private count(item: Item, change: number): void {
    if (!isMark(item)) return;
    const count = this.markCount(item.displayId) + change;
    if (count === 0) this.markCounts.delete(item.displayId);
    else this.markCounts.set(item.displayId, count);
  }
}
