import { describe, expect, test } from 'vitest';
import { Board } from '../src/board/board';
import { fadeOpacity } from '../src/board/fade';
import { at, draw, FADING_PEN, idsIn, phaseOf, rig } from './support/rig';
import { DeviceClock, SimulatedClock } from './support/simulated-clock';

const TOGETHER = { ...FADING_PEN, keepTogether: true };

function practice() {
  const clock = new SimulatedClock();
  return { clock, board: new Board(clock, 'test') };
}

function linked(delayMs = 0) {
  const { clock, companion, connected } = rig();
  companion.wireOptions = { delayMs };
  const phoneClock = new DeviceClock(clock);
  const session = connected({ clock: phoneClock });
  const shownOnComputer: string[] = [];
  companion.host.scene.on('put', (item) => shownOnComputer.push(item.id));
  return { clock, companion, session, phoneClock, shownOnComputer, board: session.board };
}

describe('a fading mark', () => {
  test('is opaque, then eases out over the last 400 ms', () => {
    expect([Infinity, 401, 400, 200, 0, -5].map(fadeOpacity)).toEqual([1, 1, 1, 0.5, 0, 0]);
    for (let left = 400; left > 0; left -= 16)
      expect(fadeOpacity(left) - fadeOpacity(left - 16)).toBeLessThan(0.061);
  });

  test.each([1, 3, 10])(
    'never fades under the pen, and goes %i s after pen-up on both sides',
    (fadeSeconds) => {
      const { clock, companion, board } = linked();
      const sizes = () => [board.scene.size, companion.host.scene.size];
      board.beginStroke('laptop', { ...FADING_PEN, fadeSeconds }, at(0, 0));
      clock.advance(30_000);
      board.endStroke();
      clock.advance(fadeSeconds * 1000 - 1);
      expect(sizes()).toEqual([1, 1]);
      clock.advance(1);
      expect(sizes()).toEqual([0, 0]);
    },
  );

  test('can be undone during its exit, but never after', () => {
    const { clock, board } = practice();
    const stays = draw(board);
    const fades = draw(board, FADING_PEN)!;
    clock.advance(2900);
    board.undo();
    expect(idsIn(board.scene)).toEqual([stays]);
    clock.advance(60_000);
    board.redo();
    expect(board.scene.timeLeft(fades)).toBe(3000);
    clock.advance(3000);
    board.undo();
    board.redo();
    expect(idsIn(board.scene)).toEqual([stays]);
    expect(board.state.getState().canRedo).toBe(false);
  });

  test('disables Undo when it goes, and leaves no timer', () => {
    const { clock, board } = practice();
    board.placeText('laptop', FADING_PEN, at(0.5, 0.5), [{ text: 'Hi', widthEm: 1 }], {
      size: 32,
      bold: false,
      background: false,
    });
    expect(board.state.getState().canUndo).toBe(true);
    clock.advance(3000);
    expect([board.state.getState().canUndo, clock.pendingTimers]).toEqual([false, 0]);
  });

  test('has its timer cancelled by Clear, and its full time back when that is undone', () => {
    const { clock, board } = practice();
    const id = draw(board, FADING_PEN)!;
    clock.advance(2000);
    board.clear();
    expect(clock.pendingTimers).toBe(0);
    clock.advance(5000);
    board.undo();
    expect(board.scene.timeLeft(id)).toBe(3000);
  });

  test('takes up none of the 100 steps once it has gone', () => {
    const { clock, board } = practice();
    for (let mark = 0; mark < 100; mark++) draw(board);
    for (let mark = 0; mark < 30; mark++) draw(board, FADING_PEN);
    clock.advance(3000);
    while (board.state.getState().canUndo) board.undo();
    expect(board.scene.size).toBe(0);
  });

  test.each([-40, -1, 0, 1, 40])(
    'undo %i ms from the deadline takes the same mark on both sides',
    (offset) => {
      const { clock, companion, board } = linked(30);
      const stays = draw(board);
      draw(board, FADING_PEN);
      clock.advance(3000 + offset);
      board.undo();
      clock.advance(100);
      expect(idsIn(board.scene)).toEqual(offset < 0 ? [stays] : []);
      expect(idsIn(companion.host.scene)).toEqual(idsIn(board.scene));
    },
  );
});

