// One module a function, since Metro would bundle the whole of date-fns from its index.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';

export type PeriodKind = 'week' | 'month' | 'year';

/** From `start` up to but not including `end`, both local midnights. */
export interface TimeSpan {
    start: Date;
    end: Date;
}

export interface Period extends TimeSpan {
    /** The days of a week or a month, or the months of a year. */
    bars: TimeSpan[];
}

interface Unit {
    startOf(date: Date): Date;
    add(date: Date, amount: number): Date;
}

const UNITS: Record<PeriodKind | 'day', Unit> = {
    day: { startOf: startOfDay, add: addDays },
    week: { startOf: startOfISOWeek, add: addWeeks },
    month: { startOf: startOfMonth, add: addMonths },
    year: { startOf: startOfYear, add: addYears },
};

/** The week (from Monday), month or year that is `periodsBack` before the one that holds `now`. */
export function statisticsPeriod(kind: PeriodKind, periodsBack: number, now: Date): Period {
    const { start, end } = spanFrom(now, UNITS[kind], -periodsBack);
    const barUnit = kind === 'year' ? UNITS.month : UNITS.day;
    const bars: TimeSpan[] = [];
    for (
        let bar = spanFrom(start, barUnit, 0);
        bar.start < end;
        bar = spanFrom(bar.end, barUnit, 0)
    ) {
        bars.push(bar);
    }
    return { start, end, bars };
}

function spanFrom(date: Date, { startOf, add }: Unit, unitsOn: number): TimeSpan {
    return { start: startOf(add(date, unitsOn)), end: startOf(add(date, unitsOn + 1)) };
}
