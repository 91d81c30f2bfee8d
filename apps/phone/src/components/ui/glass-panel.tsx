import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { usePalette, useScheme } from '@/theme/use-theme';

/**
 * The ground of floating controls: Liquid Glass where iOS has it, and elsewhere a nearly solid sheet,
 * because a live blur over a moving picture would cost the frames that ink needs. Give it corners.
 */
export function GlassPanel({ style, ...rest }: ViewProps): ReactElement {
  const scheme = useScheme();
  const palette = usePalette();
  if (isLiquidGlassAvailable() && isGlassEffectAPIAvailable()) {
    return <GlassView glassEffectStyle="regular" colorScheme={scheme} style={style} {...rest} />;
  }
  const solid = { backgroundColor: palette.glass, boxShadow: `0 0 0 0.5px ${palette.glassEdge}` };
  return <View style={[solid, style]} {...rest} />;
}
