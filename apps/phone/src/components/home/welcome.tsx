import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { corners, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-theme';

import { WelcomePicture } from './welcome-picture';

/** Stands where the remembered computers will be. */
export function Welcome(): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.card, { backgroundColor: palette.card }]}>
      <WelcomePicture />
      <View style={styles.words}>
        <Text variant="title" role="heading" centred>
          No computers yet
        </Text>
        <Text variant="detail" color="secondary" centred>
          Start Overmark on your computer, then scan its code to draw on its screen.
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xl,
    ...corners.card,
  },
  words: { maxWidth: 320, gap: space.xs },
});
