import type { Dialer } from '@overmark/core/protocol/link';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { startingWith } from '@/api/links/dialers';
import { Notice } from '@/components/ui/notice';
import { Steps } from '@/components/ui/steps';
import { Text } from '@/components/ui/text';
import { SETUP_GUIDES } from '@/constants/guides';
import { useHasWaited, useReturns } from '@/hooks/use-search';
import { connect } from '@/stores/session';

const ADVICE_AFTER_MS = 10_000;

/** Shows the steps, and leads to Connecting as soon as a companion opens the cable link. */
export function CableWait({ cable }: { cable: Dialer }): ReactElement {
  const returns = useReturns();
  const hasWaited = useHasWaited(ADVICE_AFTER_MS);
  useEffect(() => {
    let taken = false;
    const stop = cable((link) => {
      if (taken) return link.close();
      taken = true;
      stop();
      connect({ dial: startingWith(link, cable) });
    });
    return () => {
      if (!taken) stop();
    };
  }, [cable, returns]);

  const { steps, notes } = SETUP_GUIDES[Platform.OS === 'android' ? 'usb-android' : 'usb-apple'];
  const help = hasWaited
    ? 'Nothing yet. The control page on your computer says what is missing. Some cables only charge.'
    : 'This connects by itself once the cable is in.';
  return (
    <>
      <Notice icon="busy" title="Waiting for your computer…" help={help} />
      {/* The guide's last step is to open this screen. */}
      <Steps steps={steps.slice(0, -1)} />
      <Text variant="note" color="secondary" centred>
        {notes.join(' ')}
      </Text>
    </>
  );
}
