import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import type {CuisineOdds} from '../../entities/couple';
import {useScreenMetrics} from '../../hooks/useScreenMetrics';
import {createThemedStyles, useColors} from '../../hooks/useTheme';
import {OWNER_COLORS} from '../../styles/colors';
import {RADIUS, SPACING} from '../../styles/metrics';

export function OddsCard({odds, resultId}: {odds: readonly CuisineOdds[]; resultId: string}): ReactElement {
    const styles = useStyles();
    const colors = useColors();
    const {isLargeText} = useScreenMetrics();
    return (
        <Card style={styles.card}>
            <AppText variant="secondaryBold" role="heading">
                The odds
            </AppText>
            {odds.map(({cuisine, owner, probability}) => {
                const percentage = `${Math.round(probability * 100)}%` as const;
                const variant = cuisine.id === resultId ? 'secondaryBold' : 'secondary';
                return (
                    <View key={cuisine.id} accessible aria-label={`${cuisine.name}, ${percentage}`} style={styles.row}>
                        <AppText variant={variant} style={isLargeText ? styles.wideName : styles.name}>
                            {cuisine.name}
                        </AppText>
                        {!isLargeText && (
                            <View style={styles.track}>
                                <View
                                    style={[
                                        styles.bar,
                                        {width: percentage, backgroundColor: colors[OWNER_COLORS[owner]]},
                                    ]}
                                />
                            </View>
                        )}
                        <AppText variant={variant} align="right" style={styles.percentage}>
                            {percentage}
                        </AppText>
                    </View>
                );
            })}
        </Card>
    );
}

const useStyles = createThemedStyles(colors => ({
    card: {gap: 3, paddingHorizontal: 14, paddingVertical: 10},
    row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
    name: {width: 108},
    wideName: {flex: 1},
    track: {flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceMuted},
    bar: {height: 8, borderRadius: RADIUS.pill},
    percentage: {minWidth: 36},
}));
