import type {ReactElement} from 'react';
import {useNavigation} from '../hooks/useScreenContext';
import type {ScreenProps} from '../utils/routes';
import {Button} from './Button';

export function FindRestaurantsButton(props: ScreenProps['Venues/Search']): ReactElement {
    const navigation = useNavigation();
    return (
        <Button
            label="Find restaurants"
            icon="map-marker"
            onPress={() => navigation.push({name: 'Venues/Search', props})}
        />
    );
}
