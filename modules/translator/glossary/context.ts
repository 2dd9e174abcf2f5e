import type { Cues } from './cues';
import type { Match } from './find-matches';
import { type Token, type TokenizedSentence, tokenizeText } from './tokenize';

const MAX_LOCAL_CUE_DISTANCE = 4;

/**
 * The distance, in tokens, from `match` to the nearest cue that supports its entry: Infinity for an entry that applies without a cue, and
 * undefined for an entry that does not apply.
 */
export type GetSupportDistance = (match: Match, sentence: TokenizedSentence) => number | undefined;

function findCueIndexes(tokens: Token[], isCue: (key: string) => boolean): number[] {
    return [...tokens.keys()].filter(index => isCue(tokens[index].key));
}

/** Cues inside the range from `firstIndex` to `lastIndex` do not count. */
function getNearestDistance(cueIndexes: number[], firstIndex: number, lastIndex: number): number {
    return Math.min(...cueIndexes.map(index => Math.max(firstIndex - index, index - lastIndex)).filter(distance => distance > 0));
}

function getDistanceInSentence(cues: Cues, { firstIndex, lastIndex }: Match, tokens: Token[]): number {
    const distance = getNearestDistance(findCueIndexes(tokens, cues.isCue), firstIndex, lastIndex);
    const localDistance = getNearestDistance(findCueIndexes(tokens, cues.isLocalCue), firstIndex, lastIndex);
    return localDistance <= MAX_LOCAL_CUE_DISTANCE ? Math.min(distance, localDistance) : distance;
}

/** Judges ambiguous entries by their cues in `wholeText`. A cue in the match's own sentence is nearer than any cue outside it. */
export function createContextResolver(wholeText: string, getCues: (source: string) => Cues): GetSupportDistance {
    let cachedTextTokens: Token[] | undefined;
    const textCueIndexes = new Map<Cues, number[]>();

    function getDistanceInText(cues: Cues, { firstIndex, lastIndex }: Match, sentence: TokenizedSentence): number {
        const textTokens = (cachedTextTokens ??= tokenizeText(wholeText));
        const cueIndexes = textCueIndexes.get(cues) ?? findCueIndexes(textTokens, cues.isCue);
        textCueIndexes.set(cues, cueIndexes);
        // A sentence with a masked span is not found in the text. The first occurrence of the matched word then stands for the match.
        const sentenceStart = wholeText.toLowerCase().indexOf(sentence.text.toLowerCase());
        const { key, start } = sentence.tokens[firstIndex];
        const textIndex = textTokens.findIndex(token => token.key === key && (sentenceStart < 0 || token.start >= sentenceStart + start));
        return getNearestDistance(cueIndexes, textIndex, textIndex + lastIndex - firstIndex);
    }

    function getCueDistance(cueSource: string | undefined, match: Match, sentence: TokenizedSentence): number {
        if (cueSource === undefined) {
            return Infinity;
        }
        const cues = getCues(cueSource);
        const distance = getDistanceInSentence(cues, match, sentence.tokens);
        return distance < Infinity ? distance : sentence.tokens.length + getDistanceInText(cues, match, sentence);
    }

    return (match, sentence) => {
        const { when, hints, unless } = match.entry;
        const supportDistance = getCueDistance(when ?? hints, match, sentence);
        const lacksRequiredCue = when !== undefined && supportDistance === Infinity;
        return lacksRequiredCue || getCueDistance(unless, match, sentence) < supportDistance ? undefined : supportDistance;
    };
}
