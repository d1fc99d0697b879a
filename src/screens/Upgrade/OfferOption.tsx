import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import type {Offer} from '../../entities/Offer';
import {useScreenMetrics} from '../../hooks/useScreenMetrics';
import {createThemedStyles} from '../../hooks/useTheme';
import {RADIUS, SPACING} from '../../styles/metrics';

export const OFFER_HEIGHT = 64;
export const PERIOD_TEXTS = {weekly: {name: 'Weekly', unit: 'week'}, yearly: {name: 'Yearly', unit: 'year'}};

interface OfferOptionProps {
    offer: Offer;
    isSelected: boolean;
    isBestValue: boolean;
    isDisabled: boolean;
    onPress: () => void;
}

export function OfferOption({offer, isSelected, isBestValue, isDisabled, onPress}: OfferOptionProps): ReactElement {
    const styles = useStyles();
    const {isLargeText} = useScreenMetrics();
    const {name, unit} = PERIOD_TEXTS[offer.period];
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            label={`${name}, ${offer.priceText} per ${unit}${isBestValue ? ', best value' : ''}`}
            disabled={isDisabled}
            onPress={onPress}
            style={[styles.option, isSelected && styles.selectedOption]}>
            <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                size={24}
                color={isSelected ? 'primary' : 'textSecondary'}
            />
            <View style={[styles.content, !isLargeText && styles.inlineContent]}>
                <View style={styles.name}>
                    <AppText variant="rowTitle">{name}</AppText>
                    {isBestValue && <Badge text="Best value" />}
                </View>
                <View style={!isLargeText && styles.inlinePrice}>
                    <AppText variant="rowTitle">{offer.priceText}</AppText>
                    <AppText variant="caption" color="textSecondary">
                        per {unit}
                    </AppText>
                </View>
            </View>
        </Touchable>
    );
}

const useStyles = createThemedStyles(colors => ({
    option: {
        minHeight: OFFER_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.sm,
        borderWidth: 2,
        borderColor: colors.border,
        borderRadius: RADIUS.card,
        backgroundColor: colors.surface,
    },
    selectedOption: {borderColor: colors.primary, backgroundColor: colors.primaryContainer},
    content: {flex: 1},
    inlineContent: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm},
    name: {flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm},
    inlinePrice: {alignItems: 'flex-end'},
}));
