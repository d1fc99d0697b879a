import {Platform} from 'react-native';
import type {Venue} from '../entities/Venue';

export function createDirectionsUrl({lat, lon, name}: Venue): string {
    // Parentheses delimit the label of a geo: link, and encodeURIComponent leaves them as they are.
    const label = encodeURIComponent(name).replace(/\(/g, '%28').replace(/\)/g, '%29');
    return Platform.OS === 'android'
        ? `geo:${lat},${lon}?q=${lat},${lon}(${label})`
        : `https://maps.apple.com/?daddr=${lat},${lon}&q=${label}`;
}

/** Returns null when `phone` has no digits. Characters such as * and #, which dial service codes, are dropped. */
export function createPhoneUrl(phone: string | null): string | null {
    const dialString = (phone ?? '').replace(/[^+\d]/g, '');
    return /\d/.test(dialString) ? `tel:${dialString}` : null;
}

/** Returns null unless `url` is an http or https address. */
export function getWebUrl(url: string | null): string | null {
    return url !== null && /^https?:\/\/[^/\s]/i.test(url) ? url : null;
}

export function getHostName(webUrl: string): string {
    return webUrl.replace(/^https?:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#]*).*$/is, '$1');
}
