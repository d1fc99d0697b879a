import type {ReactElement} from 'react';
import {AccessibilityInfo} from 'react-native';
import {ButtonRow, RowButton} from '../../components/Button';
import {chooseVenue, type Decision, isDecisionEditable} from '../../entities/Decision';
import type {Attribution, Venue} from '../../entities/Venue';
import {useNow} from '../../hooks/useNow';
import {useOpenLink} from '../../hooks/useOpenLink';
import {useNavigation, useStores} from '../../hooks/useScreenContext';
import {createDirectionsUrl} from '../../utils/links';

export interface DetailActionsProps {
    decision: Decision;
    venue: Venue;
    attributions: Attribution[];
    /** Replaces "Done" beside a chosen venue with a way to choose another. */
    onChange?: () => void;
}

export function DetailActions({decision, venue, attributions, onChange}: DetailActionsProps): ReactElement {
    const navigation = useNavigation();
    const {decisions} = useStores();
    const openLink = useOpenLink();
    const isEditable = isDecisionEditable(decision, useNow());
    const isChosen = decision.chosenVenueId === venue.id;
    const isChoosable = isEditable && !isChosen;

    function choose(): void {
        decisions.update(chooseVenue(decision, venue, attributions));
        AccessibilityInfo.announceForAccessibility(`${venue.name} is your choice`);
    }

    return (
        <ButtonRow>
            <RowButton
                label="Directions"
                icon="directions"
                variant={isChoosable ? 'muted' : 'primary'}
                onPress={() => openLink(createDirectionsUrl(venue), "Couldn't open a maps app.")}
            />
            {isChoosable && <RowButton label="Choose this" icon="check-bold" onPress={choose} />}
            {isChosen && !onChange && <RowButton label="Done" variant="muted" onPress={() => navigation.popToHome()} />}
            {isChosen && onChange && isEditable && (
                <RowButton label="Change place" variant="muted" onPress={onChange} />
            )}
        </ButtonRow>
    );
}
