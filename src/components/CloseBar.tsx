import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useScreenMetrics} from '../hooks/useScreenMetrics';
import type {ColorName} from '../styles/colors';
import {SPACING} from '../styles/metrics';
import {IconButton} from './IconButton';

/** The top of a full-screen cover, which has no native top bar. */
export function CloseBar({color, onClose}: {color?: ColorName; onClose: () => void}): ReactElement {
    const {topInset} = useScreenMetrics();
    return (
        <View style={{paddingTop: topInset, paddingLeft: SPACING.xs}}>
            <IconButton icon="close" label="Close" color={color} onPress={onClose} />
        </View>
    );
}
