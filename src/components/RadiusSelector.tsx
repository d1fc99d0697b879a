import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS_OPTIONS_KM} from '../entities/VenueSearch';
import {SPACING} from '../styles/metrics';
import {OptionChip} from './Chip';

interface RadiusSelectorProps {
    radiusKm: number;
    onSelect: (radiusKm: number) => void;
    isLocked?: boolean;
}

export function RadiusSelector({radiusKm, onSelect, isLocked}: RadiusSelectorProps): ReactElement {
    return (
        <View role="radiogroup" aria-label="Radius" style={styles.row}>
            {RADIUS_OPTIONS_KM.map(optionKm => (
                <OptionChip
                    key={optionKm}
                    text={`${optionKm} km`}
                    isSelected={optionKm === radiusKm}
                    isLocked={isLocked && optionKm !== radiusKm}
                    onPress={() => onSelect(optionKm)}
                    style={styles.option}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
    option: {flexGrow: 1, paddingHorizontal: SPACING.sm},
});
