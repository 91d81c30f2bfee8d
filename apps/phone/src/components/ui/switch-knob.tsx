import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { ON_BADGE } from '@/theme/palette';
import { usePalette } from '@/theme/use-theme';

export function SwitchKnob({ on }: { on: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <Switch value={on} thumbColor={ON_BADGE} trackColor={{ true: palette.accent, false: palette.faint }} />
  );
}
