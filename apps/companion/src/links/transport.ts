import { setTimeout as sleep } from 'node:timers/promises';
import type { Link } from '@overmark/core/protocol/link';

export interface Status {
  /** A phone can connect this way now. */
  readonly ready: boolean;
  /** Sentences for the owner: how things stand, and what is missing. May quote a device's own name. */
  readonly text: string;
}

export interface TransportOptions {
  /** The address and port that the companion listens on. */
  readonly host: string;
  readonly port: number;
  readonly id: string;
  readonly name: string;
  accept(link: Link): void;
}

export interface TransportContext extends TransportOptions {
  readonly signal: AbortSignal;
  report(status: Status): void;
}

/** One way for a phone to find or reach the companion. */
export interface TransportModule {
  /** Runs until the signal aborts, and settles once it has tidied up. */
  run(context: TransportContext): Promise<void>;
  /** Looks once, and offers nothing to any phone. */
  check(signal: AbortSignal): Promise<Status>;
}

export const ready = (text: string): Status => ({ ready: true, text });
export const notReady = (text: string): Status => ({ ready: false, text });

export const messageOf = (error: unknown): string => (error instanceof Error ? error.message : String(error));

/** Runs `attempt` again, after a pause, each time that it ends or fails, until the signal aborts. */
export async function keepTrying(
  signal: AbortSignal,
  pauseMs: number,
  attempt: (signal: AbortSignal) => Promise<void>,
  failed: (error: unknown) => void,
): Promise<void> {
  while (!signal.aborted) {
    // A socket that never connects leaves its listener on a signal, so each try gets one to throw away.
    const own = new AbortController();
    const abort = (): void => own.abort();
    signal.addEventListener('abort', abort);
    await attempt(own.signal).catch((error: unknown) => signal.aborted || failed(error));
    signal.removeEventListener('abort', abort);
    await sleep(pauseMs, null, { signal }).catch(() => undefined);
  }
}

/** Cuts text to a number of UTF-8 bytes, between characters. */
export function fitBytes(text: string, bytes: number): string {
  return text.slice(0, new TextEncoder().encodeInto(text, new Uint8Array(bytes)).read);
}
