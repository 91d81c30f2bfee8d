import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { corners, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-theme';

/** The six digits, in two threes, read out one by one. */
export function PairingCode({ code }: { code: string }): ReactElement {
  const palette = usePalette();
  const digits = [...code];
  return (
    <View
      testID="pairing-code"
      accessible
      role="img"
      aria-label={`Code ${digits.join(' ')}`}
      style={styles.code}
    >
      {digits.map((digit, index) => (
        <View
          key={index}
          style={[styles.tile, { backgroundColor: palette.card }, index === 3 && styles.secondHalf]}
        >
          <Text variant="display" style={styles.digit}>
            {digit}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  code: { flexDirection: 'row', gap: 6 },
  tile: { flex: 1, alignItems: 'center', paddingVertical: space.md, ...corners.button },
  secondHalf: { marginLeft: space.md },
  digit: { fontWeight: '700', fontVariant: ['tabular-nums'] },
});
