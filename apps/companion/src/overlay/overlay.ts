import { EventEmitter } from 'node:events';
import type { Item } from '@overmark/core/board/items';
import type { Host } from '@overmark/core/session/host/host';
import { Alarm, type Clock } from '@overmark/core/time/clock';
import type { Bitmap, Desktop } from '../desktop/desktop';
import { DisplayPainter } from './display-painter';

export interface Still {
  readonly displayId: string;
  readonly bitmap: Bitmap;
}

/** Keeps every display's overlay showing the host's scene. */
export class Overlay {
  readonly events = new EventEmitter<{ still: []; settled: [] }>();
  readonly still: Still | null = null;
  private readonly painters = new Map<string, DisplayPainter>();
  private readonly nextExitFrame: Alarm;
  private readonly stopWatching: () => void;
  private scheduled = false;

  constructor(
    private readonly desktop: Desktop,
    private readonly host: Pick<Host, 'scene' | 'state'>,
    clock: Clock,
  ) {
    const { scene } = host;
    this.nextExitFrame = new Alarm(clock, () => this.stepExits());
    scene.on('put', (item) => this.painterOf(item)?.put(item, item === scene.openStroke));
    scene.on('removed', (item) => this.painterOf(item)?.remove(item));
    scene.on('extended', (stroke, length) => this.painterOf(stroke)?.extend(stroke, length));
    scene.on('ended', (stroke) => this.painterOf(stroke)?.end(stroke));
    scene.on('exiting', () => this.stepExits());
    this.stopWatching = desktop.onChange(() => this.rebuild());
    this.rebuild();
  }

  flush(): boolean {
    this.scheduled = false;
    for (const painter of this.painters.values()) painter.paint();
    return true;
  }

  retakeStill(): void {}

  close(): void {
    this.stopWatching();
    this.nextExitFrame.cancel();
    this.painters.clear();
  }

  private painterOf(item: Item): DisplayPainter | undefined {
    if (!this.scheduled) queueMicrotask(() => this.flush());
    this.scheduled = true;
    return this.painters.get(item.displayId);
  }

  private stepExits(): void {
    const { scene } = this.host;
    const exiting = scene.fadingIds().filter((id) => scene.opacityOf(id) < 1);
    for (const item of exiting.map((id) => scene.get(id)!)) this.painterOf(item)?.refresh(item);
    if (exiting.length > 0) this.nextExitFrame.set(15);
  }

  private rebuild(): void {
    const { scene } = this.host;
    const { translucent } = this.desktop.permissions();
    const looks = {
      opacityOf: (item: Item) => (translucent ? scene.opacityOf(item.id) : 1),
      pictureOf: () => null,
    };
    this.painters.clear();
    for (const display of this.desktop.displays())
      this.painters.set(display.id, new DisplayPainter(display, this.desktop, looks));
    for (const item of scene.list()) this.painterOf(item)?.put(item, item === scene.openStroke);
  }
}
