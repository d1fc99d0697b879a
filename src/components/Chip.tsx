import type {ReactElement} from 'react';
import type {PressableProps, StyleProp, ViewStyle} from 'react-native';
import {createThemedStyles} from '../hooks/useTheme';
import {FLOATING_SHADOW, RADIUS, SPACING, TOUCH_TARGET_SIZE} from '../styles/metrics';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const CHIP_HEIGHT = 36;

interface ChipProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-expanded'> {
    text: string;
    /** Defaults to `text`. */
    label?: string;
    onPress: () => void;
    variant?: 'muted' | 'filled' | 'floating';
    icon?: IconName;
    trailingIcon?: IconName;
    style?: StyleProp<ViewStyle>;
}

export function Chip({text, label, variant = 'muted', icon, trailingIcon, style, ...props}: ChipProps): ReactElement {
    const styles = useStyles();
    const color = variant === 'filled' ? 'background' : 'text';
    return (
        <Touchable
            label={label ?? text}
            hitSlop={(TOUCH_TARGET_SIZE - CHIP_HEIGHT) / 2}
            style={[styles.chip, styles[variant], style]}
            {...props}>
            {icon && <Icon name={icon} size={variant === 'floating' ? 19 : 14} color={color} />}
            <AppText variant="secondaryBold" color={color} align="center" style={styles.text}>
                {text}
            </AppText>
            {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
        </Touchable>
    );
}

interface OptionChipProps extends Pick<ChipProps, 'text' | 'onPress' | 'style'> {
    isSelected: boolean;
    /** A locked option needs a subscription, and its `onPress` leads to Upgrade. */
    isLocked?: boolean;
}

/** One option of a radio group. */
export function OptionChip({text, isSelected, isLocked, ...props}: OptionChipProps): ReactElement {
    return (
        <Chip
            text={text}
            label={isLocked ? `${text}, locked` : text}
            role="radio"
            aria-checked={isSelected}
            variant={isSelected ? 'filled' : 'muted'}
            icon={isLocked ? 'lock' : undefined}
            {...props}
        />
    );
}

const useStyles = createThemedStyles(colors => ({
    chip: {
        minHeight: CHIP_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.xs,
        paddingHorizontal: SPACING.md,
        borderRadius: RADIUS.sheet,
    },
    muted: {backgroundColor: colors.surfaceMuted},
    filled: {backgroundColor: colors.text},
    floating: {
        minHeight: 44,
        flexShrink: 1,
        gap: 6,
        paddingHorizontal: SPACING.lg,
        backgroundColor: colors.surface,
        borderWidth: 1,
        borderColor: colors.border,
        boxShadow: FLOATING_SHADOW,
    },
    text: {flexShrink: 1},
}));
