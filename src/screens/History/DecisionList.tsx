import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Section} from '../../components/Section';
import type {Decision} from '../../entities/Decision';
import {useNow} from '../../hooks/useNow';
import {useScreenMetrics} from '../../hooks/useScreenMetrics';
import {SCREEN_MARGIN, SPACING} from '../../styles/metrics';
import {formatMonthHeading} from '../../utils/formatDate';
import {DecisionRow} from './DecisionRow';
import {createHistoryItems} from './historyItems';
import {WinsChart} from './WinsChart';

interface DecisionListProps {
    decisions: readonly Decision[];
    onDelete: (decision: Decision) => void;
}

export function DecisionList({decisions, onDelete}: DecisionListProps): ReactElement {
    const now = useNow();
    const {bottomPadding} = useScreenMetrics();
    const items = useMemo(() => createHistoryItems(decisions), [decisions]);
    return (
        <FlashList
            data={items}
            keyExtractor={item => item.key}
            getItemType={item => item.type}
            ListHeaderComponent={<WinsChart decisions={decisions} />}
            maintainVisibleContentPosition={{disabled: true}}
            contentContainerStyle={{paddingHorizontal: SCREEN_MARGIN, paddingBottom: bottomPadding + SPACING.lg}}
            renderItem={({item}) =>
                item.type === 'month' ? (
                    <View style={styles.month}>
                        <Section title={formatMonthHeading(item.time, now)} />
                    </View>
                ) : (
                    <DecisionRow
                        decision={item.decision}
                        isFirstOfMonth={item.isFirstOfMonth}
                        isLastOfMonth={item.isLastOfMonth}
                        onDelete={() => onDelete(item.decision)}
                    />
                )
            }
        />
    );
}

const styles = StyleSheet.create({
    month: {paddingTop: SPACING.xl, paddingBottom: SPACING.sm},
});
