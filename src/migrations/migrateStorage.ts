import type {AsyncStorage} from '@react-native-async-storage/async-storage';

const VERSION_KEY = 'schemaVersion';
const FIRST_VERSION = 1;

/** Must be safe to run twice, because the app can be killed before the new version is recorded. */
export type Migration = (storage: AsyncStorage) => Promise<void>;

/** The entry at index 0 converts version 1 to version 2, and so on. See docs/stored-data.md. */
const MIGRATIONS: readonly Migration[] = [];

/** Brings stored data to the current schema version. Rejects data of an unknown version and leaves it untouched. */
export async function migrateStorage(storage: AsyncStorage, migrations = MIGRATIONS): Promise<void> {
    const currentVersion = FIRST_VERSION + migrations.length;
    const versionText = await storage.getItem(VERSION_KEY);
    if (versionText === null) {
        await storage.setItem(VERSION_KEY, String(currentVersion));
        return;
    }
    const storedVersion = Number(versionText);
    if (!(storedVersion >= FIRST_VERSION && storedVersion <= currentVersion)) {
        throw new RangeError(`${VERSION_KEY} is ${versionText}; expected ${FIRST_VERSION} to ${currentVersion}`);
    }
    for (let version = storedVersion; version < currentVersion; version++) {
        await migrations[version - FIRST_VERSION](storage);
        await storage.setItem(VERSION_KEY, String(version + 1));
    }
}
