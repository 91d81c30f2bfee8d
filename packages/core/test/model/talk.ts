import assert from 'node:assert/strict';
import type { Scene } from '../../src/board/scene';
import type { Dialer } from '../../src/protocol/link';
import { PhoneSession } from '../../src/session/phone/phone-session';
import { FakeCompanion, LAPTOP, PROJECTOR } from '../support/fake-companion';
import type { Wire } from '../support/memory-link';
import { MemoryPairings } from '../support/memory-stores';
import { plainCrypto } from '../support/plain-crypto';
import { at, PEN, phaseOf } from '../support/rig';
import { seededRandom } from '../support/seeded-random';
import { DeviceClock, SimulatedClock } from '../support/simulated-clock';
import { Ledger } from './ledger';

const LONGEST_DELAY_MS = 300;
const CALM_MS = 12 * LONGEST_DELAY_MS;

interface Phone {
  name: string;
  session: PhoneSession;
  clock: DeviceClock;
  pairings: MemoryPairings;
}

const staying = (scene: Scene) => scene.list().filter((item) => item.tool === 'image' || !item.fade);

/** One seeded talk: two phones and a companion, all real session code, and everything that can go wrong. */
export class Talk {
  private readonly random;
  private readonly clock = new SimulatedClock();
  private readonly companion;
  private readonly ledger = new Ledger<Phone>();
  private readonly phones: Phone[];
  private readonly silenced = new Set<Wire>();
  private readonly drawnPoints = new Map<string, unknown[]>();
  private readonly checked = new Set<string>();
  private inHand = 0;
  private devicesMade = 0;

  constructor(private readonly seed: number) {
    this.random = seededRandom(seed);
    this.companion = new FakeCompanion(this.clock, { displays: [LAPTOP, PROJECTOR] }, plainCrypto(seed));
    this.companion.wireOptions = this.pick([
      { delayMs: 2 },
      { delayMs: 40 },
      { delayMs: 30, transport: 'bluetooth', bytesPerSecond: 2700 },
    ]);
    this.watchCompanion();
    this.phones = ['first', 'second'].map((name) => this.startPhone(name, new MemoryPairings()));
  }

  /** Throws if a rule is broken. Returns how many marks had a fate that could be checked. */
  run(steps: number) {
    this.phone.session.connect();
    this.wait(CALM_MS);
    const actions = this.actions.flatMap(([weight, action]) => Array<() => void>(weight).fill(action));
    for (let step = 0; step < steps; step++) {
      this.pick(actions)();
      this.wait(this.pick([0, 0, 1, 16, 50, 300]));
    }
    return this.finish();
  }

  private get phone() {
    return this.phones[this.inHand]!;
  }

  private get actions(): [number, () => void][] {
    const { companion } = this;
    const board = () => this.phone.session.board;
    return [
      [16, () => this.penDown(true)],
      [6, () => this.penDown(false)],
      [6, () => this.movePen()],
      [3, () => board().endStroke()],
      [2, () => this.edit(() => board().cancelStroke())],
      [7, () => this.edit(() => board().undo())],
      [5, () => this.edit(() => board().redo())],
      [
        2,
        () =>
          this.edit(() => board().clear(this.phone.session.state.getState().activeDisplayId ?? undefined)),
      ],
      [2, () => this.phone.session.selectDisplay(this.pick([LAPTOP, PROJECTOR]).id)],
      [8, () => this.wait(this.pick([700, 1300, CALM_MS, CALM_MS, 6000]))],
      [2, () => this.undoAtDeadline()],
      [2, () => (companion.wire.delayMs = this.random() * LONGEST_DELAY_MS)],
      [3, () => companion.wire.cut()],
      [2, () => this.silence()],
      [5, () => this.tapIndicator()],
      [1, () => this.ownerClears()],
      [1, () => this.switchPhones()],
      [1, () => this.restartPhone()],
      [1, () => this.restartCompanion()],
      [1, () => companion.host.woke()],
      [1, () => (this.phone.clock.wallOffset += this.pick([-3_600_000, 3_600_000]))],
    ];
  }

  private pick<Choice>(choices: readonly Choice[]) {
    return choices[Math.floor(this.random() * choices.length)]!;
  }

  private startPhone(name: string, pairings: MemoryPairings): Phone {
    const clock = new DeviceClock(this.clock, this.random() * 1e7);
    const crypto = plainCrypto(this.seed * 1000 + ++this.devicesMade);
    // A dead phone's last dial must not reach it.
    const dial: Dialer = (offer) => this.companion.dial((link) => this.phones.includes(phone) && offer(link));
    const target = { dial, key: this.companion.key };
    const session = new PhoneSession({ clock, crypto, deviceName: name, pairings, target });
    session.state.subscribe(
      ({ restoreOffered }) => restoreOffered && clock.after(50, () => session.answerRestore(true)),
    );
    const phone = { name, session, clock, pairings };
    return phone;
  }

  private get presentingPhone() {
    return this.phones.find(
      ({ name }) => name === this.companion.host.state.getState().presenter?.device.name,
    );
  }

  private watchCompanion() {
    this.companion.host.state.subscribe(({ presenter }, before) => {
      if (presenter && presenter !== before.presenter) this.ledger.joined(this.presentingPhone!);
    });
  }

