import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {getOpenStatus} from '../../entities/OpeningHours';
import type {RankedVenue} from '../../entities/ranking';
import {useScreenMetrics} from '../../hooks/useScreenMetrics';
import {createThemedStyles} from '../../hooks/useTheme';
import {RADIUS, SPACING} from '../../styles/metrics';
import {formatOpenStatus} from '../../utils/formatHours';
import {formatDistance, formatReviewCount} from '../../utils/formatNumber';
import {VenueFacts} from './VenueFacts';

interface VenueRowProps {
    rankedVenue: RankedVenue;
    now: number;
    onPress: () => void;
}

export function VenueRow({rankedVenue: {venue, rank, distanceMeters}, now, onPress}: VenueRowProps): ReactElement {
    const styles = useStyles();
    const {isLargeText, isNarrow} = useScreenMetrics();
    const status = getOpenStatus(venue.hours, now);
    const statusText = status && formatOpenStatus(status);
    const distance = formatDistance(distanceMeters);
    const reviews = formatReviewCount(venue.reviewCount);
    const rating = venue.rating !== null && `rated ${venue.rating.toFixed(1)}`;
    const statusView = status && (
        <AppText variant="captionBold" color={status.kind === 'closed' ? 'textSecondary' : 'success'}>
            {statusText}
        </AppText>
    );
    const isStatusBelow = isLargeText || isNarrow;
    return (
        <Touchable
            testID="venue-row"
            label={[venue.name, distance, rating, reviews, statusText, venue.address].filter(Boolean).join(', ')}
            feedback="fade"
            onPress={onPress}
            style={styles.row}>
            <View style={styles.rank}>
                <AppText variant="secondaryBold" color="primary" maxFontSizeMultiplier={1.2}>
                    {rank}
                </AppText>
            </View>
            <View style={styles.text}>
                <AppText variant="rowTitle" numberOfLines={2}>
                    {venue.name}
                </AppText>
                <VenueFacts
                    rating={venue.rating}
                    reviewCount={venue.reviewCount}
                    facts={[venue.rating === null ? reviews : '', isLargeText ? distance : venue.address]}
                    numberOfLines={isLargeText ? 2 : 1}
                />
                {isStatusBelow && statusView}
            </View>
            {!isLargeText && (
                <View style={styles.trailing}>
                    <AppText variant="secondaryBold">{distance}</AppText>
                    {!isStatusBelow && statusView}
                </View>
            )}
        </Touchable>
    );
}

const useStyles = createThemedStyles(colors => ({
    row: {minHeight: 58, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm},
    rank: {
        minWidth: 32,
        height: 32,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: SPACING.xs,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.primaryContainer,
    },
    text: {flex: 1},
    trailing: {alignItems: 'flex-end', gap: 2},
}));
