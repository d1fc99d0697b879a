import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {CuisineImage} from '../../components/CuisineImage';
import {type CouplePicks, getPickOwner, type Partner} from '../../entities/couple';
import type {Cuisine} from '../../entities/Cuisine';
import type {Decision} from '../../entities/Decision';
import {getPartnerLabel} from '../../entities/Preferences';
import {usePreferences} from '../../hooks/usePreferences';
import {useScreenMetrics} from '../../hooks/useScreenMetrics';
import {OWNER_COLORS} from '../../styles/colors';
import {SPACING} from '../../styles/metrics';

interface PickListProps {
    partner: Partner;
    cuisines: readonly Cuisine[];
    decision: Decision;
}

function PickList({partner, cuisines, decision}: PickListProps): ReactElement {
    const preferences = usePreferences();
    const {isNarrow} = useScreenMetrics();
    return (
        <Card style={styles.card}>
            <AppText variant="secondaryBold" color={OWNER_COLORS[partner]}>
                {getPartnerLabel(preferences, partner)}
            </AppText>
            {cuisines.map((cuisine, index) => (
                <View key={index} accessible style={styles.pick}>
                    {!isNarrow && <CuisineImage cuisineId={cuisine.id} size={26} />}
                    <View style={styles.pickText}>
                        <AppText
                            variant={cuisine.id === decision.resultCuisineId ? 'secondaryBold' : 'secondary'}
                            style={styles.name}>
                            {cuisine.name}
                        </AppText>
                        {getPickOwner(decision, cuisine.id) === 'both' && <Badge icon="heart" text="Both" />}
                    </View>
                </View>
            ))}
        </Card>
    );
}

export function PickLists({picks, decision}: {picks: CouplePicks; decision: Decision}): ReactElement {
    const {isLargeText} = useScreenMetrics();
    const columnStyle = !isLargeText && styles.column;
    return (
        <View style={[styles.lists, !isLargeText && styles.sideBySide]}>
            <View style={columnStyle}>
                <PickList partner="a" cuisines={picks.picksA} decision={decision} />
            </View>
            <View style={columnStyle}>
                <PickList partner="b" cuisines={picks.picksB} decision={decision} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    lists: {gap: SPACING.sm, marginTop: SPACING.xs},
    sideBySide: {flexDirection: 'row'},
    column: {flex: 1},
    card: {flexGrow: 1, gap: 5, padding: 10},
    pick: {flexDirection: 'row', alignItems: 'center', gap: 6},
    pickText: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs},
    name: {flexGrow: 1, maxWidth: '100%', letterSpacing: -0.2},
});
