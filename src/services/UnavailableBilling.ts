import {createInactiveEntitlement, type Entitlement} from '../entities/Entitlement';
import type {Offer} from '../entities/Offer';
import type {Billing, PurchaseResult} from './Billing';

/** Billing for a build with no store adapter. It sells nothing and never grants a subscription. */
export class UnavailableBilling implements Billing {
    async getOffers(): Promise<Offer[]> {
        return [];
    }

    async purchase(productId: string): Promise<PurchaseResult> {
        throw new Error(`Cannot purchase productId "${productId}": this build has no store billing`);
    }

    restore(): Promise<Entitlement> {
        return this.getEntitlement();
    }

    async getEntitlement(): Promise<Entitlement> {
        return createInactiveEntitlement(Date.now());
    }

    async openManage(): Promise<void> {
        throw new Error('Cannot open subscription management: this build has no store billing');
    }
}
