import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BottomSheet} from '../../components/BottomSheet';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {isDecisionEditable} from '../../entities/Decision';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useNow} from '../../hooks/useNow';
import {useScreenMetrics} from '../../hooks/useScreenMetrics';
import {SCREEN_MARGIN, SPACING} from '../../styles/metrics';
import {formatRelativeDay} from '../../utils/formatDate';
import {formatDistance, formatReviewCount} from '../../utils/formatNumber';
import {Attributions} from './Attributions';
import {DetailActions, type DetailActionsProps} from './DetailActions';
import {useSheetPlacement} from './MapFrame';
import {VenueFacts} from './VenueFacts';
import {VenueInfo} from './VenueInfo';

const MAX_TITLE_NAME_LENGTH = 26;

interface DetailSheetProps extends DetailActionsProps {
    distanceMeters?: number;
    onClose?: () => void;
}

export function DetailSheet({distanceMeters, onClose, ...actionProps}: DetailSheetProps): ReactElement {
    const {decision, venue, attributions} = actionProps;
    const now = useNow();
    const {isShort, isLargeText} = useScreenMetrics();
    const isChosen = decision.chosenVenueId === venue.id;
    const isNameSmall = isShort || isLargeText || venue.name.length > MAX_TITLE_NAME_LENGTH;
    useAnnouncement(venue.name);

    const header = (
        <View style={styles.header}>
            <View style={styles.heading}>
                <AppText variant={isNameSmall ? 'heading' : 'title'} role="heading" numberOfLines={isLargeText ? 2 : 4}>
                    {venue.name}
                </AppText>
                <VenueFacts
                    rating={venue.rating}
                    facts={[
                        formatReviewCount(venue.reviewCount),
                        distanceMeters === undefined ? '' : `${formatDistance(distanceMeters)} away`,
                    ]}
                />
                {isChosen && (
                    <AppText variant="secondaryBold" color="success">
                        <Icon name="check-circle" size={15} color="success" /> Your choice ·{' '}
                        {formatRelativeDay(decision.rolledAt, now)}
                    </AppText>
                )}
            </View>
            {onClose && <IconButton icon="close" label="Close" variant="muted" onPress={onClose} />}
        </View>
    );

    return (
        <BottomSheet
            testID="detail-sheet"
            {...useSheetPlacement()}
            header={header}
            renderBody={bottomPadding => (
                <ScrollView contentContainerStyle={[styles.body, {paddingBottom: bottomPadding + SPACING.sm}]}>
                    <VenueInfo venue={venue} />
                    {!isChosen && !isDecisionEditable(decision, now) && (
                        <AppText variant="secondary" color="textSecondary" align="center">
                            This dinner is in the past. Roll a new one to choose a place.
                        </AppText>
                    )}
                    <Attributions attributions={attributions} />
                </ScrollView>
            )}
            footer={<DetailActions {...actionProps} />}
        />
    );
}

const styles = StyleSheet.create({
    header: {flexDirection: 'row', gap: SPACING.md, paddingBottom: SPACING.xs},
    heading: {flex: 1, justifyContent: 'center', gap: 2},
    body: {gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN},
});
