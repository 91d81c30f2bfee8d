import type { Parts } from '../parts';
import type { SavedItem } from './page-state';

interface Changing {
  readonly events: { on(event: 'change', listener: () => void): unknown };
}

export interface Shelf extends Changing {
  list(): Promise<readonly SavedItem[]>;
  thumbnail(id: string): Promise<Uint8Array | null>;
  download(id: string): Promise<{ fileName: string; contentType: string; data: Uint8Array }>;
  open(id: string): Promise<unknown>;
  remove(id: string): Promise<unknown>;
}

/** What the control page reads. A section is left out when its part is absent. */
export interface Sources extends Pick<Parts, 'transports'> {
  readonly library?: Shelf;
  readonly slides?: Changing & { readonly extensionFolder: string; readonly extensionConnected: boolean };
}
