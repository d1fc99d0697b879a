import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {useColors} from '../hooks/useTheme';
import type {MapPin} from '../services/Services';
import {AppText} from './AppText';
import {Icon} from './Icon';

const PIN_PATH = 'M18 41C10 33 2 27 2 18a16 16 0 0 1 32 0c0 9-8 15-16 23Z';
export const USER_DOT_SIZE = 52;

export function getPinSize({isSelected}: MapPin): {width: number; height: number} {
    return isSelected ? {width: 48, height: 57} : {width: 36, height: 43};
}

/** The tip of the pin is at the middle of its bottom edge. */
export function VenuePin({pin}: {pin: MapPin}): ReactElement {
    const colors = useColors();
    const size = getPinSize(pin);
    const contentColor = pin.isSelected ? 'background' : 'onPrimary';
    return (
        <View collapsable={false} style={size}>
            <Svg {...size} viewBox="0 0 36 43">
                <Path
                    d={PIN_PATH}
                    fill={pin.isSelected ? colors.text : colors.primary}
                    stroke={colors.surface}
                    strokeWidth={2}
                    strokeLinejoin="round"
                />
            </Svg>
            <View style={[styles.content, {width: size.width, height: size.width}]}>
                {pin.rank === null ? (
                    <Icon name="silverware-fork-knife" size={20} color={contentColor} />
                ) : (
                    <AppText
                        variant={pin.isSelected ? 'rowTitle' : 'secondaryBold'}
                        color={contentColor}
                        allowFontScaling={false}>
                        {pin.rank}
                    </AppText>
                )}
            </View>
        </View>
    );
}

export function UserDot(): ReactElement {
    const colors = useColors();
    return (
        <Svg width={USER_DOT_SIZE} height={USER_DOT_SIZE} viewBox="-26 -26 52 52">
            <Circle r={26} fill={colors.userPosition} opacity={0.2} />
            <Circle r={8} fill={colors.userPosition} stroke={colors.onBrand} strokeWidth={3} />
        </Svg>
    );
}

const styles = StyleSheet.create({
    content: {position: 'absolute', alignItems: 'center', justifyContent: 'center'},
});
