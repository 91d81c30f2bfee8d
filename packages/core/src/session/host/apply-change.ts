import type { InkPoint } from '../../board/ink-points';
import type { Item } from '../../board/items';
import type { Scene } from '../../board/scene';
import { LIMITS } from '../../protocol/limits';
import type { Effect, OfType, PhoneMessage } from '../../protocol/messages';
import { ChannelError } from '../../protocol/secure-channel';

export type Change = Effect | OfType<PhoneMessage, 'stroke.start' | 'stroke.move' | 'stroke.end' | 'fade'>;

/** The phone enforces the stated limits. This only bounds memory, far above what it can send. */
const MAX_ITEMS = 10 * LIMITS.marksPerDisplay;

function admit(scene: Scene, item: Item): void {
  if (scene.size >= MAX_ITEMS && !scene.get(item.id)) throw new ChannelError('malformed');
}

function extend(scene: Scene, points: readonly InkPoint[]): void {
  const stroke = scene.openStroke;
  if (stroke?.tool === 'pen' && stroke.points.length + points.length > LIMITS.pointsPerStroke) {
    throw new ChannelError('malformed');
  }
  scene.extend(points);
}

/** Makes the companion's scene follow one of the phone's changes. Applying one twice does no harm. */
export function applyChange(scene: Scene, change: Change): void {
  switch (change.type) {
    case 'stroke.start':
      admit(scene, change.stroke);
      return scene.begin(change.stroke);
    case 'stroke.move':
      return extend(scene, change.points);
    case 'stroke.end':
      extend(scene, change.points);
      if (scene.openStroke) scene.setTimeLeft([scene.openStroke.id], change.leftMs ?? null);
      return scene.end();
    case 'fade':
      return scene.setTimeLeft(change.ids, change.leftMs ?? null);
    default:
      for (const id of change.gone ?? []) scene.remove(id);
      if (!change.item) return;
      admit(scene, change.item);
      scene.put(change.item, change.leftMs);
  }
}

/** The presenter has gone: the open stroke ends, and marks that were held under the pen start their time. */
export function letGo(scene: Scene): void {
  for (const id of scene.fadingIds()) {
    const mark = scene.get(id);
    if (mark && mark.tool !== 'image' && scene.deadlineOf(id) === null)
      scene.setTimeLeft([id], mark.fadeSeconds * 1000);
  }
  scene.end();
}
