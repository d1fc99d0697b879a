import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {createInactiveEntitlement, isEntitlement} from '../../entities/Entitlement';
import {DEFAULT_PREFERENCES, isPreferences, type Preferences} from '../../entities/Preferences';
import type {Billing} from '../Billing';
import {StorageWriter} from '../storage/StorageWriter';
import {StoredValue} from '../storage/StoredValue';
import {VersionedStorage} from '../storage/VersionedStorage';
import {DecisionStore} from './DecisionStore';
import {NoticeStore} from './NoticeStore';
import {SearchCache} from './SearchCache';
import {SubscriptionStore} from './SubscriptionStore';

export interface Stores {
    decisions: DecisionStore;
    preferences: StoredValue<Preferences>;
    subscription: SubscriptionStore;
    searchCache: SearchCache;
    notices: NoticeStore;
}

export function createStores(asyncStorage: AsyncStorage, billing: Billing): Stores {
    const storage = new VersionedStorage(asyncStorage);
    const searchCache = new SearchCache(storage);
    const notices = new NoticeStore();
    const writer = new StorageWriter(storage, {
        freeSpace: () => searchCache.clear(),
        onWriteFailure: retry =>
            notices.show({
                message: "Couldn't save to this phone. It may be out of space.",
                action: {label: 'Retry', onPress: retry},
            }),
    });
    const preferences = new StoredValue(storage, writer, {
        key: 'preferences',
        guard: isPreferences,
        defaultValue: DEFAULT_PREFERENCES,
    });
    const entitlement = new StoredValue(storage, writer, {
        key: 'entitlement',
        guard: isEntitlement,
        defaultValue: createInactiveEntitlement(0),
    });
    return {
        decisions: new DecisionStore(storage, writer),
        preferences,
        subscription: new SubscriptionStore(billing, entitlement),
        searchCache,
        notices,
    };
}

/** Reads what Home needs. Never rejects: a failure becomes a notice with a retry. */
export async function loadStores(stores: Stores): Promise<void> {
    const results = await Promise.allSettled([
        stores.decisions.loadLatest(),
        stores.preferences.load(),
        stores.subscription.loadCached(),
    ]);
    if (results.some(result => result.status === 'rejected')) {
        stores.notices.show({
            message: "Couldn't open your saved dinners and settings.",
            action: {label: 'Retry', onPress: () => loadStores(stores)},
        });
    }
}
