import type { Display, Permissions } from '@overmark/core/protocol/computer-state';
import type { Desktop } from '../desktop/desktop';
import { checkDisplay } from './check-display';

function describeDisplay(display: Display, scale: number | null): string {
  const facts = [
    `${display.widthPx}×${display.heightPx} px`,
    scale === null ? 'no scaling' : `scaled ${Math.round(scale * 100)}%`,
    display.builtIn ? 'built in' : 'external',
    ...(display.primary ? ['primary'] : []),
  ];
  return `${display.name}: ${facts.join(', ')}`;
}

function describePermissions(permissions: Permissions): string[] {
  const allowed = (granted: boolean): string => (granted ? 'allowed' : 'not allowed');
  return [
    `Screen recording: ${permissions.captureUnavailable ?? allowed(permissions.screenRecording)}`,
    `Accessibility, for slides: ${allowed(permissions.accessibility)}`,
    ...(permissions.translucent ? [] : ['No compositor is running, so marks vanish instead of fading.']),
    ...(permissions.captureIncludesOverlay ? ['Blur and zoom use a still picture of the screen.'] : []),
  ];
}

/** Reports on displays and permissions, and returns whether marks land where they should on every display. */
export async function examineDesktop(desktop: Desktop, say: (line: string) => void): Promise<boolean> {
  let exact = desktop.displays().length > 0;
  say('Displays');
  for (const display of desktop.displays()) {
    say(`  ${describeDisplay(display, desktop.scaleOf(display.id))}`);
    const { ok, text } = await checkDisplay(desktop, display);
    say(`    Test pattern: ${text}`);
    exact &&= ok;
  }
  say('Permissions');
  for (const line of describePermissions(desktop.permissions())) say(`  ${line}`);
  return exact;
}
