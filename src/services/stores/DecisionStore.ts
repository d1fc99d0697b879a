import {type Decision, isDecision} from '../../entities/Decision';
import {parseJson} from '../../utils/guards';
import {Observable} from '../Observable';
import type {StorageWriter} from '../storage/StorageWriter';
import type {StorageEntries, VersionedStorage} from '../storage/VersionedStorage';

const KEY_PREFIX = 'decision:';
const LATEST_ID_KEY = 'latestDecisionId';

function createEntries(decisions: readonly Decision[]): StorageEntries {
    return Object.fromEntries(decisions.map(decision => [KEY_PREFIX + decision.id, JSON.stringify(decision)]));
}

/**
 * Each decision has its own key, and launch reads only the latest one, so neither launching nor saving
 * depends on the length of History.
 */
export class DecisionStore extends Observable {
    private readonly decisionsById = new Map<string, Decision>();
    private latestId: string | null = null;
    private isHistoryLoaded = false;
    private sortedDecisions: Decision[] | undefined;

    constructor(
        private readonly storage: VersionedStorage,
        private readonly writer: StorageWriter,
    ) {
        super();
    }

    getDecision(id: string): Decision | undefined {
        return this.decisionsById.get(id);
    }

    readonly getLatest = (): Decision | undefined =>
        this.latestId === null ? undefined : this.getDecision(this.latestId);

    /** Newest first; undefined until `loadHistory` has succeeded. */
    readonly getHistory = (): Decision[] | undefined => {
        if (!this.isHistoryLoaded) {
            return undefined;
        }
        this.sortedDecisions ??= [...this.decisionsById.values()].sort(
            (first, second) => second.rolledAt - first.rolledAt,
        );
        return this.sortedDecisions;
    };

    async loadLatest(): Promise<void> {
        const latestId = await this.storage.read(LATEST_ID_KEY);
        if (latestId !== null) {
            await this.readDecisions([KEY_PREFIX + latestId]);
            this.latestId ??= latestId;
            this.publishChange();
        }
    }

    async loadHistory(): Promise<void> {
        if (!this.isHistoryLoaded) {
            await this.readDecisions(await this.storage.listKeys(KEY_PREFIX));
            this.isHistoryLoaded = true;
            this.publishChange();
        }
    }

    /** Writes a roll to storage as the latest decision. No screen sees it until `revealRoll`. */
    saveRoll(decision: Decision): Promise<void> {
        return this.writer.write({...createEntries([decision]), [LATEST_ID_KEY]: decision.id});
    }

    revealRoll(decision: Decision): void {
        this.decisionsById.set(decision.id, decision);
        this.latestId = decision.id;
        this.publishChange();
    }

    update(decision: Decision): Promise<void> {
        this.decisionsById.set(decision.id, decision);
        this.publishChange();
        return this.writer.write(createEntries([decision]));
    }

    /** Requires a loaded History, from which the latest decision is determined again. */
    remove(decisions: readonly Decision[]): Promise<void> {
        decisions.forEach(decision => this.decisionsById.delete(decision.id));
        return this.saveHistoryChange(Object.fromEntries(decisions.map(({id}) => [KEY_PREFIX + id, null])));
    }

    /** Undoes `remove`. */
    restore(decisions: readonly Decision[]): Promise<void> {
        decisions.forEach(decision => this.decisionsById.set(decision.id, decision));
        return this.saveHistoryChange(createEntries(decisions));
    }

    /** Skips unreadable records. A decision in memory is at least as new as its record, so it is kept. */
    private async readDecisions(keys: readonly string[]): Promise<void> {
        for (const text of Object.values(await this.storage.readMany(keys))) {
            const decision = parseJson(text, isDecision);
            if (decision && !this.decisionsById.has(decision.id)) {
                this.decisionsById.set(decision.id, decision);
            }
        }
    }

    private saveHistoryChange(changes: StorageEntries): Promise<void> {
        this.sortedDecisions = undefined;
        this.latestId = this.getHistory()?.[0]?.id ?? null;
        this.notifyListeners();
        return this.writer.write({...changes, [LATEST_ID_KEY]: this.latestId});
    }

    private publishChange(): void {
        this.sortedDecisions = undefined;
        this.notifyListeners();
    }
}
