import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { networkInterfaces, tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startWebServer, type WebServerOptions } from '../src/links/web-server';

const webFolder = mkdtempSync(join(tmpdir(), 'overmark-web-'));
writeFileSync(join(webFolder, 'index.html'), 'the app');
afterAll(() => rmSync(webFolder, { recursive: true }));

async function start(options: Partial<WebServerOptions> = {}) {
  const defaults = {
    host: '127.0.0.1',
    port: 0,
    lastPort: null,
    webFolder,
    servesOthers: () => false,
    accept() {},
  };
  const server = await startWebServer({ ...defaults, ...options });
  onTestFinished(server.close);
  return server;
}

const read = (port: number, path: string, localAddress?: string) =>
  new Promise((resolve, reject) =>
    get({ host: '127.0.0.1', port, path, localAddress }, async (answer) =>
      resolve([answer.statusCode, await text(answer)]),
    ).on('error', reject),
  );

test("it serves the app at each of the app's addresses, and nothing outside its folder", async () => {
  const { port } = await start();
  expect(await read(port, '/canvas')).toEqual([200, 'the app']);
  expect(await read(port, `/../${import.meta.filename.slice(1)}`)).toEqual([404, 'Not found.']);
});

test('when the last port is taken it picks another', async () => {
  const { port } = await start();
  expect((await start({ port: undefined, lastPort: port })).port).not.toBe(port);
});

// The request never leaves loopback, but it comes from an address that is not a loopback one.
const otherAddress = Object.values(networkInterfaces())
  .flat()
  .find((it) => it?.family === 'IPv4' && !it.internal)?.address;

test.runIf(otherAddress)('another address gets the app only once the owner allows browsers', async () => {
  let allowed = false;
  const { port } = await start({ servesOthers: () => allowed });
  expect(await read(port, '/', otherAddress)).toEqual([
    403,
    expect.stringContaining("Use a phone's browser"),
  ]);
  allowed = true;
  expect(await read(port, '/', otherAddress)).toEqual([200, 'the app']);
});
