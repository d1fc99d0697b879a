import {type ReactElement, useEffect} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withRepeat, withTiming} from 'react-native-reanimated';
import {createThemedStyles} from '../../hooks/useTheme';
import {RADIUS, SCREEN_MARGIN, SPACING} from '../../styles/metrics';

const TITLE_WIDTHS = ['62%', '48%', '70%', '54%', '66%'] as const;

export function SkeletonRows(): ReactElement {
    const styles = useStyles();
    const opacity = useSharedValue(1);
    useEffect(() => opacity.set(withRepeat(withTiming(0.5, {duration: 700}), -1, true)), [opacity]);
    const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
    return (
        <Animated.View accessible role="progressbar" aria-label="Loading restaurants" style={pulseStyle}>
            {TITLE_WIDTHS.map(width => (
                <View key={width} style={styles.row}>
                    <View style={[styles.shape, styles.rank]} />
                    <View style={styles.lines}>
                        <View style={[styles.shape, {width}]} />
                        <View style={[styles.shape, styles.subtitle]} />
                    </View>
                    <View style={[styles.shape, styles.distance]} />
                </View>
            ))}
        </Animated.View>
    );
}

const useStyles = createThemedStyles(colors => ({
    row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, height: 60, paddingHorizontal: SCREEN_MARGIN},
    shape: {height: 14, borderRadius: RADIUS.pill, backgroundColor: colors.border},
    rank: {width: 32, height: 32},
    lines: {flex: 1, gap: SPACING.sm},
    subtitle: {width: '36%', height: 10},
    distance: {width: 48},
}));
