import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../hooks/useTheme';
import {RADIUS, SPACING} from '../styles/metrics';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

export function Badge({text, icon}: {text: string; icon?: IconName}): ReactElement {
    return (
        <View style={useStyles().badge}>
            {icon && <Icon name={icon} size={11} color="onAccent" />}
            <AppText variant="captionBold" color="onAccent">
                {text}
            </AppText>
        </View>
    );
}

const useStyles = createThemedStyles(colors => ({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 3,
        paddingHorizontal: SPACING.sm,
        paddingVertical: 2,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.accent,
    },
}));
