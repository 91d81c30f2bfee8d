import type { Stroke } from '@overmark/core/board/items';
import type { Scene } from '@overmark/core/board/scene';
import { chunkCount, finalChunkCount, inkChunk } from '@overmark/core/geometry/ink-paths';
import { memo, useCallback, useSyncExternalStore, type ReactElement } from 'react';

import { InkPaths, InkSvg, joinChunks } from './ink-svg';
import type { Projection } from './projection';

/** The most chunks in one layer. It bounds the work of a move, however long the stroke has grown. */
const CHUNKS_PER_LAYER = 8;

interface StrokeProps {
  stroke: Stroke;
  projection: Projection;
}

// The open stroke's points change in place, which the compiler's memoisation would not see.

function Chunks({
  stroke,
  projection,
  first,
  end,
}: StrokeProps & { first: number; end: number }): ReactElement {
  'use no memo';
  const ink = joinChunks(
    Array.from({ length: end - first }, (_, index) => inkChunk(stroke, first + index, projection.display)),
  );
  return (
    <InkSvg bounds={ink.bounds} projection={projection}>
      <InkPaths ink={ink} color={stroke.color} />
    </InkSvg>
  );
}

const FinalChunks = memo(Chunks);

const FinalLayers = memo(function FinalLayers(props: StrokeProps & { count: number }): ReactElement[] {
  return Array.from({ length: props.count }, (_, layer) => (
    <FinalChunks
      key={layer}
      stroke={props.stroke}
      projection={props.projection}
      first={layer * CHUNKS_PER_LAYER}
      end={(layer + 1) * CHUNKS_PER_LAYER}
    />
  ));
});

/** The stroke under the pen. A move paints its newest stretch again, and nothing else. */
export function LiveStroke({ scene, stroke, projection }: StrokeProps & { scene: Scene }): ReactElement {
  'use no memo';
  const subscribe = useCallback(
    (onChange: () => void) => {
      scene.on('extended', onChange);
      return () => scene.off('extended', onChange);
    },
    [scene],
  );
  useSyncExternalStore(subscribe, () => stroke.points[stroke.points.length - 1]);
  const count = Math.floor(finalChunkCount(stroke) / CHUNKS_PER_LAYER);
  return (
    <>
      <FinalLayers stroke={stroke} projection={projection} count={count} />
      <Chunks
        stroke={stroke}
        projection={projection}
        first={count * CHUNKS_PER_LAYER}
        end={chunkCount(stroke)}
      />
    </>
  );
}
