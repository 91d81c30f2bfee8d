import type { PhoneSession } from '@overmark/core/session/phone/phone-session';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/icon-button';
import { useEasel, useTools } from '@/hooks/use-easel';
import {
  addImage,
  imageObstacle,
  toggleSpotlight,
  toggleZoom,
  zoomObstacle,
} from '@/stores/easel/stage-actions';
import { showRefusal } from '@/stores/easel/tool-gestures';
import { usePalette } from '@/theme/use-theme';

import { glyph, type GlyphName } from './tool-glyph';

interface StageToolProps {
  tool: GlyphName;
  label: string;
  /** Its effect is on the screen, though another tool may be in hand. */
  lit?: boolean;
  busy?: boolean;
  /** Why it cannot be used. The button stays alive, so that a tap can say so. */
  obstacle?: string | null;
  onPress: () => void;
}

function StageTool({ tool, label, lit, busy, obstacle, onPress }: StageToolProps): ReactElement {
  const selected = useTools((tools) => tools.tool === tool);
  const palette = usePalette();
  const atRest = lit && !selected;
  const tint = obstacle ? palette.faint : atRest ? palette.accent : null;
  return (
    <IconButton
      label={label}
      accessibilityHint={obstacle ?? undefined}
      icon={(ink) => (busy ? <ActivityIndicator color={ink} /> : glyph(tool)(tint ?? ink))}
      selected={selected}
      disabled={busy}
      onPress={obstacle ? () => showRefusal(obstacle) : onPress}
      style={atRest && { backgroundColor: palette.accentWash }}
    />
  );
}

export function StageTools({ session }: { session: PhoneSession }): ReactElement {
  const easel = useEasel();
  const spotlit = useStore(easel.stage, ({ spotlight }) => spotlight !== null);
  const zoomed = useStore(easel.stage, ({ zoom }) => zoom !== null);
  const preparing = useTools((tools) => tools.preparingImage);
  const noImages = useStore(session.state, imageObstacle);
  const noZoom = useStore(session.state, zoomObstacle);
  return (
    <>
      <StageTool tool="spotlight" label="Spotlight" lit={spotlit} onPress={() => toggleSpotlight(easel)} />
      <StageTool
        tool="image"
        label="Image"
        busy={preparing}
        obstacle={noImages}
        onPress={() => void addImage(easel)}
      />
      <StageTool tool="zoom" label="Zoom" lit={zoomed} obstacle={noZoom} onPress={() => toggleZoom(easel)} />
    </>
  );
}
