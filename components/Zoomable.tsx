import { useImperativeHandle, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

export interface Zoom {
  zoomBy(factor: number): void;
}

type Point = { x: number; y: number };
type Size = { width: number; height: number };
/** How large the content is drawn, and how far its middle is from the frame's. */
type Pose = Point & { scale: number };

const MOST = 8;
const ON_DOUBLE_TAP = 3;

/** Scales about a point of the frame, which stays under the finger, and leaves no gap at an edge. */
function scaled(pose: Pose, factor: number, { width, height }: Size, about: Point): Pose {
  'worklet';
  const scale = clamp(pose.scale * factor, 1, MOST);
  const shift = (offset: number, at: number, length: number): number => {
    const fromMiddle = at - length / 2;
    const slack = ((scale - 1) * length) / 2;
    return clamp(fromMiddle - ((fromMiddle - offset) * scale) / pose.scale, -slack, slack);
  };
  return { scale, x: shift(pose.x, about.x, width), y: shift(pose.y, about.y, height) };
}

/** Fills its parent with content that a pinch or a double tap enlarges, and a drag moves. */
export function Zoomable({ ref, children }: PropsWithChildren<{ ref?: Ref<Zoom> }>): ReactNode {
  const frame = useSharedValue<Size>({ width: 0, height: 0 });
  const pose = useSharedValue<Pose>({ scale: 1, x: 0, y: 0 });

  useImperativeHandle(ref, () => ({
    zoomBy(factor) {
      const size = frame.get();
      pose.set(withTiming(scaled(pose.get(), factor, size, { x: size.width / 2, y: size.height / 2 })));
    },
  }));

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      pose.set(scaled(pose.get(), scaleChange, frame.get(), { x: focalX, y: focalY }));
    }),
    Gesture.Pan()
      .averageTouches(true)
      .onChange((drag) => {
        'worklet';
        const { scale, x, y } = pose.get();
        pose.set(scaled({ scale, x: x + drag.changeX, y: y + drag.changeY }, 1, frame.get(), drag));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(24)
      .onStart((tap) => {
        'worklet';
        pose.set(withTiming(scaled(pose.get(), pose.get().scale > 1 ? 0 : ON_DOUBLE_TAP, frame.get(), tap)));
      })
  );

  const posed = useAnimatedStyle(() => {
    const { scale, x, y } = pose.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gestures}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) => frame.set({ width: layout.width, height: layout.height })}
        className="flex-1 overflow-hidden">
        <Animated.View style={[styles.content, posed]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, pointerEvents: 'none' } });
