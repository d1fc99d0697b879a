import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {TextField} from '../../components/TextField';
import {
    createCustomCuisine,
    type CustomCuisineError,
    MAX_CUISINE_NAME_LENGTH,
    MAX_CUSTOM_CUISINE_COUNT,
    MIN_CUISINE_NAME_LENGTH,
    validateCustomCuisine,
} from '../../entities/customCuisine';
import {addCustomCuisine, getAllCuisines} from '../../entities/Preferences';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {usePreferences, useUpdatePreferences} from '../../hooks/usePreferences';
import {SPACING} from '../../styles/metrics';

const ERROR_MESSAGES: Record<CustomCuisineError, string> = {
    tooShort: `Use at least ${MIN_CUISINE_NAME_LENGTH} characters.`,
    tooLong: `Use at most ${MAX_CUISINE_NAME_LENGTH} characters.`,
    duplicate: 'That cuisine is already in the list.',
    limitReached: `You can keep ${MAX_CUSTOM_CUISINE_COUNT} of your own. Delete one to make room.`,
};

export function CustomCuisineForm(): ReactElement {
    const preferences = usePreferences();
    const updatePreferences = useUpdatePreferences();
    const [name, setName] = useState('');
    const [error, setError] = useState<CustomCuisineError | null>(null);
    const errorMessage = error && ERROR_MESSAGES[error];
    useAnnouncement(errorMessage);

    function submitName(): void {
        const validationError = validateCustomCuisine(name, getAllCuisines(preferences));
        setError(validationError);
        if (!validationError) {
            updatePreferences(previous => addCustomCuisine(previous, createCustomCuisine(name, Date.now())));
            setName('');
        }
    }

    return (
        <View style={styles.form}>
            <TextField
                label="Cuisine name"
                icon="silverware-fork-knife"
                value={name}
                onChangeText={text => {
                    setName(text);
                    setError(null);
                }}
                onSubmitEditing={submitName}
                autoCapitalize="words"
                enterKeyHint="done"
            />
            <AppText
                variant={errorMessage ? 'secondaryBold' : 'secondary'}
                color={errorMessage ? 'primary' : 'textSecondary'}
                style={styles.hint}>
                {errorMessage ?? 'Like Ethiopian, Georgian or Vegan. It joins the roll, the grid and the map.'}
            </AppText>
            <Button label="Add cuisine" icon="plus" onPress={submitName} />
        </View>
    );
}

const styles = StyleSheet.create({
    form: {gap: SPACING.sm},
    hint: {paddingHorizontal: SPACING.lg, marginBottom: SPACING.xs},
});
