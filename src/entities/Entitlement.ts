import {isBoolean, isNullOr, isNumber, isObjectOf, isString} from '../utils/guards';
import {DAY_MS} from '../utils/time';

const GRACE_PERIOD_MS = 3 * DAY_MS;

/** Times are epoch milliseconds. */
export interface Entitlement {
    isActive: boolean;
    productId: string | null;
    expiresAt: number | null;
    lastCheckedAt: number;
}

export const isEntitlement = isObjectOf<Entitlement>({
    isActive: isBoolean,
    productId: isNullOr(isString),
    expiresAt: isNullOr(isNumber),
    lastCheckedAt: isNumber,
});

export function createInactiveEntitlement(lastCheckedAt: number): Entitlement {
    return {isActive: false, productId: null, expiresAt: null, lastCheckedAt};
}

export function isEntitlementActive({isActive, expiresAt, lastCheckedAt}: Entitlement, now: number): boolean {
    return isActive && now <= (expiresAt ?? lastCheckedAt) + GRACE_PERIOD_MS;
}
