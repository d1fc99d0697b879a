import type {Decision} from '../../entities/Decision';

export type HistoryItem =
    | {type: 'month'; key: string; time: number}
    | {type: 'decision'; key: string; decision: Decision; isFirstOfMonth: boolean; isLastOfMonth: boolean};

function getMonthNumber(decision: Decision): number {
    const date = new Date(decision.rolledAt);
    return date.getFullYear() * 12 + date.getMonth();
}

/** Flattens `decisions`, newest first, into list items with a heading before each month. */
export function createHistoryItems(decisions: readonly Decision[]): HistoryItem[] {
    const months = decisions.map(getMonthNumber);
    return decisions.flatMap((decision, index): HistoryItem[] => {
        const isFirstOfMonth = months[index] !== months[index - 1];
        const isLastOfMonth = months[index] !== months[index + 1];
        const row = {type: 'decision', key: decision.id, decision, isFirstOfMonth, isLastOfMonth} as const;
        return isFirstOfMonth ? [{type: 'month', key: `month-${months[index]}`, time: decision.rolledAt}, row] : [row];
    });
}
