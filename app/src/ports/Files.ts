import type { RandomAccess } from '@hachure/core';

export interface Download {
    url: string;
    headers: Record<string, string>;
    toPath: string;
    signal: AbortSignal;
    onProgress(receivedBytes: number): void;
}

/** A native download gives the status of a refusal, and never its body. */
export class DownloadStatusError extends Error {
    constructor(readonly status: number) {
        super(`The server answered ${status}`);
    }
}

/** A download could not begin, was cut off or was cancelled. The message is the system's. */
export class TransferError extends Error {}

export interface DiskSpace {
    freeBytes: number;
    totalBytes: number;
}

/** The app's own folder, which is neither backed up nor purged. Paths are relative to it. */
export interface Files {
    /** The folder's address in this launch, ending in a slash. It can change, so never store it. */
    rootUri: string;
    /** An address that `<Image>` can show, or null if there is no such file. */
    imageUri(path: string): Promise<string | null>;
    /** Null if there is no such file. */
    sizeBytes(path: string): Promise<number | null>;
    read(path: string): Promise<Uint8Array | null>;
    /** The names in a folder; none if there is no such folder. */
    list(folder: string): Promise<string[]>;
    makeFolder(folder: string): Promise<void>;
    /** Like `replace` and `download`, it needs the target's folder to exist. */
    write(path: string, bytes: Uint8Array): Promise<void>;
    /** Moves a file, over any that is already there. */
    replace(fromPath: string, toPath: string): Promise<void>;
    /** Removes a file or a whole folder, if it is there. */
    remove(path: string): Promise<void>;
    /** May leave part of a file behind when it fails. */
    download(download: Download): Promise<void>;
    space(): Promise<DiskSpace>;
}

/** A file from outside the app's folder. Closing it deletes any copy that was made to read it. */
export interface OpenFile extends RandomAccess {
    name: string;
    close(): Promise<void>;
}