  private penDown(lift: boolean) {
    const { board, state } = this.phone.session;
    const fade = this.random() < 0.4;
    const pen = {
      ...PEN,
      tool: this.pick(['pen', 'pen', 'arrow'] as const),
      fade,
      fadeSeconds: this.pick([1, 3, 10]),
      keepTogether: this.random() < 0.5,
    };
    const point = at(this.random(), this.random());
    assert.equal(board.beginStroke(state.getState().activeDisplayId ?? LAPTOP.id, pen, point), null);
    const { id } = board.scene.openStroke!;
    this.drawnPoints.set(id, [point]);
    if (!fade) this.ledger.drew(this.phone, id);
    this.movePen();
    if (lift) board.endStroke();
  }

  private movePen() {
    const { board } = this.phone.session;
    for (let moves = this.pick([0, 1, 4]); moves > 0 && board.scene.openStroke; moves--) {
      const { id, tool } = board.scene.openStroke;
      const point = at(this.random(), this.random(), this.random());
      const points = this.drawnPoints.get(id)!;
      points[tool === 'pen' ? points.length : 1] = point;
      board.extendStroke(point);
      this.clock.advance(this.pick([0, 8, 20]));
    }
  }

  private edit(action: () => void) {
    const ids = () => staying(this.phone.session.board.scene).map((item) => item.id);
    const before = ids();
    action();
    const after = ids();
    for (const id of before) if (!after.includes(id)) this.ledger.changed(this.phone, id, 'absent');
    for (const id of after) if (!before.includes(id)) this.ledger.changed(this.phone, id, 'present');
  }

  private undoAtDeadline() {
    const { board } = this.phone.session;
    const leftMs = board.scene.timeLeft(board.scene.fadingIds().at(-1) ?? '');
    if (leftMs !== null) this.clock.advance(Math.max(0, leftMs + this.pick([-1, 0, 1])));
    this.edit(() => board.undo());
  }

  private silence() {
    this.silenced.add(this.companion.wire);
    this.companion.wire.silence(...this.pick([[], ['phone'], ['host']] as const));
  }

  private tapIndicator() {
    const { session } = this.phone;
    if (['connected', 'lost'].includes(phaseOf(session))) session.retryNow();
    else session.connect();
  }

  private ownerClears() {
    this.ledger.ownerCleared(this.companion.host.scene.list().map((item) => item.id));
    this.companion.host.clearScreen();
  }

  private switchPhones() {
    this.phone.session.board.endStroke();
    this.inHand = 1 - this.inHand;
    this.phone.session.connect();
  }

  private restartPhone() {
    const dead = this.phone;
    for (const wire of this.companion.wires) {
      wire.silence();
      this.silenced.add(wire);
    }
    dead.clock.die();
    this.ledger.died(dead);
    this.phones[this.inHand] = this.startPhone(dead.name, dead.pairings);
    this.phone.session.connect();
  }

  private restartCompanion() {
    this.ledger.companionRestarted();
    this.companion.restart();
    this.watchCompanion();
  }

  private wait(ms: number) {
    const { presenter } = this.companion.host.state.getState();
    const wire = this.companion.wires.find(({ host }) => host === presenter?.peer.link);
    this.clock.advance(ms);
    const undisturbed =
      presenter === this.companion.host.state.getState().presenter &&
      wire?.isOpen &&
      !this.silenced.has(wire);
    if (ms < CALM_MS || !undisturbed) return;
    const phone = this.presentingPhone!;
    const { scene } = phone.session.board;
    assert.deepEqual(staying(this.companion.host.scene), staying(scene));
    this.assertFadesInStep(scene);
    this.ledger.calm(phone, scene.openStroke?.id);
    const pointsOf = (id: string) => (scene.get(id) as { points: unknown[] } | undefined)?.points;
    const outcome = (id: string) => {
      // A phone that died mid-stroke leaves as much of it as had arrived.
      if (pointsOf(id)) this.drawnPoints.set(id, [...pointsOf(id)!]);
      return pointsOf(id) !== undefined;
    };
    for (const [id, present] of this.ledger.settle(outcome)) {
      assert.deepEqual(
        pointsOf(id),
        present ? this.drawnPoints.get(id) : undefined,
        `${id} was lost, doubled or revived`,
      );
      this.checked.add(id);
    }
  }

  private assertFadesInStep(phoneScene: Scene) {
    const { scene } = this.companion.host;
    const leftIn = (side: Scene, id: string) => (side.get(id) ? (side.timeLeft(id) ?? Infinity) : 0);
    for (const id of new Set([...scene.fadingIds(), ...phoneScene.fadingIds()])) {
      const [here, there] = [leftIn(phoneScene, id), leftIn(scene, id)];
      assert.ok(
        here === there || Math.abs(here - there) < CALM_MS / 2,
        `${id} has ${here} ms and ${there} ms left`,
      );
    }
  }

  /** Each phone gets a good link in turn, so that whatever it still holds is delivered. */
  private finish() {
    this.wait(6000);
    for (let turn = 0; turn < this.phones.length; turn++) {
      this.switchPhones();
      this.clock.advance(CALM_MS);
      this.wait(turn === 0 ? CALM_MS : 10_000);
      assert.equal(phaseOf(this.phone.session), 'connected');
    }
    const { scene } = this.companion.host;
    assert.deepEqual(scene.list(), this.phone.session.board.scene.list());
    assert.deepEqual(scene.fadingIds(), []);
    for (const { session } of this.phones) session.close();
    this.clock.advance(CALM_MS);
    assert.equal(this.clock.pendingTimers, 0, 'a timer is left');
    return { checked: this.checked.size, drawn: this.ledger.truths.size };
  }
}
