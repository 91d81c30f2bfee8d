type Truth = 'present' | 'absent' | 'either';

/**
 * What must become of each staying mark, worked out from what people did and never from the session's own
 * records. "Either" is what the design gives up: changes that die with a phone or lose to another board.
 */
export class Ledger<Phone> {
  readonly truths = new Map<string, Truth>();
  /** Marks that each phone has changed since it last had a calm moment on a good link. */
  private readonly doubts = new Map<Phone, Set<string>>();
  /** The phone whose board is known to be the companion's. */
  private holder: Phone | null = null;
  /** The companion has restarted, so the board exists on the holder alone. */
  private unrestored = false;

  drew(phone: Phone, id: string) {
    this.truths.set(id, 'present');
    this.doubtsOf(phone).add(id);
  }

  changed(phone: Phone, id: string, truth: 'present' | 'absent') {
    const contested = [...this.doubts].some(([other, ids]) => other !== phone && ids.has(id));
    this.truths.set(id, phone === this.holder && !contested ? truth : 'either');
    this.doubtsOf(phone).add(id);
  }

  calm(phone: Phone, openId: string | undefined) {
    this.doubts.set(phone, new Set(openId && this.truths.has(openId) ? [openId] : []));
    this.holder = phone;
    this.unrestored = false;
  }

  /** Returns whether each mark must be there. One that could go either way is held to the way it went. */
  settle(isPresent: (id: string) => boolean) {
    const musts = new Map<string, boolean>();
    for (const [id, truth] of this.truths) {
      if (this.isDoubted(id)) continue;
      if (truth === 'either') this.truths.set(id, isPresent(id) ? 'present' : 'absent');
      else musts.set(id, truth === 'present');
    }
    return musts;
  }

  joined(phone: Phone) {
    if (phone !== this.holder) this.loseHolder();
  }

  died(phone: Phone) {
    for (const id of this.doubtsOf(phone)) this.truths.set(id, 'either');
    this.doubts.delete(phone);
    if (phone === this.holder) this.loseHolder();
  }

  companionRestarted() {
    this.unrestored = true;
    if (this.holder === null) this.loseHolder();
  }

  ownerCleared(idsOnScreen: string[]) {
    this.loseHolder();
    for (const id of idsOnScreen.filter((id) => this.truths.has(id))) {
      this.truths.set(id, this.isDoubted(id) ? 'either' : 'absent');
    }
  }

  private loseHolder() {
    const doubts = this.holder ? this.doubtsOf(this.holder) : new Set();
    for (const [id, truth] of this.truths) {
      if (truth === 'absent' ? doubts.has(id) : this.unrestored) this.truths.set(id, 'either');
    }
    this.holder = null;
    this.unrestored = false;
  }

  private isDoubted(id: string) {
    return [...this.doubts.values()].some((ids) => ids.has(id));
  }

  private doubtsOf(phone: Phone) {
    if (!this.doubts.has(phone)) this.doubts.set(phone, new Set());
    return this.doubts.get(phone)!;
  }
}
