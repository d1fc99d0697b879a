import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {RowGroup} from '../../components/Card';
import {CuisineImage} from '../../components/CuisineImage';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {PlateHalo} from '../../components/PlateHalo';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Section} from '../../components/Section';
import type {Cuisine} from '../../entities/Cuisine';
import {removeCustomCuisine} from '../../entities/Preferences';
import {usePreferences, useUpdatePreferences} from '../../hooks/usePreferences';
import {useServices} from '../../hooks/useScreenContext';
import {SPACING} from '../../styles/metrics';
import {CustomCuisineForm} from './CustomCuisineForm';
import {SubscriberGate} from './SubscriberGate';

export default function CustomCuisines(): ReactElement {
    const {requestConfirmation} = useServices();
    const {customCuisines} = usePreferences();
    const updatePreferences = useUpdatePreferences();

    async function confirmDelete(cuisine: Cuisine): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: `Delete ${cuisine.name}?`,
            message: 'Its past dinners stay in History.',
            confirmLabel: 'Delete',
        });
        if (isConfirmed) {
            updatePreferences(previous => removeCustomCuisine(previous, cuisine.id));
        }
    }

    return (
        <SubscriberGate>
            <ScrollScreen>
                <CustomCuisineForm />
                {customCuisines.length === 0 ? (
                    <View style={styles.empty}>
                        <PlateHalo size={132} />
                        <AppText color="textSecondary" align="center">
                            None of your own yet.
                        </AppText>
                    </View>
                ) : (
                    <Section title="Added by you">
                        <RowGroup>
                            {[...customCuisines].reverse().map(cuisine => (
                                <ListRow
                                    key={cuisine.id}
                                    title={cuisine.name}
                                    leading={<CuisineImage size={36} />}
                                    trailing={
                                        <IconButton
                                            icon="trash-can-outline"
                                            label={`Delete ${cuisine.name}`}
                                            color="textSecondary"
                                            onPress={() => confirmDelete(cuisine)}
                                        />
                                    }
                                />
                            ))}
                        </RowGroup>
                    </Section>
                )}
            </ScrollScreen>
        </SubscriberGate>
    );
}

const styles = StyleSheet.create({
    empty: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md},
});
