import { Redirect, Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/components/ui/icon';
import { Page } from '@/components/ui/page';
import { Steps } from '@/components/ui/steps';
import { Text } from '@/components/ui/text';
import { GUIDES } from '@/constants/guides';
import { space } from '@/theme/tokens';

export default function GuideScreen(): ReactElement {
  const guide = GUIDES.get(useLocalSearchParams<{ guide: string }>().guide);
  if (!guide) return <Redirect href="/help" />;
  return (
    <Page>
      <Stack.Screen options={{ title: 'Help' }} />
      <View style={styles.heading}>
        <IconBadge name={guide.icon} color={guide.color} size={44} />
        <Text variant="title" role="heading" style={styles.title}>
          {guide.title}
        </Text>
      </View>
      <Steps steps={guide.steps} footer={guide.notes.join('\n\n')} />
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
});
