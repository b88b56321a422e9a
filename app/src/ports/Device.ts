import type { Sha256 } from '@hachure/core';
import type { Api } from './Api';
import type { Billing } from './Billing';
import type { Cancel, Clock } from './Clock';
import type { Files, OpenFile } from './Files';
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
    files: Files;
    network: Network;
    preferences: KeyValues;
    secrets: KeyValues;
    sqlite: Sqlite;
    sha256: Sha256;
    mapboxToken: string | null;
    newId(): string;
    openBundled(name: BundledFile): Promise<OpenFile>;
    /** Null if the user chooses nothing. */
    pickFile(): Promise<OpenFile | null>;
    keepAwake(on: boolean): void;
    watchForeground(listener: (inForeground: boolean) => void): Cancel;
}
