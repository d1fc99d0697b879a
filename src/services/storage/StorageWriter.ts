import {TaskQueue} from './TaskQueue';
import type {StorageEntries, VersionedStorage} from './VersionedStorage';

interface StorageWriterOptions {
    /** Called after a failed write, before the second attempt. */
    freeSpace: () => Promise<void>;
    onWriteFailure: (retry: () => Promise<void>) => void;
}

/** Writes the user's data in order. Changes that fail stay pending and go out with the next write or a retry. */
export class StorageWriter {
    private readonly queue = new TaskQueue();
    private pendingChanges: StorageEntries = {};

    constructor(
        private readonly storage: VersionedStorage,
        private readonly options: StorageWriterOptions,
    ) {}

    /** Never rejects: a failure goes to `onWriteFailure`. */
    write(changes: StorageEntries): Promise<void> {
        Object.assign(this.pendingChanges, changes);
        return this.queue.enqueue(() => this.flushPendingChanges());
    }

    private async flushPendingChanges(): Promise<void> {
        const changes = this.pendingChanges;
        this.pendingChanges = {};
        try {
            await this.storage.write(changes).catch(async () => {
                await this.options.freeSpace();
                await this.storage.write(changes);
            });
        } catch {
            this.pendingChanges = {...changes, ...this.pendingChanges};
            this.options.onWriteFailure(() => this.write({}));
        }
    }
}
