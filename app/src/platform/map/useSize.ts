import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from './camera';

export function useSize() {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // A page that is covered by another measures as nothing.
    if (width > 0 && height > 0) setSize({ width, height });
  }
  return { size, onLayout };
}
