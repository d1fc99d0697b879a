import {BILLING_OUTCOMES} from '../FakeBilling';
import {LOCATION_OUTCOMES} from './FakeGeolocation';
import {NETWORK_OUTCOMES} from './FakeNetwork';

export const PHONES = {
    '390x844': {width: 390, height: 844, topInset: 47, bottomInset: 34},
    '320x568': {width: 320, height: 568, topInset: 20, bottomInset: 0},
    '430x932': {width: 430, height: 932, topInset: 59, bottomInset: 34},
};

/** The first option of each setting is its default. */
export const SETTING_OPTIONS = {
    location: LOCATION_OUTCOMES,
    network: NETWORK_OUTCOMES,
    billing: BILLING_OUTCOMES,
    phone: Object.keys(PHONES) as (keyof typeof PHONES)[],
    text: ['100', '200'],
} as const;

export type SettingName = keyof typeof SETTING_OPTIONS;
export type PreviewSettings = {[Name in SettingName]: (typeof SETTING_OPTIONS)[Name][number]};

/** The settings live in the page's query string, so they survive a reload. */
export function readSettings(): PreviewSettings {
    const parameters = new URLSearchParams(window.location.search);
    const entries = Object.entries(SETTING_OPTIONS).map(([name, options]) => [
        name,
        options.find(option => option === parameters.get(name)) ?? options[0],
    ]);
    return Object.fromEntries(entries);
}

export function writeSetting(name: SettingName, value: string): void {
    const url = new URL(window.location.href);
    url.searchParams.set(name, value);
    window.history.replaceState(null, '', url);
}
