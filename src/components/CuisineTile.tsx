import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Cuisine} from '../entities/Cuisine';
import {createThemedStyles, useColors} from '../hooks/useTheme';
import {RADIUS, SPACING} from '../styles/metrics';
import {AppText} from './AppText';
import {CuisineImage} from './CuisineImage';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

export interface SelectionTheme {
    color: 'primary' | 'secondary';
    icon: IconName;
}

/** A small icon in the tile's corner, and its meaning for a screen reader. */
export interface TileMarker {
    icon: IconName;
    label: string;
}

interface CuisineTileProps {
    cuisine: Cuisine;
    isSelected: boolean;
    selectionTheme: SelectionTheme;
    marker?: TileMarker;
    /** Puts the name beside the plate, for a grid of one column. */
    isWide: boolean;
    onPress: () => void;
}

export function CuisineTile({
    cuisine,
    isSelected,
    selectionTheme,
    marker,
    isWide,
    onPress,
}: CuisineTileProps): ReactElement {
    const styles = useStyles();
    const colors = useColors();
    const selectionColor = colors[selectionTheme.color];
    const selectedStyle = {
        borderColor: selectionColor,
        boxShadow: `inset 0 0 0 1px ${selectionColor}`,
        backgroundColor: colors[`${selectionTheme.color}Container`],
    };
    return (
        <Touchable
            role="checkbox"
            aria-checked={isSelected}
            label={marker ? `${cuisine.name}, ${marker.label}` : cuisine.name}
            onPress={onPress}
            style={[styles.tile, isWide && styles.wideTile, isSelected && selectedStyle]}>
            <CuisineImage cuisineId={cuisine.id} size={isWide ? 56 : 74} />
            <AppText variant="secondaryBold" align={isWide ? undefined : 'center'} style={styles.name}>
                {cuisine.name}
            </AppText>
            {marker && (
                <View style={styles.marker}>
                    <Icon name={marker.icon} size={16} color="textSecondary" />
                </View>
            )}
            {isSelected && (
                <View style={[styles.check, {backgroundColor: selectionColor}]}>
                    <Icon name={selectionTheme.icon} size={15} color="onPrimary" />
                </View>
            )}
        </Touchable>
    );
}

const useStyles = createThemedStyles(colors => ({
    tile: {
        flex: 1,
        alignItems: 'center',
        gap: SPACING.xs,
        paddingTop: SPACING.md,
        paddingBottom: SPACING.sm,
        paddingHorizontal: 2,
        borderWidth: 1,
        borderRadius: RADIUS.card,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    wideTile: {flexDirection: 'row', gap: SPACING.md, paddingLeft: SPACING.lg, paddingRight: SPACING.xxxl},
    name: {flexShrink: 1, maxWidth: '100%', letterSpacing: -0.3},
    marker: {position: 'absolute', top: SPACING.sm, left: SPACING.sm},
    check: {
        position: 'absolute',
        top: 6,
        right: 6,
        width: 24,
        height: 24,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
    },
}));
