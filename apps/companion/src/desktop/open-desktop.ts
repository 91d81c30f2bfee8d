import { UserError } from '../user-error';
import type { Desktop } from './desktop';

/**
 * Opens this computer's desktop, loading only its own system's code.
 * `onLost` is called once if the desktop ends first, as when its X server quits.
 */
export async function openDesktop(onLost: (reason: UserError) => void = () => {}): Promise<Desktop> {
  switch (process.platform) {
    case 'linux':
      return (await import('./x11/x11-desktop')).openX11Desktop(onLost);
    case 'win32':
      return (await import('./windows/windows-desktop')).openWindowsDesktop();
    case 'darwin':
      return (await import('./macos/macos-desktop')).openMacDesktop();
    default:
      throw new UserError(
        `Overmark runs on Linux, Windows and macOS, but this system is ${process.platform}.`,
      );
  }
}
