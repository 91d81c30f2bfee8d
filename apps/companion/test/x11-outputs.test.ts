import { expect, test } from 'vitest';
import { toDisplays } from '../src/desktop/x11/outputs';

function output(connector, [x, y, width, height], { primary = false, model = '' } = {}) {
  const edid = Buffer.alloc(128);
  if (model) edid.write(`\0\0\0\xfc\0${`${model}\n`.padEnd(13).slice(0, 13)}`, 90, 'latin1');
  return { connector, rect: { x, y, width, height }, primary, edid };
}
const summary = (...outputs) =>
  toDisplays(outputs).map(({ display }) => [display.id, display.name, display.builtIn, display.primary]);

test('displays are named as their owner knows them, and no two alike', () => {
  expect(
    summary(
      output('eDP-1', [0, 0, 1920, 1200]),
      output('DP-1', [1920, 0, 1080, 1920], { model: 'DELL U2412M', primary: true }),
      output('DP-2', [3000, 0, 1920, 1080], { model: 'DELL U2412M' }),
      output('HDMI-1', [4920, 0, 1024, 768]),
    ),
  ).toEqual([
    ['eDP-1', 'Built-in display', true, false],
    ['DP-1', 'DELL U2412M', false, true],
    ['DP-2', 'DELL U2412M (2)', false, false],
    ['HDMI-1', 'HDMI-1', false, false],
  ]);
});

test('mirrors count as one display: the largest, or else the primary', () => {
  const laptop = output('eDP-1', [0, 0, 1920, 1080]);
  expect(summary(laptop, output('HDMI-1', [0, 0, 1024, 768], { primary: true }))).toEqual([
    ['eDP-1', 'Built-in display', true, true],
  ]);
  expect(summary(laptop, output('HDMI-1', [0, 0, 1920, 1080], { primary: true }))).toEqual([
    ['HDMI-1', 'HDMI-1', false, true],
  ]);
});
