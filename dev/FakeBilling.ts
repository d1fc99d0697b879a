import AsyncStorage from '@react-native-async-storage/async-storage';
import {createInactiveEntitlement, type Entitlement, isEntitlement} from '../src/entities/Entitlement';
import type {Offer} from '../src/entities/Offer';
import type {Billing, PurchaseResult} from '../src/services/Billing';
import {showConfirmationAlert} from '../src/services/showConfirmationAlert';
import {parseJson} from '../src/utils/guards';
import {DAY_MS, REQUEST_TIMEOUT_MS} from '../src/utils/time';
import {waitForDuration} from './waitForDuration';

export const BILLING_OUTCOMES = ['succeed', 'cancel', 'fail', 'slow', 'unreachable', 'noOffers'] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

const STORE_ACCOUNT_KEY = 'dev:storeAccount';
const SLOW_RESPONSE_MS = REQUEST_TIMEOUT_MS + 5000;

const OFFERS: Offer[] = [
    {productId: 'plus.weekly', period: 'weekly', priceText: '$0.99', priceAmount: 0.99},
    {productId: 'plus.yearly', period: 'yearly', priceText: '$14.99', priceAmount: 14.99},
];

/** A store that charges nothing. Its account survives restarts, as a real one does. */
export class FakeBilling implements Billing {
    /** `cancel` and `fail` affect purchases; `slow` and `unreachable` affect every call. */
    outcome: BillingOutcome = 'succeed';

    constructor(private readonly requestConfirmation = showConfirmationAlert) {}

    async getOffers(): Promise<Offer[]> {
        await this.connect();
        return this.outcome === 'noOffers' ? [] : OFFERS;
    }

    async purchase(productId: string): Promise<PurchaseResult> {
        await this.connect();
        const offer = OFFERS.find(candidate => candidate.productId === productId);
        if (!offer || this.outcome === 'fail') {
            throw new Error(`The purchase of productId "${productId}" failed`);
        }
        if (this.outcome === 'cancel') {
            return {status: 'cancelled'};
        }
        const now = Date.now();
        const expiresAt = now + (offer.period === 'weekly' ? 7 : 365) * DAY_MS;
        const entitlement = {isActive: true, productId, expiresAt, lastCheckedAt: now};
        await AsyncStorage.setItem(STORE_ACCOUNT_KEY, JSON.stringify(entitlement));
        return {status: 'purchased', entitlement};
    }

    restore(): Promise<Entitlement> {
        return this.getEntitlement();
    }

    async getEntitlement(): Promise<Entitlement> {
        await this.connect();
        const now = Date.now();
        const entitlement = parseJson(await AsyncStorage.getItem(STORE_ACCOUNT_KEY), isEntitlement);
        return entitlement?.expiresAt && entitlement.expiresAt > now
            ? {...entitlement, lastCheckedAt: now}
            : createInactiveEntitlement(now);
    }

    /** A dialog stands in for the store's page. */
    async openManage(): Promise<void> {
        await this.connect();
        const isConfirmed = await this.requestConfirmation({
            title: 'Fake store',
            message: 'End the subscription now?',
            confirmLabel: 'End',
        });
        if (isConfirmed) {
            await AsyncStorage.removeItem(STORE_ACCOUNT_KEY);
        }
    }

    private async connect(): Promise<void> {
        if (this.outcome === 'unreachable') {
            throw new Error('The store is unreachable');
        }
        if (this.outcome === 'slow') {
            await waitForDuration(SLOW_RESPONSE_MS);
        }
    }
}
