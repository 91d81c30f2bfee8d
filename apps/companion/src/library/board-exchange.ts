// How a display's board becomes something to save, and how a project becomes the board again.
import { randomBytes } from 'node:crypto';
import { byDepth, isFading, isMark, type Item } from '@overmark/core/board/items';
import type { Scene } from '@overmark/core/board/scene';
import { wholeDisplay } from '@overmark/core/geometry/rects';
import { canCapture, startingDisplay, type Display } from '@overmark/core/protocol/computer-state';
import { LIMITS } from '@overmark/core/protocol/limits';
import type { Host } from '@overmark/core/session/host/host';
import type { Desktop } from '../desktop/desktop';
import type { Overlay } from '../overlay/overlay';
import { renderItems } from '../overlay/render-items';
import { UserError } from '../user-error';
import { fromPremultiplied, screenPng } from './drawing-file';
import type { Project } from './project-file';

export interface Sources {
  readonly host: Pick<Host, 'scene' | 'state' | 'replaceBoard'>;
  readonly desktop: Desktop;
  readonly overlay: Pick<Overlay, 'flush' | 'snapshot'>;
}

type Board = Pick<Project, 'items' | 'pictures'>;

/** What a display showed at one moment. */
export interface Held extends Board {
  readonly display: Display;
  readonly png: Promise<Buffer>;
}

/** An image whose picture never arrived is not on the screen, so it is left out. */
function withPictures(items: readonly Item[], scene: Scene): Board {
  const pictures = new Map<string, string>();
  for (const { id } of items) {
    const jpeg = scene.pictureOf(id);
    if (jpeg) pictures.set(id, jpeg);
  }
  return { items: items.filter((item) => isMark(item) || pictures.has(item.id)), pictures };
}

async function takePng({ desktop, overlay }: Sources, display: Display, board: Board): Promise<Buffer> {
  const permissions = desktop.permissions();
  if (!canCapture(permissions))
    return fromPremultiplied(await renderItems(board.items, board.pictures, display))
      .png()
      .toBuffer();
  overlay.flush();
  const shown = permissions.captureIncludesOverlay ? null : overlay.snapshot(display.id);
  return screenPng(await desktop.capture(display.id, wholeDisplay(display)), shown);
}

export function holdBoard(sources: Sources, display: Display): Held {
  const { scene } = sources.host;
  // The stroke under the pen grows in place.
  const items = scene
    .list(display.id)
    .map((item) => (item === scene.openStroke ? structuredClone(item) : item));
  const board = withPictures(items, scene);
  const png = takePng(sources, display, board);
  png.catch(() => undefined); // A failure is reported if a drawing is asked for.
  return { ...board, display, png };
}

/**
 * Replaces the marks of the project's display, or of the one in use if that is absent. Its fading marks
 * come back as marks that stay: whoever saved them wanted them kept.
 */
export function putOnScreen({ host, desktop }: Sources, project: Project): void {
  const displays = desktop.displays();
  const display =
    displays.find(({ id }) => id === project.display.id) ??
    startingDisplay(displays, host.state.getState().activeDisplayId);
  if (!display) throw new UserError('There is no display to open this project on.');
  const elsewhere = host.scene.list().filter((item) => item.displayId !== display.id && !isFading(item));
  const kept = withPictures(elsewhere, host.scene);
  const pictures = new Map(kept.pictures);
  // New ids, since the same project may already be open on another display.
  const prefix = randomBytes(6).toString('base64url');
  const items = project.items.toSorted(byDepth).map((item, order): Item => {
    const place = { id: `${prefix}-${order}`, displayId: display.id, order };
    if (isMark(item)) return { ...item, ...place, fade: false };
    pictures.set(place.id, project.pictures.get(item.id) ?? '');
    return { ...item, ...place };
  });
  if (pictures.size > LIMITS.images)
    throw new UserError(
      `The displays can hold ${LIMITS.images} images in all: clear the screen, then open this.`,
    );
  host.replaceBoard([...kept.items, ...items], pictures);
}
