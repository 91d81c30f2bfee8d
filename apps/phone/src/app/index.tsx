import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ComputerList } from '@/components/home/computer-list';
import { Welcome } from '@/components/home/welcome';
import { IconButton } from '@/components/ui/icon-button';
import { Group, Row } from '@/components/ui/list';
import { SplitPage } from '@/components/ui/split-page';
import { StorageBanner } from '@/components/ui/storage-banner';
import { Text } from '@/components/ui/text';
import { TRANSPORTS } from '@/constants/transports';
import { computersStore, useComputers } from '@/stores/computers';
import { preferencesStore } from '@/stores/preferences';
import { space } from '@/theme/tokens';

export default function HomeScreen(): ReactElement {
  const computers = useComputers((saved) => saved.computers);
  return (
    <SplitPage
      header={
        <>
          <View style={styles.header}>
            <Text variant="display" role="heading" style={styles.title}>
              Overmark
            </Text>
            <IconButton label="Help" icon="help" filled onPress={() => router.navigate('/help')} />
            <IconButton
              label="Settings"
              icon="settings-outline"
              filled
              onPress={() => router.navigate('/settings')}
            />
          </View>
          <StorageBanner store={computersStore} contents="computers" />
          <StorageBanner store={preferencesStore} contents="settings" />
        </>
      }
      first={computers.length > 0 ? <ComputerList computers={computers} /> : <Welcome />}
      second={
        <>
          <Group title={computers.length > 0 ? 'Connect another way' : undefined}>
            <Row title="Scan QR" icon="qr-code" iconColor="orange" onPress={() => router.navigate('/scan')} />
            <Row
              title="Computers on this Wi-Fi"
              icon={TRANSPORTS.wifi.icon}
              iconColor="blue"
              onPress={() => router.navigate('/wifi')}
            />
            <Row
              title="Use USB"
              icon={TRANSPORTS.usb.icon}
              iconColor="green"
              onPress={() => router.navigate('/usb')}
            />
          </Group>
          <Group>
            <Row
              title="Try the tools without a computer"
              icon="brush"
              iconColor="purple"
              onPress={() => router.navigate('/practice')}
            />
          </Group>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1, marginLeft: space.xs },
});
