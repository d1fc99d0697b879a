import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';
import {useColors} from '../hooks/useTheme';
import type {ColorName} from '../styles/colors';
import {getMaxFontScale, TEXT_STYLES, type TextVariant} from '../styles/typography';

interface AppTextProps extends TextProps {
    variant?: TextVariant;
    color?: ColorName;
    align?: 'center' | 'right';
}

export function AppText({variant = 'body', color = 'text', align, style, ...props}: AppTextProps): ReactElement {
    const colors = useColors();
    return (
        <Text
            maxFontSizeMultiplier={getMaxFontScale(TEXT_STYLES[variant].fontSize)}
            style={[TEXT_STYLES[variant], {color: colors[color], textAlign: align}, style]}
            {...props}
        />
    );
}
