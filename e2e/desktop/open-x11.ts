import { vi } from 'vitest';
import { openDesktop } from '../../apps/companion/src/desktop/open-desktop';
import { startVirtualDesktop, type VirtualDesktopOptions } from '../../scripts/virtual-desktop';
import { openScreen } from '../support/screen';

/** A virtual desktop, with the companion's X11 code opened on it in this process. */
export async function openX11(options: VirtualDesktopOptions, env: Record<string, string> = {}) {
  const virtual = await startVirtualDesktop(options);
  for (const [name, value] of Object.entries({ ...virtual.env, ...env })) vi.stubEnv(name, value);
  const screen = await openScreen(virtual);
  const onLost = vi.fn();
  const desktop = await openDesktop(onLost);
  async function stop() {
    await desktop.close();
    screen.close();
    await virtual.stop();
  }
  return { virtual, screen, desktop, onLost, stop };
}

export type OpenX11 = Awaited<ReturnType<typeof openX11>>;
