import { SimulatedClock } from '@overmark/core/testing/simulated-clock';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { AnswerGuard } from '../src/cli/answer-guard';
import { readOptions } from '../src/cli/options';
import { jsonLine, quoteName } from '../src/cli/terminal-text';

test('flags are read, and a wrong one is named', () => {
  expect(readOptions([])).toMatchObject({
    command: 'run',
    host: '0.0.0.0',
    port: undefined,
    open: true,
    browser: false,
  });
  expect(readOptions(['doctor']).command).toBe('doctor');
  expect(readOptions(['--host=localhost', '--port', '0', '--no-open'])).toMatchObject({
    host: '127.0.0.1',
    port: 0,
    open: false,
  });
  expect(() => readOptions(['--port', '70000'])).toThrow('--port takes a number from 0 to 65535');
  expect(() => readOptions(['--host', 'wifi'])).toThrow('--host takes an address');
  expect(() => readOptions(['nurse'])).toThrow('There is no command "nurse"');
});

test('no name can steer a terminal, and JSON carries every name exactly', () => {
  const awkward = fc.constantFrom('\x1b', '\x9b', '\r', '\n', '\x07', '\u202e', '\u2028', '"', '\\');
  const names = fc.string({
    unit: fc.oneof(awkward, fc.string({ unit: 'binary', minLength: 1, maxLength: 1 })),
  });
  fc.assert(
    fc.property(names, (name) => {
      expect(quoteName(name) + jsonLine({ name })).not.toMatch(/[\p{Cc}\u202a-\u202e\u2028]/u);
      expect(JSON.parse(jsonLine({ name }))).toEqual({ name });
    }),
    { seed: 1 },
  );
  expect(quoteName('هاتف 👩‍👩‍👧')).toBe('"هاتف 👩‍👩‍👧"');
});

test('a bare answer stands only for a request that has no neighbour', () => {
  const clock = new SimulatedClock();
  const guard = new AnswerGuard(clock);
  const plainAfter = (...codes: string[]) => (guard.follow(codes), guard.plainCode);
  expect(plainAfter('111111')).toBe('111111');
  guard.answered('111111');
  expect([plainAfter(), plainAfter('222222')]).toEqual([null, '222222']);
  expect(plainAfter('222222', '333333')).toBeNull();
  guard.answered('222222');
  expect(plainAfter('333333')).toBeNull();
  expect([plainAfter(), plainAfter('444444')]).toEqual([null, null]);
  plainAfter();
  clock.advance(61_000);
  expect(plainAfter('555555')).toBe('555555');
});
