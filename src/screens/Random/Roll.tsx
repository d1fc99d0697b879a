import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button, ButtonRow, RowButton} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {FindRestaurantsButton} from '../../components/FindRestaurantsButton';
import {Reel} from '../../components/Reel';
import {RollResult} from '../../components/RollResult';
import {ScrollScreen} from '../../components/ScrollScreen';
import {type Cuisine, getDishes} from '../../entities/Cuisine';
import {createRandomDecision} from '../../entities/Decision';
import {drawCuisine} from '../../entities/draw';
import {getEligibleCuisines} from '../../entities/Preferences';
import {usePreferences} from '../../hooks/usePreferences';
import {useRoll} from '../../hooks/useRoll';
import {useNavigation} from '../../hooks/useScreenContext';
import {useScreenMetrics} from '../../hooks/useScreenMetrics';
import {capitalize} from '../../utils/text';

const CAPTION_DISH_COUNT = 3;

function formatCaption(cuisine: Cuisine): string {
    const dishes = getDishes(cuisine.id).slice(0, CAPTION_DISH_COUNT).join(', ');
    return capitalize(dishes) || 'One of your own';
}

function RandomRoll({cuisines}: {cuisines: readonly Cuisine[]}): ReactElement {
    const navigation = useNavigation();
    const {isShort} = useScreenMetrics();
    const {decision, result, isRolling, reroll} = useRoll({
        drawResult: previousCuisineId => drawCuisine(cuisines, previousCuisineId),
        createDecision: createRandomDecision,
    });
    if (isRolling) {
        return <Reel entries={cuisines} resultId={result.id} />;
    }
    return (
        <ScrollScreen
            contentStyle={styles.content}
            footer={
                <>
                    <FindRestaurantsButton decisionId={decision.id} onRollAgain={reroll} />
                    <ButtonRow>
                        <RowButton label="Roll again" icon="refresh" variant="muted" onPress={reroll} />
                        <RowButton
                            label="Home"
                            icon="home-outline"
                            variant="muted"
                            onPress={() => navigation.popToHome()}
                        />
                    </ButtonRow>
                </>
            }>
            <RollResult
                cuisine={result}
                plateSize={isShort ? 180 : 276}
                overline="Tonight it’s"
                caption={formatCaption(result)}
            />
        </ScrollScreen>
    );
}

export default function Roll(): ReactElement {
    const navigation = useNavigation();
    const preferences = usePreferences();
    // Fixed at mount, so that a change of subscription cannot start or interrupt a roll.
    const [cuisines] = useState(() => getEligibleCuisines(preferences));
    if (cuisines.length > 0) {
        return <RandomRoll cuisines={cuisines} />;
    }
    return (
        <EmptyState title="All cuisines are excluded" message="Bring at least one back, and there’s something to roll.">
            <Button
                label="Open Settings"
                icon="cog-outline"
                onPress={() => navigation.replaceStack({name: 'Settings/Overview'})}
            />
        </EmptyState>
    );
}

const styles = StyleSheet.create({
    content: {justifyContent: 'center'},
});
