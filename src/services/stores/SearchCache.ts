import {calculateDistanceMeters, type Position} from '../../entities/Position';
import {
    getQueryKey,
    isSearchQuery,
    isSearchResult,
    type SearchQuery,
    type SearchResult,
} from '../../entities/VenueSearch';
import {splitIntoChunks} from '../../utils/arrays';
import {isArrayOf, isNumber, isObjectOf, parseJson} from '../../utils/guards';
import {DAY_MS} from '../../utils/time';
import {TaskQueue} from '../storage/TaskQueue';
import type {StorageEntries, VersionedStorage} from '../storage/VersionedStorage';

const CACHE_TTL_MS = DAY_MS;
const MAX_ENTRY_COUNT = 30;
const MAX_CHARACTER_COUNT = 2_000_000;
// A result is stored in chunks, so that no value approaches 1 MB.
const VENUES_PER_CHUNK = 100;

const KEY_PREFIX = 'searchCache:';
const INDEX_KEY = `${KEY_PREFIX}index`;

interface IndexEntry {
    query: SearchQuery;
    fetchedAt: number;
    chunkCount: number;
    characterCount: number;
}

const isIndex = isArrayOf(
    isObjectOf<IndexEntry>({query: isSearchQuery, fetchedAt: isNumber, chunkCount: isNumber, characterCount: isNumber}),
);

function getChunkKeys({query, chunkCount}: IndexEntry): string[] {
    return Array.from({length: chunkCount}, (_, index) => `${KEY_PREFIX}${getQueryKey(query)}:${index}`);
}

function isUnexpired({fetchedAt}: IndexEntry): boolean {
    const ageMs = Date.now() - fetchedAt;
    return ageMs >= 0 && ageMs < CACHE_TTL_MS;
}

/** The newest unexpired `entries` that fit within the caps. */
function selectRetainedEntries(entries: readonly IndexEntry[]): IndexEntry[] {
    let totalCharacterCount = 0;
    return entries
        .filter(isUnexpired)
        .slice(0, MAX_ENTRY_COUNT)
        .filter(entry => (totalCharacterCount += entry.characterCount) <= MAX_CHARACTER_COUNT);
}

/** Search results of the last 24 hours. No method rejects: a storage failure is a cache miss. */
export class SearchCache {
    private readonly queue = new TaskQueue();

    constructor(private readonly storage: VersionedStorage) {}

    findExact(query: SearchQuery): Promise<SearchResult | undefined> {
        return this.findResult(cachedQuery => getQueryKey(cachedQuery) === getQueryKey(query));
    }

    /** The newest search for `cuisineId` whose radius contains `position`, or any radius when `position` is null. */
    findNewest(cuisineId: string, position: Position | null): Promise<SearchResult | undefined> {
        return this.findResult(
            query =>
                query.cuisineId === cuisineId &&
                (position === null || calculateDistanceMeters(position, query) <= query.radiusKm * 1000),
        );
    }

    save(result: SearchResult): Promise<void> {
        return this.runTask(async () => {
            const {query, fetchedAt, venues} = result;
            const venueChunks = venues.length > 0 ? splitIntoChunks(venues, VENUES_PER_CHUNK) : [[]];
            const texts = venueChunks.map(chunk => JSON.stringify({...result, venues: chunk}));
            const characterCount = texts.reduce((total, text) => total + text.length, 0);
            const entry = {query, fetchedAt, chunkCount: texts.length, characterCount};
            if (characterCount <= MAX_CHARACTER_COUNT) {
                const index = await this.readIndex();
                const otherEntries = index.filter(other => getQueryKey(other.query) !== getQueryKey(query));
                const chunks = Object.fromEntries(
                    getChunkKeys(entry).map((key, chunkIndex) => [key, texts[chunkIndex]]),
                );
                await this.writeIndex(index, selectRetainedEntries([entry, ...otherEntries]), chunks);
            }
        });
    }

    deleteExpired(): Promise<void> {
        return this.runTask(async () => {
            const index = await this.readIndex();
            if (!index.every(isUnexpired)) {
                await this.writeIndex(index, selectRetainedEntries(index));
            }
        });
    }

    clear(): Promise<void> {
        return this.runTask(() => this.deleteAllKeys());
    }

    private findResult(isMatch: (query: SearchQuery) => boolean): Promise<SearchResult | undefined> {
        return this.runTask(async () => {
            const entry = (await this.readIndex()).find(
                candidate => isUnexpired(candidate) && isMatch(candidate.query),
            );
            if (!entry) {
                return undefined;
            }
            const keys = getChunkKeys(entry);
            const texts = await this.storage.readMany(keys);
            const chunks = keys.map(key => parseJson(texts[key], isSearchResult));
            return chunks.every(chunk => chunk !== undefined)
                ? {...chunks[0], venues: chunks.flatMap(chunk => chunk.venues)}
                : undefined;
        });
    }

    /** Newest first. An unreadable index empties the cache, because its chunks could never expire. */
    private async readIndex(): Promise<IndexEntry[]> {
        const index = parseJson((await this.storage.read(INDEX_KEY)) ?? '[]', isIndex);
        if (!index) {
            await this.deleteAllKeys();
        }
        return index ?? [];
    }

    private writeIndex(oldIndex: IndexEntry[], newIndex: IndexEntry[], newChunks: StorageEntries = {}): Promise<void> {
        const evictedKeys = oldIndex.filter(entry => !newIndex.includes(entry)).flatMap(getChunkKeys);
        return this.storage.write({
            ...Object.fromEntries(evictedKeys.map(key => [key, null])),
            ...newChunks,
            [INDEX_KEY]: JSON.stringify(newIndex),
        });
    }

    private async deleteAllKeys(): Promise<void> {
        const keys = await this.storage.listKeys(KEY_PREFIX);
        await this.storage.write(Object.fromEntries(keys.map(key => [key, null])));
    }

    private runTask<T>(task: () => Promise<T>): Promise<T | undefined> {
        return this.queue.enqueue(task).catch(() => undefined);
    }
}
