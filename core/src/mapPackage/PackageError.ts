const MESSAGES = {
    not_zip: 'This file is not a map package. Choose a .zip file from Hachure.',
    no_manifest: 'This zip file holds no Hachure map.',
    cut_short: 'This map file is cut short. Copy it again and let the copy finish.',
    corrupt: 'This map file is damaged. Get a fresh copy and try again.',
    unsupported_zip:
        'This zip file is password-protected or packed in an unusual way. Use the original file.',
    newer_format: 'This map needs a newer version of Hachure. Update the app and try again.',
    escaping_path: 'This file tries to write outside its own folder, so it was refused.',
    oversized: 'This file holds more than it declares, so it was refused.',
} as const;

export type PackageFault = keyof typeof MESSAGES;

/** `message` is for a walker; `detail` says where the fault lies, for an operator. */
export class PackageError extends Error {
    constructor(
        readonly fault: PackageFault,
        readonly detail?: string,
    ) {
        super(MESSAGES[fault]);
    }
}
