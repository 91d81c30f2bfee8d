// Files by which a test sets up the stand-in Mac and hears from it, whichever thread is calling.
import { appendFileSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export interface MacState {
  screenRecording: boolean;
  accessibility: boolean;
}

export function macFiles(folder = process.env.STAND_IN_FOLDER!) {
  const [state, calls] = [join(folder, 'state.json'), join(folder, 'calls.txt')];
  return {
    state: (): MacState => JSON.parse(readFileSync(state, 'utf8')),
    setState(next: MacState) {
      writeFileSync(`${state}.new`, JSON.stringify(next));
      renameSync(`${state}.new`, state);
    },
    record: (...words: unknown[]) => appendFileSync(calls, `${words.join(' ')}\n`),
    calls: () => readFileSync(calls, 'utf8').split('\n').slice(0, -1),
    forgetCalls: () => writeFileSync(calls, ''),
  };
}
