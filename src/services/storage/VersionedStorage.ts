import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {migrateStorage} from '../../migrations/migrateStorage';
import {splitIntoChunks} from '../../utils/arrays';

// SQLite before 3.32 (Android 11 and older) binds at most 999 variables in a statement.
const MAX_KEYS_PER_CALL = 500;

/** Text by key. In a write, null deletes the key. */
export type StorageEntries = Record<string, string | null>;

/** AsyncStorage behind the schema migrations: no read or write happens until they have succeeded. */
export class VersionedStorage {
    private migration: Promise<void> | undefined;

    constructor(private readonly storage: AsyncStorage) {}

    async read(key: string): Promise<string | null> {
        await this.ensureMigrated();
        return this.storage.getItem(key);
    }

    async readMany(keys: readonly string[]): Promise<StorageEntries> {
        await this.ensureMigrated();
        const chunks = splitIntoChunks(keys, MAX_KEYS_PER_CALL);
        return Object.assign({}, ...(await Promise.all(chunks.map(chunk => this.storage.getMany(chunk)))));
    }

    async listKeys(prefix: string): Promise<string[]> {
        await this.ensureMigrated();
        return (await this.storage.getAllKeys()).filter(key => key.startsWith(prefix));
    }

    /** Deletes before it writes, so that the space is free for the new values. */
    async write(changes: StorageEntries): Promise<void> {
        await this.ensureMigrated();
        const deletedKeys = Object.keys(changes).filter(key => changes[key] === null);
        const writtenEntries = Object.entries(changes).filter((entry): entry is [string, string] => entry[1] !== null);
        for (const chunk of splitIntoChunks(deletedKeys, MAX_KEYS_PER_CALL)) {
            await this.storage.removeMany(chunk);
        }
        if (writtenEntries.length > 0) {
            await this.storage.setMany(Object.fromEntries(writtenEntries));
        }
    }

    private ensureMigrated(): Promise<void> {
        this.migration ??= migrateStorage(this.storage).catch((error: unknown) => {
            this.migration = undefined;
            throw error;
        });
        return this.migration;
    }
}
