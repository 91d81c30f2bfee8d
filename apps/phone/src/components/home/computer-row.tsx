import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Button } from '@/components/ui/button';
import { IconBadge } from '@/components/ui/icon';
import { Row } from '@/components/ui/list';
import { TRANSPORTS } from '@/constants/transports';
import { forgetComputer, type Computer } from '@/stores/computers';
import { connectToKnown } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-theme';

const MINUTE_MS = 60_000;

function describe({ lastTransport, lastSeen }: Computer, now: number): string {
  const recent = now - Date.parse(lastSeen) < MINUTE_MS;
  const when = recent ? 'just now' : formatDistanceStrict(lastSeen, now, { addSuffix: true });
  return `${TRANSPORTS[lastTransport].name} · Last seen ${when}`;
}

interface ComputerRowProps {
  computer: Computer;
  now: number;
  /** Puts Forget in the row itself, for anyone who can't swipe or doesn't know to. */
  editing: boolean;
}

export function ComputerRow({ computer, now, editing }: ComputerRowProps): ReactElement {
  const palette = usePalette();
  const swiped = useRef(false);

  function forget(): void {
    forgetComputer(computer.id);
    showToast(`Forgot ${computer.name}`);
  }

  const row = {
    title: computer.name,
    detail: describe(computer, now),
    leading: <IconBadge name="laptop-outline" color="indigo" size={44} />,
  };
  const forgetButton = { label: 'Forget', kind: 'destructive', compact: true, onPress: forget } as const;
  if (editing)
    return <Row {...row} trailing={<Button {...forgetButton} aria-label={`Forget ${computer.name}`} />} />;

  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (swiped.current = true)}
      onSwipeableClose={() => (swiped.current = false)}
      renderRightActions={() => (
        // Screen readers get the row's own action instead, and keyboards the Edit button.
        <View aria-hidden style={styles.behind}>
          <Button {...forgetButton} tabIndex={-1} />
        </View>
      )}
    >
      <View style={{ backgroundColor: palette.card }}>
        <Row
          {...row}
          accessibilityActions={[{ name: 'forget', label: 'Forget' }]}
          onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'forget' && forget()}
          // A mouse's drag ends in a click, which must not connect.
          onPress={() => swiped.current || connectToKnown(computer)}
        />
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  behind: { justifyContent: 'center', paddingRight: space.md, paddingLeft: space.xs },
});
