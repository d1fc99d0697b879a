import {type ReactElement, useMemo} from 'react';
import {AppText} from '../../components/AppText';
import {CuisineGrid} from '../../components/CuisineGrid';
import {getAllCuisines, toggleCuisine} from '../../entities/Preferences';
import {usePreferences, useUpdatePreferences} from '../../hooks/usePreferences';
import {useScreenMetrics} from '../../hooks/useScreenMetrics';
import type {ScreenProps} from '../../utils/routes';
import {SubscriberGate} from './SubscriberGate';

const LISTS = {
    favouriteCuisineIds: {
        title: 'Favourites',
        subtitle: 'They come first when you pick together. The odds stay the same.',
        selectionTheme: {color: 'secondary', icon: 'heart'},
        marker: {icon: 'heart', label: 'favourite'},
        otherListName: 'excludedCuisineIds',
    },
    excludedCuisineIds: {
        title: 'Excluded',
        subtitle: '“Let it decide” skips these. You can still pick them together.',
        selectionTheme: {color: 'primary', icon: 'cancel'},
        marker: {icon: 'cancel', label: 'excluded'},
        otherListName: 'favouriteCuisineIds',
    },
} as const;

export default function CuisineList({listName}: ScreenProps['Settings/CuisineList']): ReactElement {
    const preferences = usePreferences();
    const updatePreferences = useUpdatePreferences();
    const {bottomPadding} = useScreenMetrics();
    const cuisines = useMemo(() => getAllCuisines(preferences), [preferences]);
    const {title, subtitle, selectionTheme, otherListName} = LISTS[listName];
    return (
        <SubscriberGate>
            <CuisineGrid
                heading={
                    <>
                        <AppText variant="title" role="heading">
                            {title}
                        </AppText>
                        <AppText color="textSecondary">{subtitle}</AppText>
                    </>
                }
                cuisines={cuisines}
                selectedIds={preferences[listName]}
                selectionTheme={selectionTheme}
                getMarker={({id}) =>
                    preferences[otherListName].includes(id) ? LISTS[otherListName].marker : undefined
                }
                onToggle={({id}) => updatePreferences(previous => toggleCuisine(previous, listName, id))}
                bottomPadding={bottomPadding}
            />
        </SubscriberGate>
    );
}
