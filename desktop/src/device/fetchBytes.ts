import axios from 'axios';
import { type Download, DownloadStatusError, TransferError } from '../../../app/src/ports/Files';

export async function fetchBytes({ url, headers, signal, onProgress }: Download) {
    const { status, data } = await axios
        .get<ArrayBuffer>(url, {
            headers,
            signal,
            responseType: 'arraybuffer',
            validateStatus: null,
            onDownloadProgress: ({ loaded }) => onProgress(loaded),
        })
        .catch((error: Error) => Promise.reject(new TransferError(error.message)));
    if (status >= 300) throw new DownloadStatusError(status);
    return new Uint8Array(data);
}
