import type {ReactElement, ReactNode} from 'react';
import {ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {useScreenMetrics} from '../hooks/useScreenMetrics';
import {useColors} from '../hooks/useTheme';
import type {ColorName} from '../styles/colors';
import {BUTTON_HEIGHT, RADIUS, SPACING, TOUCH_TARGET_SIZE} from '../styles/metrics';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const VARIANTS = {
    primary: {background: 'primary', content: 'onPrimary'},
    secondary: {background: 'secondary', content: 'onPrimary'},
    muted: {background: 'surfaceMuted', content: 'text'},
    onBrand: {background: 'onBrand', content: 'brandSecondary'},
    text: {background: null, content: 'textSecondary'},
    disabled: {background: 'surfaceMuted', content: 'textSecondary'},
} satisfies Record<string, {background: ColorName | null; content: ColorName}>;

interface ButtonProps {
    label: string;
    onPress: () => void;
    variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
    icon?: IconName;
    iconColor?: ColorName;
    trailingIcon?: IconName;
    isDisabled?: boolean;
    isBusy?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
    const {label, onPress, variant = 'primary', icon, iconColor, trailingIcon, isDisabled, isBusy, style} = props;
    const colors = useColors();
    const {isShort} = useScreenMetrics();
    const {background, content} = VARIANTS[isDisabled && variant !== 'text' ? 'disabled' : variant];
    return (
        <Touchable
            label={label}
            onPress={onPress}
            disabled={isDisabled || isBusy}
            aria-busy={isBusy}
            feedback={background ? 'scale' : 'fade'}
            style={[
                styles.button,
                (isShort || !background) && styles.compact,
                background && {backgroundColor: colors[background]},
                style,
            ]}>
            {isBusy && <ActivityIndicator color={colors[content]} aria-hidden />}
            {icon && !isBusy && <Icon name={icon} size={20} color={iconColor ?? content} />}
            <AppText variant="rowTitle" color={content} align="center" style={styles.label}>
                {label}
            </AppText>
            {trailingIcon && <Icon name={trailingIcon} size={20} color={content} />}
        </Touchable>
    );
}

/** Buttons side by side, which wrap when they do not fit. */
export function ButtonRow({children}: {children: ReactNode}): ReactElement {
    return <View style={styles.row}>{children}</View>;
}

export function RowButton(props: Omit<ButtonProps, 'style'>): ReactElement {
    const {isNarrow} = useScreenMetrics();
    return <Button {...props} icon={isNarrow ? undefined : props.icon} style={styles.rowButton} />;
}

const styles = StyleSheet.create({
    button: {
        minHeight: BUTTON_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.xxl,
        paddingVertical: SPACING.xs,
        borderRadius: RADIUS.sheet,
    },
    compact: {minHeight: TOUCH_TARGET_SIZE},
    label: {flexShrink: 1},
    row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
    rowButton: {flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.sm},
});
