import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { READING_WIDTH, space } from '@/theme/tokens';

interface PageProps {
  /** For a screen with no header, which must keep clear of the status bar itself. */
  headerless?: boolean;
  /** Centres short content in the window. */
  centred?: boolean;
  maxWidth?: number;
  children: ReactNode;
}

/** A scrolling screen: one readable column, clear of the notch, the home bar and the keyboard. */
export function Page({ headerless, centred, maxWidth = READING_WIDTH, children }: PageProps): ReactElement {
  const insets = useSafeAreaInsets();
  // iOS adds the top and bottom insets itself, and counts them outside a growing content view.
  const systemInsets = Platform.OS === 'ios' && !centred;
  const padding = {
    paddingTop: space.lg + (headerless && !systemInsets ? insets.top : 0),
    paddingBottom: space.xl + (systemInsets ? 0 : insets.bottom),
    paddingLeft: space.lg + insets.left,
    paddingRight: space.lg + insets.right,
  };
  return (
    <ScrollView
      contentInsetAdjustmentBehavior={systemInsets ? 'automatic' : 'never'}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[padding, centred && styles.centred]}
    >
      <View style={[styles.column, { maxWidth }]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, justifyContent: 'center' },
  column: { alignSelf: 'center', width: '100%', gap: space.xl },
});
