import type {ReactElement, ReactNode} from 'react';
import {type PressableProps, StyleSheet, View} from 'react-native';
import {useScreenMetrics} from '../hooks/useScreenMetrics';
import type {ColorName} from '../styles/colors';
import {ROW_HEIGHT, SPACING} from '../styles/metrics';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-expanded' | 'disabled'> {
    title: string;
    titleColor?: ColorName;
    isTitleBold?: boolean;
    subtitle?: string;
    /** What a screen reader says for a row with `onPress`. Defaults to the title and the subtitle. */
    label?: string;
    icon?: IconName;
    leading?: ReactNode;
    trailing?: ReactNode;
    trailingIcon?: IconName;
    onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactElement {
    const {title, titleColor, isTitleBold, subtitle, label, icon, leading, trailing, trailingIcon, ...pressProps} =
        props;
    const {isLargeText} = useScreenMetrics();
    const content = (
        <>
            {icon && !isLargeText && <Icon name={icon} color="textSecondary" />}
            {leading}
            <View style={styles.text}>
                <AppText variant={isTitleBold ? 'rowTitle' : 'body'} color={titleColor}>
                    {title}
                </AppText>
                {subtitle !== undefined && (
                    <AppText variant="secondary" color="textSecondary" numberOfLines={3}>
                        {subtitle}
                    </AppText>
                )}
            </View>
            {trailing}
            {trailingIcon && <Icon name={trailingIcon} size={20} color="textSecondary" />}
        </>
    );
    if (!pressProps.onPress) {
        return <View style={styles.row}>{content}</View>;
    }
    return (
        <Touchable
            label={label ?? (subtitle ? `${title}, ${subtitle}` : title)}
            feedback="fade"
            style={styles.row}
            {...pressProps}>
            {content}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: ROW_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.xs,
    },
    text: {flex: 1, paddingVertical: SPACING.sm},
});
