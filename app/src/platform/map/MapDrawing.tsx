import type { FlatPoint } from '@porchlight/domain';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline } from 'react-native-svg';
import { usePalette } from '../../theme';
import { isInside, isInTheOpen, projection, type Camera, type Size } from './camera';
import { spread } from './spread';
import { MARKER_SIZE, type MapLine, type MapMarker } from './types';

const HALF = MARKER_SIZE / 2;

interface MapDrawingProps {
  camera: Camera;
  size: Size;
  markers: MapMarker[];
  lines: MapLine[];
}

function PlacedMarker({ label, face, selected, onPress, spot }: MapMarker & { spot: FlatPoint }) {
  const style = { left: spot.x - HALF, top: spot.y - HALF, zIndex: selected ? 1 : 0 };
  return onPress ? (
    <Pressable
      role="button"
      aria-label={label}
      aria-current={selected}
      onPress={onPress}
      className="absolute rounded-full active:opacity-70"
      style={style}
    >
      {face}
    </Pressable>
  ) : (
    <View
      accessible
      role="img"
      aria-label={label}
      pointerEvents="none"
      className="absolute"
      style={style}
    >
      {face}
    </View>
  );
}

/** Lines and markers, drawn without a map engine. A crowded marker steps aside on a short stalk. */
export function MapDrawing({ camera, size, markers, lines }: MapDrawingProps) {
  const palette = usePalette();
  const { toScreen } = projection(camera, size);
  const placed = spread(
    markers
      .map((marker) => ({ ...marker, place: toScreen(marker.point) }))
      .filter(({ place }) => isInside(place, size)),
    (spot) => isInTheOpen(spot, size),
  );
  return (
    <View pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      <View aria-hidden pointerEvents="none" testID="map-lines">
        <Svg {...size}>
          {lines.map(({ id, points, dashed, faded }) => (
            <Polyline
              key={id}
              points={points
                .map(toScreen)
                .map(({ x, y }) => `${x},${y}`)
                .join(' ')}
              fill="none"
              stroke={faded ? palette.outline : palette.accent}
              strokeWidth={dashed ? 3 : 4}
              strokeDasharray={dashed ? '3 7' : undefined}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
          {placed
            .filter(({ place, spot }) => place !== spot)
            .map(({ id, place, spot }) => (
              <G key={id} stroke={palette.ink} fill={palette.ink}>
                <Line x1={place.x} y1={place.y} x2={spot.x} y2={spot.y} />
                <Circle cx={place.x} cy={place.y} r={2} />
              </G>
            ))}
        </Svg>
      </View>
      {placed.map((marker) => (
        <PlacedMarker key={marker.id} {...marker} />
      ))}
    </View>
  );
}
