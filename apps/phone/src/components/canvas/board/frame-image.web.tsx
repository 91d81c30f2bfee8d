import { useEffect, useEffectEvent, useRef, type CSSProperties, type ReactElement } from 'react';

import type { FrameImageProps } from './frame-image';

/** The pieces are bytes here. They are decoded off the main thread and handed to the canvas with no copy. */
export function FrameImage({ frame, onDisplay }: FrameImageProps): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null);
  const displayed = useEffectEvent(onDisplay);
  useEffect(() => {
    let context = canvas.current?.getContext('bitmaprenderer');
    createImageBitmap(new Blob(frame.jpeg as BlobPart[], { type: 'image/jpeg' })).then(
      (bitmap) => {
        if (!context) return bitmap.close();
        context.transferFromImageBitmap(bitmap);
        displayed();
      },
      // A frame that cannot be decoded is given up on when its time runs out.
      () => undefined,
    );
    return () => {
      context?.transferFromImageBitmap(null);
      context = null;
    };
  }, [frame]);
  const { width, height } = frame.rect;
  return <canvas ref={canvas} data-testid="frame" width={width} height={height} style={style} />;
}

const style: CSSProperties = { width: '100%', height: '100%' };
