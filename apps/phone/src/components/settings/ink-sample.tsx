import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/theme/use-theme';

const SWOOSH = 'M14 20 C 30 6, 40 10, 48 16 S 68 24, 82 12';

/** A stroke at half the weight that it has on a 1080p display. The halo keeps white and black ink visible. */
export function InkSample({ color, width }: { color: string; width: number }): ReactElement {
  const palette = usePalette();
  const stroke = { d: SWOOSH, fill: 'none', strokeLinecap: 'round' } as const;
  return (
    <Svg width={96} height={32} viewBox="0 0 96 34">
      <Path {...stroke} stroke={palette.fill} strokeWidth={width / 2 + 2} />
      <Path {...stroke} stroke={color} strokeWidth={width / 2} />
    </Svg>
  );
}
