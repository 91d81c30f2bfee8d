import { isMark, type Item, type Mark, type PlacedImage, type Stroke } from '@overmark/core/board/items';
import type { Scene } from '@overmark/core/board/scene';
import { useMemo, useSyncExternalStore } from 'react';

/** A snapshot arrives one mark at a time, and a render for each would take minutes. */
const ARRIVALS_EVERY_MS = 200;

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
      let pause: ReturnType<typeof setTimeout> | undefined;
      const announce = (): void => {
        current = lazily();
        onChange();
      };
      const changed = (item: Item | undefined): void => {
        if (item && concerns(item)) announce();
      };
      const put = (item: Item, previous: Item | undefined): void => {
        if (!concerns(item)) return;
        if (previous || item === scene.openStroke) return announce();
        if (pause !== undefined) return;
        announce();
        pause = setTimeout(() => {
          pause = undefined;
          announce();
        }, ARRIVALS_EVERY_MS);
      };
      const pictured = (id: string): void => changed(scene.get(id));
      // Anything may have happened between the first render and now.
      current = lazily();
      scene.on('put', put).on('removed', changed).on('ended', changed).on('picture', pictured);
      return () => {
        clearTimeout(pause);
        scene.off('put', put).off('removed', changed).off('ended', changed).off('picture', pictured);
      };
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

/** As it is at each render. It causes no render of its own. */
export function useMarkCount(scene: Scene, displayId: string): number {
  return useSyncExternalStore(never, () => scene.markCount(displayId));
}

const never = () => (): void => undefined;
