import { afterEach, expect, test, vi } from 'vitest';
import { Scene } from '../../src/board/scene';
import { Host } from '../../src/session/host/host';
import { Outbox } from '../../src/session/phone/outbox';
import { Talk } from './talk';

const RUNS = Number(process.env.MODEL_RUNS ?? 2000);
const BATCH = 250;
const STEPS = 50;

function runTalk(seed: number) {
  try {
    return new Talk(seed).run(STEPS);
  } catch (cause) {
    throw new Error(`The talk with seed ${seed} went wrong`, { cause });
  }
}

afterEach(() => vi.restoreAllMocks());

test.each(Array.from({ length: Math.ceil(RUNS / BATCH) }, (_, batch) => batch * BATCH))(
  'random talks from seed %i end with equal scenes, no mark lost or doubled, and no timer left',
  (first) => {
    const results = Array.from({ length: BATCH }, (_, run) => runTalk(first + run));
    const total = (field: 'checked' | 'drawn') => results.reduce((sum, result) => sum + result[field], 0);
    // The ledger excuses some marks; it must not excuse so many that the test means nothing.
    expect(total('checked') / total('drawn')).toBeGreaterThan(0.8);
  },
);

test.each([
  [
    'unacknowledged marks are not sent again',
    () => vi.spyOn(Outbox.prototype, 'recall').mockImplementation(() => {}),
  ],
  [
    'a restarted companion is not restored',
    () => vi.spyOn(Outbox.prototype, 'resend').mockImplementation(() => {}),
  ],
  [
    'unsent marks are dropped when another board is adopted',
    () => {
      const keep = Outbox.prototype.keepOnlyUnsent;
      vi.spyOn(Outbox.prototype, 'keepOnlyUnsent').mockImplementation(function (this: Outbox) {
        keep.call(this);
        return new Set();
      });
    },
  ],
  [
    "the owner's Clear does nothing",
    () => vi.spyOn(Host.prototype, 'clearScreen').mockImplementation(() => {}),
  ],
  [
    'fading marks never get their time',
    () => vi.spyOn(Scene.prototype, 'setTimeLeft').mockImplementation(() => {}),
  ],
])('the model catches a planted fault: %s', (_, plant) => {
  plant();
  expect(() => Array.from({ length: 100 }, (_, seed) => runTalk(seed))).toThrow(/went wrong/);
});
