import {type ReactElement, useEffect, useEffectEvent} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Toast} from '../../components/Toast';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useNavigation, useServices} from '../../hooks/useScreenContext';
import {useScreenMetrics} from '../../hooks/useScreenMetrics';
import {formatQuantity} from '../../utils/formatNumber';
import {DecisionList} from './DecisionList';
import {useHistory} from './useHistory';

export default function List(): ReactElement {
    const navigation = useNavigation();
    const {requestConfirmation} = useServices();
    const {bottomPadding} = useScreenMetrics();
    const history = useHistory();
    const {decisions, deletedDecisions} = history;
    const hasDecisions = decisions !== undefined && decisions.length > 0;
    const undoMessage =
        deletedDecisions.length > 0 ? `${formatQuantity(deletedDecisions.length, 'dinner')} deleted` : null;
    useAnnouncement(undoMessage);

    const confirmDeleteAll = useEffectEvent(async () => {
        const isConfirmed = await requestConfirmation({
            title: 'Clear all history?',
            message: 'Every dinner will be deleted from this phone. This can’t be undone.',
            confirmLabel: 'Clear all',
        });
        if (isConfirmed) {
            history.deleteAll();
        }
    });
    useEffect(
        () =>
            hasDecisions
                ? navigation.addTopBarButton({label: 'Clear all', onPress: () => confirmDeleteAll()})
                : undefined,
        [hasDecisions, navigation],
    );

    if (history.hasLoadFailed) {
        return (
            <EmptyState title="Couldn't open your history" message="Your dinners are still on this phone.">
                <Button label="Retry" icon="refresh" onPress={history.load} />
            </EmptyState>
        );
    }
    return (
        <>
            {hasDecisions && <DecisionList decisions={decisions} onDelete={history.deleteDecision} />}
            {decisions?.length === 0 && (
                <EmptyState title="No dinners decided yet." message="Your decisions are kept here, on this phone only.">
                    <Button
                        label="Let it decide"
                        icon="dice-5"
                        onPress={() => navigation.replaceStack({name: 'Random/Roll'})}
                    />
                </EmptyState>
            )}
            {undoMessage && (
                <Toast
                    notice={{message: undoMessage, action: {label: 'Undo', onPress: history.undoDeletions}}}
                    onDismiss={history.dismissUndo}
                    style={{bottom: bottomPadding}}
                />
            )}
        </>
    );
}
