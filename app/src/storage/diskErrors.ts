// Expo's modules give the system's words for a failure, but not its code.

export function isDiskFull(error: unknown): boolean {
    return /database or disk is full|ENOSPC|No space left|(out of|enough) space|QuotaExceeded/i.test(
        String(error),
    );
}

export function isDatabaseDamaged(error: unknown): boolean {
    return /disk image is malformed|malformed database schema|not a database|unsupported file format/.test(
        String(error),
    );
}
