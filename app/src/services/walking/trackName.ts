import { format } from 'date-fns/format';

/** Such as "Thursday morning". */
export function suggestTrackName(startedAtMs: number): string {
    const hour = new Date(startedAtMs).getHours();
    const part = ['night', 'morning', 'afternoon', 'evening'][Math.floor(hour / 6)];
    return `${format(startedAtMs, 'EEEE')} ${part}`;
}
