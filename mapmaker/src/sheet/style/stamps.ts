// Shapes that are repeated along a line. x runs along it and y to its right, in line widths.
import type { Line } from '../../geometry/plane';

export interface StampPattern {
    shape: Line;
    spacing: number;
}

// prettier-ignore
export const CROSS: StampPattern = {
    spacing: 4.2,
    shape: [
        [-1.5, -0.4], [-0.4, -0.4], [-0.4, -1.4], [0.4, -1.4], [0.4, -0.4], [1.5, -0.4],
        [1.5, 0.4], [0.4, 0.4], [0.4, 1.4], [-0.4, 1.4], [-0.4, 0.4], [-1.5, 0.4],
    ],
};

// prettier-ignore
export const TICKED_DASH: StampPattern = {
    spacing: 5,
    shape: [
        [-1.9, -0.45], [-0.4, -0.45], [-0.4, -1.6], [0.4, -1.6], [0.4, -0.45], [1.9, -0.45],
        [1.9, 0.45], [-1.9, 0.45],
    ],
};

// prettier-ignore
export const DIAMOND: StampPattern = { spacing: 17, shape: [[-2.7, 0], [0, -2.2], [2.7, 0], [0, 2.2]] };

// prettier-ignore
export const TOOTH: StampPattern = { spacing: 2.8, shape: [[-1.2, 0], [1.2, 0], [0, 3.8]] };
