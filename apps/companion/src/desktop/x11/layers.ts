import { area, intersection } from '@overmark/core/geometry/rects';
import type { PixelRect } from '@overmark/core/geometry/spaces';
import type { Geometry } from 'x11';
import { NONE, PICTURE_OP, SHAPE_KIND, type Connection } from './connection';

const VIEWABLE = 2;
const INPUT_ONLY = 2;
const INCLUDE_INFERIORS = 1;
const BOUNDING_BOX_DAMAGE = 2;
/** What xcompmgr shows where there is no wallpaper. */
const BARE_ROOT_COLOUR = [0.5, 0.5, 0.5, 1];

export const EVERYWHERE: PixelRect = { x: 0, y: 0, width: 32_768, height: 32_768 };

/** A window, the wallpaper or the screen itself. */
export interface Surface {
  readonly drawable: number;
  readonly rect: PixelRect;
  readonly format: number;
  readonly shaped?: boolean;
  readonly tiled?: boolean;
}

/** A surface with the server's objects for painting and watching it. */
export interface Layer {
  readonly rect: PixelRect;
  readonly picture: number;
  readonly translucent: boolean;
  /** The outline of a window that is no rectangle. */
  readonly region: number;
  readonly damage: number;
}

export function screenSurface({ root, screen, extensions }: Connection): Surface {
  return {
    drawable: root,
    rect: EVERYWHERE,
    format: extensions.render.findVisualFormat(screen.root_visual)!,
  };
}

const geometryOf = (connection: Connection, drawable: number): Promise<Geometry> =>
  connection.ask((reply) => connection.client.GetGeometry(drawable, reply));

async function wallpaperSurface(connection: Connection): Promise<Surface | null> {
  const [pixmap] = await connection.numbersIn(connection.root, '_XROOTPMAP_ID');
  if (pixmap === undefined) return null;
  // Rejects if the property has outlived its pixmap.
  await geometryOf(connection, pixmap);
  return { ...screenSurface(connection), drawable: pixmap, tiled: true };
}

async function windowSurface(connection: Connection, window: number): Promise<Surface | null> {
  const { render, shape } = connection.extensions;
  const { visual, klass, mapState } = await connection.ask<{
    visual: number;
    klass: number;
    mapState: number;
  }>((reply) => connection.client.GetWindowAttributes(window, reply));
  const format = render.findVisualFormat(visual);
  if (mapState !== VIEWABLE || klass === INPUT_ONLY || format === undefined) return null;
  shape.SelectInput(window, 1);
  const [{ xPos, yPos, width, height, borderWidth }, { boundingShaped }] = await Promise.all([
    geometryOf(connection, window),
    connection.ask<{ boundingShaped: boolean }>((reply) => shape.QueryExtents(window, reply)),
  ]);
  const rect = { x: xPos + borderWidth, y: yPos + borderWidth, width, height };
  return { drawable: window, rect, format, shaped: boundingShaped };
}

/** What a compositor stacks up, from the bottom, without the windows that `leaveOut` names. */
export async function stackedSurfaces(
  connection: Connection,
  leaveOut: (window: number) => boolean,
): Promise<Surface[]> {
  const windows = (await connection.topLevelWindows()).filter((window) => !leaveOut(window));
  const asked = [wallpaperSurface(connection), ...windows.map((window) => windowSurface(connection, window))];
  // A window may close while we ask about it.
  const surfaces = await Promise.all(asked.map((surface) => surface.catch(() => null)));
  return surfaces.filter((surface) => surface !== null);
}

export function createLayer({ client, extensions }: Connection, surface: Surface, watched: boolean): Layer {
  const { drawable, rect, format } = surface;
  const picture = client.AllocID();
  const region = surface.shaped ? client.AllocID() : NONE;
  const damage = watched ? client.AllocID() : NONE;
  extensions.render.CreatePicture(picture, drawable, format, {
    subwindowMode: INCLUDE_INFERIORS,
    repeat: surface.tiled ? 1 : 0,
  });
  if (region !== NONE) extensions.fixes.CreateRegionFromWindow(region, drawable, SHAPE_KIND.bounding);
  if (damage !== NONE) extensions.damage.Create(damage, drawable, BOUNDING_BOX_DAMAGE);
  return { rect, picture, translucent: format === extensions.render.rgba32, region, damage };
}

export function releaseLayer({ client, extensions }: Connection, { picture, region, damage }: Layer): void {
  extensions.render.FreePicture(picture);
  if (region !== NONE) extensions.fixes.DestroyRegion(region);
  if (damage !== NONE) extensions.damage.Destroy(damage);
  for (const id of [picture, region, damage]) if (id !== NONE) client.ReleaseID(id);
}

/** Paints a rectangle of the X screen at the top-left corner of the picture `target`. */
export function paintLayers(
  connection: Connection,
  layers: readonly Layer[],
  target: number,
  rect: PixelRect,
): void {
  const { render, fixes } = connection.extensions;
  const visible = layers.flatMap((layer) => {
    const part = intersection(layer.rect, rect);
    return part ? [{ layer, part }] : [];
  });
  const lowest = visible.findLastIndex(
    ({ layer, part }) => !layer.translucent && layer.region === NONE && area(part) === area(rect),
  );
  if (lowest < 0)
    render.FillRectangles(PICTURE_OP.source, target, BARE_ROOT_COLOUR, [0, 0, rect.width, rect.height]);
  for (const { layer, part } of visible.slice(Math.max(0, lowest))) {
    const { x, y } = layer.rect;
    const operator = layer.translucent ? PICTURE_OP.over : PICTURE_OP.source;
    if (layer.region !== NONE) fixes.SetPictureClipRegion(target, layer.region, x - rect.x, y - rect.y);
    render.Composite(
      operator,
      layer.picture,
      NONE,
      target,
      part.x - x,
      part.y - y,
      0,
      0,
      part.x - rect.x,
      part.y - rect.y,
      part.width,
      part.height,
    );
    if (layer.region !== NONE) fixes.SetPictureClipRegion(target, NONE, 0, 0);
  }
}
