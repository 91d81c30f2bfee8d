import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Item } from '../../board/items';
import { Scene } from '../../board/scene';
import { EMPTY_STAGE, STAGE_GRACE_MS, type Stage } from '../../board/stage';
import type { Display, Permissions, SlideState } from '../../protocol/computer-state';
import { randomText } from '../../protocol/crypto';
import { LIMITS } from '../../protocol/limits';
import type { Link } from '../../protocol/link';
import type { OfType, PhoneMessage } from '../../protocol/messages';
import { Alarm } from '../../time/clock';
import type { Ending, HostPeer } from '../peer';
import { letGo } from './apply-change';
import { Gate, refuse, type Answer, type ApprovalRequest, type Device, type GateOptions } from './gate';
import { Presenter, type HostServices } from './presenter';

/** What the companion knows about its computer, and passes on to the presenter. */
export interface ComputerState {
  readonly displays: readonly Display[];
  readonly permissions: Permissions;
  readonly slides: SlideState;
}

export interface HostState extends ComputerState {
  readonly requests: readonly ApprovalRequest[];
  readonly presenter: Presenter | null;
  /** Why the last presenter's link ended. */
  readonly lastEnding: Ending | null;
  /** The display that the stage and live view belong to. */
  readonly activeDisplayId: string | null;
  /** How wide a live-view picture the presenter can show; 0 when none is wanted. */
  readonly viewWidthPx: number;
  readonly stage: Stage;
}

export interface HostOptions extends GateOptions {
  readonly computer: ComputerState;
  readonly services: HostServices;
  /** The board id stored by the last run, if any. */
  readonly boardId: string | null;
  /** Must store the id before it returns, or a restart could bring cleared marks back. */
  storeBoardId(boardId: string): void;
}

/** The companion's side of every link: who may present, and the scene and stage that they have made. */
export class Host {
  readonly scene: Scene;
  readonly state: StoreApi<HostState>;
  private readonly gate: Gate;
  private readonly run: string;
  private readonly liftStage: Alarm;
  private boardId: string | null;
  /** The session that presents, or did until its link was lost. Only a user's tap displaces it. */
  private floor: string | null = null;

  constructor(private readonly options: HostOptions) {
    this.scene = new Scene(options.clock);
    this.state = createStore<HostState>(() => ({
      ...options.computer,
      requests: [],
      presenter: null,
      lastEnding: null,
      activeDisplayId: null,
      viewWidthPx: 0,
      stage: EMPTY_STAGE,
    }));
    this.run = randomText(options.crypto, 9);
    this.boardId = options.boardId;
    this.liftStage = new Alarm(options.clock, () => this.clearStage());
    this.gate = new Gate(options, {
      requestsChanged: (requests) => this.state.setState({ requests }),
      joined: (peer, device, join) => this.admit(peer, device, join),
    });
    // Undo may bring a removed image back, so the newest spare pictures are kept.
    this.scene.on('picture', () => {
      for (const id of this.scene.sparePictureIds().slice(0, -LIMITS.images)) this.scene.forgetPicture(id);
    });
  }

  /** Takes a new link from any transport. None of them earns trust. */
  accept(link: Link): void {
    this.gate.accept(link);
  }

  /** False if no request with these digits is waiting. */
  answer(code: string, answer: Answer): boolean {
    return this.gate.answer(code, answer);
  }

  /** Ends a device's links. The store of devices must have forgotten its token already. */
  revoke(deviceId: string): void {
    this.gate.revoke(deviceId);
    if (this.presenter?.device.id !== deviceId) return;
    refuse(this.presenter.peer, 'tokenRefused');
    this.floor = null;
    this.clearStage();
  }

  update(change: Partial<ComputerState>): void {
    this.state.setState(change);
    if (this.presenter) announce(this.presenter.peer, change);
  }

  /** The owner's own Clear: everything goes, on every display and on the phone. */
  clearScreen(): void {
    this.replaceBoard([], new Map());
  }

  /** Puts other items on the screen, such as a project's. `pictures` holds images' JPEGs as base64, by id. */
  replaceBoard(items: readonly Item[], pictures: ReadonlyMap<string, string>): void {
    for (const item of this.scene.list()) this.scene.remove(item.id);
    for (const item of items) this.scene.put(item);
    for (const [id, picture] of pictures) this.scene.setPicture(id, picture);
    letGo(this.scene);
    this.clearStage();
    const boardId = this.renewBoard();
    this.presenter?.sendScene(boardId, this.run);
  }

  /** The computer has woken from sleep. Its link is dead, and the phone resends what is still to show. */
  woke(): void {
    this.presenter?.peer.close();
    this.scene.removeFading();
    this.clearStage();
  }

  close(): void {
    this.gate.close();
    this.presenter?.peer.close('quit');
    this.clearStage();
    this.scene.removeFading();
  }

  private get presenter(): Presenter | null {
    return this.state.getState().presenter;
  }

  private admit(
    peer: HostPeer,
    device: Device,
    { session, takeOver, board }: OfType<PhoneMessage, 'join'>,
  ): void {
    if (!takeOver && this.floor !== null && this.floor !== session) return peer.close('replaced');
    const returning = this.floor === session;
    this.presenter?.peer.close(returning ? undefined : 'replaced');
    this.floor = session;
    this.liftStage.cancel();
    if (!returning) this.clearStage();
    const presenter = new Presenter(peer, device, this.scene, this.options.services, {
      selectedDisplay: (displayId) => this.selectDisplay(displayId),
      viewWidth: (viewWidthPx) => this.state.setState({ viewWidthPx }),
      stage: (change) => this.state.setState(({ stage }) => ({ stage: { ...stage, ...change } })),
      ended: (ending) => this.release(ending),
    });
    announce(peer, this.state.getState());
    const sameBoard = board !== undefined && board.id === this.boardId;
    if (sameBoard && (board.complete || board.run !== this.run)) {
      peer.send({ type: 'scene.keep', run: this.run });
      peer.pump();
    } else {
      if (!sameBoard) this.dropImagesWithoutPictures();
      presenter.sendScene(sameBoard ? board.id : this.renewBoard(), this.run);
    }
    this.state.setState({ presenter });
  }

  private release(lastEnding: Ending): void {
    letGo(this.scene);
    this.state.setState({ presenter: null, lastEnding, viewWidthPx: 0 });
    const { spotlight, zoom } = this.state.getState().stage;
    if (lastEnding === 'left') {
      this.floor = null;
      this.clearStage();
    } else if (spotlight || zoom) {
      this.liftStage.set(STAGE_GRACE_MS);
    }
  }

  private selectDisplay(activeDisplayId: string): void {
    if (activeDisplayId === this.state.getState().activeDisplayId) return;
    this.state.setState({ activeDisplayId, stage: EMPTY_STAGE });
  }

  private clearStage(): void {
    this.liftStage.cancel();
    this.state.setState({ stage: EMPTY_STAGE });
  }

  /** Their pictures were on a phone that has gone. */
  private dropImagesWithoutPictures(): void {
    for (const item of this.scene.list()) {
      if (item.tool === 'image' && !this.scene.pictureOf(item.id)) this.scene.remove(item.id);
    }
  }

  private renewBoard(): string {
    this.boardId = randomText(this.options.crypto, 9);
    this.options.storeBoardId(this.boardId);
    return this.boardId;
  }
}

function announce(peer: HostPeer, { displays, permissions, slides }: Partial<ComputerState>): void {
  if (displays) peer.send({ type: 'displays', displays: [...displays] });
  if (permissions) peer.send({ type: 'permissions', permissions });
  if (slides) peer.send({ type: 'slide.state', slides });
}
