import type { TextLine } from '@overmark/core/board/items';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { markFontFamily } from '@/theme/mark-font';

export interface LineBreakerProps {
  text: string;
  bold: boolean;
  maxWidthEm: number;
  onLines: (lines: TextLine[]) => void;
}

const EM = 40;

/** Has the system break and measure text out of sight, in the font that both screens draw it in. */
export function LineBreaker({ text, bold, maxWidthEm, onLines }: LineBreakerProps): ReactElement {
  return (
    <View aria-hidden style={[styles.hidden, { width: maxWidthEm * EM }]}>
      <Text
        testID="line-breaker"
        allowFontScaling={false}
        textBreakStrategy="simple"
        style={{ fontSize: EM, fontFamily: markFontFamily(bold) }}
        onTextLayout={({ nativeEvent }) =>
          onLines(nativeEvent.lines.map((line) => ({ text: line.text.trimEnd(), widthEm: line.width / EM })))
        }
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { position: 'absolute', opacity: 0, pointerEvents: 'none' } });
