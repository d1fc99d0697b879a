import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {useColors} from '../hooks/useTheme';
import type {MapPin} from '../services/Services';
import {AppText} from './AppText';
import {Icon} from './Icon';

const PIN_PATH = 'M18 41C10 33 2 27 2 18a16 16 0 0 1 32 0c0 9-8 15-16 23Z';
export const USER_DOT_SIZE = 52;

// Venues that rank lower are dots, which keeps a dense map readable.
const MAX_NUMBERED_RANK = 10;

/** `anchorY` is the point that marks the venue, as a fraction of the height. */
interface PinGeometry {
    width: number;
    height: number;
    anchorY: number;
}

function isDot({rank, isSelected}: MapPin): boolean {
    return !isSelected && rank !== null && rank > MAX_NUMBERED_RANK;
}

export function getPinGeometry(pin: MapPin): PinGeometry {
    if (isDot(pin)) {
        return {width: 32, height: 32, anchorY: 0.5};
    }
    return pin.isSelected ? {width: 48, height: 57, anchorY: 1} : {width: 36, height: 43, anchorY: 1};
}

/** The selected pin is on top, then the others by rank. */
export function getPinZIndex({rank, isSelected}: MapPin): number {
    return Math.max(1, MAX_NUMBERED_RANK + 2 - (isSelected ? 0 : (rank ?? 0)));
}

export function VenuePin({pin}: {pin: MapPin}): ReactElement {
    const colors = useColors();
    const {width, height} = getPinGeometry(pin);
    if (isDot(pin)) {
        return (
            <Svg width={width} height={height}>
                <Circle
                    cx={width / 2}
                    cy={height / 2}
                    r={7}
                    fill={colors.primary}
                    stroke={colors.surface}
                    strokeWidth={2}
                />
            </Svg>
        );
    }
    const contentColor = pin.isSelected ? 'background' : 'onPrimary';
    return (
        <View collapsable={false} style={{width, height}}>
            <Svg width={width} height={height} viewBox="0 0 36 43">
                <Path
                    d={PIN_PATH}
                    fill={pin.isSelected ? colors.text : colors.primary}
                    stroke={colors.surface}
                    strokeWidth={2}
                    strokeLinejoin="round"
                />
            </Svg>
            <View style={[styles.content, {width, height: width}]}>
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
