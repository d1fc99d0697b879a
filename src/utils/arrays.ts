export function splitIntoChunks<T>(items: readonly T[], chunkSize: number): T[][] {
    return Array.from({length: Math.ceil(items.length / chunkSize)}, (_, index) =>
        items.slice(index * chunkSize, (index + 1) * chunkSize),
    );
}

export function removeItem<T>(items: readonly T[], removedItem: T): T[] {
    return items.filter(item => item !== removedItem);
}

export function toggleItem<T>(items: readonly T[], item: T): T[] {
    return items.includes(item) ? removeItem(items, item) : [...items, item];
}
