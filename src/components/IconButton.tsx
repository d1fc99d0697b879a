import type {ReactElement} from 'react';
import {createThemedStyles} from '../hooks/useTheme';
import type {ColorName} from '../styles/colors';
import {FLOATING_SHADOW, RADIUS, TOUCH_TARGET_SIZE} from '../styles/metrics';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
    icon: IconName;
    label: string;
    onPress: () => void;
    variant?: 'plain' | 'outlined' | 'muted' | 'floating';
    color?: ColorName;
}

export function IconButton({icon, label, onPress, variant = 'plain', color}: IconButtonProps): ReactElement {
    const styles = useStyles();
    return (
        <Touchable
            label={label}
            onPress={onPress}
            feedback={variant === 'plain' ? 'fade' : 'scale'}
            style={[styles.button, styles[variant]]}>
            <Icon name={icon} size={24} color={color} />
        </Touchable>
    );
}

const useStyles = createThemedStyles(colors => ({
    button: {
        width: TOUCH_TARGET_SIZE,
        height: TOUCH_TARGET_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
    },
    plain: {},
    outlined: {backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border},
    muted: {backgroundColor: colors.surfaceMuted},
    floating: {backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border, boxShadow: FLOATING_SHADOW},
}));
