import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {formatCount} from '../../utils/formatNumber';

interface VenueFactsProps {
    rating: number | null;
    /** Shown in brackets after the rating. */
    reviewCount?: number | null;
    /** Empty entries are left out. */
    facts: readonly string[];
    numberOfLines?: number;
}

/** One line such as "★ 4.4 · 212 reviews · 240 m away". Renders nothing when nothing is known. */
export function VenueFacts({rating, reviewCount = null, facts, numberOfLines}: VenueFactsProps): ReactElement | null {
    const text = facts.filter(Boolean).join(' · ');
    if (rating === null && text === '') {
        return null;
    }
    return (
        <AppText
            variant="secondary"
            color="textSecondary"
            numberOfLines={numberOfLines}
            aria-label={rating === null ? text : `Rated ${rating.toFixed(1)} out of 5. ${text}`}>
            {rating !== null && (
                <>
                    <Icon name="star" size={15} color="star" />{' '}
                    <AppText variant="secondaryBold">{rating.toFixed(1)}</AppText>
                    {reviewCount !== null && ` (${formatCount(reviewCount)})`}
                    {text && ' · '}
                </>
            )}
            {text}
        </AppText>
    );
}
