import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Group, Row } from '@/components/ui/list';
import { Page } from '@/components/ui/page';
import { Text } from '@/components/ui/text';

export default function HomeScreen(): ReactElement {
  return (
    <Page headerless>
      <Text variant="display" role="heading">
        Overmark
      </Text>
      <Group>
        <Row
          title="Computers on this Wi-Fi"
          icon="wifi"
          iconColor="blue"
          onPress={() => router.push('/wifi')}
        />
        <Row title="Use USB" icon="flash" iconColor="green" onPress={() => router.push('/usb')} />
        <Row
          title="Try the tools without a computer"
          icon="brush"
          iconColor="purple"
          onPress={() => router.push('/practice')}
        />
      </Group>
    </Page>
  );
}
