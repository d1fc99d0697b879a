import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../hooks/useTheme';
import {RADIUS, SPACING} from '../styles/metrics';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

export interface Feature {
    icon: IconName;
    title: string;
    text: string;
}

/** An icon in a circle, beside a title and its explanation. */
export function FeatureRow({icon, title, text}: Feature): ReactElement {
    const styles = useStyles();
    return (
        <View accessible style={styles.row}>
            <View style={styles.icon}>
                <Icon name={icon} />
            </View>
            <View style={styles.text}>
                <AppText variant="rowTitle">{title}</AppText>
                <AppText variant="secondary" color="textSecondary">
                    {text}
                </AppText>
            </View>
        </View>
    );
}

const useStyles = createThemedStyles(colors => ({
    row: {flexDirection: 'row', gap: SPACING.md},
    icon: {
        width: 44,
        height: 44,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        backgroundColor: colors.accentContainer,
    },
    text: {flex: 1, gap: 2},
}));
