import {useWindowDimensions} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../styles/metrics';

const LARGE_FONT_SCALE = 1.3;
const SHORT_SCREEN_HEIGHT = 640;
const NARROW_SCREEN_WIDTH = 360;

export interface ScreenMetrics {
    height: number;
    topInset: number;
    /** The space to leave under the lowest control. */
    bottomPadding: number;
    isLargeText: boolean;
    isShort: boolean;
    isNarrow: boolean;
}

export function useScreenMetrics(): ScreenMetrics {
    const {width, height} = useSafeAreaFrame();
    const insets = useSafeAreaInsets();
    const {fontScale} = useWindowDimensions();
    return {
        height,
        topInset: insets.top,
        bottomPadding: Math.max(insets.bottom, SPACING.md),
        isLargeText: fontScale > LARGE_FONT_SCALE,
        isShort: height < SHORT_SCREEN_HEIGHT,
        isNarrow: width < NARROW_SCREEN_WIDTH,
    };
}
