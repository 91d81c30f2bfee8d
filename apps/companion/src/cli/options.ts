import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import envPaths from 'env-paths';
import { UserError } from '../user-error';

export interface Options {
  readonly command: 'run' | 'doctor' | 'help' | 'version';
  readonly host: string;
  readonly port: number | undefined;
  readonly dataDir: string;
  readonly browser: boolean;
  readonly open: boolean;
  readonly json: boolean;
}

export const HELP = `Draw on this computer's screen from a phone or tablet.

Usage
  overmark [options]    Run the companion
  overmark doctor       Check this computer's displays, permissions and connections

Options
  --host ADDRESS   Listen on this address only. 127.0.0.1 means this computer only: no Wi-Fi, USB or Bluetooth
  --port N         Listen on this port. 0 picks a free one. By default, the port used last
  --data-dir DIR   Keep keys, remembered devices and the library in this folder
  --browser        Let a phone's browser load the app, for this run. Use it on a network that you trust
  --no-open        Do not open the control page
  --json           Print one JSON object a line
  --version        Print the version
  -h, --help       Print this help

While it runs, type one of these and press Enter
  y   Allow the waiting device until Overmark quits
  r   Allow it and remember it
  n   Decline it
  c   Clear the screen
  q   Quit
When more than one device has asked, add the six digits: r 123456`;

const FLAGS = {
  host: { type: 'string', default: '0.0.0.0' },
  port: { type: 'string' },
  'data-dir': { type: 'string' },
  browser: { type: 'boolean', default: false },
  'no-open': { type: 'boolean', default: false },
  json: { type: 'boolean', default: false },
  version: { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
} as const;

const misuse = (problem: string): UserError => new UserError(`${problem}: see overmark --help.`);

function readHost(text: string): string {
  if (text === 'localhost') return '127.0.0.1';
  if (!isIP(text)) throw misuse(`--host takes an address such as 192.168.1.20, not "${text}"`);
  return text;
}

function readPort(text: string | undefined): number | undefined {
  if (text === undefined) return undefined;
  if (!/^\d+$/.test(text) || Number(text) > 65_535)
    throw misuse(`--port takes a number from 0 to 65535, not "${text}"`);
  return Number(text);
}

function split(
  args: string[],
): ReturnType<typeof parseArgs<{ options: typeof FLAGS; allowPositionals: true }>> {
  try {
    return parseArgs({ args, options: FLAGS, allowPositionals: true });
  } catch (error) {
    throw misuse((error as Error).message.replace(/\.\s.*/s, ''));
  }
}

export function readOptions(args: string[]): Options {
  const { values, positionals } = split(args);
  const words = positionals.join(' ');
  if (words !== '' && words !== 'doctor') throw misuse(`There is no command "${words}"`);
  if (values['data-dir'] === '') throw misuse('--data-dir takes a folder');
  return {
    command: values.help ? 'help' : values.version ? 'version' : words || 'run',
    host: readHost(values.host),
    port: readPort(values.port),
    dataDir: resolve(values['data-dir'] ?? envPaths('overmark', { suffix: '' }).data),
    browser: values.browser,
    open: !values['no-open'],
    json: values.json,
  };
}
