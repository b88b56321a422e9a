import type { Camera, Position } from '@hachure/core';
import type { ComponentType, ReactElement, ReactNode, Ref } from 'react';

export interface TileLayer {
    /** A new key loads the layer afresh. */
    key: string;
    /** With `{z}`, `{x}` and `{y}`. A missing tile is a hole. */
    urlTemplate: string;
    tileSizePx: number;
    /** Deeper than this, its tiles are enlarged, by log2(tileSizePx) levels at most. */
    deepestZoom?: number;
    /** Change it only with the key: iOS lifts a layer that changes above the others. */
    opacity?: number;
}

export interface MapHandle {
    moveTo(camera: Camera, durationMs?: number): void;
}

export interface SurfaceProps {
    ref?: Ref<MapHandle>;
    initialCamera: Camera;
    /** Lowest first. The lowest is opaque, and hides the platform's own map. */
    layers: TileLayer[];
    /** A picture that ignores touches. */
    still?: boolean;
    onMove(camera: Camera, atRest: boolean): void;
    /** The user has begun to drag the map. */
    onPan?(): void;
    onPress?(at: Position): void;
    onLongPress?(at: Position): void;
    children?: ReactNode;
}

export interface LineProps {
    points: Position[];
    color: string;
    widthPt: number;
    /** Higher is drawn over lower, and all over the tiles. A casing is odd, and its core one more. */
    level: number;
    dashed?: boolean;
}

export interface AreaProps {
    points: Position[];
    color: string;
    widthPt: number;
    fillColor: string;
}

export interface MarkerProps {
    at: Position;
    level?: number;
    onPress?(): void;
    onRightClick?(): void;
    /** Makes the marker draggable. */
    onDrop?(at: Position): void;
    /** Centred on the position, over everything else. */
    children: ReactElement;
}

/** The map's surface, and what may be placed anywhere inside it. */
export interface MapView {
    Surface: ComponentType<SurfaceProps>;
    Line: ComponentType<LineProps>;
    Area: ComponentType<AreaProps>;
    Marker: ComponentType<MarkerProps>;
    /** The platform's own logo is at the map's bottom left, and nothing may cover it. */
    logoHeightPt?: number;
}
