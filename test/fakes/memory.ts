import type { KeyValues } from '../../app/src/ports/Device';

export function memoryKeyValues(): KeyValues {
    const values = new Map<string, string>();
    return {
        getItem: async (key) => values.get(key) ?? null,
        setItem: async (key, value) => void values.set(key, value),
        removeItem: async (key) => void values.delete(key),
    };
}

/** Something on a device that can be listened to. */
export class Signal<Value> {
    readonly listeners = new Set<(value: Value) => void>();

    watch = (listener: (value: Value) => void) => {
        this.listeners.add(listener);
        return () => void this.listeners.delete(listener);
    };

    emit(value: Value): void {
        this.listeners.forEach((listener) => listener(value));
    }
}
