import { bearingDeg, distanceM, parseReference, positionBetween } from '@hachure/core';
import { simulation } from './simulation';

/** From Wasdale Head by Brown Tongue and Lingmell Col, with heights in metres. */
const UP_SCAFELL_PIKE = Object.entries({
    'NY 1866 0863': 78,
    'NY 1866 0830': 74,
    'NY 1880 0780': 150,
    'NY 1905 0740': 215,
    'NY 1955 0742': 305,
    'NY 2020 0726': 505,
    'NY 2062 0745': 610,
    'NY 2102 0768': 735,
    'NY 2128 0755': 830,
    'NY 2154 0721': 978,
}).map(([reference, heightM]) => ({ at: parseReference(reference)!, heightM }));

let timer: ReturnType<typeof setInterval> | undefined;

export function standStill(): void {
    clearInterval(timer);
}

function placeAt(walkedM: number): void {
    for (const [index, to] of UP_SCAFELL_PIKE.slice(1).entries()) {
        const from = UP_SCAFELL_PIKE[index]!;
        const share = walkedM / distanceM(from.at, to.at);
        walkedM -= distanceM(from.at, to.at);
        if (share > 1) continue;
        const heightM = from.heightM + (to.heightM - from.heightM) * share;
        return simulation.set({
            position: positionBetween(from.at, to.at, share),
            heightM,
            headingDeg: Math.round(bearingDeg(from.at, to.at)),
        });
    }
    standStill();
}

export function walkUpScafellPike(metresPerS: number): void {
    let walkedM = 0;
    standStill();
    placeAt(0);
    timer = setInterval(() => placeAt((walkedM += metresPerS)), 1000);
}
