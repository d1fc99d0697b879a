import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {ButtonRow, RowButton} from '../../components/Button';
import {FindRestaurantsButton} from '../../components/FindRestaurantsButton';
import {Reel} from '../../components/Reel';
import {RollResult} from '../../components/RollResult';
import {ScrollScreen} from '../../components/ScrollScreen';
import {calculateOdds, createPool, getPickOwner, hasSingleOutcome} from '../../entities/couple';
import {createCoupleDecision} from '../../entities/Decision';
import {drawFromPool} from '../../entities/draw';
import {getPartnerLabel} from '../../entities/Preferences';
import {usePreferences} from '../../hooks/usePreferences';
import {useRoll} from '../../hooks/useRoll';
import {useNavigation} from '../../hooks/useScreenContext';
import {useScreenMetrics} from '../../hooks/useScreenMetrics';
import {SPACING} from '../../styles/metrics';
import type {ScreenProps} from '../../utils/routes';
import {OddsCard} from './OddsCard';
import {PickLists} from './PickLists';

export default function Result(picks: ScreenProps['Couple/Result']): ReactElement {
    const navigation = useNavigation();
    const preferences = usePreferences();
    const {isShort} = useScreenMetrics();
    const pool = createPool(picks);
    const {decision, result, isRolling, isRepeat, reroll} = useRoll({
        drawResult: () => drawFromPool(pool),
        createDecision: (firstResult, now) => createCoupleDecision(picks, firstResult, now),
        isImmediate: hasSingleOutcome(pool),
    });
    if (isRolling) {
        return <Reel entries={pool} resultId={result.id} />;
    }

    const owner = getPickOwner(decision, result.id);
    const ownerCaption = owner === 'both' ? 'You both picked it!' : `${getPartnerLabel(preferences, owner)} picked it`;
    return (
        <ScrollScreen
            contentStyle={styles.content}
            footer={
                <>
                    <FindRestaurantsButton decisionId={decision.id} onRollAgain={reroll} />
                    <ButtonRow>
                        <RowButton label="Re-roll same picks" icon="refresh" variant="muted" onPress={reroll} />
                        <RowButton
                            label="Start over"
                            variant="muted"
                            onPress={() => navigation.replaceStack({name: 'Couple/PickA'})}
                        />
                    </ButtonRow>
                </>
            }>
            <RollResult
                cuisine={result}
                plateSize={isShort ? 116 : 146}
                caption={isRepeat ? `${result.name} again!` : ownerCaption}
            />
            <PickLists picks={picks} decision={decision} />
            <OddsCard odds={calculateOdds(decision, pool)} resultId={result.id} />
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    content: {justifyContent: 'center', gap: SPACING.sm, paddingVertical: 0},
});
