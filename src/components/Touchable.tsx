import type {ReactElement} from 'react';
import {Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
    /** What a screen reader says. */
    label: string;
    /** `scale` suits shapes that stand alone; `fade` suits rows and text. */
    feedback?: 'scale' | 'fade';
    style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, and visible feedback while pressed. */
export function Touchable({label, feedback = 'scale', style, ...props}: TouchableProps): ReactElement {
    return (
        <Pressable
            role="button"
            aria-label={label}
            style={({pressed}) => [style, pressed && styles[feedback]]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    scale: {opacity: 0.92, transform: [{scale: 0.97}]},
    fade: {opacity: 0.55},
});
