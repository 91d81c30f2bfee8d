import type { Scene } from '../../board/scene';
import type { Stage } from '../../board/stage';
import type { SlideDirection } from '../../protocol/computer-state';
import type { Transport } from '../../protocol/link';
import {
  wireTime,
  type FrameHeader,
  type HostMessage,
  type LinkMessage,
  type OfType,
  type PhoneMessage,
  type SaveType,
} from '../../protocol/messages';
import { ChannelError } from '../../protocol/secure-channel';
import type { Ending, HostPeer } from '../peer';
import { PictureExchange } from '../picture-exchange';
import { applyChange } from './apply-change';
import { FrameSender } from './frame-sender';
import type { Device } from './gate';

/** What only the real computer can do. */
export interface HostServices {
  stepSlide(direction: SlideDirection): void;
  /** Keeps what the display shows now, for the saves that follow until the next call. */
  holdForSave(displayId: string): void;
  /** Resolves once the item is safely stored. An error's message is shown on the phone as it is. */
  save(request: { name: string; saveType: SaveType; displayId: string }): Promise<void>;
}

interface PresenterListener {
  selectedDisplay(displayId: string): void;
  viewWidth(widthPx: number): void;
  stage(change: Partial<Stage>): void;
  ended(ending: Ending): void;
}

/** The approved device that is drawing, for the life of one link. */
export class Presenter {
  private readonly frames = new FrameSender();
  private readonly pictures: PictureExchange | null;
  private displayId: string | null = null;
  /** Until the phone has taken this board, its changes were meant for the one before, and are passed over. */
  private awaitedBoard: string | null = null;
  private snapshot: string[] | null = null;
  private hasEnded = false;

  constructor(
    readonly peer: HostPeer,
    readonly device: Device,
    private readonly scene: Scene,
    private readonly services: HostServices,
    private readonly listener: PresenterListener,
  ) {
    this.pictures = this.transport === 'bluetooth' ? null : new PictureExchange(scene);
    peer.approved = true;
    peer.sources = [
      { lane: 'bulk', next: () => this.frames.next() },
      { lane: 'ink', next: () => this.nextOfSnapshot() ?? this.pictures?.next() ?? null },
    ];
    peer.handOver({
      message: (message) => this.receive(message),
      ended: (ending) => {
        this.hasEnded = true;
        this.frames.shown(Infinity);
        listener.ended(ending);
      },
    });
  }

  get transport(): Transport {
    return this.peer.link.transport;
  }

  /** The number of the phone's last change that is in the scene, for a frame's `painted`. */
  get lastChange(): number {
    return this.peer.receivedCount;
  }

  /** Resolves when the phone has shown the frame, or the link has ended. */
  sendFrame(header: FrameHeader, jpeg: Uint8Array): Promise<void> {
    if (this.hasEnded) return Promise.resolve();
    const shown = this.frames.add(header, jpeg);
    this.peer.pump();
    return shown;
  }

  /** Has the phone drop its board and take the scene as it now is. */
  sendScene(board: string, run: string): void {
    this.awaitedBoard = board;
    this.snapshot = this.scene
      .list()
      .map((item) => item.id)
      .reverse();
    this.peer.send({ type: 'scene', board, run, topOrder: this.scene.topOrder });
    this.peer.pump();
  }

  private nextOfSnapshot(): HostMessage | null {
    if (!this.snapshot) return null;
    for (let id = this.snapshot.pop(); id !== undefined; id = this.snapshot.pop()) {
      const item = this.scene.get(id);
      if (item) return { type: 'scene.item', item, leftMs: wireTime(this.scene.timeLeft(id)) };
    }
    this.snapshot = null;
    return { type: 'scene.end' };
  }

  private receive(message: Exclude<PhoneMessage, LinkMessage>): void {
    switch (message.type) {
      case 'hello':
      case 'pair.reveal':
      case 'join':
        throw new ChannelError('malformed');
      case 'scene.ready':
        if (message.board === this.awaitedBoard) this.awaitedBoard = null;
        return;
      case 'display.select':
        this.displayId = message.displayId;
        return this.listener.selectedDisplay(message.displayId);
      case 'view.set':
        return this.listener.viewWidth(this.transport === 'bluetooth' ? 0 : message.widthPx);
      case 'frame.ack':
        return this.frames.shown(message.id);
      case 'slide.next':
      case 'slide.prev':
        return this.services.stepSlide(message.type === 'slide.next' ? 'next' : 'prev');
      case 'save.hold':
        return this.services.holdForSave(this.selectedDisplay());
      case 'save':
        return this.save(message, this.selectedDisplay());
      case 'image.request':
      case 'image.data':
        this.pictures?.receive(message);
        return this.peer.pump();
      case 'spotlight.set':
        return this.setStage({ spotlight: message.spotlight });
      case 'zoom.set':
        return this.setStage({ zoom: message.zoom });
      default:
        if (this.awaitedBoard !== null) return;
        applyChange(this.scene, message);
        if (!('item' in message) || message.item?.tool !== 'image') return;
        this.pictures?.notice(message.item);
        this.peer.pump();
    }
  }

  private selectedDisplay(): string {
    if (this.displayId === null) throw new ChannelError('malformed');
    return this.displayId;
  }

  private setStage(change: Partial<Stage>): void {
    if (this.awaitedBoard === null) this.listener.stage(change);
  }

  private save({ id, name, saveType }: OfType<PhoneMessage, 'save'>, displayId: string): void {
    const answer = (error: string | null): void => this.peer.send({ type: 'save.result', id, error });
    this.services.save({ name, saveType, displayId }).then(
      () => answer(null),
      (error: unknown) => answer((error instanceof Error ? error.message : String(error)).slice(0, 2000)),
    );
  }
}
