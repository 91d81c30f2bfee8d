import type { PhoneMessage, SaveType } from '../../protocol/messages';

export type SaveResult = { readonly ok: true } | { readonly ok: false; readonly error: string };

export const NOT_CONNECTED = 'Not connected to your computer. Try again once it reconnects.';
const INTERRUPTED = 'The connection dropped before your computer confirmed the save.';

/** Saves in progress on one link. They go out after every change to the board, and never wait for a new link. */
export class Saves {
  private readonly waiting: PhoneMessage[] = [];
  private readonly answers = new Map<number, (result: SaveResult) => void>();
  private made = 0;

  hold(): void {
    this.waiting.push({ type: 'save.hold' });
  }

  save(name: string, saveType: SaveType): Promise<SaveResult> {
    const id = this.made++;
    this.waiting.push({ type: 'save', id, name, saveType });
    return new Promise((resolve) => this.answers.set(id, resolve));
  }

  next(): PhoneMessage | null {
    return this.waiting.shift() ?? null;
  }

  answered(id: number, error: string | null): void {
    this.answers.get(id)?.(error === null ? { ok: true } : { ok: false, error });
    this.answers.delete(id);
  }

  interrupt(): void {
    this.waiting.length = 0;
    for (const id of this.answers.keys()) this.answered(id, INTERRUPTED);
  }
}
