import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {CuisineImage} from '../../components/CuisineImage';
import {Icon} from '../../components/Icon';
import {SwipeToDelete} from '../../components/SwipeToDelete';
import {Touchable} from '../../components/Touchable';
import type {Decision} from '../../entities/Decision';
import {getDecisionRoute} from '../../hooks/useDecision';
import {useNavigation} from '../../hooks/useScreenContext';
import {useScreenMetrics} from '../../hooks/useScreenMetrics';
import {createThemedStyles} from '../../hooks/useTheme';
import {RADIUS, SPACING} from '../../styles/metrics';
import {formatFullDate, formatShortMonth} from '../../utils/formatDate';

const MODES = {
    random: {label: 'Random', icon: 'dice-5', color: 'primary'},
    couple: {label: 'Together', icon: 'heart-multiple', color: 'secondary'},
} as const;

interface DecisionRowProps {
    decision: Decision;
    isFirstOfMonth: boolean;
    isLastOfMonth: boolean;
    onDelete: () => void;
}

export function DecisionRow({decision, isFirstOfMonth, isLastOfMonth, onDelete}: DecisionRowProps): ReactElement {
    const styles = useStyles();
    const navigation = useNavigation();
    const {isLargeText, isNarrow} = useScreenMetrics();
    const mode = MODES[decision.mode];
    const venueName = decision.chosenVenueName ?? 'No place chosen';
    const isModeBelow = isLargeText || isNarrow;
    const modeView = (
        <View style={styles.mode}>
            <Icon name={mode.icon} size={15} color={mode.color} />
            <AppText variant="captionBold" color={mode.color}>
                {mode.label}
            </AppText>
        </View>
    );
    return (
        <View style={[styles.cell, isFirstOfMonth && styles.firstCell, isLastOfMonth && styles.lastCell]}>
            <SwipeToDelete itemId={decision.id} onDelete={onDelete}>
                <Touchable
                    testID="decision-row"
                    label={[decision.resultCuisineName, venueName, mode.label, formatFullDate(decision.rolledAt)].join(
                        ', ',
                    )}
                    accessibilityActions={[{name: 'delete', label: 'Delete'}]}
                    onAccessibilityAction={({nativeEvent}) => nativeEvent.actionName === 'delete' && onDelete()}
                    feedback="fade"
                    onPress={() => navigation.push(getDecisionRoute(decision))}
                    style={styles.row}>
                    <View style={styles.date}>
                        <AppText variant="heading">{new Date(decision.rolledAt).getDate()}</AppText>
                        <AppText variant="caption" color="textSecondary">
                            {formatShortMonth(decision.rolledAt)}
                        </AppText>
                    </View>
                    {!isLargeText && <CuisineImage cuisineId={decision.resultCuisineId} size={48} />}
                    <View style={styles.text}>
                        <AppText variant="rowTitle" numberOfLines={2}>
                            {decision.resultCuisineName}
                        </AppText>
                        <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
                            {venueName}
                        </AppText>
                        {isModeBelow && modeView}
                    </View>
                    {!isModeBelow && modeView}
                </Touchable>
            </SwipeToDelete>
        </View>
    );
}

const useStyles = createThemedStyles(colors => ({
    // Consecutive cells join into one card for each month.
    cell: {borderWidth: 1, borderTopWidth: 0, borderColor: colors.border, overflow: 'hidden'},
    firstCell: {borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card},
    lastCell: {borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card},
    row: {
        minHeight: 72,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingHorizontal: 14,
        paddingVertical: 10,
    },
    date: {minWidth: 34, alignItems: 'center'},
    text: {flex: 1},
    mode: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
}));
