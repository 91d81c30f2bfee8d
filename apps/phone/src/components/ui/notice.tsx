import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { toneColors, type Tone } from '@/theme/palette';
import { corners, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface NoticeProps {
  /** An Ionicons name, or "busy" for a spinner. */
  icon: IconName | 'busy';
  title: string;
  /** What to do next. */
  help?: string;
  tone?: Tone;
  /** Buttons, stacked below. */
  children?: ReactNode;
}

/** The app's one empty, waiting and error state. */
export function Notice({ icon, title, help, tone = 'neutral', children }: NoticeProps): ReactElement {
  const { ink, wash } = toneColors(usePalette(), tone);
  return (
    <View style={styles.notice}>
      <View style={[styles.disc, { backgroundColor: wash }]}>
        {icon === 'busy' ? (
          <ActivityIndicator size="large" color={ink} aria-hidden />
        ) : (
          <Icon name={icon} size={40} color={ink} />
        )}
      </View>
      <View aria-live="polite" style={styles.words}>
        <Text variant="title" role="heading" centred>
          {title}
        </Text>
        {help && (
          <Text variant="detail" color="secondary" centred>
            {help}
          </Text>
        )}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: 'center',
    alignItems: 'center',
    width: '100%',
    maxWidth: 400,
    gap: space.lg,
    padding: space.lg,
  },
  disc: { width: 84, height: 84, alignItems: 'center', justifyContent: 'center', ...corners.pill },
  words: { alignSelf: 'stretch', gap: 6 },
  actions: { alignSelf: 'stretch', gap: space.sm, marginTop: space.sm },
});
