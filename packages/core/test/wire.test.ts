import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { portableCrypto } from '../src/protocol/crypto';
import { LIMITS } from '../src/protocol/limits';
import { FakeCompanion, FIXED_FRAME } from './support/fake-companion';
import { at, draw, PEN, phaseOf, rig } from './support/rig';
import { seededBytes } from './support/seeded-random';

const HEADER = {
  displayId: 'laptop',
  kind: 'base',
  size: { widthPx: 1, heightPx: 1 },
  rect: { x: 0, y: 0, width: 1, height: 1 },
  painted: null,
  paused: false,
} as const;
const lastEnding = (companion: FakeCompanion) => companion.host.state.getState().lastEnding;

describe('the channel', () => {
  test('shows an eavesdropper no name, token, key or picture', () => {
    const { clock, companion, connected } = rig();
    connected().setViewWidth(800);
    clock.advance(1);
    const recording = Buffer.concat(companion.wire.recorded.map(({ packet }) => packet));
    const secrets = [
      'Stage tablet',
      companion.name,
      ...companion.devices.byToken.keys(),
      Buffer.from(companion.key, 'base64url'),
      Buffer.from(FIXED_FRAME.subarray(0, 16)),
    ];
    expect(secrets.map((secret) => recording.includes(secret))).toEqual(Array(5).fill(false));
  });

  test.each([
    ['altered', (packet: Uint8Array) => [packet.map((byte, index) => (index === 3 ? byte ^ 1 : byte))], 0],
    ['replayed', (packet: Uint8Array) => [packet, packet], 1],
  ])('ends at a message that was %s', (_, meddle, marks) => {
    const { clock, companion, connected } = rig();
    const session = connected();
    companion.wire.meddle = (packet, from) => (from === 'phone' ? meddle(packet) : [packet]);
    draw(session.board);
    clock.advance(1);
    expect([lastEnding(companion), phaseOf(session), companion.host.scene.size]).toEqual([
      'tampered',
      'lost',
      marks,
    ]);
  });

  test('ends at an altered piece of a picture, which is never shown', async () => {
    const { clock, companion, connected } = rig();
    const session = connected();
    companion.wire.meddle = (packet) => [
      packet.length === FIXED_FRAME.length + 16 ? packet.toReversed() : packet,
    ];
    session.setViewWidth(800);
    clock.advance(1);
    await expect.poll(() => phaseOf(session)).toBe('lost');
    expect(session.picture.getState().base).toBeNull();
  });

  test.each([
    [LIMITS.messageBytes, 'tampered'],
    [LIMITS.messageBytes + 1, 'oversized'],
  ])('reads a packet of %i bytes as %s', (bytes, ending) => {
    const { clock, companion, connected } = rig();
    connected();
    companion.wire.phone.send(new Uint8Array(bytes));
    clock.advance(0);
    expect(lastEnding(companion)).toBe(ending);
  });

  test('refuses an all-zero key', () => {
    const crypto = portableCrypto(seededBytes(5));
    const { clock, companion, connected } = rig();
    const session = connected({
      crypto: {
        ...crypto,
        generateKeyPair: () => ({ ...crypto.generateKeyPair(), publicKey: new Uint8Array(32) }),
      },
    });
    clock.advance(5000);
    expect([phaseOf(session), companion.wire.recorded.length]).toEqual(['unreachable', 1]);
  });

  test('names a difference of versions', () => {
    const { clock, companion, connected } = rig();
    const dial = (offer) =>
      companion.dial((link) => {
        companion.wire.meddle = (packet) => [Uint8Array.of(2, ...packet.subarray(1))];
        offer(link);
      });
    const session = connected({ target: { dial, key: companion.key } });
    clock.advance(5000);
    expect(phaseOf(session)).toBe('incompatible');
  });
});

