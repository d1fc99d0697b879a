import {type ReactElement, useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import type {Partner} from '../../entities/couple';
import {DEFAULT_PREFERENCES, getPartnerLabel, MAX_LABEL_LENGTH, setPartnerLabel} from '../../entities/Preferences';
import {usePreferences, useUpdatePreferences} from '../../hooks/usePreferences';
import {useScreenMetrics} from '../../hooks/useScreenMetrics';
import {useColors} from '../../hooks/useTheme';
import {OWNER_COLORS} from '../../styles/colors';
import {ROW_HEIGHT, SPACING, TOUCH_TARGET_SIZE} from '../../styles/metrics';
import {TEXT_STYLES} from '../../styles/typography';

/** Edits a partner's label in place, saving on every keystroke. */
export function LabelRow({partner, title}: {partner: Partner; title: string}): ReactElement {
    const colors = useColors();
    const {isLargeText, isNarrow} = useScreenMetrics();
    const label = getPartnerLabel(usePreferences(), partner);
    const updatePreferences = useUpdatePreferences();
    // The text as typed, which may be blank or end in a space. Null while the field is not being edited.
    const [draft, setDraft] = useState<string | null>(null);
    const isStacked = isLargeText || isNarrow;

    function changeLabel(text: string): void {
        setDraft(text);
        updatePreferences(preferences => setPartnerLabel(preferences, partner, text));
    }

    return (
        <View style={styles.row}>
            <Icon name="account" color={OWNER_COLORS[partner]} />
            <View style={[styles.field, isStacked ? styles.stackedField : styles.inlineField]}>
                <AppText aria-hidden>{title}</AppText>
                <TextInput
                    aria-label={title}
                    value={draft ?? label}
                    onChangeText={changeLabel}
                    onBlur={() => setDraft(null)}
                    placeholder={getPartnerLabel(DEFAULT_PREFERENCES, partner)}
                    placeholderTextColor={colors.textSecondary}
                    maxLength={MAX_LABEL_LENGTH}
                    maxFontSizeMultiplier={2}
                    autoCapitalize="words"
                    autoCorrect={false}
                    enterKeyHint="done"
                    selectTextOnFocus
                    style={[styles.input, !isStacked && styles.inlineInput, {color: colors.text}]}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: ROW_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg,
    },
    field: {flex: 1},
    inlineField: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
    stackedField: {paddingTop: SPACING.md},
    input: {
        minWidth: 0,
        minHeight: TOUCH_TARGET_SIZE,
        padding: 0,
        fontSize: TEXT_STYLES.body.fontSize,
        fontWeight: '600',
    },
    inlineInput: {flex: 1, textAlign: 'right'},
});
