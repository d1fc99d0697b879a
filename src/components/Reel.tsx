import {type ReactElement, useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
    Easing,
    interpolate,
    type SharedValue,
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import type {Cuisine} from '../entities/Cuisine';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {ROLL_DURATION_MS} from '../hooks/useRoll';
import {useScreenMetrics} from '../hooks/useScreenMetrics';
import {createThemedStyles} from '../hooks/useTheme';
import {FLOATING_SHADOW, RADIUS, SCREEN_MARGIN, SPACING} from '../styles/metrics';
import {AppText} from './AppText';
import {CuisineImage} from './CuisineImage';
import {PlateHalo} from './PlateHalo';

const SLOT_HEIGHT = 108;
const MAX_TITLE_NAME_LENGTH = 14;
// The reel is a loop of a few slots, which keeps the number of mounted plates small.
const MIN_SLOT_COUNT = 6;
const MAX_SLOT_COUNT = 10;
// The first slot that is out of sight when the reel starts.
const RESULT_SLOT_INDEX = 3;
const MIN_TRAVEL_SLOT_COUNT = 18;
// Decelerates, overshoots by a fraction of a slot, and settles.
const REEL_EASING = Easing.bezier(0.3, 0.6, 0.6, 1.08);

interface SlotProps {
    cuisine: Cuisine;
    index: number;
    slotCount: number;
    progress: SharedValue<number>;
}

function Slot({cuisine, index, slotCount, progress}: SlotProps): ReactElement {
    const styles = useStyles();
    const {isNarrow} = useScreenMetrics();
    const animatedStyle = useAnimatedStyle(() => {
        const unwrappedOffset = index - progress.get();
        const offset = unwrappedOffset - slotCount * Math.round(unwrappedOffset / slotCount);
        const distance = Math.abs(offset);
        return {
            opacity: interpolate(distance, [0, 1, 2, 2.8], [1, 0.45, 0.14, 0], 'clamp'),
            transform: [{translateY: offset * SLOT_HEIGHT}, {scale: interpolate(distance, [0, 2], [1, 0.7], 'clamp')}],
        };
    });
    return (
        <Animated.View style={[styles.slot, animatedStyle]}>
            <CuisineImage cuisineId={cuisine.id} size={78} />
            <AppText
                variant={isNarrow || cuisine.name.length > MAX_TITLE_NAME_LENGTH ? 'heading' : 'title'}
                numberOfLines={3}
                allowFontScaling={false}
                style={styles.name}>
                {cuisine.name}
            </AppText>
        </Animated.View>
    );
}

interface ReelProps {
    entries: readonly Cuisine[];
    resultId: string;
}

function SpinningSlots({entries, resultId}: ReelProps): ReactElement {
    const styles = useStyles();
    const progress = useSharedValue(0);
    const slotCount = Math.min(Math.max(entries.length, MIN_SLOT_COUNT), MAX_SLOT_COUNT);
    const firstEntryIndex = entries.findIndex(entry => entry.id === resultId) - RESULT_SLOT_INDEX;

    useEffect(() => {
        const travel = Math.ceil(MIN_TRAVEL_SLOT_COUNT / slotCount) * slotCount + RESULT_SLOT_INDEX;
        progress.set(withTiming(travel, {duration: ROLL_DURATION_MS, easing: REEL_EASING}));
    }, [progress, slotCount]);

    return (
        <>
            <View style={[styles.slot, styles.window]} />
            {Array.from({length: slotCount}, (_, index) => (
                <Slot
                    key={index}
                    cuisine={entries.at((firstEntryIndex + index) % entries.length)!}
                    index={index}
                    slotCount={slotCount}
                    progress={progress}
                />
            ))}
        </>
    );
}

/** Spins on the UI thread from mount and stops on `resultId`. Screen readers get only "Rolling…". */
export function Reel(props: ReelProps): ReactElement {
    const styles = useStyles();
    const {bottomPadding} = useScreenMetrics();
    const isMotionReduced = useReducedMotion();
    useAnnouncement('Rolling');
    return (
        <>
            <View testID="reel" aria-hidden style={styles.reel}>
                {isMotionReduced ? <PlateHalo size={196} /> : <SpinningSlots {...props} />}
            </View>
            <AppText
                variant="rowTitle"
                color="textSecondary"
                align="center"
                style={{marginTop: SPACING.lg, marginBottom: bottomPadding + SPACING.xxxl}}>
                Rolling…
            </AppText>
        </>
    );
}

const useStyles = createThemedStyles(colors => ({
    reel: {flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
    slot: {
        position: 'absolute',
        left: SCREEN_MARGIN,
        right: SCREEN_MARGIN,
        height: SLOT_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.lg,
        paddingLeft: SPACING.xl,
        paddingRight: SPACING.sm,
    },
    window: {
        borderWidth: 2,
        borderColor: colors.primary,
        borderRadius: RADIUS.sheet,
        backgroundColor: colors.surface,
        boxShadow: FLOATING_SHADOW,
    },
    name: {flex: 1},
}));
