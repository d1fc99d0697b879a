import {type ReactElement, useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withSpring} from 'react-native-reanimated';
import Svg, {Rect} from 'react-native-svg';
import {useColors} from '../hooks/useTheme';

const PIECE_COUNT = 14;
const PIECE_COLORS = ['accent', 'secondary', 'primary'] as const;

/** A ring of confetti that bursts outwards once, filling its parent. */
export function Confetti(): ReactElement {
    const colors = useColors();
    const scale = useSharedValue(0.4);
    useEffect(() => scale.set(withSpring(1, {duration: 700, dampingRatio: 0.55})), [scale]);
    const burstStyle = useAnimatedStyle(() => ({
        transform: [{scale: scale.get()}, {rotate: `${scale.get() * 40}deg`}],
    }));
    return (
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, burstStyle]}>
            <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
                {Array.from({length: PIECE_COUNT}, (_, index) => {
                    const angle = (index * 360) / PIECE_COUNT + (index % 4) * 4;
                    const distance = 43 + (index % 3) * 1.5;
                    return (
                        <Rect
                            key={index}
                            width={2.3}
                            height={index % 2 === 0 ? 4.4 : 2.3}
                            rx={1.15}
                            fill={colors[PIECE_COLORS[index % PIECE_COLORS.length]]}
                            transform={`rotate(${angle}) translate(0 ${distance}) rotate(${(index % 5) * 12 - 24})`}
                        />
                    );
                })}
            </Svg>
        </Animated.View>
    );
}
