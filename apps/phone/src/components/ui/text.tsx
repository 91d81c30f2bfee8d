import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/theme/palette';
import { typeScale } from '@/theme/tokens';
import { usePalette } from '@/theme/use-theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  centred?: boolean;
}

export function Text({ variant = 'body', color = 'text', centred, style, ...rest }: TextProps): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' ? 1.4 : 2}
      style={[typeScale[variant], { color: palette[color] }, centred && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
