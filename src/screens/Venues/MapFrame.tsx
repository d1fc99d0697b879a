import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {getMediumSheetHeight} from '../../components/BottomSheet';
import {IconButton} from '../../components/IconButton';
import {useServices} from '../../hooks/useScreenContext';
import {useScreenMetrics} from '../../hooks/useScreenMetrics';
import type {VenueMapProps} from '../../services/Services';
import {SPACING, TOUCH_TARGET_SIZE} from '../../styles/metrics';

/** The BottomSheet props that depend on the map behind it. */
export function useSheetPlacement(): {topInset: number; isInitiallyExpanded: boolean} {
    const {topInset} = useScreenMetrics();
    const {VenueMap} = useServices();
    return {topInset: topInset + TOUCH_TARGET_SIZE + 2 * SPACING.sm, isInitiallyExpanded: VenueMap === null};
}

interface MapFrameProps extends Omit<VenueMapProps, 'topInset' | 'bottomInset'> {
    onBack: () => void;
    centerControl?: ReactNode;
    trailingControl?: ReactNode;
    banner?: ReactNode;
}

/** The full-screen map and the controls that float at its top. */
export function MapFrame({onBack, centerControl, trailingControl, banner, ...mapProps}: MapFrameProps): ReactElement {
    const {VenueMap} = useServices();
    const {height, topInset} = useScreenMetrics();
    const controlsHeight = useSheetPlacement().topInset;
    return (
        <>
            {VenueMap && (
                <VenueMap topInset={controlsHeight} bottomInset={getMediumSheetHeight(height)} {...mapProps} />
            )}
            <View style={[styles.overlay, {top: topInset + SPACING.sm}]}>
                <View style={styles.controls}>
                    <IconButton icon="chevron-left" label="Back" variant="floating" onPress={onBack} />
                    {centerControl}
                    <View style={styles.trailingControl}>{trailingControl}</View>
                </View>
                {banner}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    overlay: {position: 'absolute', left: SPACING.lg, right: SPACING.lg, gap: SPACING.sm, pointerEvents: 'box-none'},
    controls: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: SPACING.sm,
        pointerEvents: 'box-none',
    },
    trailingControl: {width: TOUCH_TARGET_SIZE},
});
