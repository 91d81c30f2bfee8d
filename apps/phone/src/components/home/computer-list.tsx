import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';

import { Group } from '@/components/ui/list';
import type { Computer } from '@/stores/computers';

import { ComputerRow } from './computer-row';

const REFRESH_MS = 30_000;

export function ComputerList({ computers }: { computers: readonly Computer[] }): ReactElement {
  const [editing, setEditing] = useState(false);
  const [now, setNow] = useState(Date.now);

  useFocusEffect(
    useCallback(() => {
      setNow(Date.now());
      const timer = setInterval(() => setNow(Date.now()), REFRESH_MS);
      return () => {
        clearInterval(timer);
        setEditing(false);
      };
    }, []),
  );

  return (
    <Group
      title="Your computers"
      action={{ label: editing ? 'Done' : 'Edit', onPress: () => setEditing(!editing) }}
    >
      {computers.map((computer) => (
        <ComputerRow key={computer.id} computer={computer} now={now} editing={editing} />
      ))}
    </Group>
  );
}
