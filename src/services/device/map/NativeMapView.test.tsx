import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';

import type { MapLine, MapViewProps } from '@/types/map';

import { NativeMapView } from './NativeMapView';

const mockMap = { animateToRegion: jest.fn(), animateCamera: jest.fn(), setCamera: jest.fn() };

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View: HostView } = jest.requireActual('react-native');
  const createStub = (testID) =>
    function Stub({ ref, ...props }) {
      useImperativeHandle(ref, () => mockMap);
      return <HostView testID={testID} {...props} />;
    };
  const overlayStubs = ['UrlTile', 'Polyline', 'Marker', 'Circle'].map((name) => [name, createStub(name)]);
  return { __esModule: true, default: createStub('MapView'), ...Object.fromEntries(overlayStubs) };
});

jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///App%20Data/Documents' },
  Directory: function Directory(parent, path) {
    return { uri: `${parent}/${path}/` };
  },
}));

const CENTER = { lat: 53.37, lon: -1.816 };
const LAYOUT_EVENT = { nativeEvent: { layout: { width: 256, height: 512 } } };
const PACK_TILES = { kind: 'pack', directory: 'packs/pack-1' } as const;
const MARKER = { id: 'position', position: CENTER, size: 40, rotationDeg: 90, view: <View /> };
const DEFAULT_PROPS: MapViewProps = {
  tiles: { kind: 'online', urlTemplate: 'https://tiles.test/{z}/{x}/{y}.png' },
  camera: { kind: 'center', center: CENTER, zoom: 16 },
  lines: [],
  markers: [],
};

function createLine(id: string, color = '#000000'): MapLine {
  return {
    id,
    color,
    width: 4,
    points: [
      [53, -1],
      [54, -2],
    ],
  };
}

function renderMap(props: Partial<MapViewProps> = {}) {
  render(<NativeMapView {...DEFAULT_PROPS} {...props} />);
  fireEvent(screen.root, 'layout', LAYOUT_EVENT);
}

function renderReadyMap(props: Partial<MapViewProps> = {}) {
  renderMap(props);
  fireEvent(screen.getByTestId('MapView'), 'mapReady');
}

function updateMap(props: Partial<MapViewProps>) {
  screen.rerender(<NativeMapView {...DEFAULT_PROPS} {...props} />);
}

function getProps(testID: string) {
  return screen.getByTestId(testID).props;
}

beforeEach(() => jest.clearAllMocks());

describe('tiles', () => {
  test('a pack is read offline from a plain path, and scaled up past zoom 16', () => {
    renderMap({ tiles: PACK_TILES });
    expect(getProps('UrlTile')).toMatchObject({
      tileCachePath: '/App Data/Documents/packs/pack-1',
      urlTemplate: 'file:///App%20Data/Documents/packs/pack-1/{z}/{x}/{y}',
      offlineMode: true,
      maximumNativeZ: 16,
    });
  });

  test('online tiles have no cache path', () => {
    renderMap();
    expect(getProps('UrlTile')).not.toHaveProperty('tileCachePath');
  });

  test.each([
    ['android', 'none'],
    ['ios', 'standard'],
  ])('replace the base map on %s', (platform, expectedMapType) => {
    jest.replaceProperty(Platform, 'OS', platform);
    renderMap();
    expect(getProps('MapView').mapType).toBe(expectedMapType);
    expect(getProps('UrlTile').shouldReplaceMapContent).toBe(true);
  });

  test('a change of source mounts a new map', () => {
    renderMap();
    const firstMap = screen.getByTestId('MapView');
    updateMap({ tiles: PACK_TILES });
    expect(screen.getByTestId('MapView') === firstMap).toBe(false);
  });
});

