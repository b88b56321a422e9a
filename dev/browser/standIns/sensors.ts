import { bearingDeg, distanceM, positionBetween } from '@hachure/core';
import type { Compass, Fix, Gps } from '../../../app/src/ports/Sensors';
import { Signal } from '../../../test/fakes/memory';
import { gpsNoise } from '../../../test/support/gpsWalk';
import { simulation } from '../simulation';

const ASKED_KEY = 'location-asked';
/** Larger than Britain's, so that magnetic and true are easy to tell apart. */
const DECLINATION_DEG = 2;

const fixes = new Signal<Fix>();
/** What a phone would send to its background task. */
export const backgroundFixes = new Signal<Fix[]>();
/** A metre of wander, which is scaled to suit the accuracy. */
const wander = gpsNoise(1, Math.random, 60);
let inBackground = false;
let lastPosition = simulation.get().position;

// Like iOS, it sends a fix a second whatever interval it is asked for.
setInterval(() => {
    const { position, heightM, accuracyM, gpsWander, hasSignal, location } = simulation.get();
    const spreadM = accuracyM * gpsWander;
    const speed_ms = distanceM(lastPosition, position);
    const course_deg = speed_ms > 0 ? bearingDeg(lastPosition, position) : null;
    const fix = {
        ...positionBetween(position, wander(position), spreadM),
        t: Date.now(),
        acc_m: accuracyM,
        ele: heightM + spreadM * (Math.random() - 0.5),
        ele_acc_m: accuracyM * 1.5,
        speed_ms,
        course_deg,
    };
    lastPosition = position;
    if (!hasSignal || location === 'refused') return;
    fixes.emit(fix);
    if (inBackground) backgroundFixes.emit([fix]);
}, 1000);

export const gps: Gps = {
    async access() {
        if (!localStorage.getItem(ASKED_KEY)) return 'unasked';
        return simulation.get().location === 'refused' ? 'refused' : 'granted';
    },
    ask: async () => localStorage.setItem(ASKED_KEY, 'yes'),
    lacksAlways: async () => simulation.get().location === 'while_in_use',
    askAlways: async () => simulation.set({ location: 'granted' }),
    openSettings: async () => alert('A phone would open its settings. Use the device panel.'),
    watch: async (listener) => fixes.watch(listener),
    async startBackground() {
        inBackground = ['granted', 'while_in_use'].includes(simulation.get().location);
        if (!inBackground) throw new Error('Not authorized to use background location services');
    },
    stopBackground: async () => void (inBackground = false),
};

export const compass: Compass = {
    async watch(listener) {
        if (simulation.get().compass === 'absent') return null;
        function report() {
            const { headingDeg, compass } = simulation.get();
            listener({
                trueDeg: headingDeg,
                magneticDeg: (headingDeg + 360 - DECLINATION_DEG) % 360,
                reliable: compass === 'good',
            });
        }
        report();
        return simulation.watch(report);
    },
};

/** Changing a permission means leaving the app for the system's settings, and coming back. */
export function watchSettingsVisits(listener: (inForeground: boolean) => void) {
    function describe() {
        const { location, compass, allowsNotifications } = simulation.get();
        return [location, compass === 'absent', allowsNotifications].join();
    }
    let last = describe();
    return simulation.watch(() => {
        if (last === (last = describe())) return;
        listener(false);
        setTimeout(() => listener(true));
    });
}
