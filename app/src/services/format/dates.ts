import type { PeriodKind, TimeSpan } from '@hachure/core';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';

export function formatDay(time: string | number): string {
    return format(time, isThisYear(time) ? 'd MMM' : 'd MMM yyyy');
}

export function formatMoment(time: string | number): string {
    return `${isToday(time) ? 'today' : formatDay(time)} at ${format(time, 'HH:mm')}`;
}

export function formatPeriod(kind: PeriodKind, { start, end }: TimeSpan): string {
    if (kind !== 'week') return format(start, kind === 'year' ? 'yyyy' : 'MMMM yyyy');
    const last = new Date(+end - 1);
    return `${format(start, start.getMonth() === last.getMonth() ? 'd' : 'd MMM')} – ${formatDay(+last)}`;
}
