import clsx from 'clsx';
import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../hooks/useIsWide';
import { FormScroll, IconButton, Text } from '../common';
import { Overlay, type OverlayProps } from './Overlay';

const NO_BOUNCE = { duration: 250, dampingRatio: 1 };

export interface SheetProps extends OverlayProps {
  /** Stays in view below the scrolling content: the place for the submit button. */
  footer?: ReactNode;
}

/** Open while it is rendered, so its form starts afresh each time. On a tablet it is centred. */
export function Sheet({ title, onClose, footer, children }: SheetProps) {
  const { height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  const offset = useSharedValue(isWide ? 0 : height / 2);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withSpring(0, NO_BOUNCE)), [offset]);

  const drag = Gesture.Pan()
    .enabled(!isWide)
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withSpring(0, NO_BOUNCE));
      if (translationY > height / 4) onClose();
    });

  return (
    <Overlay
      title={title}
      onClose={onClose}
      className={clsx('bg-black/40', isWide ? 'justify-center' : 'justify-end')}
    >
      <Animated.View style={[{ width: '100%', maxWidth: 560, maxHeight: '90%' }, slide]}>
        <View
          className={clsx('shrink bg-page', isWide ? 'rounded-[32px]' : 'rounded-t-[32px]')}
          style={{ paddingBottom: isWide ? 8 : bottom }}
        >
          <View className="flex-row items-end pr-4">
            <GestureDetector gesture={drag}>
              <View className="flex-1 pb-2 pl-6 pt-7">
                <Text variant="dialog" heading={2}>
                  {title}
                </Text>
              </View>
            </GestureDetector>
            <IconButton bare icon="close" label="Dismiss" onPress={onClose} />
          </View>
          {!isWide && (
            <View
              pointerEvents="none"
              className="absolute top-3 h-1.5 w-12 self-center rounded-full bg-line"
            />
          )}
          <FormScroll className="gap-4 px-6 pb-4 pt-2">{children}</FormScroll>
          {footer ? <View className="gap-2 px-6 pb-4 pt-2">{footer}</View> : null}
        </View>
      </Animated.View>
    </Overlay>
  );
}
