import { receiveLink } from '@/stores/incoming-link';
import { showToast } from '@/stores/toast';

/** Takes `overmark://pair` links whole, before the router can decode their fields a second time. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!/^overmark:\/\/pair\b/i.test(path)) return path;
  if (!receiveLink(path)) showToast('Not a pairing code', 'warning');
  return initial ? '/' : null;
}
