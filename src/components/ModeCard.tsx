import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {BuiltInCuisineId} from '../entities/Cuisine';
import {useScreenMetrics} from '../hooks/useScreenMetrics';
import {useColors} from '../hooks/useTheme';
import type {ColorName} from '../styles/colors';
import {RADIUS, SPACING} from '../styles/metrics';
import {AppText} from './AppText';
import {CuisineImage} from './CuisineImage';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const COMPACT_ART_SCALE = 0.58;
const TALL_ART_SCALE = 1.2;

/** A plate that decorates the card, positioned from its top right corner. */
export interface CardPlate {
    cuisineId: BuiltInCuisineId;
    size: number;
    top: number;
    right: number;
}

interface ModeCardProps {
    title: string;
    subtitle: string;
    icon: IconName;
    color: ColorName;
    plates: readonly CardPlate[];
    /** Enlarges the plates, for a card that has grown into free space. */
    isTall: boolean;
    onPress: () => void;
}

/** One of Home's two large buttons. */
export function ModeCard({title, subtitle, icon, color, plates, isTall, onPress}: ModeCardProps): ReactElement {
    const colors = useColors();
    const {isShort, isNarrow, isLargeText} = useScreenMetrics();
    const artScale =
        (isShort || isNarrow || isLargeText ? COMPACT_ART_SCALE : 1) * (isTall && !isLargeText ? TALL_ART_SCALE : 1);
    return (
        <Touchable
            label={title}
            accessibilityHint={subtitle}
            onPress={onPress}
            style={[styles.card, isShort && styles.shortCard, {backgroundColor: colors[color]}]}>
            {plates.map(({cuisineId, size, top, right}) => (
                <View key={cuisineId} style={[styles.plate, {top: top * artScale, right: right * artScale}]}>
                    <CuisineImage cuisineId={cuisineId} size={size * artScale} />
                </View>
            ))}
            <View style={isLargeText && styles.artClearance}>
                <Icon name={icon} size={isShort ? 26 : 32} color="onBrand" />
            </View>
            <View>
                <AppText variant="title" color="onBrand" style={styles.title}>
                    {title}
                </AppText>
                <AppText color="onBrand">{subtitle}</AppText>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: {
        flexGrow: 1,
        minHeight: 164,
        justifyContent: 'space-between',
        padding: SPACING.xl,
        borderRadius: RADIUS.sheet,
        overflow: 'hidden',
    },
    shortCard: {minHeight: 124, paddingVertical: SPACING.lg},
    plate: {position: 'absolute'},
    artClearance: {minHeight: 72},
    title: {fontSize: 25, lineHeight: 31},
});
