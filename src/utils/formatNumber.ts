export function formatDistance(distanceMeters: number): string {
    const roundedMeters = Math.max(10, Math.round(distanceMeters / 10) * 10);
    return roundedMeters < 1000 ? `${roundedMeters} m` : `${(distanceMeters / 1000).toFixed(1)} km`;
}

// The app's text is English, so digit grouping is too.
const COUNT_FORMATTER = new Intl.NumberFormat('en');

export function formatCount(count: number): string {
    return COUNT_FORMATTER.format(count);
}

/** For a `noun` with a regular plural: "1 place", "2 places". */
export function formatQuantity(count: number, noun: string): string {
    return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Empty when `reviewCount` is unknown. */
export function formatReviewCount(reviewCount: number | null): string {
    return reviewCount === null ? '' : formatQuantity(reviewCount, 'review');
}
