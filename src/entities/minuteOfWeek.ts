export const MINUTES_PER_DAY = 24 * 60;
export const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

// Formatting is a native call in Hermes, and every venue of a list asks for the same instant and time zone.
let lastConversion: {now: number; timeZone: string; minuteOfWeek: number | null} | undefined;

function convertToMinuteOfWeek(now: number, timeZone: string): number | null {
    try {
        const text = new Date(now).toLocaleString('en-US', {
            timeZone,
            weekday: 'short',
            hour: '2-digit',
            minute: '2-digit',
            hour12: false,
        });
        const match = /(Mon|Tue|Wed|Thu|Fri|Sat|Sun)\D+(\d+):(\d+)/.exec(text);
        // Some engines write the hour after midnight as 24.
        return match && WEEKDAYS.indexOf(match[1]) * MINUTES_PER_DAY + (Number(match[2]) % 24) * 60 + Number(match[3]);
    } catch {
        return null;
    }
}

/** Minutes since Monday 00:00 in `timeZone`, or null when the device does not know that time zone. */
export function getMinuteOfWeek(now: number, timeZone: string): number | null {
    if (lastConversion?.now !== now || lastConversion.timeZone !== timeZone) {
        lastConversion = {now, timeZone, minuteOfWeek: convertToMinuteOfWeek(now, timeZone)};
    }
    return lastConversion.minuteOfWeek;
}
