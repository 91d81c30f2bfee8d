import { LIMITS } from '@overmark/core/protocol/limits';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { Cell, Group } from '@/components/ui/list';
import { SliderRow } from '@/components/ui/slider-row';
import { Swatches } from '@/components/ui/swatches';
import { useEasel, useTools } from '@/hooks/use-easel';
import { usePalette } from '@/theme/use-theme';

import { CanvasSheet } from './canvas-sheet';

const WAVE = 'M24 34C60 6 80 10 104 28S150 50 184 22';

function Sample({ color, width }: { color: string; width: number }): ReactElement {
  const line = { d: WAVE, fill: 'none', strokeLinecap: 'round' } as const;
  return (
    <Svg width={104} height={32} viewBox="0 -4 208 64" aria-hidden>
      <Path {...line} stroke={usePalette().fill} strokeWidth={width + 3} />
      <Path {...line} stroke={color} strokeWidth={width} />
    </Svg>
  );
}

export function InkSheet(): ReactElement {
  const { tools } = useEasel();
  const color = useTools((state) => state.color);
  const width = useTools((state) => state.width);
  return (
    <CanvasSheet name="ink" title="Colour and width">
      <Group>
        <Cell>
          <Swatches value={color} onChange={(chosen) => tools.setState({ color: chosen })} />
        </Cell>
        <SliderRow
          label="Width"
          value={width}
          range={LIMITS.width}
          preview={<Sample color={color} width={width} />}
          onChange={(chosen) => tools.setState({ width: chosen })}
        />
      </Group>
    </CanvasSheet>
  );
}
