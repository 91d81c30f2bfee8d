import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { corners, floatingShadow, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-theme';

import { Button } from './button';
import type { Question } from './dialog';
import { Text } from './text';

interface OpenQuestion extends Question<() => void> {
  cancel: () => void;
}

const useQuestions = create<{ waiting: OpenQuestion[] }>(() => ({ waiting: [] }));

export function ask<const Answer>(question: Question<Answer>): Promise<Answer | null> {
  return new Promise((resolve) => {
    const settleWith = (answer: Answer | null) => (): void => {
      useQuestions.setState(({ waiting }) => ({ waiting: waiting.filter((other) => other !== open) }));
      resolve(answer);
    };
    const choices = question.choices.map((choice) => ({ ...choice, answer: settleWith(choice.answer) }));
    const open: OpenQuestion = { ...question, choices, cancel: settleWith(null) };
    useQuestions.setState(({ waiting }) => ({ waiting: [...waiting, open] }));
  });
}

export function DialogHost(): ReactElement | null {
  const question = useQuestions((state) => state.waiting[0]);
  const palette = usePalette();
  if (!question) return null;
  const { title, message, choices, cancel, cancelLabel = 'Cancel' } = question;
  return (
    <Modal transparent aria-label={title} onRequestClose={cancel}>
      <View style={[styles.stage, { backgroundColor: palette.scrim }]}>
        <ScrollView
          style={[styles.card, { backgroundColor: palette.raised }]}
          contentContainerStyle={styles.content}
        >
          <View style={styles.words}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {message && (
              <Text variant="detail" color="secondary">
                {message}
              </Text>
            )}
          </View>
          {choices.map(({ answer, label, destructive }) => (
            <Button
              key={label}
              label={label}
              kind={destructive ? 'destructive' : 'primary'}
              onPress={answer}
            />
          ))}
          <Button label={cancelLabel} kind="secondary" onPress={cancel} />
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  card: { flexGrow: 0, width: '100%', maxWidth: 320, ...corners.sheet, ...floatingShadow },
  content: { gap: space.sm, padding: space.lg },
  words: { gap: space.xs, padding: space.sm, paddingTop: space.xs },
});
