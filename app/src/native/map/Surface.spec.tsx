import { viewBbox } from '@hachure/core';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, View } from 'react-native';
import { SafeAreaListener } from 'react-native-safe-area-context';
import { nativeMapView } from './nativeMapView';

// Stands for the native map: as on iOS, an overlay goes on top when it is mounted or its line changes.
const mockMap = {
    overlays: [],
    props: null,
    focused: true,
    animateToRegion: jest.fn(),
    setCamera: jest.fn(),
    redraw: jest.fn(),
};
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => mockMap.focused }));
jest.mock('react-native-maps', () => {
    const { useImperativeHandle, useLayoutEffect, useState } = jest.requireActual('react');
    function Overlay(props) {
        const [overlay] = useState({});
        useLayoutEffect(() => void Object.assign(overlay, props));
        useLayoutEffect(() => {
            mockMap.overlays.push(overlay);
            return () => mockMap.overlays.splice(mockMap.overlays.indexOf(overlay), 1);
        }, [overlay, props.coordinates]);
        return null;
    }
    function NativeMap({ ref, ...props }) {
        useImperativeHandle(ref, () => Object.assign(mockMap, { props }));
        return props.children;
    }
    function Marker({ ref, children }) {
        useImperativeHandle(ref, () => mockMap);
        return children;
    }
    return { __esModule: true, default: NativeMap, Marker, UrlTile: Overlay, Polyline: Overlay };
});

const { Surface, Line, Marker } = nativeMapView;
const SIZE = { width: 390, height: 800 };
const CAMERA = { centre: { lat: 54.45, lon: -3.21 }, zoom: 9.5 };
const handle = createRef();
const onMove = jest.fn();
const onPress = jest.fn();

let lines;

const mapWith = (...keys: string[]) => (
    <Surface
        ref={handle}
        initialCamera={CAMERA}
        onMove={onMove}
        onPress={onPress}
        layers={keys.map((key) => ({ key, urlTemplate: key, tileSizePx: 512, deepestZoom: 15 }))}
    >
        {Object.entries(lines).map(([color, line]) => (
            <Line key={color} color={color} widthPt={4} {...line} />
        ))}
    </Surface>
);
const stacking = () =>
    mockMap.overlays.map((overlay) => overlay.urlTemplate ?? overlay.strokeColor);

function open(os: 'ios' | 'android', ...keys: string[]) {
    jest.replaceProperty(Platform, 'OS', os);
    render(mapWith(...keys));
    fireEvent(screen.root, 'layout', { nativeEvent: { layout: SIZE } });
    act(() => mockMap.props.onMapReady());
}

const lineAt = (level: number) => ({ level, points: [] });

beforeEach(() => {
    jest.clearAllMocks();
    lines = { route: lineAt(1) };
});

test('on iOS, adding or reordering a layer remounts only what lies above it', () => {
    open('ios', 'backdrop', 'basic', 'fine');
    const basic = mockMap.overlays[1];
    screen.rerender(mapWith('backdrop', 'basic', 'coarse', 'fine'));
    expect(stacking()).toEqual(['backdrop', 'basic', 'coarse', 'fine', 'route']);
    screen.rerender(mapWith('backdrop', 'basic', 'fine', 'coarse'));
    expect(stacking()).toEqual(['backdrop', 'basic', 'fine', 'coarse', 'route']);
    expect(mockMap.overlays[1]).toBe(basic);
    expect(mockMap.overlays.map((overlay) => !!overlay.shouldReplaceMapContent)).toEqual([
        true,
        false,
        false,
        false,
        false,
    ]);
});

test("on Android, Google's map is off, tiles enlarge and lie under shapes, and none has a minimumZ", () => {
    open('android', 'backdrop', 'fine');
    const [backdrop, fine, route] = mockMap.overlays;
    expect(mockMap.props).toMatchObject({ mapType: 'none', maxZoomLevel: 18 });
    expect(fine).toMatchObject({ maximumNativeZ: 15, tileSize: 512 });
    expect(fine).not.toHaveProperty('minimumZ');
    expect([backdrop.zIndex < fine.zIndex, fine.zIndex < 0, route.zIndex > 0]).toEqual([
        true,
        true,
        true,
    ]);
});

test("on Android, the camera is the crosshair's and not the middle of the region's latitudes", () => {
    open('android', 'backdrop');
    const [west, south, east, north] = viewBbox(CAMERA, SIZE);
    const region = {
        latitude: (south + north) / 2,
        longitude: -3.21,
        latitudeDelta: north - south,
        longitudeDelta: east - west,
    };
    act(() => mockMap.props.onRegionChangeComplete(region));
    expect(onMove).toHaveBeenLastCalledWith(
        { centre: { lat: expect.closeTo(54.45, 8), lon: -3.21 }, zoom: expect.closeTo(9.5, 8) },
        true,
    );
});

test('on iOS, a move is a region that reads back as the same camera', () => {
    open('ios', 'backdrop');
    act(() => handle.current.moveTo({ ...CAMERA, zoom: 14.25 }));
    act(() => mockMap.props.onRegionChangeComplete(mockMap.animateToRegion.mock.lastCall[0]));
    expect(onMove).toHaveBeenLastCalledWith(
        { centre: CAMERA.centre, zoom: expect.closeTo(14.25, 8) },
        true,
    );
});

