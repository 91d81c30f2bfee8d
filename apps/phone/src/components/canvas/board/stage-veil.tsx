import { DIM_OPACITY, spotlightBox, zoomWindow } from '@overmark/core/geometry/stage-geometry';
import { screenBox, type GlassBox, type Viewport } from '@overmark/core/geometry/viewport';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { useEasel, useTools } from '@/hooks/use-easel';
import { usePaintedFrame } from '@/hooks/use-painted-frame';
import { BOARD_COLORS } from '@/theme/board';

const boxPath = ({ x, y, width, height }: GlassBox): string => `M${x} ${y}h${width}v${height}h${-width}Z`;

function circlePath({ x, y, width }: GlassBox): string {
  const arc = `a${width / 2} ${width / 2} 0 0 0`;
  return `M${x} ${y + width / 2}${arc} ${width} 0${arc} ${-width} 0Z`;
}

interface VeilProps {
  viewport: Viewport;
  opening: string;
  color: string;
  opacity: number;
  outlined: boolean;
}

function Veil({ viewport, opening, color, opacity, outlined }: VeilProps): ReactElement {
  const [width, height] = [Math.ceil(viewport.glass.width), Math.ceil(viewport.glass.height)];
  const d = boxPath({ x: 0, y: 0, width, height }) + opening;
  return (
    <Svg testID="veil" width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path d={d} fillRule="evenodd" fill={color} fillOpacity={opacity} />
      {outlined && <Path d={opening} fill="none" stroke={BOARD_COLORS.handle} strokeWidth={2} />}
    </Svg>
  );
}

/** The spotlight as the audience sees it, or the frame of the zoom while that is being aimed. */
export function StageVeil({ viewport }: { viewport: Viewport }): ReactElement | null {
  const { spotlight, zoom } = useStore(useEasel().stage);
  const tool = useTools((tools) => tools.tool);
  const isInFrame = usePaintedFrame() !== null;
  const screen = screenBox(viewport);
  const onGlass = ({ x, y, width, height }: GlassBox, across: number, down: number): GlassBox => ({
    x: screen.x + (x * screen.width) / across,
    y: screen.y + (y * screen.height) / down,
    width: (width * screen.width) / across,
    height: (height * screen.height) / down,
  });

  if (tool === 'zoom' && zoom) {
    const { left, top, factor } = zoomWindow(zoom);
    const opening = boxPath(onGlass({ x: left, y: top, width: 1 / factor, height: 1 / factor }, 1, 1));
    return <Veil viewport={viewport} opening={opening} color={BOARD_COLORS.dim} opacity={0.4} outlined />;
  }
  if (!spotlight) return null;
  const { display } = viewport;
  const box = onGlass(spotlightBox(spotlight, display), display.widthPx, display.heightPx);
  return (
    <Veil
      viewport={viewport}
      opening={spotlight.shape === 'circle' ? circlePath(box) : boxPath(box)}
      color={spotlight.mode === 'dim' ? BOARD_COLORS.dim : BOARD_COLORS.frost}
      opacity={isInFrame ? 0 : DIM_OPACITY}
      outlined={tool === 'spotlight'}
    />
  );
}
