import type {ReactElement} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';
import {createThemedStyles, useColors} from '../hooks/useTheme';
import {RADIUS, SPACING, TOUCH_TARGET_SIZE} from '../styles/metrics';
import {TEXT_STYLES} from '../styles/typography';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
    label: string;
    icon: IconName;
    value: string;
    onChangeText: (text: string) => void;
}

export function TextField({label, icon, ...props}: TextFieldProps): ReactElement {
    const styles = useStyles();
    const colors = useColors();
    return (
        <View style={styles.field}>
            <Icon name={icon} color="textSecondary" />
            <TextInput
                aria-label={label}
                placeholder={label}
                placeholderTextColor={colors.textSecondary}
                autoCorrect={false}
                maxFontSizeMultiplier={2}
                style={styles.input}
                {...props}
            />
            {props.value !== '' && (
                <IconButton
                    icon="close-circle"
                    label="Clear"
                    color="textSecondary"
                    onPress={() => props.onChangeText('')}
                />
            )}
        </View>
    );
}

const useStyles = createThemedStyles(colors => ({
    field: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        paddingLeft: SPACING.lg,
        borderRadius: RADIUS.sheet,
        backgroundColor: colors.surfaceMuted,
    },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: TOUCH_TARGET_SIZE,
        padding: 0,
        fontSize: TEXT_STYLES.body.fontSize,
        color: colors.text,
    },
}));
