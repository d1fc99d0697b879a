import {formatMonthHeading, formatRecentTime, formatRelativeDay} from '../../src/utils/formatDate';
import {formatDistance} from '../../src/utils/formatNumber';
import {NOW} from '../support/records';

test.each([
    [0, '10 m'],
    [243, '240 m'],
    [996, '1.0 km'],
    [2349, '2.3 km'],
])('%d metres reads "%s"', (distanceMeters, expectedText) => {
    expect(formatDistance(distanceMeters)).toBe(expectedText);
});

test.each([
    ['2027-01-15T00:00Z', 'Today'],
    ['2027-01-14T23:59Z', 'Yesterday'],
    ['2027-01-09T12:00Z', '9 Jan'],
    ['2026-12-31T12:00Z', '31 December 2026'],
])('the day of %s reads "%s"', (time, expectedText) => {
    expect(formatRelativeDay(Date.parse(time), NOW)).toBe(expectedText);
});

test('a saved time from the day before says so', () => {
    expect(formatRecentTime(Date.parse('2027-01-14T19:05Z'), NOW)).toBe('19:05 yesterday');
});

test('a month of another year carries its year', () => {
    expect(formatMonthHeading(Date.parse('2026-12-05'), NOW)).toBe('December 2026');
});
