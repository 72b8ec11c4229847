import { boundsOf, centerOf, type Point } from '@porchlight/domain';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, type LatLng, type Region } from 'react-native-maps';
import { useIsDark, usePalette } from '../../theme';
import { fitCamera, projection, type Size } from './camera';
import { PlainMap } from './PlainMap';
import type { StreetMapProps } from './types';
import { useSize } from './useSize';

const GLIDE_MS = 250;
// Apple's map throws when asked to show more than the globe.
const WIDEST_DEGREES = 90;

/** Whether the streets come from the district's server. */
export const USES_OWN_TILES: boolean = false;

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

function regionAround(points: Point[], size: Size): Region {
  const { toPoint } = projection(fitCamera(points, size), size);
  const bounds = boundsOf([toPoint({ x: 0, y: 0 }), toPoint({ x: size.width, y: size.height })]);
  return {
    ...toLatLng(centerOf(bounds)),
    latitudeDelta: Math.min(WIDEST_DEGREES, bounds.north - bounds.south),
    longitudeDelta: Math.min(WIDEST_DEGREES, bounds.east - bounds.west),
  };
}

function DeviceMap({
  ref,
  frame,
  markers,
  lines,
  onPick,
  reducedMotion,
  size,
}: StreetMapProps & { size: Size }) {
  const palette = usePalette();
  const colorScheme = useIsDark() ? 'dark' : 'light';
  // Android refuses an animation of no length.
  const glideMs = reducedMotion ? 1 : GLIDE_MS;
  const framed = useMemo(() => regionAround(frame, size), [frame, size]);
  const map = useRef<MapView>(null);
  const shown = useRef(framed);
  const [ready, setReady] = useState(false);
  const show = (region: Partial<Region>) =>
    map.current?.animateToRegion({ ...shown.current, ...region }, glideMs);

  useEffect(() => {
    if (ready) map.current?.animateToRegion(framed, glideMs);
  }, [ready, framed, glideMs]);

  useImperativeHandle(ref, () => ({
    zoomBy: (steps, center) =>
      show({
        ...(center && toLatLng(center)),
        latitudeDelta: Math.min(WIDEST_DEGREES, shown.current.latitudeDelta / 2 ** steps),
        longitudeDelta: Math.min(WIDEST_DEGREES, shown.current.longitudeDelta / 2 ** steps),
      }),
    reset: () => show(framed),
    reveal(point) {
      const { latitude, longitude, latitudeDelta, longitudeDelta } = shown.current;
      const isInView =
        Math.abs(point.lat - latitude) < latitudeDelta / 2 &&
        Math.abs(point.lng - longitude) < longitudeDelta / 2;
      if (!isInView) show(toLatLng(point));
    },
  }));

  const pick = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) =>
    onPick?.({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <MapView
      // Google's map reads its theme only when it is made.
      key={colorScheme}
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={framed}
      userInterfaceStyle={colorScheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={(region) => void (shown.current = region)}
      onPress={pick}
      onPoiClick={pick}
    >
      {lines.map(({ id, points, dashed, faded }) => (
        <Polyline
          key={`${id} ${dashed}`}
          coordinates={points.map(toLatLng)}
          strokeColor={faded ? palette.outline : palette.accent}
          strokeWidth={dashed ? 3 : 4}
          lineDashPattern={dashed ? [6, 10] : undefined}
        />
      ))}
      {markers.map(({ id, point, label, face, selected, faded, onPress }) => (
        <Marker
          key={id}
          coordinate={toLatLng(point)}
          anchor={{ x: 0.5, y: 0.5 }}
          zIndex={selected ? 3 : faded ? 1 : 2}
          accessibilityRole={onPress ? 'button' : 'image'}
          accessibilityLabel={label}
          stopPropagation
          onPress={onPress}
        >
          {face}
        </Marker>
      ))}
    </MapView>
  );
}

export function StreetMap(props: StreetMapProps) {
  const { size, onLayout } = useSize();
  // Without a key Google's map ends the app. Expo Go brings a key of its own.
  const hasKey = isRunningInExpoGo() || Constants.expoConfig?.extra?.hasAndroidMapKey;
  if (Platform.OS === 'android' && !hasKey) return <PlainMap {...props} />;
  return (
    <View testID="device-map" className="flex-1" onLayout={onLayout}>
      {size.width > 0 && <DeviceMap {...props} size={size} />}
    </View>
  );
}
