import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { closeSession } from '@/stores/session';
import { usePalette } from '@/theme/use-theme';

import { Button } from './ui/button';
import { Notice } from './ui/notice';
import { Page } from './ui/page';

/** Shown in place of a screen that threw. It lets go of the computer, so that no spotlight or zoom stays stuck. */
export function CrashNotice({ error, retry }: ErrorBoundaryProps): ReactElement {
  const palette = usePalette();
  useEffect(() => closeSession(), []);
  return (
    <View style={{ flex: 1, backgroundColor: palette.page }}>
      <Page headerless centred>
        <Notice
          icon="alert"
          tone="danger"
          title="Something went wrong"
          help={`Marks on the computer stay where they are.\n${error.message}`}
        >
          <Button label="Start again" onPress={retry} />
        </Notice>
      </Page>
    </View>
  );
}
