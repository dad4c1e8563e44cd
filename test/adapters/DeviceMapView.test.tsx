import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AppState, Platform, Text } from 'react-native';
import NativeMapView, { Marker } from 'react-native-maps';

import { DeviceMapView } from '@/adapters/map/DeviceMapView';
import type { MapViewHandle, MapViewProps } from '@/adapters/map/map';
import { createRegion } from '@/adapters/map/mapRegion';

import { changeAppState } from '../support/changeAppState';

const mockAnimateToRegion = jest.fn();

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

jest.mock('react-native-maps', () => {
  const { Component } = require('react');
  const { View } = require('react-native');
  class MockMapView extends Component {
    animateToRegion = mockAnimateToRegion;
    render() {
      return <View>{this.props.children}</View>;
    }
  }
  return { __esModule: true, default: MockMapView, Marker: ({ children }: never) => children };
});

const SHANGHAI = { lat: 31.1774276, lng: 121.5272106 };
const NATIVE_SHANGHAI = { latitude: 31.175304, longitude: 121.5315419 };
const MARKER = { id: 'a', coordinate: SHANGHAI, label: 'Noodle shop', content: <Text>Pin</Text> };
const PRESS_EVENT = { nativeEvent: { coordinate: NATIVE_SHANGHAI } };

function createMap(props: Partial<MapViewProps> = {}) {
  return (
    <DeviceMapView
      accessibilityLabel="Map"
      country="CN"
      initialRegion={createRegion(SHANGHAI, 0.02)}
      markers={[MARKER]}
      {...props}
    />
  );
}

const getNativeMap = () => screen.UNSAFE_getByType(NativeMapView);
const getNativeMarker = () => screen.UNSAFE_getByType(Marker);

function approximate(values: object) {
  return Object.fromEntries(
    Object.entries(values).map(([key, value]) => [key, expect.closeTo(value, 5)])
  );
}

function createMarkers(...ids: string[]) {
  return ids.map((id) => ({ ...MARKER, id }));
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
});

test('draws markers and the region in GCJ-02 in China', () => {
  render(createMap());

  expect(getNativeMarker().props.coordinate).toEqual(approximate(NATIVE_SHANGHAI));
  expect(getNativeMap().props.initialRegion).toMatchObject(approximate(NATIVE_SHANGHAI));
});

test('reports the settled region in WGS-84', () => {
  const onRegionSettle = jest.fn();
  render(createMap({ onRegionSettle }));

  const region = { ...NATIVE_SHANGHAI, latitudeDelta: 0.1, longitudeDelta: 0.2 };
  fireEvent(getNativeMap(), 'regionChangeComplete', region);

  expect(onRegionSettle).toHaveBeenCalledWith(approximate(createRegion(SHANGHAI, 0.1, 0.2)));
});

test('clamps a region that crosses the antimeridian', () => {
  const onRegionSettle = jest.fn();
  render(createMap({ country: 'AU', onRegionSettle }));

  const region = { latitude: -30, longitude: 160, latitudeDelta: 40, longitudeDelta: -300 };
  fireEvent(getNativeMap(), 'regionChangeComplete', region);

  expect(onRegionSettle).toHaveBeenCalledWith({ south: -50, west: 130, north: -10, east: 180 });
});

test('reports the end of a marker drag in WGS-84', () => {
  const onDragEnd = jest.fn();
  render(createMap({ markers: [{ ...MARKER, onDragEnd }] }));

  fireEvent(getNativeMarker(), 'dragEnd', PRESS_EVENT);

  expect(getNativeMarker().props.draggable).toBe(true);
  expect(onDragEnd).toHaveBeenCalledWith(approximate(SHANGHAI));
});

test('reports a map press in WGS-84', () => {
  const onPress = jest.fn();
  render(createMap({ onPress }));

  fireEvent.press(getNativeMap(), PRESS_EVENT);

  expect(onPress).toHaveBeenCalledWith(approximate(SHANGHAI));
});

