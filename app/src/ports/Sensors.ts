import type { Position } from '@hachure/core';
import type { Cancel } from './Clock';

/** A reading from the GPS. Whatever it does not know is null. */
export interface Fix extends Position {
    /** Milliseconds since 1970. */
    t: number;
    acc_m: number;
    /** Metres above sea level. */
    ele: number | null;
    ele_acc_m: number | null;
    speed_ms: number | null;
    /** The direction of travel, from true north. */
    course_deg: number | null;
}

/** `approximate`: the user lets the app know only roughly where they are. */
export type LocationAccess = 'granted' | 'unasked' | 'refused' | 'approximate' | 'switched_off';

export interface BackgroundRequest {
    /** What Android's lasting notification says that the app is doing. */
    activity: string;
    intervalS: number;
    /** How long fixes may be held back while the app is out of view, to come in one batch. */
    maxDelayS: number;
}

export interface Gps {
    access(): Promise<LocationAccess>;
    /** Shows the system's prompt, if it still may. */
    ask(): Promise<void>;
    /** Whether "Always" is yet to be allowed, on a system that then relaunches a closed app. */
    lacksAlways(): Promise<boolean>;
    askAlways(): Promise<void>;
    openSettings(): Promise<void>;
    /** About a fix a second, while the app is in view. */
    watch(listener: (fix: Fix) => void): Promise<Cancel>;
    /** Has fixes sent to the entry point's task, screen on or off. Rejects if it cannot. */
    startBackground(request: BackgroundRequest): Promise<void>;
    stopBackground(): Promise<void>;
}

/** Where the top of the screen points, however the device is held. */
export interface Heading {
    magneticDeg: number;
    /** Null until the device knows where it is. */
    trueDeg: number | null;
    reliable: boolean;
}

export interface Compass {
    /** Null on a device that has no compass. */
    watch(listener: (heading: Heading) => void): Promise<Cancel | null>;
}
