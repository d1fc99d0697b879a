import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useScreenMetrics} from '../hooks/useScreenMetrics';
import {createThemedStyles} from '../hooks/useTheme';
import {FLOATING_SHADOW, RADIUS, SPACING, TOUCH_TARGET_SIZE} from '../styles/metrics';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface BannerProps {
    icon: IconName;
    title: string;
    subtitle?: string;
    /** Makes the whole banner a button, marked by `actionText` or else by a chevron. */
    onPress?: () => void;
    actionText?: string;
    isFloating?: boolean;
}

/** The amber strip for warnings and hints. */
export function Banner({icon, title, subtitle, onPress, actionText, isFloating}: BannerProps): ReactElement {
    const styles = useStyles();
    const {isLargeText} = useScreenMetrics();
    const style = [styles.banner, isFloating && styles.floating];
    const content = (
        <>
            <Icon name={icon} />
            <View style={styles.text}>
                <AppText variant="secondaryBold">{title}</AppText>
                {subtitle !== undefined && (
                    <AppText variant="secondary" color="textSecondary">
                        {subtitle}
                    </AppText>
                )}
            </View>
        </>
    );
    if (!onPress) {
        return (
            <View accessible style={style}>
                {content}
            </View>
        );
    }
    return (
        <Touchable label={[title, subtitle, actionText].filter(Boolean).join('. ')} onPress={onPress} style={style}>
            {content}
            {actionText && !isLargeText ? (
                <View style={styles.action}>
                    <AppText variant="secondaryBold" color="background">
                        {actionText}
                    </AppText>
                </View>
            ) : (
                <Icon name="chevron-right" size={20} />
            )}
        </Touchable>
    );
}

const useStyles = createThemedStyles(colors => ({
    banner: {
        minHeight: TOUCH_TARGET_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingHorizontal: 14,
        paddingVertical: 10,
        borderRadius: RADIUS.card,
        backgroundColor: colors.accentContainer,
    },
    floating: {boxShadow: FLOATING_SHADOW},
    text: {flex: 1},
    action: {
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.sm,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.text,
    },
}));
