import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, useState } from 'react';
import { Platform, Text } from 'react-native';
import { GoogleMap } from '../../src/device/GoogleMap';
import { PinPicker } from '../../src/features/map/PinPicker';
import { PlaceMap } from '../../src/features/map/PlaceMap';
import { LOWER_48, regionAround, regionFitting } from '../../src/features/map/regions';
import { chartInks } from '../../src/theme/chartInks';

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const calls = { animateToRegion: jest.fn(), redraw: jest.fn() };
  const nativeView = (testID) =>
    function NativeView({ ref, ...props }) {
      useImperativeHandle(ref, () => calls);
      return createElement('View', { testID, ...props });
    };
  return {
    __esModule: true,
    default: nativeView('map'),
    Marker: nativeView('marker'),
    Callout: () => null,
    PROVIDER_GOOGLE: 'google',
    nativeCalls: calls,
  };
});
jest.mock('../../src/hooks/useDevice', () => ({
  useDevice: () => ({ MapSurface: jest.requireActual('../../src/device/GoogleMap').GoogleMap }),
}));

const { nativeCalls } = jest.requireMock('react-native-maps');

const SAN_DIEGO = { lat: 32.7, lng: -117.2 };
const SEWARD = { lat: 60.1, lng: -149.4 };
const base = { label: 'Boats', initialRegion: LOWER_48, pins: [], isDark: false };

const map = () => screen.getByTestId('map');
const marker = () => screen.getByTestId('marker');
const tapAt = (latitude, longitude, action) =>
  fireEvent.press(map(), { nativeEvent: { action, coordinate: { latitude, longitude } } });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllMocks());

test('the map is Google’s, and follows the theme', () => {
  const seaColor = () =>
    map().props.customMapStyle.find(({ featureType }) => featureType === 'water').stylers[0].color;
  render(<GoogleMap {...base} />);
  expect(map().props.provider).toBe('google');
  expect(seaColor()).toBe(chartInks(false).sea);
  screen.rerender(<GoogleMap {...base} isDark />);
  expect(seaColor()).toBe(chartInks(true).sea);
});

test('a move asked for before the map is ready is made once it is', () => {
  const controls = createRef();
  render(<GoogleMap {...base} ref={controls} />);
  act(() => controls.current.moveTo({ ...SAN_DIEGO, latSpan: 1, lngSpan: 2 }));
  expect(nativeCalls.animateToRegion).not.toHaveBeenCalled();

  fireEvent(map(), 'mapReady');
  expect(nativeCalls.animateToRegion.mock.calls.map(([region]) => region)).toEqual([
    { latitude: 32.7, longitude: -117.2, latitudeDelta: 1, longitudeDelta: 2 },
  ]);
});

test('a settled view says whether the user moved it, also across the date line', () => {
  const onRegionSettled = jest.fn();
  render(<GoogleMap {...base} onRegionSettled={onRegionSettled} />);
  const adak = { latitude: 52, longitude: -177, latitudeDelta: 5, longitudeDelta: -350 };
  fireEvent(map(), 'regionChangeComplete', adak, { isGesture: true });
  expect(onRegionSettled).toHaveBeenCalledWith({ lat: 52, lng: -177, latSpan: 5, lngSpan: 10 }, true);
});

test('a tap on a pin is not also a tap on the map', () => {
  const [onPin, onMap] = [jest.fn(), jest.fn()];
  const pin = { ...SAN_DIEGO, id: '1', label: 'Grace', content: null, onPress: onPin };
  render(<GoogleMap {...base} pins={[pin]} onPress={onMap} />);
  fireEvent.press(marker());
  tapAt(32.7, -117.2, 'marker-press');
  expect(onPin).toHaveBeenCalledTimes(1);
  expect(onMap).not.toHaveBeenCalled();
});

