import { readFile, stat } from 'node:fs/promises';
import type { SaveType } from '@overmark/core/protocol/messages';
import sharp from 'sharp';
import { renderItems } from '../overlay/render-items';
import { causeOf } from '../system-error';
import { UserError } from '../user-error';
import { fromPremultiplied, readPngLabel } from './drawing-file';
import { MAX_PROJECT_BYTES, parseProject, type Label } from './project-file';

const THUMBNAIL_PX = 480;
/** The grey of the phone's board, on which both white and black ink show. */
const BOARD_COLOR = '#8E8E93';

/** What the control page shows of a file. */
export interface Card {
  readonly label: Label | null;
  readonly problem: string | null;
  readonly thumbnail: Buffer | null;
}

export async function readLibraryFile(path: string): Promise<Buffer> {
  try {
    if ((await stat(path)).size > MAX_PROJECT_BYTES) throw new Error('it is larger than 256 MB');
    return await readFile(path);
  } catch (error) {
    throw new UserError(`This file cannot be read (${causeOf(error)}).`);
  }
}

async function drawingCard(png: Buffer): Promise<Card> {
  const thumbnail = await sharp(png)
    .resize(THUMBNAIL_PX, THUMBNAIL_PX, { fit: 'inside' })
    .flatten({ background: BOARD_COLOR })
    .jpeg()
    .toBuffer()
    .catch(() => null);
  const problem = thumbnail ? null : 'This drawing is damaged: it is cut short or is not a picture.';
  return { label: await readPngLabel(png), problem, thumbnail };
}

async function projectCard(bytes: Buffer): Promise<Card> {
  const { name, savedAt, display, items, pictures } = await parseProject(bytes);
  const side = (px: number): number =>
    Math.ceil((px * THUMBNAIL_PX) / Math.max(display.widthPx, display.heightPx));
  const small = await renderItems(items, pictures, {
    widthPx: side(display.widthPx),
    heightPx: side(display.heightPx),
  });
  const straight = await fromPremultiplied(small).png({ compressionLevel: 0 }).toBuffer();
  return { ...(await drawingCard(straight)), label: { name, savedAt } };
}

export async function readCard(path: string, type: SaveType): Promise<Card> {
  try {
    return await (type === 'drawing' ? drawingCard : projectCard)(await readLibraryFile(path));
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    return { label: null, problem: error.message, thumbnail: null };
  }
}
