import { afterAll, beforeAll, describe, test } from 'vitest';
import { conformanceChecks } from './conformance';
import { openX11, type OpenX11 } from './open-x11';

// The primary display is not at the top left, and the other has an odd size.
const outputs = [
  { x: 801, y: 90, width: 1024, height: 640 },
  { x: 0, y: 0, width: 801, height: 603 },
];

describe.each([true, false])('X11, compositor: %s', (compositor) => {
  let x11: OpenX11;
  beforeAll(async () => void (x11 = await openX11({ outputs, compositor })));
  afterAll(() => x11.stop());

  for (const check of conformanceChecks) test(check.name, () => check.run({ ...x11, outputs }));
});
