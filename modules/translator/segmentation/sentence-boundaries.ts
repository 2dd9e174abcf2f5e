import type { Language } from '~/modules/language';
import { EMOJI_RUN } from '~/modules/translator/emoji';
import { getInitialCase } from '~/modules/translator/letter-case';
import { getAbbreviationKind } from './abbreviations';
import { isContinuationWord, startsWithSentenceOpener } from './function-words';
import { getTextAfter, getTextBefore, getWordBefore } from './neighbor-words';
import { trimRange, type TextRange } from './text-range';

/** Either terminal punctuation with its closing quotes and the whitespace after them, or emoji and emoticons. */
const BOUNDARY_CANDIDATE = new RegExp(String.raw`([.!?…]+)(["'”’‘»)\]*_]*)(\s*)|(?:(?:${EMOJI_RUN}|[:;]-?[()DP](?!\S))\s*)+`, 'gu');
const SURNAME_PARTICLE = /^(?:De|Den|Het|In|Op) +(?:\p{Lu}|de[nr]? |'t |het )/u;
const REPORTING_CLAUSE = /^(?:I|\p{Lu}\p{L}+) (?:said|asked|replied|shouted|cried|says|asks|answered|whispered|yelled)\b/u;
const FACE_OR_GESTURE = /^[:;\u{1F600}-\u{1F64F}\u{1F910}-\u{1F92F}\u{1F970}-\u{1F97A}\u{1F44B}-\u{1F44F}\u{1F389}]/u;
/** A single letter after one of these words is a label and not an initial. */
const ENDS_WITH_LETTER_LABEL =
    /\b(?:vitamine?|plan|gate|zone|type|gro[eu]p|klasse|class|rijbewijs|bijlage|appendix|opti(?:e|on)|ingang|entrance|hall?|bloc?k|\w*label|terminal|gebouw|building) [A-Z]$/i;
const ENDS_WITH_NAME = / [a-z]+ [A-Z]\w+$/;
const STARTS_WITH_DIGIT = /^[+#]?\d/;
const ORDINAL = /^\d{1,2}(?:e|de|ste|st|nd|rd|th)?$/;
/** An unlisted abbreviation is unlikely to be longer than this. */
const MAX_ABBREVIATION_LENGTH = 5;

interface BoundaryContext {
    previousText: string;
    previousWord: string;
    nextText: string;
    /** Whether the sentence so far starts in lower case, in which case a missing capital after it proves nothing. */
    isUncapitalized: boolean;
    language: Language;
}

function isFinalPeriod({ previousText, previousWord, nextText, isUncapitalized, language }: BoundaryContext): boolean {
    const kind = getAbbreviationKind(previousWord, language);
    if (kind === 'prefix') {
        // "St." is a title before a name, and a street or a count at the end of a sentence.
        return previousWord.toLowerCase() === 'st' && startsWithSentenceOpener(nextText, language);
    }
    if (kind === 'ambiguous' && !ENDS_WITH_LETTER_LABEL.test(previousText)) {
        const isEnglishPronoun = language === 'en' && /^I[ '’]/.test(nextText);
        return isEnglishPronoun || (startsWithSentenceOpener(nextText, language) && !SURNAME_PARTICLE.test(nextText));
    }
    if (kind === 'numberPrefix' && STARTS_WITH_DIGIT.test(nextText)) {
        return false;
    }
    if (getInitialCase(nextText) !== 'lower') {
        return true;
    }
    return !ORDINAL.test(previousWord) && (isUncapitalized || previousWord.length > MAX_ABBREVIATION_LENGTH);
}

function isFinalPunctuation(punctuation: string, closers: string, context: BoundaryContext): boolean {
    const continuesInLowerCase = getInitialCase(context.nextText) === 'lower';
    if (closers) {
        return !continuesInLowerCase && (punctuation === '.' || !REPORTING_CLAUSE.test(context.nextText));
    }
    if (punctuation === '.') {
        return isFinalPeriod(context);
    }
    // An ellipsis, or the mark in a name such as "Yahoo!", may be inside a sentence.
    const mayBeInsideSentence = !/[!?]/.test(punctuation) || ENDS_WITH_NAME.test(context.previousText);
    return !(mayBeInsideSentence && continuesInLowerCase);
}

/** In chat an emoji replaces the period, unless it stands for a word, as in "I ❤️ Amsterdam" and "our 🐕 is ill". */
function isFinalEmoji(emoji: string, { previousWord, nextText, language }: BoundaryContext): boolean {
    if (isContinuationWord(previousWord, language) || /^(?:i|ik|we|wij)$/i.test(previousWord)) {
        return false;
    }
    const nextCase = /^\p{L}/u.test(nextText) ? getInitialCase(nextText) : undefined;
    return nextCase === 'upper' || (nextCase === 'lower' && FACE_OR_GESTURE.test(emoji));
}

/** Returns the ranges of the sentences in `block`. Whitespace and emoji between sentences are outside the ranges. */
export function findSentenceRanges(block: string, language: Language): TextRange[] {
    const ranges: TextRange[] = [];
    let start = 0;
    for (const match of block.matchAll(BOUNDARY_CANDIDATE)) {
        const [candidate, punctuation, closers, whitespace] = match;
        const nextStart = match.index + candidate.length;
        if (punctuation && !whitespace) {
            continue;
        }
        const precedingRange = trimRange(block, start, match.index);
        const context: BoundaryContext = {
            previousText: getTextBefore(block, precedingRange.end),
            previousWord: getWordBefore(block, precedingRange.end),
            nextText: getTextAfter(block, nextStart),
            isUncapitalized: getInitialCase(getTextAfter(block, start)) === 'lower',
            language,
        };
        if (punctuation && isFinalPunctuation(punctuation, closers, context)) {
            ranges.push(trimRange(block, start, nextStart));
            start = nextStart;
        } else if (!punctuation && (match.index === start || nextStart === block.length || isFinalEmoji(candidate, context))) {
            ranges.push(precedingRange);
            start = nextStart;
        }
    }
    ranges.push(trimRange(block, start, block.length));
    return ranges.filter(range => range.start < range.end);
}
