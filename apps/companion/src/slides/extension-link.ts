import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { slideStateSchema } from '@overmark/core/protocol/computer-state';
import { WebSocketServer, type VerifyClientCallbackSync, type WebSocket } from 'ws';
import * as z from 'zod/mini';
import type { Deck } from './browsers';

/** A tab repeats its report every second, so one that has gone quiet has closed or crashed. */
const REPORT_LIFE_MS = 3000;
const reportSchema = z.object({ deck: z.nullable(z.omit(slideStateSchema, { available: true })) });

/** Chrome names an extension by its key's hash, written in the letters a to p. */
export function extensionOrigin(key: string): string {
  const hash = createHash('sha256').update(Buffer.from(key, 'base64')).digest('hex').slice(0, 32);
  return `chrome-extension://${hash.replace(/./g, (digit) => String.fromCharCode(97 + parseInt(digit, 16)))}`;
}

function parseReport(text: string): z.infer<typeof reportSchema> | null {
  try {
    return reportSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export interface ExtensionLink {
  isConnected(): boolean;
  deck(): Deck | null;
  close(): Promise<void>;
}

/**
 * Copies the extension into `folder`, from which the browser loads it, and listens for it on loopback.
 * The socket's address is left in that folder, so the extension finds it whatever the companion's port.
 */
export async function openExtensionLink(
  source: string,
  folder: string,
  changed: () => void,
): Promise<ExtensionLink> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  for (const name of await readdir(source))
    await writeFile(join(folder, name), await readFile(join(source, name)));
  const origin = extensionOrigin(JSON.parse(await readFile(join(source, 'manifest.json'), 'utf8')).key);
  const path = `/${randomBytes(16).toString('hex')}`;
  const verifyClient: VerifyClientCallbackSync = (request) => request.origin === origin;
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0, path, maxPayload: 1024, verifyClient });
  await once(server, 'listening');

  const reports = new WeakMap<WebSocket, { deck: Deck | null; at: number }>();
  server.on('connection', (socket) => {
    socket.on('error', () => socket.terminate());
    socket.on('close', changed);
    socket.on('message', (data) => {
      const report = parseReport(String(data));
      if (!report) return socket.close(1008);
      reports.set(socket, { deck: report.deck, at: performance.now() });
      changed();
    });
    changed();
  });

  const addressFile = join(folder, 'companion.json');
  const close = async (): Promise<void> => {
    for (const socket of server.clients) socket.terminate();
    server.close();
    await rm(addressFile, { force: true });
  };
  const url = `ws://127.0.0.1:${(server.address() as AddressInfo).port}${path}`;
  await writeFile(addressFile, JSON.stringify({ url }), { mode: 0o600 }).catch(async (error: unknown) => {
    await close();
    throw error;
  });
  return {
    isConnected: () => server.clients.size > 0,
    deck: () =>
      [...server.clients]
        .map((socket) => reports.get(socket))
        .find((report) => report?.deck && performance.now() - report.at < REPORT_LIFE_MS)?.deck ?? null,
    close,
  };
}
