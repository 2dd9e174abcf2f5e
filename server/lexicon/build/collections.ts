export function appendToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
    const group = groups.get(key);
    if (group) {
        group.push(item);
    } else {
        groups.set(key, [item]);
    }
}

export function groupBy<Key, Item>(items: Iterable<Item>, getKey: (item: Item) => Key): Map<Key, Item[]> {
    const groups = new Map<Key, Item[]>();
    for (const item of items) {
        appendToGroup(groups, getKey(item), item);
    }
    return groups;
}

/** Keeps the first item with each key. */
export function dedupeBy<Item>(items: Item[], getKey: (item: Item) => unknown): Item[] {
    return items.length < 2 ? items : Array.from(groupBy(items, getKey).values(), ([first]) => first);
}

export function sumBy<Item>(items: Item[], getValue: (item: Item) => number): number {
    return items.reduce((total, item) => total + getValue(item), 0);
}

/** Returns a copy with the highest score first. Items with equal scores keep their order. */
export function sortByScore<Item>(items: Item[], getScore: (item: Item) => number): Item[] {
    if (items.length < 2) {
        return [...items];
    }
    return items
        .map(item => ({ item, score: getScore(item) }))
        .sort((left, right) => right.score - left.score)
        .map(({ item }) => item);
}
