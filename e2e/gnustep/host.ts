import { askForPermissions, permissionAdvice } from '../../apps/companion/src/desktop/macos/first-start';
import { openMacDesktop } from '../../apps/companion/src/desktop/macos/macos-desktop';
import { serveDesktop } from '../hosted/serve-desktop';
import { checkSignatures } from './check-signatures';
import { addMissingMethods } from './missing-methods';
import { foundation, getClass } from './runtime';

foundation.func('bool GSDebugAllocationActive(bool active)')(true);
const countObjects = foundation.func('int GSDebugAllocationCount(void *type)');
addMissingMethods();
checkSignatures();

const desktop = await openMacDesktop();
serveDesktop(desktop, {
  askForPermissions: (dataDir: string) => askForPermissions(desktop, dataDir),
  permissionAdvice: () => permissionAdvice(desktop),
  liveObjects: (...classNames: string[]) => classNames.map((name) => countObjects(getClass(name))),
});
