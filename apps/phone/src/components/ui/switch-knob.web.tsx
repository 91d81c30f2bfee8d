import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { ON_BADGE } from '@/theme/palette';
import { corners, durationMs } from '@/theme/tokens';
import { usePalette } from '@/theme/use-theme';

const glide = { transitionProperty: 'all', transitionDuration: durationMs.quick } as const;

/** Only a picture: react-native-web's switch would put a second control inside the row. */
export function SwitchKnob({ on }: { on: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <Animated.View style={[styles.track, glide, { backgroundColor: on ? palette.accent : palette.faint }]}>
      <Animated.View style={[styles.thumb, glide, { transform: [{ translateX: on ? 20 : 0 }] }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  track: { width: 51, padding: 2, ...corners.pill },
  thumb: { width: 27, height: 27, backgroundColor: ON_BADGE, boxShadow: '0 2px 4px #0003', ...corners.pill },
});
