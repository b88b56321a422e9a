import type { Country } from '@hachure/core';
import Mgrs, { Utm } from 'geodesy/mgrs.js';
import OsGridRef from 'geodesy/osgridref.js';
import proj4 from 'proj4';
import type { LonLat } from '../geometry/frame';
import { InputError } from '../InputError';
import { PROJECTIONS } from './projections';

export type GridPoint = [eastingM: number, northingM: number];

export interface Grid {
    country: Country;
    /** The longitudes between which the app's readout uses this grid. */
    lonRange: [west: number, east: number];
    toLonLat(point: GridPoint): LonLat;
    fromLonLat(at: LonLat): GridPoint;
    /** The name of the 10 km square that holds a point. */
    squareCode(point: GridPoint): string;
}

/** The National Grid, or a UTM zone. Unlike a `Grid`, it can be sent to a worker thread. */
export type GridName = 'national' | number;

const FRENCH_SQUARE = /^3[0-2][TU][A-Z]{2}\d\d$/;
const BRITISH_SQUARE = /^[HNST][A-HJ-Z]\d\d$/;

export function gridNamed(name: GridName): Grid {
    const projection = proj4(name === 'national' ? PROJECTIONS[27700]! : `EPSG:${32600 + name}`);
    const conversions = {
        toLonLat: (point: GridPoint) => projection.inverse(point),
        fromLonLat: (at: LonLat) => projection.forward(at),
    };
    const closedUp = (reference: string) => reference.replace(/ (\d) (\d)$/, '$1$2');
    if (name === 'national') {
        return {
            ...conversions,
            country: 'GB',
            lonRange: [-180, 180],
            squareCode: (point) => closedUp(new OsGridRef(...point).toString(2)),
        };
    }
    return {
        ...conversions,
        country: 'FR',
        lonRange: [name * 6 - 186, name * 6 - 180],
        squareCode: (point) => closedUp(new Utm(name, 'N', ...point).toMgrs().toString(2)),
    };
}

/** Reads the name of a 10 km square, and gives its south-west corner. */
export function parseSquare(text: string): { grid: GridName; corner: GridPoint } {
    const code = text.replace(/\s/g, '').toUpperCase();
    try {
        if (BRITISH_SQUARE.test(code)) {
            const { easting, northing } = OsGridRef.parse(code);
            return { grid: 'national', corner: [easting, northing] };
        }
        if (FRENCH_SQUARE.test(code)) {
            const { zone, easting, northing } = Mgrs.parse(code).toUtm();
            return { grid: zone, corner: [easting, northing] };
        }
    } catch {
        // The letters are well formed, but name no square of the grid.
    }
    throw new InputError(
        `"${text}" is not a 10 km square. Write NY20 in Britain, or 32TLR38 in France.`,
    );
}
