import {type ReactElement, type ReactNode, useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withSequence, withTiming} from 'react-native-reanimated';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {CuisineImage} from '../../components/CuisineImage';
import {Touchable} from '../../components/Touchable';
import {PICK_COUNT} from '../../entities/couple';
import type {Cuisine} from '../../entities/Cuisine';
import {useScreenMetrics} from '../../hooks/useScreenMetrics';
import {createThemedStyles} from '../../hooks/useTheme';
import {RADIUS, SCREEN_MARGIN, SPACING, TOUCH_TARGET_SIZE} from '../../styles/metrics';

const LIMIT_HINT = `Pick exactly ${PICK_COUNT}`;
const SHAKE_OFFSETS = [-9, 9, -6, 6, 0];

interface PickTrayProps {
    picks: readonly Cuisine[];
    /** How often a pick past the limit was refused since the last change. Each refusal shakes the tray. */
    blockedPickCount: number;
    onRemove: (cuisine: Cuisine) => void;
    /** The submit button. */
    children: ReactNode;
}

export function PickTray({picks, blockedPickCount, onRemove, children}: PickTrayProps): ReactElement {
    const styles = useStyles();
    const {bottomPadding, isLargeText} = useScreenMetrics();
    const offset = useSharedValue(0);
    const shakeStyle = useAnimatedStyle(() => ({transform: [{translateX: offset.get()}]}));

    useEffect(() => {
        if (blockedPickCount > 0) {
            offset.set(withSequence(...SHAKE_OFFSETS.map(target => withTiming(target, {duration: 55}))));
            AccessibilityInfo.announceForAccessibility(LIMIT_HINT);
        }
    }, [blockedPickCount, offset]);

    return (
        <View style={[styles.tray, {paddingBottom: bottomPadding}]}>
            {blockedPickCount > 0 && (
                <Banner
                    icon="information-outline"
                    title={LIMIT_HINT}
                    subtitle={isLargeText ? undefined : 'Tap one of yours to make room.'}
                />
            )}
            <View style={styles.row}>
                <Animated.View style={[styles.slots, shakeStyle]}>
                    {Array.from({length: PICK_COUNT}, (_, index) => {
                        const cuisine = picks.at(index);
                        return cuisine ? (
                            <Touchable
                                key={cuisine.id}
                                label={`Remove ${cuisine.name}`}
                                onPress={() => onRemove(cuisine)}>
                                <CuisineImage cuisineId={cuisine.id} size={TOUCH_TARGET_SIZE} />
                            </Touchable>
                        ) : (
                            <View key={index} aria-hidden style={styles.emptySlot}>
                                <AppText variant="secondaryBold" color="textSecondary">
                                    {index + 1}
                                </AppText>
                            </View>
                        );
                    })}
                </Animated.View>
                <View style={styles.button}>{children}</View>
            </View>
        </View>
    );
}

const useStyles = createThemedStyles(colors => ({
    tray: {
        gap: SPACING.md,
        paddingTop: SPACING.md,
        paddingHorizontal: SCREEN_MARGIN,
        borderTopWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm},
    slots: {flexGrow: 1, flexDirection: 'row', gap: 2},
    emptySlot: {
        width: TOUCH_TARGET_SIZE - 4,
        height: TOUCH_TARGET_SIZE - 4,
        margin: 2,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1.5,
        borderStyle: 'dashed',
        borderColor: colors.textSecondary,
        borderRadius: RADIUS.pill,
    },
    button: {flexGrow: 1},
}));
