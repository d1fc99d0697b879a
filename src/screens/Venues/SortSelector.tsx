import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {OptionChip} from '../../components/Chip';
import {SORT_ORDERS, type SortOrder} from '../../entities/ranking';
import {useIsSubscribed} from '../../hooks/useIsSubscribed';
import {usePreferences, useUpdatePreferences} from '../../hooks/usePreferences';
import {useNavigation} from '../../hooks/useScreenContext';
import {SPACING} from '../../styles/metrics';

const LABELS: Record<SortOrder, string> = {distance: 'Distance', rating: 'Rating', reviews: 'Reviews'};

export function SortSelector(): ReactElement {
    const navigation = useNavigation();
    const isSubscribed = useIsSubscribed();
    const currentOrder = usePreferences().sortOrder;
    const updatePreferences = useUpdatePreferences();

    function selectOrder(sortOrder: SortOrder): void {
        if (isSubscribed) {
            updatePreferences(preferences => ({...preferences, sortOrder}));
        } else if (sortOrder !== currentOrder) {
            navigation.showModal({name: 'Upgrade/Offers'});
        }
    }

    return (
        <View role="radiogroup" aria-label="Sort by" style={styles.row}>
            {SORT_ORDERS.map(sortOrder => (
                <OptionChip
                    key={sortOrder}
                    text={LABELS[sortOrder]}
                    isSelected={sortOrder === currentOrder}
                    isLocked={!isSubscribed && sortOrder !== currentOrder}
                    onPress={() => selectOrder(sortOrder)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, rowGap: SPACING.sm},
});
