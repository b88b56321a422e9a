import type { Price } from '@hachure/core';

/** Keeps a figure on the same line as its unit. */
export const GLUE = '\u00a0';
const grouped = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 0 });
const CURRENCY_SIGNS = { GBP: '£', EUR: '€' };

export function formatWhole(value: number): string {
    return grouped.format(Math.round(value) || 0);
}

/** In powers of ten, as phones show their own storage. */
export function formatBytes(bytes: number): string {
    if (bytes >= 999.5e6) return `${Number((bytes / 1e9).toFixed(bytes < 10e9 ? 2 : 1))}${GLUE}GB`;
    const megabytes = bytes === 0 ? 0 : Math.max(0.1, bytes / 1e6);
    return `${Number(megabytes.toFixed(megabytes < 10 ? 1 : 0))}${GLUE}MB`;
}

export function formatScale(scale: number): string {
    return `1:${formatWhole(scale)}`;
}

export function formatPrice({ amount_minor, currency }: Price): string {
    return CURRENCY_SIGNS[currency] + (amount_minor / 100).toFixed(2);
}

export function formatCount(count: number, noun: string): string {
    return `${formatWhole(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "A, B and C". Hermes has no Intl.ListFormat. */
export function formatList(items: string[]): string {
    return items.length < 2
        ? items.join('')
        : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

const twoDigits = (value: number) => String(Math.floor(value)).padStart(2, '0');

/** A running clock: 1:42:10. */
export function formatClock(seconds: number): string {
    return `${Math.floor(seconds / 3600)}:${twoDigits((seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
}

/** A length of time to read at a glance: 40 s, 12 min, 2 h, 9 h 12. */
export function formatDuration(seconds: number): string {
    const minutes = Math.round(seconds / 60);
    if (seconds > 0 && seconds < 59) return `${Math.ceil(seconds)}${GLUE}s`;
    if (minutes < 60) return `${minutes}${GLUE}min`;
    const hours = `${formatWhole(Math.floor(minutes / 60))}${GLUE}h`;
    return minutes % 60 === 0 ? hours : hours + GLUE + twoDigits(minutes % 60);
}
