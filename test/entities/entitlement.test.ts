import {isEntitlementActive} from '../../src/entities/Entitlement';
import {DAY_MS, NOW} from '../support/records';

test.each([
    ['before it expires', {expiresAt: NOW + 1}, true],
    ['3 days after it expires', {expiresAt: NOW - 3 * DAY_MS}, true],
    ['more than 3 days after it expires', {expiresAt: NOW - 3 * DAY_MS - 1}, false],
    ['with no expiry, 3 days after the last check', {lastCheckedAt: NOW - 3 * DAY_MS}, true],
    ['with no expiry, more than 3 days after the last check', {lastCheckedAt: NOW - 3 * DAY_MS - 1}, false],
    ['that the service reported inactive', {isActive: false, expiresAt: NOW + DAY_MS}, false],
])('an entitlement %s', (description, fields, expectedIsActive) => {
    const entitlement = {isActive: true, productId: 'plus.weekly', expiresAt: null, lastCheckedAt: NOW, ...fields};

    expect(isEntitlementActive(entitlement, NOW)).toBe(expectedIsActive);
});
