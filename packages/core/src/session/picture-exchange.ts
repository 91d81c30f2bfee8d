import type { Item } from '../board/items';
import type { Scene } from '../board/scene';
import { PIECE_BYTES, type PictureMessage } from '../protocol/messages';
import { ChannelError } from '../protocol/secure-channel';

/**
 * Moves images' JPEGs over one link. Whichever side holds an image without its picture asks for it,
 * so the bytes cross once, and again only if a side has lost them.
 */
export class PictureExchange {
  private readonly toRequest = new Set<string>();
  private readonly arriving = new Map<string, string>();
  private readonly toSend = new Map<string, number>();

  constructor(private readonly scene: Scene) {
    for (const item of scene.list()) this.notice(item);
  }

  notice(item: Item): void {
    if (item.tool !== 'image' || this.arriving.has(item.id) || this.scene.pictureOf(item.id)) return;
    this.arriving.set(item.id, '');
    this.toRequest.add(item.id);
  }

  receive(message: PictureMessage): void {
    const { id } = message;
    if (message.type === 'image.request') {
      if (this.scene.pictureOf(id) && !this.toSend.has(id)) this.toSend.set(id, 0);
      return;
    }
    const earlier = this.arriving.get(id);
    if (earlier === undefined) throw new ChannelError('malformed');
    const picture = earlier + message.part;
    if (picture.length < message.length) return void this.arriving.set(id, picture);
    this.arriving.delete(id);
    this.scene.setPicture(id, picture);
  }

  next(): PictureMessage | null {
    for (const id of this.toRequest) {
      this.toRequest.delete(id);
      return { type: 'image.request', id };
    }
    for (const [id, offset] of this.toSend) {
      const picture = this.scene.pictureOf(id) ?? '';
      const end = offset + PIECE_BYTES;
      if (end < picture.length) this.toSend.set(id, end);
      else this.toSend.delete(id);
      if (picture)
        return { type: 'image.data', id, length: picture.length, part: picture.slice(offset, end) };
    }
    return null;
  }
}
