import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {CuisineImage} from '../../components/CuisineImage';
import {useScreenMetrics} from '../../hooks/useScreenMetrics';

const MAX_PLATE_COUNT = 3;

/** The plates of a short list, or the length of a longer one. */
export function CuisineSummary({cuisineIds}: {cuisineIds: readonly string[]}): ReactElement {
    const {isLargeText, isNarrow} = useScreenMetrics();
    if (cuisineIds.length === 0 || cuisineIds.length > MAX_PLATE_COUNT || isLargeText || isNarrow) {
        return <AppText color="textSecondary">{cuisineIds.length}</AppText>;
    }
    return (
        <View style={styles.plates}>
            {cuisineIds.map(cuisineId => (
                <CuisineImage key={cuisineId} cuisineId={cuisineId} size={30} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    plates: {flexDirection: 'row'},
});
