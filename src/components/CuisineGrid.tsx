import {type ReactElement, type ReactNode, useMemo, useState} from 'react';
import {FlatList, Keyboard, StyleSheet, View} from 'react-native';
import type {Cuisine} from '../entities/Cuisine';
import {searchCuisines} from '../entities/cuisineSearch';
import {useScreenMetrics} from '../hooks/useScreenMetrics';
import {SCREEN_MARGIN, SPACING} from '../styles/metrics';
import {AppText} from './AppText';
import {CuisineImage} from './CuisineImage';
import {CuisineTile, type SelectionTheme, type TileMarker} from './CuisineTile';
import {TextField} from './TextField';

const MAX_QUERY_LENGTH = 40;
const GUTTER = 5;
const INITIAL_ROW_COUNT = 7;

interface CuisineGridProps {
    heading: ReactNode;
    cuisines: readonly Cuisine[];
    selectedIds: readonly string[];
    selectionTheme: SelectionTheme;
    getMarker: (cuisine: Cuisine) => TileMarker | undefined;
    onToggle: (cuisine: Cuisine) => void;
    bottomPadding?: number;
}

/** A searchable grid for selecting several cuisines. */
export function CuisineGrid(props: CuisineGridProps): ReactElement {
    const {heading, cuisines, selectedIds, selectionTheme, getMarker, onToggle, bottomPadding = SPACING.md} = props;
    const {isLargeText, isNarrow} = useScreenMetrics();
    const [query, setQuery] = useState('');
    const matches = useMemo(() => searchCuisines(cuisines, query), [cuisines, query]);
    const regularColumnCount = isNarrow ? 2 : 3;
    const columnCount = isLargeText ? 1 : regularColumnCount;

    function toggleCuisine(cuisine: Cuisine): void {
        Keyboard.dismiss();
        setQuery('');
        onToggle(cuisine);
    }

    return (
        <FlatList
            key={columnCount}
            data={matches}
            numColumns={columnCount}
            initialNumToRender={INITIAL_ROW_COUNT}
            keyboardShouldPersistTaps="handled"
            automaticallyAdjustKeyboardInsets
            contentContainerStyle={[styles.content, {paddingBottom: bottomPadding}]}
            ListHeaderComponent={
                <View style={styles.header}>
                    <View>{heading}</View>
                    <TextField
                        label="Search cuisines or dishes"
                        icon="magnify"
                        value={query}
                        onChangeText={setQuery}
                        maxLength={MAX_QUERY_LENGTH}
                        autoCapitalize="none"
                        enterKeyHint="search"
                    />
                </View>
            }
            ListEmptyComponent={
                <View style={styles.empty}>
                    <CuisineImage size={88} />
                    <AppText variant="rowTitle" align="center">
                        Nothing matches “{query.trim()}”
                    </AppText>
                    <AppText variant="secondary" color="textSecondary" align="center">
                        Try a cuisine or a dish, like ramen or tacos.
                    </AppText>
                </View>
            }
            renderItem={({item: cuisine}) => (
                <View style={[styles.cell, {width: `${100 / columnCount}%`}]}>
                    <CuisineTile
                        cuisine={cuisine}
                        isSelected={selectedIds.includes(cuisine.id)}
                        selectionTheme={selectionTheme}
                        marker={getMarker(cuisine)}
                        isWide={columnCount === 1}
                        onPress={() => toggleCuisine(cuisine)}
                    />
                </View>
            )}
        />
    );
}

const styles = StyleSheet.create({
    content: {paddingHorizontal: SCREEN_MARGIN - GUTTER},
    header: {gap: SPACING.md, paddingHorizontal: GUTTER, paddingVertical: SPACING.sm},
    cell: {flexDirection: 'row', padding: GUTTER},
    empty: {alignItems: 'center', gap: SPACING.xs, padding: SPACING.xxl},
});
