import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-theme';

export function QuestionRow({ question, answer }: { question: string; answer: string }): ReactElement {
  const [open, setOpen] = useState(false);
  const palette = usePalette();
  return (
    <View>
      <Row
        title={question}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color={palette.faint} />}
      />
      {open && (
        <Text variant="detail" color="secondary" style={styles.answer}>
          {answer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ answer: { paddingHorizontal: space.lg, paddingBottom: space.lg } });
