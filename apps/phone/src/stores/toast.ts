import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import type { Tone } from '@/theme/palette';

export const useToast = create<{ toast: { text: string; tone: Tone } | null }>(() => ({ toast: null }));

let hideTimer: ReturnType<typeof setTimeout> | undefined;

/** A passing message. A native sheet covers it, so inside a sheet use a `Banner`. */
export function showToast(text: string, tone: Tone = 'neutral'): void {
  const readingTimeMs = 2000 + 50 * text.length;
  clearTimeout(hideTimer);
  hideTimer = setTimeout(() => useToast.setState({ toast: null }), readingTimeMs);
  useToast.setState({ toast: { text, tone } });
  AccessibilityInfo.announceForAccessibility(text);
}
