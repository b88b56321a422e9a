import { toWorld } from '../geometry/frame';
import type { Hill } from './sources/hills';

const summit = (name: string, heightM: number, lat: number, lon: number): Omit<Hill, 'dropM'> => ({
    name,
    heightM,
    at: toWorld([lon, lat]),
});

/** The list of hills stops at the Channel, so each French range gets its best-known top from here. */
export const FRENCH_SUMMITS = [
    summit('Mont Blanc', 4807, 45.833, 6.865),
    summit('Barre des Écrins', 4102, 44.922, 6.36),
    summit('Grande Casse', 3855, 45.405, 6.828),
    summit('Vignemale', 3298, 42.774, -0.147),
    summit('Canigou', 2784, 42.519, 2.457),
    summit('Monte Cinto', 2706, 42.38, 8.946),
    summit('Mont Ventoux', 1910, 44.174, 5.278),
    summit('Puy de Sancy', 1885, 45.528, 2.814),
    summit('Grand Ballon', 1424, 47.901, 7.098),
];
