import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { GlassPanel } from '@/components/ui/glass-panel';
import { corners, TAP_TARGET } from '@/theme/tokens';

/** A row of controls on glass, one tap target high. */
export function Pill({ style, ...rest }: ViewProps): ReactElement {
  return <GlassPanel style={[styles.pill, style]} {...rest} />;
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', alignItems: 'center', height: TAP_TARGET, ...corners.pill },
});
