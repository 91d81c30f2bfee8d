import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsTablet } from '@/hooks/use-is-tablet';
import { space } from '@/theme/tokens';

import { Page } from './page';

interface SplitPageProps {
  header?: ReactNode;
  first: ReactNode;
  second: ReactNode;
  /** For a short screen with one message, which sits in the middle of the window. */
  centred?: boolean;
}

/** A headerless screen in two parts: one above the other, or side by side where the window is wide and low. */
export function SplitPage({ header, first, second, centred }: SplitPageProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const tablet = useIsTablet();
  const beside = !tablet && width > height && width >= 640;
  const stackedWidth = centred ? 400 : undefined;
  return (
    <Page headerless centred={centred} maxWidth={beside ? 880 : stackedWidth}>
      <View style={[styles.whole, tablet && !centred && styles.roomy]}>
        {header}
        <View style={[styles.parts, beside && styles.beside, beside && centred && styles.middle]}>
          <View style={[styles.parts, beside && styles.half]}>{first}</View>
          <View style={[styles.parts, beside && styles.half]}>{second}</View>
        </View>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  whole: { gap: space.lg },
  roomy: { gap: space.xl, marginTop: space.xxl },
  parts: { gap: space.xl },
  beside: { flexDirection: 'row' },
  middle: { alignItems: 'center' },
  half: { flex: 1, gap: space.lg },
});
