import {MINUTES_PER_DAY} from '../entities/minuteOfWeek';
import type {OpeningPeriod, OpenStatus} from '../entities/OpeningHours';
import {createDateFormatter} from './formatDate';
import {MINUTE_MS} from './time';

// A minute of the week is already in the venue's time zone, so it is formatted as an offset from a Monday in UTC.
const MONDAY_MIDNIGHT_UTC = Date.UTC(2024, 0, 1);

function createMinuteFormatter(options: Intl.DateTimeFormatOptions): (minuteOfWeek: number) => string {
    const formatDate = createDateFormatter({...options, timeZone: 'UTC'});
    return minuteOfWeek => formatDate(MONDAY_MIDNIGHT_UTC + minuteOfWeek * MINUTE_MS);
}

const formatTime = createMinuteFormatter({timeStyle: 'short'});
const formatShortWeekday = createMinuteFormatter({weekday: 'short'});
const formatLongWeekday = createMinuteFormatter({weekday: 'long'});

export function formatWeekday(dayIndex: number): string {
    return formatLongWeekday(dayIndex * MINUTES_PER_DAY);
}

export function formatOpenStatus(status: OpenStatus): string {
    if (status.kind === 'alwaysOpen') {
        return 'Open 24 hours';
    }
    const {kind, nowMinute, changeMinute} = status;
    const time = formatTime(changeMinute);
    const dayAndTime = `${formatShortWeekday(changeMinute)} ${time}`;
    if (kind === 'open') {
        return `Open until ${changeMinute - nowMinute < MINUTES_PER_DAY ? time : dayAndTime}`;
    }
    const isToday = Math.floor(changeMinute / MINUTES_PER_DAY) === Math.floor(nowMinute / MINUTES_PER_DAY);
    return `Opens ${isToday ? time : dayAndTime}`;
}

export function formatPeriod({startMinute, endMinute}: OpeningPeriod): string {
    return endMinute - startMinute >= MINUTES_PER_DAY
        ? 'Open 24 hours'
        : `${formatTime(startMinute)}–${formatTime(endMinute)}`;
}
