export const GPX_MAX_BYTES = 50_000_000;

const MESSAGES = {
    too_big: `This file is over ${GPX_MAX_BYTES / 1_000_000} MB. Split it into smaller GPX files.`,
    blank: 'This file is empty. Download or export it again.',
    not_gpx: 'This is not a GPX file. Export the route or track as GPX and try again.',
    encoding: 'This GPX file is in an unknown text encoding. Save it as UTF-8 and try again.',
    cut_short: 'This GPX file is cut short. Download or export it again.',
    damaged: 'This GPX file is damaged. Download or export it again.',
    bad_position: 'A point in this GPX file has a missing or impossible latitude or longitude.',
    bad_archive: 'This compressed file is damaged or cut short. Download it again.',
    locked_archive:
        'This zip has a password or an unusual compression. Unpack it, and import the GPX files inside.',
    nothing_to_add: 'This GPX file holds no routes, tracks or waypoints.',
} as const;

export type GpxFault = keyof typeof MESSAGES;

/** `message` is for a walker; `detail` says where the fault lies, for someone mending the file. */
export class GpxError extends Error {
    constructor(
        readonly fault: GpxFault,
        readonly detail?: string,
        message: string = MESSAGES[fault],
    ) {
        super(message);
    }
}
