import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Extent } from './frame';

/** A change of view: a slide by shares of its width and height, then a magnification about its middle. */
export interface Move {
  readonly right?: number;
  readonly up?: number;
  readonly zoom?: number;
}

interface MovableProps {
  extent: Extent;
  onMove: (move: Move) => void;
  children: ReactNode;
}

const AT_REST = { x: 0, y: 0, scale: 1 };

/** Follows a drag or a pinch with a transform, and reports it when the fingers lift, for the picture to be redrawn. */
export function Movable({ extent: { width, height }, onMove, children }: MovableProps): ReactElement {
  const pose = useSharedValue(AT_REST);
  const focus = useSharedValue({ x: 0, y: 0 });
  const gesturesUnderWay = useSharedValue(0);
  const [movesMade, setMovesMade] = useState(0);

  // The transform is dropped in the same commit that draws the new ranges.
  useLayoutEffect(() => pose.set(AT_REST), [pose, movesMade]);

  function report(move: Move): void {
    onMove(move);
    setMovesMade((count) => count + 1);
  }

  const start = (): void => {
    'worklet';
    gesturesUnderWay.set(gesturesUnderWay.get() + 1);
  };

  const end = (): void => {
    'worklet';
    gesturesUnderWay.set(gesturesUnderWay.get() - 1);
    if (gesturesUnderWay.get() > 0) return;
    const { x, y, scale } = pose.get();
    scheduleOnRN(report, { right: -x / scale / width, up: y / scale / height, zoom: scale });
  };

  const drag = Gesture.Pan()
    .averageTouches(true)
    .onStart(start)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = pose.get();
      pose.set({ x: x + changeX, y: y + changeY, scale });
    })
    .onEnd(end);

  const pinch = Gesture.Pinch()
    .onStart(start)
    // The event's own focal point is measured from the view on phones, but from the page in a browser.
    .onTouchesMove(({ allTouches: [one, other = one] }) => {
      focus.set({ x: (one.x + other.x - width) / 2, y: (one.y + other.y - height) / 2 });
    })
    .onChange(({ scaleChange }) => {
      const { x, y, scale } = pose.get();
      pose.set({
        x: x * scaleChange + focus.get().x * (1 - scaleChange),
        y: y * scaleChange + focus.get().y * (1 - scaleChange),
        scale: scale * scaleChange,
      });
    })
    .onEnd(end);

  const posed = useAnimatedStyle(() => {
    const { x, y, scale } = pose.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(drag, pinch)}>
      <View collapsable={false}>
        <Animated.View style={posed}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
