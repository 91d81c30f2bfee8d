import type { SlideDirection } from '@overmark/core/protocol/computer-state';
import type { PhoneSession } from '@overmark/core/session/phone/phone-session';
import { NOT_CONNECTED } from '@overmark/core/session/phone/saves';
import type { SessionState } from '@overmark/core/session/phone/session-state';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { showRefusal } from '@/stores/easel/tool-gestures';

import { Pill } from './pill';

function slidesObstacle({ permissions, slides }: SessionState): string | null {
  if (!permissions?.accessibility) return 'To step slides, allow accessibility on your computer';
  return slides.available ? null : 'To step slides, open a slideshow in your browser';
}

/** `crowded`: other controls share the strip, so the hint gives way and the buttons are narrower. */
export function SlideControls({
  session,
  crowded,
}: {
  session: PhoneSession;
  crowded: boolean;
}): ReactElement | null {
  const obstacle = useStore(session.state, slidesObstacle);
  const { index, total } = useStore(session.state, (state) => state.slides);
  if (obstacle) {
    return crowded ? null : (
      <Text
        variant="note"
        color="secondary"
        centred
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={styles.hint}
      >
        {obstacle}
      </Text>
    );
  }
  const step = (direction: SlideDirection): void => {
    if (!session.stepSlide(direction)) showRefusal(NOT_CONNECTED);
  };
  const position = index === undefined ? 'Slides' : total === undefined ? `${index}` : `${index} / ${total}`;
  const wide = !crowded && styles.wide;
  return (
    <Pill>
      <IconButton label="Previous slide" icon="chevron-back" onPress={() => step('prev')} style={wide} />
      <Text
        testID="slide-position"
        variant="detail"
        centred
        aria-live="polite"
        maxFontSizeMultiplier={1.2}
        style={styles.position}
      >
        {position}
      </Text>
      <IconButton label="Next slide" icon="chevron-forward" onPress={() => step('next')} style={wide} />
    </Pill>
  );
}

const styles = StyleSheet.create({
  hint: { flexShrink: 1 },
  wide: { width: 72 },
  position: { minWidth: 52, fontWeight: '600', fontVariant: ['tabular-nums'] },
});