describe('camera', () => {
  test('the map is not mounted before layout', () => {
    render(<NativeMapView {...DEFAULT_PROPS} />);
    expect(screen.queryByTestId('MapView')).toBeNull();
  });

  test('the map keeps a height when its parent has none', () => {
    renderMap();
    expect(screen.getByTestId('MapView')).toHaveStyle({ minHeight: 1 });
  });

  test('no command is sent before the map is ready', () => {
    renderMap();
    expect(mockMap.animateToRegion).not.toHaveBeenCalled();
  });

  test('zoom 16 shows one zoom-16 tile across 256 points', () => {
    renderReadyMap();
    expect(mockMap.animateToRegion.mock.lastCall[0].longitudeDelta).toBeCloseTo(360 / 2 ** 16, 8);
  });

  test('bounds are fitted inside the padding', () => {
    const padding = { top: 0, right: 128, bottom: 0, left: 0 };
    renderReadyMap({ camera: { kind: 'bounds', bbox: [-2, 53, -1.9, 53.01], padding } });
    expect(mockMap.animateToRegion.mock.lastCall[0]).toMatchObject({
      longitude: expect.closeTo(-1.9, 6),
      longitudeDelta: expect.closeTo(0.2, 6),
    });
  });

  test('a camera without a zoom moves only the centre', () => {
    renderReadyMap();
    updateMap({ camera: { kind: 'center', center: { lat: 54, lon: -2 } } });
    expect(mockMap.animateCamera.mock.lastCall[0]).toEqual({ center: { latitude: 54, longitude: -2 } });
  });

  test('an unchanged camera is not applied again', () => {
    renderReadyMap();
    updateMap({ markers: [MARKER] });
    expect(mockMap.animateToRegion).toHaveBeenCalledTimes(1);
  });
});

describe('overlays', () => {
  test('later lines have a higher zIndex', () => {
    renderMap({ lines: [createLine('lower'), createLine('upper')] });
    expect(screen.getAllByTestId('Polyline').map((line) => line.props.zIndex)).toEqual([1, 2]);
  });

  test('changing a line remounts it and the lines above it, but not those below', () => {
    renderMap({ lines: [createLine('lower'), createLine('middle'), createLine('upper')] });
    const firstLines = screen.getAllByTestId('Polyline');
    updateMap({ lines: [createLine('lower'), createLine('middle', '#FF0000'), createLine('upper')] });
    const remountFlags = screen.getAllByTestId('Polyline').map((line, index) => line !== firstLines[index]);
    expect(remountFlags).toEqual([false, true, true]);
  });

  test.each([
    ['ios', [{ rotate: '90deg' }]],
    ['android', []],
  ])('a marker is rotated exactly once on %s', (platform, expectedTransform) => {
    jest.replaceProperty(Platform, 'OS', platform);
    renderMap({ markers: [MARKER] });
    const content = screen.getByTestId('Marker').find((node) => node.props.style?.transform !== undefined);
    expect(getProps('Marker')).toMatchObject({ rotation: 90, anchor: { x: 0.5, y: 0.5 } });
    expect(content.props.style.transform).toEqual(expectedTransform);
  });

  test('the circle has its radius in metres', () => {
    renderMap({ circle: { center: CENTER, radiusM: 12, strokeColor: '#000000', fillColor: '#FFFFFF' } });
    expect(getProps('Circle')).toMatchObject({ center: { latitude: 53.37, longitude: -1.816 }, radius: 12 });
  });
});

describe('interaction', () => {
  test('the map stays north-up and has no Google toolbar', () => {
    renderMap();
    expect(getProps('MapView')).toMatchObject({
      rotateEnabled: false,
      pitchEnabled: false,
      toolbarEnabled: false,
    });
  });

  test('a drag calls onUserPan', () => {
    const onUserPan = jest.fn();
    renderReadyMap({ onUserPan });
    fireEvent(screen.getByTestId('MapView'), 'panDrag');
    expect(onUserPan).toHaveBeenCalledTimes(1);
  });

  test.each([
    { gesture: 'a pinch', touchCounts: [1, 2], expectedCallCount: 0 },
    { gesture: 'a drag after a pinch', touchCounts: [1, 2, 1], expectedCallCount: 1 },
  ])('$gesture calls onUserPan $expectedCallCount times', ({ touchCounts, expectedCallCount }) => {
    const onUserPan = jest.fn();
    renderReadyMap({ onUserPan });
    for (const touchCount of touchCounts) {
      fireEvent(screen.root, 'touchStart', { nativeEvent: { touches: Array(touchCount).fill({}) } });
    }
    fireEvent(screen.getByTestId('MapView'), 'panDrag');
    expect(onUserPan).toHaveBeenCalledTimes(expectedCallCount);
  });

  test('a long press reports its position', () => {
    const onLongPress = jest.fn();
    renderReadyMap({ onLongPress });
    fireEvent(screen.getByTestId('MapView'), 'longPress', {
      nativeEvent: { coordinate: { latitude: 54, longitude: -2 } },
    });
    expect(onLongPress).toHaveBeenCalledWith({ lat: 54, lon: -2 });
  });
});
