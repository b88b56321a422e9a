import { parseReference } from '@hachure/core';
import { useSyncExternalStore } from 'react';
import type { PurchaseResult } from '../../app/src/ports/Billing';
import type { Connection } from '../../app/src/ports/Device';

const STORAGE_KEY = 'device-panel';
const WASDALE_HEAD = parseReference('NY 1866 0863')!;

const DEFAULTS = {
    connection: 'wifi' as Connection,
    /** About eight seconds a sheet. 0 is unlimited. */
    linkBytesPerS: 3_000_000,
    /** Before whatever the app has stored. */
    freeBytes: 38_200_000_000,
    vendorAnswer: 'paid' as PurchaseResult['status'],
    position: WASDALE_HEAD,
    heightM: 78,
    accuracyM: 6,
    /** How far fixes wander, as a share of their stated accuracy. */
    gpsWander: 1 / 3,
    allowsNotifications: true,
    hasSignal: true,
    headingDeg: 140,
    compass: 'good' as 'good' | 'poor' | 'absent',
    location: 'granted' as 'granted' | 'while_in_use' | 'foreground_only' | 'refused',
    mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN || null,
};

export type Simulation = typeof DEFAULTS;

let current: Simulation = { ...DEFAULTS, ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') };
const listeners = new Set<() => void>();

/** The simulated phone's state. The panel sets it, and the stand-ins read it. */
export const simulation = {
    get: () => current,
    set(changes: Partial<Simulation>): void {
        current = { ...current, ...changes };
        localStorage.setItem(STORAGE_KEY, JSON.stringify(current));
        listeners.forEach((listener) => listener());
    },
    watch(listener: () => void) {
        listeners.add(listener);
        return () => void listeners.delete(listener);
    },
};

export const useSimulation = () => useSyncExternalStore(simulation.watch, simulation.get);
