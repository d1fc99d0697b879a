import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {Separator} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {RadiusSelector} from '../../components/RadiusSelector';
import {drawVenue} from '../../entities/ranking';
import type {Venue} from '../../entities/Venue';
import {useIsSubscribed} from '../../hooks/useIsSubscribed';
import {useNow} from '../../hooks/useNow';
import {usePreferences} from '../../hooks/usePreferences';
import {useNavigation} from '../../hooks/useScreenContext';
import {useScreenMetrics} from '../../hooks/useScreenMetrics';
import {SCREEN_MARGIN, SPACING} from '../../styles/metrics';
import {Attributions} from './Attributions';
import {LocationBanner} from './LocationBanner';
import {useSheetPlacement} from './MapFrame';
import {ResultBanners, UpgradeBanner} from './ResultBanners';
import {ResultsTitle} from './ResultsTitle';
import {getSearchMessage, SearchMessageView} from './SearchMessage';
import {SkeletonRows} from './SkeletonRows';
import {SortSelector} from './SortSelector';
import type {NearbyVenues} from './useNearbyVenues';
import {VenueRow} from './VenueRow';

interface ResultsSheetProps {
    nearby: NearbyVenues;
    onSelect: (venue: Venue) => void;
    onRollAgain: () => void;
}

export function ResultsSheet({nearby, onSelect, onRollAgain}: ResultsSheetProps): ReactElement {
    const {search, rankedVenues} = nearby;
    const {result} = search;
    const navigation = useNavigation();
    const now = useNow();
    const {sortOrder} = usePreferences();
    const isSubscribed = useIsSubscribed();
    const {isShort, isLargeText} = useScreenMetrics();
    const [isRadiusOpen, setIsRadiusOpen] = useState(false);
    const message = getSearchMessage(nearby, {onRollAgain, onGoHome: () => navigation.popToHome()});
    // Where space is short, the sort selector and the footer scroll with the list.
    const isCompact = isShort || isLargeText;

    function selectRadius(radiusKm: number): void {
        nearby.setRadiusKm(radiusKm);
        setIsRadiusOpen(false);
    }

    // With large text, this banner would not fit above the sheet.
    const locationBanner = isLargeText && <LocationBanner nearby={nearby} />;
    const listedResult = rankedVenues.length > 0 ? result : undefined;
    const upgradeBanner = listedResult && !isSubscribed && <UpgradeBanner result={listedResult} />;
    const credits = listedResult && <Attributions attributions={listedResult.attributions} />;
    // Several credits take too many lines to stay on screen, so they follow the list.
    const areCreditsPinned = !isCompact && result?.attributions.length === 1;

    function renderBody(paddingBottom: number): ReactElement {
        const contentStyle = {paddingHorizontal: SCREEN_MARGIN, paddingBottom};
        if (message) {
            return (
                <ScrollView contentContainerStyle={[contentStyle, styles.message]}>
                    <SearchMessageView message={message} />
                    {locationBanner}
                    {result && <Attributions attributions={result.attributions} />}
                </ScrollView>
            );
        }
        if (!result) {
            return <SkeletonRows />;
        }
        return (
            <FlashList
                // A new order starts from the top.
                key={sortOrder}
                data={rankedVenues}
                keyExtractor={({venue}) => venue.id}
                renderItem={({item}) => <VenueRow rankedVenue={item} now={now} onPress={() => onSelect(item.venue)} />}
                ItemSeparatorComponent={Separator}
                ListHeaderComponent={
                    <View style={styles.listHeader}>
                        {isCompact && <SortSelector />}
                        {locationBanner}
                        <ResultBanners result={result} isSaved={search.status === 'saved'} now={now} />
                    </View>
                }
                ListFooterComponent={
                    <View style={styles.listFooter}>
                        {isCompact && upgradeBanner}
                        {!areCreditsPinned && credits}
                    </View>
                }
                maintainVisibleContentPosition={{disabled: true}}
                contentContainerStyle={contentStyle}
            />
        );
    }

    return (
        <BottomSheet
            testID="results-sheet"
            {...useSheetPlacement()}
            header={
                <View style={styles.header}>
                    <ResultsTitle
                        nearby={nearby}
                        isRadiusOpen={isRadiusOpen}
                        onToggleRadius={() => setIsRadiusOpen(!isRadiusOpen)}
                    />
                    {isRadiusOpen && <RadiusSelector radiusKm={nearby.radiusKm} onSelect={selectRadius} />}
                    {!isRadiusOpen && !isCompact && !message && <SortSelector />}
                </View>
            }
            renderBody={renderBody}
            footer={
                <>
                    {message?.action && <Button {...message.action} />}
                    {!isCompact && upgradeBanner}
                    {areCreditsPinned && credits}
                </>
            }
            accessory={
                rankedVenues.length > 0 && (
                    <Chip
                        text="Pick for us"
                        icon="dice-5"
                        variant="floating"
                        onPress={() =>
                            onSelect(
                                drawVenue(
                                    rankedVenues.map(({venue}) => venue),
                                    Date.now(),
                                ),
                            )
                        }
                    />
                )
            }
        />
    );
}

const styles = StyleSheet.create({
    header: {gap: SPACING.md},
    message: {flexGrow: 1, justifyContent: 'center'},
    listHeader: {gap: SPACING.sm},
    listFooter: {gap: SPACING.sm, paddingVertical: SPACING.xs},
});
