import type {ReactElement} from 'react';
import {useAppStateEvent} from '../../hooks/useAppStateEvent';
import {useNavigation} from '../../hooks/useScreenContext';
import {PickForm} from './PickForm';

export default function PickA(): ReactElement {
    const navigation = useNavigation();
    useAppStateEvent('background', () => navigation.popToHome());
    return (
        <PickForm
            partner="a"
            subtitle="They stay secret until the roll."
            submitLabel="Next"
            onSubmit={picksA => navigation.replaceStack({name: 'Couple/HandOff', props: {picksA}})}
        />
    );
}
