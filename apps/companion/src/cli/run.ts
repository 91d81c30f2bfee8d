import { createInterface } from 'node:readline';
import { setTimeout as delay } from 'node:timers/promises';
import { systemClock } from '@overmark/core/time/system-clock';
import { startCompanion, type Surroundings } from '../companion';
import { startControlServer } from '../control-page/control-server';
import type { Options } from './options';
import { jsonReporter, type Reporter } from './reporter';
import { Terminal } from './terminal';

/** The screen clears when the process ends, so tidying up is never allowed to hold that back for long. */
const EXIT_LIMIT_MS = 3000;

async function serve(surroundings: Surroundings, reporter: Reporter, quit: () => void): Promise<void> {
  const { options, atExit } = surroundings;
  const companion = await startCompanion(surroundings);
  const { host, invitation, devices } = companion;
  const terminal = new Terminal(host, reporter, systemClock, quit);
  const control = await startControlServer(companion, (code, answer) => terminal.answer(code, answer));
  atExit(control.close);

  reporter.ready(invitation.state.getState(), control.url);
  invitation.state.subscribe(
    (now, before) => now.qrText !== before.qrText && reporter.invitationChanged(now),
  );
  createInterface({ input: process.stdin })
    .on('line', (line) => terminal.obey(line))
    .on('error', () => undefined);

  await companion.parts();
  // Registered last, so that phones hear a goodbye before their transports go.
  atExit(() => host.close());
  if (options.open && !devices.remembersAny) {
    // With no browser to start, the address that was printed serves.
    import('open').then(({ default: open }) => open(control.oneTimeUrl)).catch(() => undefined);
  }
}

/** Runs the companion until its owner quits it, a signal comes or the desktop ends. */
export async function run(options: Options): Promise<void> {
  const reporter = options.json ? jsonReporter : (await import('./text-reporter')).textReporter;
  const undoing: (() => unknown)[] = [];
  const undoAll = async (): Promise<void> => {
    for (const undo of undoing.reverse()) await Promise.resolve().then(undo).catch(console.error);
  };
  try {
    await new Promise<void>((quit, fail) => {
      for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => quit());
      process.on('uncaughtException', fail);
      const atExit = (undo: () => unknown): void => void undoing.push(undo);
      serve({ options, say: reporter.say, lost: fail, atExit }, reporter, quit).catch(fail);
    });
  } finally {
    await Promise.race([undoAll(), delay(EXIT_LIMIT_MS)]);
  }
}
