// Each Modal is a view controller. iOS drops one that arrives while another is there or is leaving,
// and the app freezes when two leave together. So only the lowest layer is a Modal, and it waits
// its turn. Any above it are views on the window, which would cover a share sheet or a popover.
import { useLayoutEffect, useState } from 'react';
import { Animated, Keyboard, Modal, type ModalProps } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

// An unmounted Modal cannot report that it has gone. With no animation that takes a frame or two.
const LEAVING_MS = 120;
const FADE_IN = { toValue: 1, duration: 200, useNativeDriver: true };

const layers = { count: 0, clearAt: 0 };

type Place = 'modal' | 'window';

function takePlace(onReady: (place: Place) => void): () => void {
  const place = layers.count++ === 0 ? 'modal' : 'window';
  const waitMs = layers.clearAt - performance.now();
  const timer = waitMs > 0 ? setTimeout(onReady, waitMs, place) : void onReady(place);
  return () => {
    clearTimeout(timer);
    layers.count--;
    if (place === 'modal') layers.clearAt = performance.now() + LEAVING_MS;
  };
}

export function ModalLayer({ children, animationType, ...modal }: ModalProps) {
  const [place, setPlace] = useState<Place>();
  const [opacity] = useState(() => new Animated.Value(animationType === 'none' ? 1 : 0));
  useLayoutEffect(() => takePlace(setPlace), []);
  useLayoutEffect(() => {
    if (place) Animated.timing(opacity, FADE_IN).start();
    else Keyboard.dismiss();
  }, [place, opacity]);

  const content = <Animated.View style={{ flex: 1, opacity }}>{children}</Animated.View>;
  if (place === 'window') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return place && <Modal {...modal}>{content}</Modal>;
}
