import {type ReactElement, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {countWins, type PickOwner} from '../../entities/couple';
import type {Decision} from '../../entities/Decision';
import {getPartnerLabel} from '../../entities/Preferences';
import {usePreferences} from '../../hooks/usePreferences';
import {useScreenMetrics} from '../../hooks/useScreenMetrics';
import {useColors} from '../../hooks/useTheme';
import {OWNER_COLORS} from '../../styles/colors';
import {RADIUS, SPACING} from '../../styles/metrics';
import {formatCount, formatQuantity} from '../../utils/formatNumber';

const OWNERS: readonly PickOwner[] = ['a', 'b', 'both'];
const CHART_SIZE = 92;
const STROKE_WIDTH = 14;
const RING_RADIUS = (CHART_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

/** Whose picks won the couple decisions. Renders nothing when there are none. */
export function WinsChart({decisions}: {decisions: readonly Decision[]}): ReactElement | null {
    const colors = useColors();
    const preferences = usePreferences();
    const {isLargeText} = useScreenMetrics();
    const winCounts = useMemo(() => countWins(decisions), [decisions]);
    const sumWins = (owners: readonly PickOwner[]): number => owners.reduce((sum, owner) => sum + winCounts[owner], 0);
    const totalCount = sumWins(OWNERS);
    if (totalCount === 0) {
        return null;
    }
    return (
        <Card style={[styles.card, !isLargeText && styles.rowCard]}>
            <View aria-hidden style={styles.chart}>
                <Svg width={CHART_SIZE} height={CHART_SIZE} style={StyleSheet.absoluteFill}>
                    {OWNERS.map((owner, index) => (
                        <Circle
                            key={owner}
                            r={RING_RADIUS}
                            fill="none"
                            stroke={colors[OWNER_COLORS[owner]]}
                            strokeWidth={STROKE_WIDTH}
                            strokeDasharray={[(CIRCUMFERENCE * winCounts[owner]) / totalCount, CIRCUMFERENCE]}
                            transform={`translate(${CHART_SIZE / 2} ${CHART_SIZE / 2}) rotate(${(360 * sumWins(OWNERS.slice(0, index))) / totalCount - 90})`}
                        />
                    ))}
                </Svg>
                <Icon name="heart-multiple" size={26} color="textSecondary" />
            </View>
            <View style={[styles.legend, !isLargeText && styles.rowLegend]}>
                <AppText variant="rowTitle" role="heading">
                    Whose picks won
                </AppText>
                {OWNERS.map(owner => {
                    const label = owner === 'both' ? 'Both of you' : getPartnerLabel(preferences, owner);
                    return (
                        <View
                            key={owner}
                            accessible
                            aria-label={`${label}, ${formatQuantity(winCounts[owner], 'win')}`}
                            style={styles.entry}>
                            <View style={[styles.swatch, {backgroundColor: colors[OWNER_COLORS[owner]]}]} />
                            <AppText variant="secondary" style={styles.label}>
                                {label}
                            </AppText>
                            <AppText variant="secondaryBold">{formatCount(winCounts[owner])}</AppText>
                        </View>
                    );
                })}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {
        alignItems: 'center',
        gap: SPACING.lg,
        marginTop: SPACING.sm,
        padding: SPACING.lg,
    },
    rowCard: {flexDirection: 'row'},
    chart: {width: CHART_SIZE, height: CHART_SIZE, alignItems: 'center', justifyContent: 'center'},
    legend: {alignSelf: 'stretch', gap: SPACING.xs},
    rowLegend: {flex: 1},
    entry: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
    swatch: {width: 10, height: 10, borderRadius: RADIUS.pill},
    label: {flex: 1},
});
