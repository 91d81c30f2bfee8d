import { createStore, type StoreApi } from 'zustand/vanilla';
import type { TouchPoint } from '../geometry/spaces';
import { distance, motionBetween, type Motion, type Pair } from './motion';

/** Something on the glass. A mouse counts as a finger. */
export interface Contact {
  readonly id: number;
  readonly stylus: boolean;
  readonly at: TouchPoint;
  /** From 0 to 1, where the stylus reports it. */
  readonly pressure?: number;
}

/** A stroke in the making. */
export interface Trace {
  move(contact: Contact): void;
  end(at?: TouchPoint): void;
  cancel(): void;
}

/** What the current tool makes of gestures. */
export interface GestureTarget {
  /** Null where this contact leaves no ink; it then grips or taps instead. */
  trace(contact: Contact): Trace | null;
  /** Takes hold of the view or of an object, as it is now. */
  grip(): (motion: Motion) => void;
  tap(at: TouchPoint): void;
  rejectsPalms(): boolean;
}

type State =
  | { readonly name: 'idle' }
  | { readonly name: 'tracing'; readonly id: number; readonly trace: Trace; reach: number }
  | { readonly name: 'pressing'; readonly id: number; readonly mayTap: boolean }
  | {
      readonly name: 'gripping';
      readonly ids: readonly [number, number];
      readonly from: Pair;
      readonly follow: (motion: Motion) => void;
    };

const IDLE: State = { name: 'idle' };

/** A contact that has strayed no farther than this is still a tap, or a hand at rest. */
const SLOP = 8;
/** Up to here a stroke may be the first finger of a pinch. Past it, a second touch must move to count. */
const YOUNG_STROKE_REACH = 48;

/** Decides what the contacts on the glass mean. Any contact that the state does not name is passed over. */
export class Gestures {
  /** Set by a stylus, so that the hand that holds it leaves no ink. */
  readonly fingerPans: StoreApi<boolean> = createStore(() => false);
  private readonly contacts = new Map<number, { readonly landed: TouchPoint; now: Contact }>();
  private state = IDLE;

  constructor(private readonly target: GestureTarget) {}

  down(contact: Contact): void {
    // An id that is still in use means that its lift was never reported.
    if (this.contacts.has(contact.id)) this.interrupt();
    this.contacts.set(contact.id, { landed: contact.at, now: contact });
    const { state } = this;
    if (state.name === 'idle') return this.begin(contact);
    const leader = state.name === 'gripping' ? state.ids[0] : state.id;
    if (this.contacts.get(leader)?.now.stylus) return;
    if (contact.stylus) {
      // What landed before the pen was the hand that holds it.
      if (state.name === 'tracing') state.trace.cancel();
      return this.begin(contact);
    }
    if (state.name === 'gripping' && state.ids[1] !== leader) return;
    if (state.name !== 'tracing' || state.reach <= YOUNG_STROKE_REACH) this.grip(leader, contact.id);
  }

  move(contact: Contact): void {
    const known = this.contacts.get(contact.id);
    if (!known) return;
    known.now = { ...contact, stylus: known.now.stylus };
    const strayed = distance(known.landed, contact.at);
    const { state } = this;
    if (state.name === 'tracing' && state.id === contact.id) {
      state.reach = Math.max(state.reach, strayed);
      state.trace.move(known.now);
    } else if (state.name === 'tracing' && strayed > SLOP && !this.contacts.get(state.id)?.now.stylus) {
      this.grip(state.id, contact.id);
    } else if (state.name === 'pressing' && state.id === contact.id && strayed > SLOP) {
      this.grip(state.id, state.id, [known.landed, known.landed]);
    }
    if (this.state.name !== 'gripping' || !this.state.ids.includes(contact.id)) return;
    this.state.follow(motionBetween(this.state.from, this.positions(...this.state.ids)));
  }

  up(contact: Contact): void {
    const { state } = this;
    if (state.name === 'tracing' && state.id === contact.id) state.trace.end(contact.at);
    const landed = this.contacts.get(contact.id)?.landed;
    this.release(contact.id);
    if (state.name === 'pressing' && state.id === contact.id && state.mayTap && landed)
      this.target.tap(landed);
  }

  /** The system took the contact away, as it does with a palm. */
  cancel(id: number): void {
    if (this.state.name === 'tracing' && this.state.id === id) this.state.trace.cancel();
    this.release(id);
  }

  /** The picture has moved under the hand: keep what was drawn, and wait for a new contact. */
  interrupt(): void {
    if (this.state.name === 'tracing') this.state.trace.end();
    this.state = IDLE;
    this.contacts.clear();
  }

  private begin(contact: Contact): void {
    if (contact.stylus) {
      if (this.target.rejectsPalms()) this.fingerPans.setState(true);
      for (const id of this.contacts.keys()) if (id !== contact.id) this.contacts.delete(id);
    }
    const mayMark = contact.stylus || !this.fingerPans.getState();
    const trace = mayMark ? this.target.trace(contact) : null;
    const { id } = contact;
    this.state = trace ? { name: 'tracing', id, trace, reach: 0 } : { name: 'pressing', id, mayTap: mayMark };
  }

  private grip(first: number, second: number, from = this.positions(first, second)): void {
    if (this.state.name === 'tracing') this.state.trace.cancel();
    this.state = { name: 'gripping', ids: [first, second], from, follow: this.target.grip() };
  }

  private release(id: number): void {
    const { state } = this;
    if (state.name === 'gripping' && state.ids.includes(id)) {
      // The finger that stays after a pinch goes on panning; it never starts to draw.
      const other = state.ids.find((held) => held !== id);
      if (other === undefined) this.state = IDLE;
      else this.grip(other, other);
    } else if ('id' in state && state.id === id) {
      this.state = IDLE;
    }
    this.contacts.delete(id);
    // Whatever rested beside a stroke is a hand, and stays one until it lifts.
    if (this.state === IDLE) this.contacts.clear();
  }

  private positions(first: number, second: number): Pair {
    const at = (id: number): TouchPoint => this.contacts.get(id)?.now.at as TouchPoint;
    return [at(first), at(second)];
  }
}
