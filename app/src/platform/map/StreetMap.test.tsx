import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { createRef } from 'react';
import { Platform, Text } from 'react-native';
import MapView, { Polyline } from 'react-native-maps';
import { StreetMap } from './StreetMap';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));

const [HOME, SCHOOL] = [
  { lat: 43.6, lng: -120.44 },
  { lat: 43.63, lng: -120.4 },
];
const LAYOUT = { nativeEvent: { layout: { width: 360, height: 320 } } };

function showMap(hasAndroidMapKey = true) {
  Constants.expoConfig.extra = { hasAndroidMapKey };
  const [ref, onPress, onPick] = [createRef(), jest.fn(), jest.fn()];
  render(
    <StreetMap
      ref={ref}
      label="Route map"
      frame={[HOME, SCHOOL]}
      markers={[{ id: '1', point: HOME, label: 'Stop 1', face: <Text>1</Text>, onPress }]}
      lines={[false, true].map((dashed) => ({ id: `${dashed}`, points: [HOME, SCHOOL], dashed }))}
      tiles={null}
      onPick={onPick}
    />,
  );
  fireEvent(screen.getByTestId(/-map$/), 'layout', LAYOUT);
  return { ref, onPress, onPick };
}

test('the device’s map opens on the route, with its pins and line', () => {
  const { onPress } = showMap();
  const { initialRegion: region } = screen.UNSAFE_getByType(MapView).props;
  for (const { lat, lng } of [HOME, SCHOOL]) {
    expect(Math.abs(lat - region.latitude)).toBeLessThan(region.latitudeDelta / 2);
    expect(Math.abs(lng - region.longitude)).toBeLessThan(region.longitudeDelta / 2);
  }
  expect(region.latitudeDelta).toBeLessThan(0.1);
  const dashes = screen
    .UNSAFE_getAllByType(Polyline)
    .map(({ props }) => Boolean(props.lineDashPattern));
  expect(dashes).toEqual([false, true]);

  const pin = screen.getByLabelText('Stop 1');
  expect(pin.props.coordinate).toEqual({ latitude: HOME.lat, longitude: HOME.lng });
  fireEvent.press(pin);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('it moves to a stop only when that is out of view', () => {
  const { ref } = showMap();
  const { animateToRegion } = screen.UNSAFE_getByType(MapView).instance;
  act(() => ref.current.reveal(HOME));
  expect(animateToRegion).not.toHaveBeenCalled();
  act(() => ref.current.reveal({ lat: 44, lng: -121 }));
  expect(animateToRegion.mock.lastCall[0]).toMatchObject({ latitude: 44, longitude: -121 });
});

test('it frames the route once ready, zooms from where it was moved to, and goes back', () => {
  const { ref } = showMap();
  const map = screen.UNSAFE_getByType(MapView);
  const shown = () => map.instance.animateToRegion.mock.lastCall[0];
  fireEvent(map, 'mapReady');
  expect(shown()).toEqual(map.props.initialRegion);

  const moved = { latitude: 44, longitude: -121, latitudeDelta: 2, longitudeDelta: 4 };
  fireEvent(map, 'regionChangeComplete', moved);
  ref.current.zoomBy(1);
  expect(shown()).toEqual({ ...moved, latitudeDelta: 1, longitudeDelta: 2 });
  ref.current.zoomBy(-10, HOME);
  expect(shown()).toMatchObject({ latitude: HOME.lat, latitudeDelta: 90, longitudeDelta: 90 });
  ref.current.reset();
  expect(shown()).toEqual(map.props.initialRegion);
});

test('a tap gives its place', () => {
  const { onPick } = showMap();
  const coordinate = { latitude: 43.61, longitude: -120.42 };
  fireEvent.press(screen.UNSAFE_getByType(MapView), { nativeEvent: { coordinate } });
  expect(onPick).toHaveBeenCalledWith({ lat: 43.61, lng: -120.42 });
});

test('with no key, Android draws the pins without Google’s map', () => {
  const { onPress } = showMap(false);
  expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(Platform.OS === 'android' ? 0 : 1);
  fireEvent.press(screen.getByLabelText('Stop 1'));
  expect(onPress).toHaveBeenCalledTimes(1);
});