describe('handwriting kept together', () => {
  test('12 strokes over 8 s stay, then leave as one on both sides', () => {
    const { clock, companion, board } = linked();
    const opacities = () =>
      [board.scene, companion.host.scene].flatMap((scene) => idsIn(scene).map((id) => scene.opacityOf(id)));
    for (let stroke = 1; stroke <= 12; stroke++) {
      clock.advance(400);
      board.beginStroke('laptop', { ...TOGETHER, fadeSeconds: 1 }, at(stroke / 20, 0.5));
      clock.advance(270);
      expect(opacities()).toEqual(Array(2 * stroke).fill(1));
      board.endStroke();
    }
    clock.advance(1200);
    expect(opacities()).toEqual(Array(24).fill(1));
    clock.advance(200);
    expect(opacities()).toEqual(Array(24).fill(0.5));
    clock.advance(200);
    expect(opacities()).toEqual([]);
  });

  test.each([
    [1200, true],
    [1201, false],
  ])('a stroke %i ms after pen-up joins: %s', (gapMs, joins) => {
    const { clock, board } = practice();
    const first = draw(board, TOGETHER)!;
    clock.advance(gapMs);
    draw(board, TOGETHER);
    expect(board.scene.timeLeft(first)).toBe(joins ? 3000 : 3000 - gapMs);
  });

  test('is not held up by a stroke that turns out to be a pinch', () => {
    const { clock, board } = practice();
    const first = draw(board, TOGETHER)!;
    clock.advance(500);
    board.beginStroke('laptop', TOGETHER, at(0, 0));
    clock.advance(100);
    board.cancelStroke();
    expect(board.scene.timeLeft(first)).toBe(2400);
  });
});

describe('when things go wrong', () => {
  test('a stroke that faded while the link was down never shows, and a later one gets what is left', () => {
    const { clock, companion, session, board, shownOnComputer } = linked();
    companion.reachable = false;
    companion.wire.cut();
    draw(board, FADING_PEN);
    clock.advance(2500);
    const later = draw(board, FADING_PEN)!;
    clock.advance(1000);
    companion.reachable = true;
    session.retryNow();
    clock.advance(0);
    expect(shownOnComputer).toEqual([later]);
    expect(companion.host.scene.timeLeft(later)).toBe(2000);
  });

  test('a stroke held up on the way still leaves with the phone’s', () => {
    const { clock, companion, board } = linked();
    companion.wire.stall(2000);
    const id = draw(board, FADING_PEN)!;
    clock.advance(2800);
    expect(companion.host.scene.opacityOf(id)).toBe(0.5);
    clock.advance(200);
    expect(companion.host.scene.size).toBe(0);
  });

  test('held strokes fade on the computer when the phone dies mid-stroke', () => {
    const { clock, companion, board, phoneClock } = linked();
    draw(board, TOGETHER);
    board.beginStroke('laptop', TOGETHER, at(0, 0));
    clock.advance(1);
    companion.wire.silence();
    phoneClock.die();
    clock.advance(5000);
    expect([companion.host.scene.size, companion.host.scene.openStroke]).toEqual([2, null]);
    clock.advance(3000);
    expect([companion.host.scene.size, clock.pendingTimers]).toEqual([0, 0]);
  });

  test('a jump of either calendar clock, or another display, changes nothing', () => {
    const { clock, companion, session, board, phoneClock } = linked();
    const id = draw(board, FADING_PEN)!;
    phoneClock.wallOffset += 3_600_000;
    companion.clock.wallOffset -= 3_600_000;
    session.selectDisplay('projector');
    clock.advance(1000);
    expect([board.scene.timeLeft(id), companion.host.scene.timeLeft(id)]).toEqual([2000, 2000]);
  });

  test('the computer fades on time while the app is in the background, and the app catches up', () => {
    const { clock, companion, session, board, phoneClock } = linked();
    board.beginStroke('laptop', FADING_PEN, at(0, 0));
    session.suspend();
    phoneClock.freeze();
    clock.advance(3000);
    expect([board.scene.size, companion.host.scene.size]).toEqual([1, 0]);
    session.resume();
    expect([board.scene.size, board.state.getState().canUndo]).toEqual([0, false]);
  });

  test('waking from sleep removes fading marks on either side, and keeps the others', () => {
    const { clock, companion, session, board, phoneClock } = linked();
    const stays = draw(board);
    draw(board, { ...FADING_PEN, fadeSeconds: 10 });
    clock.advance(1);
    companion.host.woke();
    expect(idsIn(companion.host.scene)).toEqual([stays]);
    session.suspend();
    phoneClock.wallOffset += 60_000;
    session.resume();
    clock.advance(1);
    expect([phaseOf(session), idsIn(board.scene), idsIn(companion.host.scene)]).toEqual([
      'connected',
      [stays],
      [stays],
    ]);
  });
});
