import {type ReactElement, type ReactNode, useLayoutEffect} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {useRecyclingState} from '@shopify/flash-list';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {createThemedStyles} from '../hooks/useTheme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const ACTION_WIDTH = 84;
const DELETE_DISTANCE = 180;

interface SwipeToDeleteProps {
    /** The list recycles rows, and a new `itemId` closes the row. */
    itemId: string;
    onDelete: () => void;
    children: ReactNode;
}

/** A short swipe to the left reveals Delete; a long one deletes at once. */
export function SwipeToDelete({itemId, onDelete, children}: SwipeToDeleteProps): ReactElement {
    const styles = useStyles();
    const [isOpen, setIsOpen] = useRecyclingState(false, [itemId]);
    const offset = useSharedValue(0);
    useLayoutEffect(() => offset.set(0), [itemId, offset]);

    function closeRow(): void {
        offset.set(withTiming(0));
        setIsOpen(false);
    }

    // The row is closed too, because Undo can put the same item back in this cell.
    function deleteRow(): void {
        closeRow();
        onDelete();
    }

    const panGesture = usePanGesture({
        testID: `swipe-${itemId}`,
        activeOffsetX: [-12, 12],
        failOffsetY: [-10, 10],
        onUpdate: event => {
            'worklet';
            offset.set(Math.min(0, offset.get() + event.changeX));
        },
        onDeactivate: event => {
            'worklet';
            const distance = event.canceled ? 0 : -offset.get();
            if (distance > DELETE_DISTANCE) {
                scheduleOnRN(deleteRow);
                return;
            }
            const shouldOpen = distance > ACTION_WIDTH / 2;
            offset.set(withTiming(shouldOpen ? -ACTION_WIDTH : 0));
            scheduleOnRN(setIsOpen, shouldOpen);
        },
    });
    const rowStyle = useAnimatedStyle(() => ({transform: [{translateX: offset.get()}]}));
    const actionStyle = useAnimatedStyle(() => ({opacity: offset.get() < 0 ? 1 : 0}));

    return (
        <View>
            <Animated.View aria-hidden={!isOpen} style={[styles.underlay, actionStyle]}>
                <Touchable label="Delete" feedback="fade" disabled={!isOpen} onPress={deleteRow} style={styles.action}>
                    <Icon name="trash-can-outline" color="onPrimary" />
                    <AppText variant="captionBold" color="onPrimary">
                        Delete
                    </AppText>
                </Touchable>
            </Animated.View>
            <GestureDetector gesture={panGesture}>
                <Animated.View style={[styles.row, rowStyle]}>
                    {children}
                    {isOpen && <Pressable aria-hidden onPress={closeRow} style={StyleSheet.absoluteFill} />}
                </Animated.View>
            </GestureDetector>
        </View>
    );
}

const useStyles = createThemedStyles(colors => ({
    underlay: {...StyleSheet.absoluteFill, alignItems: 'flex-end', backgroundColor: colors.primary},
    action: {flex: 1, width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 2},
    row: {backgroundColor: colors.surface},
}));