test('a pin is drawn again only for a moment after it changes', () => {
  const priced = (price) => (
    <GoogleMap {...base} pins={[{ ...SAN_DIEGO, id: '1', label: price, content: <Text>{price}</Text> }]} />
  );
  render(<GoogleMap {...base} />);
  for (const price of ['$900', '$1,250']) {
    screen.rerender(priced(price));
    expect(marker().props).toMatchObject({ title: price, tracksViewChanges: true });
    act(() => jest.advanceTimersByTime(500));
    expect(marker().props.tracksViewChanges).toBe(false);
  }
  expect(nativeCalls.redraw).toHaveBeenCalledTimes(Platform.OS === 'android' ? 4 : 0);
  expect(marker().children[0].props.collapsable).toBe(false);
});

test('a new pin is appended after the pins already on the map', () => {
  const buildPins = (ids) => ids.map((id) => ({ ...SAN_DIEGO, id, label: id, content: null }));
  render(<GoogleMap {...base} pins={buildPins(['a', 'b', 'c'])} />);
  screen.rerender(<GoogleMap {...base} pins={buildPins(['new', 'c', 'a'])} />);
  expect(screen.getAllByTestId('marker').map(({ props }) => props.title)).toEqual(['a', 'c', 'new']);
});

describe('a map that is not visible', () => {
  afterEach(() => act(() => focusManager.setFocused(true)));

  test('is unmounted on Android only', () => {
    render(<GoogleMap {...base} />);
    act(() => focusManager.setFocused(false));
    expect(screen.queryAllByTestId('map')).toHaveLength(Platform.OS === 'android' ? 0 : 1);
  });

  test('is remounted on Android at the region where it was left', () => {
    const region = { latitude: 60, longitude: -149, latitudeDelta: 1, longitudeDelta: 2 };
    render(<GoogleMap {...base} />);
    fireEvent(map(), 'regionChangeComplete', region, { isGesture: true });
    act(() => focusManager.setFocused(false));
    act(() => focusManager.setFocused(true));
    expect(map().props.initialRegion.latitude).toBe(
      Platform.OS === 'android' ? region.latitude : LOWER_48.lat,
    );
  });
});

test('a place’s map is one named picture that the page scrolls over, and follows a changed place', () => {
  render(<PlaceMap position={SAN_DIEGO} label="Shelter Island" />);
  expect(screen.getByRole('img', { name: 'Map showing Shelter Island' }).props.pointerEvents).toBe('none');
  screen.rerender(<PlaceMap position={SEWARD} label="Seward Harbor" />);
  expect(map().props.initialRegion).toMatchObject({ latitude: 60.1, longitude: -149.4 });
  expect(marker().props.coordinate).toEqual({ latitude: 60.1, longitude: -149.4 });
});

test('the picker follows a chosen city, and drops its pin by tap or by button without moving', () => {
  function Form({ near }) {
    const [value, setValue] = useState(null);
    return <PinPicker label="Departure point" value={value} onChange={setValue} near={near} />;
  }
  render(<Form />);
  fireEvent(map(), 'mapReady');
  screen.rerender(<Form near={SEWARD} />);
  expect(screen.queryByTestId('marker')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Place the pin at the center' }));
  expect(marker().props.coordinate).toEqual({ latitude: 60.1, longitude: -149.4 });
  tapAt(60.11834567, -149.43712345);
  expect(marker().props.coordinate).toEqual({ latitude: 60.11835, longitude: -149.43712 });
  expect(nativeCalls.animateToRegion.mock.calls.map(([{ latitude }]) => latitude)).toEqual([60.1]);
});

test('a fitted view holds every position, and does not close in on a single one', () => {
  const { lat, lng, latSpan, lngSpan } = regionFitting([SAN_DIEGO, SEWARD]);
  for (const place of [SAN_DIEGO, SEWARD]) {
    expect(Math.abs(place.lat - lat)).toBeLessThan(latSpan / 2);
    expect(Math.abs(place.lng - lng)).toBeLessThan(lngSpan / 2);
  }
  expect(regionFitting([SEWARD])).toEqual(regionAround(SEWARD, 10));
  expect(regionFitting([])).toBe(LOWER_48);
});
