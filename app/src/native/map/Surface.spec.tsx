import { viewBbox } from '@hachure/core';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { nativeMapView } from './nativeMapView';

// Stands for the native map: it keeps its overlays in mounting order, as iOS does.
const mockMap = { overlays: [], props: null, animateToRegion: jest.fn(), animateCamera: jest.fn() };
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('react-native-maps', () => {
    const { useImperativeHandle, useLayoutEffect, useState } = jest.requireActual('react');
    function Overlay(props) {
        const [overlay] = useState({});
        useLayoutEffect(() => void Object.assign(overlay, props));
        useLayoutEffect(() => {
            mockMap.overlays.push(overlay);
            return () => mockMap.overlays.splice(mockMap.overlays.indexOf(overlay), 1);
        }, [overlay]);
        return null;
    }
    function NativeMap({ ref, ...props }) {
        useImperativeHandle(ref, () => Object.assign(mockMap, { props }));
        return props.children;
    }
    return { __esModule: true, default: NativeMap, UrlTile: Overlay, Polyline: Overlay };
});

const { Surface, Line } = nativeMapView;
const SIZE = { width: 390, height: 800 };
const CAMERA = { centre: { lat: 54.45, lon: -3.21 }, zoom: 9.5 };
const handle = createRef();
const onMove = jest.fn();

const mapWith = (...keys: string[]) => (
    <Surface
        ref={handle}
        initialCamera={CAMERA}
        onMove={onMove}
        layers={keys.map((key) => ({ key, urlTemplate: key, tileSizePx: 512, deepestZoom: 15 }))}
    >
        <Line points={[]} color="route" widthPt={4} level={1} />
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
    mockMap.props.onRegionChangeComplete({
        latitude: (south + north) / 2,
        longitude: -3.21,
        latitudeDelta: north - south,
        longitudeDelta: east - west,
    });
    expect(onMove).toHaveBeenLastCalledWith(
        { centre: { lat: expect.closeTo(54.45, 8), lon: -3.21 }, zoom: expect.closeTo(9.5, 8) },
        true,
    );
});

test('on iOS, a move is a region that reads back as the same camera', () => {
    open('ios', 'backdrop');
    handle.current.moveTo({ ...CAMERA, zoom: 14.25 });
    mockMap.props.onRegionChangeComplete(mockMap.animateToRegion.mock.lastCall[0]);
    expect(onMove).toHaveBeenLastCalledWith(
        { centre: CAMERA.centre, zoom: expect.closeTo(14.25, 8) },
        true,
    );
});
