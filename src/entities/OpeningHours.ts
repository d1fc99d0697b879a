import {isArrayOf, isNullOr, isNumber, isObjectOf, isString} from '../utils/guards';
import {getMinuteOfWeek, MINUTES_PER_DAY, MINUTES_PER_WEEK} from './minuteOfWeek';

/** Minutes from Monday 00:00 in the venue's time zone. */
export interface OpeningPeriod {
    startMinute: number;
    endMinute: number;
}

export interface OpeningHours {
    /** The rule as the source data wrote it. */
    text: string;
    timeZone: string;
    /** Null when the rule is not a plain weekly schedule. */
    periods: OpeningPeriod[] | null;
}

export const isOpeningHours = isObjectOf<OpeningHours>({
    text: isString,
    timeZone: isString,
    periods: isNullOr(isArrayOf(isObjectOf<OpeningPeriod>({startMinute: isNumber, endMinute: isNumber}))),
});

/** `changeMinute` is the next closing or opening, later than `nowMinute`; it may lie in the following week. */
export type OpenStatus = {kind: 'alwaysOpen'} | {kind: 'open' | 'closed'; nowMinute: number; changeMinute: number};

export interface DaySchedule {
    /** Monday is 0. */
    dayIndex: number;
    periods: OpeningPeriod[];
}

/** Sorts `periods` and joins those that touch. One that crosses Sunday midnight ends after MINUTES_PER_WEEK. */
function joinPeriods(periods: readonly OpeningPeriod[]): OpeningPeriod[] {
    const joined: OpeningPeriod[] = [];
    for (const period of [...periods].sort((first, second) => first.startMinute - second.startMinute)) {
        const previous = joined.at(-1);
        if (previous && period.startMinute <= previous.endMinute) {
            previous.endMinute = Math.max(previous.endMinute, period.endMinute);
        } else {
            joined.push({...period});
        }
    }
    const [first, ...others] = joined;
    const last = others.at(-1);
    if (first.startMinute === 0 && last?.endMinute === MINUTES_PER_WEEK) {
        last.endMinute += first.endMinute;
        return others;
    }
    return joined;
}

function resolveHours(hours: OpeningHours | null, now: number): {periods: OpeningPeriod[]; nowMinute: number} | null {
    if (!hours?.periods?.length) {
        return null;
    }
    const nowMinute = getMinuteOfWeek(now, hours.timeZone);
    return nowMinute === null ? null : {periods: joinPeriods(hours.periods), nowMinute};
}

/** Returns null when the hours are unknown. */
export function getOpenStatus(hours: OpeningHours | null, now: number): OpenStatus | null {
    const resolved = resolveHours(hours, now);
    if (!resolved) {
        return null;
    }
    const {periods, nowMinute} = resolved;
    if (periods[0].endMinute - periods[0].startMinute >= MINUTES_PER_WEEK) {
        return {kind: 'alwaysOpen'};
    }
    const [period] = [-MINUTES_PER_WEEK, 0, MINUTES_PER_WEEK]
        .flatMap(offset =>
            periods.map(({startMinute, endMinute}) => ({start: startMinute + offset, end: endMinute + offset})),
        )
        .filter(({end}) => end > nowMinute);
    return period.start <= nowMinute
        ? {kind: 'open', nowMinute, changeMinute: period.end}
        : {kind: 'closed', nowMinute, changeMinute: period.start};
}

/** A period shorter than a day stays whole, so that 18:00–02:00 belongs to its evening. A longer one splits at midnight. */
function splitLongPeriod({startMinute, endMinute}: OpeningPeriod): OpeningPeriod[] {
    const nextMidnight = (Math.floor(startMinute / MINUTES_PER_DAY) + 1) * MINUTES_PER_DAY;
    if (endMinute - startMinute < MINUTES_PER_DAY || endMinute === nextMidnight) {
        return [{startMinute, endMinute}];
    }
    return [{startMinute, endMinute: nextMidnight}, ...splitLongPeriod({startMinute: nextMidnight, endMinute})];
}

/** The seven days, starting with the venue's today. Returns null when the hours are unknown. */
export function getWeekSchedule(hours: OpeningHours | null, now: number): DaySchedule[] | null {
    const resolved = resolveHours(hours, now);
    if (!resolved) {
        return null;
    }
    const getDayIndex = (minute: number): number => Math.floor(minute / MINUTES_PER_DAY) % 7;
    const periods = resolved.periods
        .flatMap(splitLongPeriod)
        .sort((first, second) => (first.startMinute % MINUTES_PER_DAY) - (second.startMinute % MINUTES_PER_DAY));
    return Array.from({length: 7}, (_, dayOffset) => {
        const dayIndex = (getDayIndex(resolved.nowMinute) + dayOffset) % 7;
        return {dayIndex, periods: periods.filter(period => getDayIndex(period.startMinute) === dayIndex)};
    });
}
