import { readFile } from 'node:fs/promises';
import type { ServerResponse } from 'node:http';
import type { Answer } from '@overmark/core/session/host/gate';
import type { Host } from '@overmark/core/session/host/host';
import type { Companion } from '../companion';
import { UserError } from '../user-error';
import { StateFeed } from './state-feed';

/** `request` is the method, a space, and the path after the secret. */
export type Route = (request: string, response: ServerResponse) => Promise<void>;

interface Content {
  readonly contentType: string;
  readonly data: Uint8Array | string;
  readonly fileName?: string;
}

/** Takes the groups of its pattern. */
type Handler<Result> = (...words: string[]) => Result | Promise<Result>;

const PAGE_FILES: Readonly<Record<string, string>> = {
  'index.html': 'text/html; charset=utf-8',
  'main.js': 'text/javascript; charset=utf-8',
  'style.css': 'text/css; charset=utf-8',
  'Ionicons.ttf': 'font/ttf',
};

async function pageFile(name: string): Promise<Content | null> {
  const contentType = PAGE_FILES[name];
  if (!contentType) return null;
  return { contentType, data: await readFile(new URL(`./control/${name}`, import.meta.url)) };
}

function send(response: ServerResponse, { contentType, data, fileName }: Content): void {
  if (fileName) {
    // RFC 8187 leaves fewer characters unescaped than a URL does.
    const name = encodeURIComponent(fileName).replace(/['()*]/g, (it) => `%${it.charCodeAt(0).toString(16)}`);
    response.setHeader('Content-Disposition', `inline; filename*=UTF-8''${name}`);
  }
  response.writeHead(200, { 'Content-Type': contentType }).end(data);
}

function dispatch<Result>(table: [RegExp, Handler<Result>][], request: string): Promise<Result> | null {
  for (const [pattern, handle] of table) {
    const words = pattern.exec(request)?.slice(1);
    if (words) return Promise.resolve(handle(...words.map(decodeURIComponent)));
  }
  return null;
}

/** What the control page can read and do. */
export async function createRoutes(companion: Companion, answer: Host['answer']): Promise<Route> {
  const { host, devices, invitation } = companion;
  const parts = await companion.parts();
  const { library } = parts;
  const feed = new StateFeed(companion, parts);

  function answerRequest(code: string, choice: string): void {
    if (!answer(code, choice as Answer)) throw new UserError('That device is no longer waiting.');
  }

  function revoke(id: string): void {
    devices.forget(id);
    host.revoke(id);
  }

  async function thumbnail(id: string): Promise<Content | null> {
    const data = await library.thumbnail(id);
    return data ? { contentType: 'image/jpeg', data } : null;
  }

  const readings: [RegExp, Handler<Content | null>][] = [
    [/^GET $/, () => pageFile('index.html')],
    [/^GET (\w+\.\w+)$/, pageFile],
    [
      /^GET state$/,
      async () => ({ contentType: 'application/json', data: JSON.stringify(await feed.refresh()) }),
    ],
    [/^GET library\/([^/]+)$/, (id) => library.download(id)],
    [/^GET library\/([^/]+)\/thumbnail$/, thumbnail],
  ];

  const actions: [RegExp, Handler<unknown>][] = [
    [/^POST requests\/(\d{6})\/(once|remember|decline)$/, answerRequest],
    [/^DELETE devices\/([^/]+)$/, revoke],
    [/^POST clear$/, () => host.clearScreen()],
    [/^POST browser\/(on|off)$/, (choice) => invitation.allowBrowsers(choice === 'on')],
    [/^POST library\/([^/]+)\/open$/, (id) => library.open(id)],
    [/^DELETE library\/([^/]+)$/, (id) => library.remove(id)],
  ];

  return async (request, response) => {
    if (request === 'GET events') return feed.follow(response);
    const content = await dispatch(readings, request);
    if (content) return send(response, content);
    const done = dispatch(actions, request);
    await done;
    response.writeHead(done ? 204 : 404).end();
  };
}
