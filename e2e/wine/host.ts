import { openWindowsDesktop } from '../../apps/companion/src/desktop/windows/windows-desktop';
import { serveDesktop } from '../hosted/serve-desktop';

serveDesktop(await openWindowsDesktop());
