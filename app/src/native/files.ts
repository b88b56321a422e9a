import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { deleteAsync, getFreeDiskStorageAsync, readDirectoryAsync } from 'expo-file-system/legacy';
import {
    type Download,
    DownloadStatusError,
    type Files,
    type OpenFile,
    TransferError,
} from '../ports/Files';

/** In Documents, because the cache can be purged. plugins/withoutBackup names it too. */
const ROOT_FOLDER = 'offline';

async function download(
    { url, headers, signal, onProgress }: Download,
    target: File,
): Promise<void> {
    const task = File.createDownloadTask(url, target, {
        headers,
        signal,
        // A background session would carry on over mobile data with nobody there to stop it.
        sessionType: 'foreground',
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    // Android can leave a cancelled task's promise pending for ever.
    const cancelled = new Promise((_, reject) =>
        signal.addEventListener('abort', () => reject(new TransferError('Cancelled'))),
    );
    try {
        await Promise.race([task.downloadAsync(), cancelled]);
    } catch (error) {
        const message = String(error);
        const status = /HTTP (\d{3})/.exec(message)?.[1];
        if (status) throw new DownloadStatusError(Number(status));
        throw signal.aborted || message.includes('Unable to download')
            ? new TransferError(message)
            : error;
    }
}

export function nativeFiles(): Files {
    const root = new Directory(Paths.document, ROOT_FOLDER);
    const rootUri = root.uri.replace(/\/?$/, '/');
    const file = (path: string) => new File(rootUri + path);
    return {
        rootUri,
        imageUri: async (path) => (file(path).exists ? rootUri + path : null),
        async sizeBytes(path) {
            const found = file(path);
            return found.exists ? found.size : null;
        },
        read: async (path) => (file(path).exists ? file(path).bytes() : null),
        // The newer `list` blocks, and makes a native object for each entry.
        list: async (path) =>
            new Directory(root, path).exists ? readDirectoryAsync(rootUri + path) : [],
        makeFolder: async (path) =>
            new Directory(root, path).create({ intermediates: true, idempotent: true }),
        write: async (path, bytes) => file(path).write(bytes),
        replace: (fromPath, toPath) => file(fromPath).move(file(toPath), { overwrite: true }),
        // The newer `delete` blocks, which for a map of 15,000 files would freeze the screen.
        remove: (path) => deleteAsync(rootUri + path, { idempotent: true }),
        download: (request) => download(request, file(request.toPath)),
        // The newer `availableDiskSpace` leaves out what iOS would purge to make room.
        space: async () => ({
            freeBytes: await getFreeDiskStorageAsync(),
            totalBytes: Paths.totalDiskSpace,
        }),
    };
}

export function openForReading(file: File, name: string): OpenFile {
    const handle = file.open(FileMode.ReadOnly);
    return {
        name,
        sizeBytes: handle.size ?? 0,
        async read(offsetBytes, lengthBytes) {
            handle.offset = offsetBytes;
            return handle.readBytes(lengthBytes);
        },
        close: async () => handle.close(),
    };
}
