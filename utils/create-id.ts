const RADIX = 36;

let sequenceNumber = 0;

/** Returns an id for a record on this device. Ids sort in the order of their creation, also within one millisecond. */
export function createId(): string {
    sequenceNumber += 1;
    const timestamp = Date.now().toString(RADIX).padStart(9, '0');
    const sequence = sequenceNumber.toString(RADIX).padStart(4, '0');
    const randomSuffix = Math.random().toString(RADIX).slice(2, 8);
    return timestamp + sequence + randomSuffix;
}
