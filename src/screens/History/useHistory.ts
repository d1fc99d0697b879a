import {useCallback, useEffect, useState, useSyncExternalStore} from 'react';
import type {Decision} from '../../entities/Decision';
import {useStores} from '../../hooks/useScreenContext';

const UNDO_DURATION_MS = 8000;

interface History {
    /** Undefined until loaded. */
    decisions: Decision[] | undefined;
    hasLoadFailed: boolean;
    load: () => void;
    /** The decisions that Undo would restore. Consecutive deletions add up. */
    deletedDecisions: Decision[];
    deleteDecision: (decision: Decision) => void;
    undoDeletions: () => void;
    dismissUndo: () => void;
    deleteAll: () => void;
}

export function useHistory(): History {
    const store = useStores().decisions;
    const decisions = useSyncExternalStore(store.subscribe, store.getHistory);
    const [hasLoadFailed, setHasLoadFailed] = useState(false);
    const [deletedDecisions, setDeletedDecisions] = useState<Decision[]>([]);

    const load = useCallback(() => {
        setHasLoadFailed(false);
        store.loadHistory().catch(() => setHasLoadFailed(true));
    }, [store]);
    useEffect(load, [load]);

    useEffect(() => {
        if (deletedDecisions.length > 0) {
            const timer = setTimeout(() => setDeletedDecisions([]), UNDO_DURATION_MS);
            return () => clearTimeout(timer);
        }
    }, [deletedDecisions]);

    return {
        decisions,
        hasLoadFailed,
        load,
        deletedDecisions,
        deleteDecision: decision => {
            store.remove([decision]);
            setDeletedDecisions(previous => [...previous, decision]);
        },
        undoDeletions: () => store.restore(deletedDecisions),
        dismissUndo: () => setDeletedDecisions([]),
        deleteAll: () => {
            store.remove(store.getHistory() ?? []);
            setDeletedDecisions([]);
        },
    };
}
