import { PIECE_BYTES, type FrameHeader, type HostMessage } from '../../protocol/messages';

/** Cuts live-view frames into pieces, and tells each frame's sender when the phone has shown it. */
export class FrameSender {
  private readonly waiting: (HostMessage | Uint8Array)[] = [];
  private readonly unshown = new Map<number, () => void>();
  private made = 0;

  add(header: FrameHeader, jpeg: Uint8Array): Promise<void> {
    const id = this.made++;
    this.waiting.push({ type: 'frame', id, pieces: Math.ceil(jpeg.length / PIECE_BYTES), header });
    for (let at = 0; at < jpeg.length; at += PIECE_BYTES)
      this.waiting.push(jpeg.subarray(at, at + PIECE_BYTES));
    return new Promise((resolve) => this.unshown.set(id, resolve));
  }

  next(): HostMessage | Uint8Array | null {
    return this.waiting.shift() ?? null;
  }

  /** Settles the earlier frames too: the phone skips a frame that is replaced before it is drawn. */
  shown(lastId: number): void {
    for (const [id, resolve] of this.unshown) {
      if (id > lastId) break;
      this.unshown.delete(id);
      resolve();
    }
  }
}
