import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { Path } from 'react-native-svg';

import { darkMapColors, lightMapColors } from '@/constants/map';
import { getCircleBounds } from '@/domain/mapBounds';
import { GoogleMapView } from '@/platform/map';

const mockFitToCoordinates = jest.fn();
let mockIsMotionReduced = false;

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => mockIsMotionReduced }));
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ fitToCoordinates: mockFitToCoordinates }));
    return createElement('MapView', props);
  }
  return {
    __esModule: true,
    default: MapView,
    Circle: 'Circle',
    Marker: 'Marker',
    PROVIDER_GOOGLE: 'google',
  };
});

const CENTER = { latitude: 55.6772, longitude: 12.5877 };
const OTHER_POSITION = { latitude: 55.68, longitude: 12.59 };
const MARKER = { id: 'office', label: 'Office', color: '#7D838C', radiusM: 150, ...CENTER };
const BOUNDS = getCircleBounds([MARKER]);

const getElement = (type) => screen.UNSAFE_getByType(type);
const runTimers = () => act(() => jest.runOnlyPendingTimers());
const createMap = (props) => (
  <GoogleMapView markers={[MARKER]} bounds={BOUNDS} isDark={false} {...props} />
);

function emitEvent(type, eventName, nativeEvent = {}) {
  fireEvent(getElement(type), eventName, { nativeEvent });
  runTimers();
}

function renderReadyMap(props = {}) {
  render(createMap(props));
  emitEvent('MapView', 'layout', { layout: { width: 390, height: 700 } });
  emitEvent('MapView', 'mapReady');
}

function updateMap(props) {
  screen.rerender(createMap(props));
  runTimers();
}

beforeEach(() => {
  jest.useFakeTimers();
  mockFitToCoordinates.mockClear();
  mockIsMotionReduced = false;
  Constants.expoConfig.extra = { hasGoogleMapsKey: { [Platform.OS]: true } };
});

test.each([
  ['no configuration', undefined],
  [
    'a key for the other platform',
    { hasGoogleMapsKey: { ios: true, android: true, [Platform.OS]: false } },
  ],
])('with %s, a message replaces the native map', (_description, extra) => {
  Constants.expoConfig.extra = extra;
  render(createMap({}));
  expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType('MapView')).toBeNull();
});

test('a marker is a circle and a titled custom pin on the Google provider', () => {
  renderReadyMap();
  expect(getElement('MapView').props.provider).toBe('google');
  expect(getElement('Circle').props).toMatchObject({
    center: CENTER,
    radius: 150,
    strokeColor: MARKER.color,
  });
  expect(getElement('Marker').props).toMatchObject({
    coordinate: CENTER,
    title: 'Office',
    draggable: false,
  });
  expect(getElement(Path).props.fill).toBe(MARKER.color);
});

test('the first fit waits until the map is both ready and laid out', () => {
  render(createMap({ topInset: 60, bottomInset: 200 }));
  emitEvent('MapView', 'mapReady');
  emitEvent('MapView', 'layout', { layout: { width: 0, height: 0 } });
  expect(mockFitToCoordinates).not.toHaveBeenCalled();
  expect(getElement('MapView').props.mapPadding).toBeUndefined();

  emitEvent('MapView', 'layout', { layout: { width: 390, height: 700 } });
  expect(mockFitToCoordinates.mock.calls).toMatchObject([
    [[BOUNDS.southWest, BOUNDS.northEast], { animated: false }],
  ]);
  expect(getElement('MapView').props.mapPadding).toMatchObject({ top: 60, bottom: 200 });
});

test('insets taller than the map are reduced, leaving an area to fit into', () => {
  renderReadyMap({ topInset: 400, bottomInset: 420 });
  const { top, bottom } = getElement('MapView').props.mapPadding;
  const [, { edgePadding }] = mockFitToCoordinates.mock.lastCall;
  expect(top + bottom + edgePadding.top + edgePadding.bottom).toBeLessThan(700);
});

test.each([false, true])('only new bounds move the camera (reduced motion: %s)', (isReduced) => {
  mockIsMotionReduced = isReduced;
  renderReadyMap();
  mockFitToCoordinates.mockClear();
  updateMap({ markers: [{ ...MARKER, radiusM: 400 }], bottomInset: 200 });
  expect(mockFitToCoordinates).not.toHaveBeenCalled();
  updateMap({ bounds: { ...BOUNDS } });
  expect(mockFitToCoordinates.mock.calls).toMatchObject([
    [expect.any(Array), { animated: !isReduced }],
  ]);
});

test('the light theme sends its own style, because Android ignores a removed one', () => {
  const getLandColor = () => getElement('MapView').props.customMapStyle[0].stylers[0].color;
  renderReadyMap({ isDark: true });
  expect(getLandColor()).toBe(darkMapColors.land);
  updateMap({ isDark: false });
  expect(getLandColor()).toBe(lightMapColors.land);
});

test('a press on a pin is not a press on the map', () => {
  const [onMarkerPress, onMapPress] = [jest.fn(), jest.fn()];
  renderReadyMap({ onMarkerPress, onMapPress });
  emitEvent('Marker', 'press');
  emitEvent('MapView', 'press', { action: 'marker-press', coordinate: CENTER });
  emitEvent('MapView', 'press', { coordinate: OTHER_POSITION });
  emitEvent('MapView', 'poiClick', { coordinate: OTHER_POSITION });
  expect(onMarkerPress.mock.calls).toEqual([['office']]);
  expect(onMapPress.mock.calls).toEqual([[OTHER_POSITION], [OTHER_POSITION]]);
});

test('a draggable pin reports where it was dropped', () => {
  const onMarkerDragEnd = jest.fn();
  renderReadyMap({ markers: [{ ...MARKER, isDraggable: true }], onMarkerDragEnd });
  expect(getElement('Marker').props.draggable).toBe(true);
  emitEvent('Marker', 'dragEnd', { coordinate: OTHER_POSITION });
  expect(onMarkerDragEnd.mock.calls).toEqual([['office', OTHER_POSITION]]);
});

test('a pin tracks view changes only briefly after its colour changes', () => {
  renderReadyMap();
  expect(getElement('Marker').props.tracksViewChanges).toBe(false);
  screen.rerender(createMap({ markers: [{ ...MARKER, color: '#9D23EA' }] }));
  expect(getElement('Marker').props.tracksViewChanges).toBe(true);
  runTimers();
  expect(getElement('Marker').props.tracksViewChanges).toBe(false);
});

test('a preview ignores gestures', () => {
  renderReadyMap({ isInteractive: false });
  expect(screen.root).toHaveStyle({ pointerEvents: 'none' });
  expect(getElement('MapView').props).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
});
