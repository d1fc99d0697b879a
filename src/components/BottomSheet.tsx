import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {clamp, interpolate, useAnimatedStyle, useSharedValue, withSpring} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useScreenMetrics} from '../hooks/useScreenMetrics';
import {createThemedStyles} from '../hooks/useTheme';
import {RADIUS, SCREEN_MARGIN, SPACING} from '../styles/metrics';
import {Touchable} from './Touchable';

const MEDIUM_HEIGHT_FRACTION = 0.5;
const DEFAULT_BODY_HEIGHT = 150;
const ACCESSORY_HEIGHT = 60;
const BODY_FADE_DISTANCE = 40;
const ENTRANCE_DISTANCE = 80;
// A release projects the sheet this far ahead at its current velocity.
const FLING_SECONDS = 0.15;
const SPRING = {duration: 350, dampingRatio: 1};

const SNAP_POINTS = ['collapsed', 'medium', 'expanded'] as const;
type SnapPoint = (typeof SNAP_POINTS)[number];

export function getMediumSheetHeight(screenHeight: number): number {
    return Math.round(screenHeight * MEDIUM_HEIGHT_FRACTION);
}

interface BottomSheetProps {
    /** The area that drags the sheet. It is all that shows while the sheet is collapsed. */
    header: ReactNode;
    /** Receives the height of the body that is out of sight, to add as padding so that the body scrolls to its end. */
    renderBody: (bottomPadding: number) => ReactNode;
    /** Stays at the bottom of the screen unless the sheet is collapsed. */
    footer?: ReactNode;
    /** Floats just above the sheet. */
    accessory?: ReactNode;
    /** The space that the expanded sheet leaves free above it. */
    topInset: number;
    isInitiallyExpanded?: boolean;
    /** The medium height grows past half the screen until this much of the body shows. */
    minBodyHeight?: number;
    testID: string;
}

/** Follows the finger on the UI thread and snaps to three heights. React renders only after the release. */
export function BottomSheet(props: BottomSheetProps): ReactElement {
    const {header, renderBody, footer, accessory, topInset, isInitiallyExpanded, minBodyHeight, testID} = props;
    const styles = useStyles();
    const {height: screenHeight, bottomPadding} = useScreenMetrics();
    const [snapPoint, setSnapPoint] = useState<SnapPoint>(isInitiallyExpanded ? 'expanded' : 'medium');
    const [headerHeight, setHeaderHeight] = useState(0);
    const [footerHeight, setFooterHeight] = useState(0);

    const expanded = screenHeight - topInset;
    const mediumContentHeight = headerHeight + (minBodyHeight ?? DEFAULT_BODY_HEIGHT) + footerHeight;
    const medium = Math.min(Math.max(getMediumSheetHeight(screenHeight), mediumContentHeight), expanded);
    const collapsed = Math.min(headerHeight + bottomPadding, medium);
    const heights = {collapsed, medium, expanded};
    const snapHeight = heights[snapPoint];

    const visibleHeight = useSharedValue(snapHeight - ENTRANCE_DISTANCE);
    useEffect(() => visibleHeight.set(withSpring(snapHeight, SPRING)), [snapHeight, visibleHeight]);

    const panGesture = usePanGesture({
        testID,
        activeOffsetY: [-6, 6],
        onUpdate: event => {
            'worklet';
            visibleHeight.set(clamp(visibleHeight.get() - event.changeY, collapsed, expanded));
        },
        onDeactivate: event => {
            'worklet';
            const projectedHeight = visibleHeight.get() - event.velocityY * FLING_SECONDS;
            const distances = SNAP_POINTS.map(point => Math.abs(heights[point] - projectedHeight));
            const nearestPoint = SNAP_POINTS[distances.indexOf(Math.min(...distances))];
            visibleHeight.set(withSpring(heights[nearestPoint], SPRING));
            scheduleOnRN(setSnapPoint, nearestPoint);
        },
    });

    const sheetStyle = useAnimatedStyle(() => ({transform: [{translateY: expanded - visibleHeight.get()}]}));
    const bodyStyle = useAnimatedStyle(() => ({
        opacity: interpolate(visibleHeight.get() - collapsed, [0, BODY_FADE_DISTANCE], [0, 1], 'clamp'),
    }));
    const footerStyle = useAnimatedStyle(() => ({
        transform: [{translateY: interpolate(visibleHeight.get(), [collapsed, medium], [footerHeight, 0], 'clamp')}],
    }));

    const isExpanded = snapPoint === 'expanded';
    return (
        <View style={styles.overlay}>
            <Animated.View style={[styles.slider, sheetStyle]}>
                <View style={styles.accessory}>{snapHeight < expanded - ACCESSORY_HEIGHT && accessory}</View>
                <View style={[styles.sheet, {height: expanded}]}>
                    <GestureDetector gesture={panGesture}>
                        <View
                            onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
                            style={styles.header}>
                            <Touchable
                                label={isExpanded ? 'Collapse panel' : 'Expand panel'}
                                hitSlop={{top: 14, bottom: 14}}
                                onPress={() => setSnapPoint(isExpanded ? 'medium' : 'expanded')}
                                style={styles.handleArea}>
                                <View style={styles.handle} />
                            </Touchable>
                            {header}
                        </View>
                    </GestureDetector>
                    <Animated.View style={[styles.body, bodyStyle]}>
                        {renderBody(expanded - Math.max(snapHeight, medium) + footerHeight)}
                    </Animated.View>
                </View>
            </Animated.View>
            <Animated.View
                onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
                style={[styles.footer, {paddingBottom: bottomPadding}, footerStyle]}>
                {footer}
            </Animated.View>
        </View>
    );
}

const useStyles = createThemedStyles(colors => ({
    overlay: {...StyleSheet.absoluteFill, justifyContent: 'flex-end', overflow: 'hidden', pointerEvents: 'box-none'},
    slider: {pointerEvents: 'box-none'},
    accessory: {height: ACCESSORY_HEIGHT, alignItems: 'flex-end', paddingRight: SPACING.lg, pointerEvents: 'box-none'},
    sheet: {
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
        backgroundColor: colors.background,
        boxShadow: '0 -4px 20px rgba(36, 22, 15, 0.14)',
    },
    header: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm},
    handleArea: {alignSelf: 'center', width: 96, height: 20, alignItems: 'center', justifyContent: 'center'},
    handle: {width: 40, height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.textSecondary, opacity: 0.3},
    body: {flex: 1},
    footer: {
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: 0,
        gap: 6,
        paddingTop: 6,
        paddingHorizontal: SCREEN_MARGIN,
        backgroundColor: colors.background,
    },
}));
