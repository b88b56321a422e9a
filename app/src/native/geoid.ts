import ROWS from '../../assets/geoid.json';

/**
 * How far sea level lies above the ellipsoid: about 50 m in Britain and France. The table is EGM96
 * in whole metres, at whole degrees from 90° south and 180° west. Each row is text, read when needed.
 */
export function geoidHeightM(lat: number, lon: number): number {
    function interpolate(at: number, valueAt: (index: number) => number) {
        const before = valueAt(Math.floor(at));
        return before + (valueAt(Math.ceil(at)) - before) * (at % 1);
    }
    return interpolate(lat + 90, (row) => {
        const heightsM = ROWS[row]!.split(' ');
        return interpolate(lon + 180, (column) => Number(heightsM[column]));
    });
}
