import {
    MaterialDesignIcons,
    type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactElement} from 'react';
import {useColors} from '../hooks/useTheme';
import type {ColorName} from '../styles/colors';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
}

/** Decorative: the control around it carries the label. */
export function Icon({name, size = 22, color = 'text'}: IconProps): ReactElement {
    return <MaterialDesignIcons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
