import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const CLOSE_UP = 2.5;
const CLOSEST = 5;
const SWIPE_POINTS = 60;

interface ZoomableProps {
  zoomed: boolean;
  onZoom: (zoomed: boolean) => void;
  /** A sideways swipe while it is not zoomed: 1 is onward, -1 is back. */
  onSwipe: (step: number) => void;
  children: ReactNode;
}

/** Keeps a drag from pulling the enlarged content's edge into the window. */
function withinReach(offset: number, length: number, scale: number): number {
  'worklet';
  const reach = (length * (scale - 1)) / 2;
  return Math.min(Math.max(offset, -reach), reach);
}

/** Fills the window with content that can be pinched, double tapped and dragged. */
export function Zoomable({ zoomed, onZoom, onSwipe, children }: ZoomableProps) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  useEffect(() => {
    if (zoomed !== scale.get() > 1) scale.set(withTiming(zoomed ? CLOSE_UP : 1));
    if (zoomed) return;
    x.set(withTiming(0));
    y.set(withTiming(0));
  }, [zoomed, scale, x, y]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, CLOSEST)))
    .onEnd(() => scheduleOnRN(onZoom, scale.get() > 1));
  const drag = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      x.set(withinReach(x.get() + changeX, width, scale.get()));
      y.set(withinReach(y.get() + changeY, height, scale.get()));
    })
    .onEnd(({ translationX }, finished) => {
      if (finished && scale.get() === 1 && Math.abs(translationX) > SWIPE_POINTS)
        scheduleOnRN(onSwipe, -Math.sign(translationX));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(SWIPE_POINTS)
    .onStart(() => scheduleOnRN(onZoom, !zoomed));

  const moved = useAnimatedStyle(() => ({
    transform: [
      { translateX: withinReach(x.get(), width, scale.get()) },
      { translateY: withinReach(y.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View collapsable={false} style={styles.window}>
        <Animated.View style={[StyleSheet.absoluteFill, moved]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ window: { flex: 1, overflow: 'hidden' } });
