import type { Cues } from './cues';
import type { Match } from './find-matches';
import { type Token, tokenizeText } from './tokenize';

/** The number of tokens on each side of a match that are compared to locate its sentence in the whole text. */
const ALIGNMENT_RADIUS = 4;
const MAX_LOCAL_CUE_DISTANCE = 4;

/**
 * The distance from `match` to the nearest cue that supports its entry: Infinity for an entry that applies without a cue, and undefined
 * for an entry that does not apply.
 */
export type GetSupportDistance = (match: Match, sentenceTokens: Token[]) => number | undefined;

function findCueIndexes(tokens: Token[], isCue: (key: string) => boolean): number[] {
    return [...tokens.keys()].filter(index => isCue(tokens[index].key));
}

/** Cues inside the range from `firstIndex` to `lastIndex` do not count. */
function getNearestDistance(cueIndexes: number[], firstIndex: number, lastIndex: number): number {
    return Math.min(...cueIndexes.map(index => Math.max(firstIndex - index, index - lastIndex)).filter(distance => distance > 0));
}

/**
 * The index in `textTokens` of the token at `sentenceIndex` of `sentenceTokens`. The sentence can differ from the text, since earlier steps
 * reword it, so this is the occurrence with the most equal neighbors. It is 0 when the text lacks the token.
 */
function locateToken(textTokens: Token[], sentenceTokens: Token[], sentenceIndex: number): number {
    let bestIndex = 0;
    let bestCount = 0;
    textTokens.forEach((token, textIndex) => {
        if (token.key !== sentenceTokens[sentenceIndex].key) {
            return;
        }
        let count = 0;
        for (let offset = -ALIGNMENT_RADIUS; offset <= ALIGNMENT_RADIUS; offset++) {
            const key = sentenceTokens[sentenceIndex + offset]?.key;
            count += Number(key !== undefined && key === textTokens[textIndex + offset]?.key);
        }
        if (count > bestCount) {
            bestIndex = textIndex;
            bestCount = count;
        }
    });
    return bestIndex;
}

/** Judges ambiguous entries by their cues in `wholeText`. A cue in the match's own sentence is nearer than any cue outside it. */
export function createContextResolver(wholeText: string, getCues: (source: string) => Cues): GetSupportDistance {
    let textTokens: Token[] | undefined;
    const textCueIndexes = new Map<string, number[]>();

    function getCueDistance(cues: string | undefined, { firstIndex, lastIndex }: Match, sentenceTokens: Token[]): number {
        if (cues === undefined) {
            return Infinity;
        }
        const { isCue, isLocalCue } = getCues(cues);
        const localCueIndexes = findCueIndexes(sentenceTokens, isLocalCue).filter(
            index => index >= firstIndex - MAX_LOCAL_CUE_DISTANCE && index <= lastIndex + MAX_LOCAL_CUE_DISTANCE,
        );
        const sentenceDistance = getNearestDistance([...localCueIndexes, ...findCueIndexes(sentenceTokens, isCue)], firstIndex, lastIndex);
        if (sentenceDistance < Infinity) {
            return sentenceDistance;
        }
        textTokens ??= tokenizeText(wholeText);
        const cueIndexes = textCueIndexes.get(cues) ?? findCueIndexes(textTokens, isCue);
        textCueIndexes.set(cues, cueIndexes);
        const textIndex = locateToken(textTokens, sentenceTokens, firstIndex);
        return sentenceTokens.length + getNearestDistance(cueIndexes, textIndex, textIndex + lastIndex - firstIndex);
    }

    return (match, sentenceTokens) => {
        const { when, hints, unless } = match.entry;
        const supportDistance = getCueDistance(when ?? hints, match, sentenceTokens);
        const lacksRequiredCue = when !== undefined && supportDistance === Infinity;
        return lacksRequiredCue || getCueDistance(unless, match, sentenceTokens) < supportDistance ? undefined : supportDistance;
    };
}
