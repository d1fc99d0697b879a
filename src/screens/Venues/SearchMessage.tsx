import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {CuisineImage} from '../../components/CuisineImage';
import {Icon, type IconName} from '../../components/Icon';
import {getNextRadiusKm} from '../../entities/VenueSearch';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useScreenMetrics} from '../../hooks/useScreenMetrics';
import {createThemedStyles} from '../../hooks/useTheme';
import {RADIUS, SPACING} from '../../styles/metrics';
import type {NearbyVenues} from './useNearbyVenues';

const ILLUSTRATION_SIZE = 92;

export interface SearchMessage {
    /** Without an icon, the empty plate shows. */
    icon?: IconName;
    title: string;
    hint: string;
    action?: {label: string; icon?: IconName; onPress: () => void};
}

interface MessageActions {
    onRollAgain: () => void;
    onGoHome: () => void;
}

function getNoResultsMessage(nearby: NearbyVenues, onRollAgain: () => void): SearchMessage {
    const nextRadiusKm = getNextRadiusKm(nearby.radiusKm);
    return nextRadiusKm
        ? {
              title: `No ${nearby.cuisine.name} places this close`,
              hint: 'Try looking a little further out.',
              action: {label: `Widen to ${nextRadiusKm} km`, onPress: () => nearby.setRadiusKm(nextRadiusKm)},
          }
        : {
              title: `No ${nearby.cuisine.name} places around here`,
              hint: 'Move the map to search another area, or roll for something else.',
              action: {label: 'Roll again', icon: 'refresh', onPress: onRollAgain},
          };
}

/** What the sheet says in place of a list. Null while loading, and when there are venues to show. */
export function getSearchMessage(nearby: NearbyVenues, {onRollAgain, onGoHome}: MessageActions): SearchMessage | null {
    const {search} = nearby;
    switch (search.status) {
        case 'loading':
            return null;
        case 'noPosition':
            return {
                icon: 'gesture-swipe',
                title: 'Where are you eating?',
                hint: 'Move the map to your area, then tap “Search this area”.',
            };
        case 'offline':
            return {
                icon: 'cloud-off-outline',
                title: "You're offline. The cuisine decider still works.",
                hint: 'Places will load as soon as you’re back online.',
                action: {label: 'Home', icon: 'home-outline', onPress: onGoHome},
            };
        case 'error':
            return {
                icon: 'cloud-alert-outline',
                title: "Couldn't load restaurants",
                hint: 'Check your connection and try again.',
                action: {label: 'Retry', icon: 'refresh', onPress: nearby.retry},
            };
        case 'loaded':
        case 'saved':
            if (search.result.venues.length > 0) {
                return null;
            }
            return search.result.hasCoverage
                ? getNoResultsMessage(nearby, onRollAgain)
                : {
                      icon: 'map-search-outline',
                      title: 'Forkflip has no restaurants for this area yet',
                      hint: 'Move the map to search somewhere else.',
                  };
    }
}

export function SearchMessageView({message: {icon, title, hint}}: {message: SearchMessage}): ReactElement {
    const styles = useStyles();
    const {isShort, isLargeText} = useScreenMetrics();
    useAnnouncement(title);
    const illustration = icon ? (
        <View style={styles.iconCircle}>
            <Icon name={icon} size={40} />
        </View>
    ) : (
        <CuisineImage size={ILLUSTRATION_SIZE} />
    );
    return (
        <View style={styles.message}>
            {!isShort && !isLargeText && <View style={styles.illustration}>{illustration}</View>}
            <AppText variant="heading" align="center">
                {title}
            </AppText>
            <AppText color="textSecondary" align="center">
                {hint}
            </AppText>
        </View>
    );
}

const useStyles = createThemedStyles(colors => ({
    message: {gap: SPACING.xs, paddingVertical: SPACING.sm},
    illustration: {alignSelf: 'center', marginBottom: SPACING.sm},
    iconCircle: {
        width: ILLUSTRATION_SIZE,
        height: ILLUSTRATION_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        backgroundColor: colors.accentContainer,
    },
}));
