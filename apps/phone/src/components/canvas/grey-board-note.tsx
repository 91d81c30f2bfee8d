import type { PhoneSession } from '@overmark/core/session/phone/phone-session';
import { liveViewObstacle } from '@overmark/core/session/phone/session-state';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useEasel } from '@/hooks/use-easel';
import { BOARD_COLORS } from '@/theme/board';
import { space } from '@/theme/tokens';

/** Says why the board is grey. It lies under the ink. */
export function GreyBoardNote({ session }: { session: PhoneSession }): ReactElement | null {
  const obstacle = useStore(session.state, liveViewObstacle);
  const hasPicture = useStore(useEasel().frames.state, ({ showing }) => showing !== null);
  if (hasPicture) return null;
  return (
    <View style={styles.note}>
      {obstacle ? (
        <Icon name="eye-off-outline" size={26} color={BOARD_COLORS.onGrey} />
      ) : (
        <ActivityIndicator color={BOARD_COLORS.onGrey} aria-hidden />
      )}
      <Text variant="detail" centred maxFontSizeMultiplier={1.4} style={styles.words}>
        {obstacle ?? 'Waiting for the picture…'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
    pointerEvents: 'none',
  },
  words: { maxWidth: 420, color: BOARD_COLORS.onGrey },
});
