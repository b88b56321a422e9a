import {
    closeSync,
    mkdirSync,
    openSync,
    readdirSync,
    statfsSync,
    statSync,
    writeFileSync,
    writeSync,
} from 'node:fs';
import { readFile, rename, rm } from 'node:fs/promises';
import { get } from 'node:http';
import { join } from 'node:path';
import {
    type Download,
    DownloadStatusError,
    type Files,
    TransferError,
} from '../../app/src/ports/Files';

function download({ url, headers, signal, onProgress }: Download, path: string): Promise<void> {
    return new Promise((resolve, reject) => {
        const fail = (error: Error) => reject(new TransferError(error.message));
        const request = get(url, { headers }, (response) => {
            if (response.statusCode! >= 300)
                return reject(new DownloadStatusError(response.resume().statusCode!));
            const file = openSync(path, 'w');
            let receivedBytes = 0;
            response.on('data', (chunk: Buffer) =>
                onProgress((receivedBytes += writeSync(file, chunk))),
            );
            response
                .on('error', fail)
                .on('end', resolve)
                .on('close', () => closeSync(file));
        }).on('error', fail);
        signal.addEventListener('abort', () => {
            reject(new TransferError('Cancelled'));
            request.destroy();
        });
    });
}

/** Files on this computer's disk. Each call blocks, or does not, as its namesake does on a phone. */
export function nodeFiles(root: string): Files {
    const at = (path: string) => `${root}/${path}`;
    const stat = (path: string) => statSync(at(path), { throwIfNoEntry: false });
    const isFile = (path: string) => stat(path)?.isFile();
    return {
        rootUri: `file://${root}/`,
        imageUri: async (path) => (isFile(path) ? `file://${at(path)}` : null),
        async sizeBytes(path) {
            const found = stat(path);
            return found?.isFile() ? found.size : null;
        },
        read: async (path) => (isFile(path) ? readFile(at(path)) : null),
        list: async (folder) => (stat(folder)?.isDirectory() ? readdirSync(at(folder)) : []),
        makeFolder: async (folder) => void mkdirSync(at(folder), { recursive: true }),
        write: async (path, bytes) => writeFileSync(at(path), bytes),
        replace: (fromPath, toPath) => rename(at(fromPath), at(toPath)),
        remove: (path) => rm(at(path), { recursive: true, force: true }),
        download: (request) => download(request, at(request.toPath)),
        async space() {
            const { bavail, blocks, bsize } = statfsSync(join(root, '..'));
            return { freeBytes: bavail * bsize, totalBytes: blocks * bsize };
        },
    };
}
