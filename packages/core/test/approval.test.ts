import { describe, expect, test } from 'vitest';
import { portableCrypto } from '../src/protocol/crypto';
import { FakeCompanion, FIXED_FRAME } from './support/fake-companion';
import { Wire } from './support/memory-link';
import { MemoryPairings } from './support/memory-stores';
import { draw, idsIn, phaseOf, rig } from './support/rig';
import { seededBytes } from './support/seeded-random';

describe('a first connection', () => {
  test('shows the same six digits on both sides, and nothing of the computer before approval', () => {
    const { companion, connected, clock } = rig();
    companion.answer = 'never';
    const session = connected();
    const { phase, code, displays, mustConfirm } = session.state.getState();
    expect({ phase, displays, mustConfirm }).toEqual({
      phase: 'awaitingApproval',
      displays: [],
      mustConfirm: false,
    });
    expect(code).toMatch(/^\d{6}$/);
    expect(companion.host.state.getState().requests).toMatchObject([{ code, deviceName: 'Stage tablet' }]);

    draw(session.board);
    clock.advance(100);
    expect(companion.host.scene.size).toBe(0);
    expect(companion.host.answer(code === '000000' ? '000001' : '000000', 'once')).toBe(false);
    expect(companion.host.answer(code!, 'once')).toBe(true);
    clock.advance(1);
    expect(phaseOf(session)).toBe('connected');
  });

  test('is declined, or times out after 60 s', () => {
    const { companion, connected, clock } = rig();
    companion.answer = 'decline';
    expect(phaseOf(connected())).toBe('declined');
    companion.answer = 'never';
    const session = connected();
    clock.advance(59_900);
    expect(phaseOf(session)).toBe('awaitingApproval');
    clock.advance(200);
    expect(phaseOf(session)).toBe('timedOut');
    expect(companion.host.state.getState().requests).toEqual([]);
  });

  test('pins a discovered key only once the user confirms the digits', () => {
    const { companion, connected, clock } = rig();
    const pairings = new MemoryPairings();
    const session = connected({ pairings, target: { dial: companion.dial, id: companion.id } });
    expect(session.state.getState()).toMatchObject({
      phase: 'awaitingApproval',
      mustConfirm: true,
      displays: [],
    });
    expect(pairings.find(companion.key)).toBeNull();
    session.confirmCode();
    clock.advance(1);
    expect(phaseOf(session)).toBe('connected');
    expect(pairings.find(companion.key)?.token).toBeTruthy();
  });

  test('gives up after 5 s when nothing answers', () => {
    const { companion, connected, clock } = rig();
    companion.reachable = false;
    const session = connected();
    clock.advance(4900);
    expect(phaseOf(session)).toBe('connecting');
    clock.advance(200);
    expect(phaseOf(session)).toBe('unreachable');
  });

  test('says no hello to another key, and carries on with the other routes', () => {
    const { companion, connected, clock } = rig();
    const impostor = new FakeCompanion(clock, {}, portableCrypto(seededBytes(9)));
    impostor.answer = 'never';
    const fooled = connected({ target: { dial: impostor.dial, key: companion.key } });
    clock.advance(5000);
    expect(phaseOf(fooled)).toBe('wrongKey');
    expect(impostor.wire.recorded.filter(({ from }) => from === 'phone')).toHaveLength(2);

    const both = (offer) => {
      const stops = [impostor.dial(offer), companion.dial(offer)];
      return () => stops.forEach((stop) => stop());
    };
    expect(phaseOf(connected({ target: { dial: both, key: companion.key } }))).toBe('connected');
  });

  test('is rate-limited, abandoned requests included, while a remembered phone still gets in', () => {
    const { companion, connected, clock } = rig();
    const pairings = new MemoryPairings();
    connected({ pairings }).close();
    companion.answer = 'never';
    for (let request = 0; request < 8; request++) {
      const session = connected();
      expect(phaseOf(session)).toBe('awaitingApproval');
      session.close();
    }
    expect(phaseOf(connected())).toBe('tooManyRequests');
    expect(phaseOf(connected({ pairings }))).toBe('connected');
    clock.advance(60_000);
    expect(phaseOf(connected())).toBe('awaitingApproval');
  });
});

describe('a paired phone', () => {
  test('is refused after a restart if it was allowed only once, and keeps its board when paired again', () => {
    const { companion, connected, clock } = rig();
    const pairings = new MemoryPairings();
    companion.answer = 'once';
    const session = connected({ pairings });
    const mark = draw(session.board);
    clock.advance(10);
    companion.restart();
    clock.advance(1100);
    expect(phaseOf(session)).toBe('tokenRefused');
    expect(pairings.find(companion.key)).toEqual({ token: null });
    session.connect();
    clock.advance(10);
    expect(idsIn(companion.host.scene)).toEqual([mark]);
  });

  test('sees and draws nothing once revoked', async () => {
    const { companion, connected, clock } = rig();
    const session = connected();
    session.setViewWidth(800);
    clock.advance(1);
    await expect.poll(() => session.picture.getState().base?.jpeg).toEqual([FIXED_FRAME]);
    companion.revokeAll();
    clock.advance(1);
    draw(session.board);
    clock.advance(60_000);
    expect(phaseOf(session)).toBe('tokenRefused');
    expect(session.picture.getState().base).toBeNull();
    expect(companion.host.scene.size).toBe(0);
  });

  test('gets in past a crowd of links that never say hello', () => {
    const { companion, connected, clock } = rig();
    const pairings = new MemoryPairings();
    connected({ pairings }).close();
    const crowd = Array.from({ length: 300 }, () => new Wire(clock));
    for (const wire of crowd) companion.host.accept(wire.host);
    expect(phaseOf(connected({ pairings }))).toBe('connected');
    expect(crowd.filter((wire) => wire.isOpen).length).toBeLessThanOrEqual(128);
    clock.advance(10_000);
    expect(crowd.filter((wire) => wire.isOpen)).toEqual([]);
  });
});
