/** Returns a function that calls `createValue` once for each key object, and keeps the value for as long as that object exists. */
export function memoizeByReference<Key extends object, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
    const values = new WeakMap<Key, Value>();
    return key => {
        let value = values.get(key);
        if (value === undefined) {
            value = createValue(key);
            values.set(key, value);
        }
        return value;
    };
}
