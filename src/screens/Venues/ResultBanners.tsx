import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {FREE_VENUE_LIMIT, hasSortValues} from '../../entities/ranking';
import type {SearchResult} from '../../entities/VenueSearch';
import {usePreferences} from '../../hooks/usePreferences';
import {useNavigation} from '../../hooks/useScreenContext';
import {formatRecentTime} from '../../utils/formatDate';
import {formatQuantity} from '../../utils/formatNumber';

interface ResultBannersProps {
    result: SearchResult;
    isSaved: boolean;
    now: number;
}

/** What the user should know before reading the list. */
export function ResultBanners({result, isSaved, now}: ResultBannersProps): ReactElement {
    const {sortOrder} = usePreferences();
    return (
        <>
            {isSaved && (
                <Banner
                    icon="cloud-off-outline"
                    title={`Saved results from ${formatRecentTime(result.fetchedAt, now)}`}
                />
            )}
            {!hasSortValues(result.venues, sortOrder) && (
                <Banner
                    icon="star-off-outline"
                    title={`No ${sortOrder === 'rating' ? 'ratings' : 'reviews'} for these places yet`}
                    subtitle="Showing the nearest first."
                />
            )}
        </>
    );
}

export function UpgradeBanner({result}: {result: SearchResult}): ReactElement {
    const navigation = useNavigation();
    const hiddenCount = result.venues.length - FREE_VENUE_LIMIT;
    const hasMore = hiddenCount > 0;
    return (
        <Banner
            icon="lock"
            title={hasMore ? `${formatQuantity(hiddenCount, 'more place')} nearby` : 'Get the whole map'}
            subtitle={hasMore ? 'See them all with Plus' : 'Sort your way with Plus'}
            actionText="Upgrade"
            onPress={() => navigation.showModal({name: 'Upgrade/Offers'})}
        />
    );
}