describe('ink', () => {
  test('arrives exactly, its first point at once and the rest at most every 16 ms', () => {
    const point = fc.tuple(
      fc.double({ min: -1, max: 2, noNaN: true }),
      fc.double({ min: -1, max: 2, noNaN: true }),
      fc.double({ min: 0, max: 1, noNaN: true }),
      fc.nat(20),
    );
    const { clock, companion, connected } = rig();
    const { board } = connected();
    const { scene } = companion.host;
    const arrives = (points: [number, number, number, number][]) => {
      const movedAt: number[] = [];
      scene.on('extended', () => movedAt.push(clock.now()));
      board.beginStroke('laptop', PEN, at(0.5, 0.5));
      clock.advance(0);
      expect(scene.openStroke?.points).toHaveLength(1);
      for (const [x, y, pressure, gapMs] of points) {
        board.extendStroke(at(x, y, pressure));
        clock.advance(gapMs);
      }
      clock.advance(16);
      expect(scene.openStroke).toEqual(board.scene.openStroke);
      expect(movedAt.slice(1).filter((time, index) => time - movedAt[index]! < 16)).toEqual([]);
      scene.off('extended');
    };
    fc.assert(fc.property(fc.array(point, { maxLength: 30 }), arrives), { seed: 2, numRuns: 40 });
  });

  test('does not wait behind a snapshot', () => {
    const { clock, companion, connected } = rig();
    companion.wireOptions = { transport: 'bluetooth', bytesPerSecond: 2700, delayMs: 30 };
    const session = connected();
    for (let mark = 0; mark < 200; mark++) draw(session.board);
    clock.advance(30_000);
    companion.restart();
    clock.advance(3000);
    const newest = draw(session.board)!;
    clock.advance(500);
    expect(companion.host.scene.get(newest)).toBeDefined();
    expect(companion.host.scene.size).toBeLessThan(100);
  });
});

describe('live view', () => {
  test('is put together from its pieces, and acknowledged once it is shown', async () => {
    const { clock, companion, connected } = rig();
    const session = connected();
    const jpeg = seededBytes(3)(300_000);
    let shown = false;
    void companion.host.state
      .getState()
      .presenter!.sendFrame(HEADER, jpeg)
      .then(() => (shown = true));
    clock.advance(1);
    await expect.poll(() => session.picture.getState().base).not.toBeNull();
    const frame = session.picture.getState().base!;
    expect([Buffer.concat(frame.jpeg).equals(jpeg), shown]).toEqual([true, false]);
    frame.shown();
    clock.advance(1);
    await expect.poll(() => shown).toBe(true);
  });

  test('at 1 Mbit/s leaves the controls answering within a second', () => {
    const { clock, companion, connected } = rig();
    companion.wireOptions = { bytesPerSecond: 125_000, delayMs: 10 };
    const session = connected();
    void companion.host.state.getState().presenter!.sendFrame(HEADER, new Uint8Array(2_000_000));
    for (let index = 1; index <= 10; index++) {
      companion.host.update({ slides: { available: true, index } });
      clock.advance(1000);
      expect(session.state.getState()).toMatchObject({ phase: 'connected', slides: { index } });
    }
  });

  test('that includes the overlay tells which marks it shows', async () => {
    const { clock, companion, connected } = rig();
    const session = connected();
    const presenter = companion.host.state.getState().presenter!;
    const before = draw(session.board)!;
    clock.advance(1);
    const painted = presenter.lastChange;
    const after = draw(session.board)!;
    clock.advance(1);
    void presenter.sendFrame({ ...HEADER, painted }, FIXED_FRAME);
    clock.advance(1);
    await expect
      .poll(() => [before, after].map((id) => session.picture.getState().base?.shows(id)))
      .toEqual([true, false]);
  });
});

test('a save is answered with ok, or with the error as it is', async () => {
  const { clock, companion, connected } = rig();
  const session = connected();
  const save = async () => {
    const result = session.save('Q3 <b>', 'project');
    clock.advance(1);
    await Promise.resolve();
    clock.advance(1);
    return result;
  };
  expect(await save()).toEqual({ ok: true });
  expect(companion.saved).toEqual([{ name: 'Q3 <b>', saveType: 'project', displayId: 'laptop' }]);
  companion.saveError = 'plan expired';
  expect(await save()).toEqual({ ok: false, error: 'plan expired' });
});
