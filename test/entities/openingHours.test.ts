import {getOpenStatus, getWeekSchedule} from '../../src/entities/OpeningHours';
import {formatOpenStatus, formatPeriod, formatWeekday} from '../../src/utils/formatHours';
import {createHours, NOW} from '../support/records';

const MONDAY_EVENING = [[1080, 1560]];
const SUNDAY_EVENING = [
    [0, 120],
    [9720, 10080],
];

describe('open status', () => {
    test.each([
        ['before opening', MONDAY_EVENING, '2027-01-11T17:59Z', 'Opens 18:00'],
        ['at opening', MONDAY_EVENING, '2027-01-11T18:00Z', 'Open until 02:00'],
        ['just after midnight', MONDAY_EVENING, '2027-01-12T00:05Z', 'Open until 02:00'],
        ['on Tuesday at 01:00', MONDAY_EVENING, '2027-01-12T01:00Z', 'Open until 02:00'],
        ['at closing', MONDAY_EVENING, '2027-01-12T02:00Z', 'Opens Mon 18:00'],
        ['in summer time', MONDAY_EVENING, '2027-07-12T17:30Z', 'Open until 02:00'],
        ['before Sunday midnight', SUNDAY_EVENING, '2027-01-10T23:00Z', 'Open until 02:00'],
        ['after Sunday midnight', SUNDAY_EVENING, '2027-01-11T01:00Z', 'Open until 02:00'],
        [
            'open for days',
            [
                [0, 1440],
                [1440, 4200],
            ],
            '2027-01-11T12:00Z',
            'Open until Wed 22:00',
        ],
        ['always open', [[0, 10080]], '2027-01-11T12:00Z', 'Open 24 hours'],
    ])('%s', (description, periods, time, expectedText) => {
        expect(formatOpenStatus(getOpenStatus(createHours(periods), Date.parse(time)))).toBe(expectedText);
    });

    test("uses the venue's time zone", () => {
        const status = getOpenStatus(createHours(MONDAY_EVENING, 'Asia/Tokyo'), Date.parse('2027-01-11T10:00Z'));

        expect(status.kind).toBe('open');
    });

    test.each([
        ['no hours', null],
        ['a rule with no weekly periods', {text: 'sunset-23:00', timeZone: 'Europe/London', periods: null}],
        ['an unknown time zone', createHours(MONDAY_EVENING, 'Nowhere/Unknown')],
    ])('is unknown for %s', (description, hours) => {
        expect(getOpenStatus(hours, NOW)).toBeNull();
    });
});

describe('week schedule', () => {
    function formatOpenDays(periods) {
        return getWeekSchedule(createHours(periods), NOW)
            .filter(day => day.periods.length > 0)
            .map(day => `${formatWeekday(day.dayIndex)} ${day.periods.map(formatPeriod)}`);
    }

    test('starts with today', () => {
        expect(getWeekSchedule(createHours(MONDAY_EVENING), NOW).map(day => day.dayIndex)).toEqual([
            4, 5, 6, 0, 1, 2, 3,
        ]);
    });

    test('keeps a period past Sunday midnight on Sunday', () => {
        expect(formatOpenDays(SUNDAY_EVENING)).toEqual(['Sunday 18:00–02:00']);
    });

    test('splits a period of several days at midnight', () => {
        expect(formatOpenDays([[600, 4200]])).toEqual([
            'Monday 10:00–00:00',
            'Tuesday Open 24 hours',
            'Wednesday 00:00–22:00',
        ]);
    });
});
