import type { FlatPoint } from '@porchlight/domain';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline } from 'react-native-svg';
import { usePalette } from '../../theme';
import { PlainButton } from '../plain';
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
    <PlainButton
      role="button"
      aria-label={label}
      aria-current={selected}
      onPress={onPress}
      className="absolute rounded-full active:opacity-70"
      style={style}
    >
      {face}
    </PlainButton>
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

/**
 * Lines and markers, drawn without a map engine. A crowded marker steps aside on a short stalk, or
 * shrinks to a dot until the view is closer.
 */
export function MapDrawing({ camera, size, markers, lines }: MapDrawingProps) {
  const palette = usePalette();
  const { toScreen } = projection(camera, size);
  const inView = markers
    .map((marker) => ({ ...marker, place: toScreen(marker.point) }))
    .filter(({ place }) => isInside(place, size));
  const byImportance = [...inView].sort((a, b) => Number(a.faded ?? 0) - Number(b.faded ?? 0));
  const spots = spread(
    byImportance.map(({ place }) => place),
    (spot) => isInTheOpen(spot, size),
  );
  const placed = inView.map((marker) => ({
    ...marker,
    spot: spots.get(marker.place) ?? (marker.selected ? marker.place : undefined),
  }));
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
            .map(({ id, place, spot = place, faded }) => (
              <G key={id}>
                <Line x1={place.x} y1={place.y} x2={spot.x} y2={spot.y} stroke={palette.muted} />
                <Circle
                  cx={place.x}
                  cy={place.y}
                  r={4}
                  fill={faded ? palette.outline : palette['accent-solid']}
                  stroke={palette['on-solid']}
                  strokeWidth={1.5}
                />
              </G>
            ))}
        </Svg>
      </View>
      {placed.map(
        ({ spot, ...marker }) => spot && <PlacedMarker key={marker.id} {...marker} spot={spot} />,
      )}
    </View>
  );
}
