import type { Desktop } from './desktop';

export interface SystemStart {
  readonly desktop: Desktop;
  /** Whether the companion is about to listen beyond this computer. */
  readonly network: boolean;
  readonly dataDir: string;
  readonly say: (sentence: string) => void;
}

const FIREWALL_ADVICE =
  'If Windows asks whether Node.js may use the network, allow it on public networks as well as private ' +
  'ones: your phone connects through it, and Windows treats a new Wi-Fi as public. If you once refused, tick ' +
  'Node.js in Windows Security > Firewall & network protection > Allow an app through firewall.';

/** What the person at the computer may have to allow, as sentences. */
export async function systemAdvice(desktop: Desktop, network: boolean): Promise<string[]> {
  if (process.platform === 'win32') return network ? [FIREWALL_ADVICE] : [];
  if (process.platform === 'darwin') return (await import('./macos/first-start')).permissionAdvice(desktop);
  return [];
}

/** Call it before listening, so that each of the system's prompts is explained before it appears. */
export async function prepareSystem({ desktop, network, dataDir, say }: SystemStart): Promise<void> {
  for (const sentence of await systemAdvice(desktop, network)) say(sentence);
  if (process.platform === 'darwin') {
    await (await import('./macos/first-start')).askForPermissions(desktop, dataDir);
  }
}
