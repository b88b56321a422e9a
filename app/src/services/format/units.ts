import { formatWhole, GLUE } from './quantities';

interface Unit {
    name: string;
    metres: number;
}

function unitSystem(long: Unit, short: Unit, height: Unit, speedName: string, areaName: string) {
    const tenths = (value: number) => (value < 99.95 ? value.toFixed(1) : formatWhole(value));
    const whole = (unit: Unit) => (metres: number) =>
        formatWhole(metres / unit.metres) + GLUE + unit.name;
    const longFigure = (metres: number) => tenths(metres / long.metres);
    const speedFigure = (metresPerS: number) => longFigure(metresPerS * 3600);
    return {
        long,
        short,
        heightUnit: height,
        speedName,
        longFigure,
        speedFigure,
        height: whole(height),
        distance: (metres: number) =>
            metres / short.metres < 999.5
                ? whole(short)(metres)
                : longFigure(metres) + GLUE + long.name,
        speed: (metresPerS: number) => speedFigure(metresPerS) + GLUE + speedName,
        // Two figures, since an outline on a sphere is half a per cent out from the grid's own.
        area: (km2: number) =>
            formatWhole(Number((km2 / (long.metres / 1000) ** 2).toPrecision(2))) + GLUE + areaName,
    };
}

const METRE = { name: 'm', metres: 1 };
const MILE = { name: 'mi', metres: 1609.344 };

export const UNITS = {
    metric: unitSystem({ name: 'km', metres: 1000 }, METRE, METRE, 'km/h', 'km²'),
    /** As British walkers have it: miles to go, and heights and pacing in the map's metres. */
    mixed: unitSystem(MILE, METRE, METRE, 'mph', 'sq\u00a0mi'),
    imperial: unitSystem(
        MILE,
        { name: 'yd', metres: 0.9144 },
        { name: 'ft', metres: 0.3048 },
        'mph',
        'sq\u00a0mi',
    ),
};

export type Units = ReturnType<typeof unitSystem>;
