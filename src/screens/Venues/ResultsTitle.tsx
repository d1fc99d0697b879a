import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Chip} from '../../components/Chip';
import {CuisineImage} from '../../components/CuisineImage';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useScreenMetrics} from '../../hooks/useScreenMetrics';
import {SPACING} from '../../styles/metrics';
import {formatCount, formatQuantity} from '../../utils/formatNumber';
import type {NearbyVenues} from './useNearbyVenues';

function formatSummary({search: {status, result}, location, rankedVenues, radiusKm}: NearbyVenues): string {
    if (status === 'loading') {
        return location.status === 'locating' ? 'Finding where you are…' : 'Looking for places…';
    }
    if (!result) {
        return `Within ${radiusKm} km`;
    }
    const venueCount = result.venues.length;
    if (venueCount === 0) {
        return `Nothing within ${radiusKm} km`;
    }
    if (rankedVenues.length < venueCount) {
        return `Nearest ${rankedVenues.length} of ${formatCount(venueCount)}${result.isTruncated ? '+' : ''}`;
    }
    return result.isTruncated
        ? `Nearest ${formatCount(venueCount)}`
        : `${formatQuantity(venueCount, 'place')} within ${result.query.radiusKm} km`;
}

interface ResultsTitleProps {
    nearby: NearbyVenues;
    isRadiusOpen: boolean;
    onToggleRadius: () => void;
}

export function ResultsTitle({nearby, isRadiusOpen, onToggleRadius}: ResultsTitleProps): ReactElement {
    const {isLargeText, isNarrow} = useScreenMetrics();
    const summary = formatSummary(nearby);
    useAnnouncement(nearby.rankedVenues.length > 0 ? summary : null);
    const summaryText = (
        <AppText variant="secondary" color="textSecondary">
            {summary}
        </AppText>
    );
    return (
        <View>
            <View style={styles.row}>
                {!isLargeText && !isNarrow && <CuisineImage cuisineId={nearby.cuisine.id} size={46} />}
                <View style={styles.text}>
                    <AppText variant="heading" role="heading" numberOfLines={2}>
                        {nearby.cuisine.name} nearby
                    </AppText>
                    {!isLargeText && summaryText}
                </View>
                <Chip
                    text={`${nearby.radiusKm} km`}
                    label={`Radius, ${nearby.radiusKm} km`}
                    trailingIcon={isRadiusOpen ? 'chevron-up' : 'chevron-down'}
                    aria-expanded={isRadiusOpen}
                    onPress={onToggleRadius}
                />
            </View>
            {isLargeText && summaryText}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
    text: {flex: 1},
});
