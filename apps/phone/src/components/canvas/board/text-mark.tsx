import type { TextMark as Mark } from '@overmark/core/board/items';
import { clamp } from '@overmark/core/geometry/spaces';
import { textLayout } from '@overmark/core/geometry/text-layout';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { markFontFamily, useMarkFonts } from '@/theme/mark-font';

import type { Projection } from './projection';

/** Inter's ascent and descent. A line of just this height has its baseline at the ascent on every system. */
const ASCENT_EM = 0.97;
const LINE_EM = 1.21;

/**
 * Set by the system's own text engine, because react-native-svg places glyphs one by one on a phone,
 * which breaks joined scripts and emoji.
 */
export const TextMark = memo(function TextMark(props: {
  mark: Mark;
  projection: Projection;
}): ReactElement | null {
  const { mark, projection } = props;
  const ready = useMarkFonts();
  const { fontSizePx, box, cornerRadius, background, lines } = textLayout(mark, projection.display);
  // Systems round small type and its baseline to whole pixels, so it is set large and scaled to fit.
  const fontSize = clamp(Math.ceil(fontSizePx * projection.scale), 48, 200);
  const set = (lengthPx: number): number => (lengthPx * fontSize) / fontSizePx;
  const frame = {
    width: set(box.width),
    height: set(box.height),
    borderRadius: set(cornerRadius),
    backgroundColor: background ?? undefined,
    transform: [
      { translateX: projection.x + box.x * projection.scale },
      { translateY: projection.y + box.y * projection.scale },
      { scale: projection.scale / set(1) },
    ],
  };
  const type = { fontSize, color: mark.color, fontFamily: markFontFamily(mark.textStyle.bold) };
  if (!ready) return null;
  return (
    <View style={[styles.frame, frame]}>
      {lines.map(({ text, x, y, width }, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          style={[
            styles.line,
            type,
            // Centred, with room to spare on every side, a line lies alike in either direction.
            {
              left: set(x - box.x) - fontSize,
              width: set(width) + 2 * fontSize,
              top: set(y - box.y) - (ASCENT_EM + 0.25) * fontSize,
              lineHeight: (LINE_EM + 0.5) * fontSize,
            },
          ]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: 0, top: 0, transformOrigin: 'top left' },
  line: { position: 'absolute', textAlign: 'center', includeFontPadding: false },
});
