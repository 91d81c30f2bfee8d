import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';
import { RaisedScope } from '@/theme/use-theme';

import { IconButton } from './icon-button';
import { SheetFrame } from './sheet-frame';
import { Text } from './text';

interface SheetProps {
  open: boolean;
  title: string;
  /** Called for the Close button, a swipe down, a tap outside and the back button. */
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet as tall as its content, which scrolls once the window is too short for it. */
export function Sheet({ open, title, onClose, children }: SheetProps): ReactElement {
  return (
    <SheetFrame open={open} title={title} onClose={onClose}>
      <RaisedScope>
        <View style={styles.header}>
          <Text variant="title" role="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton label="Close" icon="close" filled onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          nestedScrollEnabled
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </RaisedScope>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    paddingBottom: space.md,
  },
  title: { flex: 1, marginLeft: space.xs },
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
