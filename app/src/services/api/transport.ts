import type { ErrorBody, ErrorCode } from '@hachure/core';
import {
    type AxiosInstance,
    type AxiosRequestConfig,
    type AxiosResponse,
    isAxiosError,
} from 'axios';
import { ApiError, ProxyError, SilenceError } from '../../ports/Api';
import type { Clock } from '../../ports/Clock';

const SILENCE_MS = 30_000;
/** 64 kbit/s. */
const SLOWEST_BYTES_PER_MS = 8;

export const NOT_MODIFIED = 304;
const NO_CONTENT = [202, 204, NOT_MODIFIED];

const PROXY_REFUSALS: Record<number, [ErrorCode, string]> = {
    401: ['signed_out', 'Sign in to continue.'],
    413: ['too_large', 'It is too large for the server.'],
    429: ['too_many_tries', 'The server is busy. Try again in a few minutes.'],
    507: ['storage_full', 'The server has no room just now. Try again later.'],
};

export interface Call extends AxiosRequestConfig {
    token?: string;
}

export function bearer(token: string) {
    return { Authorization: `Bearer ${token}` };
}

function refusalOf({ status, data }: AxiosResponse): ApiError {
    const { code, message, fields } = (data ?? {}) as Partial<ErrorBody>;
    if (typeof code === 'string' && message) return new ApiError(code, message, fields);
    // A campsite's Wi-Fi answers everything with its own log-in page.
    if (status < 400) return new ApiError('unreachable');
    const fault = `The server is not working just now (error ${status}). Try again later.`;
    return new ProxyError(...(PROXY_REFUSALS[status] ?? ['server_error', fault]));
}

/** Sends requests, gives up on those that fall silent, and turns refusals into `ApiError`s. */
export class Transport {
    constructor(
        readonly http: AxiosInstance,
        private readonly clock: Clock,
    ) {}

    async get<Body>(url: string, call?: Call): Promise<Body> {
        return (await this.send<Body>({ url, ...call })).data;
    }

    async post<Body>(url: string, data: object, call?: Call): Promise<Body> {
        return (await this.send<Body>({ method: 'POST', url, data, ...call })).data;
    }

    async send<Body>({ token, ...request }: Call): Promise<AxiosResponse<Body>> {
        const headers = { ...request.headers, ...(token && bearer(token)) };
        const response = await this.sendUntilSilent<Body>({ ...request, headers });
        const { status, data } = response;
        if (NO_CONTENT.includes(status) || (status < 300 && typeof data === 'object'))
            return response;
        throw refusalOf(response);
    }

    private async sendUntilSilent<Body>({ signal, ...request }: AxiosRequestConfig) {
        const { clock } = this;
        const transfer = new AbortController();
        const abort = () => transfer.abort();
        const startMs = clock.nowMs();
        let cancelTimer = clock.after(SILENCE_MS, abort);
        let isDone = false;
        function restartTimer(extraMs: number) {
            cancelTimer();
            // axios throttles progress events, so one can follow the response.
            if (!isDone) cancelTimer = clock.after(SILENCE_MS + Math.max(0, extraMs), abort);
        }

        if (signal?.aborted) abort();
        signal?.addEventListener?.('abort', abort);
        try {
            return await this.http.request<Body>({
                ...request,
                validateStatus: null,
                signal: transfer.signal,
                // Bytes count as sent once the OS has buffered them, so allow time for them to leave.
                onUploadProgress: ({ loaded }) =>
                    restartTimer(startMs + loaded / SLOWEST_BYTES_PER_MS - clock.nowMs()),
                onDownloadProgress: () => restartTimer(0),
            });
        } catch (error) {
            if (!isAxiosError(error)) throw error;
            throw transfer.signal.aborted && !signal?.aborted
                ? new SilenceError()
                : new ApiError('unreachable');
        } finally {
            isDone = true;
            cancelTimer();
            signal?.removeEventListener?.('abort', abort);
        }
    }
}
