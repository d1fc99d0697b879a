import {type Guard, parseJson} from '../../utils/guards';
import {Observable} from '../Observable';
import type {StorageWriter} from './StorageWriter';
import type {StorageEntries, VersionedStorage} from './VersionedStorage';

interface StoredValueOptions<T> {
    key: string;
    guard: Guard<T>;
    defaultValue: T;
}

/** One JSON record, held in memory and written through to storage. */
export class StoredValue<T> extends Observable {
    private value: T;
    private isLoaded = false;
    /** An unreadable record is copied to a backup key by the write that replaces it. */
    private backupEntries: StorageEntries = {};

    constructor(
        private readonly storage: VersionedStorage,
        private readonly writer: StorageWriter,
        private readonly options: StoredValueOptions<T>,
    ) {
        super();
        this.value = options.defaultValue;
    }

    readonly getValue = (): T => this.value;

    /** Rejects when the read fails. The value then stays at its default, and a later call tries again. */
    async load(): Promise<void> {
        const {key, guard, defaultValue} = this.options;
        const text = await this.storage.read(key);
        if (this.isLoaded) {
            return;
        }
        const storedValue = parseJson(text, guard);
        if (text !== null && storedValue === undefined) {
            this.backupEntries = {[`${key}:unreadable`]: text};
        }
        this.publishValue(storedValue ?? defaultValue);
    }

    replace(value: T): Promise<void> {
        this.publishValue(value);
        return this.writer.write({...this.backupEntries, [this.options.key]: JSON.stringify(value)});
    }

    /** Rejects, changing nothing, while the stored record cannot be read: `change` would start from the default. */
    async update(change: (value: T) => T): Promise<void> {
        if (!this.isLoaded) {
            await this.load();
        }
        await this.replace(change(this.value));
    }

    private publishValue(value: T): void {
        this.isLoaded = true;
        this.value = value;
        this.notifyListeners();
    }
}
