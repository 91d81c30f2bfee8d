// GNUstep has no Quartz to capture with, and ignores window levels and click-through.
import { afterAll, beforeAll, test } from 'vitest';
import { startVirtualDesktop } from '../../scripts/virtual-desktop';
import { conformanceChecks } from '../desktop/conformance';
import { openScreen } from '../support/screen';
import { prepareGnustep } from './gnustep';

// Not a whole number of tiles either way.
const output = { x: 0, y: 0, width: 1000, height: 700 };
let virtual, screen, gnustep, desktop;

beforeAll(async () => {
  [virtual, gnustep] = await Promise.all([startVirtualDesktop({ size: output }), prepareGnustep()]);
  screen = await openScreen(virtual);
  desktop = await gnustep.open(virtual);
});
afterAll(async () => {
  await desktop?.close();
  screen?.close();
  await Promise.all([virtual?.stop(), gnustep?.remove()]);
});

for (const { name, needs, run } of conformanceChecks) {
  if (!needs) test(`Cocoa under GNUstep ${name}`, () => run({ desktop, virtual, screen, outputs: [output] }));
}
