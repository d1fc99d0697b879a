import type {Entitlement} from '../entities/Entitlement';
import type {Offer} from '../entities/Offer';

export type PurchaseResult = {status: 'purchased'; entitlement: Entitlement} | {status: 'cancelled'};

/**
 * The store's subscription service. Every method rejects when the service fails or is unreachable.
 * An inactive Entitlement means that the service answered, and it ends access at once.
 */
export interface Billing {
    getOffers(): Promise<Offer[]>;
    purchase(productId: string): Promise<PurchaseResult>;
    restore(): Promise<Entitlement>;
    getEntitlement(): Promise<Entitlement>;
    /** Opens the store's subscription page. The app asks for the Entitlement again when this resolves. */
    openManage(): Promise<void>;
}
