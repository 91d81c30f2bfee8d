import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { INK_COLORS } from '@/constants/ink';
import { corners, space, TAP_TARGET } from '@/theme/tokens';
import { usePalette } from '@/theme/use-theme';

import { Touchable } from './touchable';

interface SwatchesProps {
  value: string;
  onChange: (color: string) => void;
}

/** The ink colours, five to a row. */
export function Swatches({ value, onChange }: SwatchesProps): ReactElement {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.grid}>
      {INK_COLORS.map(({ name, hex }) => (
        <View key={hex} style={styles.slot}>
          <Touchable
            role="radio"
            aria-label={name}
            aria-checked={hex === value}
            haptic="select"
            pressedScale={0.88}
            onPress={() => onChange(hex)}
            style={[styles.ring, { borderColor: hex === value ? palette.text : 'transparent' }]}
          >
            <View style={[styles.dot, { backgroundColor: hex, borderColor: palette.fill }]} />
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  slot: { width: '20%', alignItems: 'center' },
  ring: { width: TAP_TARGET, height: TAP_TARGET, padding: 3, borderWidth: 2, ...corners.pill },
  dot: { flex: 1, borderWidth: 1, ...corners.pill },
});
