import { type Outline, outlineContains } from '../geo/outline';
import type { Position } from '../geo/position';

/** Clockwise from Scilly, some miles offshore, and everywhere within the National Grid's squares. */
const OUTLINE: Outline = [
    [-6.65, 49.83], // Bishop Rock
    [-6.65, 50.08],
    [-5.4, 50.55],
    [-5.0, 51.2], // Lundy
    [-5.85, 51.72], // The Smalls
    [-5.3, 52.15],
    [-5.0, 52.7], // Bardsey
    [-4.95, 53.3],
    [-5.05, 54.0], // Calf of Man
    [-5.15, 54.45],
    [-5.4, 54.85],
    [-5.93, 55.27], // Midway between Kintyre and Antrim
    [-6.2, 55.45],
    [-6.7, 55.6], // Islay
    [-7.25, 56.25],
    [-7.9, 56.7], // Barra Head
    [-8.69, 57.72], // St Kilda
    [-8.72, 57.95],
    [-7.8, 58.4], // Flannan Isles
    [-6.3, 59.25], // Sula Sgeir and Rona
    [-4.5, 59.22],
    [-3.3, 59.45],
    [-2.4, 60.15], // Foula
    [-1.95, 60.6],
    [-1.15, 60.98], // Out Stack
    [-0.55, 60.98],
    [-0.45, 60.4], // Out Skerries
    [-1.35, 59.48], // Fair Isle
    [-2.1, 59.3],
    [-2.75, 58.2],
    [-1.85, 57.87],
    [-1.5, 57.5], // Peterhead
    [-2.15, 56.2],
    [-1.35, 55.7], // Farne Islands
    [-0.9, 54.8],
    [0.15, 54.2], // Flamborough Head
    [0.55, 53.4],
    [1.2, 53.15],
    [1.95, 52.85],
    [2.0, 52.4], // Lowestoft
    [1.7, 51.4],
    [1.55, 51.08], // Midway between Dover and Calais
    [1.1, 50.8],
    [0.3, 50.58],
    [-1.2, 50.42], // Isle of Wight
    [-2.4, 50.35],
    [-3.6, 50.05],
    [-5.1, 49.88], // The Lizard
];

/** Whether the National Grid is used here: Great Britain, its islands and inshore waters, and Man. */
export function inGreatBritain(at: Position): boolean {
    return outlineContains(OUTLINE, at);
}
