import type { PhoneSession } from '@overmark/core/session/phone/phone-session';
import { activeDisplay } from '@overmark/core/session/phone/session-state';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useEasel } from '@/hooks/use-easel';

import { Chip } from './chip';
import { Pill } from './pill';

export function DisplayButton({ session }: { session: PhoneSession }): ReactElement {
  const easel = useEasel();
  const display = useStore(session.state, activeDisplay);
  const name = display?.name ?? 'No display';
  return (
    <Pill style={styles.shrinking}>
      <Chip
        aria-label="Display"
        accessibilityHint={`Drawing on ${name}`}
        text={name}
        icon={display?.builtIn ? 'laptop-outline' : 'tv-outline'}
        onPress={() => easel.showSheet('display')}
        style={styles.shrinking}
      />
    </Pill>
  );
}

const styles = StyleSheet.create({ shrinking: { flexShrink: 1, minWidth: 44, maxWidth: 240 } });
