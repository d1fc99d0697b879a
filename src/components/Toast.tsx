import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {createThemedStyles} from '../hooks/useTheme';
import type {Notice} from '../services/stores/NoticeStore';
import {FLOATING_SHADOW, RADIUS, ROW_HEIGHT, SPACING, TOUCH_TARGET_SIZE} from '../styles/metrics';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Touchable} from './Touchable';

interface ToastProps {
    notice: Notice;
    onDismiss: () => void;
    /** Sets `top` or `bottom`. */
    style: StyleProp<ViewStyle>;
}

export function Toast({notice: {message, action}, onDismiss, style}: ToastProps): ReactElement {
    const styles = useStyles();
    return (
        <Animated.View entering={FadeIn} role="alert" style={[styles.toast, style]}>
            <AppText variant="secondary" color="background" style={styles.message}>
                {message}
            </AppText>
            {action && (
                <Touchable
                    label={action.label}
                    feedback="fade"
                    style={styles.action}
                    onPress={() => {
                        onDismiss();
                        action.onPress();
                    }}>
                    <AppText variant="rowTitle" color="background">
                        {action.label}
                    </AppText>
                </Touchable>
            )}
            <IconButton icon="close" label="Dismiss" color="background" onPress={onDismiss} />
        </Animated.View>
    );
}

const useStyles = createThemedStyles(colors => ({
    toast: {
        position: 'absolute',
        left: SPACING.md,
        right: SPACING.md,
        minHeight: ROW_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: SPACING.lg,
        paddingRight: SPACING.xs,
        borderRadius: RADIUS.card,
        backgroundColor: colors.text,
        boxShadow: FLOATING_SHADOW,
    },
    message: {flex: 1, paddingVertical: SPACING.md},
    action: {minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.md},
}));
