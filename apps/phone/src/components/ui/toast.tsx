import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToast } from '@/stores/toast';
import { toneColors } from '@/theme/palette';
import { corners, durationMs, floatingShadow, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-theme';

import { toneIcons } from './banner';
import { Icon } from './icon';
import { Text } from './text';

/** Shows what `showToast` was given, above every screen and never in the way of a touch. */
export function ToastHost(): ReactElement {
  const toast = useToast((state) => state.toast);
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.stage, { top: insets.top + space.sm }]}>
      {toast && (
        <Animated.View
          role="status"
          entering={FadeInUp.duration(durationMs.normal)}
          exiting={FadeOut.duration(durationMs.quick)}
          style={[styles.toast, { backgroundColor: palette.raised }]}
        >
          <Icon name={toneIcons[toast.tone]} size={20} color={toneColors(palette, toast.tone).ink} />
          <Text variant="detail" style={styles.text}>
            {toast.text}
          </Text>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: 480,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    ...corners.sheet,
    ...floatingShadow,
  },
  text: { flexShrink: 1, fontWeight: '500' },
});
