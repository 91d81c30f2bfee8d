import { EXIT_MS, fadeOpacity } from '@overmark/core/board/fade';
import type { Scene } from '@overmark/core/board/scene';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

interface FadingProps {
  scene: Scene;
  id: string;
  children: ReactNode;
}

/**
 * Takes one mark out as a whole, so that it is no darker where it crosses itself. Nothing runs while the
 * mark waits, and the exit runs on the UI thread.
 */
export function Fading({ scene, id, children }: FadingProps): ReactElement {
  const leftMs = useSharedValue(scene.timeLeft(id) ?? EXIT_MS);
  const fade = useAnimatedStyle(() => ({ opacity: fadeOpacity(leftMs.get()) }));

  useLayoutEffect(() => {
    const follow = (ids: readonly string[]): void => {
      if (!ids.includes(id)) return;
      const left = scene.timeLeft(id) ?? Infinity;
      leftMs.set(Math.min(left, EXIT_MS));
      // It mirrors the audience's screen, so it runs with reduced motion too.
      const timing = { duration: left, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
      if (left <= EXIT_MS) leftMs.set(withTiming(0, timing));
    };
    const put = (item: { id: string }): void => follow([item.id]);
    follow([id]);
    scene.on('exiting', follow).on('timed', follow).on('put', put);
    return () => void scene.off('exiting', follow).off('timed', follow).off('put', put);
  }, [scene, id, leftMs]);

  return (
    <Animated.View testID="fading" needsOffscreenAlphaCompositing style={[StyleSheet.absoluteFill, fade]}>
      {children}
    </Animated.View>
  );
}
