/** Creates a set from the whitespace-separated words of `wordList`. */
export function createWordSet(wordList: string): ReadonlySet<string> {
    return new Set(wordList.trim().split(/\s+/));
}
