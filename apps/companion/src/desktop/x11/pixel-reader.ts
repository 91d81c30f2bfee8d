import { readSync } from 'node:fs';
import { area } from '@overmark/core/geometry/rects';
import type { PixelRect } from '@overmark/core/geometry/spaces';
import type { Bitmap } from '../desktop';
import { COLOUR_PLANES, Z_PIXMAP, type Connection } from './connection';
import { shareMemory, type SharedMemory } from './shared-memory';
import type { Painter } from './window-stack';

/** The server does one thing at a time, and so do we: ink waits for at most one strip on either side. */
const STRIP_PIXELS = 1 << 17;
const STRIP_BYTES = STRIP_PIXELS * 4;
/** The server prepares one strip while we take in another. */
const LANES = 2;

/** Brings pixels from the server, a strip at a time. */
export class PixelReader {
  private canvas = { pixmap: 0, picture: 0, width: 0, height: 0 };
  /** A strip's place in shared memory is free again once its promise has settled. */
  private readonly lanes: Promise<unknown>[] = Array.from({ length: LANES }, () => Promise.resolve());

  private constructor(
    private readonly connection: Connection,
    private readonly memory: SharedMemory | null,
  ) {}

  static async open(connection: Connection): Promise<PixelReader> {
    return new PixelReader(connection, await shareMemory(connection, STRIP_BYTES * LANES));
  }

  async read(paint: Painter, rect: PixelRect, spare?: Buffer): Promise<Bitmap> {
    const { width, height } = rect;
    const data = spare?.subarray(0, area(rect) * 4) ?? Buffer.allocUnsafe(area(rect) * 4);
    const rows = Math.floor(STRIP_PIXELS / width);
    const strips = Array.from({ length: Math.ceil(height / rows) }, (_, index) => {
      const top = index * rows;
      const strip = { ...rect, y: rect.y + top, height: Math.min(rows, height - top) };
      const into = data.subarray(top * width * 4, (top + strip.height) * width * 4);
      const lane = index % LANES;
      const done = this.lanes[lane]!.then(() => this.readStrip(paint, strip, lane * STRIP_BYTES, into));
      this.lanes[lane] = done.catch(() => {});
      return done;
    });
    await Promise.all(strips);
    return { width, height, data };
  }

  close(): void {
    this.memory?.release();
  }

  private async readStrip(paint: Painter, strip: PixelRect, offset: number, into: Buffer): Promise<void> {
    const { connection, memory } = this;
    const { width, height } = strip;
    const { pixmap, picture } = this.canvasFor(strip);
    paint(picture, strip);
    // The server gives BGRX. Set one byte late that is XBGR, which a native swap turns into RGBX.
    if (memory) {
      await connection.ask((reply) =>
        memory.shm.GetImage(
          pixmap,
          0,
          0,
          width,
          height,
          COLOUR_PLANES,
          Z_PIXMAP,
          memory.segment,
          offset,
          reply,
        ),
      );
      readSync(memory.file, into, 1, into.length - 1, offset);
    } else {
      const { data } = await connection.ask<{ data: Buffer }>((reply) =>
        connection.client.GetImage(Z_PIXMAP, pixmap, 0, 0, width, height, COLOUR_PLANES, reply),
      );
      data.copy(into, 1);
    }
    into[0] = 0;
    into.swap32();
  }

  private canvasFor(strip: PixelRect): { pixmap: number; picture: number } {
    const { client, root, extensions } = this.connection;
    const old = this.canvas;
    if (strip.width <= old.width && strip.height <= old.height) return old;
    if (old.pixmap) {
      extensions.render.FreePicture(old.picture);
      client.FreePixmap(old.pixmap);
    }
    const [width, height] = [Math.max(strip.width, old.width), Math.max(strip.height, old.height)];
    const [pixmap, picture] = [client.AllocID(), client.AllocID()];
    client.CreatePixmap(pixmap, root, 24, width, height);
    extensions.render.CreatePicture(picture, pixmap, extensions.render.rgb24);
    this.canvas = { pixmap, picture, width, height };
    return this.canvas;
  }
}