test('on Android, reordering gives every layer a new zIndex, even one that keeps its place', () => {
    open('android', 'a', 'b', 'c');
    const [a, b, c] = mockMap.overlays;
    const before = b.zIndex;
    screen.rerender(mapWith('c', 'b', 'a'));
    expect(b.zIndex).not.toBe(before);
    expect([c.zIndex, a.zIndex]).toEqual([b.zIndex - 1, b.zIndex + 1]);
});

test('on Android, a map that comes back into view starts afresh, and loses no move', () => {
    open('android', 'backdrop');
    const [, route] = mockMap.overlays;
    const region = { latitude: 57, longitude: -5, latitudeDelta: 0.1, longitudeDelta: 0.1 };
    act(() => mockMap.props.onRegionChangeComplete(region));
    for (const focused of [false, true]) {
        mockMap.focused = focused;
        screen.rerender(mapWith('backdrop'));
    }
    expect(stacking()).toEqual(['backdrop', 'route']);
    expect(mockMap.overlays).not.toContain(route);
    expect(mockMap.props.initialCamera.center.longitude).toBe(-5);

    mockMap.setCamera.mockClear();
    act(() => handle.current.moveTo({ ...CAMERA, zoom: 14 }));
    expect(mockMap.setCamera).not.toHaveBeenCalled();
    act(() => mockMap.props.onMapReady());
    expect(mockMap.setCamera.mock.calls).toMatchObject([
        [{ center: { latitude: 54.45, longitude: -3.21 }, zoom: 14 }],
    ]);
});

test.each([
    ['ios', 0, { top: 12 - 59, right: -1, bottom: 12, left: -3 }],
    ['ios', 34, { top: 34 - 59, right: -1, bottom: 0, left: -3 }],
    ['android', 0, { top: 12, right: 0, bottom: 12, left: 0 }],
    ['android', 48, { top: 48, right: 0, bottom: 48, left: 0 }],
])(
    'on %s with a home bar of %d, padding lifts the logo and keeps the centre',
    (os, bottom, padding) => {
        open(os, 'backdrop');
        const insets = { top: 59, right: 1, bottom, left: 3 };
        fireEvent(screen.UNSAFE_getByType(SafeAreaListener), 'change', { insets });
        expect(mockMap.props.mapPadding).toEqual(padding);
    },
);

test.each([
    ['long', 56.8, 0],
    ['short', 54.46, 300],
    ['standing', 54.45, 0],
])('on iOS, a %s move is reported even if no event follows', (_, lat, durationMs) => {
    open('ios', 'backdrop');
    const next = { ...CAMERA, centre: { ...CAMERA.centre, lat } };
    act(() => handle.current.moveTo(next, 300));
    expect(mockMap.animateToRegion).toHaveBeenLastCalledWith(expect.anything(), durationMs);
    expect(onMove).toHaveBeenLastCalledWith(next, true);
});

test('on iOS, a grid line that is added or changed stays under the route', () => {
    open('ios', 'backdrop');
    for (const grid of [lineAt(0), lineAt(0)]) {
        lines = { ...lines, grid };
        screen.rerender(mapWith('backdrop'));
        expect(stacking()).toEqual(['backdrop', 'grid', 'route']);
    }
});

test("on iOS, a live track's tail changes without remounting the rest of it", () => {
    const cased = (name, points = []) => ({
        [name]: { level: 4, points },
        [`${name} casing`]: { level: 3, points },
    });
    lines = { bearing: lineAt(6), ...cased('track'), ...cased('tail') };
    open('ios');
    const track = mockMap.overlays[1];
    lines = { ...lines, ...cased('tail') };
    screen.rerender(mapWith());
    expect(stacking()).toEqual(['track casing', 'track', 'tail casing', 'tail', 'bearing']);
    expect(mockMap.overlays[1]).toBe(track);
});

test('on Android, a dashed line has square ends, or its dashes would be dots', () => {
    lines = { solid: lineAt(1), dashed: { ...lineAt(2), dashed: true } };
    open('android');
    expect(mockMap.overlays.map(({ lineCap }) => lineCap)).toEqual(['round', 'butt']);
});

test('on Android, the sixty layers of a wide view all lie in order beneath the shapes', () => {
    open('android', ...Array.from({ length: 60 }, (_, index) => `folder ${index}`));
    const zIndexes = mockMap.overlays.slice(0, -1).map(({ zIndex }) => zIndex);
    expect(zIndexes).toEqual(zIndexes.map((_, index) => zIndexes[0] + index));
    expect(zIndexes[59]).toBeLessThan(0);
});

test("on iOS, a marker's tap is not a tap on the map, but the next one is", () => {
    jest.useFakeTimers();
    open('ios', 'backdrop');
    mockMap.props.onMarkerPress();
    for (const latitude of [1, 2]) {
        jest.advanceTimersByTime(400);
        mockMap.props.onPress({ nativeEvent: { coordinate: { latitude, longitude: 0 } } });
    }
    expect(onPress.mock.calls).toEqual([[{ lat: 2, lon: 0 }]]);
    jest.useRealTimers();
});

test('a marker is one native view, which is drawn again when its look changes', () => {
    const markerIn = (backgroundColor: string) => (
        <Marker at={CAMERA.centre}>
            <View style={{ backgroundColor }} />
        </Marker>
    );
    render(markerIn('blue'));
    mockMap.redraw.mockClear();
    screen.rerender(markerIn('grey'));
    expect(mockMap.redraw).toHaveBeenCalledTimes(1);
    expect(screen.root).toHaveProp('collapsable', false);
});
