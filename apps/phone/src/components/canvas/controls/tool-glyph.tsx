import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

/** Drawn on one 24-point grid with one line weight, because Ionicons has no line, rectangle or spotlight. */
const GLYPHS = {
  pen: 'M4 20l1-4.5L16.2 4.3a1.8 1.8 0 0 1 2.5 0l1 1a1.8 1.8 0 0 1 0 2.5L8.5 19ZM14.2 6.3l3.5 3.5',
  arrow: 'M5 19L19 5M9.5 5H19v9.5',
  line: 'M5 19L19 5',
  rect: 'M5 6h14a2 2 0 0 1 2 2v8a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V8a2 2 0 0 1 2-2Z',
  square: 'M6.5 4.5h11a2 2 0 0 1 2 2v11a2 2 0 0 1-2 2h-11a2 2 0 0 1-2-2v-11a2 2 0 0 1 2-2Z',
  ellipse: 'M2.5 12a9.5 7 0 0 0 19 0a9.5 7 0 0 0-19 0Z',
  circle: 'M4 12a8 8 0 0 0 16 0a8 8 0 0 0-16 0Z',
  text: 'M5 7.5V5h14v2.5M12 5v14M9.5 19h5',
  spotlight:
    'M7.5 12a4.5 4.5 0 0 0 9 0a4.5 4.5 0 0 0-9 0ZM3.5 8V6A2.5 2.5 0 0 1 6 3.5h2M16 3.5h2A2.5 2.5 0 0 1 20.5 6v2M20.5 16v2a2.5 2.5 0 0 1-2.5 2.5h-2M8 20.5H6A2.5 2.5 0 0 1 3.5 18v-2',
  image:
    'M5.5 4.5h13a2.5 2.5 0 0 1 2.5 2.5v10a2.5 2.5 0 0 1-2.5 2.5h-13A2.5 2.5 0 0 1 3 17V7a2.5 2.5 0 0 1 2.5-2.5ZM3.2 16l5.3-5 7.5 8.3M13 15.5l3-2.7 4.8 4.2M15.2 9a.8.8 0 0 0 1.6 0a.8.8 0 0 0-1.6 0',
  zoom: 'M3.5 10.5a7 7 0 0 0 14 0a7 7 0 0 0-14 0ZM15.7 15.7L20.5 20.5M7.5 10.5h6M10.5 7.5v6',
  undo: 'M9 4.5L4 9.5l5 5M4 9.5h10.5a5 5 0 0 1 0 10H11',
  redo: 'M15 4.5l5 5-5 5M20 9.5H9.5a5 5 0 0 0 0 10H13',
  clear:
    'M4 6.5h16M9 6.5V4h6v2.5M6 6.5l.9 12a1.6 1.6 0 0 0 1.6 1.5h7a1.6 1.6 0 0 0 1.6-1.5l.9-12M10 10.5V16M14 10.5V16',
} as const;

export type GlyphName = keyof typeof GLYPHS;

/** For the `icon` of an `IconButton`. */
export const glyph = (name: GlyphName) =>
  function Glyph(color: string): ReactElement {
    return (
      <Svg width={24} height={24} viewBox="0 0 24 24" aria-hidden>
        <Path
          d={GLYPHS[name]}
          fill="none"
          stroke={color}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  };
