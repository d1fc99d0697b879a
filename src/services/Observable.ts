/** State outside React, in the shape that `useSyncExternalStore` reads. Every screen is a separate React root. */
export class Observable {
    private readonly listeners = new Set<() => void>();

    readonly subscribe = (listener: () => void): (() => void) => {
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
    };

    protected notifyListeners(): void {
        this.listeners.forEach(listener => listener());
    }
}

export class ObservableValue<T> extends Observable {
    constructor(private value: T) {
        super();
    }

    readonly getValue = (): T => this.value;

    setValue(value: T): void {
        this.value = value;
        this.notifyListeners();
    }
}