test('does not report a marker press as a map press too', () => {
  const handlers = { onPress: jest.fn(), onMarkerPress: jest.fn() };
  render(createMap(handlers));

  fireEvent.press(screen.getByRole('button', { name: 'Noodle shop' }));
  jest.advanceTimersByTime(350);
  fireEvent.press(getNativeMap(), PRESS_EVENT);

  expect(handlers.onMarkerPress).toHaveBeenCalledWith('a');
  expect(handlers.onPress).not.toHaveBeenCalled();
});

test('defers a move until the map is ready', () => {
  const ref = createRef<MapViewHandle>();
  render(createMap({ ref }));

  act(() => ref.current?.moveToRegion(createRegion(SHANGHAI, 0.5)));
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
  fireEvent(getNativeMap(), 'mapReady');

  expect(mockAnimateToRegion.mock.calls).toEqual([
    [approximate({ ...NATIVE_SHANGHAI, latitudeDelta: 0.5, longitudeDelta: 0.5 }), 350],
  ]);
});

test('gives a single-point region a span', () => {
  render(createMap({ initialRegion: createRegion(SHANGHAI, 0) }));

  expect(getNativeMap().props.initialRegion.latitudeDelta).toBeGreaterThan(0);
});

test('stops tracking a drawn marker until its contentKey changes', () => {
  render(createMap());
  act(() => jest.runOnlyPendingTimers());
  screen.rerender(createMap({ markers: [{ ...MARKER }] }));
  expect(getNativeMarker().props.tracksViewChanges).toBe(false);

  screen.rerender(createMap({ markers: [{ ...MARKER, contentKey: '12' }] }));

  expect(getNativeMarker().props.tracksViewChanges).toBe(true);
});

test('appends a new marker after the mounted ones, whatever the order of the list', () => {
  render(createMap({ markers: createMarkers('a', 'b', 'c') }));

  screen.rerender(createMap({ markers: createMarkers('d', 'c', 'a') }));

  const markerIds = screen.UNSAFE_getAllByType(Marker).map(({ props }) => props.identifier);
  expect(markerIds).toEqual(['a', 'c', 'd']);
});

test('mounts the selected marker again after an appended one', () => {
  const selectedMarker = { ...MARKER, id: 'selected', isSelected: true };
  render(createMap({ markers: [selectedMarker, ...createMarkers('a')] }));
  act(() => jest.runOnlyPendingTimers());

  screen.rerender(createMap({ markers: [selectedMarker, ...createMarkers('a', 'b')] }));

  expect(screen.UNSAFE_getAllByType(Marker).map(({ props }) => props)).toMatchObject([
    { identifier: 'a', tracksViewChanges: false },
    { identifier: 'b', tracksViewChanges: true },
    { identifier: 'selected', tracksViewChanges: true },
  ]);
});

test('replaces the native map after the background, on Android only', async () => {
  render(createMap());
  const firstInstance = getNativeMap().instance;

  await changeAppState('background');
  await changeAppState('active');

  expect(getNativeMap().instance !== firstInstance).toBe(Platform.OS === 'android');
});

test('a replaced Android map opens at the last settled region', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  render(createMap());
  const region = { ...NATIVE_SHANGHAI, latitudeDelta: 0.1, longitudeDelta: 0.2 };
  fireEvent(getNativeMap(), 'regionChangeComplete', region);

  await changeAppState('background');
  await changeAppState('active');
  platform.restore();

  expect(getNativeMap().props.initialRegion).toEqual(approximate(region));
});

test("hides the provider's points of interest", () => {
  render(createMap());

  expect(getNativeMap().props).toMatchObject({
    showsPointsOfInterests: false,
    customMapStyle: [{ featureType: 'poi', stylers: [{ visibility: 'off' }] }],
  });
});

test('a static map is one image that ignores touches', () => {
  render(createMap({ isStatic: true }));

  expect(screen.getByRole('image', { name: 'Map' })).toHaveStyle({ pointerEvents: 'none' });
});
