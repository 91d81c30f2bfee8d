import { touchPoint } from '@overmark/core/geometry/spaces';
import type { Contact, Gestures } from '@overmark/core/input/gestures';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  PointerType,
  type ComposedGesture,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * Raw touches, followed by id, start where the finger landed and survive a resting palm, which the
 * recognisers do not. They carry no pressure, so a pan runs beside them for that alone.
 */
function rawTouches(gestures: Gestures): ComposedGesture {
  let pressure: number | undefined;
  const report = (phase: 'down' | 'move' | 'up' | 'cancel', event: GestureTouchEvent): void => {
    const stylus = event.pointerType === PointerType.STYLUS;
    for (const { id, x, y } of event.changedTouches) {
      const contact: Contact = { id, stylus, at: touchPoint(x, y), pressure: stylus ? pressure : undefined };
      if (phase === 'cancel') gestures.cancel(id);
      else gestures[phase](contact);
    }
    if (event.numberOfTouches === 0) pressure = undefined;
  };

  const touches = Gesture.Manual()
    .withTestId('touches')
    .onTouchesDown((event) => scheduleOnRN(report, 'down', event))
    .onTouchesMove((event) => scheduleOnRN(report, 'move', event))
    .onTouchesUp((event, manager) => {
      scheduleOnRN(report, 'up', event);
      if (event.numberOfTouches === 0) manager.end();
    })
    .onTouchesCancelled((event) => scheduleOnRN(report, 'cancel', event));
  const stylusPressure = Gesture.Pan()
    .withTestId('pressure')
    .runOnJS(true)
    .minDistance(0)
    .onUpdate(({ stylusData }) => {
      // A stylus that measures no pressure reports 0, or not a number.
      pressure = stylusData?.pressure || undefined;
    });
  return Gesture.Simultaneous(touches, stylusPressure);
}

export interface TouchSurfaceProps {
  gestures: Gestures;
  children: ReactNode;
}

/** Fills the glass, and tells `gestures` of every contact on it. */
export function TouchSurface({ gestures, children }: TouchSurfaceProps): ReactElement {
  const gesture = useMemo(() => rawTouches(gestures), [gestures]);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </GestureDetector>
  );
}
