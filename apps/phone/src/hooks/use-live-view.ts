import { useEffect } from 'react';
import { AppState, PixelRatio } from 'react-native';

import { useEasel } from './use-easel';

/** A small pinch does not ask for a new picture. */
const WIDTH_STEP_PX = 32;

/** Asks for a picture as large as the glass can show, while the app is in front. `width` is in layout points. */
export function useLiveView(width: number, displayWidthPx: number): void {
  const { session, frames } = useEasel();
  const stepped = Math.ceil((width * PixelRatio.get()) / WIDTH_STEP_PX) * WIDTH_STEP_PX;
  const widthPx = Math.min(displayWidthPx, stepped);

  useEffect(() => {
    if (!session) return;
    const stopFollowing = frames.follow(session.picture);
    return () => {
      stopFollowing();
      session.setViewWidth(0);
    };
  }, [session, frames]);

  useEffect(() => {
    const ask = (state: string): void => session?.setViewWidth(state === 'background' ? 0 : widthPx);
    ask(AppState.currentState);
    const subscription = AppState.addEventListener('change', ask);
    return () => subscription.remove();
  }, [session, widthPx]);
}
