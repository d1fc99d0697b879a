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
import {ROW_HEIGHT, SCREEN_MARGIN, SPACING} from '../../styles/metrics';
import {formatRelativeDay} from '../../utils/formatDate';
import {formatDistance, formatReviewCount} from '../../utils/formatNumber';
import {Attributions} from './Attributions';
import {DetailActions, type DetailActionsProps} from './DetailActions';
import {useSheetPlacement} from './MapFrame';
import {VenueFacts} from './VenueFacts';
import {VenueInfo} from './VenueInfo';

const MAX_TITLE_NAME_LENGTH = 26;
// The four rows of VenueInfo, with their separators.
const INFO_HEIGHT = 4 * ROW_HEIGHT + SPACING.sm;

interface DetailSheetProps extends DetailActionsProps {
    distanceMeters?: number;
    onClose?: () => void;
}

export function DetailSheet({distanceMeters, onClose, ...actionProps}: DetailSheetProps): ReactElement {
    const {decision, venue, attributions} = actionProps;
    const now = useNow();
    const {isShort, isLargeText} = useScreenMetrics();
    const isChosen = decision.chosenVenueId === venue.id;
    const isNameLong = venue.name.length > MAX_TITLE_NAME_LENGTH;
    // Where space is short, the header cuts a long name, and the body repeats it in full.
    const isCompact = isShort || isLargeText;
    useAnnouncement(venue.name);

    const distance = distanceMeters === undefined ? '' : `${formatDistance(distanceMeters)} away`;
    const facts = <VenueFacts rating={venue.rating} facts={[formatReviewCount(venue.reviewCount), distance]} />;
    const header = (
        <View style={styles.header}>
            <View style={styles.heading}>
                <AppText
                    variant={isCompact || isNameLong ? 'heading' : 'title'}
                    role="heading"
                    numberOfLines={isCompact ? 2 : undefined}>
                    {venue.name}
                </AppText>
                {!isLargeText && facts}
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
            minBodyHeight={isShort ? undefined : INFO_HEIGHT}
            renderBody={bottomPadding => (
                <ScrollView contentContainerStyle={[styles.body, {paddingBottom: bottomPadding + SPACING.sm}]}>
                    {isCompact && isNameLong && <AppText variant="secondaryBold">{venue.name}</AppText>}
                    {isLargeText && facts}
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
