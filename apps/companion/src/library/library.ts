import { EventEmitter } from 'node:events';
import { rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { SaveType } from '@overmark/core/protocol/messages';
import { causeOf, codeOf } from '../system-error';
import { UserError } from '../user-error';
import { holdBoard, putOnScreen, type Held, type Sources } from './board-exchange';
import { readCard, readLibraryFile, type Card } from './catalogue';
import { labelPng } from './drawing-file';
import { encodeProject, parseProject } from './project-file';
import { fileNameFor, Shelf, typeOf } from './shelf';

export interface LibraryItem {
  /** Its file's name. */
  readonly id: string;
  readonly name: string;
  readonly type: SaveType;
  readonly savedAt: string;
  /** Why it cannot be opened, as a sentence; else null. */
  readonly problem: string | null;
}

const CONTENT_TYPES: Record<SaveType, string> = { drawing: 'image/png', project: 'application/json' };

/** Saved drawings and projects, a file each. Whatever fails throws a UserError. */
export class Library {
  readonly events = new EventEmitter<{ change: [] }>();
  private readonly shelf: Shelf;
  private readonly cards = new Map<string, { stamp: string; card: Promise<Card> }>();
  private held: Held | null = null;

  constructor(private readonly options: Sources & { readonly folder: string }) {
    this.shelf = new Shelf(options.folder);
  }

  /** Keeps what the display shows now, since marks may fade while the name is typed. */
  hold(displayId: string): void {
    const display = this.options.desktop.displays().find(({ id }) => id === displayId);
    this.held = display ? holdBoard(this.options, display) : null;
  }

  async save({
    name,
    saveType,
    displayId,
  }: {
    name: string;
    saveType: SaveType;
    displayId: string;
  }): Promise<void> {
    if (this.held?.display.id !== displayId) this.hold(displayId);
    const { held } = this;
    if (!held) throw new UserError('That display is no longer connected, so nothing was saved.');
    const label = { name, savedAt: new Date().toISOString() };
    try {
      const data =
        saveType === 'drawing' ? labelPng(await held.png, label) : await encodeProject({ ...held, ...label });
      await this.shelf.add(fileNameFor(name, saveType), data);
    } catch (error) {
      if (error instanceof UserError) throw error;
      if (codeOf(error) === 'ENOSPC')
        throw new UserError("Your computer's disk is full, so nothing was saved.");
      throw new UserError(`Your computer could not save this (${causeOf(error)}).`);
    }
    this.events.emit('change');
  }

  /** Newest first. */
  async list(): Promise<LibraryItem[]> {
    const items: LibraryItem[] = [];
    for (const id of await this.fileNames()) {
      const { label, problem, modifiedAt } = await this.cardOf(id);
      items.push({
        id,
        type: typeOf(id),
        name: label?.name ?? id,
        savedAt: label?.savedAt ?? modifiedAt,
        problem,
      });
    }
    return items.sort((a, b) => Date.parse(b.savedAt) - Date.parse(a.savedAt));
  }

  /** A JPEG, or null for a damaged item. */
  async thumbnail(id: string): Promise<Buffer | null> {
    await this.pathOf(id);
    return (await this.cardOf(id)).thumbnail;
  }

  async download(id: string): Promise<{ fileName: string; contentType: string; data: Buffer }> {
    const data = await readLibraryFile(await this.pathOf(id));
    return { fileName: id, contentType: CONTENT_TYPES[typeOf(id)], data };
  }

  /** Puts a project on the screen, and so on the phone. */
  async open(id: string): Promise<void> {
    if (typeOf(id) !== 'project') throw new UserError('Only a project can be put back on the screen.');
    putOnScreen(this.options, await parseProject((await this.download(id)).data));
  }

  async remove(id: string): Promise<void> {
    await rm(await this.pathOf(id), { force: true }).catch((error: unknown) => {
      throw new UserError(`This item cannot be deleted (${causeOf(error)}).`);
    });
    this.cards.delete(id);
    this.events.emit('change');
  }

  private fileNames(): Promise<string[]> {
    return this.shelf.fileNames().catch((error: unknown) => {
      throw new UserError(`The library in ${this.shelf.folder} cannot be read (${causeOf(error)}).`);
    });
  }

  /** Only a name that the folder lists is ever made into a path. */
  private async pathOf(id: string): Promise<string> {
    if (!(await this.fileNames()).includes(id)) throw new UserError('That item is no longer in the library.');
    return join(this.shelf.folder, id);
  }

  private async cardOf(id: string): Promise<Card & { modifiedAt: string }> {
    const path = join(this.shelf.folder, id);
    const { mtime, ctimeMs, size } = await stat(path).catch(() => ({
      mtime: new Date(0),
      ctimeMs: 0,
      size: 0,
    }));
    const stamp = `${ctimeMs} ${size}`;
    let known = this.cards.get(id);
    if (known?.stamp !== stamp) this.cards.set(id, (known = { stamp, card: readCard(path, typeOf(id)) }));
    return { ...(await known.card), modifiedAt: mtime.toISOString() };
  }
}
