import {type Entitlement, isEntitlementActive} from '../../entities/Entitlement';
import {type Offer, sortOffers} from '../../entities/Offer';
import {awaitWithTimeout, REQUEST_TIMEOUT_MS} from '../../utils/time';
import type {Billing} from '../Billing';
import {Observable} from '../Observable';
import type {StoredValue} from '../storage/StoredValue';

/** The cached Entitlement, and the Billing calls that change it. */
export class SubscriptionStore extends Observable {
    /** Lets a refresh detect that a newer Entitlement arrived while it waited. */
    private saveCount = 0;

    constructor(
        private readonly billing: Billing,
        private readonly entitlement: StoredValue<Entitlement>,
    ) {
        super();
        entitlement.subscribe(() => this.notifyListeners());
    }

    readonly isSubscribed = (): boolean => isEntitlementActive(this.entitlement.getValue(), Date.now());

    loadCached(): Promise<void> {
        return this.entitlement.load();
    }

    /** Never rejects: when the service is slow or unreachable, the cached Entitlement stays. */
    async refresh(): Promise<void> {
        const initialSaveCount = this.saveCount;
        try {
            const entitlement = await awaitWithTimeout(this.billing.getEntitlement(), REQUEST_TIMEOUT_MS);
            if (this.saveCount === initialSaveCount) {
                this.saveEntitlement(entitlement);
            }
        } catch {
            // The grace period may have ended since the last check.
            this.notifyListeners();
        }
    }

    async getOffers(): Promise<Offer[]> {
        return sortOffers(await awaitWithTimeout(this.billing.getOffers(), REQUEST_TIMEOUT_MS));
    }

    /** Resolves to false when the user cancels. Has no timeout, because the store's payment sheet waits for the user. */
    async purchase(productId: string): Promise<boolean> {
        const result = await this.billing.purchase(productId);
        if (result.status === 'purchased') {
            this.saveEntitlement(result.entitlement);
        }
        return result.status === 'purchased';
    }

    /** Resolves to false when there is nothing to restore. */
    async restore(): Promise<boolean> {
        // The store may ask the user to sign in, so a result that arrives after the timeout still applies.
        const restoration = this.billing.restore().then(entitlement => this.saveEntitlement(entitlement));
        await awaitWithTimeout(restoration, REQUEST_TIMEOUT_MS);
        return this.isSubscribed();
    }

    async openManage(): Promise<void> {
        await this.billing.openManage();
        await this.refresh();
    }

    private saveEntitlement(entitlement: Entitlement): void {
        this.saveCount += 1;
        this.entitlement.replace(entitlement);
    }
}
