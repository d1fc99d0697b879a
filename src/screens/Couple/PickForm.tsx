import {type ReactElement, useMemo, useState} from 'react';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {CuisineGrid} from '../../components/CuisineGrid';
import {getCuisineIds, type Partner, PICK_COUNT} from '../../entities/couple';
import type {Cuisine} from '../../entities/Cuisine';
import {getPartnerLabel, getPickableCuisines} from '../../entities/Preferences';
import {usePreferences} from '../../hooks/usePreferences';
import {useScreenMetrics} from '../../hooks/useScreenMetrics';
import {OWNER_COLORS} from '../../styles/colors';
import {toggleItem} from '../../utils/arrays';
import {PickTray} from './PickTray';

interface PickFormProps {
    partner: Partner;
    subtitle: string;
    submitLabel: string;
    onSubmit: (picks: readonly Cuisine[]) => void;
}

/** The grid in which one partner selects exactly PICK_COUNT cuisines. */
export function PickForm({partner, subtitle, submitLabel, onSubmit}: PickFormProps): ReactElement {
    const preferences = usePreferences();
    const {isNarrow} = useScreenMetrics();
    const cuisines = useMemo(() => getPickableCuisines(preferences), [preferences]);
    const [picks, setPicks] = useState<Cuisine[]>([]);
    const [blockedPickCount, setBlockedPickCount] = useState(0);
    const color = OWNER_COLORS[partner];

    function togglePick(cuisine: Cuisine): void {
        const newPicks = toggleItem(picks, cuisine);
        if (newPicks.length > PICK_COUNT) {
            setBlockedPickCount(count => count + 1);
        } else {
            setBlockedPickCount(0);
            setPicks(newPicks);
        }
    }

    return (
        <>
            <CuisineGrid
                heading={
                    <>
                        <AppText variant="title" role="heading">
                            <AppText variant="title" color={color}>
                                {getPartnerLabel(preferences, partner)},
                            </AppText>{' '}
                            pick three
                        </AppText>
                        <AppText color="textSecondary">{subtitle}</AppText>
                    </>
                }
                cuisines={cuisines}
                selectedIds={getCuisineIds(picks)}
                selectionTheme={{color, icon: 'check-bold'}}
                getMarker={({id}) =>
                    preferences.favouriteCuisineIds.includes(id) ? {icon: 'heart', label: 'favourite'} : undefined
                }
                onToggle={togglePick}
            />
            <PickTray picks={picks} blockedPickCount={blockedPickCount} onRemove={togglePick}>
                <Button
                    label={submitLabel}
                    variant={color}
                    trailingIcon={isNarrow ? undefined : 'arrow-right'}
                    isDisabled={picks.length !== PICK_COUNT}
                    onPress={() => onSubmit(picks)}
                />
            </PickTray>
        </>
    );
}
