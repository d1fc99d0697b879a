import {DAY_MS} from './time';

/** Returns a function that formats in the device's locale. The costly formatter is built once, on first use. */
export function createDateFormatter(options: Intl.DateTimeFormatOptions): (time: number) => string {
    let formatter: Intl.DateTimeFormat | undefined;
    return time => (formatter ??= new Intl.DateTimeFormat(undefined, options)).format(time);
}

export const formatShortMonth = createDateFormatter({month: 'short'});
export const formatFullDate = createDateFormatter({day: 'numeric', month: 'long', year: 'numeric'});
const formatTime = createDateFormatter({timeStyle: 'short'});
const formatMonth = createDateFormatter({month: 'long'});
const formatMonthAndYear = createDateFormatter({month: 'long', year: 'numeric'});
const formatDayAndMonth = createDateFormatter({day: 'numeric', month: 'short'});

function isSameYear(time: number, now: number): boolean {
    return new Date(time).getFullYear() === new Date(now).getFullYear();
}

function countCalendarDays(time: number, now: number): number {
    return Math.round((new Date(now).setHours(0, 0, 0, 0) - new Date(time).setHours(0, 0, 0, 0)) / DAY_MS);
}

export function formatRelativeDay(time: number, now: number): string {
    switch (countCalendarDays(time, now)) {
        case 0:
            return 'Today';
        case 1:
            return 'Yesterday';
        default:
            return isSameYear(time, now) ? formatDayAndMonth(time) : formatFullDate(time);
    }
}

/** For a `time` in the last 24 hours. */
export function formatRecentTime(time: number, now: number): string {
    return countCalendarDays(time, now) > 0 ? `${formatTime(time)} yesterday` : formatTime(time);
}

export function formatMonthHeading(time: number, now: number): string {
    return isSameYear(time, now) ? formatMonth(time) : formatMonthAndYear(time);
}
