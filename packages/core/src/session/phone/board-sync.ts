import { Board } from '../../board/board';
import { LIMITS } from '../../protocol/limits';
import type { HostMessage, OfType, PhoneMessage } from '../../protocol/messages';
import type { Clock } from '../../time/clock';
import type { PhonePeer, Source } from '../peer';
import { PictureExchange } from '../picture-exchange';
import { Outbox } from './outbox';

/** After this long apart, the old marks may belong to another talk, so the presenter is asked first. */
const ASK_BEFORE_RESTORING_MS = 10 * 60_000;

type SceneMessage = OfType<
  HostMessage,
  'scene' | 'scene.keep' | 'scene.item' | 'scene.end' | 'image.request' | 'image.data'
>;

/** Keeps the companion's scene equal to this phone's board, and settles whose board wins after a break. */
export class BoardSync {
  readonly board: Board;
  /** The companion's board that this one mirrors, and whether all of its snapshot has arrived. */
  private mirrored: { id: string; run: string; complete: boolean } | undefined;
  private readonly outbox: Outbox;
  private peer: PhonePeer | null = null;
  private pictures: PictureExchange | null = null;
  private inStep = false;
  private apartSince = 0;
  private restartedRun: string | null = null;
  /** Packet numbers restart on each link; adding this keeps change numbers rising across links. */
  private changeBase = 0;
  private lastChange = 0;

  constructor(
    private readonly clock: Clock,
    idPrefix: string,
    private readonly onWork: () => void,
  ) {
    this.board = new Board(clock, idPrefix, () => this.isQueueFull);
    this.outbox = new Outbox(this.board.scene, clock, onWork);
    this.board.on('changed', (cause, ids) => this.outbox.add(cause, ids));
  }

  get isInStep(): boolean {
    return this.inStep;
  }

  get isQueueFull(): boolean {
    return !this.inStep && this.outbox.queuedEvents >= LIMITS.queuedEvents;
  }

  get isOfferingRestore(): boolean {
    return this.restartedRun !== null;
  }

  get claim(): OfType<PhoneMessage, 'join'>['board'] {
    return this.mirrored;
  }

  readonly ink: Source<PhoneMessage> = {
    lane: 'ink',
    next: (number) => (this.inStep ? this.outbox.nextUrgent(this.changeFor(number)) : null),
  };

  readonly bulk: Source<PhoneMessage> = {
    lane: 'bulk',
    next: (number) =>
      this.inStep ? (this.outbox.nextBulk(this.changeFor(number)) ?? this.pictures?.next() ?? null) : null,
  };

  attach(peer: PhonePeer): void {
    this.peer = peer;
    this.changeBase = this.lastChange;
    this.pictures = peer.link.transport === 'bluetooth' ? null : new PictureExchange(this.board.scene);
  }

  detach(): void {
    if (this.inStep) this.apartSince = this.clock.wallNow();
    this.peer = null;
    this.pictures = null;
    this.inStep = false;
    this.restartedRun = null;
    this.outbox.recall();
  }

  acknowledged(count: number): void {
    this.outbox.acknowledged(this.changeBase + count);
  }

  /** For a frame that names the last packet painted in it: whether it shows an item as it now is. */
  paintedTest(painted: number | null): (id: string) => boolean {
    const change = painted === null ? -1 : this.changeBase + painted;
    return (id) => this.outbox.isPaintedBy(id, change);
  }

  receive(message: SceneMessage): void {
    const { scene } = this.board;
    switch (message.type) {
      case 'scene':
        this.mirrored = { id: message.board, run: message.run, complete: false };
        this.keepOnlyUnsent();
        scene.raiseTopOrder(message.topOrder);
        this.peer?.send({ type: 'scene.ready', board: message.board });
        return this.resume();
      case 'scene.item':
        // This phone's own version of an item is newer than the snapshot's.
        if (scene.get(message.item.id) || this.outbox.isPending(message.item.id)) return;
        this.outbox.noteAdopted(message.item.id);
        scene.put(message.item, message.leftMs);
        this.pictures?.notice(message.item);
        return this.onWork();
      case 'scene.end':
        if (this.mirrored) this.mirrored.complete = true;
        return;
      case 'scene.keep': {
        if (message.run === this.mirrored?.run) return this.resume();
        this.restartedRun = message.run;
        const longApart = this.clock.wallNow() - this.apartSince > ASK_BEFORE_RESTORING_MS;
        if (!longApart || scene.size === 0) this.answerRestore(true);
        return;
      }
      default:
        this.pictures?.receive(message);
        return this.onWork();
    }
  }

  /** The companion has restarted with an empty screen: put this phone's marks back on it, or drop them. */
  answerRestore(restore: boolean): void {
    if (!this.mirrored || this.restartedRun === null) return;
    this.mirrored = { id: this.mirrored.id, run: this.restartedRun, complete: true };
    if (restore) this.outbox.resend(this.board.scene.list().map((item) => item.id));
    else this.keepOnlyUnsent();
    this.resume();
  }

  private keepOnlyUnsent(): void {
    const unsent = this.outbox.keepOnlyUnsent();
    this.board.startOver((item) => unsent.has(item.id));
  }

  private resume(): void {
    this.restartedRun = null;
    this.board.scene.removeOverdue();
    // The companion let fades run on while the link was down, so its times may differ from these.
    this.outbox.resend(this.board.scene.fadingIds());
    this.inStep = true;
    this.onWork();
  }

  private changeFor(number: number): number {
    this.lastChange = this.changeBase + number;
    return this.lastChange;
  }
}
