import { isDeepStrictEqual } from 'node:util';
import x11 from 'x11';
import { NONE, type Connection } from './connection';
import { readDisplays, type PlacedDisplay } from './outputs';

export interface Layout {
  readonly displays: readonly PlacedDisplay[];
  readonly composited: boolean;
  /** X has one scaling for all displays, if any. */
  readonly scale: number | null;
}

const ANY_SELECTION_CHANGE = 7;
const SCREEN_CRTC_AND_OUTPUT_CHANGES = 7;
const UNSCALED_DPI = 96;

/**
 * Calls `apply` with the layout now and after each change, one call at a time, and resolves after the first.
 * `onCompositorGone` comes sooner, with no question asked of the server.
 */
export async function followLayout(
  connection: Connection,
  apply: (layout: Layout) => Promise<void>,
  onCompositorGone: () => void,
): Promise<void> {
  const { client, root, extensions } = connection;
  const [compositorAtom, resourcesAtom] = await Promise.all([
    connection.atom(`_NET_WM_CM_S${client.screenNum}`),
    connection.atom('RESOURCE_MANAGER'),
  ]);
  let applied: Layout | undefined;
  let stale = true;

  async function update(): Promise<void> {
    if (!stale) return;
    stale = false;
    const [displays, compositor, resources] = await Promise.all([
      readDisplays(connection),
      connection.ask<number>((reply) => client.GetSelectionOwner(compositorAtom, reply)),
      connection.property(root, 'RESOURCE_MANAGER'),
    ]);
    const dpi = /^Xft\.dpi:\s*([\d.]+)/m.exec(resources.toString('latin1'))?.[1];
    const layout = {
      displays,
      composited: compositor !== NONE,
      scale: dpi ? Number(dpi) / UNSCALED_DPI : null,
    };
    if (isDeepStrictEqual(layout, applied)) return;
    await apply((applied = layout));
  }

  extensions.fixes.SelectSelectionInput(root, compositorAtom, ANY_SELECTION_CHANGE);
  extensions.randr.SelectInput(root, SCREEN_CRTC_AND_OUTPUT_CHANGES);
  client.ChangeWindowAttributes(root, {
    eventMask: x11.eventMask.SubstructureNotify | x11.eventMask.PropertyChange,
  });
  let updated = update();
  connection.onEvent(({ type, name, atom, owner }) => {
    const fromRandr = type === extensions.randr.firstEvent || type === extensions.randr.firstEvent + 1;
    if (!fromRandr && name !== 'SelectionNotify' && atom !== resourcesAtom) return;
    if (owner === NONE) {
      onCompositorGone();
      // Another compositor may take over before we look, leaving the layout as it was.
      applied = undefined;
    }
    stale = true;
    // A failure means that the server has gone, which the desktop reports.
    updated = updated.then(update).catch(() => {});
  });
  await updated;
}
