import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ListRow} from '../../components/ListRow';
import {type DaySchedule, getOpenStatus, getWeekSchedule, type OpeningHours} from '../../entities/OpeningHours';
import {useNow} from '../../hooks/useNow';
import {SPACING} from '../../styles/metrics';
import {formatOpenStatus, formatPeriod, formatWeekday} from '../../utils/formatHours';

function DayRow({day: {dayIndex, periods}, isToday}: {day: DaySchedule; isToday: boolean}): ReactElement {
    const variant = isToday ? 'secondaryBold' : 'secondary';
    return (
        <View accessible testID="hours-day" style={styles.day}>
            <AppText variant={variant}>{formatWeekday(dayIndex)}</AppText>
            <AppText
                variant={variant}
                color={periods.length > 0 ? 'text' : 'textSecondary'}
                align="right"
                style={styles.periods}>
                {periods.length > 0 ? periods.map(formatPeriod).join('\n') : 'Closed'}
            </AppText>
        </View>
    );
}

/** The open status, which expands to the week. A rule that is not a weekly schedule shows as its source wrote it. */
export function HoursRow({hours}: {hours: OpeningHours}): ReactElement {
    const now = useNow();
    const [isExpanded, setIsExpanded] = useState(false);
    const status = getOpenStatus(hours, now);
    const week = getWeekSchedule(hours, now);
    if (!status || !week) {
        return <ListRow icon="clock-outline" title={hours.text} />;
    }
    return (
        <>
            <ListRow
                icon="clock-outline"
                title={formatOpenStatus(status)}
                titleColor={status.kind === 'closed' ? 'text' : 'success'}
                trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
                aria-expanded={isExpanded}
                onPress={() => setIsExpanded(!isExpanded)}
            />
            {isExpanded && (
                <View style={styles.week}>
                    {week.map((day, index) => (
                        <DayRow key={day.dayIndex} day={day} isToday={index === 0} />
                    ))}
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    week: {gap: 6, paddingLeft: 50, paddingRight: SPACING.lg, paddingBottom: SPACING.lg},
    day: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md},
    periods: {flexGrow: 1, maxWidth: '100%'},
});
