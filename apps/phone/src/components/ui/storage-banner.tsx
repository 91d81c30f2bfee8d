import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { SavedStore } from '@/stores/saved-store';

import { Banner } from './banner';
import { ask } from './dialog';

interface StorageBannerProps {
  store: Pick<SavedStore<object>, 'useProblem' | 'overwrite'>;
  /** What the store holds, as a plural: "settings". */
  contents: string;
}

/** Says so while a store can't be read or written, and offers the way out. */
export function StorageBanner({ store, contents }: StorageBannerProps): ReactElement | null {
  const problem = useStore(store.useProblem);

  async function startOver(): Promise<void> {
    const sure = await ask({
      title: `Replace your stored ${contents}?`,
      message: 'A newer version of Overmark may have written them. Updating the app would bring them back.',
      choices: [{ answer: true, label: 'Replace', destructive: true }],
    });
    if (sure) await store.overwrite();
  }

  if (problem === 'unsaved') {
    const text = `Your ${contents} could not be saved. This device may be out of space.`;
    return <Banner tone="danger" text={text} action={{ label: 'Try again', onPress: store.overwrite }} />;
  }
  if (problem === 'unreadable') {
    const text = `Your stored ${contents} can’t be read, so changes last only until the app closes.`;
    return <Banner tone="warning" text={text} action={{ label: 'Replace', onPress: startOver }} />;
  }
  return null;
}
