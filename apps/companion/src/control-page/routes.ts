import type { ServerResponse } from 'node:http';
import type { Answer } from '@overmark/core/session/host/gate';
import type { Host } from '@overmark/core/session/host/host';
import type { Companion } from '../companion';
import { UserError } from '../user-error';

/** `request` is the method, a space, and the path after the secret. */
export type Route = (request: string, response: ServerResponse) => Promise<void>;

/** Takes the pattern's groups. */
type Action = (...words: string[]) => unknown;

export async function createRoutes(companion: Companion, answer: Host['answer']): Promise<Route> {
  const { host, devices, invitation } = companion;

  function answerRequest(code: string, choice: string): void {
    if (!answer(code, choice as Answer)) throw new UserError('That device is no longer waiting.');
  }

  function revoke(id: string): void {
    devices.forget(id);
    host.revoke(id);
  }

  const actions: [RegExp, Action][] = [
    [/^POST requests\/(\d{6})\/(once|remember|decline)$/, answerRequest],
    [/^DELETE devices\/([\w-]+)$/, revoke],
    [/^POST clear$/, () => host.clearScreen()],
    [/^POST browser\/(on|off)$/, (choice) => invitation.allowBrowsers(choice === 'on')],
  ];

  return async (request, response) => {
    if (request === 'GET state') return void response.end(JSON.stringify(devices.allowed.getState()));
    for (const [pattern, act] of actions) {
      const words = pattern.exec(request)?.slice(1);
      if (!words) continue;
      await act(...words.map(decodeURIComponent));
      return void response.writeHead(204).end();
    }
    response.writeHead(404).end();
  };
}
