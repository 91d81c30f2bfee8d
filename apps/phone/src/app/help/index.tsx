import { router, Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { QuestionRow } from '@/components/help/question-row';
import { Group, Row } from '@/components/ui/list';
import { Page } from '@/components/ui/page';
import { COMPUTER_GUIDES, SETUP_GUIDES, type Guide } from '@/constants/guides';
import { QUESTIONS } from '@/constants/questions';

const guideRows = (guides: Record<string, Guide>): ReactElement[] =>
  Object.entries(guides).map(([name, { title, icon, color }]) => (
    <Row
      key={name}
      title={title}
      icon={icon}
      iconColor={color}
      onPress={() => router.push(`/help/${name}`)}
    />
  ));

export default function HelpScreen(): ReactElement {
  return (
    <Page>
      <Stack.Screen options={{ title: 'Help' }} />
      <Group title="Get connected">{guideRows(SETUP_GUIDES)}</Group>
      <Group title="On your computer">{guideRows(COMPUTER_GUIDES)}</Group>
      <Group title="Questions">
        {QUESTIONS.map((entry) => (
          <QuestionRow key={entry.question} {...entry} />
        ))}
      </Group>
    </Page>
  );
}
