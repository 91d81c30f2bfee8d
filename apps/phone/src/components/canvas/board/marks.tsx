import type { Scene } from '@overmark/core/board/scene';
import { Fragment, memo, type ReactElement } from 'react';

import { useEasel } from '@/hooks/use-easel';
import { usePaintedFrame } from '@/hooks/use-painted-frame';
import { useMarks } from '@/hooks/use-scene-items';

import { Fading } from './fading';
import { LiveStroke } from './live-stroke';
import { markLayers, type MarkLayer } from './mark-layers';
import type { Projection } from './projection';
import { SettledStrokes } from './settled-strokes';
import { TextMark } from './text-mark';

function draw(layer: MarkLayer, scene: Scene, projection: Projection): ReactElement {
  switch (layer.kind) {
    case 'strokes':
      return <SettledStrokes strokes={layer.strokes} projection={projection} />;
    case 'text':
      return <TextMark mark={layer.mark} projection={projection} />;
    case 'live':
      return <LiveStroke scene={scene} stroke={layer.stroke} projection={projection} />;
  }
}

/** A display's marks, laid out on the glass. */
export const Marks = memo(function Marks(props: {
  displayId: string;
  projection: Projection;
}): ReactElement[] {
  const { scene } = useEasel().board;
  const { marks, open } = useMarks(scene, props.displayId);
  const painted = usePaintedFrame();
  const unpainted = painted ? marks.filter((mark) => mark === open || !painted.shows(mark.id)) : marks;
  return markLayers(unpainted, open).map((layer) =>
    layer.fades ? (
      <Fading key={layer.key} scene={scene} id={layer.key}>
        {draw(layer, scene, props.projection)}
      </Fading>
    ) : (
      <Fragment key={layer.key}>{draw(layer, scene, props.projection)}</Fragment>
    ),
  );
});
