import {Platform} from 'react-native';
import {createDirectionsUrl, createPhoneUrl, getHostName, getWebUrl} from '../../src/utils/links';

afterEach(() => {
    Platform.OS = 'ios';
});

test.each([
    ['ios', 'https://maps.apple.com/?daddr=51.5,-0.1&q=Fish%20%26%20Co%20%28%231%29'],
    ['android', 'geo:51.5,-0.1?q=51.5,-0.1(Fish%20%26%20Co%20%28%231%29)'],
])('directions on %s encode the name', (platform, expectedUrl) => {
    Platform.OS = platform;

    expect(createDirectionsUrl({lat: 51.5, lon: -0.1, name: 'Fish & Co (#1)'})).toBe(expectedUrl);
});

test.each([
    ['+44 20 7946 0123', 'tel:+442079460123'],
    ['*21*0123#', 'tel:210123'],
    ['ask at the bar', null],
])('the phone "%s" gives the link %s', (phone, expectedUrl) => {
    expect(createPhoneUrl(phone)).toBe(expectedUrl);
});

test.each(['sms:123', 'file:///menu.pdf', 'baan.example', 'https://'])('"%s" is not a web link', url => {
    expect(getWebUrl(url)).toBeNull();
});

test.each(['https://www.baan.example/menu?day=1', 'http://bank.example@baan.example'])(
    'the host of %s is baan.example',
    url => {
        expect(getHostName(url)).toBe('baan.example');
    },
);
