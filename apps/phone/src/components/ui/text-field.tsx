import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { corners, space, typeScale } from '@/theme/tokens';
import { usePalette, useScheme } from '@/theme/use-theme';

import { Text } from './text';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown under the field until an error takes its place. */
  hint?: string;
  error?: string | null;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...rest
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const scheme = useScheme();
  const [focused, setFocused] = useState(false);
  const calmEdge = focused ? palette.accent : palette.card;
  const below = error || hint;
  return (
    <View style={styles.field}>
      <Text variant="detail" color="secondary" aria-hidden style={[styles.inset, styles.label]}>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        placeholderTextColor={palette.secondary}
        cursorColor={palette.accent}
        maxFontSizeMultiplier={2}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          {
            color: palette.text,
            backgroundColor: palette.card,
            borderColor: error ? palette.danger : calmEdge,
          },
          style,
        ]}
        {...rest}
      />
      {below ? (
        <Text
          variant="note"
          color={error ? 'danger' : 'secondary'}
          role={error ? 'alert' : undefined}
          style={styles.inset}
        >
          {below}
        </Text>
      ) : null}
    </View>
  );
}

const EDGE = 1.5;

const styles = StyleSheet.create({
  field: { gap: space.sm },
  inset: { paddingHorizontal: space.lg },
  label: { fontWeight: '600' },
  input: {
    minHeight: 52,
    paddingHorizontal: space.lg - EDGE,
    paddingVertical: space.md,
    fontSize: typeScale.body.fontSize,
    borderWidth: EDGE,
    // The border shows focus, so the browser's ring would double it.
    outlineStyle: 'solid',
    outlineWidth: 0,
    ...corners.card,
  },
});
