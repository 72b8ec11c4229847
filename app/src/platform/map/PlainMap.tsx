import { View } from 'react-native';
import { MapDrawing } from './MapDrawing';
import type { StreetMapProps } from './types';
import { useCamera } from './useCamera';
import { useSize } from './useSize';

/** Markers and lines with no streets under them. */
export function PlainMap(props: StreetMapProps) {
  const { size, onLayout } = useSize();
  const { camera } = useCamera(props, size);
  return (
    <View testID="plain-map" className="flex-1" onLayout={onLayout}>
      <MapDrawing camera={camera} size={size} markers={props.markers} lines={props.lines} />
    </View>
  );
}
