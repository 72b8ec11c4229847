import { useEffect, useMemo, useState } from 'react';
import { Animated, PanResponder, Platform, useWindowDimensions } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';

const SPRING_HOME = {
  toValue: 0,
  speed: 20,
  bounciness: 0,
  restDisplacementThreshold: 0.5,
  restSpeedThreshold: 20,
  useNativeDriver: Platform.OS !== 'web',
};

/** A sheet at the bottom springs up, and closes when dragged a quarter of the way down. */
export function useSheetMotion(isAtBottom: boolean, onClose: () => void) {
  const { height } = useWindowDimensions();
  const isStill = useReducedMotion() || !isAtBottom;
  const [offset] = useState(() => new Animated.Value(isStill ? 0 : height / 2));
  useEffect(() => Animated.spring(offset, SPRING_HOME).start(), [offset]);

  const drag = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => isAtBottom,
        onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
        onPanResponderEnd(_, { dy }) {
          Animated.spring(offset, SPRING_HOME).start();
          if (dy > height / 4) onClose();
        },
      }),
    [height, isAtBottom, offset, onClose],
  );
  return { slide: { transform: [{ translateY: offset }] }, dragHandlers: drag.panHandlers };
}
