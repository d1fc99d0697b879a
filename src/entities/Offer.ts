const WEEKS_PER_YEAR = 52;

export interface Offer {
    productId: string;
    period: 'weekly' | 'yearly';
    /** The billed price as the store formats it, such as "$14.99". */
    priceText: string;
    /** The same price as a number, used only to compare offers. */
    priceAmount: number;
}

function getAnnualCost({period, priceAmount}: Offer): number {
    return period === 'weekly' ? priceAmount * WEEKS_PER_YEAR : priceAmount;
}

/** Lowest annual cost first. */
export function sortOffers(offers: readonly Offer[]): Offer[] {
    return [...offers].sort((first, second) => getAnnualCost(first) - getAnnualCost(second));
}
