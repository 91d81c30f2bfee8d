import type { PhoneSession } from '@overmark/core/session/phone/phone-session';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/icon';
import { Group, Row } from '@/components/ui/list';
import { useEasel } from '@/hooks/use-easel';
import { usePalette } from '@/theme/use-theme';

import { CanvasSheet } from './canvas-sheet';

export function DisplaySheet({ session }: { session: PhoneSession }): ReactElement {
  const easel = useEasel();
  const displays = useStore(session.state, (state) => state.displays);
  const activeId = useStore(session.state, (state) => state.activeDisplayId);
  const palette = usePalette();
  return (
    <CanvasSheet name="display" title="Draw on">
      <Group footer="Each display keeps its own marks.">
        {displays.map(({ id, name, builtIn, primary, widthPx, heightPx }) => (
          <Row
            key={id}
            title={name}
            detail={`${widthPx} × ${heightPx}${primary && displays.length > 1 ? ' · Main' : ''}`}
            icon={builtIn ? 'laptop' : 'tv'}
            iconColor={builtIn ? 'indigo' : 'blue'}
            accessibilityState={{ selected: id === activeId }}
            aria-current={id === activeId}
            trailing={id === activeId ? <Icon name="checkmark" color={palette.accent} /> : null}
            onPress={() => {
              session.selectDisplay(id);
              easel.showSheet(null);
            }}
          />
        ))}
      </Group>
    </CanvasSheet>
  );
}
