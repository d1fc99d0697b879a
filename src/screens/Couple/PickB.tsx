import type {ReactElement} from 'react';
import {useNavigation} from '../../hooks/useScreenContext';
import type {ScreenProps} from '../../utils/routes';
import {PickForm} from './PickForm';

export default function PickB({picksA}: ScreenProps['Couple/PickB']): ReactElement {
    const navigation = useNavigation();
    return (
        <PickForm
            partner="b"
            subtitle="Three are in. Now it’s your turn."
            submitLabel="Decide"
            onSubmit={picksB => navigation.replaceStack({name: 'Couple/Result', props: {picksA, picksB}})}
        />
    );
}
