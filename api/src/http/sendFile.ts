import type { Response } from 'express';

/** Node's default of 64 kB would take 64 reads for one 4 MB part. */
const READ_BYTES = 1 << 20;

/** Sends a file, with ranges and conditional requests. A client that hangs up is no failure. */
export function sendFile(response: Response, path: string, cacheControl: string): Promise<void> {
    response.set('Cache-Control', cacheControl);
    return new Promise((resolve, reject) => {
        const options = { dotfiles: 'allow', highWaterMark: READ_BYTES } as const;
        response.sendFile(path, options, (error?: NodeJS.ErrnoException) => {
            if (!error || error.code === 'ECONNABORTED' || error.syscall === 'write') resolve();
            // Express would call this a 404, but a published file that has gone is our fault.
            else reject(error.code === 'ENOENT' ? new Error(`${path} is missing`) : error);
        });
    });
}
