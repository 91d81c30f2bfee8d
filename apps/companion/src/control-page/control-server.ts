import { randomBytes, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Host } from '@overmark/core/session/host/host';
import type { Companion } from '../companion';
import { UserError } from '../user-error';
import type { Route } from './routes';

const HEADERS = new Map([
  [
    'Content-Security-Policy',
    "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self' data:; font-src 'self'; " +
      "connect-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
  ],
  ['Cache-Control', 'no-store'],
  ['Cross-Origin-Opener-Policy', 'same-origin'],
  ['Cross-Origin-Resource-Policy', 'same-origin'],
  // With "no-referrer", some browsers send the page's own requests with the Origin "null".
  ['Referrer-Policy', 'same-origin'],
  ['X-Content-Type-Options', 'nosniff'],
]);

const REFUSAL =
  'This is not the address of the control page. Use the one that Overmark printed when it last started.';

export interface ControlServer {
  /** Holds this run's secret. */
  readonly url: string;
  /** Leads to `url` once. For a browser's command line, which the computer's other users can read. */
  readonly oneTimeUrl: string;
  close(): void;
}

const newSecret = (): string => randomBytes(18).toString('base64url');

function isSame(given: string, secret: string): boolean {
  const [a, b] = [Buffer.from(given), Buffer.from(secret)];
  return a.length === b.length && timingSafeEqual(a, b);
}

function sendText(response: ServerResponse, status: number, text: string): void {
  if (!response.headersSent) response.writeHead(status, { 'Content-Type': 'text/plain; charset=utf-8' });
  response.end(text);
}

/** Listens on loopback, and lets through only requests that carry the secret and come from its own page. */
export async function startControlServer(
  companion: Companion,
  answer: Host['answer'],
): Promise<ControlServer> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const ownHost = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  const ownOrigin = `http://${ownHost}`;
  const secret = newSecret();
  const ticket = newSecret();
  let ticketUsed = false;
  let router: Promise<Route> | undefined;

  async function handle(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { host, origin = ownOrigin } = request.headers;
    const [, given = '', ...path] = (request.url ?? '').replace(/\?.*/, '').split('/');
    if (host !== ownHost || origin !== ownOrigin) return sendText(response, 403, REFUSAL);
    const isTicket = !ticketUsed && isSame(given, ticket);
    if (!isTicket && !isSame(given, secret)) return sendText(response, 403, REFUSAL);
    ticketUsed ||= isTicket;
    if (isTicket || path.length === 0) return void response.writeHead(303, { Location: `/${secret}/` }).end();
    router ??= import('./routes').then(({ createRoutes }) => createRoutes(companion, answer));
    const route = await router;
    await route(`${request.method} ${path.join('/')}`, response);
  }

  server.on('error', () => undefined);
  server.on('request', (request, response) => {
    response.setHeaders(HEADERS);
    handle(request, response).catch((error: Error) =>
      sendText(response, error instanceof UserError ? 400 : 500, error.message),
    );
  });
  return {
    url: `${ownOrigin}/${secret}/`,
    oneTimeUrl: `${ownOrigin}/${ticket}`,
    close: () => server.close().closeAllConnections(),
  };
}
