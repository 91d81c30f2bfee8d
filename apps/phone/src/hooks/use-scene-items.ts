import { isMark, type Item, type Mark, type PlacedImage, type Stroke } from '@overmark/core/board/items';
import type { Scene } from '@overmark/core/board/scene';
import { useMemo, useSyncExternalStore } from 'react';

/**
 * Reads the scene again after it changes, but only once for each render: a Clear removes thousands of
 * marks one by one.
 */
function watchScene<Value>(
  scene: Scene,
  concerns: (item: Item) => boolean,
  read: () => Value,
): { subscribe(onChange: () => void): () => void; snapshot(): () => Value } {
  const lazily = (): (() => Value) => {
    let value: Value | undefined;
    return () => (value ??= read());
  };
  let current = lazily();
  return {
    snapshot: () => current,
    subscribe(onChange) {
      const changed = (item: Item | undefined): void => {
        if (!item || !concerns(item)) return;
        current = lazily();
        onChange();
      };
      const pictured = (id: string): void => changed(scene.get(id));
      // Anything may have happened between the first render and now.
      current = lazily();
      scene.on('put', changed).on('removed', changed).on('ended', changed).on('picture', pictured);
      return () =>
        scene.off('put', changed).off('removed', changed).off('ended', changed).off('picture', pictured);
    },
  };
}

/** A display's marks, back to front. The stroke under the pen is among them. */
export function useMarks(scene: Scene, displayId: string): { marks: Mark[]; open: Stroke | null } {
  const { subscribe, snapshot } = useMemo(
    () =>
      watchScene(scene, isMark, () => ({
        marks: scene.list(displayId).filter(isMark),
        open: scene.openStroke,
      })),
    [scene, displayId],
  );
  return useSyncExternalStore(subscribe, snapshot)();
}

/** A display's images, back to front, each with its JPEG once that has arrived. */
export function useImages(scene: Scene, displayId: string): { image: PlacedImage; jpeg?: string }[] {
  const { subscribe, snapshot } = useMemo(() => {
    const isImage = (item: Item): item is PlacedImage => !isMark(item);
    return watchScene(scene, isImage, () =>
      scene
        .list(displayId)
        .filter(isImage)
        .map((image) => ({ image, jpeg: scene.pictureOf(image.id) })),
    );
  }, [scene, displayId]);
  return useSyncExternalStore(subscribe, snapshot)();
}
