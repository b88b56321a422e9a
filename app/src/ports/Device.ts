import type { Sha256 } from '@hachure/core';
import type { Api } from './Api';
import type { Billing } from './Billing';
import type { Cancel, Clock } from './Clock';
import type { Desktop } from './Desktop';
import type { Files, OpenFile } from './Files';
import type { Notifications } from './Notifications';
import type { Compass, Gps } from './Sensors';
import type { Sqlite } from './Sqlite';

export interface KeyValues {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
}

export type Connection = 'wifi' | 'mobile' | 'offline';

export interface Network {
    current(): Promise<Connection>;
    watch(listener: (connection: Connection) => void): Cancel;
}

export type BundledFile = 'world' | 'worldGround' | 'atlas' | 'atlasGround';

/** All that the app's logic needs from outside itself. An entry point hands it in. */
export interface Device {
    api: Api;
    billing: Billing;
    clock: Clock;
    compass: Compass;
    /** Absent on a phone or a tablet. */
    desktop?: Desktop;
    files: Files;
    gps: Gps;
    network: Network;
    notifications: Notifications;
    preferences: KeyValues;
    secrets: KeyValues;
    sqlite: Sqlite;
    sha256: Sha256;
    /** Disk space to hold back for when the rest is full, in whole megabytes. */
    reserveBytes: number;
    mapboxToken: string | null;
    newId(): string;
    openBundled(name: BundledFile): Promise<OpenFile>;
    /** Null if the user chooses nothing. */
    pickFile(): Promise<OpenFile | null>;
    /** Links that open the app, the one that launched it included. */
    watchLinks(listener: (link: string) => void): Cancel;
    /** Files that other apps hand over, the one that launched the app included. */
    watchOpenedFiles(listener: (files: Promise<OpenFile[]>) => void): Cancel;
    copyText(text: string): Promise<unknown>;
    /** Opens a new text message, for the user to address. False on a device that sends none. */
    composeSms(text: string): Promise<boolean>;
    /** Opens the system's share sheet. */
    shareText(text: string): Promise<unknown>;
    /** The same, for a file that `fill` writes a piece at a time. */
    shareFile(
        fileName: string,
        fill: (write: (bytes: Uint8Array) => void) => Promise<void>,
    ): Promise<void>;
    keepAwake(on: boolean): void;
    watchForeground(listener: (inForeground: boolean) => void): Cancel;
}
