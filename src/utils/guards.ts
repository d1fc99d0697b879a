/** Type guards for data from outside the program: API responses and stored records. */
export type Guard<T> = (value: unknown) => value is T;

export function isString(value: unknown): value is string {
    return typeof value === 'string';
}

export function isNumber(value: unknown): value is number {
    return Number.isFinite(value);
}

export function isBoolean(value: unknown): value is boolean {
    return typeof value === 'boolean';
}

export function isOneOf<T>(options: readonly T[]): Guard<T> {
    return (value): value is T => options.includes(value as T);
}

export function isNullOr<T>(guard: Guard<T>): Guard<T | null> {
    return (value): value is T | null => value === null || guard(value);
}

export function isArrayOf<T>(guard: Guard<T>): Guard<T[]> {
    return (value): value is T[] => Array.isArray(value) && value.every(guard);
}

export function isObjectOf<T>(guards: {[Field in keyof T]: Guard<T[Field]>}): Guard<T> {
    const fields = Object.keys(guards) as (keyof T)[];
    return (value): value is T =>
        typeof value === 'object' && value !== null && fields.every(field => guards[field]((value as T)[field]));
}

/** Returns undefined when `text` is missing, is not JSON, or fails `guard`. */
export function parseJson<T>(text: string | null | undefined, guard: Guard<T>): T | undefined {
    try {
        const value: unknown = JSON.parse(text ?? '');
        return guard(value) ? value : undefined;
    } catch {
        return undefined;
    }
}
