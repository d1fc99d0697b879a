import {type ReactElement, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
    ReduceMotion,
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
    withSpring,
    withTiming,
} from 'react-native-reanimated';
import type {Cuisine} from '../entities/Cuisine';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useScreenMetrics} from '../hooks/useScreenMetrics';
import {SPACING} from '../styles/metrics';
import {AppText} from './AppText';
import {Confetti} from './Confetti';
import {PlateHalo} from './PlateHalo';

const FADE_DURATION_MS = 250;
const CONFETTI_FACTOR = 1.24;
const MAX_DISPLAY_NAME_LENGTH = 14;
const MAX_NARROW_DISPLAY_NAME_LENGTH = 9;

interface RollResultProps {
    cuisine: Cuisine;
    plateSize: number;
    overline?: string;
    caption: string;
}

/** The winning plate, which springs in amid confetti. With Reduce Motion it only fades in. */
export function RollResult({cuisine, plateSize, overline, caption}: RollResultProps): ReactElement {
    const {isNarrow, isLargeText} = useScreenMetrics();
    const isMotionReduced = useReducedMotion();
    const opacity = useSharedValue(0);
    const scale = useSharedValue(isMotionReduced ? 1 : 0.5);
    useEffect(() => {
        opacity.set(withTiming(1, {duration: FADE_DURATION_MS, reduceMotion: ReduceMotion.Never}));
        scale.set(withSpring(1, {duration: 500, dampingRatio: 0.6}));
    }, [opacity, scale]);
    const fadeStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
    const springStyle = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));
    useAnnouncement(`Tonight it's ${cuisine.name}. ${caption}`);

    const stageSize = plateSize * CONFETTI_FACTOR;
    const maxNameLength = isNarrow || isLargeText ? MAX_NARROW_DISPLAY_NAME_LENGTH : MAX_DISPLAY_NAME_LENGTH;
    return (
        <Animated.View style={[styles.result, fadeStyle]}>
            <View style={[styles.stage, {width: stageSize, height: stageSize}]}>
                {!isMotionReduced && <Confetti />}
                <Animated.View style={springStyle}>
                    <PlateHalo cuisineId={cuisine.id} size={plateSize} />
                </Animated.View>
            </View>
            {overline !== undefined && (
                <AppText variant="sectionLabel" color="textSecondary" style={styles.overline}>
                    {overline}
                </AppText>
            )}
            <AppText
                variant={cuisine.name.length > maxNameLength ? 'title' : 'display'}
                align="center"
                role="heading"
                style={styles.name}>
                {cuisine.name}
            </AppText>
            <AppText color="textSecondary" align="center">
                {caption}
            </AppText>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    result: {alignItems: 'center'},
    stage: {alignItems: 'center', justifyContent: 'center'},
    overline: {marginTop: SPACING.md, marginBottom: 2},
    name: {alignSelf: 'stretch'},
});
